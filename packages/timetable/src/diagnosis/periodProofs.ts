// Classes or teachers that must all be busy in one period, and lack the teachers, rooms or classes for it.
import type { Bundle, Holder } from '../compile';
import type { HolderType } from '../entities/records';
import type { Work } from '../work';
import { periodsToFill } from './classProofs';
import { poolsOf } from './crowdProofs';
import { distinct } from './lists';
import type { Proof } from './proof';
import { findShortages, type Shortage } from './shortages';
import { conclude, idsOf, type Lot, type Survey } from './survey';

type HolderClaim = { holder: Holder; count: number; options: Holder[] };

/** Whether a bundle keeps several classes, or several teachers, busy at once. */
export const isShared = ({ classCount, holders }: Bundle, type: HolderType): boolean =>
  type === 'class' ? classCount > 1 : holders[classCount + 1]?.type === 'teacher';

export const isOpenAt = ({ school: { slots } }: Survey, masks: readonly number[], slot: number): boolean =>
  (masks[slots.dayOf[slot]!]! & slots.bitOf[slot]!) !== 0;

/** One holder of this type that the bundle needs. The first of the rooms of a type stands for them all. */
const meansOf = (
  { school }: Survey,
  { holders, classCount, courses }: Bundle,
  type: HolderType,
): Holder | undefined => {
  if (type === 'room') return poolsOf(school).get(courses[0]!.rooms?.[0] as Holder)?.[0];
  const holder = holders[type === 'class' ? 0 : classCount];
  return holder?.type === type ? holder : undefined;
};

/** Those of the holders that cannot each have a lesson of their own in this slot, for want of `means`. */
export function* findShortHolders(
  survey: Survey,
  holders: readonly Holder[],
  means: HolderType,
  slot: number,
): Work<Shortage<HolderClaim>[]> {
  const claims: HolderClaim[] = [];
  const day = survey.school.slots.dayOf[slot]!;
  const bit = survey.school.slots.bitOf[slot]!;
  for (const holder of holders) {
    const lots = survey.ofHolder[holder.number]!;
    const options: (Holder | undefined)[] = [];
    for (let i = 0; i < lots.length; i++) {
      const { cover, bundle } = lots[i]!;
      if (cover[day]! & bit && !isShared(bundle, holder.type)) options.push(meansOf(survey, bundle, means));
    }
    if (!options.includes(undefined)) claims.push({ holder, count: 1, options: options as Holder[] });
    if (survey.pace(10 + 8 * lots.length)) yield;
  }
  const pools = poolsOf(survey.school);
  return yield* findShortages(claims, (holder: Holder) => pools.get(holder)?.length ?? 1, survey.pace);
}

/** A shared lesson may save a short period, so those prove nothing until they outnumber its hours. */
function* proveShort(survey: Survey, holders: readonly Holder[], means: HolderType): Work<Proof[]> {
  const { school, ofHolder, narrowedBy, pace } = survey;
  const toFill: number[][] = [];
  for (const holder of holders) {
    toFill.push(periodsToFill(survey, holder));
    if (pace(50 + 20 * holder.bundles.length)) yield;
  }
  const claims = [];
  for (let slot = 0; slot < school.slots.count; slot++) {
    const busy = holders.filter((_, i) => isOpenAt(survey, toFill[i]!, slot));
    if (pace(4 * holders.length)) yield;
    const shortages = yield* findShortHolders(survey, busy, means, slot);
    const savers = shortages.map(({ claims: short }) => {
      const lots = short.flatMap(({ holder }) => ofHolder[holder.number]!);
      const options = lots.filter((lot) => isShared(lot.bundle, busy[0]!.type) && isOpenAt(survey, lot.cover, slot));
      return { lots, options: distinct(options) };
    });
    // One shared lesson may save several groups at once, so a period makes one claim: that which is hardest to save.
    const hardest = savers.reduce(
      (best, { options }, i) => (options.length < savers[best]!.options.length ? i : best),
      0,
    );
    if (shortages.length > 0) claims.push({ slot, count: 1, ...savers[hardest]!, shortage: shortages[hardest]! });
  }

  const proofs: Proof[] = [];
  for (const { claims: periods, missing } of yield* findShortages(claims, (lot: Lot) => lot.count * lot.length, pace)) {
    const { slot, shortage } = periods.reduce((a, b) => (b.shortage.missing > a.shortage.missing ? b : a));
    const used = distinct(shortage.claims.flatMap(({ options }) => options));
    const cells = periods.map((period) => school.slots.cells[period.slot]!);
    const argument = {
      kind: 'periodShort',
      cell: school.slots.cells[slot]!,
      busy: { type: holders[0]!.type, ids: idsOf(shortage.claims.map(({ holder }) => holder)) },
      means: { type: means, ids: idsOf(used.flatMap((holder) => poolsOf(school).get(holder) ?? holder)) },
      shared: missing < cells.length ? { hours: cells.length - missing, cells } : null,
      needed: shortage.claims.length,
      available: shortage.claims.length - shortage.missing,
    } as const;
    const lots = distinct(periods.flatMap((period) => period.lots));
    const busy = periods.flatMap((period) => period.shortage.claims.map(({ holder }) => holder));
    const classes = busy
      .filter(({ gapsAllowed }) => !gapsAllowed)
      .concat(lots.flatMap((lot) => narrowedBy.get(lot) ?? []));
    proofs.push({ ...conclude(argument, lots, 1, classes), times: [] });
    if (pace(30 * lots.length)) yield;
  }
  return proofs;
}

export function* provePeriods(survey: Survey, withoutGaps: Survey): Work<Proof[]> {
  const { classes, teachers, rooms } = survey.school;
  const ofRooms = rooms.length > 0 ? yield* proveShort(withoutGaps, classes, 'room') : [];
  return ofRooms.concat(
    yield* proveShort(withoutGaps, classes, 'teacher'),
    yield* proveShort(survey, teachers, 'class'),
  );
}
