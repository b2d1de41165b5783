import type { Plan, Store, SyncedType, Ticket } from '@school-timetable/api';
import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const time = (name: string) => timestamp(name, { withTimezone: true }).notNull();
const wholeNumber = (name: string) => bigint(name, { mode: 'number' }).notNull();

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  emailProven: boolean('email_proven').notNull().default(false),
  passwordHash: text('password_hash'),
  /** Rises with each of the account's writes to `records`. */
  revision: wholeNumber('revision').default(0),
  createdAt: time('created_at').defaultNow(),
  /** How many calls have written to `records`. */
  writeCount: wholeNumber('write_count').default(0),
  /** Of its allowance: the sum of `bytesOf` over its records. */
  bytesUsed: wholeNumber('bytes_used').default(0),
});

const owner = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    /** Null once the account is deleted, so that its devices can be told until the session expires. */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'set null' }),
    expiresAt: time('expires_at'),
    /** Until its first use, the reply with its token may have been lost. */
    isUnused: boolean('is_unused').notNull().default(false),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const magicLinks = pgTable('magic_links', {
  tokenHash: text('token_hash').primaryKey(),
  deviceKeyHash: text('device_key_hash').notNull(),
  email: text('email').notNull(),
  expiresAt: time('expires_at'),
  /** Once used: the session that it began. */
  sessionHash: text('session_hash'),
  /** Once used: whether it dropped the account's password. */
  droppedPassword: boolean('dropped_password').notNull().default(false),
});

export const attempts = pgTable('attempts', {
  keyHash: text('key_hash').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: time('expires_at'),
});

/** Schools, classes, teachers, subjects, rooms, requirements, and versions with their lessons. */
export const records = pgTable(
  'records',
  {
    id: uuid('id').primaryKey(),
    userId: owner(),
    type: text('type').$type<SyncedType>().notNull(),
    /** A school's is its own id. Null for a record that was deleted before it ever arrived. */
    schoolId: uuid('school_id'),
    /** The device's stamp, as ISO text in UTC. */
    updatedAt: text('updated_at').notNull(),
    /** The account's revision at this record's last write. Cursors are revisions. */
    revision: wholeNumber('revision'),
    /** The record as JSON text, which is served without parsing. Null is a tombstone. */
    json: text('json'),
    /** On a school's tombstone: when its contents go. */
    eraseAt: timestamp('erase_at', { withTimezone: true }),
  },
  (table) => [
    index('records_by_revision').on(table.schoolId, table.revision),
    index('records_by_type').on(table.userId, table.type, table.schoolId),
    index('records_by_erasure').on(table.eraseAt).where(isNotNull(table.eraseAt)),
  ],
);

/** The revisions that an account has gone through, in a ring of slots. A restored backup lacks the ones that it lost. */
export const pastRevisions = pgTable(
  'past_revisions',
  { userId: owner(), slot: integer('slot').notNull(), revision: wholeNumber('revision') },
  (table) => [primaryKey({ columns: [table.userId, table.slot] })],
);

export const purchases = pgTable(
  'purchases',
  {
    /** The store's lasting name for the subscription, by which it is asked again. */
    reference: text('reference').primaryKey(),
    store: text('store').$type<Store>().notNull(),
    userId: owner(),
    plan: text('plan').$type<Plan>().notNull(),
    expiresAt: time('expires_at'),
    checkedAt: time('checked_at'),
    /** It may resume, awaits acknowledgement or got no answer, so the store is asked again whatever its expiry. */
    isUnsettled: boolean('is_unsettled').notNull().default(false),
  },
  (table) => [index('purchases_by_user').on(table.userId)],
);

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: owner(),
    subject: text('subject').notNull(),
    message: text('message').notNull(),
    priority: boolean('priority').notNull(),
    createdAt: time('created_at'),
    status: text('status').$type<Ticket['status']>().notNull().default('open'),
  },
  (table) => [index('support_tickets_by_user').on(table.userId)],
);
