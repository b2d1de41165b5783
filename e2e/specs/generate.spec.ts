import { unpackLessons } from '@school-timetable/api';
import { buildSchool, madeUpSchool, madeUpTimetable } from '@school-timetable/timetable/testing';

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
  test,
} from '../harness';
import { chooseView, DAYS, gridLabels } from '../harness/timetable';

const ROWS = ['7A', '7B', '7C'].flatMap((name) => [
  [name, 'Maths', 'Teacher 1', 5],
  [name, 'English', 'Teacher 2', 5],
  [name, 'Science', 'Teacher 3', 4],
  [name, 'History', 'Teacher 4', 4],
]);
const school = ({ rows = [], week = {}, ...sketch } = {}) =>
  buildSchool({ week: { periodsPerDay: 6, lunchPeriod: 4, ...week }, rows: [...ROWS, ...rows], ...sketch });

/** It takes seconds, so a test can act while it runs. */
const slowSchool = () => madeUpSchool({ classes: 60, seed: 3, tightness: 1 });

const enter = async (page, account, data, lessons?) => {
  const seeded = await seedSchool(account, data);
  if (lessons) await seeded.addVersion(lessons);
  await enterSchool(page, account, seeded);
  await openSection(page, 'Generate');
  return seeded;
};
const generateAndView = async (page) => {
  await button(page, 'Generate').click();
  await expect(field(page, 'Score: 100')).toBeVisible({ timeout: 60_000 });
  await button(page, 'View timetable').click();
};
const storedLessons = async (seeded) => unpackLessons((await seeded.stored('version'))[0].lessons);

test('acceptance 3: a half day has no lesson after its last period', async ({ page, account }) => {
  await enter(page, account, school({ week: { halfDays: [{ day: 2, lastPeriod: 3 }] } }));
  await generateAndView(page);
  for (const name of ['7A', '7B', '7C']) {
    await chooseView(page, 'Class', name);
    const grid = await gridLabels(page);
    expect(grid.Wednesday.slice(3)).toEqual(['No school', 'No school', 'No school']);
    expect(
      Object.values(grid)
        .flat()
        .filter((label) => label.includes('Teacher')),
    ).toHaveLength(18);
  }
});

test('acceptance 4: a teacher has no lesson when unavailable', async ({ page, account }) => {
  const unavailable = [1, 2, 3].map((period) => ({ day: 0, period }));
  await enter(page, account, school({ teachers: { 'Teacher 1': { unavailable } } }));
  await generateAndView(page);
  await chooseView(page, 'Teacher', 'Teacher 1');
  const grid = await gridLabels(page);
  expect(grid.Monday.slice(0, 3)).toEqual(['Unavailable', 'Unavailable', 'Unavailable']);
  expect(
    Object.values(grid)
      .flat()
      .filter((label) => label.startsWith('Maths')),
  ).toHaveLength(15);
});

test('acceptance 5: a teacher over the maximum blocks generation, by name', async ({ page, account }) => {
  const seeded = await enter(page, account, school({ teachers: { 'Teacher 3': { maxWeeklyHours: 10 } } }));
  await openSection(page, 'Dashboard');
  await button(page, 'Generate').click();
  const problem = button(page, /^Teacher 3 has 12 hours to teach, but a weekly maximum of 10/);
  await expect(problem).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  expect(await seeded.stored('version')).toEqual([]);

  await problem.click();
  await expect(heading(page, 'Teacher 3')).toBeVisible();
});

test('acceptance 6: three classes score 100, with every day whole from period 1', async ({ page, account }) => {
  const seeded = await enter(page, account, school());
  await button(page, 'Generate').click();
  await expect(field(page, 'Score: 100')).toBeVisible({ timeout: 60_000 });
  await expect(field(page, 'Lessons placed: 54 of 54')).toBeVisible();
  await expect(field(page, 'Class gaps: 0')).toBeVisible();
  await expect(shown(page, /^No empty hours/)).toBeVisible();

  await button(page, 'View timetable').click();
  for (const name of ['7A', '7B', '7C']) {
    await expect(button(page, `Class: ${name}`)).toBeVisible();
    for (const day of Object.values(await gridLabels(page))) {
      const shape = day.filter((label) => label !== 'Lunch').map((label) => (label === 'Free' ? '.' : label[0]));
      expect(shape.join('')).toMatch(/^[MESH]+\.*$/);
      expect(day).not.toContain('Empty slot');
    }
    await button(page, 'Next').click();
  }
  await expect.poll(() => seeded.stored('version')).toMatchObject([{ score: 100, report: { gaps: 0, unplaced: [] } }]);
});

