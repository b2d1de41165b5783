import { compileInSlices } from '../compile';
import { precheck, searchProofs } from '../diagnosis';
import type { SchoolData } from '../entities';
import { inspect } from '../rules';
import type { Work } from '../work';
import { createSearch } from './search';

/** Lifting one class's rule can bring the next class's proof to light. */
const ROUNDS = 4;

/** The search's pieces of work, of about a millisecond each. */
const PIECES = 1500;

/**
 * For a school that is proved impossible: classes for which allowing gaps completes it. It is only said once such a
 * timetable has been found, so an empty list does not show that there is none.
 */
export function* findGapsToAllow(data: SchoolData): Work<string[]> {
  const { requiredHours } = yield* compileInSlices(data);
  const allowed = new Set<string>();
  let relaxed = data;
  for (let round = 0, proofs = yield* searchProofs(data); proofs.length > 0; proofs = yield* searchProofs(relaxed)) {
    if (round++ === ROUNDS || proofs.some(({ unplaced }) => unplaced > 0)) return [];
    for (const { classIds } of proofs) classIds.forEach((id) => allowed.add(id));
    const classes = data.classes.map((each) => (allowed.has(each.id) ? { ...each, gapsAllowed: true } : each));
    relaxed = { ...data, classes };
  }
  if (allowed.size === 0 || precheck(data).length > 0) return [];

  const search = createSearch(relaxed, { seed: 1, stopAtFirst: true, usedShare: () => 0 });
  for (let pieces = 0; !search.work.next().done; pieces++) {
    if (pieces === PIECES) return [];
    yield;
  }
  const { placed, classGaps } = inspect(relaxed, search.best().lessons);
  return placed === requiredHours && classGaps.length === 0 ? [...allowed] : [];
}
