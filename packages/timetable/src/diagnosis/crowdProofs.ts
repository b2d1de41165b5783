// Lessons that cannot overlap, and need more periods, or more stretches of periods, than are open to them.
import { cachedByIdentity } from '../cachedByIdentity';
import { type Bundle, countAll, filled, type Holder } from '../compile';
import { distinct, groupBy, sum } from '../lists';
import type { Work } from '../work';
import { hasLimits, withinLimits } from './precheck';
import type { Proof } from './proof';
import { findShortages } from './shortages';
import {
  cellsOf,
  classesBehind,
  conclude,
  courseIdsOf,
  coverOf,
  idsOf,
  isTiedToADay,
  type Lot,
  slotsOf,
  type Survey,
} from './survey';

const lengthsIn = (lots: readonly Lot[]): number[] => distinct([1, ...lots.map(({ length }) => length)]);

/** A lesson of 4 periods is two stretches of 2, and one of 3. */
const stretchesIn = (lots: readonly Lot[], length: number): number =>
  lots.reduce((total, lot) => total + lot.count * Math.floor(lot.length / length), 0);

/** By day: the fewest periods such that each stretch of these lessons takes one, wherever the lesson is. */
const markStretches = (survey: Survey, lots: readonly Lot[], length: number): number[] => {
  if (length === 1) return coverOf(survey, lots);
  return survey.school.slots.usable.map((_, day) => {
    let starts = 0;
    let marks = 0;
    for (const lot of lots) for (let at = 0; at + length <= lot.length; at += length) starts |= lot.starts[day]! << at;
    while (starts !== 0) {
      const mark = (starts & -starts) << (length - 1);
      marks |= mark;
      starts &= -(mark << 1);
    }
    return marks;
  });
};

/** Spares most holders the matching: taken from the most confined on, each claim finds enough places left. */
const fitsAtAGlance = (claims: readonly { count: number; marks: number[] }[]): boolean => {
  let taken = 0;
  return claims
    .map(({ count, marks }) => ({ count, places: countAll(marks) }))
    .sort((a, b) => a.places - b.places)
    .every(({ count, places }) => (taken += count) <= places);
};

/** Each of `groups` takes one of the holders at a time. */
function* proveCrowds(survey: Survey, holders: readonly Holder[], groups: readonly Lot[][]): Work<Proof[]> {
  const { pace, cuts, school } = survey;
  const lots = groups.flat();
  const capacity = filled(school.slots.count, holders.length === 1 ? 1 : 0);
  if (holders.length > 1) for (const { open } of holders) for (const slot of slotsOf(survey, open)) capacity[slot]!++;
  const proofs: Proof[] = [];
  for (const length of lengthsIn(lots)) {
    const allMarks = markStretches(survey, lots, length);
    if (pace(5 * lots.length)) yield;
    const wishes = [];
    for (const group of groups) {
      const long = length === 1 ? group : group.filter((lot) => lot.length >= length);
      const marks = coverOf(survey, long).map((mask, day) => mask & allMarks[day]!);
      if (long.length > 0) wishes.push({ lots: long, marks, count: stretchesIn(long, length) });
      if (pace(20 + 20 * group.length)) yield;
    }
    if (fitsAtAGlance(wishes)) continue;
    const claims = [];
    for (const wish of wishes) {
      claims.push({ ...wish, options: slotsOf(survey, wish.marks) });
      if (pace(80)) yield;
    }
    for (const { claims: short, missing } of yield* findShortages(claims, (slot: number) => capacity[slot]!, pace)) {
      const crowd = short.flatMap((claim) => claim.lots);
      const classes = classesBehind(crowd);
      const needed = sum(short.map(({ count }) => count));
      const unused = coverOf(survey, crowd).map((mask, day) => holders[0]!.open[day]! & ~mask);
      const closed = classes.length > 0 ? classes.flatMap((each) => cuts.get(each)!) : cellsOf(survey, unused);
      if (pace(10 * crowd.length)) yield;
      const beside = holders.length > 1 ? [] : crowd.filter(({ bundle }) => !bundle.holders.includes(holders[0]!));
      const party = { type: holders[0]!.type, ids: idsOf(holders) };
      const facts = { party, length, besideIds: courseIdsOf(beside), needed, available: needed - missing };
      const proof = conclude({ kind: 'crowded', closed: distinct(closed), ...facts }, crowd, missing * length);
      if (beside.length < crowd.length) proofs.push(proof);
      if (pace(30 * crowd.length)) yield;
    }
  }
  return proofs;
}

