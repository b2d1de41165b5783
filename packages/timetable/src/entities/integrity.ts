import { nameKey } from './names';
import type { RecordType, SchoolData } from './records';

/** `position` is the later record's place in the list, `firstPosition` that of the one it repeats. */
export type Repeat = { position: number; firstPosition: number };

export const findRepeats = (keys: readonly string[]): Repeat[] => {
  if (new Set(keys).size === keys.length) return [];
  const seenAt = new Map<string, number>();
  return keys.flatMap((key, position) => {
    const firstPosition = seenAt.get(key);
    if (firstPosition !== undefined) return [{ position, firstPosition }];
    seenAt.set(key, position);
    return [];
  });
};

export const findRepeatedNames = (records: readonly { name: string }[]): Repeat[] =>
  findRepeats(records.map((record) => nameKey(record.name)));

/** The requirement at `position` points at a record that is not there. */
export type DanglingReference = { position: number; type: Exclude<RecordType, 'requirement'>; id: string };

export const findDanglingReferences = (data: Omit<SchoolData, 'school'>): DanglingReference[] => {
  const idsOf = (records: readonly { id: string }[]): Set<string> => new Set(records.map((record) => record.id));
  const classes = idsOf(data.classes);
  const subjects = idsOf(data.subjects);
  const teachers = idsOf(data.teachers);
  const rooms = idsOf(data.rooms);
  const dangling: DanglingReference[] = [];
  data.requirements.forEach(({ classId, subjectId, teacherId, roomId }, position) => {
    if (classId !== null && !classes.has(classId)) dangling.push({ position, type: 'class', id: classId });
    if (!subjects.has(subjectId)) dangling.push({ position, type: 'subject', id: subjectId });
    if (!teachers.has(teacherId)) dangling.push({ position, type: 'teacher', id: teacherId });
    if (roomId !== null && !rooms.has(roomId)) dangling.push({ position, type: 'room', id: roomId });
  });
  return dangling;
};
