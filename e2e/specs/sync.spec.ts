import { unpackLessons } from '@school-timetable/api';
import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';

import {
  button,
  cell,
  createAccount,
  enterSchool,
  expect,
  field,
  heading,
  openSection,
  seedSchool,
  shown,
  signIn,
  test,
} from '../harness';

const OFFLINE = 'Offline – changes will sync';
const SCHOOL = buildSchool({ rows: [1, 2, 3, 4].map((n) => ['7A', `Subject ${n}`, `Teacher ${n}`, 2]) });

const showTeachers = (page) => button(page, /^Teachers: /).click();
const openTeachers = async (page, account, school) => {
  await enterSchool(page, account, school);
  await showTeachers(page);
};
const rename = async (page, from, to) => {
  await button(page, `Edit ${from}`).click();
  await field(page, 'Name').fill(to);
  await button(page, 'Save').click();
  await button(page, `Edit ${to}`).waitFor();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};
const remove = async (page, name) => {
  await button(page, `Edit ${name}`).click();
  await button(page, 'Delete').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};
/** Sorted, because a list recycles its rows in any order. */
const listed = (page) => button(page, /^Edit /).evaluateAll((rows) => rows.map((row) => row.ariaLabel.slice(5)).sort());
const onServer = async (school) => (await school.stored('teacher')).map(({ name }) => name).sort();

/** The app's own files still load, as they would from a phone's disk. */
const cutOffApi = (context) =>
  context.route('**', (route) => (route.request().resourceType() === 'fetch' ? route.abort() : route.continue()));
const comeToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));

test('acceptance 11: an edit made offline reaches the database on reconnecting, and the banner clears', async ({
  page,
  context,
  account,
}) => {
  const school = await seedSchool(account, SCHOOL);
  await openTeachers(page, account, school);

  await context.setOffline(true);
  await rename(page, 'Teacher 1', 'Teacher 5');
  await expect(shown(page, OFFLINE)).toBeVisible();
  await expect(shown(page, 'Waiting to sync')).toBeVisible();
  expect(await onServer(school)).not.toContain('Teacher 5');

  await context.setOffline(false);
  await expect(shown(page, OFFLINE)).toHaveCount(0);
  expect(await onServer(school)).toEqual(['Teacher 2', 'Teacher 3', 'Teacher 4', 'Teacher 5']);
  await expect(shown(page, 'Waiting to sync')).toHaveCount(0);
});

test('the app closes and reopens read-write while the API is unreachable', async ({ page, context, account }) => {
  const school = await seedSchool(account, SCHOOL);
  await openTeachers(page, account, school);
  await cutOffApi(context);
  await rename(page, 'Teacher 1', 'Teacher 5');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(shown(reopened, OFFLINE)).toBeVisible();
  await showTeachers(reopened);
  await remove(reopened, 'Teacher 2');
  expect(await listed(reopened)).toEqual(['Teacher 3', 'Teacher 4', 'Teacher 5']);

  // Nothing tells the app, so only its own retries can find the server again.
  await context.unrouteAll();
  await expect(shown(reopened, OFFLINE)).toHaveCount(0, { timeout: 70_000 });
  expect(await onServer(school)).toEqual(['Teacher 3', 'Teacher 4', 'Teacher 5']);
});

test('two devices edit and delete the same records, and end up equal', async ({ page: first, newDevice, account }) => {
  const school = await seedSchool(account, SCHOOL);
  const second = await newDevice();
  for (const page of [first, second]) {
    await openTeachers(page, account, school);
    await page.context().setOffline(true);
  }

  await rename(first, 'Teacher 1', 'Older edit');
  await rename(second, 'Teacher 1', 'Newer edit');
  await rename(second, 'Teacher 2', 'Edited, then deleted');
  await remove(first, 'Teacher 2');
  await remove(second, 'Teacher 3');
  await rename(first, 'Teacher 3', 'Deleted, then edited');
  await remove(first, 'Teacher 4');
  await remove(second, 'Teacher 4');

  for (const page of [second, first]) {
    await expect(shown(page, OFFLINE)).toBeVisible();
    await page.context().setOffline(false);
    await expect(shown(page, OFFLINE)).toHaveCount(0);
  }
  await comeToForeground(second);

  const expected = ['Deleted, then edited', 'Newer edit'];
  expect(await onServer(school)).toEqual(expected);
  for (const page of [first, second]) await expect.poll(() => listed(page)).toEqual(expected);

  await expect(shown(first, 'Clashed with another device')).toHaveCount(1);
  await button(first, 'Edit Newer edit').click();
  await expect(shown(first.getByRole('dialog'), '(name: Older edit) was replaced')).toBeVisible();
  await button(first, 'Restore').click();
  await expect(first.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => onServer(school)).toEqual(['Deleted, then edited', 'Older edit']);

  await openSection(second, 'Dashboard');
  await expect(shown(second, 'You deleted “Deleted, then edited”')).toBeVisible();
  await button(second, 'Delete again').click();
  await button(second.getByRole('alertdialog'), 'Delete again').click();
  await expect.poll(() => onServer(school)).toEqual(['Older edit']);
  expect(await school.stored('requirement')).toHaveLength(1);
});

