import * as z from 'zod';

import { errorSchema } from './errors';
import { longListOf, revisionSchema, stampSchema, uuidSchema } from './fields';
import { SYNCED_TYPES } from './records';

/** In one call. */
export const MAX_WRITES = 5000;
export const MAX_WRITE_BYTES = 10_000_000;

const writeSchema = z.object({
  type: z.enum(SYNCED_TYPES),
  id: uuidSchema,
  /** When the user made the change; now if left out. */
  updatedAt: stampSchema.optional(),
  /** The record's own fields, or null to delete it. */
  record: z
    .custom<object>((record) => typeof record === 'object' && !Array.isArray(record), 'must be an object or null')
    .nullable(),
  /** The revision of the record that this builds on, or 0 for a new one. Without it, the later stamp wins. */
  base: revisionSchema.optional(),
  /** Writes of one group stand or fall together. */
  group: z.string().max(80).optional(),
  /** With a deletion: the version's own `unlockedAt`, for an unlock that the server has not seen. */
  unlockedAt: stampSchema.nullish(),
});
export type Write = z.output<typeof writeSchema>;

export const writesSchema = z
  .custom<z.input<typeof writeSchema>[]>(
    (writes) => Array.isArray(writes) && writes.length <= MAX_WRITES,
    `must be a list of at most ${MAX_WRITES} writes`,
  )
  .pipe(longListOf(writeSchema));

export const writeResultSchema = z.union([
  z.object({ revision: revisionSchema, updatedAt: stampSchema }),
  /** A later server may have codes that this release does not know. */
  z.object({ error: errorSchema.extend({ code: errorSchema.shape.code.catch('invalid') }) }),
]);
export type WriteResult = z.output<typeof writeResultSchema>;
