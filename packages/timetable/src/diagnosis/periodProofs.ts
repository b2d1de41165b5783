import { isUnavailable } from '../numbering/numberSchool';
import { NONE } from '../numbering/slots';
import type { Work } from '../work';
import { distinct, groupsOf } from './lists';
import type { Proof } from './proof';
import { roomPools } from './roomProofs';
import { type Claim, findShortages, oneEach, type Shortage } from './shortages';
import { availableAt, idsOf, isWithin, type Survey } from './survey';

type ClassClaim = Claim & { schoolClass: number };
type ShortPeriod = Extract<Proof, { kind: 'periodShortOfTeachers' | 'periodShortOfRooms' }>;

/** Those of the classes that cannot all have a teacher of their own in this slot. */
export function* findTeacherShortages(
  survey: Survey,
  classes: readonly number[],
  slot: number,
): Work<Shortage<ClassClaim>[]> {
  const claims: ClassClaim[] = [];
  for (const schoolClass of classes) {
    const teachers = survey.teachersOfClass[schoolClass]!;
    claims.push({ schoolClass, count: 1, options: availableAt(survey, teachers, slot) });
    if (survey.pace(10 + 2 * teachers.length)) yield;
  }
  return yield* findShortages(claims, oneEach, survey.pace);
}

/** The same for rooms. A pool of rooms goes by the number of its first room. */
function* findRoomShortages(
  survey: Survey,
  pools: readonly (readonly number[])[],
  classes: readonly number[],
  slot: number,
): Work<Shortage<ClassClaim>[]> {
  const { roomChoices, teacherOf, pace } = survey;
  const claims: ClassClaim[] = [];
  for (const schoolClass of classes) {
    const requirements = survey.requirementsOfClass[schoolClass]!;
    const isOpen = (requirement: number): boolean => !isUnavailable(survey, teacherOf[requirement]!, slot);
    if (pace(15)) yield;
    if (requirements.some((requirement) => !roomChoices[requirement]?.length && isOpen(requirement))) continue;
    const options = distinct(
      requirements.filter(isOpen).map((requirement) => pools[roomChoices[requirement]![0]!]![0]!),
    );
    if (options.length > 0) claims.push({ schoolClass, count: 1, options });
    if (pace(10 * requirements.length)) yield;
  }
  return yield* findShortages(claims, (room) => pools[room]!.length, pace);
}

function* findShortPeriods(survey: Survey, pools: readonly (readonly number[])[], slot: number): Work<ShortPeriod[]> {
  const { data, commonRequirements, pace } = survey;
  const classes = survey.mustHold.flatMap((lengths, schoolClass) =>
    isWithin(survey, lengths, slot) ? schoolClass : [],
  );
  if (pace(6 * data.classes.length)) yield;

  const factsOf = ({ claims, missing }: Shortage<ClassClaim>) => {
    const short = claims.map((claim) => claim.schoolClass);
    const own = short.flatMap((schoolClass) => survey.requirementIdsOfClass[schoolClass]!);
    return {
      cell: survey.slots.cells[slot]!,
      classIds: idsOf(data.classes, short),
      cover: null,
      needed: claims.length,
      available: claims.length - missing,
      unplaced: 0,
      // Leaving out one hour of a common course lets every class off.
      unplacedWithoutGaps: commonRequirements.length > 0 ? 1 : missing,
      requirementIds: own.concat(idsOf(data.requirements, commonRequirements)),
    };
  };
  const optionsOf = ({ claims }: Shortage<ClassClaim>): number[] => distinct(claims.flatMap((claim) => claim.options));

  const found: ShortPeriod[] = [];
  for (const shortage of yield* findTeacherShortages(survey, classes, slot)) {
    const teacherIds = idsOf(data.teachers, optionsOf(shortage));
    found.push({ kind: 'periodShortOfTeachers', teacherIds, ...factsOf(shortage) });
    if (pace(60 * shortage.claims.length)) yield;
  }
  for (const shortage of yield* findRoomShortages(survey, pools, classes, slot)) {
    const rooms = optionsOf(shortage).flatMap((room) => pools[room]!);
    found.push({ kind: 'periodShortOfRooms', roomIds: idsOf(data.rooms, rooms), ...factsOf(shortage) });
    if (pace(60 * shortage.claims.length)) yield;
  }
  return found;
}

