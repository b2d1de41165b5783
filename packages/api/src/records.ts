import {
  classSchema,
  LONGEST_NAME,
  requirementSchema,
  requirementSchemaWith,
  roomSchema,
  schoolSchema,
  subjectSchema,
  teacherSchema,
  UNLOCKED_STATUSES,
  weekSchema,
} from '@school-timetable/timetable';
import * as z from 'zod';

import { longListOf, revisionSchema, stampSchema, uuidSchema } from './fields';
import { asPacked, sentLessonsSchema } from './lessons';

export const SYNCED_TYPES = ['school', 'class', 'teacher', 'subject', 'room', 'requirement', 'version'] as const;
export type SyncedType = (typeof SYNCED_TYPES)[number];

const optionalUuid = uuidSchema.nullable().default(null);
const inSchool = { id: uuidSchema, schoolId: uuidSchema, updatedAt: stampSchema };

const reportSchema = z.object({
  unplaced: longListOf(z.object({ requirementId: uuidSchema, reason: z.string().max(500) })),
  gaps: z.int().min(0),
  overCap: longListOf(z.string().max(80)),
});

/** A school as it was, so with any repeated names that it had. */
const snapshotSchema = z.object({
  school: schoolSchema,
  classes: longListOf(classSchema),
  teachers: longListOf(teacherSchema),
  subjects: longListOf(subjectSchema),
  rooms: longListOf(roomSchema),
  requirements: longListOf(requirementSchema),
});

const versionSchema = z.object({
  ...inSchool,
  name: z.string().trim().min(1).max(LONGEST_NAME.version),
  createdAt: stampSchema,
  status: z.enum([...UNLOCKED_STATUSES, 'locked']),
  statusBeforeLock: z.enum(UNLOCKED_STATUSES).nullable().default(null),
  /**
   * The stamp of the user's last unlock, carried through later edits. It tells an unlock and an edit that were queued as
   * one write from the edit of a device that never saw the lock.
   */
  unlockedAt: stampSchema.nullable().default(null),
  week: weekSchema,
  score: z.int().min(0).max(100),
  report: reportSchema,
  lessons: sentLessonsSchema,
  /** A locked version's own copy of the school. */
  snapshot: snapshotSchema.nullish(),
});

/** Records as a device holds them. */
export const recordSchemas = {
  school: schoolSchema.safeExtend({
    id: uuidSchema,
    /** Set by the server, whatever a write says. */
    ownerId: z.string().optional(),
    activeVersionId: optionalUuid,
    updatedAt: stampSchema,
  }),
  class: classSchema.safeExtend(inSchool),
  teacher: teacherSchema.safeExtend(inSchool),
  subject: subjectSchema.safeExtend(inSchool),
  room: roomSchema.safeExtend(inSchool),
  requirement: requirementSchemaWith(uuidSchema).safeExtend(inSchool),
  version: versionSchema.extend({ lessons: sentLessonsSchema.transform(asPacked) }),
};

/** Records as the server accepts them. A version without a week is for the school's. */
export const writeSchemas = { ...recordSchemas, version: versionSchema.partial({ week: true }) };

export type SyncedRecord<Type extends SyncedType = SyncedType> = z.output<(typeof recordSchemas)[Type]>;
export type WrittenRecord<Type extends SyncedType = SyncedType> = z.output<(typeof writeSchemas)[Type]>;

/** A record's latest state. `record` is null once it is deleted, and `updatedAt` is then the time of the deletion. */
export type Change<Type extends SyncedType = SyncedType> = {
  [Each in Type]: { type: Each; id: string; updatedAt: string; revision: number; record: SyncedRecord<Each> | null };
}[Type];

/** Checks a stored record and strips nothing from it, since a later release may have added fields at any depth. */
const keptWhole = (schema: z.ZodType<object>): z.ZodType<object> =>
  z.unknown().transform((stored, context) => {
    const { data, error } = schema.safeParse(stored);
    if (data) return { ...data, ...stored!, ...('lessons' in data && { lessons: data.lessons }) };
    const { path, message } = error!.issues[0]!;
    context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  });

const changeOf = (type: SyncedType) =>
  z.object({
    type: z.literal(type),
    id: uuidSchema,
    updatedAt: stampSchema,
    revision: revisionSchema,
    record: keptWhole(recordSchemas[type]).nullable(),
  });

export const changeSchema = z.discriminatedUnion('type', [
  changeOf('school'),
  ...SYNCED_TYPES.slice(1).map(changeOf),
]) as z.ZodType<Change>;
