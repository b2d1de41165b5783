import type { Requirement, Room, SchoolClass, SchoolData, Subject, Teacher } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Week } from '../entities/week';

/** Class (null for a common course), subject, teacher, weekly hours and, if any, room. */
type Row = [string | null, string, string, number, string?];

type Sketch = {
  week?: Partial<Week>;
  rows: Row[];
  classes?: Record<string, Partial<SchoolClass>>;
  teachers?: Record<string, Partial<Teacher>>;
  subjects?: Record<string, Partial<Subject>>;
  rooms?: Record<string, Partial<Room>>;
};

/** A school from its curriculum rows. Each record's id is its name, and the requirements are `q0`, `q1` and so on. */
export const buildSchool = ({ week, rows, classes, teachers, subjects, rooms }: Sketch): SchoolData => {
  const records = <Fields>(column: 0 | 1 | 2 | 4, defaults: Fields, given: Record<string, Partial<Fields>> = {}) =>
    [...new Set([...rows.flatMap((row) => row[column] ?? []), ...Object.keys(given)])].map((id) => ({
      id,
      name: id,
      ...defaults,
      ...given[id],
    }));
  return {
    school: {
      name: 'School',
      days: [0, 1, 2, 3, 4],
      periodsPerDay: 4,
      startTime: '08:00',
      periodMinutes: 45,
      lunchPeriod: null,
      halfDays: [],
      ...week,
    },
    classes: records<Omit<SchoolClass, 'id' | 'name'>>(0, { level: null, studentCount: null }, classes),
    subjects: records<Omit<Subject, 'id' | 'name'>>(1, { color: '#1d99e9', requiresRoomType: null }, subjects),
    teachers: records<Omit<Teacher, 'id' | 'name'>>(
      2,
      { shortCode: 'T', maxWeeklyHours: 60, unavailable: [] },
      teachers,
    ),
    rooms: records<Omit<Room, 'id' | 'name'>>(4, { capacity: null, roomType: null }, rooms),
    requirements: rows.map(([classId, subjectId, teacherId, weeklyHours, roomId = null], i): Requirement => ({
      id: `q${i}`,
      classId,
      subjectId,
      teacherId,
      roomId,
      weeklyHours,
      isCommon: classId === null,
    })),
  };
};

export const buildLesson = (
  data: SchoolData,
  requirementId: string,
  day: number,
  period: number,
  changes?: Partial<Lesson>,
): Lesson => {
  const { classId, teacherId, roomId } = data.requirements.find(({ id }) => id === requirementId)!;
  return { requirementId, classId, teacherId, roomId, day, period, manual: false, ...changes };
};
