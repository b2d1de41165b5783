import {
  cellSchema,
  classSchema,
  lessonLengthSchema,
  refineSchoolData,
  requirementSchema,
  roomSchema,
  type SchoolData,
  schoolSchema,
  subjectSchema,
  teacherSchema,
  type TimetableVersion,
  UNLOCKED_STATUSES,
  weekSchema,
  type Work,
} from '@school-timetable/timetable';
import * as z from 'zod';

import type { Incoming } from '../incoming';
import { checkCount } from '../limits';
import type { OnProgress } from '../progress';
import { refuse } from '../remark';
import { remarkOn } from './remarkOn';
import { type Backup, BACKUP_FORMAT } from './writeBackup';

const LISTS = {
  classes: { schema: classSchema, counted: 'Classes' },
  teachers: { schema: teacherSchema, counted: 'Records' },
  subjects: { schema: subjectSchema, counted: 'Records' },
  rooms: { schema: roomSchema, counted: 'Records' },
  requirements: { schema: requirementSchema, counted: 'Courses' },
} as const;

const id = z.string().min(1);
const optionalId = id.nullable().default(null);
const list = z.custom<unknown[]>(Array.isArray);

const lessonSchema = cellSchema.extend({
  requirementId: id,
  classId: optionalId,
  teacherId: optionalId,
  roomId: optionalId,
  length: lessonLengthSchema.optional(),
  manual: z.boolean().default(false),
});

// Long lists are checked one item at a time, which can pause, and stops at the first fault.
const listsSchema = z.object({
  school: schoolSchema,
  classes: list,
  teachers: list,
  subjects: list,
  rooms: list.default([]),
  requirements: list,
});

const versionSchema = z.object({
  id,
  name: z.string().trim().min(1).max(80),
  createdAt: z.iso
    .datetime({ offset: true })
    .overwrite((time) => (Date.parse(time) ? new Date(time).toISOString() : time)),
  status: z.enum([...UNLOCKED_STATUSES, 'locked']),
  statusBeforeLock: z.enum(UNLOCKED_STATUSES).nullable().default(null),
  week: weekSchema,
  score: z.int().min(0).max(100),
  report: z.object({
    unplaced: z.array(z.object({ requirementId: id, reason: z.string().max(500) })),
    gaps: z.int().min(0),
    overCap: z.array(id),
  }),
  lessons: list,
  snapshot: listsSchema.nullish(),
});

const extrasSchema = z.object({
  versionsFormat: z.int().default(BACKUP_FORMAT),
  activeVersionId: optionalId,
  versions: list.default([]),
});

type Path = readonly PropertyKey[];

const parsed = <Output>(schema: z.ZodType<Output>, value: unknown, path: Path): Output => {
  const { data, error } = schema.safeParse(value, { reportInput: true });
  return error ? refuse(remarkOn(error.issues[0]!, path)) : data;
};

function* parsedEach<Output>(schema: z.ZodType<Output>, items: readonly unknown[], path: Path): Work<Output[]> {
  const results: Output[] = [];
  for (const item of items) {
    results.push(parsed(schema, item, [...path, results.length]));
    yield;
  }
  return results;
}

function* parsedLists(lists: z.output<typeof listsSchema>, path: Path): Work<SchoolData> {
  const data = { ...lists };
  for (const name of Object.keys(LISTS) as (keyof typeof LISTS)[]) {
    checkCount(LISTS[name].counted, lists[name].length);
    data[name] = yield* parsedEach<unknown>(LISTS[name].schema, lists[name], [...path, name]);
  }
  return data as SchoolData;
}

const jsonIn = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return refuse({ kind: 'badJson' });
  }
};

/** A backup, or a school file without versions. */
export function* readBackup(text: string, onProgress: OnProgress): Work<Backup> {
  const json = jsonIn(text);
  const extras = parsed(extrasSchema, json, []);
  if (extras.versionsFormat > BACKUP_FORMAT) refuse({ kind: 'newerBackup' });
  checkCount('Versions', extras.versions.length);
  const data = yield* parsedLists(parsed(listsSchema, json, []), []);
  parsed(z.custom<SchoolData>().superRefine(refineSchoolData), data, []);

  const versions: TimetableVersion[] = [];
  for (const [place, each] of extras.versions.entries()) {
    onProgress((place + 1) / (extras.versions.length + 1));
    const path = ['versions', place];
    const { lessons, snapshot, ...version } = parsed(versionSchema, each, path);
    versions.push({
      ...version,
      lessons: yield* parsedEach(lessonSchema, lessons, [...path, 'lessons']),
      ...(snapshot && { snapshot: yield* parsedLists(snapshot, [...path, 'snapshot']) }),
    });
  }
  return { data, versions, activeVersionId: extras.activeVersionId };
}

/** Every field is spoken of, so that a record that is matched becomes as it is in the file. */
export const incomingOf = ({ data, ...backup }: Backup): Incoming => {
  const stating = <Each>(schema: { shape: object }, records: readonly Each[]): Each[] => {
    const cleared = Object.fromEntries(Object.keys(schema.shape).map((field) => [field, undefined]));
    return records.map((record) => ({ ...cleared, ...record }));
  };
  return {
    school: data.school,
    classes: stating(classSchema, data.classes),
    teachers: stating(teacherSchema, data.teachers),
    subjects: stating(subjectSchema, data.subjects),
    rooms: stating(roomSchema, data.rooms),
    requirements: stating(requirementSchema, data.requirements),
    backup,
    faults: [],
    notes: [],
  };
};
