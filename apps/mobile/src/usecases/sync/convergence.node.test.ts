import { startStandIn } from '@school-timetable/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { anotherDevice, aTeacher, aTimetable, newUser, saveGenerated } from '../../infrastructures/testing/samples';
import { problemOf } from '../../repositories/problem';
import { allEntries, liveRecord } from '../copy/entries';

// Far from the real time, which the devices have until the test sets their clocks.
let time = Date.now() + 1000 * 86_400_000;
const server = await startStandIn({ now: () => time });
afterAll(server.close);

const DEVICES = 3;
const HOUR = 3_600_000;

const editsOf = (...kinds) => fc.record({ kind: fc.constantFrom(...kinds), which: fc.nat(1) });
const fieldEdits = editsOf('name', 'maximum', 'cell', 'cell', 'hours', 'renameSchool', 'lessons', 'renameVersion');
const allEdits = fc.oneof(
  { weight: 10, arbitrary: fieldEdits },
  { weight: 8, arbitrary: editsOf('lessons', 'lock', 'unlock', 'removeTeacher', 'removeVersion', 'restore') },
  { weight: 1, arbitrary: editsOf('removeSchool') },
);
const scriptOf = (edits, events) =>
  fc.array(
    fc.record({
      device: fc.nat(DEVICES - 1),
      elapsedMs: fc.constantFrom(100, 5000),
      action: fc.oneof(
        { weight: 12, arbitrary: edits },
        {
          weight: 9,
          arbitrary: fc.record({
            kind: fc.constant('sync'),
            mishap: fc.oneof(fc.constantFrom('none', 'loseRequest', 'loseReply', 'kill', 'editAgain'), edits),
            moment: fc.oneof(fc.nat(4), fc.constant('firstWrite')),
          }),
        },
        {
          weight: 3,
          arbitrary: fc.record({
            kind: fc.constantFrom(...events),
            errorMs: fc.constantFrom(0, -HOUR, HOUR, 8760 * HOUR),
          }),
        },
      ),
    }),
    { minLength: 8, maxLength: 32, size: 'max' },
  );

/** The fields that users change in this test, read without the code that merges them. */
const factsOfRecord = (id, record) => ({
  [`${id} exists`]: record !== null,
  ...(record && {
    [`${id} name`]: record.name,
    [`${id} maximum`]: record.maxWeeklyHours,
    [`${id} hours`]: record.weeklyHours,
    [`${id} lessons`]: record.lessons && JSON.stringify(record.lessons),
    ...Object.fromEntries(
      [1, 2].map((period) => [`${id} cell${period}`, record.unavailable?.some((cell) => cell.period === period)]),
    ),
  }),
});

const factsOf = (app) =>
  Object.assign(
    {},
    ...[...app.read().stored.schools.values()].flatMap((copy) =>
      allEntries(copy).map(({ entry }) => factsOfRecord(entry.id, entry.record)),
    ),
  );

const factsOnOffer = (app) =>
  [...app.read().stored.schools.values()]
    .flatMap(({ lost }) => lost)
    .flatMap(({ steps }) => steps.map(({ id, record }) => factsOfRecord(id, record)));

const liveRecordsOf = (app) =>
  app.read().schools.flatMap(({ id }) =>
    allEntries(app.read().stored.schools.get(id))
      .flatMap(({ entry }) => entry.record ?? [])
      .sort((a, b) => a.id.localeCompare(b.id)),
  );

const setUp = async () => {
  const first = await newUser(server.url);
  const { app } = first;
  first.device.now = () => time;
  const schoolId = await app.schools.create('School');
  const subject = { id: app.records.newId(), name: 'Maths', color: '#1d99e9' };
  const teachers = [aTeacher('First', { shortCode: 'F' }), aTeacher('Second', { shortCode: 'S' })];
  const courses = teachers.map(({ id }) => ({
    id: app.records.newId(),
    classId: null,
    subjectId: subject.id,
    teacherId: id,
    weeklyHours: 1,
  }));
  await app.schools.apply([
    { type: 'subject', record: subject },
    ...teachers.map((record) => ({ type: 'teacher', record })),
    ...courses.map((record) => ({ type: 'requirement', record })),
  ]);
  const versionId = await saveGenerated(app, []);
  await app.sync.now();
  const phones = [first];
  while (phones.length < DEVICES) phones.push(await anotherDevice(server.url, first.credentials));
  for (const phone of phones) {
    phone.device.now = () => time + (phone.errorMs ?? 0);
    await phone.app.sync.now();
  }
  return { phones, schoolId, versionId, teachers, courses };
};

