import { randomUUID } from 'node:crypto';

import { packLessons, type SyncedRecord, type SyncedType, type Write } from '@school-timetable/api';
import type { Lesson, SchoolData } from '@school-timetable/timetable';

/** The stamp so many seconds into a fixed day. */
export const at = (second: number): string => new Date(Date.UTC(2026, 8, 1, 0, 0, second)).toISOString();

export const SAMPLE_WEEK = {
  days: [0, 1, 2, 3, 4],
  periodsPerDay: 7,
  startTime: '08:00',
  periodMinutes: 45,
  lunchPeriod: 4,
  halfDays: [],
};

export const sampleLesson = (changes: Partial<Lesson> = {}): Lesson => ({
  requirementId: randomUUID(),
  classId: randomUUID(),
  teacherId: randomUUID(),
  roomId: null,
  day: 0,
  period: 1,
  manual: false,
  ...changes,
});

const sampleFields = () => ({
  school: { name: 'School 1', ...SAMPLE_WEEK, activeVersionId: null },
  class: { name: '7A', level: '7', studentCount: 24 },
  teacher: { name: 'Teacher 1', shortCode: 'T1', maxWeeklyHours: 20, unavailable: [{ day: 0, period: 1 }] },
  subject: { name: 'Physics', color: '#1d99e9', requiresRoomType: 'lab' },
  room: { name: 'Lab 1', capacity: 30, roomType: 'lab' },
  requirement: {
    classId: randomUUID(),
    subjectId: randomUUID(),
    teacherId: randomUUID(),
    roomId: null,
    weeklyHours: 2,
    isCommon: false,
  },
  version: {
    name: 'Version 1',
    createdAt: at(0),
    status: 'generated',
    statusBeforeLock: null,
    unlockedAt: null,
    week: SAMPLE_WEEK,
    score: 100,
    report: { unplaced: [], gaps: 0, overCap: [] },
    lessons: packLessons([sampleLesson()]),
  },
});

/** A valid record with a new id, stamped `at(0)`. */
export const sample = <Type extends SyncedType>(type: Type, changes: object = {}): SyncedRecord<Type> =>
  ({ id: randomUUID(), updatedAt: at(0), ...sampleFields()[type], ...changes }) as unknown as SyncedRecord<Type>;

const unavailable = [{ day: 6, period: 2 }];

/** The optional fields that the first release did not have. */
export const LATER_FIELDS = {
  school: {
    firstDay: 6,
    breaksAfter: [2],
    lunchMinutes: 30,
    breaks: [{ afterPeriod: 2, minutes: 15 }],
    ownTimes: [{ period: 7, start: '15:00', end: '15:30' }],
    otherBells: [{ days: [4], startTime: '09:00', periodMinutes: 40 }],
  },
  class: { unavailable, gapsAllowed: true },
  teacher: { maxDailyHours: 5, maxDays: 4 },
  subject: { unavailable, prefersMorning: true },
  room: { unavailable },
  requirement: {
    sharedWith: [randomUUID()],
    coTeacherIds: [randomUUID()],
    longLessons: [2],
    togetherId: 'options',
    group: 'Latin',
    unavailable,
    fixed: [{ day: 0, period: 1, length: 2 }],
  },
};

export const sampleSnapshot = (): SchoolData => {
  const fields = sampleFields();
  const one = <Fields>(own: Fields): (Fields & { id: string })[] => [{ id: randomUUID(), ...own }];
  return {
    school: { name: fields.school.name, ...SAMPLE_WEEK },
    classes: one(fields.class),
    teachers: one(fields.teacher),
    subjects: one(fields.subject),
    rooms: one(fields.room),
    requirements: one({ ...fields.requirement, ...LATER_FIELDS.requirement }),
  };
};

/** A record as one of `writeRecords`' writes. */
export const writeOf = (type: SyncedType, record: { id: string; updatedAt: string }, base?: number): Write => ({
  type,
  id: record.id,
  updatedAt: record.updatedAt,
  base,
  record,
});
