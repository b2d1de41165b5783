import * as z from 'zod';

import { stampSchema, uuidSchema } from './fields';

const text = (longest: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(1)
    .max(longest)
    .refine((value) => !value.includes('\0'), 'must not hold a NUL character');

export const ticketRequestSchema = z.object({
  /** Made by the device, so that sending again after a lost reply files one ticket. */
  id: uuidSchema.optional(),
  subject: text(120),
  message: text(10_000),
});

export const ticketSchema = z.object({
  id: uuidSchema,
  userId: uuidSchema,
  subject: z.string(),
  message: z.string(),
  priority: z.boolean(),
  createdAt: stampSchema,
  status: z.enum(['open', 'answered']),
});
export type Ticket = z.output<typeof ticketSchema>;
