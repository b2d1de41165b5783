import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { fetFile, rule, workbookFile } from '@school-timetable/exchange/testing';
import { generate, madeUpSchool } from '@school-timetable/timetable/testing';

import {
  type Account,
  button,
  createAccount,
  enterSchool,
  expect,
  field,
  goPro,
  heading,
  newCredentials,
  openSection,
  type SeededSchool,
  seedSchool,
  shown,
  test,
} from '../harness';
import { downloadPdf, pagesOf } from '../harness/pdf';

const HEADINGS = ['Class', 'Subject', 'Teacher', 'Hours'];
const SUBJECTS = { Maths: 5, English: 5, Science: 4, French: 3, History: 3, Geography: 2, Art: 2, Sport: 3 };

const chooseFile = async (page: Page, name: string, content: Uint8Array | string): Promise<void> => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Choose a file/).click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
};

const saveFile = async (page: Page, label: RegExp): Promise<{ name: string; bytes: Buffer }> => {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

const enterEmptySchool = async (page: Page, account: Account): Promise<SeededSchool> => {
  const { school } = madeUpSchool({ classes: 1, seed: 1 });
  const seeded = await seedSchool(account, {
    school: { ...school, name: 'Empty' },
    classes: [],
    teachers: [],
    subjects: [],
    rooms: [],
    requirements: [],
  });
  await enterSchool(page, account, seeded);
  await button(page, /^Import a spreadsheet/).click();
  return seeded;
};

const apply = async (page: Page): Promise<void> => {
  await button(page, 'Import').click();
  await heading(page, 'Dashboard').waitFor();
};

test('a new account goes from a spreadsheet of 16 classes to a wall sheet in at most 25 taps', async ({ page }) => {
  test.slow();
  let taps = 0;
  const tap = async (name: string | RegExp): Promise<void> => {
    taps++;
    await button(page, name).click();
  };
  const type = async (label: string, text: string): Promise<void> => {
    taps++;
    await field(page, label).fill(text);
  };
  const rows = [7, 8, 9, 10].flatMap((year) =>
    [...'ABCD'].flatMap((form) =>
      Object.entries(SUBJECTS).map(([subject, hours]) => [`${year}${form}`, subject, `${subject} ${year}`, hours]),
    ),
  );

  const { email, password } = newCredentials();
  await page.goto('/');
  await type('E-mail', email);
  await type('Password', password);
  await tap('Create account');
  await type('School name', 'School');
  await tap('Create school');
  await tap('Save');

  await tap(/^Import a spreadsheet/);
  await chooseFile(page, 'allocation.xlsx', workbookFile({ rows: [HEADINGS, ...rows] }));
  taps += 2;
  // The whole preview comes before the paywall.
  await expect(button(page, /^Classes/)).toContainText('16 to add');
  await expect(button(page, /^Courses/)).toContainText('128 to add');
  await expect(shown(page, 'This import needs Pro')).toBeVisible();
  await tap('Import');
  await tap('Subscribe');
  await tap('Buy');
  await tap('Continue');
  await tap('Import');

  await tap('Generate');
  await expect(field(page, 'Score: 100')).toBeVisible({ timeout: 60_000 });
  await openSection(page, 'Export');
  taps += 3;
  await page.getByRole('radio', { name: 'Wall sheet' }).click();
  taps++;
  const pdf = await downloadPdf(page);
  taps++;
  expect(pdf.name).toContain('Wall sheet');
  expect((await pagesOf(pdf)).length).toBeLessThanOrEqual(2);
  expect(taps).toBeLessThanOrEqual(25);
});

test('pasted rows are corrected, previewed, applied whole, and not added twice', async ({ page, account }) => {
  const school = await enterEmptySchool(page, account);
  const paste = async (...rows: string[]): Promise<void> => {
    await button(page, /^Paste rows/).click();
    await field(page, 'Rows').fill(rows.join('\n').replaceAll(',', '\t'));
    await button(page, 'Preview').click();
  };

  await paste(HEADINGS.join(), '007,Maths,1E2,4', '007,Art,AR1,1.5');
  await expect(shown(page, 'Row 3: The hours must be a whole number from 1 to 20, not “1.5”.')).toBeVisible();
  await expect(button(page, 'Import')).toHaveCount(0);
  await button(page, 'Start again').click();

  await paste('Class,Subject,Lehrer,Hours', '007,Maths,1E2,4', '007,Art,AR1,2');
  await expect(shown(page, 'No column holds the teachers')).toBeVisible();
  await button(page, 'Say what the columns hold').click();
  await field(page, 'Column C · Lehrer').selectOption('Teacher');
  await button(page, 'Save').click();
  await apply(page);
  await expect
    .poll(async () => (await school.stored('teacher')).map(({ name }) => name).sort())
    .toEqual(['1E2', 'AR1']);

  await openSection(page, 'Import and backup');
  await paste(HEADINGS.join(), '007,maths,1e2,4');
  await expect(shown(page, 'The school has all of this already.')).toBeVisible();
  await button(page, 'Start again').click();
  await paste(HEADINGS.join(), '007,maths,1e2,5');
  await button(page, /^Courses/).click();
  await expect(shown(page, '4 h → 5 h')).toBeVisible();
  await button(page, 'Close').click();
  await apply(page);
  await expect
    .poll(async () => (await school.stored('requirement')).map(({ weeklyHours }) => weeklyHours).sort())
    .toEqual([2, 5]);
});

test('a long import can be cancelled, and a FET file brings its week', async ({ page, account }) => {
  const school = await enterEmptySchool(page, account);
  const lesson = { Students: '7A', Subject: 'Maths', Teacher: 'MA1', Duration: 2 };
  const session = await page.context().newCDPSession(page);
  await button(page, /^Choose a file/).waitFor();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await chooseFile(page, 'huge.fet', fetFile({ activities: Array(45_000).fill(lesson) }));
  await expect(page.getByRole('progressbar', { name: 'Progress of the import' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await button(page, 'Cancel').click();
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });

  await chooseFile(page, 'school.fet', fetFile({ activities: [lesson], rules: [rule('MinDaysBetweenActivities')] }));
  await expect(shown(page, 'Rule left behind: Min days between activities (1)')).toBeVisible();
  await apply(page);
  await expect.poll(() => school.stored('requirement')).toMatchObject([{ weeklyHours: 2, longLessons: [2] }]);
  expect(await school.stored('school')).toMatchObject([{ name: 'Empty', periodsPerDay: 4, lunchPeriod: null }]);
});

test('a free account saves the template and a backup, which another restores with its version', async ({
  page,
  account,
  newDevice,
  server,
}) => {
  const data = madeUpSchool({ classes: 2, seed: 1 });
  const original = await seedSchool(account, data);
  await original.addVersion(generate(data, { seed: 1, clock: () => 0, stopAtFirst: true }).lessons);
  await enterSchool(page, account, original);
  await expect(field(page, 'Score: 100')).toBeVisible();
  await openSection(page, 'Import and backup');
  expect((await saveFile(page, /^Save a template/)).name).toBe('Courses.xlsx');
  const backup = await saveFile(page, /^Save a backup/);

  const other = await newDevice();
  const restored = await enterEmptySchool(other, await createAccount(server.url));
  await chooseFile(other, backup.name, backup.bytes);
  await expect(shown(other, /^The school is renamed/)).toBeVisible();
  await apply(other);
  await expect(field(other, 'Score: 100')).toBeVisible();
  await expect.poll(() => restored.stored('version')).toMatchObject([{ name: 'Version 1', score: 100 }]);
  expect(await restored.stored('school')).toMatchObject([data.school]);
  expect(await restored.stored('requirement')).toHaveLength(data.requirements.length);
});

test('a backup that is restored beside its original keeps the name that was typed', async ({ page, account }) => {
  const data = madeUpSchool({ classes: 2, seed: 1 });
  await goPro(account);
  await seedSchool(account, data);
  const restored = await enterEmptySchool(page, account);
  await chooseFile(page, 'backup.json', JSON.stringify(data));
  await apply(page);
  await expect.poll(() => restored.stored('class')).toHaveLength(2);
  expect(await restored.stored('school')).toMatchObject([{ name: restored.name }]);
});
