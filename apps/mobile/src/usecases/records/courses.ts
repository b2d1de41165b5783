import {
  classIdsOf,
  type RecordRef,
  type Requirement,
  type SchoolData,
  teacherIdsOf,
} from '@school-timetable/timetable';

import type { RecordChange } from '../copy/changes';

/** A `record` of null deletes the course. */
export const courseChange = (from: Requirement, record: Requirement | null): RecordChange =>
  record ? { type: 'requirement', record, from } : { type: 'requirement', id: from.id, record };

export const attends = (course: Requirement, classId: string): boolean =>
  course.isCommon || course.classId === classId || !!course.sharedWith?.includes(classId);

export const teaches = (course: Requirement, teacherId: string): boolean =>
  course.teacherId === teacherId || !!course.coTeacherIds?.includes(teacherId);

export const hasClass = (course: Requirement): boolean =>
  course.isCommon || course.classId !== null || !!course.sharedWith?.length;

export const withClasses = (course: Requirement, [classId, ...sharedWith]: readonly string[]): Requirement => ({
  ...course,
  isCommon: false,
  classId: classId ?? null,
  sharedWith,
});

export const withTeachers = (course: Requirement, ids: readonly string[]): Requirement => {
  const [teacherId = null, ...coTeacherIds] = new Set(ids);
  return { ...course, teacherId, coTeacherIds };
};

/** `successors` maps a teacher's id to that of the one who takes over. */
export const handedOver = (course: Requirement, successors: ReadonlyMap<string, string>): Requirement =>
  withTeachers(
    course,
    teacherIdsOf(course).map((id) => successors.get(id) ?? id),
  );

/** The other courses that run together with this one. */
export const partnersOf = (
  courses: readonly Requirement[],
  { id, togetherId }: Pick<Requirement, 'id' | 'togetherId'>,
): Requirement[] => (togetherId ? courses.filter((other) => other.togetherId === togetherId && other.id !== id) : []);

export const sharesTeacherOrRoom = (a: Requirement, b: Requirement): boolean =>
  teacherIdsOf(a).some((id) => teaches(b, id)) || (a.roomId !== null && a.roomId === b.roomId);

/** A teacher whom the `changed` courses would newly need in two courses at the same time. */
export const teacherInTwoPlaces = (
  courses: readonly Requirement[],
  changed: readonly Requirement[],
): string | undefined => {
  const before = new Map(courses.filter(({ togetherId }) => togetherId).map((course) => [course.id, course]));
  const after = [...new Map([...before, ...changed.map((course) => [course.id, course] as const)]).values()];
  return changed.flatMap((course) => {
    const old = before.get(course.id);
    const partners = partnersOf(after, course);
    return teacherIdsOf(course).filter(
      (id) => !(old && teaches(old, id)) && partners.some((each) => teaches(each, id)),
    );
  })[0];
};

/** The course once a record has gone: the same object if it never used it, and null if it goes too. */
export const courseWithout = (course: Requirement, { type, id }: RecordRef, isKept: boolean): Requirement | null => {
  if (type === 'class' && !course.isCommon && attends(course, id)) {
    const left = classIdsOf(course, []).filter((other) => other !== id);
    return left.length > 0 ? withClasses(course, left) : null;
  }
  if (type === 'teacher' && teaches(course, id)) {
    const left = teacherIdsOf(course).filter((other) => other !== id);
    return left.length > 0 || (isKept && hasClass(course)) ? withTeachers(course, left) : null;
  }
  if (type === 'room' && course.roomId === id) return isKept ? { ...course, roomId: null } : null;
  return type === 'subject' && course.subjectId === id ? null : course;
};

/** The courses through which a class that `course` newly reaches has its subject already. */
export const twinsOf = (data: SchoolData, course: Requirement, opened?: Requirement): Requirement[] => {
  const hadIt = (classId: string): boolean => opened?.subjectId === course.subjectId && attends(opened, classId);
  const reached = new Set(classIdsOf(course, data.classes).filter((id) => !hadIt(id)));
  return data.requirements.filter(
    (other) =>
      other.subjectId === course.subjectId &&
      other.id !== course.id &&
      classIdsOf(other, data.classes).some((id) => reached.has(id)),
  );
};

/** Takes the classes of `course` out of its twins. One that has no class left is deleted. */
export const replaceTwins = (data: SchoolData, course: Requirement, twins: readonly Requirement[]): RecordChange[] =>
  twins.map((twin) => {
    const left = classIdsOf(twin, data.classes).filter((id) => !attends(course, id));
    return courseChange(twin, left.length > 0 ? withClasses(twin, left) : null);
  });
