import { precheck, provedShortfall, searchProofs } from '../../diagnosis';
import type { Lesson } from '../../entities/version';
import { type Board, boardOf } from '../../numbering/formerRules/board';
import { inspectBoard, type Inspection } from '../../numbering/formerRules/inspect';
import type { Work } from '../../work';
import type { Effort } from '../search/searchChains';

/** What the stages of one repair share. Once `shouldStop` says so, none of them searches any further. */
export type Job = { board: Board; shouldStop: () => boolean };

const USUAL_HOURS = 1000;

/** `steps` is for a school of up to `USUAL_HOURS`; a larger one gets more in proportion. */
export const effortFor = ({ board }: Job, steps: number): Effort => ({
  left: steps * Math.max(1, board.school.requiredHours / USUAL_HOURS),
  sinceYield: 0,
});

export function* isProvedImpossible({ board: { school } }: Job): Work<boolean> {
  return precheck(school.data).length > 0 || provedShortfall(yield* searchProofs(school.data)).unplacedWithoutGaps > 0;
}

export function* inspectInSlices({ board }: Job, lessons: readonly Lesson[]): Work<Inspection> {
  yield;
  const other = boardOf(board.school.data, lessons);
  yield;
  const inspection = inspectBoard(other);
  yield;
  return inspection;
}
