// Periods that a class must fill to have no gap, against the lessons that can fill them.
import { before, COUNT, countAll, earliest, hasSlot, type Holder } from '../compile';
import { distinct, sum, sumOfLargest } from '../lists';
import type { Work } from '../work';
import type { Proof } from './proof';
import { findShortages } from './shortages';
import { conclude, courseIdsOf, coverOf, hoursOf, isTiedToADay, slotsOf, type Survey } from './survey';

/** By day: the periods in which a holder has a lesson in every timetable that has all its lessons and no gap. */
export const periodsToFill = (survey: Survey, { number, open, gapsAllowed }: Holder): number[] => {
  const lots = survey.ofHolder[number]!;
  const cover = coverOf(survey, lots);
  const spare = countAll(cover) - hoursOf(lots);
  if (gapsAllowed || spare < 0) return cover.map((mask) => (spare === 0 ? mask : 0));
  const periods = cover.map((mask, day) => earliest(open[day]!, COUNT[mask]! - spare));
  for (const { starts, length } of lots.filter(isTiedToADay)) {
    const day = starts.findIndex(Boolean);
    periods[day]! |= earliest(open[day]!, COUNT[before(open[day]!, starts[day]!)]! + length);
  }
  return periods;
};

/** Every day that has one of the late lessons needs other lessons before it. */
const proveTooLate = (survey: Survey, schoolClass: Holder): Proof[] => {
  const lots = survey.ofHolder[schoolClass.number]!;
  const waitsFor = (masks: readonly number[]): number[] =>
    masks.flatMap((mask, day) => (mask === 0 ? [] : COUNT[before(schoolClass.open[day]!, mask)]!));
  const waits = lots.map(({ starts }) => Math.min(...waitsFor(starts)));
  return distinct(waits.filter((wait) => wait > 0 && wait < Infinity)).flatMap((wait) => {
    const late = lots.filter((_, i) => waits[i]! >= wait);
    const cover = coverOf(survey, late);
    const sizes = cover.map((mask) => COUNT[mask]!);
    const shortestWaits = waitsFor(cover).sort((a, b) => a - b);
    const available = hoursOf(lots) - hoursOf(late);
    const days = shortestWaits.findIndex((_, i) => sumOfLargest(sizes, i + 1) >= hoursOf(late)) + 1;
    const needed = sum(shortestWaits.slice(0, days));
    if (needed <= available) return [];
    const daysInReach = shortestWaits.findIndex((_, i) => sum(shortestWaits.slice(0, i + 1)) > available);
    const lost = hoursOf(late) - sumOfLargest(sizes, daysInReach);
    return conclude({ kind: 'tooLate', days, needed, available }, late, lost, [schoolClass]);
  });
};

function* proveShortOfHours(survey: Survey, schoolClass: Holder): Work<Proof[]> {
  const { slots } = survey.school;
  const lots = survey.ofHolder[schoolClass.number]!;
  const claims = slotsOf(survey, periodsToFill(survey, schoolClass)).map((slot) => ({
    cell: slots.cells[slot]!,
    count: 1,
    options: lots.filter(({ cover }) => hasSlot(slots, cover, slot)),
  }));
  if (survey.pace(4 * claims.length * lots.length)) yield;
  const shortages = yield* findShortages(claims, (lot: (typeof lots)[0]) => lot.count * lot.length, survey.pace);
  return shortages.map(({ claims: short, missing }) => {
    const cells = short.map(({ cell }) => cell);
    const facts = { cells, fillerIds: courseIdsOf(short.flatMap(({ options }) => options)), needed: cells.length };
    const argument = {
      kind: 'periodsShortOfHours',
      classId: schoolClass.id,
      ...facts,
      available: cells.length - missing,
    } as const;
    return conclude(argument, lots, 1, [schoolClass]);
  });
}

export function* proveClasses(survey: Survey, withoutGaps: Survey): Work<Proof[]> {
  const proofs: Proof[] = [];
  for (const schoolClass of survey.school.classes.filter(({ gapsAllowed }) => !gapsAllowed)) {
    proofs.push(...proveTooLate(survey, schoolClass), ...(yield* proveShortOfHours(withoutGaps, schoolClass)));
    if (survey.pace(100 * schoolClass.bundles.length)) yield;
  }
  return proofs;
}
