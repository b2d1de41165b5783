import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import { boardOf } from '../../rules/board';
import type { Work } from '../../work';
import { applyMoves, type Move } from '../moves';
import { listMoves } from './listMoves';
import { createMender } from './mend';
import { openSite } from './site';

/** `lessons` is the timetable after `moves`. It has no conflict; `inspect` tells whether it is complete. */
export type Repair = { lessons: readonly Lesson[]; moves: Move[] };

export function* repair(data: SchoolData, lessons: readonly Lesson[]): Work<Repair> {
  const site = openSite(boardOf(data, lessons));
  const effort = { left: 1_000_000, sinceYield: 0 };
  const mender = createMender(site, effort);
  yield* mender.mend();
  effort.left = 100_000;
  yield* mender.bringHome();
  const moves = listMoves(site);
  return { lessons: applyMoves(lessons, moves), moves };
}
