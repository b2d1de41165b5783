import { cachedByIdentity } from '../../cachedByIdentity';
import type { HolderType, RecordRef, SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import { type NumberedSchool, numberSchool } from '../numberSchool';
import { CELL_STRIDE, filled, NONE } from '../slots';

/** In place of a class number, for the lesson of a common course. */
export const EVERY_CLASS = -2;

/**
 * Who is where, in any timetable, however broken. Classes, teachers and rooms are numbered together as holders, in that
 * order. A lesson occupies the holders that it was placed for, even when its requirement has changed since.
 */
export type Board = {
  school: NumberedSchool;
  lessons: readonly Lesson[];
  firstTeacher: number;
  firstRoom: number;
  /** By lesson; `NONE` for a deleted record, an unusable cell or no room. */
  requirementOf: number[];
  slotOf: number[];
  classOf: number[];
  teacherOf: number[];
  roomOf: number[];
  /** By `holder * slots.count + slot`: the first lesson there, or `NONE`. */
  occupant: number[];
  /** By the same key, where there are several: all of them. */
  crowds: Map<number, number[]>;
  /** Day masks by `holder * slots.dayCount + day`. */
  busy: number[];
  /** Lessons by teacher, and by requirement. */
  teacherLoad: number[];
  lessonCount: number[];
  /** The lessons that may break a rule by themselves. The others certainly do not. */
  suspects: number[];
};

// This runs after every generation and every edit, so the loop calls nothing that it can do without.
const build = (school: NumberedSchool, lessons: readonly Lesson[]): Board => {
  const { data, slots, requirementNumber, roomNumber, roomChoices, unavailable } = school;
  const { count: slotCount, dayCount, byCell, dayOf, bitOf } = slots;
  const { requirements } = data;
  const firstTeacher = data.classes.length;
  const firstRoom = firstTeacher + data.teachers.length;
  const holderCount = firstRoom + data.rooms.length;
  const requirementOf = filled(lessons.length, NONE);
  const slotOf = filled(lessons.length, NONE);
  const classOf = filled(lessons.length, NONE);
  const teacherOf = filled(lessons.length, NONE);
  const roomOf = filled(lessons.length, NONE);
  const occupant = filled(holderCount * slotCount, NONE);
  const crowds = new Map<number, number[]>();
  const busy = filled(holderCount * dayCount, 0);
  const teacherLoad = filled(data.teachers.length, 0);
  const lessonCount = filled(requirements.length, 0);
  const suspects: number[] = [];

  const occupy = (holder: number, slot: number, lesson: number): void => {
    const key = holder * slotCount + slot;
    if (occupant[key] === NONE) {
      occupant[key] = lesson;
      busy[holder * dayCount + dayOf[slot]!]! |= bitOf[slot]!;
    } else if (crowds.has(key)) crowds.get(key)!.push(lesson);
    else crowds.set(key, [occupant[key]!, lesson]);
  };

  for (let lesson = 0; lesson < lessons.length; lesson++) {
    const { requirementId, classId, teacherId, roomId, day, period } = lessons[lesson]!;
    const requirement = (requirementOf[lesson] = requirementNumber.get(requirementId) ?? NONE);
    const slot = (slotOf[lesson] =
      period > 0 && period < CELL_STRIDE ? (byCell[day * CELL_STRIDE + period] ?? NONE) : NONE);
    const room = roomId === null ? NONE : (roomOf[lesson] = roomNumber.get(roomId) ?? NONE);
    const asked = requirement === NONE ? null : requirements[requirement]!;
    let schoolClass: number;
    let teacher: number;

    if (asked !== null && asked.classId === classId && asked.teacherId === teacherId) {
      schoolClass = classId === null ? EVERY_CLASS : school.classOf[requirement]!;
      teacher = school.teacherOf[requirement]!;
      const rooms = roomChoices[requirement]!;
      if (
        slot === NONE ||
        (unavailable[teacher * dayCount + dayOf[slot]!]! & bitOf[slot]!) !== 0 ||
        (rooms === null ? roomId !== null : !rooms.includes(room))
      ) {
        suspects.push(lesson);
      }
    } else {
      schoolClass = classId === null ? EVERY_CLASS : (school.classNumber.get(classId) ?? NONE);
      teacher = school.teacherNumber.get(teacherId) ?? NONE;
      suspects.push(lesson);
    }
    classOf[lesson] = schoolClass;
    teacherOf[lesson] = teacher;
    if (asked !== null) lessonCount[requirement]!++;
    if (teacher !== NONE) teacherLoad[teacher]!++;

    if (slot === NONE) continue;
    if (schoolClass >= 0) occupy(schoolClass, slot, lesson);
    else if (schoolClass === EVERY_CLASS) for (let each = 0; each < firstTeacher; each++) occupy(each, slot, lesson);
    if (teacher !== NONE) occupy(firstTeacher + teacher, slot, lesson);
    if (room !== NONE) occupy(firstRoom + room, slot, lesson);
  }

  return {
    school,
    lessons,
    firstTeacher,
    firstRoom,
    requirementOf,
    slotOf,
    classOf,
    teacherOf,
    roomOf,
    occupant,
    crowds,
    busy,
    teacherLoad,
    lessonCount,
    suspects,
  };
};

const boardsOf = cachedByIdentity((data: SchoolData) =>
  cachedByIdentity((lessons: readonly Lesson[]) => build(numberSchool(data), lessons)),
);

/** Cached by the identity of both arguments. */
export const boardOf = (data: SchoolData, lessons: readonly Lesson[]): Board => boardsOf(data)(lessons);

export const occupantsAt = ({ school, occupant, crowds }: Board, holder: number, slot: number): readonly number[] => {
  const key = holder * school.slots.count + slot;
  return occupant[key] === NONE ? [] : (crowds.get(key) ?? [occupant[key]!]);
};

/** The holders that a lesson of this class, teacher and room takes up. */
export const holdersOf = (board: Board, schoolClass: number, teacher: number, room: number): number[] => {
  const holders = schoolClass >= 0 ? [schoolClass] : [];
  if (schoolClass === EVERY_CLASS) for (let each = 0; each < board.firstTeacher; each++) holders.push(each);
  if (teacher !== NONE) holders.push(board.firstTeacher + teacher);
  if (room !== NONE) holders.push(board.firstRoom + room);
  return holders;
};

export const holdersOfLesson = (board: Board, lesson: number): number[] =>
  holdersOf(board, board.classOf[lesson]!, board.teacherOf[lesson]!, board.roomOf[lesson]!);

/** `NONE` for a deleted record. */
export const holderNumber = (
  { school, firstTeacher, firstRoom }: Board,
  { type, id }: RecordRef<HolderType>,
): number => {
  const number = school[`${type}Number`].get(id);
  return number === undefined ? NONE : number + { class: 0, teacher: firstTeacher, room: firstRoom }[type];
};
