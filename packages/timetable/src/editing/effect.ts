import { countAll, NONE } from '../compile';
import type { Lesson } from '../entities';
import { distinct } from '../lists';
import { isPinned } from '../rules/blocks';
import type { Board } from '../rules/board';
import { boardOf, onBoard } from '../rules/boardOf';
import { isRoomTooSmall } from '../rules/breaches';
import { type Discomfort, discomfortIn, ownersOf, type Readings, readTerms } from '../rules/readings';
import { duringTrial, type Trial } from '../rules/trial';
import { type Move, movesBetween, movesTo } from './moves';

/** What an edit does besides moving lessons. Its discomfort is the change in each term: below 0 is better. */
export type Effect = Discomfort & {
  gapsClosed: number;
  gapsOpened: number;
  /** The lessons of the first move's subject that its class would have that day, itself included; 0 for a removal. */
  sameSubjectThatDay: number;
  /** Whether a lesson would arrive in a room too small for it. */
  roomTooSmall: boolean;
  /** The pinned blocks that it displaces, which are pinned no longer. */
  pinsMoved: number;
};

/** Moves that are applied, and undone, as one step. The first is of the block that the user asked for. */
export type Edit = { moves: Move[]; effect: Effect };

/** The class gaps in `readings` that `others` lack. */
const gapsOnlyIn = (readings: Readings, others: Readings): number => {
  const kept = new Map(others.classGaps.map(({ holder, day, mask }) => [holder.dayRow + day, mask]));
  return countAll(readings.classGaps.map(({ holder, day, mask }) => mask & ~(kept.get(holder.dayRow + day) ?? 0)));
};

const effectOf = ({ school }: Board, before: Readings, after: Readings, moves: Move[]): Effect =>
  Object.assign(discomfortIn(after, before), {
    gapsClosed: gapsOnlyIn(before, after),
    gapsOpened: gapsOnlyIn(after, before),
    sameSubjectThatDay: 0,
    roomTooSmall: moves.some((move) => move.kind !== 'remove' && isRoomTooSmall(school, move.to)),
    pinsMoved: 0,
  });

export const effectBetween = onBoard((board, after: readonly Lesson[]): Effect =>
  effectOf(board, board.readings, boardOf(board.school.data, after).readings, movesBetween(board.lessons, after)),
);

/** The moves and the effect of a legal trial. It reads only the weeks that the trial touches. */
export const toEdit = (trial: Trial): Edit => {
  const { board, leaving, arrived, lessons } = trial;
  const blocks = leaving.concat(arrived);
  const [holders, topics] = ownersOf(blocks);
  const days = distinct(blocks.map(({ day }) => day)).filter((day) => day !== NONE);
  const [first, ...displaced] = arrived;
  const moves = first
    ? arrived.flatMap((block, i) => movesTo(board.lessons, block.lessons, lessons[i]!))
    : leaving.flatMap((block) => movesTo(board.lessons, block.lessons, []));
  const before = readTerms(board, holders, topics, days);
  return duringTrial(trial, (draft) => {
    const effect = effectOf(board, before, readTerms(draft, holders, topics, days), moves);
    const thatDay = first?.topics.map(({ dayRow }) => draft.topicLessons[dayRow + first.day]!) ?? [];
    effect.sameSubjectThatDay = Math.max(0, ...thatDay);
    effect.pinsMoved = displaced.filter((block) => isPinned(board, block)).length;
    return { moves, effect };
  });
};

/** Sorts the better effect first: fewer gaps, a room that is big enough, then more comfort. */
export const compareEffects = (a: Effect, b: Effect): number =>
  a.gapsOpened - a.gapsClosed - (b.gapsOpened - b.gapsClosed) ||
  Number(a.roomTooSmall) - Number(b.roomTooSmall) ||
  a.discomfort - b.discomfort ||
  a.sameSubjectThatDay - b.sameSubjectThatDay;
