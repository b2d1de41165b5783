import type { Compiled, Holder } from '../compile';
import type { HolderType, RecordRef } from '../entities/records';
import type { Lesson } from '../entities/version';

/** The class, teacher or room whose week is on screen. */
export type View = RecordRef<HolderType>;

export const viewOf = ({ type, id }: Holder): View => ({ type, id });

export const holderOf = ({ holderById }: Compiled, { type, id }: View): Holder | undefined => holderById[type].get(id);

/** A lesson stays with the class and teacher that it was placed for, even when its course has changed since. */
export const holdersOfLesson = ({ courseById, holderById }: Compiled, lesson: Lesson): Holder[] => {
  const { record, classes = [], teachers = [] } = courseById.get(lesson.requirementId) ?? {};
  const named = (type: HolderType, first: string | null, more: readonly string[] = []): Holder[] =>
    [...new Set([first ?? '', ...more])].flatMap((id) => holderById[type].get(id) ?? []);
  return (record?.classId === lesson.classId ? classes : named('class', lesson.classId, record?.sharedWith)).concat(
    record?.teacherId === lesson.teacherId ? teachers : named('teacher', lesson.teacherId, record?.coTeacherIds),
    holderById.room.get(lesson.roomId ?? '') ?? [],
  );
};
