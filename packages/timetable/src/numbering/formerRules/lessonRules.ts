import { nameKey } from '../../entities/names';
import type { Lesson } from '../../entities/version';
import { cellKind } from '../../entities/week';
import { isUnavailable, type NumberedSchool } from '../numberSchool';
import { NONE, slotAt } from '../slots';
import type { Breach } from './conflict';

export const roomTypeNeeded = (school: NumberedSchool, requirement: number): string | null =>
  school.data.subjects[school.subjectOf[requirement]!]!.requiresRoomType || null;

const roomBreach = (school: NumberedSchool, requirement: number, roomId: string | null): Breach | null => {
  const namedRoomId = school.data.requirements[requirement]!.roomId;
  if (namedRoomId !== null && roomId !== namedRoomId) return { kind: 'roomChanged', roomId: namedRoomId };
  const roomType = roomTypeNeeded(school, requirement);
  if (roomId === null) return roomType === null ? null : { kind: 'roomMissing', roomType };
  const room = school.roomNumber.get(roomId);
  if (room === undefined) return { kind: 'roomDeleted' };
  if (roomType === null || school.roomsOfType.get(nameKey(roomType))?.includes(room)) return null;
  return { kind: 'wrongRoomType', roomId, roomType };
};

/** The rules that a lesson breaks by itself, whatever the other lessons are. */
export const breachesOfLesson = (school: NumberedSchool, lesson: Lesson): Breach[] => {
  const requirement = school.requirementNumber.get(lesson.requirementId);
  if (requirement === undefined) return [{ kind: 'requirementDeleted' }];
  const { classId, teacherId } = school.data.requirements[requirement]!;
  const breaches: Breach[] = [];

  const kind = cellKind(school.data.school, lesson);
  if (kind !== 'usable') breaches.push({ kind });
  if (lesson.classId !== classId) breaches.push({ kind: 'classChanged', classId });
  const slot = slotAt(school.slots, lesson);
  if (lesson.teacherId !== teacherId) breaches.push({ kind: 'teacherChanged', teacherId });
  else if (slot !== NONE && isUnavailable(school, school.teacherOf[requirement]!, slot)) {
    breaches.push({ kind: 'teacherUnavailable', teacherId });
  }
  const inRoom = roomBreach(school, requirement, lesson.roomId);
  if (inRoom) breaches.push(inRoom);
  return breaches;
};

/** The seats that a requirement's lessons take: a common course gathers every class. */
export const studentsOf = ({ data, classOf }: NumberedSchool, requirement: number): number =>
  classOf[requirement] === NONE
    ? data.classes.reduce((sum, { studentCount }) => sum + (studentCount ?? 0), 0)
    : (data.classes[classOf[requirement]!]!.studentCount ?? 0);

export const isRoomTooSmall = (school: NumberedSchool, requirement: number, room: number): boolean => {
  const { capacity } = school.data.rooms[room]!;
  return capacity !== null && studentsOf(school, requirement) > capacity;
};