test('lessons that lost to another device are restored after a question', async ({ page, newDevice, account }) => {
  const school = await seedSchool(account, SCHOOL);
  await school.addVersion([1, 2].map((period) => buildLesson(SCHOOL, `q${period}`, 0, period)));
  const storedPeriods = async () =>
    unpackLessons((await school.stored('version'))[0].lessons).map(({ period }) => period);
  const other = await newDevice();
  for (const each of [page, other]) {
    await enterSchool(each, account, school);
    await button(each, 'View timetable').click();
  }
  await page.context().setOffline(true);
  for (const [each, period] of [
    [page, 2],
    [other, 1],
  ]) {
    await cell(each, 'Monday', period).click();
    await button(each, 'Remove').click();
    await button(each, /Edited$/).waitFor();
  }
  await expect.poll(storedPeriods).toEqual([2]);

  await page.context().setOffline(false);
  await expect(shown(page, 'Your change to “Version 1” (lessons) was replaced')).toBeVisible();
  await button(page, 'Restore').click();
  await button(page.getByRole('alertdialog', { name: 'Restore these lessons?' }), 'Restore').click();
  await expect.poll(storedPeriods).toEqual([1]);
  await expect(cell(page, 'Monday', 1)).toHaveAccessibleName(/Subject 2/);
});

test('a failed first sync says so, and a 500 is not called offline', async ({ page, account }) => {
  const school = await seedSchool(account, SCHOOL);
  await page.route('**/entitlement', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await signIn(page, account);
  await expect(shown(page, 'Your schools could not be loaded yet')).toBeVisible();
  await expect(shown(page, 'The server has a problem')).toBeVisible();
  await expect(shown(page, 'Create your first school')).toHaveCount(0);

  await page.unrouteAll();
  await expect(button(page, /slots/)).toContainText(school.name, { timeout: 70_000 });
});

test('a 401 leads to Sign-in, and the queued edits are sent afterwards', async ({ page, context, account }) => {
  const school = await seedSchool(account, SCHOOL);
  await openTeachers(page, account, school);
  await context.setOffline(true);
  await rename(page, 'Teacher 1', 'Teacher 5');

  // A new password ends the sessions of the account's other devices.
  const password = 'another password';
  await account.call('setPassword', { password });
  await context.setOffline(false);
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(account.email);
  expect(await onServer(school)).not.toContain('Teacher 5');

  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect.poll(() => onServer(school)).toContain('Teacher 5');
});

test('a second account on the device neither sees nor uploads the edits of the first', async ({
  page,
  context,
  account,
  server,
}) => {
  const signOut = async () => {
    await openSection(page, 'Settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('alertdialog'), 'Sign out').click();
  };
  const school = await seedSchool(account, SCHOOL);
  await openTeachers(page, account, school);
  await context.setOffline(true);
  await rename(page, 'Teacher 1', 'Teacher 5');
  await signOut();
  await field(page, 'E-mail').waitFor();
  await context.setOffline(false);

  const other = await createAccount(server.url);
  await signIn(page, other);
  await expect(shown(page, 'Create your first school')).toBeVisible();
  await signOut();
  await field(page, 'E-mail').waitFor();
  expect((await other.call('listSchools', {})).schools).toEqual([]);
  expect(await onServer(school)).not.toContain('Teacher 5');

  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  await expect.poll(() => onServer(school)).toContain('Teacher 5');
});

test('two tabs show and keep each other’s offline edits', async ({ page, context, account }) => {
  const school = await seedSchool(account, SCHOOL);
  await openTeachers(page, account, school);
  await cutOffApi(context);
  const tab = await context.newPage();
  await tab.goto('/');
  await showTeachers(tab);

  await Promise.all([rename(page, 'Teacher 1', 'Teacher 5'), rename(tab, 'Teacher 2', 'Teacher 6')]);
  const expected = ['Teacher 3', 'Teacher 4', 'Teacher 5', 'Teacher 6'];
  for (const each of [page, tab]) await expect.poll(() => listed(each)).toEqual(expected);

  await tab.close();
  await context.unrouteAll();
  await page.reload();
  await expect.poll(() => onServer(school)).toEqual(expected);
});

test('a save that storage refuses says so, and keeps what was typed', async ({ page, account }) => {
  const school = await seedSchool(account, SCHOOL);
  await openTeachers(page, account, school);
  const restoreStorage = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });

  await button(page, 'Edit Teacher 1').click();
  await field(page, 'Name').fill('Teacher 5');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/space/);
  await expect(field(page, 'Name')).toHaveValue('Teacher 5');

  await restoreStorage.evaluate((restore) => restore());
  await button(page, 'Save').click();
  await expect.poll(() => onServer(school)).toContain('Teacher 5');
});

test('a school that another device deletes closes, and its unsent work is offered back', async ({
  page,
  context,
  account,
}) => {
  const school = await seedSchool(account, SCHOOL);
  await openTeachers(page, account, school);
  await context.setOffline(true);
  await rename(page, 'Teacher 1', 'Teacher 5');
  await account.call('deleteRecord', { type: 'school', id: school.id });
  await context.setOffline(false);
  await expect(heading(page, 'Schools')).toBeVisible();
  await expect(shown(page, 'was deleted on another device, along with your unsent work')).toBeVisible();

  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, 'Sign out and remove data').click();
  await button(page.getByRole('alertdialog', { name: 'Lose the change that only this device has?' }), 'Cancel').click();

  await openSection(page, 'Schools');
  await button(page, 'Restore').click();
  await expect.poll(() => onServer(school)).toEqual(['Teacher 2', 'Teacher 3', 'Teacher 4', 'Teacher 5']);
});
