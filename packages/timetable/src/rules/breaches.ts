import { type Bundle, type Compiled, type Course, type Holder, startsIn, UNLIMITED } from '../compile';
import { type Cell, cellKind, type Lesson, nameKey } from '../entities';
import { groupBy } from '../lists';
import type { LimitName } from '../terms';
import { blocksOf, hoursIn, isFixed, isSameCell } from './blocks';
import type { Board, BoardBlock } from './board';
import { type Breach, classesTogether, holderBreach } from './conflict';
import { holdersOfLesson, viewOf } from './holders';
import type { Reading } from './readings';

const timeBreach = ({ data, slots }: Compiled, { cell, length, day, periods }: BoardBlock): Breach | null => {
  const kind = cellKind(data.school, cell);
  if (kind !== 'usable') return { kind };
  if ((startsIn(slots, slots.usable[day]!, length) & periods & -periods) !== 0) return null;
  const later = Array.from({ length }, (_, i) => cellKind(data.school, { ...cell, period: cell.period + i }));
  const closed = later.find((each) => each !== 'usable');
  return { kind: closed === undefined ? 'spansBreak' : closed === 'lunch' ? 'spansLunch' : 'pastDayEnd' };
};

const roomBreach = (school: Compiled, { record, subject }: Course, roomId: string | null): Breach | null => {
  if (record.roomId !== null && roomId !== record.roomId) return { kind: 'roomChanged', roomId: record.roomId };
  const roomType = subject.requiresRoomType;
  if (roomId === null) return roomType ? { kind: 'roomMissing', roomType } : null;
  const room = school.holderById.room.get(roomId);
  if (!room) return { kind: 'roomDeleted' };
  if (!roomType || school.roomsOfType.get(nameKey(roomType))?.includes(room)) return null;
  return { kind: 'wrongRoomType', roomId, roomType };
};

const breachesOfLesson = (school: Compiled, block: BoardBlock, lesson: Lesson): Breach[] => {
  const course = school.courseById.get(lesson.requirementId);
  if (!course) return [{ kind: 'requirementDeleted' }];
  const { id, classId, teacherId, unavailable } = course.record;
  const { day, periods, length } = block;
  const isAway = ({ open }: Holder): boolean => (periods & school.slots.usable[day]! & ~open[day]!) !== 0;
  const isDuring = (cell: Cell): boolean =>
    cell.day === lesson.day && cell.period >= lesson.period && cell.period < lesson.period + length;
  const away = holdersOfLesson(school, lesson).filter(
    (holder) =>
      isAway(holder) && (holder.type === 'room' || course.classes.includes(holder) || course.teachers.includes(holder)),
  );

  const breaches: (Breach | null | false | undefined)[] = [
    timeBreach(school, block),
    lesson.classId !== classId && { kind: 'classChanged', classId },
    lesson.teacherId !== teacherId && { kind: 'teacherChanged', teacherId },
    ...classesTogether(away).map((holders) => holderBreach('Unavailable', holders)),
    course.subject.unavailable?.some(isDuring) && { kind: 'subjectUnavailable', subjectId: course.subject.id },
    unavailable?.some(isDuring) && { kind: 'courseUnavailable', requirementId: id },
    roomBreach(school, course, lesson.roomId),
  ];
  return breaches.filter((breach) => !!breach);
};

/** `parts` are the places, among a block's lessons, of those at fault. */
type OwnBreach = { breach: Breach; parts: number[] };

/** The rules that a block's lessons break, whatever the other lessons are. */
export const ownBreaches = (school: Compiled, block: BoardBlock, lessons: Lesson[]): OwnBreach[] => {
  const found = lessons.flatMap((lesson, i) =>
    breachesOfLesson(school, block, lesson).map((breach) => ({ breach, parts: [i] })),
  );
  if (lessons.length === 1) return found;
  const groups = [...groupBy(found, ({ breach }) => JSON.stringify(breach)).values()];
  return groups.map((same) => ({ breach: same[0]!.breach, parts: same.flatMap(({ parts }) => parts) }));
};

/** A number of blocks, and the times that are set for some of them. */
export type Left = { count: number; fixedAt: Cell[] };

export const leftToPlace = ({ kinds }: Bundle, length: number, blocks: BoardBlock[]): Left => {
  const placed = blocks.filter((block) => block.length === length);
  const isUnmet = (time: Cell | null): time is Cell => !!time && !placed.some(({ cell }) => isSameCell(time, cell));
  const fixedAt = kinds.map((kind) => (kind.length === length ? kind.fixedAt : null)).filter(isUnmet);
  const unfixed = kinds.find((kind) => kind.length === length && kind.fixedAt === null)?.count ?? 0;
  return { count: fixedAt.length + unfixed - placed.filter((block) => !isFixed(block)).length, fixedAt };
};

/** What is wrong, if anything, with the number of a course's `blocks` that have this length. */
export const splitBreach = ({ bundle, record }: Course, length: number, blocks: BoardBlock[]): Breach | null => {
  const { count, fixedAt } = leftToPlace(bundle, length, blocks);
  if (count >= fixedAt.length) return null;
  if (count >= 0) return { kind: 'notAtFixedTime', requirementId: record.id, times: fixedAt };
  return { kind: 'wrongLength', requirementId: record.id, length, allowed: leftToPlace(bundle, length, []).count };
};

export const hoursBreach = ({ bundle, record }: Course, hours: number): Breach | null =>
  hours > bundle.hours ? { kind: 'tooManyLessons', requirementId: record.id, hours, required: bundle.hours } : null;

/** With `added` periods more. Only a suspect block can take a teacher past the hours of their courses. */
export const weeklyBreach = (board: Board, teacher: Holder, added = 0): Breach | null => {
  const { id: teacherId, maxWeeklyHours: maximum } = teacher;
  if (board.suspects.size === 0 && teacher.hours + added <= maximum) return null;
  const hours = hoursIn(blocksOf(board, teacher)) + added;
  return hours > maximum ? { kind: 'teacherOverMaximum', teacherId, hours, maximum } : null;
};

export const limitBreach = ({ name, holder, amount, norm }: Reading): Breach => ({
  kind: name as LimitName,
  holder: viewOf(holder),
  amount,
  maximum: norm,
});

export const isRoomTooSmall = (school: Compiled, { requirementId, roomId }: Lesson): boolean =>
  roomId !== null &&
  (school.courseById.get(requirementId)?.pupils ?? 0) > (school.holderById.room.get(roomId)?.seats ?? UNLIMITED);
