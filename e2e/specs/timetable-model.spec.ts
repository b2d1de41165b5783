import { buildLesson, buildSchool, madeUpTimetable } from '@school-timetable/timetable/testing';

import {
  button,
  cell,
  enterSchool,
  expect,
  field,
  goPro,
  LAPTOP,
  openSection,
  seedSchool,
  shown,
  test,
} from '../harness';
import { dragOver, enterTimetable, gridLabels, schoolCell, SIZES } from '../harness/timetable';

const LONG_NAME = 'Environmental Systems and Societies with Fieldwork and Laboratory Practice';
const PLAIN = buildSchool({
  week: {
    days: [0, 1, 6],
    firstDay: 6,
    periodsPerDay: 5,
    breaksAfter: [2],
    breaks: [{ afterPeriod: 2, minutes: 20 }],
    otherBells: [{ days: [1], startTime: '09:00', periodMinutes: 45 }],
  },
  rows: [
    ['7A', 'Science', 'Teacher 1', 2, 'Lab'],
    ['7A', 'French', 'Teacher 2', 1],
    ['7A', 'German', 'Teacher 3', 1, 'Annex'],
    ['7A', 'Maths', 'Teacher 4', 1],
    ['7A', LONG_NAME, 'Teacher 5', 1],
    ['7B', 'Art', 'Teacher 4', 1],
    ['7B', 'Music', 'Teacher 5', 1],
  ],
  classes: { '7A': { unavailable: [{ day: 1, period: 5 }] } },
});
const EXTRAS = [
  { longLessons: [2] },
  { togetherId: 'languages', group: 'Set 1' },
  { togetherId: 'languages', group: 'Set 2' },
  {},
  { fixed: [{ day: 1, period: 1 }] },
];
const SCHOOL = { ...PLAIN, requirements: PLAIN.requirements.map((course, i) => ({ ...course, ...EXTRAS[i] })) };
/** On Monday 7A has a double of Science, the languages and Maths, and 7B has Art and Music. */
const LESSONS = [
  buildLesson(SCHOOL, 'q0', 0, 1, { length: 2 }),
  buildLesson(SCHOOL, 'q1', 0, 3),
  buildLesson(SCHOOL, 'q2', 0, 3),
  buildLesson(SCHOOL, 'q3', 0, 4),
  buildLesson(SCHOOL, 'q4', 1, 1),
  buildLesson(SCHOOL, 'q5', 0, 1),
  buildLesson(SCHOOL, 'q6', 0, 2),
];

const enter = (page, account, changes = {}) =>
  enterTimetable(page, account, { data: SCHOOL, lessons: LESSONS, ...changes });
const sheet = (page) => page.getByRole('dialog');
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const expectDay = (page, day, subjects) =>
  expect.poll(async () => (await gridLabels(page))[day].map((label) => label.split(',')[0])).toEqual(subjects);
const tileOf = (page, title) => page.getByText(title, { exact: true }).locator('..').boundingBox();

