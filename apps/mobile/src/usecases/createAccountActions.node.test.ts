import { linkTokenOf } from '@school-timetable/api';
import { startStandIn } from '@school-timetable/server/testing';
import { afterAll, expect, test } from 'vitest';

import { createTestDevice } from '../infrastructures/testing/createTestDevice';
import { anotherDevice, enterSchool, newUser, problemFrom } from '../infrastructures/testing/samples';

const server = await startStandIn();
afterAll(server.close);

const tracesOn = (device, { email }) => [...device.values.values()].join().match(new RegExp(`Erased school|${email}`));

const statusOfSession = (token) =>
  server.call('readAccount', {}, token).then(
    () => 200,
    ({ status }) => status,
  );

test('a magic link works after a restart, on the device that asked for it', async () => {
  const email = 'link@example.org';
  const device = createTestDevice(server.url);
  await (await device.launch()).account.requestMagicLink({ email, language: 'en' });
  const token = linkTokenOf(server.lastLinkFor(email));

  const elsewhere = await createTestDevice(server.url).launch();
  expect(await problemFrom(elsewhere.account.verifyMagicLink(token))).toMatchObject({ code: 'linkOtherDevice' });
  const app = await device.launch();
  await app.account.verifyMagicLink(token);
  await app.account.setPassword('a new password');
  expect(await app.account.readDetails()).toMatchObject({ email, hasPassword: true });
});

test('a link works after its reply was lost, says that the password went, and ends the session that it replaces', async () => {
  const { app, device } = await newUser(server.url);
  const { token: replaced } = app.read().stored.profile.session;
  const { email } = (await server.signUp()).user;
  await app.account.requestMagicLink({ email, language: 'en' });
  const token = linkTokenOf(server.lastLinkFor(email));
  device.network = () => 'loseReply';
  expect(await problemFrom(app.account.verifyMagicLink(token))).toEqual({ kind: 'offline' });

  device.network = () => 'deliver';
  expect(await app.account.verifyMagicLink(token)).toEqual({ passwordDropped: true });
  expect(await app.account.readDetails()).toMatchObject({ email });
  await app.sync.now();
  await expect.poll(() => statusOfSession(replaced)).toBe(401);
});

test('signing out offline ends the session once the server is back, also after a restart', async () => {
  const { app, device } = await newUser(server.url);
  const { token } = app.read().stored.profile.session;
  device.network = () => 'loseRequest';
  await app.account.signOut();
  await app.sync.now();
  app.kill();
  expect(await statusOfSession(token)).toBe(200);

  device.network = () => 'deliver';
  await (await device.launch()).sync.now();
  await expect.poll(() => [...device.values.values()].join()).not.toContain(token);
  expect(await statusOfSession(token)).toBe(401);
});

test("signing out can remove the account's data from the device, and leaves it on the server", async () => {
  const { app, device, credentials } = await newUser(server.url);
  await app.schools.create('Erased school');
  await app.sync.now();
  await app.account.signOut({ removeData: true });
  expect(tracesOn(device, credentials)).toBeNull();
  await app.account.signIn(credentials);
  await app.sync.now();
  expect(app.read().schools).toMatchObject([{ name: 'Erased school' }]);
});

test('another account on the device neither sees nor uploads the unsent work of the first', async () => {
  const { app, device, credentials } = await newUser(server.url);
  await enterSchool(app);
  const { pending } = app.read();
  device.network = () => 'loseRequest';
  await app.account.signOut();
  device.network = () => 'deliver';

  await app.account.signIn((await newUser(server.url, 'free')).credentials);
  expect(app.read().entitlement.isPro).toBe(false);
  await app.sync.now();
  expect(app.read()).toMatchObject({ schools: [], pending: 0 });
  await app.account.signIn(credentials);
  expect(app.read().pending).toBe(pending);
});

test("deleting the account erases its data and no other account's, and needs the server", async () => {
  const { app, device, credentials } = await newUser(server.url);
  await app.schools.create('Kept school');
  const leaving = (await newUser(server.url)).credentials;
  await app.account.signIn(leaving);
  await app.schools.create('Erased school');

  device.network = () => 'loseRequest';
  expect(await problemFrom(app.account.deleteAccount())).toEqual({ kind: 'offline' });
  expect(app.read().schools).toHaveLength(1);
  device.network = () => 'deliver';
  await app.account.deleteAccount();

  expect([...device.values.values()].join()).not.toMatch(new RegExp(`Erased school|${leaving.email}`));
  expect(await problemFrom(app.account.signIn(leaving))).toMatchObject({ code: 'wrongCredentials' });
  await app.account.signIn(credentials);
  expect(app.read().schools).toMatchObject([{ name: 'Kept school' }]);
});

test.each([
  ['the next sync', (app) => app.sync.now()],
  ['a second try', (app) => app.account.deleteAccount()],
  ['signing out', (app) => app.account.signOut()],
])('when the reply to deleting the account is lost, %s erases the device', async (_, goOn) => {
  const { app, device, credentials } = await newUser(server.url);
  await app.schools.create('Erased school');
  device.network = () => 'loseReply';
  expect(await problemFrom(app.account.deleteAccount())).toEqual({ kind: 'offline' });

  device.network = () => 'deliver';
  await goOn(await device.launch());
  await expect.poll(() => tracesOn(device, credentials)).toBeNull();
});

test("an account's other devices erase their copies when they hear that it was deleted", async () => {
  const { app, credentials } = await newUser(server.url);
  await app.schools.create('Erased school');
  await app.sync.now();
  const other = await anotherDevice(server.url, credentials);
  await app.account.deleteAccount();
  await other.app.sync.now();
  expect(tracesOn(other.device, credentials)).toBeNull();
  expect(other.app.read()).toMatchObject({ schools: [], syncPhase: 'idle' });
});

test('a slow reply about the entitlement does not undo a purchase', async () => {
  const { app, device } = await newUser(server.url, 'free');
  device.network = async (request) => {
    if (request !== 'GET /entitlement') return 'deliver';
    const { email } = app.read().stored.profile.session.user;
    await app.account.verifyReceipt({ store: 'local', plan: 'year' });
    // The server now answers as it would have before the purchase.
    await server.setEntitlement(email, null);
    return 'deliver';
  };
  await app.sync.now();
  expect(app.read().entitlement.isPro).toBe(true);
});
