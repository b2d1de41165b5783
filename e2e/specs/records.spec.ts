import { buildSchool } from '@school-timetable/timetable/testing';

import { button, cell, enterSchool, expect, field, heading, openSection, seedSchool, shown, test } from '../harness';

const SMALL = buildSchool({
  rows: [
    ['7A', 'Maths', 'Teacher 1', 4],
    ['7A', 'Géographie', 'Teacher 2', 3],
    ['7B', 'Maths', 'Teacher 1', 4],
  ],
  teachers: { 'Teacher 1': { maxWeeklyHours: 10 } },
});

const enter = async (page, account, data = SMALL) => {
  const school = await seedSchool(account, data);
  await enterSchool(page, account, school);
  return school;
};
const names = async (school, type) => (await school.stored(type)).map(({ name }) => name).sort();

test('the empty Dashboard leads to a school that is ready to generate', async ({ page, account }) => {
  const school = await enter(page, account, buildSchool({ rows: [] }));
  await button(page, 'Add your first class').click();
  await field(page, 'Name').fill('7A');
  await button(page, 'Save').click();

  await button(page, 'Add course').click();
  await field(page, 'Subject name').fill('Maths');
  await field(page, 'Teacher name').fill('Teacher 1');
  await field(page, 'Weekly hours').fill('4 h');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Subject name')).toHaveValue('');
  await expect(field(page, 'Subject name')).toBeFocused();
  await field(page, 'Subject name').fill('Assembly');
  await field(page, 'Teacher name').fill('teacher  1');
  await page.getByRole('checkbox', { name: 'Common course' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, '6 of 20 h')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Add class').click();
  await field(page, 'Name').fill('7B');
  await field(page, 'Curriculum').selectOption('Copy of 7A');
  await button(page, 'Save and add another').click();
  await expect(shown(page, 'Added 7B')).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();
  await field(page, 'Name').fill('7C');
  await field(page, 'Name').press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await openSection(page, 'Dashboard');
  for (const count of ['Classes: 3', 'Teachers: 1', 'Subjects: 2', 'Rooms: 0'])
    await expect(button(page, count)).toBeVisible();
  await expect(button(page, 'Teachers: 1')).toHaveText('1Teacher');
  await expect(shown(page, '18 h of 60 slots')).toBeVisible();
  await expect.poll(() => school.stored('requirement')).toHaveLength(4);
  expect(await school.stored('teacher')).toMatchObject([{ name: 'Teacher 1', shortCode: 'T1', maxWeeklyHours: 20 }]);
  expect(new Set((await school.stored('subject')).map(({ color }) => color)).size).toBe(2);
});

test('a form names each fault beside its field, keeps what was typed, and asks before losing it', async ({
  page,
  account,
}) => {
  const school = await enter(page, account);
  await button(page, 'Teachers: 2').click();
  await button(page, 'Add teacher').click();
  await field(page, 'Name').fill(' TEA\u200bCHER 2');
  await field(page, 'Short code').fill('TOO LONG');
  await field(page, 'Maximum hours').fill('12.5');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'This name is already in use.',
    'Use at most 6 characters.',
    'Enter a whole number.',
  ]);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await button(page, 'Cancel').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue(' TEA\u200bCHER 2');
  await field(page, 'Name').fill('\u200b');
  await field(page, 'Short code').fill(' t');
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Teacher 1 has this code.',
    'Enter a whole number.',
  ]);
  await field(page, 'Name').fill('Teacher 3');
  await field(page, 'Short code').fill('');
  await field(page, 'Maximum hours').fill('１８');
  await button(page, 'Save').click();

  await expect(shown(page, '0 of 18 h · T3')).toBeVisible();
  await expect.poll(() => names(school, 'teacher')).toEqual(['Teacher 1', 'Teacher 2', 'Teacher 3']);
});

