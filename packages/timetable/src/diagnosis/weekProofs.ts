// A class that has no teacher in one period can have no later lesson that day, so thin periods shorten the week.
import { hasSlot, type Holder, type Slots } from '../compile';
import { distinct, groupByEach, sum } from '../lists';
import type { Work } from '../work';
import { findShortHolders, isShared } from './periodProofs';
import type { Proof } from './proof';
import { conclude, hoursOf, type Survey } from './survey';

/** Of some classes, in one slot: how many it is open to, how many need not go home, and the groups that lack teachers. */
type Staffing = { open: number; staying: number; rivals: Holder[][] };

function* measureStaffing(survey: Survey, classes: readonly Holder[]): Work<Staffing[]> {
  const week: Staffing[] = [];
  for (let slot = 0; slot < survey.school.slots.count; slot++) {
    const present = classes.filter(({ open }) => hasSlot(survey.school.slots, open, slot));
    const shortages = yield* findShortHolders(survey, present, 'teacher', slot);
    const staying = classes.length - sum(shortages.map(({ missing }) => missing));
    week.push({ open: present.length, staying, rivals: shortages.map(({ claims }) => claims.map((it) => it.holder)) });
  }
  return week;
}

/** The most periods that the classes have between them, when each of `sharedHours` may keep them all in school. */
const weekCapacity = ({ bitOf }: Slots, week: readonly Staffing[], classes: number, sharedHours: number): number => {
  const known = new Map<number, number>();
  const from = (slot: number, earlier: number, hours: number): number => {
    if (slot === week.length) return 0;
    const { open, staying } = week[slot]!;
    const present = bitOf[slot] === 1 ? classes : earlier;
    const goOn = (left: number, hoursLeft: number): number => Math.min(left, open) + from(slot + 1, left, hoursLeft);
    if (staying >= present) return goOn(present, hours);
    const key = (hours * (classes + 1) + present) * week.length + slot;
    if (!known.has(key)) known.set(key, Math.max(goOn(staying, hours), hours > 0 ? goOn(present, hours - 1) : 0));
    return known.get(key)!;
  };
  return from(0, classes, sharedHours);
};

const findAbsentees = (survey: Survey, classes: readonly Holder[], slot: number): string[] => {
  const lots = classes.flatMap(({ number }) => survey.ofHolder[number]!);
  const isAbsent = ({ type, open }: Holder): boolean => type === 'teacher' && !hasSlot(survey.school.slots, open, slot);
  const loads = groupByEach(lots, ({ bundle }) => bundle.holders.filter(isAbsent));
  return [...loads]
    .map(([{ id }, load]) => ({ id, hours: hoursOf(load) }))
    .sort((a, b) => b.hours - a.hours)
    .map(({ id }) => id);
};

function* proveThinWeek(survey: Survey, classes: readonly Holder[], week: readonly Staffing[]): Work<Proof[]> {
  const { slots } = survey.school;
  const attended = classes.flatMap(({ number }) => survey.ofHolder[number]!);
  const shared = distinct(attended.filter(({ bundle }) => isShared(bundle, 'class')));
  const thin = week.flatMap(({ staying }, slot) => (staying < classes.length ? slot : []));
  if (survey.pace(10 * attended.length)) yield;
  if (thin.length <= hoursOf(shared)) return [];
  const needed = hoursOf(attended);
  const available = weekCapacity(slots, week, classes.length, hoursOf(shared));
  if (survey.pace(10 * week.length + 100 * thin.length * hoursOf(shared))) yield;
  if (needed <= available || needed > sum(week.map(({ open }) => open))) return [];

  const costOf = (slot: number): number =>
    (classes.length - week[slot]!.staying) * (slots.width - (slot % slots.width));
  thin.sort((a, b) => costOf(b) - costOf(a));
  const thinPeriods = thin.map((slot) => ({ ...slots.cells[slot]!, classes: week[slot]!.staying }));
  const absentIds = findAbsentees(survey, week[thin[0]!]!.rivals.flat(), thin[0]!);
  yield;
  // A period of a shared lesson is one for each of its classes.
  const lost = Math.ceil((needed - available) / Math.max(1, ...shared.map(({ bundle }) => bundle.classCount)));
  const argument = { kind: 'weekTooThin', thinPeriods, absentIds, needed, available } as const;
  return [conclude(argument, attended, lost, classes)];
}

/** How many classes, over all the smaller groups tried, for each class of the school. It keeps the cost linear. */
const TRIALS_A_CLASS = 6;

/** Trouble among a few classes is lost in a large school's totals, so the groups that compete are tried alone too. */
export function* proveWeek(survey: Survey, classes: readonly Holder[]): Work<Proof[]> {
  if (classes.length < 2) return [];
  const week = yield* measureStaffing(survey, classes);
  const proofs = yield* proveThinWeek(survey, classes, week);
  const smaller = week.flatMap(({ rivals }) => rivals).filter(({ length }) => length > 1 && length < classes.length);
  const groups = new Map(smaller.map((group) => [group.map(({ number }) => number).join(), group]));
  let trials = TRIALS_A_CLASS * classes.length;
  for (const group of [...groups.values()].sort((a, b) => a.length - b.length)) {
    if ((trials -= group.length) < 0) break;
    proofs.push(...(yield* proveThinWeek(survey, group, yield* measureStaffing(survey, group))));
  }
  // Groups overlap, and each class is told of once.
  const untold = new Set(classes.map(({ id }) => id));
  return proofs
    .sort((a, b) => b.unplacedWithoutGaps - a.unplacedWithoutGaps || a.classIds.length - b.classIds.length)
    .filter(({ classIds }) => classIds.every((id) => untold.has(id)) && classIds.every((id) => untold.delete(id)));
}
