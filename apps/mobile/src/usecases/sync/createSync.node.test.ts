import { startStandIn } from '@school-timetable/server/testing';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  anotherDevice,
  aTeacher,
  aTimetable,
  dataOf,
  enterSchool,
  newUser,
  teacherNames,
} from '../../infrastructures/testing/samples';
import { recordStateOf } from '../views/recordState';

const server = await startStandIn({ log: () => {} });
afterAll(server.close);
afterEach(() => void Object.assign(server.switches, { failure: 'none', unauthorized: false }));

const stateOf = (app, type, id) => recordStateOf(type, id, app.read().open.copy, dataOf(app));
const syncInTurn = async (...apps) => {
  for (const app of apps) await app.sync.now();
};

/** Two devices with the same school. The second one's clock is a minute ahead, so its edits are the newer ones. */
const twoDevices = async (plan?) => {
  const { app: a, device, credentials } = await newUser(server.url, plan);
  const school = await enterSchool(a);
  await a.sync.now();
  const other = await anotherDevice(server.url, credentials);
  other.device.now = () => Date.now() + 60_000;
  return { a, b: other.app, device, credentials, ...school };
};

test('a second device gets the whole school', async () => {
  const { a, b, lessons } = await twoDevices();
  expect(dataOf(b)).toEqual(dataOf(a));
  expect(b.read().open.activeVersion.lessons).toEqual(lessons);
});

test("the echo of a device's own writes changes nothing that screens hold", async () => {
  const { app } = await newUser(server.url);
  await enterSchool(app);
  const { open, schools } = app.read();
  await syncInTurn(app, app);
  expect(app.read().pending).toBe(0);
  expect(app.read().schools).toBe(schools);
  for (const part of ['data', 'records', 'versions', 'activeVersion']) expect(app.read().open[part]).toBe(open[part]);
});

test('a sync with nothing new writes nothing', async () => {
  const { a, device } = await twoDevices();
  await a.sync.now();
  const before = new Map(device.values);
  await a.sync.now();
  expect(device.values).toEqual(before);
});

test.each(['error', 'dropRequest', 'dropReply'])('edits wait through the failure %s', async (failure) => {
  const { a, b } = await twoDevices();
  await a.records.save('teacher', aTeacher('New'));
  server.switches.failure = failure;
  await a.sync.now();
  expect(a.read()).toMatchObject({ syncPhase: 'offline', pending: 1 });
  server.switches.failure = 'none';
  await syncInTurn(a, b);
  expect(a.read()).toMatchObject({ syncPhase: 'idle', pending: 0 });
  expect(teacherNames(b)).toContain('New');
});

test('a pull leaves a newer queued edit alone', async () => {
  const { a, b } = await twoDevices();
  const [teacher] = dataOf(a).teachers;
  await a.records.save('teacher', { ...teacher, name: 'Older' });
  await b.records.save('teacher', { ...teacher, name: 'Newer' });
  await syncInTurn(a, b, a);
  expect(teacherNames(a)).toContain('Newer');
  expect(dataOf(b)).toEqual(dataOf(a));
});

test('a record edited while its write is under way stays queued', async () => {
  const { a, device } = await twoDevices();
  const teacher = aTeacher('First');
  await a.records.save('teacher', teacher);
  device.network = async (request) => {
    if (request.startsWith('PUT')) await a.records.save('teacher', { ...teacher, name: 'Second' });
    return 'deliver';
  };
  await a.sync.now();
  expect(stateOf(a, 'teacher', teacher.id).pending).toBe(true);
});

test('a 409 brings the newer record', async () => {
  const { a, b, device } = await twoDevices();
  const [teacher] = dataOf(a).teachers;
  await a.records.save('teacher', { ...teacher, name: 'Older' });
  await b.records.save('teacher', { ...teacher, name: 'Newer' });
  device.network = async (request) => {
    if (request.startsWith('PUT')) await b.sync.now();
    return 'deliver';
  };
  await a.sync.now();
  expect(a.read()).toMatchObject({ syncPhase: 'idle', pending: 0, refused: 0 });
  expect(teacherNames(a)).toContain('Newer');
});

describe('clashes between devices are kept and flagged', () => {
  test('the same name', async () => {
    const { a, b } = await twoDevices();
    const twins = [aTeacher('Twin'), aTeacher('TWIN')];
    await a.records.save('teacher', twins[0]);
    await b.records.save('teacher', twins[1]);
    await syncInTurn(a, b, a);
    expect(twins.map(({ id }) => stateOf(a, 'teacher', id).nameClash)).toEqual([true, true]);
    await a.records.save('teacher', { ...twins[0], maxWeeklyHours: 5 });
    await a.records.save('teacher', { ...twins[1], name: 'Other' });
    expect(stateOf(a, 'teacher', twins[0].id).nameClash).toBe(false);
  });

  test('a requirement whose teacher was deleted', async () => {
    const { a, b } = await twoDevices();
    const requirement = { ...dataOf(a).requirements[0], id: a.records.newId() };
    await a.records.save('requirement', requirement);
    await b.records.remove('teacher', requirement.teacherId);
    await syncInTurn(b, a);
    expect(stateOf(a, 'requirement', requirement.id).dangling).toBe(true);
    expect(a.read().open.records.requirement).toContainEqual(requirement);
    expect(dataOf(a).requirements).not.toContainEqual(requirement);
  });
});

