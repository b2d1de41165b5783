import { finish, LIST_OF, weekView } from '@school-timetable/timetable';
import { buildLesson, buildSchool, madeUpTimetable } from '@school-timetable/timetable/testing';

import { i18n } from '../../../translations/i18n';
import { BODY } from './pages';
import { HEADING_HEIGHT, planWall, SMALLEST_TYPE } from './planWall';
import { shortNames } from './shortNames';
import { wallBands } from './wallColumns';

const plan = ({ data, lessons }, type) =>
  finish(planWall(i18n.getFixedT('en'), { data, version: { lessons }, type }, data[LIST_OF[type]]));

it.each([
  [5, 8, [5]],
  [5, 10, [3, 2]],
  [7, 12, [3, 3, 1]],
])('splits %i days of %i periods into pages of %j days', (days, periodsPerDay, expected) => {
  const week = buildSchool({ week: { days: [...Array(days).keys()], periodsPerDay }, rows: [] }).school;
  expect(wallBands(week, []).map((band) => band.days.length)).toEqual(expected);
});

it('gives each day its own times, and lunch a column only where a lesson was left in it', () => {
  const otherBells = [{ days: [1], startTime: '09:00', periodMinutes: 30 }];
  const week = buildSchool({ week: { days: [0, 1], periodsPerDay: 3, lunchPeriod: 2, otherBells }, rows: [] }).school;
  const [{ columns, pauses }] = wallBands(week, [{ day: 1, period: 2 }]);
  expect(columns.map(({ start }) => start)).toEqual(['08:00', '09:30', '09:00', '09:30', '10:00']);
  expect(pauses).toHaveLength(1);
});

it.each(['class', 'teacher', 'room'])('has every %s and lesson once, in readable type, within the page', (type) => {
  const timetable = madeUpTimetable({ classes: 16, seed: 3 });
  const { data, lessons } = timetable;
  const holders = data[LIST_OF[type]];
  const pages = plan(timetable, type);
  expect(pages.length).toBeLessThanOrEqual(Math.ceil(holders.length / 10));
  expect(pages.flatMap(({ rows }) => rows.map(({ name, tiles }) => [name, tiles.length]))).toEqual(
    holders.map(({ id, name }) => [
      name,
      weekView(data, lessons, { type, id }).blocks.flatMap(({ parts }) => parts).length,
    ]),
  );
  for (const { rows, typeSize } of pages) {
    expect(typeSize).toBeGreaterThanOrEqual(SMALLEST_TYPE);
    expect(rows.reduce((sum, { height }) => sum + height, HEADING_HEIGHT)).toBeLessThanOrEqual(BODY.height + 0.001);
  }
});

it('makes a double one tile, stacks groups, and spells out what it shortens', () => {
  const base = buildSchool({
    week: { periodsPerDay: 8 },
    rows: [
      ['7A', 'Physical Education', 'Ada Lovelace', 2],
      ['7A', 'Art', 'Bo', 1],
      ['7A', 'IT', 'Cy', 1],
    ],
    teachers: { 'Ada Lovelace': { shortCode: 'LOV' } },
  });
  const extras = [{ longLessons: [2] }, { togetherId: 't', group: 'G1' }, { togetherId: 't', group: 'G2' }];
  const data = { ...base, requirements: base.requirements.map((course, i) => ({ ...course, ...extras[i] })) };
  const lessons = [
    buildLesson(data, 'q0', 0, 1, { length: 2 }),
    buildLesson(data, 'q1', 1, 1),
    buildLesson(data, 'q2', 1, 1),
  ];
  const [{ band, rows, key }] = plan({ data, lessons }, 'class');
  expect(rows[0].tiles).toMatchObject([
    { lines: ['PE', 'LOV'], width: expect.closeTo(2 * band.columnWidth), top: 0, height: 1 },
    { lines: ['Art', 'G1', 'Bo'], top: 0, height: 0.5 },
    { lines: ['IT', 'G2', 'Cy'], top: 0.5, height: 0.5 },
  ]);
  expect(key.replace(/[\u2068\u2069]/g, '').replace(/\s+/g, ' ')).toBe('PE = Physical Education · LOV = Ada Lovelace');
});

it('keeps a subject whole in a wide tile, and lets short names share a line', () => {
  const base = buildSchool({ week: { periodsPerDay: 8 }, rows: [['7A', 'Science', 'T1', 3, 'L1']] });
  const data = { ...base, requirements: [{ ...base.requirements[0], longLessons: [2], group: 'Science' }] };
  const lessons = [buildLesson(data, 'q0', 0, 1, { length: 2 }), buildLesson(data, 'q0', 1, 1)];
  expect(plan({ data, lessons }, 'class')[0].rows[0].tiles.map(({ lines }) => lines)).toEqual([
    ['Science', 'T1, L1'],
    ['Scie', 'T1', 'L1'],
  ]);
});

it('never gives two names one short form', () => {
  const names = [
    'Year 7A',
    'Year 7B',
    'Math',
    'Mathematics',
    'Mathematik',
    'Mathématiques',
    'Maths',
    'Matters',
    'Matches',
    'Material',
    '------',
  ];
  const forms = shortNames(names, (text) => text.length <= 4);
  expect([...forms.values()].slice(0, 4)).toEqual(['Math', 'Y7A', 'Y7B', 'Mat']);
  expect(new Set(forms.values()).size).toBe(names.length);
  expect([...forms.values()].filter((form) => form.length > 4 || form === '')).toEqual([]);
});
