import { finish } from '@school-timetable/timetable';
import { buildLesson, buildSchool } from '@school-timetable/timetable/testing';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import { readSource } from '../readSource';
import { gridTable, lessonTable } from './timetableTables';
import { timetableWorkbook } from './timetableWorkbook';

const base = buildSchool({
  week: {
    days: [0, 6],
    firstDay: 6,
    periodsPerDay: 4,
    lunchPeriod: 3,
    halfDays: [{ day: 0, lastPeriod: 2 }],
    breaks: [{ afterPeriod: 1, minutes: 10 }],
    otherBells: [{ days: [0], startTime: '09:00', periodMinutes: 30 }],
  },
  rows: [
    ['7A', 'Science', 'Ada', 2, 'Lab'],
    ['7A', 'French', 'Ben', 1],
    ['7A', 'German', 'Cy', 1],
    [null, 'Assembly', 'Ada', 1],
  ],
  classes: { '7B': {} },
});
const extras = [
  { longLessons: [2], sharedWith: ['7B'], coTeacherIds: ['Ben'] },
  { togetherId: 'languages', group: 'A' },
  { togetherId: 'languages', group: 'B' },
];
const data = { ...base, requirements: base.requirements.map((course, i) => ({ ...course, ...extras[i] })) };
const lessons = [
  buildLesson(data, 'q3', 0, 1),
  buildLesson(data, 'q0', 6, 1, { length: 2 }),
  buildLesson(data, 'q1', 6, 4),
  buildLesson(data, 'q2', 6, 4),
];
const timetable = { data, lessons, language: 'en' };

test('a grid follows the week’s order and bells, with long, shared and parallel lessons', () => {
  const science = 'Science\nAda, Ben\nLab';
  expect(gridTable(timetable, 'class')).toEqual([
    ['', 'Sunday', 'Sunday', 'Sunday', 'Sunday', 'Monday', 'Monday'],
    [
      '',
      '1\n08:00–08:45',
      '2\n08:55–09:40',
      'Lunch\n09:40–10:25',
      '4\n10:25–11:10',
      '1\n09:00–09:30',
      '2\n09:30–10:00',
    ],
    ['7A', science, science, '', 'French (A)\nBen\n\nGerman (B)\nCy', 'Assembly\nAda', ''],
    ['7B', science, science, '', '', 'Assembly\nAda', ''],
  ]);
  const shared = 'Science\n7A, 7B\nLab';
  expect(gridTable(timetable, 'teacher')[3]).toEqual(['Ben', shared, shared, '', 'French (A)\n7A', '', '']);
});

test('the list has each lesson once, in order of time', () => {
  expect(lessonTable(timetable).slice(1)).toEqual([
    ['Sunday', 1, '08:00', '09:40', 2, '7A, 7B', 'Science', '', 'Ada, Ben', 'Lab'],
    ['Sunday', 4, '10:25', '11:10', 1, '7A', 'French', 'A', 'Ben', ''],
    ['Sunday', 4, '10:25', '11:10', 1, '7A', 'German', 'B', 'Cy', ''],
    ['Monday', 1, '09:00', '09:30', 1, 'All classes', 'Assembly', '', 'Ada', ''],
  ]);
});

test('a lesson that a change of the week left after a half day is still shown, and one outside it is not', () => {
  const stranded = { ...timetable, lessons: [buildLesson(data, 'q3', 0, 4), buildLesson(data, 'q3', 2, 1)] };
  expect(gridTable(stranded, 'class')[2].at(-1)).toBe('Assembly\nAda');
  expect(lessonTable(stranded)).toHaveLength(2);
});

test.each(['=1+1', '+A1', '007', '1E2', '<b>&amp;"', 'constructor', '__proto__', '$&', '_x0041_', 'الصف 七 🏫'])(
  'the name %s stays text',
  async (name) => {
    const school = buildSchool({ rows: [['7A', 'Maths', 'Ada', 1]] });
    const named = { ...school, subjects: [{ ...school.subjects[0], name }] };
    const bytes = await timetableWorkbook({ data: named, lessons: [buildLesson(named, 'q0', 0, 1)], language: 'en' });
    const sheetXml = Object.entries(unzipSync(bytes)).filter(([path]) => /worksheets\/\w+\.xml$/.test(path));
    expect(sheetXml.filter(([, xml]) => strFromU8(xml).includes('<f>'))).toEqual([]);
    expect(JSON.stringify(finish(readSource(bytes)).sheets.at(-1))).toContain(JSON.stringify(name));
  },
);

test('every fill has a pattern, as strict readers demand', async () =>
  expect(strFromU8(unzipSync(await timetableWorkbook(timetable))['xl/styles.xml'])).not.toContain('<fill/>'));
