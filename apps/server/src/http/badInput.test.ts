import { randomUUID } from 'node:crypto';

import { calls, SYNCED_TYPES } from '@school-timetable/api';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { newEmail, sample, sampleLesson, signUpOwner, TEST_PASSWORD, writeOf } from '../testing';
import { startTestServer } from '../testing/suite';

const packed = (rows) => ({ format: 1, ids: [randomUUID()], rows });

test.each([
  ['school', { periodsPerDay: 13 }, 'periodsPerDay'],
  ['school', { startTime: '23:00' }, 'startTime'],
  ['school', { halfDays: [{ day: 7, lastPeriod: 3 }] }, 'halfDays.0.day'],
  ['class', { name: '  ' }, 'name'],
  ['class', { name: '7\0A' }, 'name'],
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
  const latin1 = Buffer.from(JSON.stringify({ ...school, name: 'École' }), 'latin1');
  expect(await send('PUT', record, latin1)).toEqual([400, 'invalid', 'body']);
  expect(await send('PUT', record, '['.repeat(33) + ']'.repeat(33))).toEqual([413, 'tooLarge', 'body']);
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

test('bulk is refused before each of its faults is listed', async () => {
  const owner = await signUpOwner(await startTestServer());
  const list = (item, length = 30_000) => Array(length).fill(item);
  for (const [type, changes, field] of [
    ['version', { lessons: list({}) }, 'lessons.0.requirementId'],
    ['version', { lessons: { ...packed([]), ids: list('') } }, 'lessons.ids.0'],
    ['version', { lessons: { ...packed([]), ids: list(randomUUID(), 250_000) } }, 'lessons.ids'],
    ['version', { report: { unplaced: list({}), gaps: 0, overCap: [] } }, 'report.unplaced.0.requirementId'],
    ['version', { week: { halfDays: list({}) } }, 'week.halfDays'],
    ['version', { snapshot: { rooms: [{ unavailable: list({}) }] } }, 'snapshot.rooms.0.unavailable'],
    ['school', { otherBells: list({ days: list(9, 1000) }, 100) }, expect.stringMatching(/^otherBells.9.days/)],
    ['requirement', { sharedWith: list('') }, 'sharedWith'],
    ['teacher', { unavailable: list({}) }, 'unavailable'],
  ]) {
    await expect(owner.add(type, changes)).rejects.toMatchObject({ status: 400, field });
  }
  for (const unavailable of [list({}, 200_000), list(9, 2_000_000)]) {
    await expect(owner.add('teacher', { unavailable })).rejects.toMatchObject({ status: 413 });
  }
  const oddKeys = list({}).map((_, i) => ({ [`key${i}`]: 0 }));
  await expect(owner.add('version', { lessons: oddKeys })).rejects.toMatchObject({ status: 413 });
  const punctuated = await owner.add('class', { name: `\\"${'['.repeat(36)}` });
  expect(await owner.stored(punctuated.id)).toEqual(punctuated);
});

test('no value in any field of any call makes the server fail', async () => {
  const server = await startTestServer();
  const { token, school } = await signUpOwner(server, 'year');
  const credentials = { email: newEmail(), password: TEST_PASSWORD };
  const validInputs = [
    ...SYNCED_TYPES.map((type) => ['putRecord', { type, ...sample(type, { schoolId: school.id }) }]),
    ['deleteRecord', { type: 'room', id: randomUUID(), updatedAt: school.updatedAt, unlockedAt: null }],
    ['createSchool', sample('school')],
    ['listChanges', { id: school.id, since: '', seen: 0 }],
    ['writeRecords', { id: school.id, writes: [], seen: 0 }],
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

test('no value in any field of a write makes the server fail', async () => {
  const server = await startTestServer();
  const owner = await signUpOwner(server, 'year');
  const fields = ['type', 'id', 'updatedAt', 'record', 'base', 'group', 'unlockedAt'];
  const strays = ['lessons', 'status', 'schoolId', 'snapshot', 'week', 'edits'];
  const target = fc.tuple(fc.constantFrom(...SYNCED_TYPES.slice(1)), fc.constantFrom(...fields, ...strays));
  await fc.assert(
    fc.asyncProperty(target, fc.jsonValue(), async ([type, field], value) => {
      const isStray = strays.includes(field);
      const write = writeOf(type, sample(type, isStray ? { [field]: value } : {}), 0);
      await owner
        .write([isStray ? write : { ...write, [field]: value }])
        .catch((error) => expect(error.status).toBe(400));
    }),
    { seed: 1, numRuns: 300 },
  );
  await owner.pull();
  expect(server.logged).toEqual([]);
});
