import { unpackLessons } from '@school-timetable/api';
import { classIdsOf, LIST_OF, periodTimes, teacherIdsOf } from '@school-timetable/timetable';
import { judge } from '@school-timetable/timetable/testing';

import { button, expect, field, shown, test } from '../harness';
import { typistAt } from '../harness/typist';

/** The account's one school as the server has it, once its timetable has arrived. */
const storedSchool = async (account) => {
  const records = async () => {
    const [{ id }] = (await account.call('listSchools', {})).schools;
    const { changes } = await account.call('listChanges', { id, since: '' });
    return (type) => changes.filter((change) => change.type === type && change.record).map(({ record }) => record);
  };
  await expect.poll(async () => (await records())('version')).toHaveLength(1);
  const all = await records();
  const lists = Object.entries(LIST_OF).map(([type, list]) => [list, all(type)]);
  return {
    data: { school: all('school')[0], ...Object.fromEntries(lists) },
    lessons: unpackLessons(all('version')[0].lessons),
  };
};

const nameIn = (records, id) => records.find((record) => record.id === id).name;

/** Each course as "classes | subject | teachers | its lessons' lengths", from the lessons that were placed. */
const placedCourses = ({ data, lessons }) =>
  data.requirements
    .map((course) =>
      [
        course.isCommon ? 'All' : classIdsOf(course, []).map((id) => nameIn(data.classes, id)),
        nameIn(data.subjects, course.subjectId),
        teacherIdsOf(course).map((id) => nameIn(data.teachers, id)),
        lessonsOf(lessons, course)
          .map(({ length = 1 }) => length)
          .sort((a, b) => b - a)
          .join('+'),
      ].join(' | '),
    )
    .sort();

const lessonsOf = (lessons, course) => lessons.filter(({ requirementId }) => requirementId === course.id);
const timesOf = ({ data, lessons }, isWanted) =>
  data.requirements
    .filter((course) => isWanted(nameIn(data.subjects, course.subjectId), course))
    .map((course) =>
      lessonsOf(lessons, course)
        .map(({ day, period }) => `${day}.${period}`)
        .sort(),
    );
const daysOf = ({ data, lessons }, teacher) => [
  ...new Set(
    lessons.filter(({ teacherId }) => teacherId && nameIn(data.teachers, teacherId) === teacher).map(({ day }) => day),
  ),
];

const generate = async (page, tap) => {
  await tap('Generate');
  await expect(field(page, 'Score: 100')).toBeVisible({ timeout: 60_000 });
};

const PRIMARY_COURSES = [
  ['Literacy', 7],
  ['Maths', 6],
  ['Science', 3],
  ['Topic', 4],
  ['Art', 2],
  ['RE', 1],
  ['Computing', 1],
  ['PE', 2, 'Teacher 7'],
  ['Music', 1, 'Teacher 8'],
  ['English', 2, 'Teacher 9'],
];
const DAYS_AWAY = {
  'Teacher 7': ['Wednesday', 'Friday'],
  'Teacher 8': ['Monday', 'Tuesday', 'Thursday'],
  'Teacher 9': ['Tuesday', 'Friday'],
};
const YEARS = [1, 2, 3, 4, 5, 6];

test('a primary of six classes with visiting teachers takes at most 100 taps', async ({ page, account }) => {
  const { effort, tap, save, type, pick, tick, tab, tapCell, addAnother, startSchool } = typistAt(page);
  await startSchool(account);
  await type('Start time', '8:45');
  await type('Minutes per period', '45');
  await tap(/^Breaks and bells/);
  await type('Minutes for lunch', '60');
  await tap('Add a break');
  await type('Minutes', '20');
  await expect(shown(page, 'From 08:45 to 14:35')).toBeVisible();
  await save();

  await tap('Add your first class');
  await type('Name', 'Year 1');
  await save();
  await tap('Add course');
  for (const [subject, hours, teacher = 'Teacher 1'] of PRIMARY_COURSES) {
    await type('Subject name', subject);
    await type('Teacher name', teacher);
    await type('Weekly hours', String(hours));
    if (subject === 'Art') {
      await tap(/^More options/);
      await pick('Split', 'A double');
    }
    await addAnother(subject);
  }
  await type('Subject name', 'Assembly');
  await type('Teacher name', 'Teacher 10');
  await type('Weekly hours', '1');
  await tick('Common course');
  await tap(/^More options/);
  await tap(/^Set times/);
  await tapCell('Friday', 1);
  await save();
  await expect(shown(page, '30 of 30 h')).toBeVisible();

  await tap('Back');
  await tap('Add class');
  await pick('Curriculum', 'Copy of Year 1');
  await pick('In place of Teacher 1', 'New…');
  for (const year of YEARS.slice(1)) {
    await type('Name', `Year ${year}`);
    await type('Teacher name', `Teacher ${year}`);
    await (year < 6 ? addAnother(`Year ${year}`) : save());
  }

  await tab('Teachers');
  for (const [teacher, days] of Object.entries(DAYS_AWAY)) {
    await tap(new RegExp(`^${teacher}`));
    for (const day of days) await tap(day);
    await tap('Back');
  }
  await tab('Subjects');
  for (const subject of [/^Literacy/, /^Maths/]) {
    await tap(subject);
    await tap(/^More options/);
    await tick('Better in the morning');
    await save();
  }
  await tab('Rooms');
  await tap('Add your first room');
  await type('Name', 'Hall');
  await type('Room type', 'Hall');
  await save();
  await tap('Back');
  await generate(page, tap);
  expect(effort.taps).toBe(65);

  const stored = await storedSchool(account);
  const { school, subjects } = stored.data;
  expect(judge(stored.data, stored.lessons)).toMatchObject({ broken: [], score: 100, classGaps: 0 });
  const typed = YEARS.flatMap((year) =>
    PRIMARY_COURSES.map(([subject, hours, teacher = `Teacher ${year}`]) =>
      [`Year ${year}`, subject, teacher, subject === 'Art' ? 2 : Array(hours).fill(1).join('+')].join(' | '),
    ),
  );
  expect(placedCourses(stored)).toEqual([...typed, 'All | Assembly | Teacher 10 | 1'].sort());
  expect(timesOf(stored, (subject) => subject === 'Assembly')).toEqual([['4.1']]);
  expect(daysOf(stored, 'Teacher 8').filter((day) => day !== 2 && day !== 4)).toEqual([]);
  expect(subjects.filter(({ prefersMorning }) => prefersMorning)).toHaveLength(2);
  expect([school.breaksAfter, periodTimes(school, 7).end]).toEqual([[2], '14:35']);
});

