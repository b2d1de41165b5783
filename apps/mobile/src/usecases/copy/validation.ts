import { type LimitedType, limitOf, recordSchemas, type SyncedRecord, type SyncedType } from '@school-timetable/api';
import { nameKey } from '@school-timetable/timetable';
import type * as z from 'zod';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { failure } from '../../repositories/problem';
import { liveRecord, liveRecords } from './entries';

export type NamedType = Exclude<SyncedType, 'school' | 'requirement'>;

const ANY_STAMP = new Date(0).toISOString();

export const fieldsOf = <Type extends SyncedType>(record: SyncedRecord<Type>): Fields<Type> => {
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

const versionNameSchema = recordSchemas.version.pick({ name: true });

export const validVersionName = (name: string): string => valid(versionNameSchema.safeParse({ name })).name;

/** Refuses a count that has grown past its limit. One that is merely over it, as after Pro has ended, may stay. */
export const checkLimit = (type: LimitedType, before: number, after: number, isPro: boolean): void => {
  if (after <= before || after <= limitOf(type, isPro)) return;
  throw failure(isPro ? { kind: 'versionsFull' } : { kind: 'limit', limit: type });
};

/** Refuses a name that an edit has newly repeated. A clash that came by sync does not block other changes. */
export const checkNames = (type: NamedType, before: SchoolCopy, after: SchoolCopy): void => {
  const keptNames = new Set<string>();
  const newNames: string[] = [];
  for (const { id, name } of liveRecords(after, type)) {
    if (liveRecord(before, type, id)?.name === name) keptNames.add(name);
    else newNames.push(nameKey(name));
  }
  if (newNames.length === 0) return;
  const taken = new Set([...keptNames].map(nameKey));
  if (new Set(newNames).size < newNames.length || newNames.some((name) => taken.has(name))) {
    throw failure({ kind: 'nameTaken' });
  }
};
