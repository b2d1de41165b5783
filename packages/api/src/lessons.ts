import {
  daySchema,
  LAST_DAY,
  lengthOf,
  type Lesson,
  lessonLengthSchema,
  MAX_LESSON_LENGTH,
  MAX_PERIODS,
  periodSchema,
} from '@school-timetable/timetable';
import * as z from 'zod';

import { longListOf, uuidSchema } from './fields';

/**
 * Each id stands once in `ids`. `rows` holds seven numbers a lesson: requirement, class, teacher and room as places in
 * `ids` (-1 for none), then day, period and manual (0 or 1). Format 2 has the length as an eighth, and allows Sunday
 * and no teacher.
 */
export type PackedLessons = { format: 1 | 2; ids: string[]; rows: number[] };

const ROW_LENGTH = { 1: 7, 2: 8 };
const NONE = -1;
const SATURDAY = 5;

const fitsFormat1 = (lesson: Lesson): boolean =>
  lengthOf(lesson) === 1 && lesson.teacherId !== null && lesson.day <= SATURDAY;

/** In format 1 where that holds them, since more programs read it. */
export const packLessons = (lessons: readonly Lesson[]): PackedLessons => {
  const format = lessons.every(fitsFormat1) ? 1 : 2;
  const ids: string[] = [];
  const places = new Map<string | null, number>([[null, NONE]]);
  const placeOf = (id: string | null): number => {
    let place = places.get(id);
    if (place === undefined) places.set(id, (place = ids.push(id!) - 1));
    return place;
  };
  const rows: number[] = [];
  for (const { requirementId, classId, teacherId, roomId, day, period, manual, length = 1 } of lessons) {
    rows.push(placeOf(requirementId), placeOf(classId), placeOf(teacherId), placeOf(roomId), day, period, +manual);
    if (format === 2) rows.push(length);
  }
  return { format, ids, rows };
};

export const unpackLessons = ({ format, ids, rows }: PackedLessons): Lesson[] => {
  const lessons: Lesson[] = [];
  for (let at = 0; at < rows.length; at += ROW_LENGTH[format]) {
    const lesson: Lesson = {
      requirementId: ids[rows[at]!]!,
      classId: ids[rows[at + 1]!] ?? null,
      teacherId: ids[rows[at + 2]!] ?? null,
      roomId: ids[rows[at + 3]!] ?? null,
      day: rows[at + 4]!,
      period: rows[at + 5]!,
      manual: rows[at + 6] === 1,
    };
    if (format === 2 && rows[at + 7]! > 1) lesson.length = rows[at + 7]!;
    lessons.push(lesson);
  }
  return lessons;
};

// One loop, because a schema for each number is slow on a phone.
const refineRows = ({ format, ids, rows }: PackedLessons, context: z.RefinementCtx): void => {
  const rowLength = ROW_LENGTH[format];
  if (rows.length % rowLength !== 0) {
    return context.addIssue({ code: 'custom', path: ['rows'], message: `must have ${rowLength} numbers a lesson` });
  }
  const lastId = ids.length - 1;
  const lowest = [0, NONE, format === 1 ? 0 : NONE, NONE, 0, 1, 0, 1];
  const highest = [
    lastId,
    lastId,
    lastId,
    lastId,
    format === 1 ? SATURDAY : LAST_DAY,
    MAX_PERIODS,
    1,
    MAX_LESSON_LENGTH,
  ];
  for (let at = 0; at < rows.length; at++) {
    const value = rows[at]!;
    const column = at % rowLength;
    if (Number.isInteger(value) && value >= lowest[column]! && value <= highest[column]!) continue;
    const message = `must be a whole number from ${lowest[column]} to ${highest[column]}`;
    return context.addIssue({ code: 'custom', path: ['rows', at], message });
  }
};

const packedLessonsSchema = z
  .object({
    format: z.literal([1, 2]),
    ids: longListOf(uuidSchema),
    rows: z.custom<number[]>(Array.isArray, 'must be a list'),
  })
  .superRefine(refineRows);

const listedLessonSchema = z.object({
  id: uuidSchema.optional(),
  versionId: uuidSchema.optional(),
  requirementId: uuidSchema,
  classId: uuidSchema.nullable().default(null),
  teacherId: uuidSchema.nullable(),
  roomId: uuidSchema.nullable().default(null),
  day: daySchema,
  period: periodSchema,
  length: lessonLengthSchema.optional(),
  manual: z.boolean().default(false),
});

/** Lessons travel packed or as a plain list, and the server gives them back in the form that it was sent. */
export const sentLessonsSchema = z.union([packedLessonsSchema, longListOf(listedLessonSchema)], {
  error: 'must be a list of lessons, or packed lessons',
});

export const asPacked = (lessons: PackedLessons | Lesson[]): PackedLessons =>
  Array.isArray(lessons) ? packLessons(lessons) : lessons;
