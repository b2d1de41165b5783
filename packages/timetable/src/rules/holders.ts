import type { Compiled, Holder } from '../compile';
import type { HolderType, Lesson, RecordRef } from '../entities';
import { distinct } from '../lists';

/** Names a class, teacher or room, such as the one whose week is on screen. */
export type View = RecordRef<HolderType>;

export const viewOf = ({ type, id }: Holder): View => ({ type, id });

export const holderOf = ({ holderById }: Compiled, { type, id }: View): Holder | undefined => holderById[type].get(id);

/** A lesson stays with the class and teacher that it was placed for, even when its course has changed since. */
export const holdersOfLesson = ({ courseById, holderById }: Compiled, lesson: Lesson): Holder[] => {
  const course = courseById.get(lesson.requirementId);
  const { classId, teacherId, roomId } = lesson;
  const named = (type: HolderType, first: string | null, more: readonly string[] = []): Holder[] =>
    distinct([first, ...more]).flatMap((id) => holderById[type].get(id!) ?? []);
  const record = course?.record;
  const classes = record?.classId === classId ? course!.classes : named('class', classId, record?.sharedWith);
  const teachers =
    record?.teacherId === teacherId ? course!.teachers : named('teacher', teacherId, record?.coTeacherIds);
  const room = holderById.room.get(roomId!);
  return room ? [...classes, ...teachers, room] : [...classes, ...teachers];
};
