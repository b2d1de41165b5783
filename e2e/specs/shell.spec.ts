import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';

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
  test,
} from '../harness';
import { doubleTap } from '../harness/doubleTap';

const SCHOOL = buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 4]] });

const enter = async (page, account) => {
  await goPro(account);
  const school = await seedSchool(account, SCHOOL);
  await school.addVersion([0, 1, 2, 3].map((day) => buildLesson(SCHOOL, 'q0', day, 1)));
  await enterSchool(page, account, school);
};

const dialog = (page) => page.getByRole('dialog');

test('on a phone the menu slides in, sheets rise from the bottom, and a double tap is one press', async ({
  page,
  account,
}) => {
  await enter(page, account);
  await expect(page.getByRole('menuitem')).toHaveCount(0);
  await openSection(page, 'Versions');

  // The second tap falls on the backdrop, which would close the sheet.
  await doubleTap(button(page, /^Version 1/), button(page, 'Rename'));
  await expect(button(page, 'Rename')).toBeVisible();
  expect(await button(page, 'Rename').boundingBox()).toMatchObject({ x: 0, width: 390 });

  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Spring');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await expect(dialog(page)).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(field(page, 'Name')).toHaveValue('Spring');
  await button(page, 'Save').click();
  await expect(dialog(page)).toHaveCount(0);

  // Unlock appears in the place of Lock.
  await doubleTap(button(page, /^Lock .?Spring/), button(page, /^Unlock/));
  await openSection(page, 'Dashboard');
  await openSection(page, 'Versions');
  await expect(button(page, /^Unlock/)).toBeVisible();
});

test('a browser’s Back leads from a section to the Dashboard, and closes the menu', async ({ page, account }) => {
  await enter(page, account);
  await openSection(page, 'Setup');
  await openSection(page, 'Versions');
  await button(page, 'Menu').click();
  await page.goBack();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page.getByRole('menuitem')).toHaveCount(0);
});

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test('the menu stays open, forms keep a readable width, and sheets are side panels', async ({ page, account }) => {
    await enter(page, account);
    await expect(button(page, 'Menu')).toHaveCount(0);
    for (const section of ['Generate', 'Manage data', 'Setup', 'Versions', 'Export', 'Schools', 'Settings']) {
      await openSection(page, section);
      await expect(heading(page, section).first()).toBeVisible();
      await expect(page.getByRole('menuitem', { name: section })).toHaveAttribute('aria-selected', 'true');
      const widths = await page
        .locator('input, select, button')
        .evaluateAll((controls) => controls.map((control) => control.getBoundingClientRect().width));
      expect(Math.max(...widths), section).toBeLessThanOrEqual(680);
    }

    await openSection(page, 'Timetable');
    await cell(page, 'Monday', 1).click();
    await expect(dialog(page)).toBeVisible();
    await openSection(page, 'Settings');

    // The second click falls on the backdrop, or on a language.
    await button(page, /^Language/).dblclick({ delay: 100 });
    await button(page, 'Français').hover();
    expect(await button(page, 'Français').boundingBox()).toMatchObject({ x: 881, width: 399 });
    await page.mouse.click(500, 600);
    await expect(dialog(page)).toHaveCount(0);
  });
});
