import { weekOf } from '@school-timetable/timetable';
import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';

import { button, enterSchool, expect, field, goPro, heading, openSection, seedSchool, shown, test } from '../harness';

const SCHOOL = buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 4]] });
const LESSONS = [0, 1, 2, 3].map((day) => buildLesson(SCHOOL, 'q0', day, 1));

/** Version 1 scores 75, and the later ones 100. The last is active. */
const enter = async (page, account, count = 2, firstFields = {}) => {
  await goPro(account);
  const school = await seedSchool(account, SCHOOL);
  await school.addVersion(LESSONS.slice(1), firstFields);
  for (let made = 1; made < count; made++) await school.addVersion(LESSONS);
  await enterSchool(page, account, school);
  return school;
};
const row = (page, name) => page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
const choose = async (page, name, action) => {
  await row(page, name).click();
  await button(page, action).click();
};
const onServer = async (school) =>
  (await school.stored('version')).map(({ name, status }) => `${name} ${status}`).sort();

test('acceptance 12: setting version 1 active puts its score on the Dashboard', async ({ page, account }) => {
  await enter(page, account);
  await expect(button(page, 'Score: 100')).toBeVisible();
  await openSection(page, 'Versions');
  await expect(row(page, 'Version 1')).toContainText('Score 75');
  await choose(page, 'Version 1', 'Set active');
  await expect(row(page, 'Version 1')).toContainText('Active');
  await expect(row(page, 'Version 2')).not.toContainText('Active');

  await openSection(page, 'Dashboard');
  await expect(button(page, 'Score: 75')).toBeVisible();
});

test('a version opens without becoming the active one', async ({ page, account }) => {
  await enter(page, account);
  await openSection(page, 'Versions');
  await choose(page, 'Version 1', 'Open');
  await expect(shown(page, 'Score 75')).toBeVisible();
  await openSection(page, 'Dashboard');
  await expect(button(page, 'Score: 100')).toBeVisible();
});

test('a version is duplicated, renamed and deleted', async ({ page, account }) => {
  const school = await enter(page, account);
  await openSection(page, 'Versions');
  await choose(page, 'Version 1', 'Duplicate');
  await choose(page, 'Version 1 (2)', 'Rename');
  await field(page, 'Name').fill(' version 2 ');
  await button(page, 'Save').click();
  await expect(shown(page, 'This name is already in use.')).toBeVisible();
  await field(page, 'Name').fill('Spring');
  await button(page, 'Save').click();
  await expect(row(page, 'Spring')).toContainText('Score 75');

  await choose(page, 'Version 2', 'Delete');
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(row(page, 'Spring')).toContainText('Active');
  await expect.poll(() => onServer(school)).toEqual(['Spring generated', 'Version 1 generated']);
});

test('a locked version cannot be renamed or deleted until it is unlocked', async ({ page, account }) => {
  const school = await enter(page, account, 1, { status: 'edited' });
  await openSection(page, 'Versions');
  await button(page, 'Lock Version 1').click();
  await expect.poll(() => onServer(school)).toEqual(['Version 1 locked']);
  await row(page, 'Version 1').click();
  await expect(button(page, 'Rename')).toBeDisabled();
  await expect(button(page, 'Delete')).toBeDisabled();
  await button(page, 'Close').click();

  await button(page, 'Unlock Version 1').click();
  await expect(row(page, 'Version 1')).toContainText('Edited');
  await expect.poll(() => onServer(school)).toEqual(['Version 1 edited']);
});

test('without Pro, a version is unlocked after a question, and cannot be locked', async ({ page, account }) => {
  const school = await seedSchool(account, SCHOOL);
  await school.addVersion(LESSONS, { status: 'locked', statusBeforeLock: 'generated' });
  await enterSchool(page, account, school);
  await openSection(page, 'Versions');
  await button(page, 'Unlock Version 1').click();
  await expect(page.getByRole('alertdialog')).toContainText('Locking it again takes Pro.');
  await button(page.getByRole('alertdialog'), 'Unlock').click();
  await button(page, 'Lock Version 1').click();
  await expect(heading(page, 'Locking a version comes with Pro')).toBeVisible();
});

test('a version made for another week is marked stale', async ({ page, account }) => {
  await enter(page, account, 2, { week: { ...weekOf(SCHOOL.school), periodsPerDay: 5 } });
  await openSection(page, 'Versions');
  await expect(row(page, 'Version 1')).toContainText('Stale');
  await expect(row(page, 'Version 2')).not.toContainText('Stale');
});

test('at 20 versions, duplicating says to delete one', async ({ page, account }) => {
  const school = await enter(page, account, 20);
  await openSection(page, 'Versions');
  await choose(page, 'Version 20', 'Duplicate');
  await expect(page.getByRole('alert')).toContainText('Delete one first');
  expect(await school.stored('version')).toHaveLength(20);
});
