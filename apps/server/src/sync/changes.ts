import type { CallReply, SyncedRecord } from '@school-timetable/api';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { records } from '../database/schema';
import { type Refusal, refusal } from '../refusal';
import type { Row } from './recordTable';

const PAGE_RECORDS = 1000;
/** A page ends with the record that takes it past this size. */
const PAGE_BYTES = 1_000_000;

export const schoolNotFound = (field: string): Refusal =>
  refusal('schoolNotFound', 'This account has no such school. Send a school before its records.', { field });

export type Changes = {
  listSchools: (userId: string) => Promise<CallReply<'listSchools'>>;
  /** One page, in JSON. */
  listSince: (userId: string, schoolId: string, cursor: string) => Promise<string>;
};

const pageJson = (rows: Row[], cursor: string, more: boolean): string => {
  const changes = rows.map(
    ({ type, id, updatedAt, json }) => `{"type":"${type}","id":"${id}","updatedAt":"${updatedAt}","record":${json}}`,
  );
  return `{"changes":[${changes.join(',')}],"cursor":"${cursor}","more":${more}}`;
};

export const createChanges = (db: Database): Changes => {
  const isSchoolOf = (userId: string) => and(eq(records.userId, userId), eq(records.type, 'school'));

  return {
    listSchools: async (userId) => {
      const rows = await db.select().from(records).where(isSchoolOf(userId)).orderBy(records.id);
      return {
        schools: rows.flatMap(({ json }) => (json === null ? [] : [JSON.parse(json) as SyncedRecord<'school'>])),
        deleted: rows.flatMap(({ id, updatedAt, json }) => (json === null ? [{ id, updatedAt }] : [])),
      };
    },

    listSince: async (userId, schoolId, cursor) => {
      const [school] = await db
        .select()
        .from(records)
        .where(and(eq(records.id, schoolId), isSchoolOf(userId)));
      if (!school) throw schoolNotFound('id');
      // From the start next time, so that a school that comes back comes whole.
      if (school.json === null) return pageJson([school], '', false);

      const isUnseen = and(eq(records.schoolId, schoolId), gt(records.revision, Number(cursor)));
      const waiting = await db
        .select({ revision: records.revision, bytes: sql`coalesce(octet_length(${records.json}), 0)`.mapWith(Number) })
        .from(records)
        .where(isUnseen)
        .orderBy(records.revision)
        .limit(PAGE_RECORDS + 1);
      let count = 0;
      for (let bytes = 0; count < Math.min(waiting.length, PAGE_RECORDS) && bytes < PAGE_BYTES; count++) {
        bytes += waiting[count]!.bytes;
      }
      const last = waiting[count - 1]?.revision;
      if (last === undefined) return pageJson([], cursor, false);

      const rows = await db
        .select()
        .from(records)
        .where(and(isUnseen, lte(records.revision, last)))
        .orderBy(records.revision);
      // A row that was rewritten between the two reads has moved to a later page.
      return pageJson(rows, String(last), rows.length < waiting.length);
    },
  };
};
