import { before, type Compiled, earliest, type Holder, type Kind, slotAt, slotsIn } from '../compile';
import type { Cell } from '../entities';
import { distinct, sum } from '../lists';
import type { Work } from '../work';
import type { Argument, Proof, SetTime } from './proof';
import type { Pace } from './shortages';

type Blocks = Omit<Kind, 'number'>;

/** A kind with the starts that an argument leaves it, the periods that it can then fill, and whose no-gap rule took any. */
export type Lot = Blocks & { cover: number[]; narrowedBy?: Holder[] };

/** What the arguments start from. */
export type Survey = {
  school: Compiled;
  pace: Pace;
  /** By bundle, and by holder. Kinds that have no start in any timetable are left out. */
  ofBundle: Lot[][];
  ofHolder: Lot[][];
  /** By class: the periods that end its days, since none of its lessons can be held in them. */
  cuts: Map<Holder, Cell[]>;
};

const spread = (starts: number, length: number): number =>
  length === 1 ? starts : starts | spread(starts << 1, length - 1);

const lotOf = ({ bundle, length, count, fixedAt }: Blocks, starts: number[]): Lot => {
  const cover = length === 1 ? starts : starts.map((mask) => spread(mask, length));
  return { bundle, length, count, fixedAt, starts, cover };
};

/** The same lot when all its starts keep within these periods. */
const keptWithin = (lot: Lot, periods: readonly number[]): Lot => {
  if (lot.cover.every((mask, day) => (mask & ~periods[day]!) === 0)) return lot;
  const startsOutside = (day: number): number => spread(~periods[day]!, lot.length) >> (lot.length - 1);
  const starts = lot.starts.map((mask, day) => mask & ~startsOutside(day));
  return lotOf(lot, starts);
};

export const hasStart = ({ starts }: Pick<Lot, 'starts'>): boolean => starts.some(Boolean);

export const isTiedToADay = ({ starts }: Lot): boolean => starts.filter(Boolean).length === 1;

export const hoursOf = (lots: readonly Blocks[]): number => sum(lots.map(({ length, count }) => length * count));

export const coverOf = ({ school }: Survey, lots: readonly Lot[]): number[] =>
  school.slots.usable.map((_, day) => lots.reduce((any, { cover }) => any | cover[day]!, 0));

export const slotsOf = ({ school }: Survey, masks: readonly number[]): number[] =>
  masks.flatMap((mask, day) => slotsIn(school.slots, day, mask));

export const cellsOf = (survey: Survey, masks: readonly number[]): Cell[] =>
  slotsOf(survey, masks).map((slot) => survey.school.slots.cells[slot]!);

/** Each once, in the school's order. */
export const idsOf = (holders: readonly Holder[]): string[] =>
  distinct(holders)
    .sort((a, b) => a.number - b.number)
    .map(({ id }) => id);

export const courseIdsOf = (lots: readonly Pick<Lot, 'bundle'>[]): string[] =>
  distinct(lots.map(({ bundle }) => bundle)).flatMap(({ courses }) => courses.map(({ record }) => record.id));

export const fixedTimesIn = (lots: readonly Blocks[]): SetTime[] =>
  lots
    .filter((lot) => lot.fixedAt)
    .map(({ fixedAt, bundle, length }) => ({ ...fixedAt!, requirementId: bundle.courses[0]!.record.id, length }));

const TIMELESS: Proof['kind'][] = ['noRoomOfType', 'roomOfWrongType', 'wantedTwice', 'periodShort', 'weekTooThin'];

/** The classes whose no-gap rule these lots rest on. */
export const classesBehind = (lots: readonly Partial<Lot>[]): Holder[] =>
  distinct(lots.filter((lot) => lot.narrowedBy).flatMap((lot) => lot.narrowedBy!));

