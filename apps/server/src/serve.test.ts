import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import { linkTokenOf } from '@school-timetable/api';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, inject, onTestFinished, test } from 'vitest';

import { serve } from './serve';
import { createTestClient, newEmail } from './testing';
import { scratchFolder, startTestServer } from './testing/suite';

const dataDir = mkdtempSync(path.join(tmpdir(), 'timetable-serve-'));
afterAll(() => rmSync(dataDir, { recursive: true, force: true }));

const start = async ({ environment = {}, ...options }) => {
  const logged = [];
  const { url, close } = await serve({
    local: false,
    port: 0,
    dataDir,
    log: (line) => logged.push(line),
    environment: { LISTEN_HOST: '127.0.0.1', DATABASE_URL: inject('postgresUrl'), ...environment },
    ...options,
  });
  onTestFinished(close);
  return { url, logged, ...createTestClient(url) };
};

test('local mode stays on loopback, prints links, takes test receipts and serves the app', async () => {
  const folder = scratchFolder();
  const webRoot = path.join(folder, 'web');
  mkdirSync(webRoot);
  writeFileSync(path.join(webRoot, 'index.html'), 'the app');
  writeFileSync(path.join(webRoot, 'app.js'), 'the script');
  writeFileSync(path.join(folder, 'outside.txt'), 'private');
  const server = await start({ local: true, webRoot, environment: { LISTEN_HOST: '0.0.0.0' } });
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);
  expect(await server.call('health', {})).toEqual({ status: 'ok', testReceipts: true, magicLinks: true });

  const email = newEmail();
  const { deviceKey } = await server.call('requestMagicLink', { email });
  expect(server.logged).toEqual([expect.stringContaining(`${email}: ${server.url}/auth/link?`)]);
  const { token } = await server.call('verifyMagicLink', { token: linkTokenOf(server.logged[0]), deviceKey });
  expect((await server.call('verifyReceipt', { store: 'local', plan: 'month' }, token)).isPro).toBe(true);

  const get = (address, accept = '*/*') => fetch(server.url + address, { headers: { accept } });
  expect(await (await get('/')).text()).toBe('the app');
  expect(await (await get('/app.js')).text()).toBe('the script');
  const handOver = await get('/sign-in?token=t', 'text/html');
  expect([handOver.status, await handOver.text()]).toEqual([200, 'the app']);
  expect((await get('/missing.js')).status).toBe(404);
  for (const address of ['/..%2foutside.txt', '/%00']) expect([400, 404]).toContain((await get(address)).status);
});

test('otherwise, what lacks its settings says so', async () => {
  const server = await start({});
  expect(await server.call('health', {})).toEqual({ status: 'ok', testReceipts: false, magicLinks: false });
  await expect(server.call('requestMagicLink', { email: newEmail() })).rejects.toMatchObject({
    code: 'notConfigured',
    message: expect.stringContaining('SMTP_URL'),
  });
  const { token } = await server.signUp();
  await expect(server.call('verifyReceipt', { store: 'local', plan: 'year' }, token)).rejects.toMatchObject({
    status: 403,
  });
});

test('a magic link goes out by SMTP, at the public address, and never into the log', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Refused')),
    onData: async (stream, { envelope }, done) => {
      received.push({ envelope, mail: await PostalMime.parse(await buffer(stream)) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const server = await start({
    environment: {
      SMTP_URL: `smtp://sender:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'School Timetable <timetable@example.org>',
      PUBLIC_URL: 'https://timetable.example.org/',
    },
  });
  const email = newEmail();
  const { deviceKey } = await server.call('requestMagicLink', { email, language: 'fr' });
  const [{ envelope, mail }] = received;
  expect(envelope).toMatchObject({ mailFrom: { address: 'timetable@example.org' }, rcptTo: [{ address: email }] });
  expect(mail.subject).toBe('Connexion à Emploi du temps');
  expect(mail.text).toContain('\nhttps://timetable.example.org/auth/link?language=fr&token=');
  const session = await server.call('verifyMagicLink', { token: linkTokenOf(mail.text), deviceKey });
  expect(session.user.email).toBe(email);
  expect(server.logged).toEqual([]);

  await new Promise((resolve) => smtp.close(resolve));
  await expect(server.call('requestMagicLink', { email })).rejects.toMatchObject({ status: 503, code: 'mailFailed' });
  expect(server.logged).toEqual([expect.not.stringMatching(/token|p@ss|p%40ss/)]);
});

test('a port that is taken is named, and the data folder is let go', async () => {
  const port = Number(new URL((await startTestServer()).url).port);
  await expect(start({ port })).rejects.toThrow(`Port ${port} is in use.`);
  await start({});
});
