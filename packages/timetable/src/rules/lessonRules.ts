import { type Bundle, type Compiled, type Course, type Holder, startsIn } from '../compile';
import { lengthOf } from '../entities/courses';
import { nameKey } from '../entities/names';
import type { Lesson } from '../entities/version';
import { type Cell, cellKind } from '../entities/week';
import { type BoardBlock, holdersOfLesson, isFixed, isSameCell } from './board';
import { type Breach, classesTogether, holderBreach } from './conflict';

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

/** The rules that one of a block's lessons breaks by itself, whatever the other lessons are. */
export const breachesOfLesson = (school: Compiled, block: BoardBlock, lesson: Lesson): Breach[] => {
  const course = school.courseById.get(lesson.requirementId);
  if (!course) return [{ kind: 'requirementDeleted' }];
  const { id, classId, teacherId, unavailable } = course.record;
  const { day, periods } = block;
  const isAway = ({ open }: Holder): boolean => (periods & school.slots.usable[day]! & ~open[day]!) !== 0;
  const isDuring = (cell: Cell): boolean =>
    cell.day === lesson.day && cell.period >= lesson.period && cell.period < lesson.period + lengthOf(lesson);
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

/** What is wrong, if anything, with a course having this many lessons of one length: all of `blocks` are of it. */
export const splitBreach = (bundle: Bundle, requirementId: string, blocks: readonly BoardBlock[]): Breach | null => {
  const { length } = blocks[0]!;
  const kinds = bundle.kinds.filter((kind) => kind.length === length);
  const unfixed = kinds.find(({ fixedAt }) => fixedAt === null)?.count ?? 0;
  if (blocks.filter((block) => !isFixed(block)).length <= unfixed) return null;
  const allowed = kinds.reduce((sum, { count }) => sum + count, 0);
  if (blocks.length > allowed) return { kind: 'wrongLength', requirementId, length, allowed };
  const times = kinds.flatMap(({ fixedAt }) =>
    fixedAt === null || blocks.some(({ cell }) => isSameCell(fixedAt, cell)) ? [] : [fixedAt],
  );
  return { kind: 'notAtFixedTime', requirementId, times };
};

export const isRoomTooSmall = (school: Compiled, { requirementId, roomId }: Lesson): boolean =>
  roomId !== null &&
  (school.courseById.get(requirementId)?.pupils ?? 0) > (school.holderById.room.get(roomId)?.seats ?? Infinity);
