import * as z from 'zod';

import { cellSchema, refineWeek, weekShape } from './week';

const id = z.string().min(1);
const text = (longest: number): z.ZodString => z.string().trim().min(1).max(longest);
const optionalText = z.string().trim().max(40).nullable().default(null);
const optionalCount = z.int().min(0).max(100_000).nullable().default(null);

export const MAX_TEACHER_HOURS = 60;
export const MAX_REQUIREMENT_HOURS = 20;

export const schoolSchema = z.object({ name: text(80), ...weekShape }).superRefine(refineWeek);

export const classSchema = z.object({ id, name: text(40), level: optionalText, studentCount: optionalCount });

export const teacherSchema = z.object({
  id,
  name: text(80),
  shortCode: text(6),
  maxWeeklyHours: z.int().min(1).max(MAX_TEACHER_HOURS),
  unavailable: z.array(cellSchema).default([]),
});

export const subjectSchema = z.object({
  id,
  name: text(80),
  color: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/, 'must be a colour such as #1d99e9'),
  requiresRoomType: optionalText,
});

export const roomSchema = z.object({ id, name: text(80), capacity: optionalCount, roomType: optionalText });

export const requirementSchema = z
  .object({
    id,
    classId: id.nullable().default(null),
    subjectId: id,
    teacherId: id,
    roomId: id.nullable().default(null),
    weeklyHours: z.int().min(1).max(MAX_REQUIREMENT_HOURS),
    isCommon: z.boolean().default(false),
  })
  .refine(({ classId, isCommon }) => isCommon === (classId === null), {
    path: ['classId'],
    message: 'must name a class, or be null for a common course',
  });

export type School = z.output<typeof schoolSchema>;
export type SchoolClass = z.output<typeof classSchema>;
export type Teacher = z.output<typeof teacherSchema>;
export type Subject = z.output<typeof subjectSchema>;
export type Room = z.output<typeof roomSchema>;
export type Requirement = z.output<typeof requirementSchema>;

/**
 * All that a timetable is made from. Treat it as immutable, since derived figures are cached by its identity, and
 * leave out requirements that point at a missing record (see `findDanglingReferences`).
 */
export type SchoolData = {
  school: School;
  classes: readonly SchoolClass[];
  teachers: readonly Teacher[];
  subjects: readonly Subject[];
  rooms: readonly Room[];
  requirements: readonly Requirement[];
};

/** The records that can hold only one lesson at a time. */
export type HolderType = 'class' | 'teacher' | 'room';
export type RecordType = HolderType | 'subject' | 'requirement';
export type RecordRef<Type extends RecordType = RecordType> = { type: Type; id: string };

export const LIST_OF = {
  class: 'classes',
  teacher: 'teachers',
  subject: 'subjects',
  room: 'rooms',
  requirement: 'requirements',
} as const satisfies Record<RecordType, keyof SchoolData>;
