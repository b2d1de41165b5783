import { linkTokenOf } from '@school-timetable/api';
import { expect, test } from 'vitest';

import { newEmail, TEST_PASSWORD } from '../testing';
import { scratchFolder, startTestServer } from '../testing/suite';
import { MINUTE } from '../time';

const askForLink = async (server, email, more = {}) => {
  const { deviceKey } = await server.call('requestMagicLink', { email, ...more });
  const url = server.lastLinkFor(email);
  return { url, deviceKey, token: linkTokenOf(url) };
};

test('a link makes an account, once, however often its page is opened', async () => {
  const server = await startTestServer({ webRoot: scratchFolder() });
  const email = newEmail();
  const link = await askForLink(server, email.toUpperCase());
  await fetch(link.url, { method: 'HEAD' });
  const page = await fetch(link.url);
  expect(page.headers.get('referrer-policy')).toBe('no-referrer');
  expect([...(await page.text()).matchAll(/href="(.*?)"/g)].map((match) => match[1])).toEqual([
    `schooltimetable://sign-in?token=${link.token}`,
    `/sign-in?token=${link.token}`,
  ]);

  const { token, passwordDropped } = await server.call('verifyMagicLink', link);
  expect(passwordDropped).toBe(false);
  expect(await server.call('readAccount', {}, token)).toMatchObject({ email, hasPassword: false });
  await expect(server.call('verifyMagicLink', link)).rejects.toMatchObject({ code: 'linkInvalid' });
});

test('after lost replies, the device that asked can use the link again, and one session results', async () => {
  const server = await startTestServer();
  const link = await askForLink(server, (await server.signUp()).user.email);
  const replies = await Promise.all([1, 2, 3].map(() => server.call('verifyMagicLink', link)));
  expect(replies.map(({ passwordDropped }) => passwordDropped)).toEqual([true, true, true]);
  const elsewhere = server.call('verifyMagicLink', { ...link, deviceKey: 'k'.repeat(43) });
  await expect(elsewhere).rejects.toMatchObject({ code: 'linkInvalid' });

  const uses = await Promise.allSettled(replies.map(({ token }) => server.call('readAccount', {}, token)));
  expect(uses.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 401, 401]);
});

test('the page is in the language asked for, offers only what exists, and repeats no other text', async () => {
  const server = await startTestServer();
  const { url } = await askForLink(server, newEmail(), { language: 'fr' });
  const page = await (await fetch(url)).text();
  expect(page).toContain('Ouvrir l’application');
  expect(page).toContain('Emploi du temps');
  expect(page).not.toMatch(/href="\/sign-in|School Timetable/);
  expect((await fetch(`${url}"><b>`)).status).toBe(400);
});

test('a link works only on the device that asked, and another device does not use it up', async () => {
  const server = await startTestServer();
  const email = newEmail();
  const link = await askForLink(server, email);
  const { deviceKey } = await askForLink(server, email);
  await expect(server.call('verifyMagicLink', { ...link, deviceKey })).rejects.toMatchObject({
    code: 'linkOtherDevice',
  });
  expect((await server.call('verifyMagicLink', link)).user.email).toBe(email);
});

test('asking again with the same key keeps the earlier link working, for 15 minutes', async () => {
  const server = await startTestServer();
  const email = newEmail();
  const first = await askForLink(server, email);
  const second = await askForLink(server, email, { deviceKey: first.deviceKey });
  server.passTime(14 * MINUTE);
  await server.call('verifyMagicLink', { token: first.token, deviceKey: second.deviceKey });
  server.passTime(MINUTE);
  await expect(server.call('verifyMagicLink', second)).rejects.toMatchObject({ status: 400, code: 'linkInvalid' });
});

test('the first proof of an address drops the password and sessions from before, and later ones do not', async () => {
  const server = await startTestServer();
  const claimant = await server.signUp();
  const { email } = claimant.user;
  const login = (password) => server.call('login', { email, password });

  const owner = await server.call('verifyMagicLink', await askForLink(server, email));
  await expect(server.call('readAccount', {}, claimant.token)).rejects.toMatchObject({ status: 401 });
  await expect(login(TEST_PASSWORD)).rejects.toMatchObject({ status: 401 });

  await server.call('setPassword', { password: 'set by the owner' }, owner.token);
  const later = await server.call('verifyMagicLink', await askForLink(server, email));
  expect([owner.passwordDropped, later.passwordDropped]).toEqual([true, false]);
  await server.call('readAccount', {}, owner.token);
  expect((await login('set by the owner')).user).toEqual(claimant.user);
});

test('a sign-in or new password that is under way does not outlive the first proof', async () => {
  const server = await startTestServer({ passwordCost: { N: 2 ** 15, r: 8, p: 1 } });
  const claimant = await server.signUp();
  const { email } = claimant.user;
  const link = await askForLink(server, email);
  const [login, , proof] = await Promise.allSettled([
    server.call('login', { email, password: TEST_PASSWORD }),
    server.call('setPassword', { password: 'set by the claimant' }, claimant.token),
    server.call('verifyMagicLink', link),
  ]);
  await expect(server.call('readAccount', {}, login.value?.token)).rejects.toMatchObject({ status: 401 });
  expect(await server.call('readAccount', {}, proof.value.token)).toMatchObject({ hasPassword: false });
});
