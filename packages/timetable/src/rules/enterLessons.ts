import { type Course, NONE } from '../compile';
import { distinct } from '../lists';
import { blockAtCell, type Board, type BoardBlock, hasLesson, mark, openKindFor } from './board';
import { holdersOfLesson } from './holders';

/** Adds a lesson's room to its block. False when the course does not ask for that room, or it is closed then. */
const takeRoom = ({ school }: Board, block: BoardBlock, { rooms }: Course, roomId: string | null): boolean => {
  const room = school.holderById.room.get(roomId!);
  if (!room || !rooms?.includes(room)) return false;
  if (rooms.length === 1) return true;
  if (block.held.includes(room)) return false;
  block.held = [...block.held, room];
  return (block.periods & ~room.open[block.day]!) === 0;
};

const crowd = ({ crowded }: Board, { held }: BoardBlock): void => held.forEach((holder) => crowded.add(holder));

/** A block that is not as its courses ask holds whom its lessons name, and those may clash with each other. */
const suspect = (board: Board, block: BoardBlock, isWhole: boolean): void => {
  board.suspects.add(block);
  if (!isWhole) {
    block.held = distinct(block.lessons.flatMap((place) => holdersOfLesson(board.school, board.lessons[place]!)));
    block.topics = block.topics.filter(({ schoolClass }) => block.held.includes(schoolClass));
  }
  if (block.lessons.length > 1 && block.day !== NONE) crowd(board, block);
};

/** Enters a block that has all its lessons, or all that it will get. */
const enter = (board: Board, block: BoardBlock, isWhole: boolean): void => {
  const { used } = board;
  const kind = isWhole ? openKindFor(block, used) : NONE;
  if (kind >= 0) used[kind]!++;
  else suspect(board, block, isWhole);
  if (mark(board, block, 1)) crowd(board, block);
};

/** Enters those without a block, which must be whole bundles. One that breaks no rule costs only a few look-ups. */
export const enterLessons = (board: Board): void => {
  const { lessons, blockOf, suspects } = board;
  const { courseById } = board.school;
  const firstAt = new Map<string, BoardBlock>();
  const joint = new Set<BoardBlock>();
  lessons.forEach((lesson, place) => {
    if (blockOf[place]) return;
    const course = courseById.get(lesson.requirementId);
    const bundle = course ? course.bundle : null;
    const isJoint = bundle !== null && bundle.courses.length > 1;
    let block = blockAtCell(board, bundle, lesson, lesson.length ?? 1, [place]);
    if (isJoint) {
      const key = `${bundle.number} ${lesson.day} ${lesson.period} ${block.length}`;
      const first = firstAt.get(key);
      if (!first) firstAt.set(key, block);
      else if (!hasLesson(board, first, course!)) (block = first).lessons.push(place);
      joint.add(block);
    }
    blockOf[place] = block;
    const record = course?.record;
    const isAsAsked =
      record?.classId === lesson.classId &&
      record.teacherId === lesson.teacherId &&
      ((lesson.roomId === null && course!.rooms === null) || takeRoom(board, block, course!, lesson.roomId));
    if (!isJoint) enter(board, block, isAsAsked);
    else if (!isAsAsked) suspects.add(block);
  });
  for (const block of joint) {
    enter(board, block, !suspects.has(block) && block.lessons.length === block.bundle!.courses.length);
  }
};
