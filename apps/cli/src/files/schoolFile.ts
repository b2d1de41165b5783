import {
  classSchema,
  requirementSchema,
  roomSchema,
  type SchoolData,
  schoolDataSchema,
  subjectSchema,
  teacherSchema,
} from '@school-timetable/timetable';
import * as z from 'zod';

import { type JsonFile, readJson } from './readJson';
import { checkLimit, fieldOf, listIn, LONGEST_UNSCREENED, validate } from './validate';

export const MAX_CLASSES = 2000;
/** Each one is work for every class. */
const MAX_COMMON_COURSES = 200;
/** For the lists inside a record. A week has at most 84 cells, and a course can be shared by every class. */
const MAX_INNER_ENTRIES = MAX_CLASSES;

const LISTS = {
  classes: { most: MAX_CLASSES, record: classSchema },
  teachers: { most: 10_000, record: teacherSchema },
  subjects: { most: 10_000, record: subjectSchema },
  rooms: { most: 10_000, record: roomSchema },
  requirements: { most: 50_000, record: requirementSchema },
};

const INNER_LISTS = ['unavailable', 'sharedWith', 'coTeacherIds', 'longLessons', 'fixed'];

/** Validation goes through every entry of a list, however long. */
const checkInnerLists = ({ path, json, length }: JsonFile): void => {
  const check = (record: unknown, place: string, names: readonly string[]): void =>
    names.forEach((name) =>
      checkLimit(path, listIn(record, name).length, `entries in ${place}.${name}`, MAX_INNER_ENTRIES),
    );
  check(fieldOf(json, 'school'), 'school', ['days', 'halfDays', 'breaksAfter', 'breaks', 'ownTimes', 'otherBells']);
  for (const list of length > LONGEST_UNSCREENED ? Object.keys(LISTS) : []) {
    listIn(json, list).forEach((record, i) => check(record, `${list}[${i}]`, INNER_LISTS));
  }
};

export const readSchool = (path: string): SchoolData => {
  // List by list, because an interpreter warms up sooner to several short functions than to one long one.
  const parts = Object.entries(schoolDataSchema.shape).map(([name, part]) => [name, z.compile(part)]);
  const schema = schoolDataSchema.safeExtend(Object.fromEntries(parts) as typeof schoolDataSchema.shape);
  const file = readJson(path);
  checkInnerLists(file);
  const data = validate(file, { kind: 'school', schema, lists: LISTS });
  checkLimit(path, data.requirements.filter(({ isCommon }) => isCommon).length, 'common courses', MAX_COMMON_COURSES);
  return data;
};