const play = async (script) => {
  const world = await setUp();
  const { phones, schoolId, versionId, teachers, courses } = world;
  const saved = [];
  let serial = 0;
  let restoreServer = await server.backUp(phones[0].app.read().stored.profile.session.user.id);

  const edit = async (phone, { kind, which } = { kind: 'name', which: 0 }) => {
    const { app } = Object.assign(phone, { lastEdit: { kind, which } });
    time += 100;
    serial++;
    await app.schools.open(schoolId);
    const change = async (type, id, fields) => {
      const record = app.read().open && liveRecord(app.read().open.copy, type, id);
      if (record) await app.schools.apply([{ type, record: { id, ...fields(record) }, from: record }]);
    };
    const { id } = teachers[which];
    const period = 1 + (serial % 2);
    const toggled = (cells) =>
      cells.some((cell) => cell.period === period)
        ? cells.filter((cell) => cell.period !== period)
        : [...cells, { day: 0, period }];
    const lesson = {
      requirementId: app.records.newId(),
      classId: null,
      teacherId: id,
      roomId: null,
      day: 0,
      period: 1,
      manual: true,
    };
    const actions = {
      name: () => change('teacher', id, () => ({ name: `Name ${serial}` })),
      maximum: () => change('teacher', id, () => ({ maxWeeklyHours: 21 + (serial % 39) })),
      cell: () => change('teacher', id, ({ unavailable }) => ({ unavailable: toggled(unavailable) })),
      hours: () => change('requirement', courses[which].id, () => ({ weeklyHours: 2 + (serial % 19) })),
      removeTeacher: () =>
        app.schools.apply([
          { type: 'teacher', id, record: null },
          { type: 'requirement', id: courses[which].id, record: null },
        ]),
      renameSchool: () => app.schools.save({ name: `School ${serial}` }),
      removeSchool: () => app.schools.remove(schoolId),
      lessons: () => app.versions.saveEdits(versionId, aTimetable([lesson])),
      renameVersion: () => app.versions.rename(versionId, `Version ${serial}`),
      lock: () => app.versions.lock(versionId),
      unlock: () => app.versions.unlock(versionId),
      removeVersion: () => app.versions.remove(versionId),
      restore: () => app.lostWork.restore(app.read().offers.slice(0, 1)),
    };
    const before = factsOf(app);
    const seen = [before, ...factsOnOffer(app)];
    await actions[kind]().catch((error) => expect(['missing', 'locked']).toContain(problemOf(error).kind));
    for (const [fact, value] of Object.entries(factsOf(app))) {
      if (value !== before[fact]) saved.push({ fact, value, serial, seen, isReturn: !(fact in before) });
    }
  };

  const restart = async (phone) => {
    const before = [liveRecordsOf(phone.app), phone.app.read().offers];
    phone.app.kill();
    phone.app = await phone.device.launch();
    expect([liveRecordsOf(phone.app), phone.app.read().offers]).toEqual(before);
  };

  const sync = async (phone, { mishap, moment }) => {
    let requests = 0;
    let writes = 0;
    phone.device.network = async (request) => {
      const isTheMoment =
        moment === 'firstWrite' ? !request.startsWith('GET') && writes++ === 0 : requests++ === moment;
      if (!isTheMoment || mishap === 'none') return 'deliver';
      if (mishap === 'loseRequest' || mishap === 'loseReply') return mishap;
      if (mishap === 'kill') phone.app.kill();
      else await edit(phone, mishap === 'editAgain' ? phone.lastEdit : mishap);
      return 'deliver';
    };
    await phone.app.sync.now();
    phone.device.network = () => 'deliver';
    if (mishap === 'kill') await restart(phone);
  };

  const events = {
    sync,
    restart,
    setClock: (phone, { errorMs }) => Object.assign(phone, { errorMs }),
    backUp: async ({ app }) => (restoreServer = await server.backUp(app.read().stored.profile.session.user.id)),
    restoreServer: () => restoreServer(),
  };
  for (const { device, elapsedMs, action } of script) {
    time += elapsedMs;
    await (events[action.kind] ?? edit)(phones[device], action);
  }
  for (let round = 0; round < 3; round++) for (const { app } of phones) await app.sync.now();
  const { app: onServer } = await anotherDevice(server.url, phones[0].credentials);

  for (const { app } of phones) {
    expect(app.read()).toMatchObject({ syncPhase: 'idle', pending: 0, refused: 0 });
    expect(liveRecordsOf(app)).toEqual(liveRecordsOf(onServer));
  }
  const onOffer = phones.flatMap(({ app }) => factsOnOffer(app));
  const gone = [schoolId, versionId, ...[...teachers, ...courses].map(({ id }) => id)].map((id) =>
    factsOfRecord(id, null),
  );
  const standing = Object.assign({}, ...gone, factsOf(onServer));
  const isKept = ({ fact, value }) => [standing, ...onOffer].some((facts) => facts[fact] === value);
  return { ...world, saved, standing, isKept };
};

