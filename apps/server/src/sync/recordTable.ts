import type { SyncedType } from '@school-timetable/api';
import { and, count, eq, isNotNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import { accountDeleted } from '../accounts/sessions';
import type { Database } from '../database/database';
import { pastRevisions, records, users } from '../database/schema';
import { rootCause } from '../log';
import { type Account, ACCOUNT_COLUMNS, REVISIONS_KEPT } from './history';

export type Row = typeof records.$inferSelect;

/** Whose a record is. */
export type Home = Pick<Row, 'id' | 'userId' | 'type' | 'schoolId'>;

export type Counts = Partial<Record<SyncedType, number>>;

/** What a row counts for beside its JSON: its other columns, and its entries in the indexes. */
export const ROW_BYTES = 250;

export const bytesOf = (row: Row | undefined): number => (row ? ROW_BYTES + Buffer.byteLength(row.json ?? '') : 0);

export const jsonBytes = sql`coalesce(octet_length(${records.json}), 0)`.mapWith(Number);

export const contentOf = <Content = object>(row: Row | undefined): Content | undefined =>
  row?.json ? (JSON.parse(row.json) as Content) : undefined;

export type Commit = {
  /** As it was when the rows were read. */
  account: Account;
  rows: Row[];
  addedBytes: number;
  allowance: number;
  /** The rows were counted against a limit, which any other write to the account may have reached. */
  wasCounted: boolean;
};

export type RecordTable = {
  /** The account and these rows, as of one moment. */
  read: (userId: string, ids: string[]) => Promise<{ account: Account; rows: Row[] }>;
  findHomes: (ids: string[]) => Promise<Home[]>;
  /** Only of those that are not in the school. */
  findHomesOutside: (ids: string[], userId: string, schoolId: string) => Promise<Home[]>;
  /** Schools count for the account, and the rest for the school. */
  countLive: (userId: string, schoolId: string, types: SyncedType[]) => Promise<Counts>;
  /**
   * Stores all the rows, with revisions in a run, and gives the last of those. It stores none and gives nothing if
   * another write got in the way since they were read.
   */
  commit: (commit: Commit) => Promise<number | undefined>;
};

const given = sql.placeholder;
const DIVISION_BY_ZERO = '22012';

const prepareCommit = (db: Database) => {
  const isAsRead = sql`(not ${given('wasCounted')} or ${users.revision} = ${given('readAt')})`;
  const bytesUsed = sql`${users.bytesUsed} + ${given('addedBytes')}::bigint`;
  // The account's row stays locked until the write commits, so revisions become visible in order and no cursor can
  // pass a write that is still on its way. They keep up with the clock, so none that a restore lost is given again.
  const turn = db.$with('turn').as(
    db
      .update(users)
      .set({
        revision: sql`greatest(${users.revision}, ${given('microseconds')}::bigint) + ${given('count')}::int`,
        writeCount: sql`${users.writeCount} + 1`,
        bytesUsed,
      })
      .where(
        and(
          eq(users.id, given('userId')),
          isAsRead,
          sql`${bytesUsed} <= greatest(${users.bytesUsed}, ${given('allowance')}::bigint)`,
        ),
      )
      .returning({ userId: users.id, revision: users.revision, writeCount: users.writeCount }),
  );
  const noted = db.$with('noted').as(
    db
      .insert(pastRevisions)
      .select(
        sql`select ${turn.userId}, ${turn.writeCount} % ${sql.raw(`${REVISIONS_KEPT}`)}, ${turn.revision} from ${turn}`,
      )
      .onConflictDoUpdate({
        target: [pastRevisions.userId, pastRevisions.slot],
        set: { revision: sql`excluded.revision` },
      }),
  );
  const written = db.$with('written').as(
    db
      .insert(records)
      .select(
        sql`select row.id, ${turn.userId}, type, school_id, updated_at,
          ${turn.revision} - ${given('count')}::int + place, json, erase_at
        from ${turn}, unnest(
          ${given('id')}::uuid[], ${given('type')}::text[], ${given('schoolId')}::uuid[], ${given('updatedAt')}::text[],
          string_to_array(${given('json')}::text, chr(10), ''), ${given('eraseAt')}::text[]::timestamptz[]
        ) with ordinality as row (id, type, school_id, updated_at, json, erase_at, place)`,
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
        setWhere: and(eq(records.userId, given('userId')), lte(records.revision, given('readAt'))),
      })
      .returning({ id: records.id }),
  );
  // Plain SQL has no other way to fail a statement, and so to take back the rest when one row has moved on.
  const isWhole = sql`(select 1 / (count(*) = ${given('count')}::int)::int from ${written})`;
  return db
    .with(turn, noted, written)
    .select({ revision: turn.revision, isWhole })
    .from(turn)
    .prepare('commit_records');
};

/** Each step is one prepared statement, since a write's cost is mostly its round trips. */
export const createRecordTable = (db: Database): RecordTable => {
  const isWanted = sql`${records.id} = any(${given('ids')}::uuid[])`;
  const read = db
    .select({ account: ACCOUNT_COLUMNS, row: records })
    .from(users)
    .leftJoin(records, isWanted)
    .where(eq(users.id, given('userId')))
    .prepare('read_records');

  const homes = (name: string, scope?: SQL) =>
    db
      .select({ id: records.id, userId: records.userId, type: records.type, schoolId: records.schoolId })
      .from(records)
      .where(and(isWanted, scope))
      .prepare(name);
  const findHomes = homes('find_homes');
  const isOutside = or(ne(records.userId, given('userId')), ne(records.schoolId, given('schoolId')));
  const findHomesOutside = homes('find_homes_outside', isOutside);

  const countLive = db
    .select({ type: records.type, live: count() })
    .from(records)
    .where(
      and(
        eq(records.userId, given('userId')),
        sql`${records.type} = any(${given('types')}::text[])`,
        or(eq(records.type, 'school'), eq(records.schoolId, given('schoolId'))),
        isNotNull(records.json),
      ),
    )
    .groupBy(records.type)
    .prepare('count_live');

  const commit = prepareCommit(db);

  return {
    read: async (userId, ids) => {
      const found = await read.execute({ userId, ids });
      if (!found[0]) throw accountDeleted();
      return { account: found[0].account, rows: found.flatMap(({ row }) => row ?? []) };
    },
    findHomes: (ids) => findHomes.execute({ ids }),
    findHomesOutside: (ids, userId, schoolId) => findHomesOutside.execute({ ids, userId, schoolId }),
    countLive: async (userId, schoolId, types) =>
      Object.fromEntries((await countLive.execute({ userId, schoolId, types })).map(({ type, live }) => [type, live])),
    commit: async ({ account, rows, ...terms }) => {
      const columns = (['id', 'type', 'schoolId', 'updatedAt'] as const).map((column) => [
        column,
        rows.map((row) => row[column]),
      ]);
      const [done] = await commit
        .execute({
          ...terms,
          ...Object.fromEntries(columns),
          // A line each, which is empty for a tombstone. In an array, every quote would be escaped and read back.
          json: rows.map(({ json }) => json).join('\n'),
          eraseAt: rows.map(({ eraseAt }) => eraseAt?.toISOString() ?? null),
          count: rows.length,
          userId: account.id,
          readAt: account.revision,
          microseconds: Date.now() * 1000,
        })
        .catch((error: unknown) => {
          if ((rootCause(error) as { code?: string }).code === DIVISION_BY_ZERO) return [];
          throw error;
        });
      return done?.revision;
    },
  };
};
