import { buildSchool } from '@school-timetable/timetable/testing';

import { button, cell, enterSchool, expect, field, seedSchool, shown, test } from '../harness';

const ROWS = [
  ['7A', 'Art', 'Teacher 1', 1],
  ['7A', 'History', 'Teacher 2', 3],
  ['7A', 'Maths', 'Teacher 3', 5],
];

const enter = async (page, account, sketch) => {
  const school = await seedSchool(account, buildSchool(sketch));
  await enterSchool(page, account, school);
  return school;
};
const openClass = async (page, name) => {
  await button(page, /^Classes: /).click();
  await button(page, new RegExp(`^${name}`)).click();
};
const tick = (within, name) => within.getByRole('checkbox', { name }).click();

test('a new course follows its subject, keeps what was typed, and stores nothing unasked', async ({
  page,
  account,
}) => {
  const school = await enter(page, account, { rows: ROWS, classes: { '7B': {} }, subjects: { Music: {} } });
  await button(page, 'Show').click();
  await button(page, 'Add course').click();
  await field(page, 'Subject').selectOption('History');
  await expect(field(page, 'Teacher')).toHaveValue(school.idOf('teacher', 'Teacher 2'));
  await field(page, 'Subject').selectOption('Music');
  await expect(field(page, 'Teacher name')).toHaveValue('');
  await field(page, 'Weekly hours').fill('2');
  await field(page, 'Subject').selectOption('Maths');
  await button(page, 'Save and add another').dblclick();
  await expect(shown(page, 'Added Maths')).toBeVisible();
  await field(page, 'Subject').selectOption('History');
  await button(page, 'Save and add another').click();
  await expect(shown(page, 'Added History')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /Teacher \d/)).toHaveText(['HistoryTeacher 23 h', 'MathsTeacher 32 h']);

  await button(page, 'Add course').click();
  await field(page, 'Subject').selectOption('Maths');
  await expect(shown(page, '7B has Maths already.')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Keep both').click();
  await expect.poll(() => school.stored('requirement')).toHaveLength(6);
});