test('acceptance 7: a common course has the same two slots in every class', async ({ page, account }) => {
  await enter(page, account, school({ rows: [[null, 'Assembly', 'Teacher 5', 2]] }));
  await generateAndView(page);
  const slots = [];
  for (const name of ['7A', '7B', '7C']) {
    await chooseView(page, 'Class', name);
    const grid = await gridLabels(page);
    const isAssembly = (label) => label === 'Assembly, Teacher 5, common course';
    slots.push(DAYS.flatMap((day) => grid[day].flatMap((label, i) => (isAssembly(label) ? `${day} ${i + 1}` : []))));
  }
  expect(slots[0]).toHaveLength(2);
  expect(slots).toEqual([slots[0], slots[0], slots[0]]);
});

test('generating needs no network, and its version syncs later', async ({ page, context, account }) => {
  const seeded = await enter(page, account, school());
  await context.setOffline(true);
  await generateAndView(page);
  await expect(shown(page, 'Offline – changes will sync')).toBeVisible();
  expect(await seeded.stored('version')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => seeded.stored('version')).toHaveLength(1);
  expect(await storedLessons(seeded)).toHaveLength(54);
});

test('an impossible school is explained before and after generating anyway', async ({ page, account }) => {
  const data = school({
    rooms: { Lab: { roomType: 'Lab' } },
    subjects: { Maths: { requiresRoomType: 'Lab' }, English: { requiresRoomType: 'Lab' } },
  });
  await enter(page, account, data);
  const proof = button(page, /Lab.* 30 periods.* 25/);
  await expect(proof).toContainText('At least 5 lessons cannot be placed.');

  await button(page, 'Generate anyway').click();
  await expect(field(page, 'Lessons placed: 49 of 54')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'There are empty hours: 5 lessons are not placed.')).toBeVisible();
  await expect(proof).toBeVisible();
  await expect(button(page, 'Unplaced lessons: 5')).toBeVisible();
  await proof.click();
  await expect(button(page, 'Add room')).toBeVisible();
});

test('where only the no-gap rule is in the way, it names the class to allow free periods', async ({
  page,
  account,
}) => {
  const unavailable = [0, 1, 2, 3, 4].map((day) => ({ day, period: 1 }));
  await enter(
    page,
    account,
    buildSchool({ rows: [['7A', 'Maths', 'Teacher 1', 2]], teachers: { 'Teacher 1': { unavailable } } }),
  );
  await expect(button(page, /^Allowing free periods for 7A/)).toBeVisible();
  await button(page, 'Generate anyway').click();
  await expect(field(page, 'Lessons placed: 2 of 2')).toBeVisible({ timeout: 60_000 });
  await expect(button(page, /^Allowing free periods for 7A/)).toBeVisible();

  await openSection(page, 'Dashboard');
  await button(page, /^Score: /).waitFor();
  await button(page, 'Generate').click();
  await button(page, 'Allow free periods for this class').click();
  await expect(shown(page, 'Ready to generate')).toBeVisible();
});

test('a line of the report leads to its place in the timetable', async ({ page, account }) => {
  const data = school({
    rows: [['7B', 'Art', 'Teacher 5', 1, 'Studio']],
    classes: { '7B': { studentCount: 30 } },
    rooms: { Studio: { capacity: 12 } },
  });
  await enter(page, account, data);
  await button(page, 'Generate').click();
  await button(page, 'Rooms too small: 1').click({ timeout: 60_000 });
  await button(page, /^Studio seats 12/).click();
  await expect(heading(page, 'Timetable')).toBeVisible();
  await expect(button(page, /period \d: Art/)).toBeVisible();
});

