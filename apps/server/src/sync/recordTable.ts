import { MAX_VERSIONS, type SyncedType } from '@school-timetable/api';
import { and, eq, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { records, users } from '../database/schema';

export type Row = typeof records.$inferSelect;

type Lookup = { userId: string; id: string; schoolId: string | null; references: { id: string; type?: SyncedType }[] };

export type RecordTable = {
  /** The rows of a record, its school and its typed references, and of other references that are outside the school. */
  findAround: (lookup: Lookup) => Promise<Row[]>;
  /** How many live records count towards a limit (up to the highest), and the account's revision as of that count. */
  countLive: (userId: string, type: SyncedType, schoolId: string) => Promise<{ count: number; revision: number }[]>;
  /** Writes the row unless it, or the account when a revision is given for that, has changed since it was read. */
  writeIfUnchanged: (row: Omit<Row, 'revision'>, seen: { record: number; account: number | null }) => Promise<boolean>;
  hasUser: (userId: string) => Promise<boolean>;
};

const given = sql.placeholder;

/** Each step is one prepared statement, since a write's cost is mostly its round trips. */
export const createRecordTable = (db: Database): RecordTable => {
  const isForeign = or(ne(records.userId, given('userId')), ne(records.schoolId, given('schoolId')));
  const isAmong = (list: string): SQL => sql`${records.id} = any(${given(list)}::uuid[])`;
  const findAround = db
    .select()
    .from(records)
    .where(and(isAmong('ids'), or(isAmong('wanted'), isForeign)))
    .prepare('find_records_around');

  const counter = (name: string, scope?: SQL) => {
    const live = db
      .select({ id: records.id })
      .from(records)
      .where(and(eq(records.userId, given('userId')), eq(records.type, given('type')), isNotNull(records.json), scope))
      .limit(MAX_VERSIONS);
    return db
      .select({ count: sql`(select count(*) from ${live} as live)`.mapWith(Number), revision: users.revision })
      .from(users)
      .where(eq(users.id, given('userId')))
      .prepare(name);
  };
  const countInAccount = counter('count_in_account');
  const countInSchool = counter('count_in_school', eq(records.schoolId, given('schoolId')));

  // Never behind the clock, so that writes after a backup is restored still come after the cursors that devices hold.
  const nextRevision = sql`greatest(${users.revision} + 1, (extract(epoch from now()) * 1000)::bigint)`;
  // The account's row stays locked until the write commits, so revisions become visible in order and no cursor can
  // pass a write that is still on its way.
  const turn = db.$with('turn').as(
    db
      .update(users)
      .set({ revision: nextRevision })
      .where(
        and(eq(users.id, given('userId')), sql`${users.revision} = coalesce(${given('account')}, ${users.revision})`),
      )
      .returning({ userId: users.id, revision: users.revision }),
  );
  const write = db
    .with(turn)
    .insert(records)
    .select(
      sql`select ${given('id')}::uuid, ${turn.userId}, ${given('type')}::text, ${given('schoolId')}::uuid,
        ${given('updatedAt')}::text, ${turn.revision}, ${given('json')}::text from ${turn}`,
    )
    .onConflictDoUpdate({
      target: records.id,
      set: {
        schoolId: sql`excluded.school_id`,
        updatedAt: sql`excluded.updated_at`,
        revision: sql`excluded.revision`,
        json: sql`excluded.json`,
      },
      setWhere: eq(records.revision, given('record')),
    })
    .returning({ id: records.id })
    .prepare('write_record');

  return {
    findAround: ({ userId, id, schoolId, references }) => {
      const wanted = [id, schoolId ?? id, ...references.flatMap((each) => (each.type ? each.id : []))];
      return findAround.execute({ userId, schoolId, wanted, ids: [...wanted, ...references.map((each) => each.id)] });
    },
    countLive: (userId, type, schoolId) =>
      (type === 'school' ? countInAccount : countInSchool).execute({ userId, type, schoolId }),
    writeIfUnchanged: async (row, seen) => (await write.execute({ ...row, ...seen })).length > 0,
    hasUser: async (userId) => (await db.$count(users, eq(users.id, userId))) > 0,
  };
};
