import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as z from 'zod';

import type { MailSettings } from './accounts/linkMail';
import type { AppleSettings } from './billing/appStore';
import type { GoogleSettings } from './billing/googlePlay';

export type Environment = Record<string, string | undefined>;

export type Settings = {
  host: string;
  databaseUrl?: string;
  operatorToken?: string;
  trustedProxies?: string;
  mail?: MailSettings;
  apple?: AppleSettings;
  google?: GoogleSettings;
};

/** A setting that names a file. The parser's own error is left out, because it may quote the key. */
const fileOf = <Content>(kind: string, parse: (text: string) => Content) =>
  z.string().transform((file, context) => {
    try {
      return parse(readFileSync(file, 'utf8'));
    } catch {
      context.addIssue({ code: 'custom', message: `must be the path of a readable ${kind}` });
      return z.NEVER;
    }
  });

const serviceAccountOf = (text: string): { clientEmail: string; privateKey: KeyObject } => {
  const account = z.object({ client_email: z.string(), private_key: z.string() }).parse(JSON.parse(text));
  return { clientEmail: account.client_email, privateKey: createPrivateKey(account.private_key) };
};

const mailSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an address such as smtps://user:password@mail.example.org' }),
  MAIL_FROM: z.string().includes('@', "must be the sender's e-mail address"),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an address such as https://timetable.example.org' }),
});

const appleSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_KEY_FILE: fileOf('.p8 key', createPrivateKey),
});

const googleSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_KEY_FILE: fileOf('JSON key of a service account', serviceAccountOf),
});

const operatorSchema = z.object({
  OPERATOR_TOKEN: z.string().regex(/^\S{24,}$/, 'must be at least 24 characters, with no space'),
});

export const readSettings = (environment: Environment): Settings => {
  const valueOf = (name: string): string | undefined => environment[name]?.trim() || undefined;

  /** A feature's settings are all there or all absent, so that a slip shows at start-up. */
  const group = <Schema extends z.ZodObject>(schema: Schema): z.output<Schema> | undefined => {
    const names = Object.keys(schema.shape);
    const missing = names.filter((name) => !valueOf(name));
    if (missing.length === names.length) return undefined;
    if (missing.length > 0) throw new Error(`Set ${missing.join(' and ')} too, or none of ${names.join(', ')}.`);
    const result = schema.safeParse(Object.fromEntries(names.map((name) => [name, valueOf(name)])));
    if (result.success) return result.data;
    throw new Error(result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(' '));
  };

  const mail = group(mailSchema);
  const apple = group(appleSchema);
  const google = group(googleSchema);
  return {
    host: valueOf('LISTEN_HOST') ?? '0.0.0.0',
    databaseUrl: valueOf('DATABASE_URL'),
    trustedProxies: valueOf('TRUSTED_PROXIES'),
    operatorToken: group(operatorSchema)?.OPERATOR_TOKEN,
    mail: mail && { smtpUrl: mail.SMTP_URL, from: mail.MAIL_FROM, publicUrl: mail.PUBLIC_URL },
    apple: apple && {
      bundleId: apple.APPLE_BUNDLE_ID,
      issuerId: apple.APPLE_ISSUER_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_KEY_FILE,
    },
    google: google && { packageName: google.GOOGLE_PACKAGE_NAME, ...google.GOOGLE_KEY_FILE },
  };
};
