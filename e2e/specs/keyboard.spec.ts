import { buildLesson, buildSchool, madeUpTimetable } from '@school-timetable/timetable/testing';

import {
  button,
  cell,
  enterSchool,
  expect,
  field,
  goPro,
  heading,
  LAPTOP,
  openSection,
  seedSchool,
  shown,
  test,
} from '../harness';

const SCHOOL = buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 2]], subjects: { Music: {} } });
const SMALL = { data: SCHOOL, lessons: [0, 1].map((day) => buildLesson(SCHOOL, 'q0', day, 1)) };

const enter = async (page, account, { data, lessons } = SMALL) => {
  await goPro(account);
  const school = await seedSchool(account, data);
  await school.addVersion(lessons);
  await enterSchool(page, account, school);
  return school;
};
const names = async (school, type) => (await school.stored(type)).map(({ name }) => name).sort();

const typeWhileAdding = async (page, text) => {
  const letSave = await page.evaluateHandle(
    () => new Promise((held) => navigator.locks.request('school-timetable/storage', () => new Promise(held))),
  );
  await button(page, 'Save and add another').click();
  await page.keyboard.type(text);
  await letSave.evaluate((release) => release());
  await expect(shown(page, /^Added /)).toBeVisible();
};

test('the keyboard stays in the uppermost sheet, and goes back to what opened it', async ({ page, account }) => {
  await enter(page, account);
  await button(page, 'Menu').click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('menuitem')).toHaveCount(0);

  await button(page, 'Teachers: 1').click();
  await button(page, 'Edit Teacher 1').press('Enter');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Delete')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Cancel')).toBeFocused();

  await field(page, 'Name').fill('Teacher 2');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  // The page hears only the release of an Escape that closes a drop-down.
  await page.keyboard.up('Escape');
  await page.keyboard.type('0');
  await expect(field(page, 'Name')).toHaveValue('Teacher 20');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').press('Enter');
  await expect(button(page, 'Edit Teacher 1')).toBeFocused();
});

test('the open menu takes the keyboard, and gives it back or to the chosen section', async ({ page, account }) => {
  await enter(page, account);
  await button(page, 'Menu').press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Dashboard' })).toBeFocused();
  await page.getByRole('menuitem', { name: 'Settings' }).press('Tab');
  await expect(button(page, 'Close menu').last()).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Menu')).toBeFocused();

  // The first covers the screen that had the focus, the second replaces it, and the third loads first.
  for (const section of ['Versions', 'Settings', 'Import and backup']) {
    await button(page, 'Menu').press('Enter');
    await page.getByRole('menuitem', { name: section }).press('Enter');
    await expect(heading(page, section)).toBeFocused();
  }
});

test('a sheet over another starts in its field', async ({ page, account }) => {
  await enter(page, account);
  await openSection(page, 'Versions');
  await button(page, /^Version 1/).click();
  await button(page, 'Rename').click();
  await expect(field(page, 'Name')).toBeFocused();
});

test('what is typed while “Save and add another” saves starts the next record', async ({ page, account }) => {
  const school = await enter(page, account);
  await button(page, 'Teachers: 1').click();
  await button(page, 'Add teacher').click();
  await field(page, 'Name').fill('Teacher 2');
  await page.keyboard.press('ArrowLeft');
  await typeWhileAdding(page, 'Teach');
  await expect(field(page, 'Name')).toHaveValue('Teach');
  await page.keyboard.type('er 3');
  await button(page, 'Save').click();
  await expect.poll(() => names(school, 'teacher')).toEqual(['Teacher 1', 'Teacher 2', 'Teacher 3']);
});

test('what is typed while a course saves names the next subject', async ({ page, account }) => {
  await enter(page, account);
  await button(page, 'Classes: 1').click();
  await button(page, /^7A/).click();
  await button(page, 'Add course').click();
  await field(page, 'Subject').selectOption('new');
  await field(page, 'Subject name').fill('Art');
  await field(page, 'Teacher').selectOption('Teacher 1');
  await typeWhileAdding(page, 'Fre');
  await page.keyboard.type('nch');
  await expect(field(page, 'Subject name')).toHaveValue('French');
});

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test('a panel beside the week takes the keyboard, and Escape gives it back to the cell', async ({
    page,
    account,
  }) => {
    await enter(page, account);
    await button(page, 'View timetable').click();
    for (const day of ['Monday', 'Tuesday']) {
      await cell(page, day, 1).press('Enter');
      await expect(button(page, 'Close')).toBeFocused();
    }
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(cell(page, 'Tuesday', 1)).toBeFocused();
  });

  test('going back through the whole school keeps each heading clear of the corner', async ({ page, account }) => {
    await enter(page, account, madeUpTimetable({ classes: 30, seed: 1 }));
    await button(page, 'View timetable').click();
    await button(page, 'Whole school').click();
    const rows = button(page, /^Week of /);
    await rows.first().focus();
    for (const key of [...Array(24).fill('Tab'), ...Array(50).fill('Shift+Tab')]) {
      if (key === 'Tab') await page.locator(':focus + button').waitFor({ state: 'attached' });
      await page.keyboard.press(key);
      const isClear = await page.evaluate(() => {
        const { left, top } = document.activeElement.getBoundingClientRect();
        return document.activeElement.contains(document.elementFromPoint(left + 4, top + 4));
      });
      expect(isClear).toBe(true);
    }
  });
});