/** A common course fills a period for every class, so short periods prove nothing until they outnumber its hours. */
export function* provePeriods(survey: Survey): Work<Proof[]> {
  const { slots, commonRequirements, teacherOf, hoursOf, pace } = survey;
  const pools = roomPools(survey);
  const claims: (Claim & { found: ShortPeriod[] })[] = [];
  for (let slot = 0; slot < slots.count; slot++) {
    const found = yield* findShortPeriods(survey, pools, slot);
    const options = commonRequirements.filter((requirement) => !isUnavailable(survey, teacherOf[requirement]!, slot));
    if (found.length > 0) claims.push({ found, count: 1, options });
  }

  const shortages = yield* findShortages(claims, (requirement) => hoursOf[requirement]!, pace);
  return shortages.flatMap(({ claims, missing }): Proof[] => {
    const worstOfEach = claims.map(({ found }) => found.reduce(worse));
    if (missing === claims.length) return claims.flatMap((claim) => claim.found);
    const cover = { hours: claims.length - missing, cells: worstOfEach.map((proof) => proof.cell) };
    const requirementIds = distinct(worstOfEach.flatMap((proof) => proof.requirementIds));
    return [{ ...worstOfEach.reduce(worse), cover, requirementIds }];
  });
}

const worse = (a: ShortPeriod, b: ShortPeriod): ShortPeriod =>
  b.needed - b.available > a.needed - a.available ? b : a;

/** A teacher with as many hours as available slots teaches in every one of them, and needs a class to do so. */
export function* proveIdleTeachers(survey: Survey): Work<Proof[]> {
  const { data, slots, classOf, requirementsOfTeacher, pace } = survey;
  const classesOf = new Map<number, number[]>();
  survey.openSlots.forEach((open, teacher) => {
    if (survey.teacherHours[teacher] !== open.length) return;
    const classes = distinct(requirementsOfTeacher[teacher]!.map((requirement) => classOf[requirement]!));
    if (!classes.includes(NONE)) classesOf.set(teacher, classes);
  });

  const proofs: Extract<Proof, { kind: 'periodShortOfClasses' }>[] = [];
  for (let slot = 0; slot < slots.count; slot++) {
    const present = availableAt(survey, [...classesOf.keys()], slot);
    const claims = present.map((teacher) => ({ teacher, count: 1, options: classesOf.get(teacher)! }));
    for (const shortage of yield* findShortages(claims, oneEach, pace)) {
      const teachers = shortage.claims.map((claim) => claim.teacher);
      const classes = shortage.claims.flatMap((claim) => claim.options);
      const requirements = teachers.flatMap((teacher) => requirementsOfTeacher[teacher]!);
      proofs.push({
        kind: 'periodShortOfClasses',
        cell: slots.cells[slot]!,
        teacherIds: idsOf(data.teachers, teachers),
        classIds: idsOf(data.classes, classes),
        needed: teachers.length,
        available: teachers.length - shortage.missing,
        unplaced: shortage.missing,
        unplacedWithoutGaps: shortage.missing,
        requirementIds: idsOf(data.requirements, requirements),
      });
    }
  }

  // The same teachers lose lessons in each such period: one proof tells them all.
  return [...groupsOf(proofs, (proof) => JSON.stringify(proof.teacherIds)).values()].map((alike) => {
    const lost = alike.length * alike[0]!.unplaced;
    return { ...alike[0]!, unplaced: lost, unplacedWithoutGaps: lost };
  });
}
