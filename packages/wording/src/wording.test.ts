import { createReport, finish, precheck, searchProofs } from '@school-timetable/timetable';
import { buildLesson, buildSchool, impossibleSchools } from '@school-timetable/timetable/testing';
import { expect, test } from 'vitest';

import { isolateName } from './isolateName';
import { createWording } from './wording';

const at = (day, period) => ({ day, period });
const lessonsOf = (data, ...places) => places.map(([id, day, period]) => buildLesson(data, id, day, period));
const view = { type: 'class', id: '7A' };

const school = buildSchool({
  rows: [
    ['7A', 'Maths', 'Teacher 4', 2],
    ['7B', 'Maths', 'Teacher 4', 1],
    ['7A', 'Art', 'Teacher 5', 1],
  ],
  teachers: { 'Teacher 5': { unavailable: [at(0, 1)] } },
});

test('a blocker names the teacher and the numbers, and leads to the record', () => {
  const data = buildSchool({
    rows: [['7A', 'Maths', 'Teacher 4', 12]],
    teachers: { 'Teacher 4': { maxWeeklyHours: 10 } },
  });
  expect(createWording('en', data).blocker(precheck(data)[0])).toEqual({
    text: 'Teacher 4 has 12 hours to teach, but a weekly maximum of 10.',
    advice: 'Raise the maximum, or give 2 hours to another teacher.',
    leadsTo: { to: 'record', record: { type: 'teacher', id: 'Teacher 4' } },
  });
  expect(createWording('fr', data).blocker(precheck(data)[0]).text).toBe(
    'Teacher 4 a 12 heures à assurer, pour un maximum de 10 par semaine.',
  );
});

test.each([
  [1, 1],
  [2, 1],
  [1, 2],
  [2, 2],
])('a fixed double that meets a lesson fixed in period %i, of length %i, is a clash', (period, length) => {
  const data = buildSchool({
    rows: [
      ['7A', 'Art', 'T1', 2, { longLessons: [2], fixed: [{ ...at(0, 1), length: 2 }] }],
      ['7B', 'Art', 'T1', length, { longLessons: length > 1 ? [length] : [], fixed: [{ ...at(0, period), length }] }],
    ],
    classes: { '7B': { gapsAllowed: true } },
  });
  expect(createWording('en', data).proof(finish(searchProofs(data))[0])).toMatchObject({
    text: expect.stringContaining('Lessons that need T1 are fixed at the same time.'),
    advice: 'Change or remove a fixed time.',
  });
});

test.each([
  ['noRoomOfType', 'Science needs a room of type lab, but the school has none. At least 3 lessons cannot be placed.'],
  ['roomOfWrongType', 'Science needs a room of type lab, but is set in Hall, which is not one.'],
  ['roomsOverbooked', 'Lab needs 4 periods for lessons. Only 3 are open to them.'],
  ['teacherBesideCommon', 'T2 needs 5 periods for lessons. That includes Assembly for all classes'],
  ['teachersShareSlots', '7A needs 4 periods for Maths for 7A and Art for 7A. They are taught by T1 and T2.'],
  ['daysCutShort', 'Only 3 can be reached without a gap. The day ends early, since no lesson can be held on Monday'],
  ['lateOnTwoDays', 'will take 2 days. To have no gap, 7A must fill 2 periods beforehand, but has 1 hour'],
  ['periodsShortOfHours', 'on Monday period 1 and Tuesday period 1. All that can be held then is Maths for 7A'],
  ['periodShortOfTeachers', 'on Monday period 1. Every lesson that they can have then needs the same teacher: T1.'],
  ['periodShortOfRooms', 'needs the same room: Lab.'],
  ['periodShortOfClasses', 'must teach on Monday period 1. They have only 2 classes to teach then: 7A and 7B.'],
  ['teacherWantedTwice', 'French / German for 7A run together, but two of them need T1.'],
  ['noPeriodOpenToAll', 'No period is open to French / German for 7A'],
  ['noStretchLongEnough', 'Art for 7A needs 3 periods in a row'],
  ['tooFewStretches', 'T1 needs 2 stretches of 3 periods for lessons. Only 1 fits between lunch, breaks and absences.'],
  ['doublesOverDailyMaximum', 'their maximum of 3 hours a day leaves room for 2.'],
  ['fixedOverBreak', 'Art for 7A is fixed where its 2 periods would meet lunch, a break,'],
  ['fixedTimeClosed', 'Art for 7A is fixed at a time that is closed'],
  [
    'fixedTimesClash',
    'Lessons that need T1 are fixed at the same time. Fixed times: Art for 7A on Monday period 1 and',
  ],
  ['fixedTimeForcesGap', 'has 2 hours of other lessons. Fixed time: Swimming for 7A on Monday period 4.'],
  ['weekTooThin', 'the week holds 6 of their 9 hours. At least 3 lessons cannot be placed without a gap.'],
])('the proof %s gives its cause, and what to change, in both languages', (kind, sentence) => {
  const data = impossibleSchools()[kind];
  const [english, french] = ['en', 'fr'].map((language) =>
    createWording(language, data).proof(finish(searchProofs(data))[0]),
  );
  expect(english.text).toContain(sentence);
  for (const { text, advice } of [english, french]) expect(`${text} ${advice}`).toMatch(/^[^{}]+\. [^{}]+\.$/);
  expect(french.text).not.toBe(english.text);
});

