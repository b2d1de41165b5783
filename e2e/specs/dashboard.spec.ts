import { away, buildLesson, buildSchool } from '@school-timetable/timetable/testing';

import { button, cell, enterSchool, expect, field, heading, openSection, seedSchool, shown, test } from '../harness';

const DATA = buildSchool({
  week: { days: [0], periodsPerDay: 2 },
  rows: [
    ['7A', 'Maths', 'Teacher 1', 1],
    ['7A', 'Art', 'Teacher 2', 1],
  ],
  teachers: { 'Teacher 1': away('.x') },
});
const LESSONS = [buildLesson(DATA, 'q0', 0, 1), buildLesson(DATA, 'q1', 0, 2)];

for (const status of ['generated', 'locked']) {
  test(`the Dashboard says when an edit makes the school impossible, or blocks it, beside a ${status} version`, async ({
    page,
    account,
  }) => {
    const school = await seedSchool(account, DATA);
    await school.addVersion(LESSONS, { status });
    await enterSchool(page, account, school);
    await expect(button(page, 'Score: 100')).toBeVisible();
    const toggle = async (period) => {
      await button(page, 'Teachers: 2').click();
      await button(page, /^Teacher 2/).click();
      await cell(page, 'Monday', period).click();
      await openSection(page, 'Dashboard');
    };

    await toggle(2);
    await expect(shown(page, 'No complete timetable is possible.')).toBeVisible();
    await toggle(1);
    await expect(shown(page, /1 problem to fix before generating.*Teacher 2/)).toBeVisible();
    await button(page, 'Show').click();
    await expect(heading(page, 'Generate')).toBeVisible();
  });
}

test('Show leads to Setup when it is the school that the server refused', async ({ page, account }) => {
  await enterSchool(page, account, await seedSchool(account, DATA));
  await page.route('**/writes', async (route) => {
    const body = route.request().postDataJSON();
    const writes = body.writes.map((write) => ({ ...write, record: { ...write.record, name: '' } }));
    await route.continue({ postData: { ...body, writes } });
  });
  await openSection(page, 'Setup');
  await field(page, 'Start time').fill('9h00');
  await button(page, 'Save').click();
  await expect(shown(page, 'The server refused 1 change.')).toBeVisible();
  await button(page, 'Show').click();
  await expect(heading(page, 'Setup')).toBeVisible();
  await expect(shown(page, 'Not synced.')).toBeVisible();
});
