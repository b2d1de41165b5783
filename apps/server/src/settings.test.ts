import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { readSettings } from './settings';
import { scratchFolder } from './testing/suite';

const fileWith = (text) => {
  const file = path.join(scratchFolder(), 'key');
  writeFileSync(file, text);
  return file;
};

test('empty settings count as absent', () => {
  expect(readSettings({ SMTP_URL: '', DATABASE_URL: ' ' })).toEqual({ host: '0.0.0.0' });
});

test("the stores' keys are read from their files", () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const pem = privateKey.export({ type: 'pkcs8', format: 'pem' });
  const { apple, google } = readSettings({
    APPLE_BUNDLE_ID: 'org.example.ios',
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'key',
    APPLE_KEY_FILE: fileWith(pem),
    GOOGLE_PACKAGE_NAME: 'org.example.android',
    GOOGLE_KEY_FILE: fileWith(JSON.stringify({ client_email: 'service@example.org', private_key: pem })),
  });
  expect(apple).toMatchObject({ bundleId: 'org.example.ios', issuerId: 'issuer', keyId: 'key' });
  expect(google).toMatchObject({ packageName: 'org.example.android', clientEmail: 'service@example.org' });
  expect([apple, google].map((store) => store.privateKey.equals(privateKey))).toEqual([true, true]);
});

test('a slip is named, and no secret is quoted', () => {
  const mail = { SMTP_URL: 'smtps://mail.example.org', MAIL_FROM: 'a@example.org' };
  expect(() => readSettings(mail)).toThrow(/^Set PUBLIC_URL too/);
  expect(() => readSettings({ ...mail, PUBLIC_URL: 'example.org' })).toThrow(/^PUBLIC_URL must be an address/);
  expect(() => readSettings({ OPERATOR_TOKEN: 'short' })).toThrow(/^OPERATOR_TOKEN must be at least 24/);
  expect(() => readSettings({ GOOGLE_PACKAGE_NAME: 'a.b', GOOGLE_KEY_FILE: fileWith('secret') })).toThrow(
    /^GOOGLE_KEY_FILE must be the path of a readable JSON key of a service account\.$/,
  );
});
