import { SYNCED_TYPES } from '@school-timetable/api';
import { startStandIn } from '@school-timetable/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { anotherDevice, aTeacher, aTimetable, newUser, saveGenerated } from '../../infrastructures/testing/samples';
import { problemOf } from '../../repositories/problem';

const server = await startStandIn();
afterAll(server.close);

const DEVICES = 3;
const TEACHERS = 3;

const edits = fc.record({
  kind: fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom('saveTeacher', 'saveTeacher', 'removeTeacher', 'renameSchool') },
    {
      weight: 12,
      arbitrary: fc.constantFrom('editVersion', 'editVersion', 'lock', 'unlock', 'removeVersion', 'restore'),
    },
    { weight: 1, arbitrary: fc.constant('removeSchool') },
  ),
  teacher: fc.nat(TEACHERS - 1),
});
const mishaps = fc.oneof(fc.constantFrom('loseRequest', 'loseReply', 'kill'), fc.constant('editAgain'), edits);
const moments = fc.oneof(fc.nat(7), fc.constant('firstWrite'));
const steps = fc.record({
  device: fc.nat(DEVICES - 1),
  // No time passing makes equal stamps.
  elapsedMs: fc.constantFrom(0, 0, 1, 5000),
  action: fc.oneof(
    { weight: 6, arbitrary: edits },
    { weight: 4, arbitrary: fc.record({ kind: fc.constant('sync'), mishap: mishaps, moment: moments }) },
    { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart') }) },
  ),
});
const clockErrors = fc.array(fc.constantFrom(0, 0, -3_600_000, 3_600_000), { minLength: DEVICES, maxLength: DEVICES });

const entriesOf = (app) =>
  [...app.read().stored.schools.values()].flatMap((copy) =>
    SYNCED_TYPES.flatMap((type) => [...copy.entries[type].values()]),
  );

const liveRecordsOf = (app) =>
  Object.fromEntries(
    entriesOf(app).flatMap(({ id, updatedAt, record }) => (record ? [[id, { updatedAt, record }]] : [])),
  );

const play = async (errorsMs, script) => {
  const first = await newUser(server.url);
  const schoolId = await first.app.schools.create('School');
  const teachers = Array.from({ length: TEACHERS }, (_, i) => aTeacher(`Teacher ${i}`));
  await first.app.records.save('teacher', teachers[0]);
  const versionId = await saveGenerated(first.app, []);
  await first.app.sync.now();
  const phones = [first];
  while (phones.length < DEVICES) phones.push(await anotherDevice(server.url, first.credentials));

  let time = Date.now();
  phones.forEach(({ device }, i) => (device.now = () => time + errorsMs[i]));
  const saved = [];
  let serial = 0;

  const edit = async (phone, { kind, teacher } = { kind: 'saveTeacher', teacher: 0 }) => {
    const { app } = Object.assign(phone, { lastEdit: { kind, teacher } });
    const { id } = teachers[teacher];
    const lesson = {
      requirementId: app.records.newId(),
      classId: null,
      teacherId: id,
      roomId: null,
      day: 0,
      period: 1,
    };
    const actions = {
      saveTeacher: () => app.records.save('teacher', aTeacher(`Name ${++serial}`, { id })),
      removeTeacher: () => app.records.remove('teacher', id),
      renameSchool: () => app.schools.save({ name: `School ${++serial}` }),
      removeSchool: () => app.schools.remove(schoolId),
      editVersion: () => app.versions.saveEdits(versionId, aTimetable([{ ...lesson, manual: true }])),
      lock: () => app.versions.lock(versionId),
      unlock: () => app.versions.unlock(versionId),
      removeVersion: () => app.versions.remove(versionId),
      restore: () => app.versions.restoreLostEdits(versionId),
    };
    await app.schools.open(schoolId);
    const before = new Map(entriesOf(app).map((entry) => [entry.id, entry]));
    await actions[kind]().catch((error) => expect(['missing', 'locked']).toContain(problemOf(error).kind));
    for (const entry of entriesOf(app).filter((each) => each.updatedAt !== before.get(each.id)?.updatedAt)) {
      expect(entry.updatedAt > (before.get(entry.id)?.updatedAt ?? '')).toBe(true);
      saved.push({ ...entry, kind });
    }
  };

  const restart = async (phone) => {
    const before = liveRecordsOf(phone.app);
    phone.app.kill();
    phone.app = await phone.device.launch();
    expect(liveRecordsOf(phone.app)).toEqual(before);
  };

  const sync = async (phone, { mishap, moment }) => {
    const versionEntry = () => entriesOf(phone.app).find(({ id }) => id === versionId);
    let unsent = versionEntry();
    let requests = 0;
    let writes = 0;
    phone.device.network = async (request) => {
      const isTheMoment =
        moment === 'firstWrite' ? !request.startsWith('GET') && writes++ === 0 : requests++ === moment;
      if (!isTheMoment) return 'deliver';
      if (mishap === 'loseRequest' || mishap === 'loseReply') return mishap;
      if (mishap === 'kill') phone.app.kill();
      else unsent = await edit(phone, mishap === 'editAgain' ? phone.lastEdit : mishap).then(versionEntry);
      return 'deliver';
    };
    await phone.app.sync.now();
    phone.device.network = () => 'deliver';
    if (mishap === 'kill') await restart(phone);

    // Hand edits still stand, or else can be restored.
    const settled = versionEntry();
    if (settled && unsent?.queued && unsent.record?.status === 'edited') {
      expect([settled.record?.lessons, settled.lost?.lessons]).toContainEqual(unsent.record.lessons);
    }
  };

  for (const { device, elapsedMs, action } of script) {
    time += elapsedMs;
    await ({ sync, restart }[action.kind] ?? edit)(phones[device], action);
  }
  for (let round = 0; round < 3; round++) for (const { app } of phones) await app.sync.now();
  const newcomer = await anotherDevice(server.url, first.credentials);
  return { apps: phones.map(({ app }) => app), onServer: newcomer.app, saved, versionId };
};

test('devices converge, and no edit is lost except to a newer one', async () => {
  await fc.assert(
    fc.asyncProperty(
      clockErrors,
      fc.array(steps, { minLength: 8, maxLength: 30, size: 'max' }),
      async (errorsMs, script) => {
        const { apps, onServer, saved, versionId } = await play(errorsMs, script);

        for (const app of apps) {
          expect(app.read()).toMatchObject({ syncPhase: 'idle', pending: 0, refused: 0 });
          expect(liveRecordsOf(app)).toEqual(liveRecordsOf(onServer));
        }

        // A school's deletion takes its records along, and a lock beats the edits of a device that has not seen it.
        if (saved.some(({ kind }) => kind === 'removeSchool')) return;
        const wasLocked = saved.some(({ kind }) => kind === 'lock');
        const standing = new Map(entriesOf(onServer).map((entry) => [entry.id, entry]));
        for (const id of new Set(saved.map((entry) => entry.id))) {
          if (id === versionId && wasLocked) continue;
          const writes = saved.filter((entry) => entry.id === id);
          const newest = writes
            .map(({ updatedAt }) => updatedAt)
            .sort()
            .at(-1);
          const winners = writes.filter(({ updatedAt }) => updatedAt === newest).map(({ record }) => record);
          expect(winners).toContainEqual(standing.get(id)?.record ?? null);
        }
      },
    ),
    { seed: Number(process.env.SYNC_SEED ?? 1), numRuns: Number(process.env.SYNC_RUNS ?? 40) },
  );
});
