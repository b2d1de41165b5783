import type { Ticket } from '@school-timetable/api';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { Entitlements } from './billing/entitlements';
import type { Database } from './database/database';
import { supportTickets, users } from './database/schema';
import { invalid, refusal } from './refusal';
import type { Clock } from './time';

export type Tickets = {
  create: (userId: string, request: { id?: string; subject: string; message: string }) => Promise<Ticket>;
  /** Priority tickets first, then the oldest. */
  listOpen: () => Promise<(Ticket & { email: string })[]>;
  markAnswered: (id: string) => Promise<Ticket>;
};

/** So that tickets cannot fill the disk. */
const MOST_OPEN = 100;

const ticketOf = (row: typeof supportTickets.$inferSelect): Ticket => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export const createTickets = (db: Database, entitlements: Entitlements, now: Clock): Tickets => ({
  create: async (userId, { id, subject, message }) => {
    const { isPro } = await entitlements.read(userId);
    const isOpen = and(eq(supportTickets.userId, userId), eq(supportTickets.status, 'open'));
    if ((await db.$count(supportTickets, and(isOpen, id ? ne(supportTickets.id, id) : undefined))) >= MOST_OPEN) {
      throw refusal('allowanceUsed', `This account has ${MOST_OPEN} tickets that await an answer.`);
    }
    // A repeat may carry text that the user changed after a lost reply, or follow a purchase.
    const [row] = await db
      .insert(supportTickets)
      .values({ id, userId, subject, message, priority: isPro, createdAt: new Date(now()) })
      .onConflictDoUpdate({
        target: supportTickets.id,
        set: { subject, message, priority: sql`${supportTickets.priority} or ${isPro}` },
        setWhere: eq(supportTickets.userId, userId),
      })
      .returning();
    if (!row) throw invalid('id', 'is already in use');
    return ticketOf(row);
  },

  listOpen: async () => {
    const rows = await db
      .select({ ticket: supportTickets, email: users.email })
      .from(supportTickets)
      .innerJoin(users, eq(users.id, supportTickets.userId))
      .where(eq(supportTickets.status, 'open'))
      .orderBy(desc(supportTickets.priority), supportTickets.createdAt);
    return rows.map(({ ticket, email }) => ({ ...ticketOf(ticket), email }));
  },

  markAnswered: async (id) => {
    const [row] = await db
      .update(supportTickets)
      .set({ status: 'answered' })
      .where(eq(supportTickets.id, id))
      .returning();
    if (!row) throw refusal('notFound', 'There is no such ticket.', { field: 'id' });
    return ticketOf(row);
  },
});
