import { packLessons, unpackLessons } from '@school-timetable/api';
import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';

import { button, cell, expect, field, openSection, shown, test } from '../harness';
import { chooseView, enterTimetable, gridLabels } from '../harness/timetable';

const SCHOOL = buildSchool({
  week: { days: [0, 1], periodsPerDay: 4 },
  rows: [
    ['7A', 'Maths', 'Teacher 4', 1],
    ['7A', 'Art', 'Teacher 1', 1, 'Studio'],
    ['7A', 'Music', 'Teacher 2', 1],
    ['7B', 'French', 'Teacher 3', 1],
    ['7B', 'Maths', 'Teacher 4', 1],
    ['7B', 'Sport', 'Teacher 5', 1],
  ],
});
/** On Monday 7A has Maths, Art and Music, and 7B has French, Maths and Sport. Tuesday is free. */
const LESSONS = SCHOOL.requirements.map(({ id }, i) => buildLesson(SCHOOL, id, 0, (i % 3) + 1));

const enter = (page, account, changes = {}) =>
  enterTimetable(page, account, { data: SCHOOL, lessons: LESSONS, ...changes });
const sheet = (page) => page.getByRole('dialog');
const act = async (page, period, action) => {
  await cell(page, 'Monday', period).click();
  await button(sheet(page), action).click();
};
const expectMonday = (page, subjects) =>
  expect.poll(async () => (await gridLabels(page)).Monday.map((label) => label.split(',')[0])).toEqual(subjects);
const stored = async (school) => {
  const [{ status, score, report, lessons }] = await school.stored('version');
  return { status, score, report, lessons: unpackLessons(lessons) };
};

/** Whether the grid draws a red outline in the cell. */
const isOutlinedRed = async (page, day, period) => {
  const { x, y, width, height } = await cell(page, day, period).boundingBox();
  return page
    .locator('path[stroke="#e54459"]')
    .evaluateAll(
      (paths, middle) =>
        paths.some((path) =>
          path.isPointInFill(new DOMPoint(middle.x, middle.y).matrixTransform(path.getScreenCTM().inverse())),
        ),
      { x: x + width / 2, y: y + height / 2 },
    );
};

for (const [which, period, subject] of [
  ['a mid-day lesson', 2, 'Art'],
  ['a day’s last lesson', 3, 'Music'],
]) {
  test(`acceptance 8: ${which} is removed, outlined red and restored from the fill list`, async ({ page, account }) => {
    const school = await enter(page, account);
    expect(await isOutlinedRed(page, 'Monday', period)).toBe(false);
    await act(page, period, 'Remove');
    await expect(cell(page, 'Monday', period)).toHaveAccessibleName(/Empty slot$/);
    expect(await isOutlinedRed(page, 'Monday', period)).toBe(true);
    expect(await isOutlinedRed(page, 'Monday', 1)).toBe(false);
    await expect(button(page, /^Score 8\d, Edited$/)).toBeVisible();

    await cell(page, 'Monday', period).click();
    await expect(button(sheet(page), /h left$/)).toHaveText([new RegExp(`^${subject} for 7A`)]);
    await button(sheet(page), /h left$/).click();
    await expectMonday(page, ['Maths', 'Art', 'Music', 'Free']);
    await expect(cell(page, 'Monday', period)).toHaveAccessibleName(/pinned$/);
    await expect(button(page, 'Score 100, Edited')).toBeVisible();
    await expect.poll(() => stored(school)).toMatchObject({ status: 'edited', score: 100, report: { gaps: 0 } });
  });
}

test('the fill list leaves out what is not legal, and says why', async ({ page, account }) => {
  await enter(page, account, { lessons: LESSONS.slice(2) });
  await cell(page, 'Monday', 2).click();
  await expect(button(sheet(page), /h left$/)).toHaveText([/^Art for 7A.*Studio.*Closes a gap/]);
  await expect(shown(sheet(page), 'Maths for 7A')).toHaveCount(0);
  await button(page, 'Why not the others?').click();
  await expect(shown(sheet(page), 'Teacher 4 teaches 7B then')).toBeVisible();
  await expect(button(sheet(page), /h left$/)).toHaveCount(1);
});

test('when nothing fits, the fill list spells out a chain', async ({ page, account }) => {
  const lessons = [buildLesson(SCHOOL, 'q1', 0, 1), ...LESSONS.slice(2)];
  await enter(page, account, { lessons });
  await cell(page, 'Monday', 2).click();
  await expect(shown(page, 'No unplaced lesson fits here as things stand.')).toBeVisible();
  await expect(sheet(page).getByRole('list').first()).toContainText('Maths for 7A is placed on');
  await button(page, 'Apply').first().click();
  await expect(button(page, 'Score 100, Edited')).toBeVisible();
});

