import { describe, expect, it } from 'vitest';

import { classSchema, requirementSchema, roomSchema, schoolSchema, subjectSchema, teacherSchema } from './records';

const kinds = {
  school: [schoolSchema, { name: 'School', days: [0], periodsPerDay: 4, startTime: '08:00', periodMinutes: 45 }],
  class: [classSchema, { id: 'c', name: '7A' }],
  teacher: [teacherSchema, { id: 't', name: 'Teacher 1', shortCode: 'T1', maxWeeklyHours: 20 }],
  subject: [subjectSchema, { id: 's', name: 'Art', color: '#1d99e9' }],
  room: [roomSchema, { id: 'r', name: 'Lab' }],
  requirement: [requirementSchema, { id: 'q', classId: 'c', subjectId: 's', teacherId: 't', weeklyHours: 2 }],
};

const parse = (kind, changes = {}) => kinds[kind][0].safeParse({ ...kinds[kind][1], ...changes });
const fieldsAtFault = (kind, changes) => parse(kind, changes).error?.issues.map((issue) => issue.path[0]);
const letters = (count) => 'é'.repeat(count);

describe('a record', () => {
  it.each([
    ['school', 'name', [letters(1), letters(80)], ['', '  ', letters(81)]],
    ['class', 'id', ['any text'], ['', 7, undefined]],
    ['class', 'name', [letters(1), letters(40), '七年一组'], ['', '  ', letters(41), undefined]],
    ['class', 'studentCount', [0, 30, null], [-1, 2.5, '30']],
    ['teacher', 'name', [letters(80)], ['', letters(81)]],
    ['teacher', 'shortCode', [letters(1), letters(6)], ['', letters(7)]],
    ['teacher', 'maxWeeklyHours', [1, 60], [0, 61, 1.5, null]],
    ['teacher', 'unavailable', [[{ day: 6, period: 12 }]], [[{ day: 7, period: 1 }], [{ day: 0, period: 0 }]]],
    ['subject', 'name', [letters(80)], ['', letters(81)]],
    ['subject', 'color', ['#000000', '#ABCDEF'], ['red', '1d99e9', '#1d99e', '#1d99eg']],
    ['subject', 'requiresRoomType', ['Lab', null], [letters(41), 1]],
    ['room', 'name', [letters(80)], ['', letters(81)]],
    ['room', 'capacity', [0, 500, null], [-1, 2.5]],
    ['requirement', 'weeklyHours', [1, 20], [0, 21, 1.5, '2']],
    ['requirement', 'teacherId', ['t2', null], ['', undefined]],
    ['requirement', 'longLessons', [[], [2]], [[1], [3], [2, 2], 2]],
    ['requirement', 'fixed', [[{ day: 0, period: 1 }]], [[{ day: 0, period: 1, length: 2 }], [{ day: 0 }]]],
    ['requirement', 'sharedWith', [[], ['c2']], [[''], 'c2']],
    ['teacher', 'maxDailyHours', [1, 12, null], [0, 13]],
    ['teacher', 'maxDays', [1, 7, null], [0, 8]],
    ['requirement', 'subjectId', ['s2'], ['', null]],
    ['requirement', 'roomId', ['r', null], ['']],
  ])('%s.%s keeps to its bounds', (kind, field, good, bad) => {
    for (const value of good) expect(fieldsAtFault(kind, { [field]: value })).toBeUndefined();
    for (const value of bad) expect(fieldsAtFault(kind, { [field]: value })).toEqual([field]);
  });

  it.each([
    ['school', { lunchPeriod: null, halfDays: [] }],
    ['class', { level: null, studentCount: null }],
    ['teacher', { unavailable: [] }],
    ['subject', { requiresRoomType: null }],
    ['room', { capacity: null, roomType: null }],
    ['requirement', { roomId: null, isCommon: false }],
  ])('%s gets its optional fields and loses unknown ones', (kind, defaults) => {
    expect(parse(kind, { schoolId: 'x', note: 'y' }).data).toEqual({ ...kinds[kind][1], ...defaults });
  });

  it('is trimmed, and its colour is put in lower case', () => {
    expect(parse('subject', { name: ' Art\u00a0', color: ' #1D99E9 ', requiresRoomType: ' Lab ' }).data).toEqual({
      ...kinds.subject[1],
      requiresRoomType: 'Lab',
    });
  });

  it('may leave its class out only when it is a common course, and needs a class or a teacher', () => {
    expect(parse('requirement', { isCommon: true, classId: undefined }).data.classId).toBeNull();
    expect(fieldsAtFault('requirement', { isCommon: true })).toEqual(['classId']);
    expect(fieldsAtFault('requirement', { classId: undefined })).toEqual(['classId']);
    expect(fieldsAtFault('requirement', { classId: null })).toBeUndefined();
    expect(fieldsAtFault('requirement', { classId: null, teacherId: null })).toEqual(['teacherId']);
  });
});
