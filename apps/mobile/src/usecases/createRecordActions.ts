import { recordSchemas } from '@school-timetable/api';
import type { RecordRef, RecordType, Requirement } from '@school-timetable/timetable';
import type * as z from 'zod';

import type { Fields, SchoolCopy } from '../repositories/deviceData';
import { editsOf, type RecordChange } from './copy/changes';
import { type Edit, liveRecord, liveRecords } from './copy/entries';
import { isBlank } from './copy/parts';
import { activeVersionOf, lessonsOf, versionsNewestFirst } from './copy/versions';
import type { SchoolEditor } from './createSchoolEditor';
import { courseChange, courseWithout } from './records/courses';

export type RecordToSave = { [Type in RecordType]: { type: Type; record: Fields<Type> } }[RecordType];

/** What else a deletion touches. */
export type Removal = {
  /** The courses that go with it, and how many of those could stay without it. */
  deleted: number;
  keepable: number;
  /** The courses that have other classes or teachers, and only lose this one. */
  reduced: number;
  /** Those that leave the active version. */
  lessons: number;
  /** The names of the locked versions that use it and have no copy of their own yet. */
  lockedVersions: string[];
};

/** These work on the open school. */
export type RecordActions = {
  newId: () => string;
  /** With `from`, the record as it was opened, only what differs is saved. */
  save: <Type extends RecordType>(type: Type, record: Fields<Type>, from?: Fields<Type>) => Promise<void>;
  /** All of them or none. */
  saveMany: (changes: readonly RecordChange[]) => Promise<void>;
  previewRemoval: (type: RecordType, id: string) => Removal;
  /** Deletes the record and, unless they are kept, the courses that depend on it. */
  remove: (type: RecordType, id: string, options?: { keepsCourses: boolean }) => Promise<void>;
};

/** A record gains none of the optional fields that it has no use for. */
const withoutUnused = (copy: SchoolCopy, change: RecordChange): RecordChange => {
  if (!change.record || !('id' in change.record)) return change;
  const shape: Record<string, z.ZodType> = recordSchemas[change.type].shape;
  const before: Record<string, unknown> = change.from ?? liveRecord(copy, change.type, change.record.id!) ?? {};
  const used = Object.entries(change.record).filter(
    ([field, value]) => shape[field]?.type !== 'optional' || !isBlank(value) || !isBlank(before[field]),
  );
  return { ...change, record: Object.fromEntries(used) } as RecordChange;
};

/** A course whose partners have all gone runs together with nothing. */
const leftAlone = (copy: SchoolCopy, edits: readonly Edit[]): RecordChange[] => {
  const edited = new Map(edits.map(({ id, record }) => [id, record as Requirement | null]));
  const setsLeft = new Set<string>();
  edited.forEach((after, id) => {
    const togetherId = liveRecord(copy, 'requirement', id)?.togetherId;
    if (togetherId && after?.togetherId !== togetherId) setsLeft.add(togetherId);
  });
  return [...setsLeft].flatMap((togetherId) => {
    const [last, ...more] = liveRecords(copy, 'requirement').filter(
      (course) => (edited.has(course.id) ? edited.get(course.id) : course)?.togetherId === togetherId,
    );
    const isAlone = last && more.length === 0 && !edited.has(last.id);
    return isAlone ? [courseChange(last, { ...last, togetherId: null })] : [];
  });
};

const coursesWithout = (copy: SchoolCopy, gone: RecordRef, isKept: boolean): RecordChange[] =>
  liveRecords(copy, 'requirement').flatMap((course) => {
    const after = courseWithout(course, gone, isKept);
    return after === course ? [] : [courseChange(course, after)];
  });

const deletedIds = (changes: readonly RecordChange[]): string[] =>
  changes.flatMap((change) => (change.record ? [] : [change.id]));

export const createRecordActions = (editor: SchoolEditor, newId: () => string): RecordActions => {
  const apply = (plan: (copy: SchoolCopy) => readonly RecordChange[]): Promise<void> =>
    editor.edit((copy) => {
      const edits = editsOf(
        copy,
        plan(copy).map((change) => withoutUnused(copy, change)),
      );
      return [...edits, ...editsOf(copy, leftAlone(copy, edits))];
    });

  return {
    newId,
    saveMany: (changes) => apply(() => changes),
    save: (type, record, from) => apply(() => [{ type, record, from } as RecordChange]),

    previewRemoval: (type, id) => {
      const copy = editor.current();
      const touched = coursesWithout(copy, { type, id }, false);
      const deleted = deletedIds(touched);
      const going = new Set([id, ...deleted]);
      const active = activeVersionOf(copy);
      const lessons = active && active.status !== 'locked' ? lessonsOf(active, copy) : [];
      return {
        deleted: deleted.length,
        keepable: deleted.length - deletedIds(coursesWithout(copy, { type, id }, true)).length,
        reduced: touched.length - deleted.length,
        lessons: lessons.filter(({ requirementId }) => going.has(requirementId)).length,
        lockedVersions: versionsNewestFirst(copy)
          .filter(({ status, snapshot }) => status === 'locked' && !snapshot)
          .filter((version) => version.lessons.ids.some((used) => going.has(used)))
          .map(({ name }) => name),
      };
    },

    remove: (type, id, options) =>
      apply((copy) => [{ type, id, record: null }, ...coursesWithout(copy, { type, id }, !!options?.keepsCourses)]),
  };
};
