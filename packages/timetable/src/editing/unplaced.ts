import type { HolderType, RecordRef } from '../entities/records';
import { NONE } from '../numbering/slots';
import type { Board } from '../rules/board';
import { inspectBoard, type Unplaced } from '../rules/inspect';

/** The class, teacher or room whose week is on screen. */
export type View = RecordRef<HolderType>;

const concerns = ({ school }: Board, { type, id }: View, requirement: number): boolean => {
  const { classId, teacherId, roomId } = school.data.requirements[requirement]!;
  if (type === 'class') return classId === null || classId === id;
  if (type === 'teacher') return teacherId === id;
  return roomId === id || !!school.roomChoices[requirement]?.includes(school.roomNumber.get(id) ?? NONE);
};

/** For a room, these are the lessons that name it or need its type. */
export const unplacedIn = (board: Board, view: View): Unplaced[] =>
  inspectBoard(board).unplaced.filter(({ requirementId }) =>
    concerns(board, view, board.school.requirementNumber.get(requirementId)!),
  );

/**
 * The lessons that could supply an unplaced hour. Those in conflict come first, since moving one clears its conflict
 * too; `NONE` stands for a new lesson.
 */
export const sourcesOf = (board: Board, requirement: number): number[] => {
  const stranded = inspectBoard(board).uncounted.filter((lesson) => board.requirementOf[lesson] === requirement);
  const missing = board.school.hoursOf[requirement]! - board.lessonCount[requirement]!;
  if (missing + stranded.length <= 0) return [];
  return missing > 0 ? [...stranded, NONE] : stranded;
};
