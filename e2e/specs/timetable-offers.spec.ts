import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';

import { button, cell, expect, shown, test } from '../harness';
import { chooseView, dragOver, enterTimetable, SIZES } from '../harness/timetable';

const sketch = {
  week: { days: [0, 1], periodsPerDay: 4 },
  rows: [
    ['7A', 'Maths', 'Teacher 1', 1, 'Studio'],
    ['7A', 'Art', 'Teacher 2', 1, 'Studio'],
    ['7A', 'Music', 'Teacher 1', 1],
    ['7A', 'French', 'Teacher 2', 1],
  ],
};
const SCHOOL = buildSchool(sketch);
/** On Monday Teacher 1 has Maths and Music. On Tuesday Teacher 2 has Art and French. */
const LESSONS = [
  buildLesson(SCHOOL, 'q0', 0, 1),
  buildLesson(SCHOOL, 'q2', 0, 2),
  buildLesson(SCHOOL, 'q1', 1, 1),
  buildLesson(SCHOOL, 'q3', 1, 2),
];
const SWAP = /^Swap with Art for 7A · Adds 4 days with a lone lesson/;

const sheet = (page) => page.getByRole('dialog');
const awayOn = (...cells) =>
  buildSchool({
    ...sketch,
    teachers: { 'Teacher 1': { unavailable: cells.map(([day, period]) => ({ day, period })) } },
  });
const previewRepair = async (page) => {
  await button(page, /^\d conflicts?$/).click();
  await button(page, 'Repair').click();
  await expect(button(page, 'Apply')).toBeEnabled();
};

for (const [size, options] of SIZES) {
  test.describe(size, () => {
    test.use(options);

    test('a dragged lesson says what dropping it would do, and the grid holds still', async ({ page, account }) => {
      await enterTimetable(page, account, { data: SCHOOL, lessons: LESSONS });
      const last = await cell(page, 'Tuesday', 4).boundingBox();
      const drop = await dragOver(page, cell(page, 'Monday', 1), cell(page, 'Tuesday', 1));
      await expect(shown(page, SWAP)).toBeVisible();
      await expect(button(page, 'Score 100, Generated')).toBeVisible();
      await drop();
      await expect(cell(page, 'Tuesday', 1)).toHaveAccessibleName(/: Maths.*pinned$/);
      await expect(cell(page, 'Monday', 1)).toHaveAccessibleName(/: Art, Teacher 2, Studio$/);
      expect(await cell(page, 'Tuesday', 4).boundingBox()).toEqual(last);
    });

    for (const [tab, name] of [
      ['Teacher', 'Teacher 1'],
      ['Room', 'Studio'],
    ]) {
      test(`the best places list a swap with its effect, in a ${tab}’s week`, async ({ page, account }) => {
        await enterTimetable(page, account, { data: SCHOOL, lessons: LESSONS });
        await chooseView(page, tab, name);
        await cell(page, 'Monday', 1).click();
        await button(page, 'Move').click();
        await expect(cell(page, 'Tuesday', 1)).toHaveAccessibleName(/: Swap/);
        await button(page, 'Best places').click();
        await expect(button(sheet(page), /day period \d/).first()).toContainText('Swap with Music for 7A');
        await shown(sheet(page), SWAP).click();
        await expect(cell(page, 'Tuesday', 1)).toHaveAccessibleName(/: Maths, 7A.*pinned$/);
      });
    }

    test('Repair says what gets worse, and who needs a new sheet', async ({ page, account }) => {
      await enterTimetable(page, account, {
        data: awayOn([0, 2], [0, 3], [0, 4], [1, 2], [1, 3], [1, 4]),
        lessons: LESSONS,
      });
      await previewRepair(page);
      await expect(shown(page, /^This leaves no conflict and no empty hour/)).toBeVisible();
      await expect(shown(page, 'What gets worse').locator('..')).toContainText('lone lesson');
      await expect(sheet(page).getByText(/^(Teacher \d|7A)$/)).toHaveText(['Teacher 1', 'Teacher 2', '7A']);
    });

    test('a repair that cannot be complete says why, and does not advise generating', async ({ page, account }) => {
      const data = awayOn([0, 2], [0, 3], [0, 4], [1, 1], [1, 2], [1, 3], [1, 4]);
      await enterTimetable(page, account, { data, lessons: LESSONS });
      await previewRepair(page);
      await expect(shown(page, /^This still leaves 1 unplaced/)).toBeVisible();
      await expect(shown(sheet(page), /Teacher 1 has 2 hours/).first()).toBeVisible();
      await expect(shown(sheet(page), /Generat\w+ again/)).toHaveCount(0);
    });
  });
}
