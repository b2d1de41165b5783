import { cachedByIdentity } from '@school-timetable/timetable';
import * as z from 'zod';

export const uuidSchema = z.guid('must be a UUID').toLowerCase();

/** Any ISO 8601 time with a zone, given back in UTC with milliseconds, so that stamps compare as plain strings. */
export const stampSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'must be a time such as 2030-09-01T08:00:00.000Z' })
  .overwrite((stamp) => new Date(stamp).toISOString())
  .regex(/^\d{4}-/, 'must be in the years 0000 to 9999');

/** Names one state of a record or an account. The server gives it, and it only rises; 0 is before any write. */
export const revisionSchema = z.int().min(0);

const LAST_STAMP = Date.parse('9999-12-31T23:59:59.999Z');

/** The stamp for an edit: now, or just after the record that it replaces when the clock is behind. */
export const stampAfter = (replaced: string | null | undefined, now: number): string =>
  new Date(replaced ? Math.min(Math.max(now, Date.parse(replaced) + 1), LAST_STAMP) : now).toISOString();

/** Compiling a schema takes a few milliseconds, and makes it several times as fast. */
const WORTH_COMPILING = 500;
const compiled = cachedByIdentity((schema: z.ZodType) => z.compile(schema));

/** A list that stops at its first bad item. `z.array` reports them all, which takes seconds when they are millions. */
export const longListOf = <Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[], z.input<Item>[]> =>
  z.custom<z.input<Item>[]>(Array.isArray, 'must be a list').transform((items, context) => {
    const parsed: z.output<Item>[] = [];
    const schema = items.length < WORTH_COMPILING ? item : (compiled(item) as Item);
    for (const each of items) {
      const result = schema.safeParse(each);
      if (!result.success) {
        const { path, message } = result.error.issues[0]!;
        context.addIssue({ code: 'custom', path: [parsed.length, ...path], message });
        return z.NEVER;
      }
      parsed.push(result.data);
    }
    return parsed;
  });
