import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import type { Cell } from '../../entities/week';
import { NONE, slotAt } from '../slots';
import { type Board, boardOf, occupantsAt } from './board';
import { type Breach, type Conflict, toConflict } from './conflict';
import { clashBreach, teacherOverMaximum } from './findConflicts';
import { breachesOfLesson, isRoomTooSmall, roomTypeNeeded } from './lessonRules';

/** A lesson as it would stand, and what it would break. It is legal when `conflicts` is empty. */
export type Placement = { lesson: Lesson; conflicts: Conflict[] };

export type PlacementOptions = {
  /** The lesson that is being moved. Without one, the placement adds a lesson. */
  moving?: number;
  /** Another lesson to take as gone, such as the other half of a swap. */
  leaving?: number;
  /** The only room to consider, in place of the best free one. It must be one that the requirement may use. */
  room?: number;
};

/** Big enough first, then the lesson's present room, then the room that the requirement uses most. */
export const rankRooms = (board: Board, requirement: number, rooms: readonly number[], present: number): number[] => {
  const { school, occupant, requirementOf } = board;
  const slotCount = school.slots.count;
  const teacherRow = (board.firstTeacher + school.teacherOf[requirement]!) * slotCount;
  const merit = new Map(rooms.map((room) => [room, isRoomTooSmall(school, requirement, room) ? -2 * slotCount : 0]));
  const reward = (room: number, amount: number): unknown =>
    merit.has(room) && merit.set(room, merit.get(room)! + amount);
  reward(present, slotCount);
  for (let slot = 0; slot < slotCount; slot++) {
    const lesson = occupant[teacherRow + slot]!;
    if (lesson !== NONE && requirementOf[lesson] === requirement) reward(board.roomOf[lesson]!, 1);
  }
  return rooms.slice().sort((a, b) => merit.get(b)! - merit.get(a)!);
};

/** A move leaves a teacher's total as it is, so a total that is already too high never stands in its way. */
export const overMaximumWith = (board: Board, requirement: number, moving: number): Breach | null => {
  const teacher = board.school.teacherOf[requirement]!;
  const load = board.teacherLoad[teacher]! + 1;
  const fits = board.teacherOf[moving] === teacher || load <= board.school.data.teachers[teacher]!.maxWeeklyHours;
  return fits ? null : teacherOverMaximum(board, teacher, load);
};

/**
 * The rule book's one question: what blocks a lesson of this requirement in this cell? The lesson takes the class and
 * teacher that the requirement has now, and the best room that is free.
 */
export const tryPlacement = (
  board: Board,
  requirement: number,
  cell: Cell,
  { moving = NONE, leaving = NONE, room: onlyRoom = NONE }: PlacementOptions = {},
): Placement => {
  const { school, firstTeacher, firstRoom } = board;
  const { id: requirementId, classId, teacherId, roomId: namedRoomId } = school.data.requirements[requirement]!;
  const teacher = school.teacherOf[requirement]!;
  const slot = slotAt(school.slots, cell);
  const { day, period } = cell;
  const conflicts: Conflict[] = [];

  const refuse = (breach: Breach, lessons: number[], at: Cell | null = { day, period }): void => {
    const others = lessons.map((lesson) => board.lessons[lesson]!.requirementId);
    conflicts.push(toConflict(breach, at, lessons, [requirementId, ...others]));
  };
  const inTheWay = (holder: number): number[] =>
    slot === NONE ? [] : occupantsAt(board, holder, slot).filter((lesson) => lesson !== moving && lesson !== leaving);
  const refuseIfTaken = (holder: number): void => {
    const lessons = inTheWay(holder);
    if (lessons.length > 0) refuse(clashBreach(board, holder), lessons);
  };

  const isTyped = namedRoomId === null && onlyRoom === NONE && school.roomChoices[requirement] !== null;
  let room = namedRoomId === null ? onlyRoom : school.roomNumber.get(namedRoomId)!;
  if (isTyped) {
    const free = school.roomChoices[requirement]!.filter((each) => inTheWay(firstRoom + each).length === 0);
    room = (free.length > 1 ? rankRooms(board, requirement, free, board.roomOf[moving] ?? NONE) : free)[0] ?? NONE;
  }
  const roomId = room === NONE ? null : school.data.rooms[room]!.id;
  const lesson: Lesson = { requirementId, classId, teacherId, roomId, day, period, manual: true };

  for (const breach of breachesOfLesson(school, lesson)) if (breach.kind !== 'roomMissing') refuse(breach, []);
  refuseIfTaken(firstTeacher + teacher);
  if (classId !== null) refuseIfTaken(school.classOf[requirement]!);
  else {
    const lessons = new Set<number>();
    for (let schoolClass = 0; schoolClass < firstTeacher && slot !== NONE; schoolClass++) {
      for (const lesson of occupantsAt(board, schoolClass, slot)) lessons.add(lesson);
    }
    lessons.delete(moving);
    lessons.delete(leaving);
    const [first] = lessons;
    const onlyClassId = lessons.size === 1 ? board.lessons[first!]!.classId : null;
    if (lessons.size > 0) refuse({ kind: 'classClash', classId: onlyClassId }, [...lessons]);
  }
  if (room !== NONE) refuseIfTaken(firstRoom + room);
  else if (isTyped) {
    const lessons = school.roomChoices[requirement]!.flatMap((each) => inTheWay(firstRoom + each));
    refuse({ kind: 'noFreeRoom', roomType: roomTypeNeeded(school, requirement)! }, lessons);
  }

  const overMaximum = overMaximumWith(board, requirement, moving);
  if (overMaximum) refuse(overMaximum, [], null);
  return { lesson, conflicts };
};

/** What stops one more lesson of a requirement from going in a cell; nothing when it can. */
export const blockersAt = (
  data: SchoolData,
  lessons: readonly Lesson[],
  requirementId: string,
  cell: Cell,
): Conflict[] => {
  const board = boardOf(data, lessons);
  return tryPlacement(board, board.school.requirementNumber.get(requirementId)!, cell).conflicts;
};
