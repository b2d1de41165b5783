import { startStandIn } from '@school-timetable/server/testing';
import { afterAll, expect, test } from 'vitest';

import { aTeacher, dataOf, enterSchool, newUser, problemFrom, teacherNames } from '../infrastructures/testing/samples';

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
    requirements: taught.length,
    lessons: lessons.length - kept.length,
    lockedVersions: ['Autumn'],
  });
  await app.records.remove('teacher', teacherId);
  expect(app.read().open.records.requirement).toHaveLength(requirements.length - taught.length);
  expect(app.read().open.versions.map((version) => version.lessons)).toEqual([lessons, kept]);
  expect(app.read().pending).toBe(1 + taught.length);
});