const holds = (scripts, check) =>
  fc.assert(
    fc.asyncProperty(scripts, async (script) => check(await play(script))),
    { seed: Number(process.env.SYNC_SEED ?? 1), numRuns: Number(process.env.SYNC_RUNS ?? 12) },
  );

const checkIntent = ({ saved, standing, isKept, schoolId, teachers, courses }) => {
  const schoolExists = `${schoolId} exists`;
  const isSchoolOnOffer = !standing[schoolExists] && isKept({ fact: schoolExists, value: true });
  const existencesOf = (fact) => [`${fact.split(' ')[0]} exists`, schoolExists];
  const wasDeleted = (fact) => saved.some((each) => existencesOf(fact).includes(each.fact));
  // Names and lessons never repeat, so they show whether the later user saw what they replaced. A device forgets which
  // edits were its own once their record is deleted.
  const isKnowing = (later, { fact, value }) =>
    !/ (name|lessons)$/.test(fact) ||
    later.seen.some((facts) => facts[fact] === value) ||
    (later.fact === fact && wasDeleted(fact));
  const replaces = (later, change) =>
    later.serial > change.serial &&
    [change.fact, ...existencesOf(change.fact)].includes(later.fact) &&
    isKnowing(later, change);
  // Bringing a record back sets its fields without being an edit of them.
  const lost = saved.filter(
    (change) => !change.isReturn && !isKept(change) && !saved.some((later) => replaces(later, change)),
  );
  expect(isSchoolOnOffer ? [] : lost.map(({ seen, ...change }) => change)).toEqual([]);
  teachers.forEach(({ id }, at) => expect(standing[`${id} exists`]).toBe(standing[`${courses[at].id} exists`]));
};

const WRONG_CLOCKS = ['restart', 'setClock', 'setClock'];
const RESTORES = ['restart', 'backUp', 'restoreServer', 'restoreServer'];

test.each([
  ['any edits and wrong clocks', allEdits, WRONG_CLOCKS],
  ['many edits of few fields', editsOf('name', 'renameSchool', 'lessons'), WRONG_CLOCKS],
  ['any edits and restores of the server', allEdits, RESTORES],
])('after %s, each saved change stands, was replaced knowingly, or is on offer', (_, edits, events) =>
  holds(scriptOf(edits, events), checkIntent),
);

test('with right clocks the last edit of each field stands, also across restores of the server', () =>
  holds(scriptOf(fieldEdits, RESTORES), ({ saved, standing }) => {
    expect(standing).toMatchObject(Object.fromEntries(saved.map(({ fact, value }) => [fact, value])));
  }));
