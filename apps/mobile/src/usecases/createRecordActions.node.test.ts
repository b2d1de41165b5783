import { startStandIn } from '@school-timetable/server/testing';
import { inspect } from '@school-timetable/timetable';
import { buildSchool } from '@school-timetable/timetable/testing';
import { afterAll, expect, test } from 'vitest';

import {
  aTeacher,
  aTimetable,
  dataOf,
  enterSchool,
  newUser,
  problemFrom,
  teacherNames,
} from '../infrastructures/testing/samples';
import { copyCurriculum } from './records/copyCurriculum';

const server = await startStandIn();
afterAll(server.close);

const inNewSchool = async (plan?) => {
  const phone = await newUser(server.url, plan);
  await phone.app.schools.create('School');
  const add = (...names) =>
    phone.app.records.saveMany(names.map((name) => ({ type: 'teacher', record: aTeacher(name) })));
  return { ...phone, add };
};
const numbered = (count) => Array.from({ length: count }, (_, i) => `Teacher ${i}`);

test('records are tidied, and listed as people would sort them', async () => {
  const { app, add } = await inNewSchool();
  await add('10A', 'Zone', ' 7b ', 'École', '7A', 'effort');
  expect(teacherNames(app)).toEqual(['7A', '7b', '10A', 'École', 'effort', 'Zone']);
});

test('a repeated name or a bad field saves none of the records', async () => {
  const { app, add } = await inNewSchool();
  await add('École');
  expect(await problemFrom(add('Other', ' e\u0301COLE'))).toEqual({ kind: 'nameTaken' });
  expect(await problemFrom(add('Twin', 'twin'))).toEqual({ kind: 'nameTaken' });
  expect(await problemFrom(add('Other', ' '))).toMatchObject({ kind: 'invalid', issues: [{ path: ['name'] }] });
  await app.records.save('teacher', { ...dataOf(app).teachers[0], name: 'ÉCOLE' });
  expect(teacherNames(app)).toEqual(['ÉCOLE']);
});

test('a free limit says which it is', async () => {
  const { app, add } = await inNewSchool('free');
  await add(...numbered(10));
  expect(await problemFrom(add('One more'))).toEqual({ kind: 'limit', limit: 'teacher' });
  expect(await problemFrom(app.schools.create('Second'))).toEqual({ kind: 'limit', limit: 'school' });
});

test('Pro holds offline until it expires, and then only adding is blocked', async () => {
  const { device, add } = await inNewSchool();
  device.network = () => 'loseRequest';
  await add(...numbered(12));
  const app = await device.launch();
  await app.sync.now();
  expect(app.read().entitlement.isPro).toBe(true);

  device.now = () => Date.parse(app.read().entitlement.expiresAt);
  await app.sync.now();
  expect(app.read().entitlement.isPro).toBe(false);
  await app.records.save('teacher', { ...dataOf(app).teachers[0], name: 'Renamed' });
  expect(await problemFrom(add('One more'))).toEqual({ kind: 'limit', limit: 'teacher' });
});

test('a change keeps the identity of everything else, and saving the same again changes nothing', async () => {
  const { app } = await newUser(server.url);
  await enterSchool(app);
  const { data, activeVersion } = app.read().open;
  await app.records.save('teacher', { ...data.teachers[0] });
  expect(dataOf(app)).toBe(data);
  await app.records.save('teacher', { ...data.teachers[0], maxWeeklyHours: 59 });
  expect(dataOf(app).teachers[0].maxWeeklyHours).toBe(59);
  for (const part of ['school', 'classes', 'requirements']) expect(dataOf(app)[part]).toBe(data[part]);
  expect(app.read().open.activeVersion).toBe(activeVersion);
});

test('a deletion removes what its preview said, and restamps no version', async () => {
  const { app } = await newUser(server.url);
  const { versionId, lessons } = await enterSchool(app);
  const lockedId = await app.versions.duplicate(versionId, 'Autumn');
  await app.versions.lock(lockedId);
  await app.sync.now();
  const { requirements } = dataOf(app);
  const { teacherId } = requirements[0];
  const taught = requirements.filter((each) => each.teacherId === teacherId);
  const kept = lessons.filter((lesson) => lesson.teacherId !== teacherId);

  expect(app.records.previewRemoval('teacher', teacherId)).toEqual({
    deleted: taught.length,
    keepable: taught.length,
    reduced: 0,
    lessons: lessons.length - kept.length,
    lockedVersions: [],
  });
  await app.records.remove('teacher', teacherId);
  expect(app.read().open.records.requirement).toHaveLength(requirements.length - taught.length);
  expect(app.read().open.versions.map((version) => version.lessons)).toEqual([lessons, kept]);
  expect(app.read().pending).toBe(1 + taught.length);
});

