import { COUNT, type Holder, NONE, type Topic, topicsOf } from '../compile';
import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import { type Board, boardOf, isPinned } from '../rules/board';
import { isRoomTooSmall } from '../rules/lessonRules';
import {
  type Discomfort,
  discomfortIn,
  markTopics,
  type Masks,
  masksOf,
  type Reading,
  readingsOf,
  readTerms,
  topicsIn,
} from '../rules/readings';
import { blocksAfter, type Trial } from '../rules/trial';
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
const gapsOnlyIn = (readings: Reading[], others: Reading[]): number => {
  const gaps = others.filter(({ name }) => name === 'classGaps');
  return readings.reduce((sum, { name, holder, day, mask }) => {
    if (name !== 'classGaps') return sum;
    return sum + COUNT[mask & ~(gaps.find((other) => other.holder === holder && other.day === day)?.mask ?? 0)]!;
  }, 0);
};

const effectOf = ({ school }: Board, before: Reading[], after: Reading[], moves: Move[]): Effect =>
  Object.assign(discomfortIn(after, before), {
    gapsClosed: gapsOnlyIn(before, after),
    gapsOpened: gapsOnlyIn(after, before),
    sameSubjectThatDay: 0,
    roomTooSmall: moves.some((move) => move.kind !== 'remove' && isRoomTooSmall(school, move.to)),
    pinsMoved: 0,
  });

export const effectBetween = (data: SchoolData, before: readonly Lesson[], after: readonly Lesson[]): Effect => {
  const board = boardOf(data, before);
  return effectOf(board, readingsOf(board), readingsOf(boardOf(data, after)), movesBetween(before, after));
};

const masksAfter = (trial: Trial, holders: Holder[]): Masks => {
  const { board, busy, leaving, arrived } = trial;
  const { topicBusy, topicLessons } = masksOf(board);
  const masks = { busy, topicBusy: topicBusy.slice(), topicLessons: topicLessons.slice() };
  markTopics(board.school, masks, leaving, -1);
  markTopics(board.school, masks, arrived, 1);
  // A lesson that left a clash took the periods of the one that stays with it.
  for (const holder of holders)
    if (board.crowded.has(holder)) markTopics(board.school, masks, blocksAfter(trial, holder), 0);
  return masks;
};

/** The moves and the effect of a legal trial. It reads only the weeks that the trial touches. */
export const toEdit = (trial: Trial): Edit => {
  const { board, leaving, arrived, lessons } = trial;
  const { school } = board;
  const { ofBundle } = topicsOf(school);
  const touched = new Set<Holder>();
  const touchedTopics = new Set<Topic>();
  leaving.concat(arrived).forEach((block) => {
    block.held.forEach((holder) => holder.type !== 'room' && touched.add(holder));
    topicsIn(ofBundle, block).forEach((topic) => touchedTopics.add(topic));
  });
  const [holders, topics] = [[...touched], [...touchedTopics]];
  const days = [...new Set(leaving.concat(arrived).map(({ day }) => day))].filter((day) => day !== NONE);
  const masks = masksAfter(trial, holders);

  const moves =
    arrived.length === 0
      ? movesTo(board.lessons, leaving[0]?.lessons ?? [], [])
      : arrived.flatMap((block, i) => movesTo(board.lessons, block.lessons, lessons[i]!));
  const before = readTerms(school, masksOf(board), holders, topics, days);
  const effect = effectOf(board, before, readTerms(school, masks, holders, topics, days), moves);
  const [first, ...displaced] = arrived;
  const lessonsThatDay = ({ dayRow }: Topic): number => masks.topicLessons[dayRow + first!.day]!;
  if (first) effect.sameSubjectThatDay = Math.max(0, ...topicsIn(ofBundle, first).map(lessonsThatDay));
  effect.pinsMoved = displaced.filter((block) => isPinned(board, block)).length;
  return { moves, effect };
};

/** Sorts the better effect first: fewer gaps, a room that is big enough, then more comfort. */
export const compareEffects = (a: Effect, b: Effect): number =>
  a.gapsOpened - a.gapsClosed - (b.gapsOpened - b.gapsClosed) ||
  Number(a.roomTooSmall) - Number(b.roomTooSmall) ||
  a.discomfort - b.discomfort ||
  a.sameSubjectThatDay - b.sameSubjectThatDay;
