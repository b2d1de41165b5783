import type { SyncedType } from '@school-timetable/api';
import type { Cell } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { Fields } from '../../repositories/deviceData';

// A part is the least that an edit changes: a field, one cell of `unavailable`, or fields of a version that only make
// sense together. Edits to different parts of a record never clash.

export const LESSONS = 'lessons';
export const LOCK = 'lock';
export const SNAPSHOT = 'snapshot';
/** Stands for the record being there at all. */
export const EXISTENCE = 'id';
const CELLS = 'unavailable';

type Parts = Record<string, unknown>;
type Version = Fields<'version'>;

const cellPart = ({ day, period }: Cell): string => `${CELLS}/${day}/${period}`;
const isCellPart = (part: string): boolean => part.startsWith(`${CELLS}/`);

/** The field that a part is, or is in. */
export const fieldOfPart = (part: string): string => (isCellPart(part) ? CELLS : part);

const splitVersion = (version: Version): Parts => {
  const { lessons, score, report, week, createdAt, status, statusBeforeLock, unlockedAt, ...rest } = version;
  const isLocked = status === 'locked';
  return {
    ...rest,
    [LESSONS]: {
      lessons,
      score,
      report,
      week,
      createdAt,
      status: isLocked ? (statusBeforeLock ?? 'generated') : status,
    },
    [LOCK]: { isLocked, unlockedAt },
  };
};

const joinVersion = ({ [LESSONS]: timetable, [LOCK]: lock, snapshot, ...rest }: Parts): Parts => {
  const { status, ...lessons } = timetable as Parts;
  const { isLocked, ...locking } = lock as Parts;
  const statuses = isLocked ? { status: 'locked', statusBeforeLock: status } : { status, statusBeforeLock: null };
  return { ...rest, ...lessons, ...locking, ...statuses, ...(isLocked && snapshot ? { snapshot } : {}) };
};

const split = (type: SyncedType, record: Fields): Parts => {
  if (type === 'version') return splitVersion(record as Version);
  const { [CELLS]: cells, ...parts } = record as Parts;
  for (const cell of (cells ?? []) as Cell[]) parts[cellPart(cell)] = cell;
  return parts;
};

/** A form gives these for a field that the record leaves out. */
export const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || value === false || (Array.isArray(value) && value.length === 0);

export const differingParts = (type: SyncedType, one: Fields, other: Fields): string[] => {
  const [a, b] = [split(type, one), split(type, other)];
  return Object.keys({ ...a, ...b }).filter(
    (part) => !isEqual(a[part], b[part]) && !(isBlank(a[part]) && isBlank(b[part])),
  );
};

/** `target`, with these parts as `source` has them. */
export const withParts = (type: SyncedType, target: Fields, source: Fields, parts: readonly string[]): Fields => {
  if (parts.length === 0) return target;
  const [mixed, taken] = [split(type, target), split(type, source)];
  for (const part of parts) {
    if (taken[part] === undefined) delete mixed[part];
    else mixed[part] = taken[part];
  }
  if (type === 'version') return joinVersion(mixed) as Fields;
  const record = Object.fromEntries(Object.entries(mixed).filter(([part]) => !isCellPart(part)));
  if (parts.some(isCellPart)) {
    const cells = Object.keys(mixed).flatMap((part) => (isCellPart(part) ? [mixed[part] as Cell] : []));
    record[CELLS] = cells.sort((a, b) => a.day - b.day || a.period - b.period);
  } else if (CELLS in target) record[CELLS] = target[CELLS];
  return record as Fields;
};
