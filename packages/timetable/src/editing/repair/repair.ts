import { compileInSlices, filled, type Holder, NONE } from '../../compile';
import { precheck } from '../../diagnosis';
import type { Lesson, SchoolData } from '../../entities';
import { lossOf, scoreAt, trimDays } from '../../generator/loss';
import { attemptBestScore, provedLoss } from '../../generator/passes';
import { pinUnmovable } from '../../generator/pinning';
import { handOutRooms } from '../../generator/rooms';
import { createRun, type Run } from '../../generator/run';
import { addLessons, restore, snapshotOf, type State } from '../../state';
import { eachInSlices, type Work } from '../../work';
import { applyMoves, type Move, movesTo } from '../moves';
import { findHomes, homeAt, type Homes, isAsItWas, settle } from './homes';
import { mend } from './mend';
import { homeBias } from './upheaval';

const BLOCKS_A_YIELD = 250;
/** The generator is hurried by this much, which leaves time to bring back what it moved needlessly. */
const KEPT_FOR_HOMECOMING = 1.5;
/** A school that fails the pre-check has to change again anyway. */
const EFFORT_WHEN_BLOCKED = 0.3;

/** `lessons` is the timetable after `moves`. It has no conflict; `inspect` tells whether it is complete. */
export type Repair = { lessons: readonly Lesson[]; moves: Move[] };

/** The generator moves many lessons, which is worth it only for a higher score. */
function* tryForHigherScore(run: Run, homes: Homes): Work<void> {
  const { state } = run;
  const { school } = state;
  const mended = { snapshot: snapshotOf(state), loss: lossOf(state) };
  const score = scoreAt(school, mended.loss);
  if (score === 100 || run.hurry() >= 0 || score >= scoreAt(school, yield* provedLoss(state))) return;
  const attempts = { ...run, best: mended, hurry: () => run.hurry() + KEPT_FOR_HOMECOMING };
  yield* attemptBestScore(attempts, homeBias(run, homes));
  const isHigher = scoreAt(school, attempts.best.loss) > score;
  restore(state, (isHigher ? attempts.best : mended).snapshot, state);
  if (isHigher) yield* mend(run, homes);
}

function* listMoves(state: State, held: Holder[][], homes: Homes, lessons: readonly Lesson[]): Work<Move[]> {
  const stays = filled(lessons.length, false);
  const arriving: Lesson[] = [];
  yield* eachInSlices(state.blocks, BLOCKS_A_YIELD, (block) => {
    if (block.start === NONE) return;
    const home = homeAt(homes, block, block.start);
    const holders = held[block.number]!;
    const isIntact = home?.held && isAsItWas(holders, home);
    addLessons([], state.school, block, block.start, holders, home?.isManual ?? false).forEach((lesson, part) => {
      const place = isIntact ? home.places[part]! : NONE;
      const before = lessons[place];
      if (before?.classId === lesson.classId && before.teacherId === lesson.teacherId) stays[place] = true;
      else arriving.push(lesson);
    });
  });
  const leaving = [...lessons.keys()].filter((place) => !stays[place]);
  return movesTo(lessons, leaving, arriving);
}

/**
 * Clears every conflict, and then every gap and unplaced lesson that it can, moving as few lessons as it can. Lessons
 * placed by hand stay, unless they are themselves in conflict. `usedShare` is how much of the caller's allowance is
 * gone: by 1 the result is the best so far, and still has no conflict.
 */
export function* repair(data: SchoolData, lessons: readonly Lesson[], usedShare: () => number): Work<Repair> {
  const school = yield* compileInSlices(data);
  const homes = yield* findHomes(school, lessons);
  const state = yield* settle(school, homes);
  const manual = new Set(state.blocks.filter(({ isPinned }) => isPinned));
  pinUnmovable(state);
  const run = createRun(state, 1, usedShare, () => {});
  const isBlocked = precheck(data).length > 0;
  yield* mend(run, homes, isBlocked ? EFFORT_WHEN_BLOCKED : 1);
  trimDays(state);
  if (!isBlocked) yield* tryForHigherScore(run, homes);
  const held = yield* handOutRooms(state, manual, { steadies: false });
  const moves = yield* listMoves(state, held, homes, lessons);
  return { lessons: moves.length === 0 ? lessons : applyMoves(lessons, moves), moves };
}
