import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serve } from '@school-timetable/server';
import { buildLesson, buildSchool, madeUpSchool } from '@school-timetable/timetable/testing';

import {
  button,
  createAccount,
  enterSchool,
  expect,
  field,
  goPro,
  openSection,
  seedSchool,
  shown,
  test,
} from '../harness';
import { WEB_FOLDER } from '../harness/folders';

const SCHOOL = buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 4]] });

const typeName = async (page, from, to) => {
  await button(page, `Edit ${from}`).click();
  await field(page, 'Name').fill(to);
};
const startRenaming = async (page, account) => {
  const school = await seedSchool(account, SCHOOL);
  await enterSchool(page, account, school);
  await button(page, /^Teachers: /).click();
  await typeName(page, 'Teacher 1', 'Teacher 2');
  return school;
};
const save = async (page) => {
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};
const teachersOn = async (school) => (await school.stored('teacher')).map(({ name }) => name);
const syncNow = (page) => page.evaluate(() => window.dispatchEvent(new Event('online')));
const closeAndReopen = async (page) => {
  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto('/');
  return reopened;
};
const storedText = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('closed in the middle of a save, the app has all of it or none', async ({ page, account }) => {
  const school = await startRenaming(page, account);
  await button(page, 'Delete').click();
  // After its first value, the transaction is kept busy so that it never commits.
  const isHalfWritten = page.evaluate(
    () =>
      new Promise((resolve) => {
        const { put } = IDBObjectStore.prototype;
        IDBObjectStore.prototype.put = function (value, key) {
          const request = put.call(this, value, key);
          const keepBusy = () => (this.get(key).onsuccess = keepBusy);
          if (key.includes('/teacher/')) resolve(void keepBusy());
          return request;
        };
      }),
  );
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await isHalfWritten;

  const reopened = await closeAndReopen(page);
  await expect(button(reopened, 'Teachers: 1')).toBeVisible();
  expect(await school.stored('requirement')).toHaveLength(1);
  expect(await storedText(reopened)).not.toContain('queued');
});

test('closed in the middle of a generation, the app keeps the timetable from before', async ({ page, account }) => {
  await goPro(account);
  const school = await seedSchool(account, madeUpSchool({ classes: 60, seed: 3, tightness: 1 }));
  await school.addVersion([]);
  await enterSchool(page, account, school);
  await openSection(page, 'Generate');
  const isUnderWay = page.waitForFunction(() => {
    if (!/\b[1-9]\d* of \d+ lessons placed/.test(document.body.innerText)) return false;
    // The search rests in the background, so it cannot end before the page closes.
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    return document.dispatchEvent(new Event('visibilitychange'));
  });
  await button(page, 'Generate').click();
  await isUnderWay;

  await expect(button(await closeAndReopen(page), 'Score: 0')).toBeVisible();
  expect(await school.stored('version')).toHaveLength(1);
});

test('closed in the middle of a sync, the app finishes it at the next start', async ({ page, account }) => {
  const school = await startRenaming(page, account);
  await page.route('**/writes', () => undefined);
  const isSending = page.waitForRequest('**/writes');
  await save(page);
  await isSending;
  expect(await teachersOn(school)).toEqual(['Teacher 1']);

  await closeAndReopen(page);
  await expect.poll(() => teachersOn(school)).toEqual(['Teacher 2']);
});

test('with storage full, the queue is sent, another school opens and signing out works', async ({
  page,
  context,
  account,
}) => {
  await goPro(account);
  await seedSchool(account, buildSchool({ week: { name: 'Annex' }, rows: [['8A', 'Art', 'Teacher 3', 1]] }));
  const school = await startRenaming(page, account);
  await context.setOffline(true);
  await save(page);
  await account.call('putRecord', {
    type: 'room',
    id: randomUUID(),
    schoolId: school.id,
    name: 'Room 1',
    updatedAt: new Date().toISOString(),
  });
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });

  await context.setOffline(false);
  await expect(shown(page, 'could not store what was synced')).toBeVisible();
  expect(await teachersOn(school)).toEqual(['Teacher 2']);

  await openSection(page, 'Schools');
  await page.getByRole('button').filter({ hasText: 'Annex' }).click();
  await button(page, /^Teachers: /).click();
  await expect(button(page, 'Edit Teacher 3')).toBeVisible();

  await openSection(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(await closeAndReopen(page), 'Sign in')).toBeVisible();
});

