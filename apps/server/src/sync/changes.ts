import type { CallReply, SyncedRecord } from '@school-timetable/api';
import { and, eq, gt, lte } from 'drizzle-orm';

import type { Database } from '../database/database';
import { records } from '../database/schema';
import { type Refusal, refusal } from '../refusal';
import type { Clock } from '../time';
import type { History } from './history';
import { jsonBytes, type Row } from './recordTable';

const PAGE_RECORDS = 1000;
/** A page ends with the record that takes it past this size. */
const PAGE_BYTES = 1_000_000;

export const schoolNotFound = (field: string): Refusal =>
  refusal('schoolNotFound', 'This account has no such school. Send a school before its records.', { field });

export type Changes = {
  listSchools: (userId: string, seen?: number) => Promise<CallReply<'listSchools'>>;
  /** One page, in JSON. */
  listSince: (userId: string, call: { id: string; since: string; seen?: number }) => Promise<string>;
};

type Page = { rows: Row[]; cursor: string; more: boolean };

const changeJson = ({ type, id, updatedAt, revision, json }: Row): string =>
  `{"type":"${type}","id":"${id}","updatedAt":"${updatedAt}","revision":${revision},"record":${json}}`;

export const createChanges = (db: Database, history: History, now: Clock): Changes => {
  const stateOf = async (userId: string, seen?: number): Promise<{ now: string; revision: number }> => {
    const account = await history.readAccount(userId);
    await history.checkSeen(account, seen);
    return { now: new Date(now()).toISOString(), revision: account.revision };
  };
  const isSchoolOf = (userId: string) => and(eq(records.userId, userId), eq(records.type, 'school'));

  const readPage = async (userId: string, schoolId: string, cursor: string): Promise<Page | undefined> => {
    const [school] = await db
      .select()
      .from(records)
      .where(and(eq(records.id, schoolId), isSchoolOf(userId)));
    if (!school) return undefined;
    // From the start next time, so that a school that comes back comes whole.
    if (school.json === null) return { rows: [school], cursor: '', more: false };

    const isUnseen = and(eq(records.schoolId, schoolId), gt(records.revision, Number(cursor)));
    const waiting = await db
      .select({ revision: records.revision, bytes: jsonBytes })
      .from(records)
      .where(isUnseen)
      .orderBy(records.revision)
      .limit(PAGE_RECORDS + 1);
    let count = 0;
    for (let bytes = 0; count < Math.min(waiting.length, PAGE_RECORDS) && bytes < PAGE_BYTES; count++) {
      bytes += waiting[count]!.bytes;
    }
    const last = waiting[count - 1]?.revision;
    if (last === undefined) return { rows: [], cursor, more: false };

    const rows = await db
      .select()
      .from(records)
      .where(and(isUnseen, lte(records.revision, last)))
      .orderBy(records.revision);
    // A row that was rewritten between the two reads has moved to a later page.
    return { rows, cursor: String(last), more: rows.length < waiting.length };
  };

  return {
    listSchools: async (userId, seen) => {
      const state = await stateOf(userId, seen);
      const rows = await db.select().from(records).where(isSchoolOf(userId)).orderBy(records.id);
      return {
        ...state,
        schools: rows.flatMap(({ json }) => (json === null ? [] : [JSON.parse(json) as SyncedRecord<'school'>])),
        deleted: rows.flatMap(({ id, updatedAt, json }) => (json === null ? [{ id, updatedAt }] : [])),
      };
    },

    listSince: async (userId, { id, since, seen }) => {
      const page = await readPage(userId, id, since);
      // Read last, so that the account's revision covers every change of the page.
      const state = await stateOf(userId, seen);
      if (!page) throw schoolNotFound('id');
      const { rows, ...end } = page;
      return `{"changes":[${rows.map(changeJson).join()}],${JSON.stringify({ ...end, ...state }).slice(1)}`;
    },
  };
};
