import { randomUUID } from 'node:crypto';

import { calls, SYNCED_TYPES } from '@school-timetable/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { newEmail, sample, sampleLesson, signUpOwner, TEST_PASSWORD } from '../testing';
import { startTestServer } from '../testing/suite';

const packed = (rows) => ({ format: 1, ids: [randomUUID()], rows });

test.each([
  ['school', { periodsPerDay: 13 }, 'periodsPerDay'],
  ['school', { startTime: '23:00' }, 'startTime'],
  ['school', { halfDays: [{ day: 7, lastPeriod: 3 }] }, 'halfDays.0.day'],
  ['class', { name: '  ' }, 'name'],
  ['class', { id: '7A' }, 'id'],
  ['class', { schoolId: undefined }, 'schoolId'],
  ['class', { updatedAt: undefined }, 'updatedAt'],
  ['class', { updatedAt: '2026-02-30T08:00:00Z' }, 'updatedAt'],
  ['class', { updatedAt: '9999-12-31T23:59:59-10:00' }, 'updatedAt'],
  ['teacher', { maxWeeklyHours: '20' }, 'maxWeeklyHours'],
  ['subject', { color: 'blue' }, 'color'],
  ['requirement', { isCommon: true }, 'classId'],
  ['version', { lessons: 'none' }, 'lessons'],
  ['version', { lessons: [sampleLesson({ day: 'Monday' })] }, 'lessons.0.day'],
  ['version', { lessons: [sampleLesson({ period: 0 })] }, 'lessons.0.period'],
  ['version', { lessons: packed([0, 0, 1, -1, 0, 1, 0]) }, 'lessons.rows.2'],
  ['version', { lessons: packed([0]) }, 'lessons.rows'],
  ['version', { lessons: { ...packed([]), format: 3 } }, 'lessons.format'],
])('a %s with %j is refused, naming %s', async (type, changes, field) => {
  const owner = await signUpOwner(await startTestServer());
  await expect(owner.add(type, changes)).rejects.toMatchObject({ status: 400, code: 'invalid', field });
});

test('a malformed request gets a 4xx that names the part at fault', async () => {
  const server = await startTestServer();
  const { token, school } = await signUpOwner(server);
  const send = async (method, path, body?, type = 'application/json') => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(server.url + path, { method, headers, body });
    const { code, field } = await response.json();
    return [response.status, code, field];
  };
  const record = `/records/school/${school.id}`;
  for (const body of ['{"name":', '[]', 'null', '"text"', '{"__proto__":{"a":1}}']) {
    expect(await send('PUT', record, body)).toEqual([400, 'invalid', 'body']);
  }
  expect(await send('PUT', record, 'name=A', 'text/plain')).toEqual([400, 'invalid', 'body']);
  expect(await send('PUT', record, JSON.stringify(sample('school')))).toEqual([400, 'invalid', 'id']);
  expect(await send('PUT', `/records/pupil/${school.id}`, '{}')).toEqual([400, 'invalid', 'type']);
  expect(await send('DELETE', `${record}?updatedAt=yesterday`)).toEqual([400, 'invalid', 'updatedAt']);
  expect(await send('GET', `/schools/${school.id}/changes?since=2026-09-01`)).toEqual([400, 'invalid', 'since']);
  expect(await send('GET', '/schools/%zz/changes')).toEqual([400, 'invalid', 'path']);
  expect(await send('GET', '/nowhere')).toEqual([404, 'notFound', undefined]);
  expect(await send('POST', '/auth/login', ' '.repeat(100_001))).toEqual([413, 'tooLarge', 'body']);
  const padded = (bytes) => JSON.stringify(school).padEnd(bytes);
  expect(await send('PUT', record, padded(10_000_000))).toEqual([200, undefined, undefined]);
  expect(await send('PUT', record, padded(10_000_001))).toEqual([413, 'tooLarge', 'body']);
});

test('a list of millions of faults is refused', async () => {
  const owner = await signUpOwner(await startTestServer());
  const list = (item) => Array(2_000_000).fill(item);
  for (const [type, changes, field] of [
    ['version', { lessons: list({}) }, 'lessons.0.requirementId'],
    ['version', { lessons: { ...packed([]), ids: list('') } }, 'lessons.ids.0'],
    ['version', { report: { unplaced: list({}), gaps: 0, overCap: [] } }, 'report.unplaced.0.requirementId'],
    ['version', { week: { halfDays: list({}) } }, 'week.halfDays'],
    ['teacher', { unavailable: list({}) }, 'unavailable'],
    ['school', { days: list(9) }, 'days'],
  ]) {
    await expect(owner.add(type, changes)).rejects.toMatchObject({ status: 400, field });
  }
});

test('no value in any field of any call makes the server fail', async () => {
  const server = await startTestServer();
  const { token, school } = await signUpOwner(server, 'year');
  const credentials = { email: newEmail(), password: TEST_PASSWORD };
  const validInputs = [
    ...SYNCED_TYPES.map((type) => ['putRecord', { type, ...sample(type, { schoolId: school.id }) }]),
    ['deleteRecord', { type: 'room', id: randomUUID(), updatedAt: school.updatedAt, unlockedAt: null }],
    ['createSchool', sample('school')],
    ['listChanges', { id: school.id, since: '' }],
    ['register', credentials],
    ['login', credentials],
    ['setPassword', { password: TEST_PASSWORD }],
    ['requestMagicLink', { email: newEmail(), language: 'en', deviceKey: 'k'.repeat(43) }],
    ['verifyMagicLink', { token: 't', deviceKey: 'k'.repeat(43) }],
    ['verifyReceipt', { store: 'local', plan: 'year' }],
    ['createTicket', { id: randomUUID(), subject: 'Help', message: 'Please' }],
  ];
  const fields = validInputs.flatMap(([name, input]) => Object.keys(input).map((field) => ({ name, input, field })));
  const awkward = fc.constantFrom('', '\0', 'a\0b@example.org', -1, 0.5, 1e308, 2 ** 53, '9'.repeat(200), [[]], [null]);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), fc.oneof(awkward, fc.jsonValue()), async (target, value) => {
      const { name, input, field } = target;
      const outcome = await server.call(name, { ...input, [field]: value }, calls[name].open ? undefined : token).then(
        () => ({ status: 200 }),
        (error) => error,
      );
      expect(outcome.status).toBeLessThan(500);
      if (outcome.code === 'invalid') expect(outcome.field).toBeTruthy();
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(server.logged).toEqual([]);
});