test('the sheet keeps its field and Save in the room that a keyboard leaves', async ({ page, account }) => {
  await enter(page, account);
  await button(page, 'Subjects: 2').click();
  await button(page, 'Add subject').click();
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(field(page, 'Name')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('search ignores case and accents and hides no new record, and deleting says which courses go too', async ({
  page,
  account,
}) => {
  const school = await enter(page, account);
  await button(page, 'Subjects: 2').click();
  await field(page, 'Search').fill('GEOG');
  await expect(shown(page, 'Géographie')).toBeVisible();
  await expect(shown(page, 'Maths')).toHaveCount(0);
  await button(page, 'Add subject').click();
  await field(page, 'Name').fill('Art');
  await button(page, 'Save').click();
  await expect(button(page, /^Art/)).toBeVisible();

  await shown(page, 'Maths').click();
  await button(page, 'Delete').click();
  const question = page.getByRole('alertdialog', { name: 'Delete Maths?' });
  await expect(question).toContainText('the 2 courses that use it');
  await button(question, 'Delete').click();

  await expect(shown(page, 'Maths')).toHaveCount(0);
  await expect.poll(() => names(school, 'subject')).toEqual(['Art', 'Géographie']);
  await expect.poll(() => school.stored('requirement')).toHaveLength(1);
});

test('Tab and screen readers meet a renamed record where the screen shows it', async ({ page, account }) => {
  await enter(page, account);
  await button(page, 'Classes: 2').click();
  await button(page, 'Edit 7A').click();
  await field(page, 'Name').fill('7C');
  await button(page, 'Save').click();
  const labels = () => button(page, /^Edit /).evaluateAll((all) => all.map((each) => each.ariaLabel));
  await expect.poll(labels).toEqual(['Edit 7B', 'Edit 7C']);
});

test('a subject says when no room has its type, and a room takes that type with a tap', async ({ page, account }) => {
  await enter(page, account);
  await button(page, 'Subjects: 2').click();
  await shown(page, 'Maths').click();
  await field(page, 'Room type needed').fill('Lab');
  await button(page, 'Save').click();
  await expect(shown(page, 'No room has the type Lab.')).toBeVisible();

  await page.getByRole('tab', { name: 'Rooms' }).click();
  await button(page, 'Add your first room').click();
  await field(page, 'Name').fill('Room 1');
  await button(page, 'Lab').click();
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Subjects' }).click();
  await expect(shown(page, '8 h a week · Lab')).toBeVisible();
  await expect(shown(page, 'No room has the type Lab.')).toHaveCount(0);
});

test('availability switches by cell, day and period, however fast the taps come', async ({ page, account }) => {
  const school = await enter(page, account);
  await button(page, 'Teachers: 2').click();
  await shown(page, 'Teacher 1').click();
  await expect(shown(page, 'Planned hours')).toBeVisible();
  await expect(shown(page, '8 of 10 h')).toBeVisible();

  await button(page, 'Monday').click();
  await button(page, /^Period 4,/).click();
  await cell(page, 'Monday', 2).click();
  await cell(page, 'Friday', 1).dblclick();
  await expect(cell(page, 'Monday', 1)).toHaveAccessibleName(/Unavailable/);
  await expect(cell(page, 'Monday', 2)).toHaveAccessibleName(/: Available/);

  const stored = async () => {
    const { unavailable } = (await school.stored('teacher')).find(({ name }) => name === 'Teacher 1');
    return unavailable.map(({ day, period }) => `${day}.${period}`).sort();
  };
  await expect.poll(stored).toEqual(['0.1', '0.3', '0.4', '1.4', '2.4', '3.4', '4.4']);
});

test('a teacher’s course opens on their page, and hours that do not fit show on both sides', async ({
  page,
  account,
}) => {
  await enter(page, account);
  await button(page, 'Teachers: 2').click();
  await shown(page, 'Teacher 1').click();
  await shown(page, '7A').click();
  await field(page, 'Weekly hours').fill('20');
  await button(page, 'Save').click();

  await expect(shown(page, '14 h over the maximum.')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Classes' }).click();
  await expect(button(page, /^7A/)).toContainText('23 of 20 h3 h more than the week can hold.');
  await page.getByRole('tab', { name: 'Teachers' }).click();
  await shown(page, 'Teacher 1').click();

  await button(page, 'Edit teacher').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(heading(page, 'Manage data')).toBeVisible();
});

test('records say when they wait, clash with another device’s or are refused', async ({ page, context, account }) => {
  const fourClasses = buildSchool({ rows: [], classes: { '7A': {}, '7B': {}, '7C': {}, '7D': {} } });
  const school = await enter(page, account, fourClasses);
  await button(page, 'Classes: 4').click();
  await context.setOffline(true);
  for (const name of ['8A', '8B']) {
    await button(page, 'Add class').click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save').click();
    await expect(heading(page, name)).toBeVisible();
    await button(page, 'Back').click();
  }
  await expect(shown(page, 'Waiting to sync')).toHaveCount(2);

  // With these, the free plan's six classes are taken before this device is heard.
  for (const name of ['8a', '9A']) {
    const record = { id: school.idOf('class', name), schoolId: school.id, name, updatedAt: new Date().toISOString() };
    await account.call('putRecord', { type: 'class', ...record });
  }
  await context.setOffline(false);
  await expect(button(page, /^8B/)).toContainText('Not synced. It is beyond the free plan’s limit.');
  await expect(button(page, /^8a/)).toContainText('Has the same name as another.');
  await button(page, 'Back').click();
  await expect(shown(page, 'The server refused 2 changes.')).toBeVisible();
});

test('a sentence that starts with an Arabic name still runs left to right', async ({ page, account }) => {
  await enter(page, account, buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 4]], classes: { 'الصف 7': {} } }));
  await expect(shown(page, 'has no courses yet.')).toHaveCSS('direction', 'ltr');
});

