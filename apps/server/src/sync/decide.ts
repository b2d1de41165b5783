import { isDeepStrictEqual } from 'node:util';

import { stampAfter, type Write, writeSchemas, type WrittenRecord } from '@school-timetable/api';
import { type Week, weekOf } from '@school-timetable/timetable';

import { invalid, parseOrRefuse, type Refusal, refusal } from '../refusal';
import { MINUTE } from '../time';
import { schoolNotFound } from './changes';
import { contentOf, type Home, type Row } from './recordTable';
import { checkReferences, type Reference } from './references';
import { completeVersion, liftsLock, passLock, type StoredVersion } from './versionRules';

/** A write whose record has passed its schema. */
export type CheckedWrite = Omit<Write, 'record'> & { record: WrittenRecord | null; references: Reference[] };

/** What a write meets. `schoolId` is null for a deletion that names no school. */
export type Setting = {
  userId: string;
  schoolId: string | null;
  now: number;
  rowOf: (id: string) => Row | undefined;
  homeOf: (id: string) => Home | undefined;
};

/** What to store, or nothing when it is stored already. */
type Decision = Pick<Row, 'schoolId' | 'updatedAt' | 'json'> | undefined;

const CONFLICTS = {
  staleWrite: 'A write with the same or a later time stands.',
  movedOn: 'The record has changed since the revision that this write builds on.',
  versionLocked: 'This version is locked. Unlock it first.',
};

const conflict = (code: keyof typeof CONFLICTS, standing: Row | undefined): Refusal =>
  refusal(code, CONFLICTS[code], {
    record: contentOf(standing) ?? null,
    updatedAt: standing?.updatedAt,
    revision: standing?.revision ?? 0,
  });

const ownRow = ({ type, id }: CheckedWrite, { userId, schoolId, rowOf }: Setting): Row | undefined => {
  const row = rowOf(id);
  if (!row) return undefined;
  if (row.userId !== userId) throw refusal('notFound', `This account has no such ${type}.`, { field: 'id' });
  if (row.type !== type) throw invalid('id', `is already the id of a ${row.type}`);
  if (row.schoolId && schoolId && row.schoolId !== schoolId) throw invalid('schoolId', 'cannot change');
  return row;
};

const ownSchool = ({ userId, schoolId, rowOf }: Setting): Row | undefined => {
  const row = schoolId === null ? undefined : rowOf(schoolId);
  return row?.type === 'school' && row.userId === userId ? row : undefined;
};

/** Why the write does not follow on what is stored, if it does not. */
const clashOf = ({ base, updatedAt }: CheckedWrite, row: Row | undefined): keyof typeof CONFLICTS | undefined => {
  if (base !== undefined) return base === (row?.revision ?? 0) ? undefined : 'movedOn';
  return row && updatedAt && updatedAt <= row.updatedAt ? 'staleWrite' : undefined;
};

/** With a base, a stamp is never left in the future, and rises unless a wrong clock gave the one before. */
const stampOf = ({ base, updatedAt }: CheckedWrite, row: Row | undefined, now: number): string => {
  if (base === undefined) return updatedAt ?? stampAfter(row?.updatedAt, now);
  const isCredible = row && Date.parse(row.updatedAt) < now + MINUTE;
  return stampAfter(isCredible ? row.updatedAt : null, updatedAt ? Math.min(Date.parse(updatedAt), now) : now);
};

/**
 * The schemas fill in every field that the first release had, so this keeps only later ones, of which the writer may
 * never have heard.
 */
const keepingLeftOut = ({ type }: CheckedWrite, written: WrittenRecord, stored: WrittenRecord): WrittenRecord => {
  const merged = { ...stored, ...written };
  if (type === 'version') {
    const { week } = written as WrittenRecord<'version'>;
    Object.assign(merged, { week: week && { ...(stored as StoredVersion).week, ...week } });
  }
  // What is kept may not fit what is written, as long lessons in fewer hours.
  if (!isDeepStrictEqual(merged, written)) parseOrRefuse(writeSchemas[type], merged);
  return merged;
};

const decidePut = (write: CheckedWrite, row: Row | undefined, setting: Setting): Decision => {
  const { type } = write;
  const { userId, schoolId } = setting;
  const hasBase = write.base !== undefined;
  const school = ownSchool(setting);
  if (type !== 'school') {
    if (!school) throw schoolNotFound('schoolId');
    if (hasBase && school.json === null) throw refusal('schoolDeleted', 'This school is deleted. Bring it back first.');
  }
  checkReferences(write.references, setting.homeOf, setting);

  const stored = contentOf<WrittenRecord>(row);
  let record = stored && !hasBase ? keepingLeftOut(write, write.record!, stored) : write.record!;
  if (type === 'school') record = { ...record, ownerId: userId } as WrittenRecord<'school'>;
  const storedVersion = type === 'version' ? (stored as StoredVersion | undefined) : undefined;
  if (type === 'version') {
    const week = contentOf<Week>(school);
    record = completeVersion(record as WrittenRecord<'version'>, storedVersion, week && weekOf(week));
  }

  const clash = clashOf(write, row);
  // A repeat after a lost reply has an old base, or the stored stamp.
  const isRepeat = hasBase
    ? isDeepStrictEqual({ ...record, updatedAt: row?.updatedAt }, stored)
    : clash && isDeepStrictEqual(record, stored);
  if (isRepeat) return undefined;
  if (clash) throw conflict(clash, row);

  const passed =
    storedVersion?.status === 'locked' ? passLock(storedVersion, record as StoredVersion, hasBase) : record;
  if (!passed) throw conflict('versionLocked', row);
  const updatedAt = stampOf(write, row, setting.now);
  return { schoolId, updatedAt, json: JSON.stringify({ ...passed, updatedAt }) };
};

const decideDeletion = (write: CheckedWrite, row: Row | undefined, setting: Setting): Decision => {
  const { type, id, unlockedAt } = write;
  const hasBase = write.base !== undefined;
  const clash = clashOf(write, row);
  if (row?.json === null && (clash || hasBase)) return undefined;
  if (clash) throw conflict(clash, row);
  const version = type === 'version' ? contentOf<StoredVersion>(row) : undefined;
  if (version?.status === 'locked' && !liftsLock(version, unlockedAt, hasBase)) throw conflict('versionLocked', row);
  // Even an unknown record leaves a tombstone, since its creation may still be on its way.
  const schoolId = type === 'school' ? id : (row?.schoolId ?? ownSchool(setting)?.id ?? null);
  return { schoolId, updatedAt: stampOf(write, row, setting.now), json: null };
};

/** What one write makes of its record, limits aside. Throws its refusal. */
export const decide = (write: CheckedWrite, setting: Setting): Decision =>
  (write.record ? decidePut : decideDeletion)(write, ownRow(write, setting), setting);