for (const [size, options] of SIZES) {
  const isPhone = options !== LAPTOP;
  test.describe(size, () => {
    test.use(options);

    test('every kind of lesson has its block, at its true time', async ({ page, account }) => {
      await enter(page, account);
      const grid = await gridLabels(page);
      expect(Object.keys(grid)).toEqual(['Sunday', 'Monday', 'Tuesday']);
      expect(grid.Monday[1]).toBe('Science, Teacher 1, Lab, 2 periods');
      expect(grid.Tuesday[0]).toMatch(/fixed time$/);
      expect(grid.Tuesday[4]).toBe('Unavailable');
      await expect(page.getByLabel('Period 3, 09:50 to 10:35')).toBeVisible();
      await expect(shown(page, '09:00–09:45')).toBeVisible();

      const [second, third] = [
        await cell(page, 'Monday', 2).boundingBox(),
        await cell(page, 'Monday', 3).boundingBox(),
      ];
      expect(third.y - second.y).toBeGreaterThan(second.height + 3);
      expect((await tileOf(page, 'Science')).height).toBeGreaterThan(1.9 * second.height);
      const [french, german] = [await tileOf(page, 'French'), await tileOf(page, 'German')];
      expect(german.y).toBe(french.y);
      expect(german.x).toBeCloseTo(french.x + french.width, 0);
      const name = page.getByText(LONG_NAME, { exact: true });
      await expect(name).toHaveCSS('text-overflow', 'ellipsis');
      expect((await name.boundingBox()).height).toBeLessThan(second.height);

      await cell(page, 'Monday', 3).click();
      for (const text of ['French · Set 1', 'Teacher 2', 'German · Set 2', 'Teacher 3', 'Annex', '09:50–10:35']) {
        await expect(shown(sheet(page), text)).toBeVisible();
      }
    });

    test('each course of a crowded block is named', async ({ page, account }) => {
      await goPro(account);
      await enter(page, account, madeUpTimetable({ classes: 6, seed: 7, wholeModel: true }));
      const [, ...together] = Object.values(await gridLabels(page))
        .flat()
        .find((label) => /(.* \+ ){2}/.test(label))
        .match(/^([^,]+).*? \+ ([^,]+).*? \+ ([^,]+)/);
      for (const subject of together) await expect(shown(page, subject).first()).toBeVisible();
    });

    test('a lesson is dragged and pinned, and undo goes to it after a change of data', async ({ page, account }) => {
      await enter(page, account);
      const drop = await dragOver(page, cell(page, 'Monday', 4), cell(page, 'Tuesday', 2));
      await expect(cell(page, 'Monday', 3)).toHaveAccessibleName(/: Swap, French/);
      await expect(cell(page, 'Tuesday', 1)).toHaveAccessibleName(/: Blocked/);
      await drop();
      await expect(cell(page, 'Tuesday', 2)).toHaveAccessibleName(/: Maths.*pinned$/);
      await expect(sheet(page)).toHaveCount(0);

      // Held by its second period, a double still starts one earlier. It cannot span the break.
      await (
        await dragOver(page, cell(page, 'Monday', 2), cell(page, 'Sunday', 3))
      )();
      await expect(shown(page, /break/)).toBeVisible();
      await cell(page, 'Sunday', 1).click();
      await expectDay(page, 'Sunday', ['Science', 'Science', 'Free', 'Free', 'Free']);

      for (const [action, label] of [
        ['Unpin', /Teacher 4$/],
        ['Pin', /pinned$/],
        ['Unpin all lessons', /Teacher 4$/],
      ]) {
        await cell(page, 'Tuesday', 2).click();
        await button(page, action).click();
        await expect(cell(page, 'Tuesday', 2)).toHaveAccessibleName(label);
      }
      await expect(cell(page, 'Sunday', 1)).toHaveAccessibleName(/2 periods$/);
      for (let step = 0; step < 4; step++) await button(page, 'Undo').click();

      await openSection(page, 'Dashboard');
      await button(page, 'Teachers: 5').click();
      await button(page, /^Teacher 5/).click();
      await cell(page, 'Sunday', 5).click();
      await openSection(page, 'Timetable');
      await button(page, 'Next').click();
      await button(page, 'Undo').click();
      await expect(shown(page, /^Undone\. .*Maths for 7A/)).toBeVisible();
      await expect(button(page, /^Class: 7A/)).toBeVisible();
      await expectDay(page, 'Monday', ['Science', 'Science', 'French', 'Maths', 'Free']);
    });

    test('the whole school marks conflicts, is edited and says who is free', async ({ page, account }) => {
      await enter(page, account, { lessons: [...LESSONS.slice(0, 5), buildLesson(SCHOOL, 'q5', 0, 4), LESSONS[6]] });
      await button(page, 'Whole school').click();
      if (isPhone) {
        await expect(page.getByLabel(/^Who is free on/)).toHaveCount(5);
        await tab(page, 'Mon').click();
      }
      await expect(schoolCell(page, '7B', 'Monday', 4)).toHaveAccessibleName(/Art.*in conflict$/);
      await expect(button(page, /^Week of 7B, 1 conflict/)).toBeVisible();
      await (
        await dragOver(page, schoolCell(page, '7B', 'Monday', 4), schoolCell(page, '7B', 'Monday', 1))
      )();
      await expect(button(page, 'Score 100, Edited')).toBeVisible();

      await tab(page, 'Teacher').click();
      await schoolCell(page, 'Teacher 5', 'Monday', 2).click();
      await button(page, 'Remove').click();
      await expect(schoolCell(page, 'Teacher 5', 'Monday', 2)).toHaveCount(0);

      await button(page, 'Who is free on Monday, period 1').click();
      await expect(button(sheet(page), /^(Teacher \d|Lab|Annex)/)).toHaveText([
        /^Teacher 21 period that day/,
        /^Teacher 31 period that day/,
        'Teacher 5',
        'Annex',
      ]);
      await button(sheet(page), 'Teacher 5').click();
      await expect(button(page, 'Teacher: Teacher 5')).toBeVisible();
    });

    test('the whole school scrolls both ways under its headings', async ({ page, account }) => {
      await goPro(account);
      const { data, lessons } = madeUpTimetable({ classes: 24, seed: 1 });
      await enter(page, account, { data: { ...data, school: { ...data.school, periodsPerDay: 10 } }, lessons });
      await button(page, 'Whole school').click();
      const names = page.getByLabel(/^Week of /);
      const periods = page.getByLabel(/^Who is free on/);
      const [name, period] = [await names.first().boundingBox(), await periods.first().boundingBox()];
      await page.mouse.move(period.x + 100, period.y + 200);
      await page.mouse.wheel(5000, 5000);
      await expect(button(page, 'Week of 12D')).toBeInViewport();
      await expect(periods.last()).toHaveAccessibleName(isPhone ? /Monday, period 10$/ : /Friday, period 10$/);
      await expect(periods.last()).toBeInViewport();
      expect((await names.last().boundingBox()).x).toBe(name.x);
      expect((await periods.last().boundingBox()).y).toBe(period.y);
      await expect(page.getByLabel(/^12D, \w+, period 6:/).last()).toBeInViewport();

      // The browser can drop a key that comes while the last one still scrolls.
      await page.evaluate(() =>
        document.addEventListener('scrollend', ({ target }) => (globalThis.restsAt = target.scrollTop), true),
      );
      await button(page, 'Week of 12D').press('Home');
      await page.waitForFunction(() => globalThis.restsAt === 0);
      await expect(button(page, 'Week of 12D')).toHaveCount(0);
      await page.keyboard.press('End');
      await expect(button(page, 'Week of 12D')).toBeInViewport();
    });

    test('the report shows days of 1-1-1-6-7, and Improve keeps the pins', async ({ page, account }) => {
      const rows = ['7A', '7B', '7C', '7D'].map((name) => [name, 'Maths', 'Teacher 1', 4]);
      const classes = Object.fromEntries(rows.map(([name]) => [name, { gapsAllowed: true }]));
      const data = buildSchool({ week: { periodsPerDay: 7 }, rows, classes });
      const cells = [1, 1, 1, 6, 7].flatMap((count, day) => Array.from({ length: count }, (_, i) => [day, i + 1]));
      const lessons = cells.map(([day, period], i) =>
        buildLesson(data, `q${i % 4}`, day, period, { manual: i === 12 }),
      );
      await enter(page, account, { data, lessons });
      await button(page, /^Score 100/).click();
      await expect(button(sheet(page), /^Long days.*: 1$/)).toBeVisible();
      await button(sheet(page), 'Days with a lone lesson: 3').click();
      await button(sheet(page), /^Teacher 1 .*Tuesday/).click();
      await expect(button(page, 'Teacher: Teacher 1')).toBeVisible();

      await button(page, /^Score 100/).click();
      await button(page, 'Improve').click();
      await expect(button(page, 'Teachers: 1')).toBeVisible();
      await button(page, 'Apply').click();
      await expect(shown(page, /^Improved\./)).toBeVisible();
      await expect(cell(page, 'Friday', 4)).toHaveAccessibleName(/: Maths, 7A, pinned$/);
      await button(page, /^Score 100/).click();
      await expect(field(page, 'Long days of teachers: 0')).toBeVisible();
    });

    test('two versions are compared, and one is opened without making it active', async ({ page, account }) => {
      await goPro(account);
      const school = await seedSchool(account, SCHOOL);
      await school.addVersion(LESSONS.with(6, buildLesson(SCHOOL, 'q6', 0, 3)));
      const activeVersionId = await school.addVersion(LESSONS);
      await enterSchool(page, account, school);
      await openSection(page, 'Versions');
      await button(page, /^Version 1/).click();
      await button(page, /^Compare/).click();
      await expect(field(page, 'Score: 98, then 100')).toBeVisible();

      await tab(page, 'Changes').click();
      await expect(shown(page, /^Music for 7B moves from Monday period 3 to Monday period 2/)).toBeVisible();
      await expect(button(page, /^(Teacher \d|7[AB])$/)).toHaveText(['Teacher 5', '7B']);
      await button(page, '7B').click();
      const week = (name) => page.getByRole('group', { name });
      await expect(cell(week('Version 1'), 'Monday', 3)).toHaveAccessibleName(/: Differs, Music/);
      await expect(cell(week('Version 2'), 'Monday', 2)).toHaveAccessibleName(/: Differs, Music/);
      await expect(cell(week('Version 2'), 'Monday', 1)).toHaveAccessibleName(/: Art/);

      await button(week('Version 1'), 'Open').click();
      await expect(shown(page, '“Version 1” is not the active version.')).toBeVisible();
      await expectDay(page, 'Monday', ['Art', 'Empty slot', 'Music', 'Free', 'Free']);
      expect(await school.stored('school')).toMatchObject([{ activeVersionId }]);
    });
  });
}

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test('a sheet is a panel beside a grid that holds still, and text grows with the cell', async ({ page, account }) => {
    await enter(page, account);
    await expect(page.getByRole('menuitem', { name: 'Dashboard' })).toBeInViewport();
    const before = await cell(page, 'Tuesday', 1).boundingBox();
    const size = await page.getByText('Maths', { exact: true }).evaluate((text) => getComputedStyle(text).fontSize);
    expect(parseFloat(size)).toBeGreaterThan(13);
    await cell(page, 'Monday', 4).click();
    await cell(page, 'Monday', 1).click();
    await expect(shown(sheet(page), 'Lab')).toBeVisible();
    expect(await cell(page, 'Tuesday', 1).boundingBox()).toEqual(before);
    expect((await sheet(page).boundingBox()).x).toBeGreaterThanOrEqual(before.x + before.width);
    await button(page, 'Close').click();
    await button(page, '7B').click();
    await expectDay(page, 'Monday', ['Art', 'Music', 'Free', 'Free', 'Free']);
  });
});

