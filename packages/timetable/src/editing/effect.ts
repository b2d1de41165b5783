import { cachedByIdentity } from '../cachedByIdentity';
import type { Lesson } from '../entities/version';
import { comfortTargets, unevennessOfDay } from '../numbering/comfortTargets';
import { FREE_BEFORE_LAST, FREE_BETWEEN, LESSONS_IN } from '../numbering/dayMasks';
import { NONE, slotAt } from '../numbering/slots';
import { type Board, EVERY_CLASS, holdersOf, holdersOfLesson, occupantsAt } from '../rules/board';
import { countCourseDays, discomfortOf } from '../rules/findDiscomfort';
import { isRoomTooSmall } from '../rules/lessonRules';
import type { Move } from './moves';

/** What an edit does besides moving lessons. */
export type Effect = {
  gapsClosed: number;
  gapsOpened: number;
  /** The lessons of the first move's subject that its class would have that day, itself included; 0 for a removal. */
  sameSubjectThatDay: number;
  /** Whether a lesson would be in a room too small for it. */
  roomTooSmall: boolean;
  /** These four are changes: below 0 is better. */
  bunching: number;
  unevenness: number;
  teacherGaps: number;
  discomfort: number;
};

/** Moves that are applied, and undone, as one step. The first is the one that the user asked for. */
export type Edit = { moves: Move[]; effect: Effect };

const dailyCounts = cachedByIdentity((board: Board) => countCourseDays(board).daily);

const coursesOf = ({ school }: Board, { requirementId, classId }: Lesson): number[] => {
  const requirement = school.requirementNumber.get(requirementId);
  if (requirement === undefined || school.data.requirements[requirement]!.classId !== classId) return [];
  const { courseOf, commonCourses } = comfortTargets(school);
  return commonCourses.get(requirement) ?? [courseOf[requirement]!];
};

/** The day masks and the daily counts of courses that the moves touch, as they would be. */
const project = (board: Board, moves: Move[]): { masks: Map<number, number>; counts: Map<number, number> } => {
  const { school, busy } = board;
  const { dayCount, dayOf, bitOf } = school.slots;
  const daily = dailyCounts(board);
  const masks = new Map<number, number>();
  const counts = new Map<number, number>();
  const mark = (lesson: Lesson, slot: number, holders: number[], isTaken: boolean): void => {
    for (const holder of holders) {
      const key = holder * dayCount + dayOf[slot]!;
      const mask = masks.get(key) ?? busy[key]!;
      masks.set(key, isTaken ? mask | bitOf[slot]! : mask & ~bitOf[slot]!);
    }
    for (const course of coursesOf(board, lesson)) {
      const key = course * dayCount + dayOf[slot]!;
      counts.set(key, (counts.get(key) ?? daily[key]!) + (isTaken ? 1 : -1));
    }
  };

  const isLeaving = (lesson: number): boolean => moves.some((move) => move.kind !== 'add' && move.index === lesson);
  for (const move of moves) {
    if (move.kind === 'add' || board.slotOf[move.index] === NONE) continue;
    const slot = board.slotOf[move.index]!;
    const freed = holdersOfLesson(board, move.index).filter((each) => occupantsAt(board, each, slot).every(isLeaving));
    mark(move.from, slot, freed, false);
  }
  for (const move of moves) {
    if (move.kind === 'remove') continue;
    const { classId, teacherId } = move.to;
    const schoolClass = classId === null ? EVERY_CLASS : school.classNumber.get(classId)!;
    const holders = holdersOf(board, schoolClass, school.teacherNumber.get(teacherId)!, NONE);
    mark(move.to, slotAt(school.slots, move.to), holders, true);
  }
  return { masks, counts };
};

const isCramped = ({ school }: Board, { requirementId, roomId }: Lesson): boolean =>
  roomId !== null &&
  isRoomTooSmall(school, school.requirementNumber.get(requirementId)!, school.roomNumber.get(roomId)!);

/** Adds their effect to legal moves. It reads only the days that they touch. */
export const toEdit = (board: Board, moves: Move[]): Edit => {
  const { school, busy, firstTeacher, firstRoom } = board;
  const { dayCount, dayLength, dayOf } = school.slots;
  const { fairShare, level } = comfortTargets(school);
  const daily = dailyCounts(board);
  const { masks, counts } = project(board, moves);
  let [gapsClosed, gapsOpened, bunching, unevenness, teacherGaps, sameSubjectThatDay] = [0, 0, 0, 0, 0, 0];

  masks.forEach((after, key) => {
    const before = busy[key]!;
    const holder = Math.floor(key / dayCount);
    if (holder < firstTeacher) {
      const length = dayLength[key % dayCount]!;
      gapsClosed += LESSONS_IN[FREE_BEFORE_LAST[before]! & ~FREE_BEFORE_LAST[after]!]!;
      gapsOpened += LESSONS_IN[FREE_BEFORE_LAST[after]! & ~FREE_BEFORE_LAST[before]!]!;
      unevenness += unevennessOfDay(LESSONS_IN[after]!, level[holder]!, length);
      unevenness -= unevennessOfDay(LESSONS_IN[before]!, level[holder]!, length);
    } else if (holder < firstRoom) {
      const available = ~school.unavailable[key - firstTeacher * dayCount]!;
      teacherGaps += LESSONS_IN[FREE_BETWEEN[after]! & available]! - LESSONS_IN[FREE_BETWEEN[before]! & available]!;
    }
  });
  counts.forEach((after, key) => {
    const share = fairShare[Math.floor(key / dayCount)]!;
    bunching += Math.max(0, after - share) - Math.max(0, daily[key]! - share);
  });
  const [first] = moves;
  if (first && first.kind !== 'remove') {
    const day = dayOf[slotAt(school.slots, first.to)]!;
    for (const course of coursesOf(board, first.to)) {
      sameSubjectThatDay = Math.max(sameSubjectThatDay, counts.get(course * dayCount + day)!);
    }
  }

  const roomTooSmall = moves.some((move) => move.kind !== 'remove' && isCramped(board, move.to));
  const discomfort = discomfortOf(bunching, unevenness, teacherGaps);
  const effect = {
    gapsClosed,
    gapsOpened,
    sameSubjectThatDay,
    roomTooSmall,
    bunching,
    unevenness,
    teacherGaps,
    discomfort,
  };
  return { moves, effect };
};

/** Sorts the better edit first: fewer moves, fewer gaps, a room that is big enough, then more comfort. */
export const compareEdits = ({ moves: movesA, effect: a }: Edit, { moves: movesB, effect: b }: Edit): number =>
  movesA.length - movesB.length ||
  a.gapsOpened - a.gapsClosed - (b.gapsOpened - b.gapsClosed) ||
  Number(a.roomTooSmall) - Number(b.roomTooSmall) ||
  a.discomfort - b.discomfort ||
  a.sameSubjectThatDay - b.sameSubjectThatDay;
