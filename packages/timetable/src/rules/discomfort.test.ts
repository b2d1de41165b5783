import { expect, test } from 'vitest';

import { away, buildLesson, buildSchool } from '../testing';
import { discomfortCases } from './discomfort';
import { inspect } from './inspect';

const WEIGHTS = {
  bunching: 10,
  freePeriods: 3,
  loneLessons: 3,
  unevenness: 2,
  longDays: 2,
  teacherGaps: 1,
  scatter: 1,
  closeDays: 1,
  lateLessons: 1,
};

/** One class with one subject and teacher. The picture has an `o` for each lesson, day by day. */
const timetableOf = (picture, sketch = {}) => {
  const days = picture.split(' ');
  const cells = days.flatMap((marks, day) => [...marks].flatMap((mark, i) => (mark === 'o' ? [[day, i + 1]] : [])));
  const data = buildSchool({
    rows: [['A', 'Maths', 'T1', cells.length]],
    ...sketch,
    week: { days: days.map((_, day) => day), periodsPerDay: 8, ...sketch.week },
  });
  return [data, cells.map(([day, period]) => buildLesson(data, 'q0', day, period))];
};

test.each([
  ['bunching', 'ooo o .', {}, ['0:1 1', '2:1 1']],
  ['bunching', 'oo o o', {}, []],
  ['freePeriods', '.o..o', { classes: { A: { gapsAllowed: true } } }, ['0:3 2']],
  ['freePeriods', '.o..o', {}, []],
  ['loneLessons', 'oo .o', {}, ['1:2 1']],
  ['loneLessons', 'o .', {}, []],
  ['unevenness', 'oooo o o', {}, ['0:1 2']],
  ['unevenness', 'oo oo o', {}, []],
  ['longDays', 'o o o oooooo oooooooo', {}, ['4:1 2']],
  ['longDays', 'oooooooo oooooo', {}, []],
  ['teacherGaps', 'o..o', { teachers: { T1: away('.x') } }, ['0:3 1']],
  ['teacherGaps', 'o.o', { week: { lunchPeriod: 2 } }, []],
  ['scatter', 'o.o', { week: { lunchPeriod: 2 } }, ['0:1 1']],
  ['scatter', 'ooo', {}, []],
  ['closeDays', '. .o o', {}, ['1:2 1']],
  ['closeDays', 'o . o', {}, []],
  ['closeDays', '. o o', { week: { firstDay: 2 } }, []],
  ['lateLessons', '...ooo', { subjects: { Maths: { prefersMorning: true } } }, ['0:5 2']],
  ['lateLessons', '...ooo', {}, []],
])('%s in %s %j', (name, picture, sketch, expected) => {
  const timetable = timetableOf(picture, sketch);
  const cases = discomfortCases(...timetable)[name];
  expect(cases.map(({ cell, count }) => `${cell.day}:${cell.period} ${count}`)).toEqual(expected);
  const found = inspect(...timetable);
  expect(found[name]).toBe(cases.reduce((sum, { count }) => sum + count, 0));
  expect(found.discomfort).toBe(Object.entries(WEIGHTS).reduce((sum, [term, weight]) => sum + weight * found[term], 0));
});

test('a teacher whose days are 1-1-1-6-7 is not all clear', () => {
  expect(inspect(...timetableOf('o o o oooooo ooooooo'))).toMatchObject({ score: 100, loneLessons: 3, longDays: 1 });
});