test('an unplaced lesson lights up where it can go', async ({ page, account }) => {
  await enter(page, account, { lessons: LESSONS.filter((_, i) => i !== 4) });
  await button(page, '1 unplaced').click();
  await button(page, /^Maths for 7B/).click();
  await expect(button(page, /^Class: 7B/)).toBeVisible();
  const { Monday, Tuesday } = await gridLabels(page);
  expect(Monday).toEqual(['Blocked, French, Teacher 3', 'Free', 'Blocked, Sport, Teacher 5', 'Free']);
  expect(Tuesday.slice(0, 2)).toEqual(['Free', 'Free, opens gap']);
  await cell(page, 'Monday', 2).click();
  await expectMonday(page, ['French', 'Maths', 'Sport', 'Free']);
});

test('a move that breaks a rule is refused, with the conflict named', async ({ page, account }) => {
  const school = await enter(page, account);
  await act(page, 1, 'Move');
  await expect(cell(page, 'Monday', 2)).toHaveAccessibleName(/: Blocked, Art/);
  await cell(page, 'Monday', 2).click();
  await expect(shown(page, 'Teacher 4 teaches 7B then. Maths for 7B cannot take its place')).toBeVisible();
  await button(page, 'Cancel').click();
  await expectMonday(page, ['Maths', 'Art', 'Music', 'Free']);
  await expect(button(page, 'Undo')).toBeDisabled();
  expect(await stored(school)).toMatchObject({ status: 'generated' });
});

test('a long press leads to a swap, which is kept through a restart', async ({ page, account }) => {
  const school = await enter(page, account);
  const { x, y } = await cell(page, 'Monday', 1).boundingBox();
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 20, y: y + 20 }] });
  await expect(button(page, 'Remove')).toBeVisible();
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(shown(page, /^Moving Maths for 7A/)).toBeVisible();

  await expect(cell(page, 'Monday', 3)).toHaveAccessibleName(/: Swap, Music/);
  await cell(page, 'Monday', 3).tap();
  await expectMonday(page, ['Music', 'Art', 'Maths', 'Free']);
  await expect.poll(() => stored(school)).toMatchObject({ status: 'edited' });
  await page.reload();
  await button(page, 'View timetable').click();
  await expectMonday(page, ['Music', 'Art', 'Maths', 'Free']);
});

test('a chain makes room for a refused move, and is undone and redone as one step', async ({ page, account }) => {
  const school = await enter(page, account);
  const before = await stored(school);
  await act(page, 1, 'Move');
  await cell(page, 'Monday', 2).click();
  await button(page, 'Make room').click();
  const steps = sheet(page).getByRole('list').first().getByRole('listitem');
  await expect(steps.first()).toContainText('Maths for 7A moves from Monday period 1 to Monday period 2.');
  await expect(steps.filter({ hasText: 'Maths for 7B moves' })).toHaveCount(1);
  await button(page, 'Apply').first().click();
  await expect(cell(page, 'Monday', 2)).toHaveAccessibleName(/: Maths/);
  await expect(button(page, 'Score 100, Edited')).toBeVisible();
  await expect.poll(() => stored(school)).toMatchObject({ status: 'edited' });

  await openSection(page, 'Dashboard');
  await button(page, 'View timetable').click();
  await button(page, 'Undo').click();
  await expectMonday(page, ['Maths', 'Art', 'Music', 'Free']);
  await expect(button(page, 'Score 100, Generated')).toBeVisible();
  await expect.poll(() => stored(school)).toEqual(before);
  await button(page, 'Redo').click();
  await expect(cell(page, 'Monday', 2)).toHaveAccessibleName(/: Maths/);
});

test('making a teacher unavailable shows a conflict everywhere, and Repair clears it', async ({ page, account }) => {
  await enter(page, account);
  await openSection(page, 'Dashboard');
  await button(page, 'Teachers: 5').click();
  await button(page, /^Teacher 5/).click();
  await cell(page, 'Monday', 3).click();
  await openSection(page, 'Dashboard');
  await button(page, 'Conflicts: 1').click();

  await button(page, 'Teacher 5 is unavailable on Monday period 3, but has Sport for 7B.').click();
  await expect(cell(page, 'Monday', 3)).toHaveAccessibleName(/: Sport.*in conflict$/);
  await expect(button(page, /^(Class|Teacher): .*, 1 conflict/)).toBeVisible();

  await button(page, '1 conflict').click();
  await button(page, 'Repair').click({ trial: true });
  await expect(shown(sheet(page), 'Teacher 5 is unavailable')).toHaveCount(1);
  await button(page, 'Repair').click();
  await expect(shown(page, /^Sport for 7B moves from Monday period 3/)).toBeVisible();
  await expect(button(page, /^Score 100/)).toHaveCount(0);
  await button(page, 'Apply').click();
  await expect(button(page, 'No conflicts')).toBeVisible();
  await expect(button(page, /^Score 100/)).toBeVisible();
});