/** The proof that `lost` periods of these lots stay unplaced, unless one of `classes`, or of those behind them, has a gap. */
export const conclude = (
  argument: Argument,
  lots: readonly Blocks[],
  lost: number,
  classes: readonly Holder[] = [],
): Proof => {
  const classIds = idsOf(classes.concat(classesBehind(lots)));
  const loss = {
    unplaced: classIds.length > 0 ? 0 : lost,
    unplacedWithoutGaps: lost,
    requirementIds: courseIdsOf(lots),
  };
  // Where a lesson is fixed is beside the point of an argument that takes in whole weeks, or no time at all.
  return { ...argument, ...loss, classIds, times: TIMELESS.includes(argument.kind) ? [] : fixedTimesIn(lots) };
};

function* listByHolder(survey: Omit<Survey, 'ofHolder'>): Work<Survey> {
  const ofHolder: Lot[][] = [];
  for (const { bundles } of survey.school.holders) {
    ofHolder.push(bundles.flatMap(({ number }) => survey.ofBundle[number]!));
    if (survey.pace(5 + 5 * bundles.length)) yield;
  }
  return { ...survey, ofHolder };
}

/** Gives a block its own lot at this time, and closes its periods to the other lessons of its holders. */
const holdAt = ({ slots, courseById }: Compiled, ofBundle: Lot[][], time: SetTime): number => {
  const { bundle } = courseById.get(time.requirementId)!;
  const slot = slotAt(slots, time);
  const starts = slots.usable.map((_, day) => (day === slots.dayOf[slot] ? slots.bitOf[slot]! : 0));
  const own = ofBundle[bundle.number]!;
  const lot = own.find((each) => each.length === time.length && each.starts.some((mask, day) => mask & starts[day]!));
  if (!lot) return 1;
  const held = lotOf({ ...lot, count: 1, fixedAt: slots.cells[slot]! }, starts);
  ofBundle[bundle.number] = own.flatMap((each) =>
    each !== lot ? each : lot.count > 1 ? { ...lot, count: lot.count - 1 } : [],
  );
  const free = held.cover.map((mask) => ~mask);
  const rivals = distinct(bundle.holders.flatMap((holder) => holder.bundles));
  for (const { number } of rivals) ofBundle[number] = ofBundle[number]!.map((each) => keptWithin(each, free));
  ofBundle[bundle.number]!.push(held);
  return rivals.length;
};

/** Takes it that there is a lesson at each of `times`. */
export function* surveySchool(school: Compiled, times: readonly SetTime[], pace: Pace): Work<Survey> {
  const ofBundle: Lot[][] = [];
  for (const { kinds } of school.bundles) {
    ofBundle.push(kinds.filter(hasStart).map((kind) => lotOf(kind, kind.starts)));
    if (pace(20)) yield;
  }
  for (const time of times) if (pace(50 + 30 * holdAt(school, ofBundle, time))) yield;
  return yield* listByHolder({ school, pace, ofBundle, cuts: new Map() });
}

/** Leaves the starts that classes can reach: a day ends at a period that no lesson can fill, or when all hours are used. */
export function* surveyWithoutGaps(survey: Survey): Work<Survey> {
  const ofBundle = survey.ofBundle.slice();
  const cuts = new Map<Holder, Cell[]>();
  for (const schoolClass of survey.school.classes.filter(({ gapsAllowed }) => !gapsAllowed)) {
    const lots = survey.ofHolder[schoolClass.number]!;
    const cover = coverOf(survey, lots);
    const hours = hoursOf(lots);
    const unfilled = schoolClass.open.map((open, day) => earliest(earliest(open, hours) & ~cover[day]!, 1));
    const reach = schoolClass.open.map((open, day) => before(earliest(open, hours), unfilled[day]!));
    if (survey.pace(50 + 20 * lots.length)) yield;
    if (cover.every((mask, day) => (mask & ~reach[day]!) === 0)) continue;
    cuts.set(schoolClass, cellsOf(survey, unfilled));
    for (const { number } of schoolClass.bundles) {
      ofBundle[number] = ofBundle[number]!.map((lot) => {
        const narrowed = keptWithin(lot, reach);
        return narrowed === lot ? lot : { ...narrowed, narrowedBy: [...classesBehind([lot]), schoolClass] };
      });
    }
    if (survey.pace(60 * lots.length)) yield;
  }
  return cuts.size === 0 ? survey : yield* listByHolder({ ...survey, ofBundle, cuts });
}