test('hand-placed lessons are kept or dropped, as the user chooses', async ({ page, account }) => {
  const { data, lessons } = madeUpTimetable({ classes: 3, seed: 1 });
  const byHand = lessons.filter(({ classId }) => classId === 'c1').slice(0, 3);
  const edited = lessons.map((lesson) => ({ ...lesson, manual: byHand.includes(lesson) }));
  const seeded = await enter(page, account, data, edited);
  const [{ id, createdAt }] = await seeded.stored('version');
  const pinned = async () => (await storedLessons(seeded)).filter(({ manual }) => manual);
  const before = await pinned();

  await button(page, 'Generate').click();
  await button(page, /^Keep 3 lessons in place/).click();
  await expect(shown(page, 'Saved as “Version 1”')).toBeVisible({ timeout: 60_000 });
  await expect.poll(async () => (await seeded.stored('version'))[0].createdAt).not.toBe(createdAt);
  expect(await pinned()).toEqual(expect.arrayContaining(before));

  await button(page, 'Generate again').click();
  await button(page, 'Generate').click();
  await button(page, /^Start afresh.*your edits are lost/).click();
  await expect.poll(pinned, { timeout: 60_000 }).toEqual([]);
  expect(await seeded.stored('version')).toMatchObject([{ id }]);
});

test('without Pro a locked version has to be unlocked first', async ({ page, account }) => {
  const { data, lessons } = madeUpTimetable({ classes: 3, seed: 1 });
  const seeded = await seedSchool(account, data);
  await seeded.addVersion(lessons, { status: 'locked', statusBeforeLock: 'generated' });
  await enterSchool(page, account, seeded);
  await openSection(page, 'Generate');
  await expect(shown(page, 'Ready to generate')).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await button(page, 'Unlock').click();
  await button(page.getByRole('alertdialog'), 'Unlock').click();
  await expect(shown(page, 'This replaces “Version 1”.')).toBeVisible();
  await expect(button(page, 'Generate')).toBeEnabled();
});

test('at 20 versions it asks which one to delete', async ({ page, account }) => {
  await goPro(account);
  const { data, lessons } = madeUpTimetable({ classes: 3, seed: 1 });
  const seeded = await seedSchool(account, data);
  await seeded.addVersion(lessons, { status: 'locked', statusBeforeLock: 'generated' });
  for (let count = 1; count < 20; count++) await seeded.addVersion(lessons);
  await enterSchool(page, account, seeded);
  await openSection(page, 'Generate');
  await button(page, 'Generate').click();
  await expect(button(page, /^Version 1 /)).toBeDisabled();
  await button(page, /^Version 2 /).click();

  const names = async () => (await seeded.stored('version')).map(({ name }) => name);
  await expect.poll(names, { timeout: 60_000 }).toContain('Version 21');
  expect(await names()).toHaveLength(20);
  expect(await names()).not.toContain('Version 2');
});

test('it waits in the background, Cancel saves nothing, and the best so far is legal', async ({ page, account }) => {
  await goPro(account);
  const seeded = await enter(page, account, slowSchool());
  await page.evaluate(() => {
    window.setVisibility = (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    };
  });
  const startAndLeave = async () => {
    const left = page.waitForFunction(() => {
      if (!/\b[1-9]\d* of \d+ lessons placed/.test(document.body.innerText)) return false;
      window.setVisibility('hidden');
      return true;
    });
    await button(page, 'Generate').click();
    await left;
  };
  const comeBack = () => page.evaluate(() => window.setVisibility('visible'));

  await startAndLeave();
  await expect(shown(page, /^Pass [123]\/3$/)).toBeVisible();
  const progress = await page.getByRole('progressbar').getAttribute('aria-valuenow');
  await page.waitForTimeout(1500);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', progress);
  await button(page, 'Cancel').click();
  await comeBack();
  await expect(shown(page, 'Ready to generate')).toBeVisible();
  expect(await seeded.stored('version')).toEqual([]);

  await startAndLeave();
  await button(page, 'Use best so far').click();
  await comeBack();
  await expect(shown(page, 'Saved as “Version 1”')).toBeVisible();
  await button(page, 'View timetable').click();
  await expect(cell(page, 'Monday', 1)).toBeVisible();
  await openSection(page, 'Dashboard');
  await expect(button(page, 'Conflicts: 0')).toBeVisible();
});
