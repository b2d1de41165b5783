import { buildSchool } from '@school-timetable/timetable/testing';

import {
  button,
  enterSchool,
  expect,
  field,
  goPro,
  heading,
  openSection,
  seedSchool,
  shown,
  signIn,
  test,
} from '../harness';

const SCHOOL = buildSchool({ week: { name: 'Hill School' }, rows: [['7A', 'Maths', 'Teacher 1', 2]] });

const openSettings = async (page, account) => {
  await signIn(page, account);
  await openSection(page, 'Settings');
};

/** Every key and value that the browser stores for the app. */
const storedText = async (context) => JSON.stringify(await context.storageState({ indexedDB: true }));

test('deleting the account erases it from the server and the device', async ({ page, context, account }) => {
  await enterSchool(page, account, await seedSchool(account, SCHOOL));
  await openSection(page, 'Settings');
  expect(await storedText(context)).toContain('Hill School');
  const remove = async () => {
    await button(page, 'Delete account and data').click();
    await button(page, 'Delete everything').click();
  };

  await context.setOffline(true);
  await remove();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  expect(await storedText(context)).toContain('Hill School');

  await context.setOffline(false);
  await remove();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(account.call('login', account)).rejects.toThrow('401');
  const left = await storedText(context);
  for (const trace of ['Hill School', 'Teacher 1', account.email, account.id]) expect(left).not.toContain(trace);
});

test('signing out warns about unsynced edits, which are sent at the next sign-in', async ({
  page,
  context,
  account,
}) => {
  const school = await seedSchool(account, SCHOOL);
  await enterSchool(page, account, school);
  await context.setOffline(true);
  await button(page, 'Classes: 1').click();
  await button(page, 'Edit 7A').click();
  await field(page, 'Name').fill('7B');
  await button(page, 'Save').click();
  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog', { name: '1 change has not synced' }), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await context.setOffline(false);
  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  await expect.poll(() => school.stored('class')).toMatchObject([{ name: '7B' }]);
});

test("signing out can remove the account's data from the device", async ({ page, context, account }) => {
  await enterSchool(page, account, await seedSchool(account, SCHOOL));
  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and remove data').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedText(context)).not.toMatch(new RegExp(`Hill School|${account.id}`));
});

test('a new password is checked, saved, and signs in', async ({ page, account }) => {
  await openSettings(page, account);
  await expect(shown(page, account.email).last()).toBeVisible();
  await button(page, 'Change password').click();
  await field(page, 'New password').fill('short');
  await button(page, 'Save').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'New password').fill('a longer password');
  await expect(field(page, 'New password')).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(field(page, 'New password')).not.toHaveAttribute('type', 'password');
  await button(page, 'Save').click();
  await expect(shown(page, 'Your new password is saved.')).toBeVisible();

  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, { ...account, password: 'a longer password' });
});

test('the chosen language holds after a restart', async ({ page, account }) => {
  await openSettings(page, account);
  await button(page, /^Language/).click();
  await button(page, 'Français').click();
  await expect(heading(page, 'Réglages')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Établissements')).toBeVisible();
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('the app starts in French', async ({ page }) => {
    await page.goto('/');
    await expect(button(page, 'Se connecter')).toBeVisible();
  });
});

test('priority support needs Pro', async ({ page, account }) => {
  await openSettings(page, account);
  await button(page, /^Priority support/).click();
  await expect(heading(page, 'Priority support comes with Pro')).toBeVisible();
});

test('the support form keeps its text when sending fails, and files one priority ticket', async ({ page, account }) => {
  const tickets = [];
  await page.route('**/support-tickets', async (route) => {
    const response = await route.fetch();
    tickets.push(await response.json());
    await (tickets.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  await goPro(account);
  await openSettings(page, account);
  await button(page, 'Priority support').click();
  await field(page, 'Subject').fill('Rooms');
  await field(page, 'Message').fill('Two lines\nof text');
  await button(page, 'Send').click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Two lines\nof text');

  await button(page, 'Send').click();
  await expect(shown(page, 'Your message was sent with priority')).toBeVisible();
  expect(tickets[1]).toMatchObject({
    id: tickets[0].id,
    subject: 'Rooms',
    message: 'Two lines\nof text',
    priority: true,
  });
});