test('a curriculum goes to several classes with their own teachers, and Common asks both ways', async ({
  page,
  account,
}) => {
  const school = await enter(page, account, {
    rows: [...ROWS, ['7C', 'Maths', 'Teacher 3', 4]],
    classes: { '7B': {} },
  });
  await openClass(page, '7A');
  await button(page, 'Copy a curriculum').click();
  await tick(page, '7B');
  await tick(page, '7C');
  await field(page, 'In place of Teacher 3').selectOption('New…');
  await button(page, 'Copy').click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await field(page, 'Teacher name').fill('Teacher 4');
  await button(page, 'Copy').click();
  await expect.poll(() => school.stored('requirement')).toHaveLength(9);

  await button(page, /^Art/).click();
  await tick(page, 'Common course');
  await expect(shown(page, '7B, 7C have Art already.')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Replace with this course').click();
  await expect.poll(() => school.stored('requirement')).toHaveLength(7);

  await button(page, 'Back').click();
  await button(page, 'Allocation').click();
  await expect(button(page, '7B, Maths: 5 h, Teacher 4')).toBeVisible();
  await expect(button(page, '7C 8 of 20 h')).toBeVisible();
  await button(page, '7C, Art: 1 h, Teacher 1').click();
  await tick(page, 'Common course');
  await tick(page, '7B');
  await button(page, 'Save').click();
  await expect(page.getByRole('alertdialog', { name: 'Take Art from 1 class?' })).toContainText('7A');
  await button(page, 'Take it away').click();
  await expect(button(page, '7C, Art: 1 h, Teacher 1')).toBeVisible();
  await button(page, '7A, Art: No course').click();
  await button(page, 'Save').click();
  await expect(button(page, '7A, Art: 1 h, Teacher 1')).toBeVisible();
});

test('a subject’s heading in the allocation table breaks no word', async ({ page, account }) => {
  await enter(page, account, { rows: [['7A', 'Mathematics', 'Teacher 1', 4]] });
  await button(page, /^Allocation table/).click();
  expect((await shown(page, 'Mathematics').boundingBox()).height).toBeLessThan(20);
});

test('a teacher’s courses are handed to others in one sheet', async ({ page, account }) => {
  await enter(page, account, { rows: [...ROWS, ['7B', 'Maths', 'Teacher 3', 4], ['7C', 'Maths', 'Teacher 3', 2]] });
  await button(page, 'Teachers: 3').click();
  await shown(page, 'Teacher 3').click();
  await button(page, 'Hand courses to others').click();
  await field(page, 'All courses go to').selectOption('Teacher 1');
  await field(page, 'Maths · 7B · 4 h').selectOption('Teacher 2');
  await expect(shown(page, /^Would have/)).toHaveText(['Would have 8 of 60 h', 'Would have 7 of 60 h']);
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(button(page, /^Teacher \d/)).toHaveText([/^Teacher 18 of/, /^Teacher 27 of/, /^Teacher 30 of/]);
});

test('a course whose class another device deleted asks for one that is left', async ({ page, account }) => {
  const school = await seedSchool(account, buildSchool({ rows: [...ROWS, ['7B', 'Music', 'Teacher 1', 2]] }));
  await account.call('deleteRecord', { type: 'class', id: school.idOf('class', '7B') });
  await enterSchool(page, account, school);
  await expect(shown(page, '1 course uses something that was deleted')).toBeVisible();
  await button(page, 'Show').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose one.')).toBeVisible();
  await tick(page, '7A');
  await button(page, 'Save').click();
  await expect(shown(page, '11 of 20 h')).toBeVisible();
});

test('neither copying nor handing over puts a teacher in two courses at the same time', async ({ page, account }) => {
  const options = { togetherId: 'options' };
  const rows = [
    ['7A', 'French', 'Teacher 1', 2, options],
    ['7A', 'Spanish', 'Teacher 2', 2, options],
  ];
  const school = await enter(page, account, { rows, classes: { '7B': {} } });
  const twoPlaces = 'Teacher 2 would teach two courses that run at the same time.';
  await openClass(page, '7B');
  await button(page, 'Copy a curriculum').click();
  await field(page, 'In place of Teacher 1').selectOption('Teacher 2');
  await button(page, 'Copy').click();
  await expect(page.getByRole('alert')).toHaveText(twoPlaces);
  await field(page, 'In place of Teacher 2').selectOption('Teacher 1');
  await button(page, 'Copy').click();
  await expect.poll(() => school.stored('requirement')).toHaveLength(4);

  await button(page, 'Back').click();
  await button(page, 'Add class').click();
  await field(page, 'Name').fill('7C');
  await field(page, 'Curriculum').selectOption('Copy of 7A');
  await field(page, 'In place of Teacher 1').selectOption('Teacher 2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(twoPlaces);
  await field(page, 'Curriculum').selectOption('Start empty');
  await button(page, 'Save').click();

  await page.getByRole('tab', { name: 'Teachers' }).click();
  await button(page, /^Teacher 1/).click();
  await button(page, 'Hand courses to others').click();
  await field(page, 'All courses go to').selectOption('Teacher 2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(twoPlaces);
});

test('a time cannot be set where another course of the class or the teacher has one', async ({ page, account }) => {
  const at = (day) => ({ fixed: [{ day, period: 1 }] });
  const rows = [
    ['7A', 'Art', 'Teacher 1', 1],
    [null, 'Assembly', 'Teacher 2', 1, at(0)],
    ['7B', 'Music', 'Teacher 1', 1, at(1)],
    ['7B', 'Sport', 'Teacher 3', 1, at(2)],
  ];
  await enter(page, account, { rows, classes: { '7C': {} } });
  await expect(shown(page, 'no courses yet')).toHaveCount(0);
  await openClass(page, '7A');
  await button(page, /^Art/).click();
  await button(page, /^More options/).click();
  await button(page, /^Set times/).click();
  await cell(page, 'Monday', 1).click();
  await expect(page.getByRole('alert')).toHaveText('Assembly is set for then.');
  await cell(page, 'Tuesday', 1).click();
  await expect(page.getByRole('alert')).toHaveText('Music is set for then.');
  await cell(page, 'Wednesday', 1).click();
  await button(page, 'Save').click();
  await expect(button(page, /^Art/)).toContainText('1 set time');
});