test('a conflict that arrives by sync shows without asking', async ({ page, account }) => {
  const school = await enter(page, account);
  await expect(button(page, 'No conflicts')).toBeVisible();
  const teacher = (await school.stored('teacher')).find(({ name }) => name === 'Teacher 1');
  const unavailable = [{ day: 0, period: 2 }];
  await account.call('putRecord', { ...teacher, type: 'teacher', unavailable, updatedAt: new Date().toISOString() });
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(cell(page, 'Monday', 2)).toHaveAccessibleName(/: Art.*in conflict$/);
});

test('a shorter day makes the version stale, and its lost lessons can be moved back in', async ({ page, account }) => {
  await enter(page, account);
  await openSection(page, 'Setup');
  await field(page, 'Periods per day').selectOption('2');
  await button(page, 'Save').click();
  await openSection(page, 'Timetable');
  await expect(shown(page, /^Stale/)).toBeVisible();

  await button(page, '2 conflicts').click();
  await expect(button(page, 'Lessons outside the week: 2')).toBeVisible();
  await button(page, /^Music for 7A is on Monday period 3/).click();
  await cell(page, 'Tuesday', 1).click();
  await expect(cell(page, 'Tuesday', 1)).toHaveAccessibleName(/: Music/);
  await expect(button(page, '1 conflict')).toBeVisible();

  await button(page, 'Repair').click();
  await button(page, 'Apply').click();
  await expect(button(page, 'Score 100, Edited')).toBeVisible();
  await expect(shown(page, /^Stale/)).toHaveCount(0);
});

test('a locked version is read-only until it is unlocked', async ({ page, account }) => {
  await enter(page, account, { lessons: LESSONS.slice(1), fields: { status: 'locked', statusBeforeLock: 'edited' } });
  await cell(page, 'Monday', 1).click();
  await expect(shown(page, 'This version is locked. Unlock it to change it.')).toBeVisible();
  await cell(page, 'Monday', 2).click();
  await expect(shown(sheet(page), 'Teacher 1')).toBeVisible();
  await expect(button(page, /^(Move|Remove)$/)).toHaveCount(0);
  await button(page, 'Close').click();

  await button(page, 'Unlock').click();
  await button(page.getByRole('alertdialog'), 'Unlock').click();
  await act(page, 2, 'Remove');
  await expect(button(page, '2 unplaced')).toBeVisible();
});

test('teachers and rooms have weeks too, found by search or from a lesson', async ({ page, account }) => {
  await enter(page, account);
  await act(page, 1, /^Teacher 4/);
  expect((await gridLabels(page)).Monday).toEqual(['Maths, 7A', 'Maths, 7B', 'Free', 'Free']);
  await button(page, 'Teacher: Teacher 4').click();
  await field(page, 'Search').fill('5');
  await expect(button(sheet(page), /^Teacher/)).toHaveText(['Teacher 5']);
  await button(sheet(page), 'Teacher 5').click();
  await button(page, 'Next').click();
  await expect(button(page, 'Teacher: Teacher 1')).toBeVisible();

  await chooseView(page, 'Room', 'Studio');
  await expect(cell(page, 'Monday', 2)).toHaveAccessibleName(/: Art, 7A, Teacher 1$/);
});

test('an edit that cannot be stored stays on screen, and is saved on Retry', async ({ page, account }) => {
  const school = await enter(page, account);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...input) {
      if (!window.hasSpace) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, input);
    };
  });
  await act(page, 3, 'Remove');
  await expect(button(page, 'Retry')).toBeVisible();
  await expectMonday(page, ['Maths', 'Art', 'Empty slot', 'Free']);
  await page.evaluate(() => (window.hasSpace = true));
  await button(page, 'Retry').click();
  await expect.poll(async () => (await stored(school)).lessons).toHaveLength(5);
});

test('edits that lose to another device can be restored', async ({ page, context, account }) => {
  const school = await enter(page, account);
  await context.setOffline(true);
  await act(page, 3, 'Remove');
  // An edit is drawn before it is saved, and it has to be in the queue to lose.
  await openSection(page, 'Dashboard');
  await expect(button(page, 'Empty slots: 1')).toBeVisible();
  await button(page, 'View timetable').click();
  const [version] = await school.stored('version');
  const updatedAt = new Date(Date.now() + 5000).toISOString();
  const only7A = unpackLessons(version.lessons).filter(
    ({ classId }) => classId === school.idOf('class', SCHOOL.classes[0].id),
  );
  await account.call('putRecord', { ...version, type: 'version', lessons: packLessons(only7A), updatedAt });
  await context.setOffline(false);

  await expectMonday(page, ['Maths', 'Art', 'Music', 'Free']);
  await button(page, 'Restore').click();
  await button(page.getByRole('alertdialog'), 'Restore').click();
  await expectMonday(page, ['Maths', 'Art', 'Empty slot', 'Free']);
});
