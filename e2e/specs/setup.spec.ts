import { buildSchool, madeUpTimetable } from '@school-timetable/timetable/testing';

import {
  button,
  cell,
  enterSchool,
  expect,
  field,
  goPro,
  heading,
  openSection,
  seedSchool,
  shown,
  signIn,
  test,
} from '../harness';

const dayToggle = (page, group, day) => page.getByRole('group', { name: group }).getByRole('checkbox', { name: day });

test('acceptance 2: 5 days of 7 periods with lunch at period 4 preview 30 usable slots', async ({ page, account }) => {
  const school = await seedSchool(account, buildSchool({ week: { periodsPerDay: 7, lunchPeriod: 4 }, rows: [] }));
  await enterSchool(page, account, school);
  await openSection(page, 'Setup');

  await expect(shown(page, '30 usable slots per class')).toBeVisible();
  await expect(page.getByLabel(/, period \d: Free$/)).toHaveCount(30);
  await expect(page.getByLabel(/, period 4: Lunch$/)).toHaveCount(5);
});

test('a new school leads to Setup, whose preview follows each change, and then to the Dashboard', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await field(page, 'School name').fill('  École du Port ');
  await button(page, 'Create school').click();

  await dayToggle(page, 'Working days', 'Saturday').click();
  await field(page, 'Periods per day').selectOption('8');
  await field(page, 'Lunch break').selectOption('Period 4');
  await expect(shown(page, '42 usable slots per class')).toBeVisible();
  await dayToggle(page, 'Half days', 'Wednesday').click();
  await field(page, 'Wednesday ends after').selectOption('Period 2');
  await expect(shown(page, '37 usable slots per class')).toBeVisible();
  await expect(cell(page, 'Wednesday', 3)).toHaveAccessibleName(/No school/);
  await field(page, 'Start time').fill('8h30');
  await field(page, 'Minutes per period').fill('٤٥');
  await expect(page.getByLabel('Period 2, 09:15 to 10:00')).toBeVisible();
  await button(page, 'Save').click();

  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect
    .poll(async () => (await account.call('listSchools', {})).schools)
    .toMatchObject([
      {
        name: 'École du Port',
        days: [0, 1, 2, 3, 4, 5],
        periodsPerDay: 8,
        startTime: '08:30',
        periodMinutes: 45,
        lunchPeriod: 4,
        halfDays: [{ day: 2, lastPeriod: 2 }],
      },
    ]);
});

test('a week that cannot be is refused beside its field, and leaving asks first', async ({ page, account }) => {
  await enterSchool(page, account, await seedSchool(account, buildSchool({ rows: [] })));
  await openSection(page, 'Setup');
  await field(page, 'Start time').fill('soon');
  await field(page, 'Minutes per period').fill('20');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a time, such as 8:00.', 'Enter 30 or more.']);

  await field(page, 'Minutes per period').fill('90');
  await field(page, 'Start time').fill('9 pm');
  await expect(page.getByRole('alert')).toHaveText(['The day would pass midnight.']);
  await expect(shown(page, /2[5-9]:\d\d/)).toHaveCount(0);

  await openSection(page, 'Dashboard');
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Start time')).toHaveValue('9 pm');
  await openSection(page, 'Dashboard');
  await button(page, 'Discard').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('a change of the week makes the timetable stale', async ({ page, account }) => {
  const { data, lessons } = madeUpTimetable({ classes: 3, seed: 1 });
  const school = await seedSchool(account, data);
  await school.addVersion(lessons);
  await enterSchool(page, account, school);
  await expect(button(page, 'Score: 100')).toBeVisible();

  await openSection(page, 'Setup');
  await dayToggle(page, 'Working days', 'Friday').click();
  await expect(shown(page, 'will be marked stale')).toBeVisible();
  await button(page, 'Save').click();

  await expect(shown(page, 'This timetable is stale')).toBeVisible();
  await expect(button(page, /^Conflicts: [1-9]/)).toBeVisible();
  await expect(button(page, /^Score: \d\d?$/)).toBeVisible();
});

test('deleting the school asks first, and leads back to the empty list', async ({ page, account }) => {
  await enterSchool(page, account, await seedSchool(account, buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 2]] })));
  await openSection(page, 'Setup');
  await field(page, 'School name').fill('Half typed');
  await button(page, 'Delete school').click();
  await button(page.getByRole('alertdialog', { name: 'Delete School?' }), 'Delete').click();

  await expect(heading(page, 'Create your first school')).toBeVisible();
  await expect.poll(async () => (await account.call('listSchools', {})).schools).toEqual([]);
});

test('the browser’s Back takes a question away with the screen that asked it', async ({ page, account }) => {
  await enterSchool(page, account, await seedSchool(account, buildSchool({ rows: [] })));
  await openSection(page, 'Setup');
  await button(page, 'Delete school').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(heading(page, 'Dashboard')).toBeVisible();
});

test('a week from Sunday takes breaks, a period’s own times and other bells', async ({ page, account }) => {
  const week = { periodsPerDay: 6, lunchPeriod: 5 };
  await enterSchool(page, account, await seedSchool(account, buildSchool({ week, rows: [] })));
  await openSection(page, 'Setup');
  await dayToggle(page, 'Working days', 'Sunday').click();
  await field(page, 'The week starts on').selectOption('Sunday');
  await field(page, 'Periods per day').selectOption('3');
  await field(page, 'Periods per day').selectOption('6');
  await expect(field(page, 'Lunch break')).toHaveValue('5');

  await button(page, /^Breaks and bells/).click();
  await button(page, 'Add a break').click();
  await page.getByRole('checkbox', { name: 'A double lesson may span it' }).click();
  await button(page, 'Set a period’s own times').click();
  await expect(field(page, 'From')).toHaveValue('12:00');
  await field(page, 'From').fill('11h30');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/^Each period must end after it starts/]);
  await field(page, 'Minutes for lunch').fill('15');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Use other bells on some days').click();
  const other = page.getByRole('group', { name: 'Other bells', exact: true });
  await other.getByRole('checkbox', { name: 'Friday' }).click();
  await field(other, 'Minutes per period').fill('40');
  await expect(shown(page, 'From 08:00 to 12:45')).toBeVisible();
  await button(page, 'Save').click();

  const bells = { breaks: [{ afterPeriod: 2, minutes: 15 }], ownTimes: [{ period: 6, start: '11:30', end: '12:45' }] };
  await expect
    .poll(async () => (await account.call('listSchools', {})).schools)
    .toMatchObject([
      { ...bells, firstDay: 6, lunchPeriod: 5, lunchMinutes: 15, otherBells: [{ days: [4], periodMinutes: 40 }] },
    ]);
});

test('a school is duplicated for next year, without its timetable', async ({ page, account }) => {
  await goPro(account);
  const { data, lessons } = madeUpTimetable({ classes: 2, seed: 1 });
  const school = await seedSchool(account, data);
  await school.addVersion(lessons);
  await enterSchool(page, account, school);
  await openSection(page, 'Setup');
  await button(page, 'Duplicate for next year').click();
  await field(page, 'Name of the copy').fill('Next year');
  await button(page.getByRole('dialog'), 'Save').click();

  await expect(shown(page, 'Next year').last()).toBeVisible();
  await expect(button(page, 'Classes: 2')).toBeVisible();
  await expect(button(page, 'View timetable')).toBeDisabled();
  await expect.poll(async () => (await account.call('listSchools', {})).schools).toHaveLength(2);
});
