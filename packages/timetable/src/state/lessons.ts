// Between the lessons that are stored and the blocks of a state.
import { type Bundle, type Compiled, type Course, filled, type Holder, NONE, slotAt } from '../compile';
import { lengthOf, type Lesson } from '../entities';
import { fitsAt } from './limits';
import { roomsOf } from './rooms';
import { type Block, createState, isOpenStart, type State, waitingBlock } from './state';

/** Adds to `lessons` one for each of the bundle's courses, as the block would stand at `start`. */
export const addLessons = (
  lessons: Lesson[],
  { slots }: Compiled,
  block: Block,
  start: number,
  held: readonly Holder[],
  manual: boolean,
): Lesson[] => {
  const { courses } = block.kind.bundle;
  const { day, period } = slots.cells[start]!;
  const rooms = courses.length === 1 && courses[0]!.rooms === null ? null : roomsOf(block, held);
  for (let i = 0; i < courses.length; i++) {
    const { id: requirementId, classId, teacherId } = courses[i]!.record;
    const lesson: Lesson = { requirementId, classId, teacherId, roomId: rooms?.[i]?.id ?? null, day, period, manual };
    if (block.length > 1) lesson.length = block.length;
    lessons.push(lesson);
  }
  return lessons;
};

/** A timetable's legal part as a state. Blocks with a `manual` lesson are pinned. */
export type Loaded = {
  state: State;
  /** By place in the list of lessons: null for one that does not count as placed. */
  blockOf: (Block | null)[];
  /** By block: the places of its lessons, in the order of its bundle's courses; null while it waits. */
  lessonsOf: (number[] | null)[];
};

/** What a block of these lessons, one a course, holds. Null if one is not in a room that it may use, or two share one. */
export const heldBy = (school: Compiled, { courses, holders }: Bundle, lessons: readonly Lesson[]): Holder[] | null => {
  const picked: Holder[] = [];
  const unasked: Holder[] = [];
  for (let i = 0; i < courses.length; i++) {
    const { rooms } = courses[i]!;
    const { roomId } = lessons[i]!;
    if (rooms === null && roomId === null) continue;
    const room = school.holderById.room.get(roomId ?? '');
    if (!room || rooms?.includes(room) === false) return null;
    if (rooms?.length !== 1) (rooms === null ? unasked : picked).push(room);
  }
  if (picked.length + unasked.length === 0) return holders;
  const held = holders.concat(picked, unasked);
  return new Set(held).size === held.length ? held : null;
};

/**
 * Taken in stored order, lessons are put down when they break no rule against those before them, and all the courses
 * that run together with them are there too. The weekly maximum is left to the caller, as the score charges it apart.
 */
export const loadLessons = (school: Compiled, lessons: readonly Lesson[]): Loaded => {
  const state = createState(school);
  const blockOf = filled<Block | null>(lessons.length, null);
  const lessonsOf = filled<number[] | null>(state.blocks.length, null);
  const gathering = new Map<string, number[]>();

  const putDown = ({ bundle }: Course, places: number[], start: number): void => {
    const parts = places.map((place) => lessons[place]!);
    let block: Block | null = null;
    for (let i = 0; i < bundle.kinds.length && block === null; i++) {
      const kind = bundle.kinds[i]!;
      block = kind.length === lengthOf(parts[0]!) ? waitingBlock(state, kind) : null;
      if (block !== null && !isOpenStart(state, block, start)) block = null;
    }
    const held = block && heldBy(school, bundle, parts);
    if (block === null || held === null || !fitsAt(state, block, start, held)) return;
    state.put(block, start, held);
    block.isPinned = parts.some(({ manual }) => manual);
    lessonsOf[block.number] = places;
    for (let i = 0; i < places.length; i++) blockOf[places[i]!] = block;
  };

  lessons.forEach((lesson, place) => {
    const course = school.courseById.get(lesson.requirementId);
    const start = slotAt(school.slots, lesson);
    if (!course || start === NONE) return;
    if (course.record.classId !== lesson.classId || course.record.teacherId !== lesson.teacherId) return;
    const { courses, number } = course.bundle;
    if (courses.length === 1) return putDown(course, [place], start);
    const key = `${number} ${start} ${lengthOf(lesson)}`;
    if (!gathering.has(key)) gathering.set(key, filled(courses.length, NONE));
    const places = gathering.get(key)!;
    if (places[courses.indexOf(course)] !== NONE) return;
    places[courses.indexOf(course)] = place;
    if (!places.includes(NONE)) putDown(course, places, start);
  });
  return { state, blockOf, lessonsOf };
};
