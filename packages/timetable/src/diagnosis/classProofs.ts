import type { Work } from '../work';
import { figuresOf, findCrowds } from './crowding';
import { groupsOf, sum } from './lists';
import type { Proof } from './proof';
import { findShortages } from './shortages';
import {
  availableAt,
  cellsWithTooFew,
  curriculumOf,
  hoursOfAll,
  idsOf,
  isCutShort,
  isWithin,
  type Survey,
  teachersOfAll,
} from './survey';
import { alone, outOfReach } from './teacherProofs';

function* proveSharedSlots(survey: Survey, schoolClass: number): Work<Proof[]> {
  const classId = survey.data.classes[schoolClass]!.id;
  const crowds = yield* findCrowds(survey, survey.requirementsOfClass[schoolClass]!.map(alone), 1);
  return crowds.flatMap((crowd): Proof | Proof[] => {
    const { own, common, teacherIds, withoutGaps } = crowd;
    // The proofs about common courses and single teachers tell these better.
    if (own.length === 0 || teacherIds.length === 1) return [];
    if (withoutGaps) return outOfReach(survey, crowd);
    const requirements = own.concat(common);
    const unused = cellsWithTooFew(survey, teachersOfAll(survey, requirements), 1);
    // With every slot in use, the class simply has too many hours, as the pre-check says.
    if (unused.length === 0) return [];
    return { kind: 'teachersShareSlots', classId, teacherIds, unused, ...figuresOf(survey, crowd, requirements) };
  });
}

const proveDaysCutShort = (survey: Survey, schoolClass: number): Proof[] => {
  if (!isCutShort(survey, schoolClass)) return [];
  const needed = survey.classHours[schoolClass]!;
  const available = sum(survey.reach[schoolClass]!);
  return [
    {
      kind: 'daysCutShort',
      classId: survey.data.classes[schoolClass]!.id,
      cuts: survey.cuts[schoolClass]!,
      needed,
      available,
      unplaced: 0,
      unplacedWithoutGaps: needed - available,
      requirementIds: idsOf(survey.data.requirements, curriculumOf(survey, schoolClass)),
    },
  ];
};

function* provePeriodsShortOfHours(survey: Survey, schoolClass: number): Work<Proof[]> {
  const { data, slots, pace } = survey;
  const curriculum = curriculumOf(survey, schoolClass);
  const loads = groupsOf(curriculum, (requirement) => survey.teacherOf[requirement]!);
  const teachers = [...loads.keys()];
  const hours = new Map(teachers.map((teacher) => [teacher, hoursOfAll(survey, loads.get(teacher)!)]));
  const claims = slots.cells.flatMap((cell, slot) =>
    isWithin(survey, survey.mustHold[schoolClass]!, slot)
      ? { cell, count: 1, options: availableAt(survey, teachers, slot) }
      : [],
  );
  if (pace(10 * slots.count + 2 * claims.length * teachers.length)) yield;

  return (yield* findShortages(claims, (teacher) => hours.get(teacher)!, pace)).map(({ claims, missing }) => ({
    kind: 'periodsShortOfHours',
    classId: data.classes[schoolClass]!.id,
    teacherIds: idsOf(
      data.teachers,
      claims.flatMap((claim) => claim.options),
    ),
    cells: claims.map((claim) => claim.cell),
    needed: claims.length,
    available: claims.length - missing,
    unplaced: 0,
    unplacedWithoutGaps: 1,
    requirementIds: idsOf(data.requirements, curriculum),
  }));
}

export function* proveClasses(survey: Survey): Work<Proof[]> {
  const proofs: Proof[] = [];
  for (let schoolClass = 0; schoolClass < survey.data.classes.length; schoolClass++) {
    proofs.push(...proveDaysCutShort(survey, schoolClass), ...(yield* proveSharedSlots(survey, schoolClass)));
    if (!isCutShort(survey, schoolClass)) proofs.push(...(yield* provePeriodsShortOfHours(survey, schoolClass)));
  }
  return proofs;
}