describe('unsent hand edits that lose can be restored', () => {
  test.each([
    ['a newer edit', (b, id, lessons) => b.versions.saveEdits(id, aTimetable(lessons.slice(2)))],
    ['a newer deletion', (b, id) => b.versions.remove(id)],
  ])('to %s', async (_, overrule) => {
    const { a, b, device, versionId, lessons } = await twoDevices();
    await a.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    await overrule(b, versionId, lessons);
    await syncInTurn(b, a);

    const reopened = await device.launch();
    expect(reopened.read().open.lostEdits).toEqual([{ versionId, name: 'Version' }]);
    await reopened.versions.restoreLostEdits(versionId);
    await syncInTurn(reopened, b);
    expect(reopened.read().open.lostEdits).toEqual([]);
    expect(b.read().open.activeVersion.lessons).toEqual(lessons.slice(1));
  });

  test('to an older lock', async () => {
    const { a, b, versionId, lessons } = await twoDevices();
    await a.versions.lock(versionId);
    await b.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    await syncInTurn(a, b);
    expect(b.read().open.activeVersion).toMatchObject({ status: 'locked', lessons });
    expect(b.read().open.lostEdits).toHaveLength(1);
    await b.versions.discardLostEdits(versionId);
    expect(b.read()).toMatchObject({ pending: 0, open: { lostEdits: [] } });
  });
});

test('an unlock reaches the server together with a later edit or deletion', async () => {
  const { a, b, versionId, lessons } = await twoDevices();
  await a.versions.lock(versionId);
  await a.sync.now();
  await a.versions.unlock(versionId);
  await a.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
  await a.versions.lock(versionId);
  await syncInTurn(a, b);
  expect(b.read().open.activeVersion).toMatchObject({ status: 'locked', lessons: lessons.slice(1) });
  await a.versions.unlock(versionId);
  await a.versions.remove(versionId);
  await syncInTurn(a, b);
  expect(b.read().open.versions).toEqual([]);
});

describe('a school deleted on another device', () => {
  test('leaves this one and its storage', async () => {
    const { a, b, device } = await twoDevices();
    await b.schools.remove(b.read().schools[0].id);
    await syncInTurn(b, a);
    expect(a.read()).toMatchObject({ schools: [], open: null, pending: 0 });
    expect([...device.values.keys()].filter((key) => key.includes('/schools/'))).toEqual([]);
  });

  test('comes back whole for unsent work that is newer', async () => {
    const { a, b } = await twoDevices();
    const { id } = a.read().schools[0];
    await a.schools.remove(id);
    await b.records.save('teacher', aTeacher('New'));
    await syncInTurn(a, b, a);
    await a.schools.open(id);
    expect(teacherNames(a)).toContain('New');
    expect(dataOf(a)).toEqual(dataOf(b));
  });
});

describe('a refused record', () => {
  const overTheLimit = async () => {
    const { app, device, credentials } = await newUser(server.url);
    await app.schools.create('School');
    await app.sync.now();
    const teachers = Array.from({ length: 11 }, (_, i) => aTeacher(`Teacher ${i}`));
    await app.records.saveMany(teachers.map((record) => ({ type: 'teacher', record })));
    await server.setEntitlement(credentials.email, null);
    await app.sync.now();
    return { app, device, teachers };
  };

  test('keeps its reason, holds nothing up, and goes again after buying Pro', async () => {
    const { app, device, teachers } = await overTheLimit();
    expect(app.read()).toMatchObject({ syncPhase: 'idle', pending: 0, refused: 1 });
    expect(teachers.flatMap(({ id }) => stateOf(app, 'teacher', id).refusal?.code ?? [])).toEqual(['freeLimit']);

    const requests = [];
    device.network = (request) => (requests.push(request), 'deliver');
    await app.sync.now();
    expect(requests.filter((request) => request.startsWith('PUT'))).toEqual([]);

    await app.account.verifyReceipt({ store: 'local', plan: 'month' });
    await app.sync.now();
    expect(app.read()).toMatchObject({ pending: 0, refused: 0 });
  });

  test('goes again once a deletion has made room', async () => {
    const { app, teachers } = await overTheLimit();
    await app.records.remove('teacher', teachers.find(({ id }) => !stateOf(app, 'teacher', id).refusal).id);
    await app.sync.now();
    expect(app.read()).toMatchObject({ pending: 0, refused: 0 });
  });
});

test('a 401 ends the session and keeps the queue for the next one', async () => {
  const { a, b, credentials } = await twoDevices();
  await a.records.save('teacher', aTeacher('New'));
  server.switches.unauthorized = true;
  await a.sync.now();
  expect(a.read()).toMatchObject({ schools: [], syncPhase: 'idle' });
  expect(a.read().stored.profile).toMatchObject({ session: null, expiredEmail: credentials.email });
  server.switches.unauthorized = false;
  await a.account.signIn(credentials);
  await syncInTurn(a, b);
  expect(teacherNames(b)).toContain('New');
});

test.each(['GET /schools/', 'PUT'])('a change of account during %s mixes nothing up', async (during) => {
  const { a, device, credentials } = await twoDevices();
  const stranger = await newUser(server.url);
  await a.records.save('teacher', aTeacher('New'));
  device.network = async (request) => {
    if (request.startsWith(during)) await a.account.signIn(stranger.credentials);
    return 'deliver';
  };
  await a.sync.now();
  device.network = () => 'deliver';
  await syncInTurn(a, stranger.app);
  expect([a.read().schools, stranger.app.read().schools]).toEqual([[], []]);
  await a.account.signIn(credentials);
  expect(teacherNames(a)).toContain('New');
});