test('a secondary with a double, a shared lesson, options, half classes, a set time and a part-timer', async ({
  page,
  account,
}) => {
  const { tap, save, type, pick, tick, tab, tapCell, addAnother, startSchool } = typistAt(page);
  const course = async (subject, teacher, hours) => {
    await type('Subject name', subject);
    await (teacher ? type('Teacher name', teacher) : pick('Teacher', 'No teacher'));
    if (hours) await type('Weekly hours', hours);
    await tap(/^More options/);
  };
  const together = async (partner, group) => {
    await tap(/^Options and half classes/);
    if (partner) await pick('At the same time as', partner);
    if (group) await type('Group', group);
  };
  await startSchool(account);
  await save();
  await tap('Add your first class');
  await type('Name', '9A');
  await addAnother('9A');
  await type('Name', '9B');
  await tap(/^More options/);
  await tap(/^Times without lessons/);
  await tapCell('Monday', 1);
  await save();
  await tap('Back');
  await tap(/^9A/);

  await tap('Add course');
  await course('Maths', 'Teacher 1', '5');
  await pick('Split', 'Other…');
  await type('Lesson lengths', '2 + 1 + 1 + 1');
  await addAnother('Maths');
  await course('French', 'Teacher 2', '3');
  await addAnother('French');
  await course('Spanish', 'Teacher 3');
  await together('French · 9A');
  await addAnother('Spanish');
  await course('Study', null, '2');
  await addAnother('Study');
  await course('Science', 'Teacher 4', '2');
  await pick('Split', 'A double');
  await together(null, 'Group A');
  await addAnother('Science');
  await course('Science', 'Teacher 4');
  await together('Science · Group A · 9A', 'Group B');
  await tap('Save and add another');
  await expect(page.getByRole('alert')).toHaveText(/need teachers and rooms of their own/);
  await type('Teacher name', 'Teacher 5');
  await save();
  await expect(shown(page, '12 of 30 h')).toBeVisible();
  await expect(page.getByRole('group', { name: 'At the same time' })).toHaveText([
    /^At the same time3 hFrench.*Spanish/,
    /^At the same timeA double2 hScience · Group A.*Science · Group B/,
  ]);

  await tap('Copy a curriculum');
  await tick('9B');
  await tap('Copy');
  await tap('Add course');
  await course('Sport', 'Teacher 6', '2');
  await pick('Split', 'A double');
  await tap(/^Other classes/);
  await tick('9B');
  await tap(/^Other teachers/);
  await tick('Teacher 1');
  await tap(/^Set times/);
  await tapCell('Wednesday', 4);
  await expect(page.getByRole('alert')).toHaveText('A lesson of 2 periods does not fit here.');
  await tapCell('Monday', 1);
  await expect(page.getByRole('alert')).toHaveText('9B is unavailable then.');
  await tapCell('Wednesday', 1);
  await save();
  await tap('Back');
  await expect(button(page, /^9B/)).toContainText('14 of 29 h');

  await tab('Teachers');
  await tap('Edit Teacher 2');
  await tap(/^More options/);
  await type('Most days a week', '3');
  await type('Most hours a day', '2');
  await save();
  await tap(/^Teacher 6/);
  await tap('Add course');
  await pick('Subject', 'New…');
  await type('Subject name', 'Meeting');
  await save();
  await tap('Back');
  await tap('Back');
  await generate(page, tap);

  const stored = await storedSchool(account);
  expect(judge(stored.data, stored.lessons)).toMatchObject({ broken: [], score: 100, classGaps: 0 });
  const ofEach = [
    'French | Teacher 2 | 1+1+1',
    'Maths | Teacher 1 | 2+1+1+1',
    'Science | Teacher 4 | 2',
    'Science | Teacher 5 | 2',
    'Spanish | Teacher 3 | 1+1+1',
    'Study |  | 1+1',
  ];
  expect(placedCourses(stored)).toEqual(
    [
      ' | Meeting | Teacher 6 | 1+1',
      '9A,9B | Sport | Teacher 6,Teacher 1 | 2',
      ...['9A', '9B'].flatMap((name) => ofEach.map((line) => `${name} | ${line}`)),
    ].sort(),
  );
  for (const { id } of stored.data.classes) {
    for (const pair of [/French|Spanish/, /Science/]) {
      const [one, other] = timesOf(stored, (subject, { classId }) => classId === id && pair.test(subject));
      expect(one).toEqual(other);
    }
  }
  expect(timesOf(stored, (subject) => subject === 'Sport')).toEqual([['2.1']]);
  expect(daysOf(stored, 'Teacher 2')).toHaveLength(3);
});
