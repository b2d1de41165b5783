import * as z from 'zod';

import { findSplitFault, SPLIT_FAULTS } from './courses';
import { cellSchema, DAYS_A_WEEK, MAX_PERIODS, refineWeek, weekShape } from './week';

export const LONGEST_NAME = {
  school: 80,
  class: 40,
  /** A class's level, or a type of room. */
  kind: 40,
  teacher: 80,
  shortCode: 6,
  subject: 80,
  room: 80,
  group: 40,
  together: 80,
  version: 80,
} as const;

const id = z.string().min(1);
const text = (longest: number): z.ZodString => z.string().trim().min(1).max(longest);
const optionalText = z.string().trim().max(LONGEST_NAME.kind).nullable().default(null);
const optionalCount = z.int().min(0).max(100_000).nullable().default(null);
const cells = z.array(cellSchema);

export const MAX_TEACHER_HOURS = 60;
export const MAX_REQUIREMENT_HOURS = 20;
export const MAX_LESSON_LENGTH = 6;

export const schoolSchema = z.object({ name: text(LONGEST_NAME.school), ...weekShape }).superRefine(refineWeek);

export const classSchema = z.object({
  id,
  name: text(LONGEST_NAME.class),
  level: optionalText,
  studentCount: optionalCount,
  unavailable: cells.optional(),
  gapsAllowed: z.boolean().optional(),
});

export const teacherSchema = z.object({
  id,
  name: text(LONGEST_NAME.teacher),
  shortCode: text(LONGEST_NAME.shortCode),
  maxWeeklyHours: z.int().min(1).max(MAX_TEACHER_HOURS),
  maxDailyHours: z.int().min(1).max(MAX_PERIODS).nullish(),
  maxDays: z.int().min(1).max(DAYS_A_WEEK).nullish(),
  unavailable: cells.default([]),
});

export const subjectSchema = z.object({
  id,
  name: text(LONGEST_NAME.subject),
  color: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^#[0-9a-f]{6}$/, 'must be a colour such as #1d99e9'),
  requiresRoomType: optionalText,
  unavailable: cells.optional(),
  prefersMorning: z.boolean().optional(),
});

export const roomSchema = z.object({
  id,
  name: text(LONGEST_NAME.room),
  capacity: optionalCount,
  roomType: optionalText,
  unavailable: cells.optional(),
});

export const lessonLengthSchema = z.int().min(1).max(MAX_LESSON_LENGTH);
const fixedTimeSchema = cellSchema.extend({ length: lessonLengthSchema.optional() });

/** Stands for a `classId` that was left out, which only a common course may do. No id is empty. */
const LEFT_OUT = '';

/** Their keys are in the `params.fault` of a validation issue, for wording in the user's language. */
const COURSE_FAULTS = {
  classLeftOut: 'must name a class, or be null for a course without one',
  commonWithClass: 'must be null for a common course',
  nobody: 'must name a teacher when the course has no class',
  ...SPLIT_FAULTS,
};

/** A course whose references have the form of `reference`. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the course's type is inferred from this
export const requirementSchemaWith = (reference: z.ZodType<string, string>) =>
  z
    .object({
      id: reference,
      classId: reference.nullable().default(LEFT_OUT),
      sharedWith: z.array(reference).optional(),
      isCommon: z.boolean().default(false),
      subjectId: reference,
      teacherId: reference.nullable(),
      coTeacherIds: z.array(reference).optional(),
      roomId: reference.nullable().default(null),
      weeklyHours: z.int().min(1).max(MAX_REQUIREMENT_HOURS),
      longLessons: z.array(lessonLengthSchema.min(2)).max(MAX_REQUIREMENT_HOURS).optional(),
      togetherId: text(LONGEST_NAME.together).nullish(),
      group: z.string().trim().max(LONGEST_NAME.group).nullish(),
      unavailable: cells.optional(),
      fixed: z.array(fixedTimeSchema).max(MAX_REQUIREMENT_HOURS).optional(),
    })
    .check(({ value: course, issues }) => {
      const refuse = (field: keyof typeof course, fault: keyof typeof COURSE_FAULTS): unknown =>
        issues.push({ code: 'custom', input: course, path: [field], message: COURSE_FAULTS[fault], params: { fault } });

      if (course.isCommon) {
        if (course.classId) refuse('classId', 'commonWithClass');
        course.classId = null;
      } else if (course.classId === LEFT_OUT) refuse('classId', 'classLeftOut');
      else if (!course.classId && !course.teacherId && !course.sharedWith?.length && !course.coTeacherIds?.length) {
        refuse('teacherId', 'nobody');
      }
      const fault = (course.longLessons || course.fixed) && findSplitFault(course, course.fixed ?? []);
      if (fault) refuse(fault === 'longLessonsOverHours' ? 'longLessons' : 'fixed', fault);
    });

export const requirementSchema = requirementSchemaWith(id);

export type School = z.output<typeof schoolSchema>;
export type SchoolClass = z.output<typeof classSchema>;
export type Teacher = z.output<typeof teacherSchema>;
export type Subject = z.output<typeof subjectSchema>;
export type Room = z.output<typeof roomSchema>;
export type FixedTime = z.output<typeof fixedTimeSchema>;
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
