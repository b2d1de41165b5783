import type { RecordType, Requirement, Room, SchoolClass, Subject, Teacher } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

export type RecordOf = { class: SchoolClass; teacher: Teacher; subject: Subject; room: Room; requirement: Requirement };

/** `before` is null for a record that is added. */
export type Change<Each> = { before: Each | null; after: Each };

export type Changes = { [Type in RecordType]: Change<RecordOf[Type]>[] };

/** Null, false and an empty list say no more than a field that isn't there. */
const meaningOf = (value: unknown): unknown =>
  (!value && value !== 0) || (Array.isArray(value) && value.length === 0) ? undefined : value;

export const changedFields = <Each extends object>(before: Each, after: Each): (keyof Each)[] =>
  (Object.keys({ ...before, ...after }) as (keyof Each)[]).filter(
    (field) => !isEqual(meaningOf(before[field]), meaningOf(after[field])),
  );

/** `base` with the stated fields set, and without those that are stated as undefined. */
export const withStated = <Each extends object>(base: Each, stated: object): Each => {
  const merged: Record<string, unknown> = {};
  for (const [field, value] of Object.entries({ ...base, ...stated })) if (value !== undefined) merged[field] = value;
  return merged as Each;
};

/** The list as it is after the changes. */
export const applied = <Each>(records: readonly Each[], changes: readonly Change<Each>[]): Each[] => {
  const changed = new Map(changes.map(({ before, after }) => [before, after]));
  return [
    ...records.map((each) => changed.get(each) ?? each),
    ...changes.flatMap(({ before, after }) => (before ? [] : [after])),
  ];
};
