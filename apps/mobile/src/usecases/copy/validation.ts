import { type LimitedType, limitOf, recordSchemas, type SyncedRecord, type SyncedType } from '@school-timetable/api';
import { cachedByIdentity, nameKey } from '@school-timetable/timetable';
import type * as z from 'zod';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { failure } from '../../repositories/problem';
import { changedRecords, liveRecord, liveRecords } from './entries';

export type NamedType = Exclude<SyncedType, 'school' | 'requirement'>;

const ANY_STAMP = new Date(0).toISOString();

const fieldsOf = <Type extends SyncedType>(record: SyncedRecord<Type>): Fields<Type> => {
  const { schoolId, ownerId, updatedAt, ...fields } = record as Record<string, unknown>;
  return fields as Fields<Type>;
};

const valid = <Value>(parsed: z.ZodSafeParseResult<Value>): Value => {
  if (!parsed.success) throw failure({ kind: 'invalid', issues: parsed.error.issues });
  return parsed.data;
};

/** Checks and tidies a record just as the server will. */
export const validFields = <Type extends SyncedType>(type: Type, schoolId: string, input: object): Fields<Type> => {
  const schema: z.ZodType = recordSchemas[type];
  return fieldsOf(valid(schema.safeParse({ ...input, schoolId, updatedAt: ANY_STAMP })) as SyncedRecord<Type>);
};

/** Whether parts from two edits make a valid record. A version's have no rules between them. */
export const isValidMix = (type: SyncedType, record: Fields): boolean =>
  type === 'version' || recordSchemas[type].safeParse({ ...record, schoolId: record.id, updatedAt: ANY_STAMP }).success;

const versionNameSchema = recordSchemas.version.pick({ name: true });

export const validVersionName = (name: string): string => valid(versionNameSchema.safeParse({ name })).name;

/** Refuses a count that has grown past its limit. One that is merely over it, as after Pro has ended, may stay. */
export const checkLimit = (type: LimitedType, before: number, after: number, isPro: boolean): void => {
  if (after <= before || after <= limitOf(type, isPro)) return;
  throw failure(isPro ? { kind: 'versionsFull' } : { kind: 'limit', limit: type });
};

const keyOf = cachedByIdentity(({ name }: { name: string }) => nameKey(name));

/** Refuses a name that an edit has newly repeated. A clash that came by sync does not block other changes. */
export const checkNames = (type: NamedType, before: SchoolCopy, after: SchoolCopy): void => {
  const { come } = changedRecords(before.entries[type], after.entries[type]);
  const renamed = (come as Fields<NamedType>[]).filter(({ id, name }) => liveRecord(before, type, id)?.name !== name);
  if (renamed.length === 0) return;
  const keys = new Set(renamed.map(keyOf));
  if (liveRecords(after, type).filter((record) => keys.has(keyOf(record))).length > keys.size) {
    throw failure({ kind: 'nameTaken' });
  }
};
