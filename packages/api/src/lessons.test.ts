import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { packLessons, sentLessonsSchema, unpackLessons } from './lessons';

const id = fc.oneof(fc.uuid(), fc.constantFrom(randomUUID(), randomUUID()));
const lesson = fc.record(
  {
    requirementId: id,
    classId: fc.option(id),
    teacherId: fc.option(id),
    roomId: fc.option(id),
    day: fc.integer({ min: 0, max: 6 }),
    period: fc.integer({ min: 1, max: 12 }),
    manual: fc.boolean(),
    length: fc.integer({ min: 2, max: 6 }),
  },
  { requiredKeys: ['requirementId', 'classId', 'teacherId', 'roomId', 'day', 'period', 'manual'] },
);

test('any lessons come back the same and in order, through JSON and validation', () => {
  fc.assert(
    fc.property(fc.array(lesson), (lessons) => {
      const received = sentLessonsSchema.parse(JSON.parse(JSON.stringify(packLessons(lessons))));
      expect(unpackLessons(received)).toEqual(lessons);
    }),
    { seed: 1 },
  );
});

test('format 1, which devices and servers have stored, keeps its meaning', () => {
  const packed = { format: 1, ids: ['q', 'c', 't', 'r'], rows: [0, 1, 2, -1, 0, 1, 0, 0, -1, 2, 3, 5, 12, 1] };
  const lessons = [
    { requirementId: 'q', classId: 'c', teacherId: 't', roomId: null, day: 0, period: 1, manual: false },
    { requirementId: 'q', classId: null, teacherId: 't', roomId: 'r', day: 5, period: 12, manual: true },
  ];
  expect(unpackLessons(packed)).toEqual(lessons);
  expect(packLessons(lessons)).toEqual(packed);
});

test('format 2 keeps its meaning, and is used for what format 1 cannot hold', () => {
  const plain = { requirementId: 'q', classId: 'c', teacherId: 't', roomId: null, day: 0, period: 1, manual: false };
  const packed = { format: 2, ids: ['q', 'c', 't'], rows: [0, 1, 2, -1, 0, 1, 0, 1, 0, 1, -1, -1, 6, 1, 0, 3] };
  expect(unpackLessons(packed)).toEqual([plain, { ...plain, teacherId: null, day: 6, length: 3 }]);
  const formats = [{ length: 1 }, { length: 2 }, { teacherId: null }, { day: 6 }].map(
    (fields) => packLessons([{ ...plain, ...fields }]).format,
  );
  expect(formats).toEqual([1, 2, 2, 2]);
  const withLength = (length) => ({ format: 2, ids: [randomUUID()], rows: [0, 0, 0, 0, 0, 1, 0, length] });
  expect([0, 6, 7].map((length) => sentLessonsSchema.safeParse(withLength(length)).success)).toEqual([
    false,
    true,
    false,
  ]);
});

test('300 classes with 40 lessons each pack into under 500 kB', () => {
  const ids = (count) => Array.from({ length: count }, () => randomUUID());
  const [requirements, classes, teachers, rooms] = [ids(4000), ids(300), ids(600), ids(300)];
  const lessons = Array.from({ length: 12_000 }, (_, i) => ({
    requirementId: requirements[i % 4000],
    classId: classes[i % 300],
    teacherId: teachers[i % 600],
    roomId: rooms[i % 300],
    day: i % 5,
    period: 1 + (i % 8),
    manual: false,
  }));
  expect(JSON.stringify(packLessons(lessons)).length).toBeLessThan(500_000);
});

test.each([
  [0, -1],
  [1, 1],
  [2, -1],
  [3, -2],
  [4, 6],
  [5, 0],
  [5, 1.5],
  [6, 2],
  [6, '1'],
])('column %i does not take %j', (column, value) => {
  const rows = [0, 0, 0, 0, 0, 1, 0].with(column, value);
  expect(sentLessonsSchema.safeParse({ format: 1, ids: [randomUUID()], rows }).success).toBe(false);
});
