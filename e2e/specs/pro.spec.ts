import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';

import { button, enterSchool, expect, field, goPro, heading, openSection, seedSchool, shown, test } from '../harness';

const DAY_MS = 24 * 60 * 60 * 1000;

const named = (stem, count) => Object.fromEntries(Array.from({ length: count }, (_, i) => [`${stem} ${i + 1}`, {}]));
const FULL_FREE_SCHOOL = buildSchool({
  rows: [['Class 1', 'Subject 1', 'Teacher 1', 1]],
  classes: named('Class', 6),
  teachers: named('Teacher', 10),
  subjects: named('Subject', 12),
  rooms: named('Room', 6),
});

const enter = async (page, account, data = FULL_FREE_SCHOOL) => {
  const school = await seedSchool(account, data);
  await school.addVersion([buildLesson(data, 'q0', 0, 1)]);
  await enterSchool(page, account, school);
  return school;
};
const ad = (page) => button(page, /^Advertisement/);
const addClass = async (page) => {
  await button(page, /^Classes: /).click();
  await button(page, 'Add class').click();
};
const subscribe = async (page, answer = 'Buy') => {
  await button(page, 'Subscribe').click();
  await button(page.getByRole('alertdialog', { name: 'Test purchase' }), answer).click();
};
const entitlementOf = (account) => account.call('readEntitlement', {});

test('acceptance 9: a free user with 6 classes adds a 7th, and the paywall opens', async ({ page, account }) => {
  const school = await enter(page, account);
  await addClass(page);
  await expect(heading(page, 'The free plan has room for 6 classes')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/^Monthly/, /^Yearly/]);
  await expect(button(page, 'Restore purchases')).toBeVisible();
  expect(await school.stored('class')).toHaveLength(6);
});

test('each other free limit opens the paywall, which names it', async ({ page, account }) => {
  await enter(page, account);
  await openSection(page, 'Manage data');
  for (const [tab, type, limit] of [
    ['Teachers', 'teacher', 10],
    ['Subjects', 'subject', 12],
    ['Rooms', 'room', 6],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await button(page, `Add ${type}`).click();
    await expect(heading(page, `The free plan has room for ${limit} ${type}s`)).toBeVisible();
    await button(page, 'Back').click();
  }

  await openSection(page, 'Schools');
  await button(page, 'Add school').click();
  await expect(heading(page, 'The free plan has room for 1 school')).toBeVisible();

  await openSection(page, 'Versions');
  await button(page, /^Version 1/).click();
  await button(page, 'Duplicate').click();
  await expect(heading(page, 'The free plan keeps 1 version')).toBeVisible();
});

test('buying Pro lifts the limit and removes the ad', async ({ page, account }) => {
  const school = await enter(page, account);
  await expect(ad(page)).toBeVisible();
  await addClass(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await subscribe(page);
  await expect(heading(page, 'You have Pro')).toBeVisible();
  await expect(shown(page, /^Test purchase, valid until/)).toBeVisible();
  expect(await entitlementOf(account)).toMatchObject({ isPro: true, plan: 'month' });

  await button(page, 'Continue').click();
  await button(page, 'Add class').click();
  await field(page, 'Name').fill('Class 7');
  await button(page, 'Save').click();
  await expect.poll(() => school.stored('class')).toHaveLength(7);
  await openSection(page, 'Dashboard');
  await expect(button(page, 'Classes: 7')).toBeVisible();
  await expect(ad(page)).toHaveCount(0);
});

test('a cancelled purchase shows no error, and leaves nothing to restore', async ({ page, account }) => {
  await enter(page, account);
  await ad(page).click();
  await subscribe(page, 'Cancel');
  await expect(button(page, 'Subscribe')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'There is no subscription to restore')).toBeVisible();
  expect((await entitlementOf(account)).isPro).toBe(false);
});

test('a purchase that never reached the server gives no Pro until it is restored', async ({ page, account }) => {
  await enter(page, account);
  await page.route('**/entitlement/verify', (route) => route.abort(), { times: 1 });
  await ad(page).click();
  await subscribe(page);
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  expect((await entitlementOf(account)).isPro).toBe(false);

  await button(page, 'Restore purchases').click();
  await expect(heading(page, 'You have Pro')).toBeVisible();
  expect(await entitlementOf(account)).toMatchObject({ isPro: true, plan: 'year' });
});

test('Pro holds offline until it expires, and then only adding is blocked', async ({ page, context, account }) => {
  await goPro(account);
  await enter(page, account, buildSchool({ rows: [['Class 1', 'Maths', 'Teacher 1', 1]], classes: named('Class', 8) }));
  const expiry = Date.parse((await entitlementOf(account)).expiresAt);
  await context.route('**', (route) => (route.request().resourceType() === 'fetch' ? route.abort() : route.continue()));
  const restartAt = async (time) => {
    await page.clock.setSystemTime(time);
    await page.reload();
    await expect(button(page, 'Classes: 8')).toBeVisible();
  };

  await restartAt(expiry - DAY_MS);
  await expect(ad(page)).toHaveCount(0);

  await restartAt(expiry + DAY_MS);
  await expect(ad(page)).toBeVisible();
  await addClass(page);
  await expect(heading(page, 'The free plan has room for 6 classes')).toBeVisible();
  await expect(shown(page, /^Pro ended on/)).toBeVisible();
  await expect(shown(page, 'The plans could not be loaded')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Edit Class 8').click();
  await field(page, 'Name').fill('Class 9');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Class 9')).toBeVisible();
});

test('a browser sells nothing when its server takes no test receipts', async ({ page, account }) => {
  await page.route('**/health', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), testReceipts: false } }),
  );
  await enter(page, account);
  await ad(page).click();
  await expect(shown(page, 'Pro is sold in the iPhone and Android app')).toBeVisible();
  await expect(button(page, 'Subscribe')).toHaveCount(0);
});
