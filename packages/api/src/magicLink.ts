import * as z from 'zod';

import { emailSchema } from './account';

export const MAGIC_LINK_MINUTES = 15;

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const deviceKeySchema = z.string('must be the key that came with the request for a link').regex(/^[\w-]{43}$/);

export const linkRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).default('en'),
  /** The key from an earlier request. Sending it keeps this device's earlier links working. */
  deviceKey: deviceKeySchema.optional(),
});

/** Where a magic link's page sends its token: the phone app, or the web build at the server's root. */
export const handOverUrls = (token: string): { phone: string; web: string } => ({
  phone: `schooltimetable://sign-in?token=${token}`,
  web: `/sign-in?token=${token}`,
});

/** The token in a magic link, or in either address that its page hands over to. */
export const linkTokenOf = (url: string): string | undefined => /[?&]token=([\w-]+)/.exec(url)?.[1];
