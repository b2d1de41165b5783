import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';

import { button, cell, enterSchool, expect, goPro, openSection, seedSchool, shown, test } from '../harness';
import { doubleTap } from '../harness/doubleTap';

const ROWS = [['7A', 'Maths', 'Teacher 1', 4]];

test('Repair is not applied unread, and Apply is not undone', async ({ page, account }) => {
  const data = buildSchool({ rows: ROWS, teachers: { 'Teacher 1': { unavailable: [{ day: 0, period: 1 }] } } });
  const school = await seedSchool(account, data);
  await school.addVersion([0, 1, 2, 3].map((day) => buildLesson(data, 'q0', day, 1)));
  await enterSchool(page, account, school);
  await openSection(page, 'Timetable');
  await button(page, '1 conflict').click();

  await doubleTap(button(page, 'Repair'), button(page, 'Apply'));
  await expect(button(page, 'Apply')).toBeVisible();
  await doubleTap(button(page, 'Apply'), button(page, 'No conflicts'));
  await expect(button(page, 'No conflicts')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Generate does not cancel itself, Cancel starts no run, and saving again saves once', async ({
  page,
  account,
}) => {
  await goPro(account);
  await enterSchool(page, account, await seedSchool(account, buildSchool({ rows: ROWS })));
  await openSection(page, 'Generate');
  // A run waits while the app is in the background.
  const setVisibility = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setVisibility('hidden');

  await doubleTap(button(page, 'Generate'), button(page, 'Cancel'));
  await expect(button(page, 'Cancel')).toBeVisible();
  await doubleTap(button(page, 'Cancel'), button(page, 'Generate'));
  await expect(shown(page, 'Ready to generate')).toBeVisible();

  await setVisibility('visible');
  const makeSpace = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await button(page, 'Generate').click();
  await button(page, 'Try saving again').waitFor();
  await makeSpace.evaluate((restore) => restore());
  await doubleTap(button(page, 'Try saving again'), button(page, 'View timetable'));
  await expect(shown(page, 'Saved as “Version 1”')).toBeVisible();
  await openSection(page, 'Versions');
  await expect(button(page, /^Version \d/)).toHaveCount(1);
});

test('opening a teacher marks no period unavailable', async ({ page, account }) => {
  const rows = [1, 2, 3, 4, 5, 6].map((n) => ['7A', `Subject ${n}`, `Teacher ${n}`, 1]);
  await enterSchool(page, account, await seedSchool(account, buildSchool({ rows })));
  await button(page, 'Teachers: 6').click();
  await doubleTap(button(page, /^Teacher 5/), cell(page, 'Monday', 1));
  await expect(page.getByLabel(/: Unavailable/)).toHaveCount(0);
});
