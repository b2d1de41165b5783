import { daySchema, LAST_DAY, type Lesson, MAX_PERIODS, periodSchema } from '@school-timetable/timetable';
import * as z from 'zod';

import { longListOf, uuidSchema } from './fields';

/**
 * Each id stands once in `ids`. `rows` holds seven numbers a lesson: requirement, class, teacher and room as places in
 * `ids` (-1 for none), then day, period and manual (0 or 1).
 */
export type PackedLessons = { format: 1; ids: string[]; rows: number[] };

const ROW_LENGTH = 7;
const NONE = -1;

export const packLessons = (lessons: readonly Lesson[]): PackedLessons => {
  const ids: string[] = [];
  const places = new Map<string | null, number>([[null, NONE]]);
  const placeOf = (id: string | null): number => {
    let place = places.get(id);
    if (place === undefined) places.set(id, (place = ids.push(id!) - 1));
    return place;
  };
  const rows: number[] = [];
  for (const { requirementId, classId, teacherId, roomId, day, period, manual } of lessons) {
    rows.push(placeOf(requirementId), placeOf(classId), placeOf(teacherId), placeOf(roomId), day, period, +manual);
  }
  return { format: 1, ids, rows };
};

export const unpackLessons = ({ ids, rows }: PackedLessons): Lesson[] => {
  const lessons: Lesson[] = [];
  for (let at = 0; at < rows.length; at += ROW_LENGTH) {
    lessons.push({
      requirementId: ids[rows[at]!]!,
      classId: ids[rows[at + 1]!] ?? null,
      teacherId: ids[rows[at + 2]!]!,
      roomId: ids[rows[at + 3]!] ?? null,
      day: rows[at + 4]!,
      period: rows[at + 5]!,
      manual: rows[at + 6] === 1,
    });
  }
  return lessons;
};

// One loop, because a schema for each number is slow on a phone.
const refineRows = ({ ids, rows }: PackedLessons, context: z.RefinementCtx): void => {
  const lastId = ids.length - 1;
  const lowest = [0, NONE, 0, NONE, 0, 1, 0];
  const highest = [lastId, lastId, lastId, lastId, LAST_DAY, MAX_PERIODS, 1];
  for (let at = 0; at < rows.length; at++) {
    const value = rows[at]!;
    const column = at % ROW_LENGTH;
    if (Number.isInteger(value) && value >= lowest[column]! && value <= highest[column]!) continue;
    const message = `must be a whole number from ${lowest[column]} to ${highest[column]}`;
    return context.addIssue({ code: 'custom', path: ['rows', at], message });
  }
};

const packedLessonsSchema = z
  .object({
    format: z.literal(1),
    ids: longListOf(uuidSchema),
    rows: z.custom<number[]>(
      (rows) => Array.isArray(rows) && rows.length % ROW_LENGTH === 0,
      `must be a list with ${ROW_LENGTH} numbers for each lesson`,
    ),
  })
  .superRefine(refineRows);

const listedLessonSchema = z.object({
  id: uuidSchema.optional(),
  versionId: uuidSchema.optional(),
  requirementId: uuidSchema,
  classId: uuidSchema.nullable().default(null),
  teacherId: uuidSchema,
  roomId: uuidSchema.nullable().default(null),
  day: daySchema,
  period: periodSchema,
  manual: z.boolean().default(false),
});

/** Lessons travel packed or as a plain list, and the server gives them back in the form that it was sent. */
export const sentLessonsSchema = z.union([packedLessonsSchema, longListOf(listedLessonSchema)], {
  error: 'must be a list of lessons, or packed lessons',
});

export const asPacked = (lessons: PackedLessons | Lesson[]): PackedLessons =>
  Array.isArray(lessons) ? packLessons(lessons) : lessons;
