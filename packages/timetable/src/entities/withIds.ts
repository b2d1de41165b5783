import { COURSE_REFERENCES, type Reference } from './integrity';
import type { RecordType, Requirement, SchoolData } from './records';
import type { TimetableVersion } from './version';

export type IdType = RecordType | 'version';

/** The id that takes another's place, for copying a school or a part of one. */
export type IdOf = (type: IdType, id: string) => string;

/** Its own id stays. */
export const courseWithIds = <Course extends Partial<Pick<Requirement, Reference['field']>>>(
  course: Course,
  of: IdOf,
): Course => {
  const renamed = Object.entries(COURSE_REFERENCES).flatMap(([field, type]) => {
    const named = course[field as Reference['field']];
    return named ? [[field, typeof named === 'string' ? of(type, named) : named.map((id) => of(type, id))]] : [];
  });
  return { ...course, ...Object.fromEntries(renamed) };
};

export const dataWithIds = (data: SchoolData, of: IdOf): SchoolData => {
  const renamed = <Each extends { id: string }>(type: RecordType, records: readonly Each[]): Each[] =>
    records.map((record) => ({ ...record, id: of(type, record.id) }));
  return {
    school: data.school,
    classes: renamed('class', data.classes),
    teachers: renamed('teacher', data.teachers),
    subjects: renamed('subject', data.subjects),
    rooms: renamed('room', data.rooms),
    requirements: renamed('requirement', data.requirements).map((course) => courseWithIds(course, of)),
  };
};

export const versionWithIds = (version: TimetableVersion, of: IdOf): TimetableVersion => {
  const { id, report, lessons, snapshot } = version;
  return {
    ...version,
    id: of('version', id),
    report: {
      gaps: report.gaps,
      unplaced: report.unplaced.map((each) => ({ ...each, requirementId: of('requirement', each.requirementId) })),
      overCap: report.overCap.map((teacherId) => of('teacher', teacherId)),
    },
    lessons: lessons.map((lesson) => ({
      ...lesson,
      requirementId: of('requirement', lesson.requirementId),
      classId: lesson.classId && of('class', lesson.classId),
      teacherId: lesson.teacherId && of('teacher', lesson.teacherId),
      roomId: lesson.roomId && of('room', lesson.roomId),
    })),
    ...(snapshot && { snapshot: dataWithIds(snapshot, of) }),
  };
};
