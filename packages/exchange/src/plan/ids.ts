import type { RecordType, Requirement, SchoolData, TimetableVersion } from '@school-timetable/timetable';

export type IdType = RecordType | 'version';

/** Gives a record that is added its id. `inFile` is the one that it has in the file. */
export type NewId = (type: IdType, inFile: string) => string;

/** From the file's ids to the school's. An id that was not matched gets a new one when it is first asked for. */
export type Ids = {
  of: (type: IdType, inFile: string) => string;
  match: (type: IdType, inFile: string, id: string) => void;
};

export const createIds = (newId: NewId): Ids => {
  const known = new Map<string, string>();
  const match: Ids['match'] = (type, inFile, id) => known.set(`${type} ${inFile}`, id);
  return {
    match,
    of: (type, inFile) => {
      const id = known.get(`${type} ${inFile}`) ?? newId(type, inFile);
      match(type, inFile, id);
      return id;
    },
  };
};

type References = Pick<Requirement, 'classId' | 'subjectId' | 'teacherId'> &
  Partial<Pick<Requirement, 'roomId' | 'sharedWith' | 'coTeacherIds'>>;

export const withReferences = <Course extends References>(course: Course, { of }: Ids): Course => {
  const { classId, subjectId, teacherId, roomId, sharedWith, coTeacherIds } = course;
  return {
    ...course,
    classId: classId && of('class', classId),
    subjectId: of('subject', subjectId),
    teacherId: teacherId && of('teacher', teacherId),
    ...(roomId && { roomId: of('room', roomId) }),
    ...(sharedWith && { sharedWith: sharedWith.map((id) => of('class', id)) }),
    ...(coTeacherIds && { coTeacherIds: coTeacherIds.map((id) => of('teacher', id)) }),
  };
};

const snapshotWithIds = (data: SchoolData, ids: Ids): SchoolData => {
  const renamed = <Each extends { id: string }>(type: RecordType, records: readonly Each[]): Each[] =>
    records.map((record) => ({ ...record, id: ids.of(type, record.id) }));
  return {
    school: data.school,
    classes: renamed('class', data.classes),
    teachers: renamed('teacher', data.teachers),
    subjects: renamed('subject', data.subjects),
    rooms: renamed('room', data.rooms),
    requirements: renamed('requirement', data.requirements).map((course) => withReferences(course, ids)),
  };
};

export const versionWithIds = (version: TimetableVersion, ids: Ids): TimetableVersion => {
  const { of } = ids;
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
    ...(snapshot && { snapshot: snapshotWithIds(snapshot, ids) }),
  };
};
