import {
  classSchema,
  requirementSchema,
  roomSchema,
  type SchoolData,
  schoolDataSchema,
  subjectSchema,
  teacherSchema,
} from '@school-timetable/timetable';

import { readJson } from './readJson';
import { checkLimit, fieldOf, listIn, validate } from './validate';

export const MAX_CLASSES = 2000;
/** Each one is work for every class. */
const MAX_COMMON_COURSES = 200;
/** For the lists inside a record. A week has at most 72 cells, but they may be repeated. */
const MAX_INNER_ENTRIES = 1000;

const LISTS = {
  classes: { most: MAX_CLASSES, record: classSchema },
  teachers: { most: 10_000, record: teacherSchema },
  subjects: { most: 10_000, record: subjectSchema },
  rooms: { most: 10_000, record: roomSchema },
  requirements: { most: 50_000, record: requirementSchema },
};

export const readSchool = (path: string): SchoolData => {
  const file = readJson(path);
  for (const name of ['days', 'halfDays']) {
    checkLimit(path, listIn(fieldOf(file.json, 'school'), name).length, `entries in school.${name}`, MAX_INNER_ENTRIES);
  }
  listIn(file.json, 'teachers').forEach((teacher, i) =>
    checkLimit(path, listIn(teacher, 'unavailable').length, `entries in teachers[${i}].unavailable`, MAX_INNER_ENTRIES),
  );
  const data = validate(file, { kind: 'school', schema: schoolDataSchema, lists: LISTS });
  checkLimit(path, data.requirements.filter(({ isCommon }) => isCommon).length, 'common courses', MAX_COMMON_COURSES);
  return data;
};