test('empty slots are one figure on every screen, and a conflict is not among them', async ({ page, account }) => {
  // 7A has lost its languages, and 7B's Art clashes with 7A's Maths.
  const lessons = [LESSONS[0], LESSONS[3], LESSONS[4], buildLesson(SCHOOL, 'q5', 0, 4), LESSONS[6]];
  await enter(page, account, { lessons, fields: { status: 'locked', statusBeforeLock: 'edited' } });
  await button(page, /^Class: /).click();
  await expect(button(sheet(page), /^7[AB]/)).toHaveText([/1 empty slot$/, /2 empty slots$/]);
  await button(page, 'Close').click();
  await openSection(page, 'Dashboard');
  await button(page, 'Empty slots: 3').click();
  await expect(shown(page, /^This version is locked, so it cannot be repaired/)).toBeVisible();
  await expect(button(page, 'Repair')).toHaveCount(0);
});

test('with no courses left there is no score', async ({ page, account }) => {
  const school = await seedSchool(account, { ...SCHOOL, requirements: [] });
  await school.addVersion([]);
  await enterSchool(page, account, school);
  await openSection(page, 'Timetable');
  await expect(shown(page, 'No courses')).toBeVisible();
  await expect(shown(page, /^Score/)).toHaveCount(0);
});
