import { referencesOf } from '../entities/integrity';
import type { RecordType, Requirement, Room, SchoolClass, SchoolData, Subject, Teacher } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell, Week } from '../entities/week';

/**
 * Class (null for a common course), subject, teacher, weekly hours and, if any, the room or more fields of the course.
 * A course with no class is `[null, …, { isCommon: false }]`.
 */
export type Row = [string | null, string, string | null, number, (string | Partial<Requirement>)?];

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
  const requirements = rows.map(([classId, subjectId, teacherId, weeklyHours, more], i): Requirement => ({
    id: `q${i}`,
    classId,
    subjectId,
    teacherId,
    roomId: null,
    weeklyHours,
    isCommon: classId === null,
    ...(typeof more === 'string' ? { roomId: more } : more),
  }));
  const references = requirements.flatMap(referencesOf);
  const records = <Fields>(type: RecordType, defaults: Fields, given: Record<string, Partial<Fields>> = {}) => {
    const named = references.filter((each) => each.type === type).map(({ id }) => id);
    return [...new Set([...named, ...Object.keys(given)])].map((id) => ({ id, name: id, ...defaults, ...given[id] }));
  };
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
    classes: records<Omit<SchoolClass, 'id' | 'name'>>('class', { level: null, studentCount: null }, classes),
    subjects: records<Omit<Subject, 'id' | 'name'>>('subject', { color: '#1d99e9', requiresRoomType: null }, subjects),
    teachers: records<Omit<Teacher, 'id' | 'name'>>(
      'teacher',
      { shortCode: 'T', maxWeeklyHours: 60, unavailable: [] },
      teachers,
    ),
    rooms: records<Omit<Room, 'id' | 'name'>>('room', { capacity: null, roomType: null }, rooms),
    requirements,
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

/** Unavailable cells from a picture, day by day: `'x. ..'` is Monday's first period alone. */
export const away = (picture: string): { unavailable: Cell[] } => ({
  unavailable: picture
    .split(' ')
    .flatMap((periods, day) => [...periods].flatMap((mark, i) => (mark === 'x' ? [{ day, period: i + 1 }] : []))),
});
