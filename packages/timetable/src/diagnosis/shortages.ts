import { filled } from '../compile';
import { distinct } from '../lists';
import type { Work } from '../work';

/** Counts steps, and says when about a millisecond's worth has been spent. */
export type Pace = (steps: number) => boolean;

const STEPS_A_YIELD = 6000;

export const createPace = (): Pace => {
  let spent = 0;
  return (steps) => (spent = spent >= STEPS_A_YIELD ? steps : spent + steps) >= STEPS_A_YIELD;
};

/** Wants `count` different places out of `options`. */
type Claim<Place> = { count: number; options: readonly Place[] };

/** Claims that together get `missing` fewer places than they want, however the places are shared out. */
export type Shortage<Item> = { claims: Item[]; missing: number };

/**
 * Shares out places by maximum matching, and gives the smallest set of claims that shows all that is missing (Hall's
 * theorem), split into the groups that do not compete with each other.
 */
export function* findShortages<Place, Item extends Claim<Place>>(
  claims: readonly (Item & Claim<Place>)[],
  capacityOf: (place: Place) => number,
  pace: Pace,
): Work<Shortage<Item>[]> {
  const takers = new Map<Place, number[]>();
  /** By claim. One that a failed search has reached can never move again. */
  const stuckIn = filled<Shortage<number> | null>(claims.length, null);
  /** The places that only such claims hold, each with one of them. */
  const closedBy = new Map<Place, number>();
  const seenIn = filled(claims.length, 0);
  let search = 0;
  let steps = 0;

  const takeFreePlaces = (claim: number, wanted: number): number => {
    const { options } = claims[claim]!;
    // Each claim starts somewhere else, so that few have to be moved later.
    for (let tried = 0; tried < options.length && wanted > 0; tried++, steps += 3) {
      const place = options[(tried + claim * 7) % options.length]!;
      const taken = takers.get(place);
      if (taken === undefined) takers.set(place, [claim]);
      else if (taken.length < capacityOf(place) && !taken.includes(claim)) taken.push(claim);
      else continue;
      wanted--;
    }
    return wanted;
  };

  /** Moves other claims aside for one more place. */
  const makeWay = (claim: number, met: number[], seenPlaces: Set<Place>): boolean => {
    seenIn[claim] = search;
    met.push(claim);
    if (stuckIn[claim]) return false;
    if (takeFreePlaces(claim, 1) === 0) return true;
    return claims[claim]!.options.some((place) => {
      if (closedBy.has(place)) return makeWay(closedBy.get(place)!, met, seenPlaces);
      const taken = takers.get(place)!;
      if (seenPlaces.has(place) || taken.includes(claim)) return false;
      seenPlaces.add(place);
      steps += 2 * taken.length + 4;
      const moved = taken.findIndex((other) => seenIn[other] !== search && makeWay(other, met, seenPlaces));
      if (moved >= 0) taken[moved] = claim;
      return moved >= 0;
    });
  };

  const giveUp = (met: number[], seenPlaces: Set<Place>, missing: number): void => {
    seenPlaces.forEach((place) => closedBy.set(place, met[0]!));
    const joined = distinct(met.map((claim) => stuckIn[claim] ?? { claims: [claim], missing: 0 }));
    const group = joined.reduce((a, b) => (b.claims.length > a.claims.length ? b : a));
    group.missing = joined.reduce((total, other) => total + other.missing, missing);
    const moving = joined.flatMap((other) => (other === group ? [] : other.claims));
    group.claims.push(...moving);
    for (const claim of moving.concat(group.claims[0]!)) stuckIn[claim] = group;
    steps += 4 * (met.length + moving.length);
  };

  for (let claim = 0; claim < claims.length; claim++) {
    let wanted = takeFreePlaces(claim, claims[claim]!.count);
    do {
      if (pace(steps + 2)) yield;
      steps = 0;
      if (wanted === 0) break;
      const [met, seenPlaces] = [[] as number[], new Set<Place>()];
      search++;
      if (makeWay(claim, met, seenPlaces)) wanted--;
      else giveUp(met, seenPlaces, wanted);
    } while (!stuckIn[claim]);
  }
  return distinct(stuckIn).flatMap((group) =>
    group ? { ...group, claims: group.claims.sort((a, b) => a - b).map((claim) => claims[claim]!) } : [],
  );
}
