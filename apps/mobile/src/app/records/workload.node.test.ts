import { compile, countAll } from '@school-timetable/timetable';
import { madeUpSchool } from '@school-timetable/timetable/testing';
import { expect, test } from 'vitest';

import { classLoad, teacherLoad } from './workload';

test.each([1, 2, 3])('lists count hours as the engine does, in school %i', (seed) => {
  const data = madeUpSchool({ classes: 30, seed, wholeModel: true });
  const { classes, teachers } = compile(data);
  expect(classes.map(({ id }) => classLoad(data, id))).toEqual(
    classes.map(({ hours, open }) => ({ hours, limit: countAll(open) })),
  );
  expect(teachers.map(({ id }) => teacherLoad(data, id).hours)).toEqual(teachers.map(({ hours }) => hours));
});
