import { cachedByIdentity, type Requirement } from '@school-timetable/timetable';

type Workload = {
  /** With the common courses. */
  ofClass: (id: string) => number;
  ofTeacher: (id: string) => number;
  ofSubject: (id: string) => number;
  /** Whether the class has a course of its own. */
  hasCourses: (classId: string) => boolean;
};

const hoursBy = (requirements: readonly Requirement[], field: 'classId' | 'teacherId' | 'subjectId') => {
  const hours = new Map<string | null, number>();
  for (const row of requirements) hours.set(row[field], (hours.get(row[field]) ?? 0) + row.weeklyHours);
  return (id: string | null): number => hours.get(id) ?? 0;
};

/** The weekly hours that the curriculum asks of each record. */
export const workloadOf = cachedByIdentity((requirements: readonly Requirement[]): Workload => {
  const ownHours = hoursBy(requirements, 'classId');
  return {
    ofClass: (id) => ownHours(id) + ownHours(null),
    ofTeacher: hoursBy(requirements, 'teacherId'),
    ofSubject: hoursBy(requirements, 'subjectId'),
    hasCourses: (classId) => ownHours(classId) > 0,
  };
});
