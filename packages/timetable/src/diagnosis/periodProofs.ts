// Classes or teachers that must all be busy in one period, and lack the teachers, rooms or classes for it.
import { type Bundle, hasSlot, type Holder } from '../compile';
import type { HolderType } from '../entities';
import { distinct, sum } from '../lists';
import type { Work } from '../work';
import { periodsToFill } from './classProofs';
import { poolsOf } from './crowdProofs';
import type { Proof } from './proof';
import { findShortages, type Shortage } from './shortages';
import { conclude, idsOf, type Lot, type Survey } from './survey';

type HolderClaim = { holder: Holder; count: number; options: Holder[] };

/** Whether a bundle keeps several classes, or several teachers, busy at once. */
export const isShared = ({ classCount, holders }: Bundle, type: HolderType): boolean =>
  type === 'class' ? classCount > 1 : holders[classCount + 1]?.type === 'teacher';

/** One holder of this type that the bundle needs. The first of the rooms of a type stands for them all. */
const meansOf = ({ school }: Survey, bundle: Bundle, type: HolderType): Holder | undefined => {
  if (type === 'room') return poolsOf(school).get(bundle.courses[0]!.rooms?.[0] as Holder)?.[0];
  const holder = bundle.holders[type === 'class' ? 0 : bundle.classCount];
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
    let options: Holder[] | null = [];
    for (let i = 0; options && i < lots.length; i++) {
      const { cover, bundle } = lots[i]!;
      if ((cover[day]! & bit) === 0 || isShared(bundle, holder.type)) continue;
      const needed = meansOf(survey, bundle, means);
      if (needed) options.push(needed);
      else options = null;
    }
    if (options) claims.push({ holder, count: 1, options });
    if (survey.pace(10 + 8 * lots.length)) yield;
  }
  const pools = poolsOf(survey.school);
  return yield* findShortages(claims, (holder: Holder) => pools.get(holder)?.length ?? 1, survey.pace);
}

/** A shared lesson may save a short period, so those prove nothing until they outnumber its hours. */
export function* provePeriods(survey: Survey, holders: readonly Holder[], means: HolderType): Work<Proof[]> {
  const { school, ofHolder, pace } = survey;
  const toFill: number[][] = [];
  for (const holder of holders) {
    toFill.push(periodsToFill(survey, holder));
    if (pace(50 + 20 * holder.bundles.length)) yield;
  }
  const claims = [];
  for (let slot = 0; slot < school.slots.count; slot++) {
    const busy = holders.filter((_, i) => hasSlot(school.slots, toFill[i]!, slot));
    if (pace(4 * holders.length)) yield;
    const shortages = yield* findShortHolders(survey, busy, means, slot);
    const candidates = shortages.map((shortage) => {
      const lots = shortage.claims.flatMap(({ holder }) => ofHolder[holder.number]!);
      const savers = lots.filter(
        (lot) => isShared(lot.bundle, busy[0]!.type) && hasSlot(school.slots, lot.cover, slot),
      );
      return { slot, shortage, count: 1, options: distinct(savers) };
    });
    // One shared lesson may save several groups at once, so a period makes one claim: that which is hardest to save.
    claims.push(...candidates.sort((a, b) => a.options.length - b.options.length).slice(0, 1));
    if (pace(40 * sum(shortages.map((shortage) => shortage.claims.length)))) yield;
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
    const busy = distinct(periods.flatMap((period) => period.shortage.claims.map(({ holder }) => holder)));
    const lots = distinct(busy.flatMap(({ number }) => ofHolder[number]!));
    const strict = busy.filter(({ gapsAllowed }) => !gapsAllowed);
    proofs.push(conclude(argument, lots, 1, strict));
    if (pace(30 * lots.length)) yield;
  }
  return proofs;
}
