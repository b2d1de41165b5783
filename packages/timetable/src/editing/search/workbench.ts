import type { Lesson } from '../../entities/version';
import { markUnavailable } from '../../numbering/holders';
import type { NumberedSchool } from '../../numbering/numberSchool';
import { filled, NONE } from '../../numbering/slots';
import type { Board } from '../../numbering/formerRules/board';
import { rankRooms } from '../../numbering/formerRules/placement';

/** Where one lesson goes. */
export type Step = { lesson: number; slot: number; room: number };

/**
 * A timetable to try moves on, in which the movable lessons never break a rule. Holders and lessons are numbered as on
 * the board, and new lessons follow.
 */
export type Workbench = {
  board: Board;
  school: NumberedSchool;
  everyClass: number[];
  /** By lesson. The slot is `NONE` while it is lifted, or when it is an obstacle. */
  requirementOf: number[];
  slotOf: number[];
  roomOf: number[];
  /** By `holder * slots.count + slot`: the movable lesson there, or `NONE`. */
  grid: number[];
  /** By the same key: 1 where a teacher is unavailable or an obstacle stands. */
  blocked: number[];
  /** Day masks by `class * slots.dayCount + day`, obstacles included. */
  classDays: number[];
  /** By `requirement * slots.count + slot`: 1 where the board has a lesson. Any hour of the requirement is at home there. */
  home: number[];
  /** By lesson: whether the chain being tried has moved it. None moves twice in one chain. */
  hasMoved: boolean[];
  /** Into cells that the caller has found free. */
  put: (lesson: number, slot: number, room: number) => void;
  lift: (lesson: number) => void;
  /** Gives the number of a new lesson, which is lifted. */
  addLesson: (requirement: number) => number;
  /** The rooms that a lesson may use, best first; null when it needs none. */
  roomsFor: (lesson: number) => readonly number[] | null;
};

/** Every lesson starts lifted. */
export const createWorkbench = (board: Board): Workbench => {
  const { school, firstTeacher, firstRoom } = board;
  const { classOf, teacherOf, roomChoices } = school;
  const { count, dayCount, dayOf, bitOf } = school.slots;
  const requirementOf = board.requirementOf.slice();
  const slotOf = filled(requirementOf.length, NONE);
  const roomOf = filled(requirementOf.length, NONE);
  const grid = filled(board.occupant.length, NONE);
  const blocked = filled(grid.length, 0);
  const classDays = filled(firstTeacher * dayCount, 0);
  const home = filled(classOf.length * count, 0);
  const hasMoved = new Array<boolean>(requirementOf.length).fill(false);
  const rankedRooms = new Map<number, number[]>();

  markUnavailable(school, blocked, 1);
  for (let lesson = 0; lesson < requirementOf.length; lesson++) {
    const slot = board.slotOf[lesson]!;
    if (slot !== NONE && requirementOf[lesson] !== NONE) home[requirementOf[lesson]! * count + slot] = 1;
  }

  const write = (lesson: number, slot: number, value: number): void => {
    const requirement = requirementOf[lesson]!;
    const own = classOf[requirement]!;
    const end = own === NONE ? firstTeacher : own + 1;
    for (let schoolClass = own === NONE ? 0 : own; schoolClass < end; schoolClass++) {
      const cell = schoolClass * count + slot;
      grid[cell] = value;
      if (blocked[cell] === 0) classDays[schoolClass * dayCount + dayOf[slot]!]! ^= bitOf[slot]!;
    }
    grid[(firstTeacher + teacherOf[requirement]!) * count + slot] = value;
    if (roomOf[lesson] !== NONE) grid[(firstRoom + roomOf[lesson]!) * count + slot] = value;
  };

  return {
    board,
    school,
    everyClass: school.data.classes.map((_, schoolClass) => schoolClass),
    requirementOf,
    slotOf,
    roomOf,
    grid,
    blocked,
    classDays,
    home,
    hasMoved,
    put: (lesson, slot, room) => {
      slotOf[lesson] = slot;
      roomOf[lesson] = room;
      write(lesson, slot, lesson);
    },
    lift: (lesson) => {
      write(lesson, slotOf[lesson]!, NONE);
      slotOf[lesson] = NONE;
    },
    addLesson: (requirement) => {
      hasMoved.push(false);
      slotOf.push(NONE);
      roomOf.push(NONE);
      return requirementOf.push(requirement) - 1;
    },
    roomsFor: (lesson) => {
      const requirement = requirementOf[lesson]!;
      const rooms = roomChoices[requirement]!;
      if (rooms === null || rooms.length < 2) return rooms;
      if (!rankedRooms.has(lesson)) {
        rankedRooms.set(lesson, rankRooms(board, requirement, rooms, board.roomOf[lesson] ?? NONE));
      }
      return rankedRooms.get(lesson)!;
    },
  };
};

/** The classes that attend a lesson. */
export const classesOf = ({ school, requirementOf, everyClass }: Workbench, lesson: number): number[] => {
  const own = school.classOf[requirementOf[lesson]!]!;
  return own === NONE ? everyClass : [own];
};

/** Takes a slot of these holders for a lesson that will not move. */
export const addObstacle = (
  { board, school, blocked, classDays }: Workbench,
  holders: number[],
  slot: number,
): void => {
  const { count, dayCount, dayOf, bitOf } = school.slots;
  for (const holder of holders) {
    blocked[holder * count + slot] = 1;
    if (holder < board.firstTeacher) classDays[holder * dayCount + dayOf[slot]!]! |= bitOf[slot]!;
  }
};

/** A step to the slot `NONE` only lifts. Gives the steps that lead back. */
export const takeSteps = ({ slotOf, roomOf, put, lift }: Workbench, steps: readonly Step[]): Step[] => {
  const back = steps.map(({ lesson }) => ({ lesson, slot: slotOf[lesson]!, room: roomOf[lesson]! }));
  for (const { lesson } of steps) if (slotOf[lesson] !== NONE) lift(lesson);
  for (const { lesson, slot, room } of steps) if (slot !== NONE) put(lesson, slot, room);
  return back;
};

export const toLesson = (
  { school, requirementOf }: Workbench,
  { lesson, slot, room }: Step,
  manual: boolean,
): Lesson => {
  const { id: requirementId, classId, teacherId } = school.data.requirements[requirementOf[lesson]!]!;
  const roomId = school.data.rooms[room]?.id ?? null;
  return { requirementId, classId, teacherId, roomId, ...school.slots.cells[slot]!, manual };
};
