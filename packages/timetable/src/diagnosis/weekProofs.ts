import { isUnavailable } from '../numbering/numberSchool';
import { filled } from '../numbering/slots';
import type { Work } from '../work';
import { distinct, sum } from './lists';
import { findTeacherShortages } from './periodProofs';
import type { Proof } from './proof';
import { availableAt, hoursOfAll, idsOf, type Survey, teachersOfAll } from './survey';

type ThinWeek = Extract<Proof, { kind: 'weekTooThin' }>;

/** By slot: for how many of the classes it has a teacher, and the groups of classes that compete for too few. */
type Staffing = { staffed: number[]; rivals: number[][][] };

function* measureStaffing(survey: Survey, classes: readonly number[]): Work<Staffing> {
  const staffing: Staffing = { staffed: [], rivals: [] };
  for (let slot = 0; slot < survey.slots.count; slot++) {
    const shortages = yield* findTeacherShortages(survey, classes, slot);
    staffing.staffed.push(classes.length - sum(shortages.map((shortage) => shortage.missing)));
    staffing.rivals.push(shortages.map(({ claims }) => claims.map((claim) => claim.schoolClass)));
  }
  return staffing;
}

/** Sets of classes joined by the teachers that they share. */
function* findNeighbourhoods({ teachersOfClass, requirementsOfTeacher, classOf, pace }: Survey): Work<number[][]> {
  const unseen = new Set(teachersOfClass.flatMap((teachers, schoolClass) => (teachers.length > 0 ? schoolClass : [])));
  const seenTeachers = new Set<number>();
  const neighbourhoods: number[][] = [];
  for (const first of unseen) {
    const classes = [first];
    unseen.delete(first);
    for (const schoolClass of classes) {
      for (const teacher of teachersOfClass[schoolClass]!) {
        if (seenTeachers.has(teacher)) continue;
        seenTeachers.add(teacher);
        for (const other of requirementsOfTeacher[teacher]!)
          if (unseen.delete(classOf[other]!)) classes.push(classOf[other]!);
      }
      if (pace(100)) yield;
    }
    neighbourhoods.push(classes.sort((a, b) => a - b));
  }
  return neighbourhoods;
}

/**
 * The most lessons that the week holds without a gap: no period holds more than an earlier one of its day, unless a
 * common course fills the earlier one.
 */
const weekCapacity = (survey: Survey, staffed: readonly number[]): number => {
  const { slots, commonRequirements } = survey;
  const commonTeachers = teachersOfAll(survey, commonRequirements);
  const known = new Map<string, number>();
  const from = (slot: number, earlier: number, commonHours: number): number => {
    if (slot === slots.count) return 0;
    const present = slots.bitOf[slot] === 1 ? Infinity : earlier;
    if (staffed[slot]! >= present) return present + from(slot + 1, present, commonHours);
    const key = `${slot} ${present} ${commonHours}`;
    if (!known.has(key)) {
      const taught = staffed[slot]! + from(slot + 1, staffed[slot]!, commonHours);
      const canBridge = commonHours > 0 && availableAt(survey, commonTeachers, slot).length > 0;
      known.set(key, Math.max(taught, canBridge ? from(slot + 1, present, commonHours - 1) : 0));
    }
    return known.get(key)!;
  };
  return from(0, Infinity, hoursOfAll(survey, commonRequirements));
};

/** The slots that send classes home, with the lessons that each costs for the rest of its day. */
const findDrops = (
  { slots }: Survey,
  staffed: readonly number[],
  classes: number,
): { slot: number; cost: number }[] => {
  const present = filled(slots.dayCount, classes);
  return staffed.flatMap((count, slot) => {
    const day = slots.dayOf[slot]!;
    if (count >= present[day]!) return [];
    const cost = (present[day]! - count) * (slots.firstOfDay[day]! + slots.dayLength[day]! - slot);
    present[day] = count;
    return { slot, cost };
  });
};

const findAbsentees = (survey: Survey, classes: readonly number[], slot: number): string[] => {
  const hours = new Map<number, number>();
  for (const schoolClass of classes) {
    for (const requirement of survey.requirementsOfClass[schoolClass]!) {
      const teacher = survey.teacherOf[requirement]!;
      hours.set(teacher, (hours.get(teacher) ?? 0) + survey.hoursOf[requirement]!);
    }
  }
  return [...hours]
    .filter(([teacher]) => isUnavailable(survey, teacher, slot))
    .sort((a, b) => b[1] - a[1])
    .map(([teacher]) => survey.data.teachers[teacher]!.id);
};

function* proveThinWeek(survey: Survey, classes: readonly number[], { staffed, rivals }: Staffing): Work<ThinWeek[]> {
  const { data, slots } = survey;
  const commonHours = hoursOfAll(survey, survey.commonRequirements);
  const needed = sum(classes.map((schoolClass) => survey.classHours[schoolClass]! - commonHours));
  const drops = findDrops(survey, staffed, classes.length).sort((a, b) => b.cost - a.cost);
  if (drops.length === 0 || needed <= classes.length * slots.count - sum(drops.map((drop) => drop.cost))) return [];
  const available = weekCapacity(survey, staffed);
  yield;
  if (needed <= available) return [];

  const absentIds = findAbsentees(survey, rivals[drops[0]!.slot]!.flat(), drops[0]!.slot);
  yield;
  return [
    {
      kind: 'weekTooThin',
      classIds: idsOf(data.classes, classes),
      thinPeriods: drops.map(({ slot }) => ({ ...slots.cells[slot]!, classes: staffed[slot]! })),
      absentIds,
      needed,
      available,
      unplaced: Math.max(0, needed - sum(staffed)),
      unplacedWithoutGaps: needed - available,
      requirementIds: classes.flatMap((schoolClass) => survey.requirementIdsOfClass[schoolClass]!),
    },
  ];
}

/** How many classes, over all the smaller groups tried, for each class of a neighbourhood. It keeps the cost linear. */
const TRIALS_A_CLASS = 6;

/** Trouble among a few classes is lost in a large school's totals, so the groups that compete are tried alone too. */
function* proveNeighbourhood(survey: Survey, classes: readonly number[]): Work<ThinWeek[]> {
  const staffing = yield* measureStaffing(survey, classes);
  const candidates = yield* proveThinWeek(survey, classes, staffing);
  const smaller = staffing.rivals.flat().filter((group) => group.length > 1 && group.length < classes.length);
  let trials = TRIALS_A_CLASS * classes.length;
  for (const key of distinct(smaller.sort((a, b) => a.length - b.length).map(String))) {
    const group = key.split(',').map(Number);
    if ((trials -= group.length) < 0) break;
    candidates.push(...(yield* proveThinWeek(survey, group, yield* measureStaffing(survey, group))));
  }

  const named = new Set<string>();
  return candidates
    .sort((a, b) => b.unplacedWithoutGaps - a.unplacedWithoutGaps || a.classIds.length - b.classIds.length)
    .filter(({ classIds }) => {
      if (classIds.some((id) => named.has(id))) return false;
      classIds.forEach((id) => named.add(id));
      return true;
    });
}

export function* proveWeek(survey: Survey): Work<Proof[]> {
  const proofs: Proof[] = [];
  for (const classes of yield* findNeighbourhoods(survey)) {
    if (classes.length > 1) proofs.push(...(yield* proveNeighbourhood(survey, classes)));
  }
  return proofs;
}