test('an edit made while the server is stopped arrives when it runs again', async ({ browser }) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'school-timetable-e2e-'));
  const start = (port) => serve({ local: true, port, dataDir, webRoot: WEB_FOLDER, environment: {} });
  let server = await start(0);
  const page = await browser.newPage({ baseURL: server.url });
  try {
    const school = await startRenaming(page, await createAccount(server.url));
    await server.close();
    await save(page);
    await expect(shown(page, 'Offline – changes will sync')).toBeVisible();

    server = await start(Number(new URL(server.url).port));
    await expect(shown(page, 'Offline – changes will sync')).toHaveCount(0, { timeout: 70_000 });
    expect(await teachersOn(school)).toEqual(['Teacher 2']);
  } finally {
    await page.close();
    await server.close();
    await rm(dataDir, { recursive: true });
  }
});

for (const [place, type, steps] of [
  ['a list', 'teacher', [/^Teachers: /, 'Edit Teacher 1']],
  ['a teacher’s screen', 'teacher', [/^Teachers: /, /^Teacher 1/, 'Edit teacher']],
  ['a curriculum', 'class', [/^Classes: /, /^7A/, 'Edit class']],
]) {
  test(`a form in ${place} keeps what was typed when another device deletes its record`, async ({ page, account }) => {
    const school = await seedSchool(account, SCHOOL);
    await enterSchool(page, account, school);
    for (const step of steps) await button(page, step).click();
    await field(page, 'Name').fill('New name');
    const [{ id, name }] = await school.stored(type);
    await account.call('deleteRecord', { type, id });
    await syncNow(page);
    await expect.poll(() => storedText(page)).not.toContain(`"${name}\\"`);

    await expect(field(page, 'Name')).toHaveValue('New name');
    await save(page);
    await expect.poll(() => school.stored(type)).toMatchObject([{ id, name: 'New name' }]);
  });
}

test('a locked version keeps its score through a change of the week, until it is unlocked', async ({
  page,
  account,
}) => {
  const school = await seedSchool(account, SCHOOL);
  const lessons = [1, 2, 3, 4].map((day) => buildLesson(SCHOOL, 'q0', day, 1));
  await school.addVersion(lessons, { status: 'locked' });
  await enterSchool(page, account, school);
  await expect.poll(async () => (await school.stored('version'))[0].snapshot?.teachers).toHaveLength(1);

  await openSection(page, 'Setup');
  await page.getByRole('group', { name: 'Working days' }).getByRole('checkbox', { name: 'Friday' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'This timetable is stale')).toBeVisible();
  await expect(button(page, 'Score: 100')).toBeVisible();

  await openSection(page, 'Versions');
  await button(page, 'Unlock Version 1').click();
  await expect(page.getByRole('alertdialog')).toContainText('It will show today’s');
  await button(page.getByRole('alertdialog'), 'Unlock').click();
  await expect(shown(page, 'Score 75')).toBeVisible();
});

test('when the reply to deleting the account is lost, the next sync erases the device', async ({ page, account }) => {
  await enterSchool(page, account, await seedSchool(account, SCHOOL));
  await page.route('**/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await openSection(page, 'Settings');
  await button(page, 'Delete account and data').click();
  const isLost = page.waitForEvent('requestfailed');
  await button(page, 'Delete everything').click();
  await isLost;

  await syncNow(page);
  await expect(button(page, 'Sign in')).toBeVisible();
  const left = await storedText(page);
  for (const trace of ['Teacher 1', account.email, account.id]) expect(left).not.toContain(trace);
});