test('the browser’s Back closes a sheet, asks about typed text, and only then leaves the screen', async ({
  page,
  account,
}) => {
  await enter(page, account);
  await openSection(page, 'Manage data');
  await button(page, 'Add class').click();
  await field(page, 'Name').fill('7C');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('7C');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page, 'Manage data')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('the browser asks before a tab with typed text is closed', async ({ page, account }) => {
  await enter(page, account);
  await openSection(page, 'Manage data');
  await button(page, 'Add class').click();
  await field(page, 'Name').fill('7C');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(field(page, 'Name')).toHaveValue('7C');
});

test('deleting a room offers to keep its courses, and says what has no room left', async ({ page, account }) => {
  const rows = [['7A', 'Science', 'Teacher 1', 2, 'Lab 1']];
  const kinds = { subjects: { Science: { requiresRoomType: 'Lab' } }, rooms: { 'Lab 1': { roomType: 'Lab' } } };
  const school = await enter(page, account, buildSchool({ rows, ...kinds }));
  await button(page, 'Rooms: 1').click();
  expect(await button(page, /^Lab 1/).boundingBox()).toMatchObject({ x: 0, width: 390 });
  await shown(page, 'Lab 1').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('alertdialog')).toContainText('No other room has the type Lab, so Science could not');
  await button(page, 'Delete, but keep the course').click();

  await expect.poll(() => school.stored('requirement')).toMatchObject([{ roomId: null }]);
  await button(page, 'Back').click();
  await expect(shown(page, 'No complete timetable is possible.')).toBeVisible();
});

test('one limit is set for all teachers, and the Dashboard says whom it blocks', async ({ page, account }) => {
  const school = await enter(page, account);
  await button(page, 'Teachers: 2').click();
  await button(page, 'Set for all').click();
  await field(page, 'Value for all 2 teachers').fill('1');
  await field(page, 'Limit').selectOption('Most hours a day');
  await button(page, 'Save').click();

  await expect.poll(() => school.stored('teacher')).toMatchObject([{ maxDailyHours: 1 }, { maxDailyHours: 1 }]);
  await button(page, 'Back').click();
  await expect(page.getByRole('alert')).toContainText(/1 problem to fix before generating.*Teacher 1/);
});