/** Two classes that share Sport, and an option block in the first. */
const withSharedCourses = async () => {
  const { app } = await newUser(server.url);
  const data = buildSchool({
    rows: [
      ['7A', 'Sport', 'T1', 2, 'Gym'],
      ['7A', 'French', 'T2', 3],
      ['7A', 'Spanish', 'T3', 3],
      ['7B', 'Meeting', 'T1', 1],
    ],
    classes: { '7C': {} },
  });
  const more = [
    { sharedWith: ['7B'], coTeacherIds: ['T2'], longLessons: [2], fixed: [{ day: 0, period: 1, length: 2 }] },
    { togetherId: 'options' },
    { togetherId: 'options', group: 'B' },
    { classId: null },
  ];
  await app.schools.createFrom({
    data: { ...data, requirements: data.requirements.map((course, i) => ({ ...course, ...more[i] })) },
  });
  const { classes, teachers, subjects, rooms } = dataOf(app);
  const id = (name) => [...classes, ...teachers, ...subjects, ...rooms].find((record) => record.name === name).id;
  const courses = (subject) => dataOf(app).requirements.filter(({ subjectId }) => subjectId === id(subject));
  return { app, id, courses };
};

test('a course with other classes or teachers only loses the one that is deleted', async () => {
  const { app, id, courses } = await withSharedCourses();
  expect(app.records.previewRemoval('teacher', id('T2'))).toMatchObject({ deleted: 1, keepable: 1, reduced: 1 });
  await app.records.remove('teacher', id('T2'));
  expect(courses('Spanish')).toMatchObject([{ togetherId: null }]);
  await app.records.remove('class', id('7A'));
  expect(courses('Sport')).toMatchObject([
    { classId: id('7B'), sharedWith: [], teacherId: id('T1'), coTeacherIds: [] },
  ]);
  expect(dataOf(app).requirements).toHaveLength(2);
});

const withSportPlaced = async () => {
  const { app, id, courses } = await withSharedCourses();
  const [{ id: requirementId, classId, teacherId, roomId, fixed }] = courses('Sport');
  const sport = { requirementId, classId, teacherId, roomId, ...fixed[0], manual: false };
  await app.versions.saveGenerated({ ...aTimetable([sport]), week: dataOf(app).school, nameFor: String });
  const lessons = () => app.read().open.activeVersion.lessons;
  expect(lessons()).toEqual([sport]);
  const change = (fields) => app.records.save('requirement', { ...courses('Sport')[0], ...fields });
  return { app, id, sport, lessons, change };
};

test('lessons follow when another class or teacher comes first, but a new teacher is a conflict', async () => {
  const { app, id, sport, lessons, change } = await withSportPlaced();
  await change({ classId: id('7B'), sharedWith: [], teacherId: id('T2'), coTeacherIds: [id('T1')] });
  expect(lessons()).toEqual([{ ...sport, classId: id('7B'), teacherId: id('T2') }]);
  await change({ teacherId: id('T3'), coTeacherIds: [] });
  expect(inspect(dataOf(app), lessons()).conflicts).toMatchObject([{ kind: 'teacherChanged' }]);
});

test('lessons stay in place, with no conflict, when the first of their classes or teachers is deleted', async () => {
  const { app, id, sport, lessons } = await withSportPlaced();
  await app.records.remove('class', id('7A'));
  await app.records.remove('teacher', id('T1'));
  expect(lessons()).toEqual([{ ...sport, classId: id('7B'), teacherId: id('T2') }]);
  await app.records.remove('teacher', id('T2'), { keepsCourses: true });
  expect(inspect(dataOf(app), lessons()).conflicts).toEqual([]);
  await app.versions.lock(app.read().open.activeVersion.id);
  expect(lessons()).toEqual([{ ...sport, classId: id('7B'), teacherId: null }]);
});

test('courses can be kept without their room or teacher, unless nobody is left in them', async () => {
  const { app, id, courses } = await withSharedCourses();
  await app.records.remove('room', id('Gym'), { keepsCourses: true });
  await app.records.remove('teacher', id('T3'), { keepsCourses: true });
  await app.records.remove('teacher', id('T1'), { keepsCourses: true });
  expect(courses('Sport')).toMatchObject([{ roomId: null, teacherId: id('T2') }]);
  expect(courses('Spanish')).toMatchObject([{ teacherId: null, togetherId: expect.any(String) }]);
  expect(courses('Meeting')).toEqual([]);
});

test('a copy keeps rooms, splits and options, takes other teachers, and repeats no subject', async () => {
  const { app, id, courses } = await withSharedCourses();
  const copying = { from: id('7A'), successors: new Map([[id('T2'), id('T1')]]), newId: app.records.newId };
  const copyTo = (name) => copyCurriculum(dataOf(app).requirements, { ...copying, to: id(name) });
  expect(copyTo('7B')).toHaveLength(2);
  await app.records.saveMany(copyTo('7C').map((record) => ({ type: 'requirement', record })));
  expect(copyTo('7C')).toEqual([]);

  const copyOf = (subject) => courses(subject).find(({ classId }) => classId === id('7C'));
  const { id: _, ...sport } = copyOf('Sport');
  expect(sport).toEqual({
    classId: id('7C'),
    isCommon: false,
    subjectId: id('Sport'),
    teacherId: id('T1'),
    roomId: id('Gym'),
    weeklyHours: 2,
    longLessons: [2],
  });
  expect(copyOf('Spanish')).toMatchObject({ togetherId: copyOf('French').togetherId, group: 'B' });
  expect(new Set(courses('French').map(({ togetherId }) => togetherId)).size).toBe(2);
});
