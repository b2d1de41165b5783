import { type SchoolData, schoolDataSchema } from '@school-timetable/timetable';
import * as z from 'zod';

import { readJson } from './readJson';
import { checkListLengths, validate } from './validate';

export const SCHOOL_LIMITS = { classes: 2000, teachers: 10_000, subjects: 10_000, rooms: 10_000, requirements: 50_000 };

// On an interpreter, the compiled schema is about six times as fast.
const compiledSchema = z.compile(schoolDataSchema);

export const readSchool = (path: string): SchoolData => {
  const json = readJson(path);
  checkListLengths(json, SCHOOL_LIMITS, path);
  return validate(compiledSchema, json, `${path} is not a valid school file:`);
};
