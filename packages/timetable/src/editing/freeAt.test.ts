import { expect, test } from 'vitest';

import { away, buildLesson, buildSchool } from '../testing';
import { freeAt } from './freeAt';

const data = buildSchool({
  week: { periodsPerDay: 5, lunchPeriod: 4 },
  rows: [
    ['A', 'Art', 'At home', 1],
    ['A', 'Maths', 'Later', 1],
    ['B', 'Maths', 'Next', 1],
    ['C', 'Science', 'Busy', 2, { longLessons: [2], roomId: 'Lab', coTeacherIds: ['Helping'] }],
  ],
  teachers: { 'At home': { maxDays: 1 }, Away: away('.x') },
  rooms: { Hall: {}, Shut: away('.x') },
});
const lessons = [
  buildLesson(data, 'q0', 1, 1),
  buildLesson(data, 'q1', 0, 5),
  buildLesson(data, 'q2', 0, 3),
  buildLesson(data, 'q3', 0, 1, { length: 2 }),
];

test('lists who and which rooms are free, with the teachers nearest at hand first', () => {
  expect(freeAt(data, lessons, { day: 0, period: 2 })).toEqual({
    teachers: [
      { id: 'Next', hoursThatDay: 1, isAtLimit: false },
      { id: 'Later', hoursThatDay: 1, isAtLimit: false },
      { id: 'At home', hoursThatDay: 0, isAtLimit: true },
    ],
    rooms: ['Hall'],
    classes: ['A', 'B'],
  });
});

test.each([4, 9])('nobody is free for a lesson in period %i', (period) => {
  expect(freeAt(data, lessons, { day: 0, period })).toEqual({ teachers: [], rooms: [], classes: [] });
});