test('the report says why the promise does not hold, and what would help', () => {
  const lessons = lessonsOf(school, ['q0', 0, 2], ['q1', 0, 3], ['q2', 1, 1]);
  const report = createReport(school, lessons);
  const words = createWording('en', school, lessons);
  expect(words.promise(report)).toBe('There are empty hours: 1 lesson is not placed and classes have 3 gaps.');
  expect(words.unplaced(report.unplaced[0], report)).toEqual({
    text: 'Maths for 7A, with Teacher 4: 1 hour is not placed.',
    cause: 'It can be placed by hand on Monday period 1.',
    leadsTo: { to: 'timetable', view, cell: at(0, 1) },
  });
  expect(words.gap(report.classGaps[1], report)).toMatchObject({
    text: '7B has a gap on Monday period 1.',
    cause: 'Maths for 7B can move there from Monday period 3.',
  });
});

test('a lesson in conflict is not called unplaced', () => {
  const lessons = lessonsOf(school, ['q1', 0, 1], ['q0', 0, 1], ['q2', 1, 1]);
  const report = createReport(school, lessons);
  const words = createWording('en', school, lessons);
  expect(words.promise(report)).toBe('There are empty hours: 1 lesson is not placed and 1 lesson is in conflict.');
  expect(words.unplaced(report.unplaced[0], report).text).toContain('1 hour is not placed');
});

test('a pin that forces a gap is named, and generating again is not advised', () => {
  const lessons = [buildLesson(school, 'q1', 0, 2, { manual: true })];
  const report = createReport(school, lessons, []);
  expect(createWording('en', school, lessons).gap(report.classGaps[0], report)).toMatchObject({
    cause: 'No timetable with this pin has every lesson and no gap: Maths for 7B on Monday period 2.',
    advice: 'Move or unpin it.',
  });
});

test('without a proof, nothing is called impossible', () => {
  const bottlenecks = [
    { type: 'teacher', id: 'Teacher 4', evictions: 9 },
    { type: 'class', id: '7A', evictions: 2 },
  ];
  const unplaced = { requirementId: 'q0', hours: 2, missing: 2, reason: { kind: 'notFound', bottlenecks } };
  expect(createWording('en', school).unplaced(unplaced, createReport(school, []))).toMatchObject({
    cause: 'No way was found in time, though there may be one. The tightest were Teacher 4 and 7A.',
    leadsTo: { to: 'record', record: { type: 'teacher', id: 'Teacher 4' } },
  });
});

test.each([
  [5, 'S1, S2, S3, S4 and S5 need'],
  [9, 'S1, S2, S3, S4 and 5 more need'],
])('a list of %i names stays short', (length, start) => {
  const subjects = Array.from({ length }, (_, i) => `S${i + 1}`);
  const data = buildSchool({
    rows: subjects.map((subject) => ['7A', subject, 'T1', 1]),
    subjects: Object.fromEntries(subjects.map((subject) => [subject, { requiresRoomType: 'lab' }])),
  });
  expect(createWording('en', data).proof(finish(searchProofs(data))[0]).text).toContain(start);
});

test.each([
  '$t(terms.allClasses)',
  '{{count}}',
  '{{teacher}} {{- cell}}',
  '<b>R&D</b> l’été/2',
  "$& $1 $' $$",
  '{{',
  '七年级',
])('the name %s stays text', (name) => {
  const data = buildSchool({ rows: [[name, name, name, 1]] });
  const report = createReport(data, []);
  expect(createWording('en', data).unplaced(report.unplaced[0], report).text).toBe(
    `${name} for ${name}, with ${name}: 1 hour is not placed.`,
  );
});

test('a right-to-left name is isolated from its sentence, once', () => {
  const data = buildSchool({ rows: [['صف ٧', 'Maths', 'T1', 1]] });
  const sentence = createWording('en', data).requirement('q0');
  expect(sentence).toBe('Maths for \u2068صف ٧\u2069');
  expect(isolateName(sentence)).toBe(sentence);
});
