import { filled, NONE } from '../numbering/slots';
import type { Work } from '../work';
import type { Pace } from './pace';

/** Wants `count` different places out of `options`. */
export type Claim = { count: number; options: readonly number[] };

/** Claims that together get `missing` fewer places than they want, however the places are shared out. */
export type Shortage<Item> = { claims: Item[]; missing: number };

/**
 * Shares out places by maximum matching, and gives the smallest set of claims that shows all that is missing (Hall's
 * theorem), split into the groups that do not compete with each other.
 */
export function* findShortages<Item extends Claim>(
  claims: readonly Item[],
  capacityOf: (place: number) => number,
  pace: Pace,
): Work<Shortage<Item>[]> {
  const holders = new Map<number, number[]>();
  const missing = filled(claims.length, 0);
  const groupOf = filled(claims.length, NONE);
  const groups = new Map<number, number[]>();
  /** Places held only by claims that can never move, each with one of those claims. */
  const closedBy = new Map<number, number>();
  const seenIn = filled(claims.length, 0);
  const yieldsTo = filled(claims.length, NONE);
  const yieldedPlace = filled(claims.length, NONE);
  let searches = 0;
  let steps = 0;

  const takeFreePlaces = (claim: number, wanted: number): number => {
    const { options } = claims[claim]!;
    let tried = 0;
    // Each claim starts somewhere else, so that few have to be moved later.
    for (; tried < options.length && wanted > 0; tried++) {
      const place = options[(tried + claim * 7) % options.length]!;
      const held = holders.get(place);
      if (held === undefined) holders.set(place, [claim]);
      else if (held.length < capacityOf(place) && !held.includes(claim)) held.push(claim);
      else continue;
      wanted--;
    }
    steps += 3 * tried + 2;
    return wanted;
  };

  const handBack = (from: number, root: number): void => {
    for (let claim = from; claim !== root; claim = yieldsTo[claim]!) {
      const held = holders.get(yieldedPlace[claim]!)!;
      held[held.indexOf(claim)] = yieldsTo[claim]!;
    }
  };

  const closeGroup = (root: number, reached: number[], touched: Set<number>): void => {
    let group = root;
    groups.set(root, reached);
    for (const claim of reached) groupOf[claim] = root;
    for (const other of touched) {
      const [smaller, larger] = groups.get(other)!.length < groups.get(group)!.length ? [other, group] : [group, other];
      for (const claim of groups.get(smaller)!) {
        groupOf[claim] = larger;
        groups.get(larger)!.push(claim);
      }
      groups.delete(smaller);
      group = larger;
    }
  };

  /** Moves other claims aside for one more place. Those reached by a failed search can never move again. */
  const makeWay = (root: number): boolean => {
    const reached = [root];
    const touched = new Set<number>();
    const seenPlaces = new Set<number>();
    seenIn[root] = ++searches;
    for (let next = 0; next < reached.length; next++) {
      const claim = reached[next]!;
      const { options } = claims[claim]!;
      steps += 2 * options.length;
      for (let i = 0; i < options.length; i++) {
        const place = options[i]!;
        if (seenPlaces.has(place)) continue;
        if (closedBy.has(place)) {
          touched.add(groupOf[closedBy.get(place)!]!);
          continue;
        }
        const held = holders.get(place)!;
        if (held.includes(claim)) continue;
        seenPlaces.add(place);
        steps += held.length + 2;
        for (let j = 0; j < held.length; j++) {
          const holder = held[j]!;
          if (groupOf[holder] !== NONE) touched.add(groupOf[holder]!);
          else if (seenIn[holder] !== searches) {
            seenIn[holder] = searches;
            yieldsTo[holder] = claim;
            yieldedPlace[holder] = place;
            if (takeFreePlaces(holder, 1) === 0) {
              handBack(holder, root);
              return true;
            }
            reached.push(holder);
          }
        }
      }
    }
    for (const place of seenPlaces) closedBy.set(place, root);
    closeGroup(root, reached, touched);
    return false;
  };

  for (let claim = 0; claim < claims.length; claim++) {
    let wanted = takeFreePlaces(claim, claims[claim]!.count);
    for (; ; wanted--) {
      const isSettled = wanted === 0 || !makeWay(claim);
      if (pace(steps)) yield;
      steps = 0;
      if (isSettled) break;
    }
    missing[claim] = wanted;
  }

  return [...groups.values()].map((group) => ({
    claims: group.sort((a, b) => a - b).map((claim) => claims[claim]!),
    missing: group.reduce((sum, claim) => sum + missing[claim]!, 0),
  }));
}

export const oneEach = (): number => 1;
