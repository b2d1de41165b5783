import {
  COURSE_REFERENCES,
  LIST_OF,
  type RecordType,
  type Requirement,
  type SchoolData,
  type TimetableVersion,
} from '@school-timetable/timetable';

import type { RecordChange } from './changes';

export type WholeSchool = { data: SchoolData; versions?: readonly TimetableVersion[]; activeVersionId?: string | null };

const RECORD_TYPES = Object.keys(LIST_OF) as RecordType[];

/** The changes that enter a school as a new one. Its ids may be any text, since each is replaced. */
export const changesToEnter = (whole: WholeSchool, newId: () => string): RecordChange[] => {
  const ids = new Map<string, string>();
  const fresh = <Id extends string | null>(type: string, id: Id): Id => {
    if (id === null) return id;
    const key = `${type} ${id}`;
    if (!ids.has(key)) ids.set(key, newId());
    return ids.get(key) as Id;
  };

  const freshCourse = (course: Requirement): Requirement => {
    const references = Object.entries(COURSE_REFERENCES).flatMap(([field, type]) => {
      const named = course[field as keyof typeof COURSE_REFERENCES];
      if (!named) return [];
      return [[field, Array.isArray(named) ? named.map((id) => fresh(type, id)) : fresh(type, named)]];
    });
    return { ...course, ...Object.fromEntries(references) };
  };

  const freshData = (data: SchoolData): SchoolData => {
    const linked = { ...data, requirements: data.requirements.map(freshCourse) };
    const lists = RECORD_TYPES.map((type) => [
      LIST_OF[type],
      linked[LIST_OF[type]].map((record) => ({ ...record, id: fresh(type, record.id) })),
    ]);
    return { ...linked, ...Object.fromEntries(lists) };
  };

  const freshVersion = ({ id, lessons, report, snapshot, ...version }: TimetableVersion): TimetableVersion => ({
    ...version,
    id: fresh('version', id),
    ...(snapshot && { snapshot: freshData(snapshot) }),
    lessons: lessons.map((lesson) => ({
      ...lesson,
      requirementId: fresh('requirement', lesson.requirementId),
      classId: fresh('class', lesson.classId),
      teacherId: fresh('teacher', lesson.teacherId),
      roomId: fresh('room', lesson.roomId),
    })),
    report: {
      ...report,
      unplaced: report.unplaced.map((each) => ({ ...each, requirementId: fresh('requirement', each.requirementId) })),
      overCap: report.overCap.map((teacherId) => fresh('teacher', teacherId)),
    },
  });

  const data = freshData(whole.data);
  return [
    { type: 'school', record: { ...data.school, activeVersionId: fresh('version', whole.activeVersionId ?? null) } },
    ...RECORD_TYPES.flatMap((type) => data[LIST_OF[type]].map((record) => ({ type, record }) as RecordChange)),
    ...(whole.versions ?? []).map((version): RecordChange => ({ type: 'version', record: freshVersion(version) })),
  ];
};