const proveLimits = (survey: Survey, teacher: Holder, lots: readonly Lot[]): Proof[] =>
  lengthsIn(lots).flatMap((length) => {
    const long = lots.filter((lot) => lot.length >= length);
    const marks = markStretches(survey, long, length);
    const needed = stretchesIn(long, length);
    const available = withinLimits(teacher, marks, length);
    if (needed <= available || available === countAll(marks)) return [];
    const argument = { kind: 'overLimits', teacherId: teacher.id, length, needed, available } as const;
    return conclude(argument, long, (needed - available) * length);
  });

const holderSetOf = cachedByIdentity(({ holders }: Bundle) => new Set(holders));

const clash = (a: Bundle, b: Bundle): boolean =>
  a.holders.length > b.holders.length ? clash(b, a) : a.holders.some((holder) => holderSetOf(b).has(holder));

/** Others' lessons that clash with all of the holder's and with each other, as a common course does with a teacher's. */
const lotsBeside = ({ ofBundle }: Survey, holder: Holder): Lot[] => {
  const clique = holder.bundles.slice();
  const narrowest = clique.reduce((a, b) => (b.holders.length < a.holders.length ? b : a));
  for (const { bundles } of narrowest.holders) {
    for (const other of bundles) {
      if (other.holders.length <= 2 || clique.includes(other)) continue;
      if (clique.every((member) => clash(member, other))) clique.push(other);
    }
  }
  return clique.slice(holder.bundles.length).flatMap(({ number }) => ofBundle[number]!);
};

/** By room: the rooms of its type, or itself alone when it has none. */
export const poolsOf = cachedByIdentity(({ rooms, roomsOfType }: Survey['school']) => {
  const pools = new Map(rooms.map((room) => [room, [room]]));
  for (const pool of roomsOfType.values()) for (const room of pool) pools.set(room, pool);
  return pools;
});

/** In a survey without gaps, only what that rule has narrowed is looked at again. */
export function* proveCrowding(survey: Survey): Work<Proof[]> {
  const { school, ofHolder, ofBundle, cuts, pace } = survey;
  const isNew = (lots: readonly Lot[]): boolean => cuts.size === 0 || lots.some((lot) => lot.narrowedBy);
  const proofs: Proof[] = [];
  for (const holder of school.holders) {
    const own = ofHolder[holder.number]!;
    if (pace(20 + 40 * own.length)) yield;
    if (own.length === 0 || !isNew(own)) continue;
    const groups = own.concat(lotsBeside(survey, holder)).map((lot) => [lot]);
    proofs.push(...(yield* proveCrowds(survey, [holder], groups)));
    if (hasLimits(holder))
      proofs.push(...[own, own.filter(isTiedToADay)].flatMap((lots) => proveLimits(survey, holder, lots)));
  }

  const pools = poolsOf(school);
  for (const [pool, courses] of groupBy(school.courses, ({ rooms }) => pools.get(rooms?.[0] as Holder))) {
    if (!pool || pool.length === 1) continue;
    const loads = groupBy(courses, (course) => course.teachers[0] ?? course);
    const groups = [...loads.values()].map((own) => own.flatMap(({ bundle }) => ofBundle[bundle.number]!));
    if (pace(20 * courses.length)) yield;
    if (groups.some(isNew)) proofs.push(...(yield* proveCrowds(survey, pool, groups)));
  }
  return proofs;
}
