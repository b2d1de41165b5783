import type { SyncedType } from '@school-timetable/api';
import { and, count, eq, inArray, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { records } from '../database/schema';
import { refusal } from '../refusal';

export type Row = typeof records.$inferSelect;

/** Whose a record is. */
export type Home = Pick<Row, 'id' | 'userId' | 'type' | 'schoolId'>;

/** What a row counts for beside its JSON: its other columns, and its entries in the indexes. */
export const ROW_BYTES = 250;

export const bytesOf = (row: Row | undefined): number => (row ? ROW_BYTES + Buffer.byteLength(row.json ?? '') : 0);

export const jsonBytes = sql`coalesce(octet_length(${records.json}), 0)`.mapWith(Number);

export const contentOf = <Content = object>(row: Row | undefined): Content | undefined =>
  row?.json ? (JSON.parse(row.json) as Content) : undefined;

const hasIdAmong = (ids: string[]): SQL => sql`${records.id} = any(${sql.param(ids)}::uuid[])`;

export const findRows = (db: Database, ids: string[]): Promise<Row[]> =>
  db.select().from(records).where(hasIdAmong(ids));

/** With `outside`, only those that are not in that school. */
export const findHomes = async (
  db: Database,
  ids: string[],
  outside?: { userId: string; schoolId: string },
): Promise<Home[]> => {
  if (ids.length === 0) return [];
  const isOutside = outside && or(ne(records.userId, outside.userId), ne(records.schoolId, outside.schoolId));
  return db
    .select({ id: records.id, userId: records.userId, type: records.type, schoolId: records.schoolId })
    .from(records)
    .where(and(hasIdAmong(ids), isOutside));
};

export type Counts = Partial<Record<SyncedType, number>>;

/** Schools count for the account, and the rest for the school. */
export const countLive = async (
  db: Database,
  userId: string,
  schoolId: string,
  types: SyncedType[],
): Promise<Counts> => {
  if (types.length === 0) return {};
  const isInScope = or(eq(records.type, 'school'), eq(records.schoolId, schoolId));
  const counts = await db
    .select({ type: records.type, live: count() })
    .from(records)
    .where(and(eq(records.userId, userId), inArray(records.type, types), isInScope, isNotNull(records.json)))
    .groupBy(records.type);
  return Object.fromEntries(counts.map(({ type, live }) => [type, live]));
};

export const writeRows = async (db: Database, userId: string, rows: Row[]): Promise<void> => {
  const column = (valueOf: (row: Row) => unknown): SQL => sql`${sql.param(rows.map(valueOf))}`;
  const written = await db
    .insert(records)
    .select(
      sql`select id, ${userId}::uuid, type, school_id, updated_at, revision, json, erase_at from unnest(
        ${column((row) => row.id)}::uuid[], ${column((row) => row.type)}::text[],
        ${column((row) => row.schoolId)}::uuid[], ${column((row) => row.updatedAt)}::text[],
        ${column((row) => row.revision)}::bigint[], ${column((row) => row.json)}::text[],
        ${column((row) => row.eraseAt?.toISOString() ?? null)}::timestamptz[]
      ) as given (id, type, school_id, updated_at, revision, json, erase_at)`,
    )
    .onConflictDoUpdate({
      target: records.id,
      set: {
        schoolId: sql`excluded.school_id`,
        updatedAt: sql`excluded.updated_at`,
        revision: sql`excluded.revision`,
        json: sql`excluded.json`,
        eraseAt: sql`excluded.erase_at`,
      },
      setWhere: eq(records.userId, userId),
    })
    .returning({ id: records.id });
  // Another account took one of the ids since they were read.
  if (written.length < rows.length) throw refusal('notFound', 'This account has no such record.', { field: 'id' });
};
