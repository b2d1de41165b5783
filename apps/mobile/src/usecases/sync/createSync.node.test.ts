import { startStandIn } from '@school-timetable/server/testing';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import {
  aMoment,
  anotherDevice,
  aTeacher,
  aTimetable,
  dataOf,
  enterSchool,
  newUser,
  onTwoDevices,
  syncInTurn,
  teacherNames,
} from '../../infrastructures/testing/samples';
import { recordStateOf } from '../views/recordState';

const server = await startStandIn({ log: () => {} });
afterAll(server.close);
afterEach(() => void Object.assign(server.switches, { failure: 'none', unauthorized: false }));

const stateOf = (app, type, id) => recordStateOf(type, id, app.read().open.copy, dataOf(app));

const twoDevices = () => onTwoDevices(server.url);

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

test.each([
  ['error', 'serverFailed'],
  ['dropRequest', 'offline'],
  ['dropReply', 'offline'],
])('edits wait through the failure %s, shown as %s', async (failure, syncPhase) => {
  const { a, b } = await twoDevices();
  await a.records.save('teacher', aTeacher('New'));
  server.switches.failure = failure;
  await a.sync.now();
  expect(a.read()).toMatchObject({ syncPhase, pending: 1 });
  server.switches.failure = 'none';
  await syncInTurn(a, b);
  expect(a.read()).toMatchObject({ syncPhase: 'idle', pending: 0 });
  expect(teacherNames(b)).toContain('New');
});

test('a record edited while its write is under way stays queued', async () => {
  const { a, device } = await twoDevices();
  const teacher = aTeacher('First');
  await a.records.save('teacher', teacher);
  device.network = async (request) => {
    if (request.startsWith('POST')) await a.records.save('teacher', { ...teacher, name: 'Second' });
    return 'deliver';
  };
  await a.sync.now();
  expect(stateOf(a, 'teacher', teacher.id).pending).toBe(true);
});

test('a 409 brings the newer record', async () => {
  const { a, b, device } = await twoDevices();
  const [teacher] = dataOf(a).teachers;
  await a.records.save('teacher', { ...teacher, name: 'Older' });
  await aMoment();
  await b.records.save('teacher', { ...teacher, name: 'Newer' });
  device.network = async (request) => {
    if (request.startsWith('POST')) await b.sync.now();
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
    await aMoment();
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
    expect(requests.filter((request) => request.startsWith('POST'))).toEqual([]);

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

test.each(['GET /schools/', 'POST /schools/'])('a change of account during %s mixes nothing up', async (during) => {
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

test('a 300-class school goes up in a few calls', async () => {
  const { app, device, credentials } = await newUser(server.url);
  await enterSchool(app, 300);
  const requests = [];
  device.network = (request) => (requests.push(request), 'deliver');
  await app.sync.now();
  expect(requests.filter((request) => !request.startsWith('GET')).length).toBeLessThan(10);
  expect(dataOf((await anotherDevice(server.url, credentials)).app)).toEqual(dataOf(app));
});

describe('what a later release wrote', () => {
  /** Changes what the server sends, as a later server would. */
  const rewriting = (device, rewrite) => {
    device.reply = (json) => (json.changes ? { ...json, changes: json.changes.map(rewrite) } : json);
  };

  test('keeps its unknown fields through an edit', async () => {
    const { a, b, device } = await twoDevices();
    const { id } = dataOf(a).teachers[0];
    await b.schools.apply([{ type: 'teacher', record: { id, unavailable: [{ day: 0, period: 1 }] } }]);
    await b.sync.now();
    const unknown = { pronouns: 'they', unavailable: [{ day: 0, period: 1, reason: 'course' }] };
    rewriting(device, (change) =>
      change.id === id ? { ...change, record: { ...change.record, ...unknown } } : change,
    );
    await a.sync.now();
    rewriting(device, (change) => change);

    const from = dataOf(a).teachers[0];
    const unavailable = [
      { day: 0, period: 1 },
      { day: 1, period: 1 },
    ];
    await a.schools.apply([{ type: 'teacher', record: { id, name: from.name, maxWeeklyHours: 7, unavailable }, from }]);
    await syncInTurn(a, b);
    expect(dataOf(a).teachers[0].unavailable).toEqual([...unknown.unavailable, { day: 1, period: 1 }]);
    expect(dataOf(b).teachers[0]).toMatchObject({ pronouns: 'they', maxWeeklyHours: 7 });
  });

  test('asks for an update when it cannot be read, and holds up no other school', async () => {
    const { a, b, device } = await twoDevices();
    const before = dataOf(a);
    await b.schools.save({ name: 'Unreadable' });
    await b.schools.create('Readable');
    await b.sync.now();
    rewriting(device, (change) =>
      change.record?.name === 'Unreadable' ? { ...change, record: { ...change.record, periodsPerDay: 16 } } : change,
    );
    await a.records.save('teacher', aTeacher('New'));
    await a.sync.now();
    expect(a.read()).toMatchObject({ syncPhase: 'needsNewerApp', pending: 0 });
    expect(a.read().schools.map(({ name }) => name)).toEqual(['Readable', before.school.name]);
  });
});
