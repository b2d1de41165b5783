import { isDeepStrictEqual } from 'node:util';

import { limitOf, stampAfter, type SyncedType, type WrittenRecord } from '@school-timetable/api';
import { type Week, weekOf } from '@school-timetable/timetable';

import { accountDeleted } from '../accounts/sessions';
import type { Entitlements } from '../billing/entitlements';
import { invalid, type Refusal, refusal } from '../refusal';
import type { Clock } from '../time';
import { schoolNotFound } from './changes';
import type { RecordTable, Row } from './recordTable';
import { checkReferences, referencesOf } from './references';
import { completeVersion, liftsLock, passLock, type StoredVersion } from './versionRules';

type Deletion = { type: SyncedType; id: string; updatedAt?: string; unlockedAt?: string | null };

export type Writes = {
  /** Gives the record as stored, in JSON. */
  put: (userId: string, type: SyncedType, record: WrittenRecord) => Promise<string>;
  remove: (userId: string, deletion: Deletion) => Promise<void>;
};

const contentOf = <Content>(row: Row | undefined): Content | undefined =>
  row?.json ? (JSON.parse(row.json) as Content) : undefined;

const CONFLICTS = {
  staleWrite: 'A write with the same or a later time stands.',
  versionLocked: 'This version is locked. Unlock it first.',
};

const conflict = (code: keyof typeof CONFLICTS, standing: Row): Refusal =>
  refusal(code, CONFLICTS[code], { record: contentOf(standing) ?? null, updatedAt: standing.updatedAt });

const ownRow = (rows: Row[], userId: string, type: SyncedType, id: string): Row | undefined => {
  const row = rows.find((each) => each.id === id);
  if (row && row.userId !== userId) throw refusal('notFound', `This account has no such ${type}.`, { field: 'id' });
  if (row && row.type !== type) throw invalid('id', `is already the id of a ${row.type}`);
  return row;
};

const versionToStore = (written: WrittenRecord<'version'>, row: Row | undefined, school: Row): StoredVersion => {
  const stored = contentOf<StoredVersion>(row);
  const schoolRecord = contentOf<Week>(school);
  const { week, ...rest } = completeVersion(written, stored, schoolRecord && weekOf(schoolRecord));
  if (!week) throw invalid('week', 'is needed, because the school is deleted');
  const version = { ...rest, week };
  // A write that is not newer is a repeat or stale, whatever the lock.
  if (stored?.status !== 'locked' || version.updatedAt <= stored.updatedAt) return version;
  const unlocked = passLock(stored, version);
  if (!unlocked) throw conflict('versionLocked', row!);
  return unlocked;
};

type Needs = { table: RecordTable; entitlements: Entitlements; now: Clock };

/** Last write wins. A write reads, decides, and starts again if another write got in between. */
export const createWrites = ({ table, entitlements, now }: Needs): Writes => {
  /** Refuses a record past its limit. Gives the account's revision for as long as which the answer holds, if any. */
  const checkLimit = async (userId: string, type: SyncedType, schoolId: string): Promise<number | null> => {
    if (limitOf(type, false) === Infinity) return null;
    const [live] = await table.countLive(userId, type, schoolId);
    if (!live) throw accountDeleted();
    if (live.count < limitOf(type, false)) return live.revision;
    const { isPro } = await entitlements.read(userId);
    const limit = limitOf(type, isPro);
    if (live.count < limit) return limit === Infinity ? null : live.revision;
    if (isPro) throw refusal('versionLimit', `A school keeps at most ${limit} versions. Delete one first.`, { limit });
    throw refusal('freeLimit', `The free plan's limit for the type ${type} is ${limit}.`, { limit });
  };

  /** False when the write has to be decided again. */
  const commit = async (row: Omit<Row, 'revision'>, replaced: Row | undefined): Promise<boolean> => {
    const isAddition = row.json !== null && !replaced?.json;
    const account = isAddition ? await checkLimit(row.userId, row.type, row.schoolId!) : null;
    if (await table.writeIfUnchanged(row, { record: replaced?.revision ?? 0, account })) return true;
    if (!(await table.hasUser(row.userId))) throw accountDeleted();
    return false;
  };

  const put: Writes['put'] = async (userId, type, record) => {
    const { id, updatedAt } = record;
    const schoolId = 'schoolId' in record ? record.schoolId : id;
    const references = referencesOf(record);
    const rows = await table.findAround({ userId, id, schoolId, references });

    const row = ownRow(rows, userId, type, id);
    const school = rows.find((each) => each.id === schoolId && each.type === 'school' && each.userId === userId);
    if (!school && type !== 'school') throw schoolNotFound('schoolId');
    if (row?.schoolId && row.schoolId !== schoolId) throw invalid('schoolId', 'cannot change');
    checkReferences(references, rows, { userId, schoolId });

    const owned = type === 'school' ? { ...record, ownerId: userId } : record;
    const json = JSON.stringify('lessons' in owned ? versionToStore(owned, row, school!) : owned);
    if (row && updatedAt <= row.updatedAt) {
      if (isDeepStrictEqual(contentOf(row), JSON.parse(json))) return json;
      throw conflict('staleWrite', row);
    }
    return (await commit({ id, userId, type, schoolId, updatedAt, json }, row)) ? json : put(userId, type, record);
  };

  const remove: Writes['remove'] = async (userId, deletion) => {
    const { type, id, unlockedAt } = deletion;
    const row = ownRow(await table.findAround({ userId, id, schoolId: null, references: [] }), userId, type, id);
    const updatedAt = deletion.updatedAt ?? stampAfter(row?.updatedAt, now());
    if (row && updatedAt <= row.updatedAt) {
      if (row.json === null) return;
      throw conflict('staleWrite', row);
    }
    const version = type === 'version' ? contentOf<StoredVersion>(row) : undefined;
    if (version?.status === 'locked' && !liftsLock(version, unlockedAt)) throw conflict('versionLocked', row!);
    // Even an unknown record leaves a tombstone, since its creation may still be on its way.
    const schoolId = type === 'school' ? id : (row?.schoolId ?? null);
    if (!(await commit({ id, userId, type, schoolId, updatedAt, json: null }, row))) await remove(userId, deletion);
  };

  return { put, remove };
};
