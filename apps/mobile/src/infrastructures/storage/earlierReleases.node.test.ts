import { startStandIn } from '@school-timetable/server/testing';
import { dataOfVersion, inspect } from '@school-timetable/timetable';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { bucketOf } from '../../repositories/deviceData';
import { allEntries } from '../../usecases/copy/entries';
import { createTestDevice } from '../testing/createTestDevice';
import {
  aMoment,
  anotherDevice,
  aTimetable,
  dataOf,
  newUser,
  onTwoDevices,
  syncInTurn,
  teacherNames,
} from '../testing/samples';
import format1 from './fixtures/format-1.json';
import format2 from './fixtures/format-2.json';

const server = await startStandIn();
afterAll(server.close);

/** The fixture as the store of a new account, whose server has none of it. */
const ofNewAccount = async (fixture) => {
  const { app, credentials } = await newUser(server.url);
  const { token, user } = app.read().stored.profile.session;
  const storedId = JSON.parse(fixture.profile).value.session.user.id;
  const values = JSON.parse(JSON.stringify(fixture).replaceAll(storedId, user.id).replace('test-token', token));
  return { device: createTestDevice(server.url, values), credentials };
};

describe('format 1', () => {
  test('opens whole, also when nothing can be written', async () => {
    const device = createTestDevice(server.url, format1);
    device.beforeWrite = () => expect.unreachable();
    const app = await device.launch();
    const { startup, stored, open, offers, pending, refused } = app.read();
    expect({ startup, pending, refused }).toEqual({ startup: 'ready', pending: 2, refused: 1 });
    expect(stored.profile).toMatchObject({
      language: 'fr',
      foundDamage: false,
      session: { user: { email: 'head@example.org' } },
    });
    expect(stored.settings.entitlement.plan).toBe('year');
    expect(teacherNames(app)).toEqual(['Teacher 1', 'معلم 2']);
    expect(open.data.teachers[0].unavailable).toEqual([{ day: 4, period: 1 }]);
    expect(open.versions.map(({ status }) => status)).toEqual(['edited', 'locked']);
    expect(offers).toMatchObject([{ kind: 'replaced', named: { name: 'Version (2)' } }]);
    expect(inspect(open.data, open.versions[1].lessons)).toMatchObject({ score: 100, placed: 3 });
  });

  test('becomes format 2 with the first write, and its lost edits can be restored once', async () => {
    const device = createTestDevice(server.url, format1);
    const app = await device.launch();
    const { lessons } = app.read().open.activeVersion;
    await app.lostWork.restore(app.read().offers);
    expect(app.read().open.activeVersion.lessons).not.toEqual(lessons);
    const documents = [...device.values].filter(([key]) => key.includes('/schools/'));
    expect(new Set(documents.map(([, text]) => JSON.parse(text).format))).toEqual(new Set([2]));
    const reopened = await device.launch();
    expect(reopened.read().open).toEqual(app.read().open);
    expect(reopened.read().offers).toEqual([]);
  });

  test.each(['dropRequest', 'error'])('gives its locked version a copy, also when sync meets %s', async (failure) => {
    const device = createTestDevice(server.url, format1);
    server.switches.failure = failure;
    onTestFinished(() => void (server.switches.failure = 'none'));
    const app = await device.launch();
    const before = dataOf(app);
    await app.sync.now();
    await app.records.remove('teacher', before.teachers[0].id);
    const locked = app.read().open.versions[1];
    expect(dataOfVersion(locked, dataOf(app))).toEqual(before);
    expect(locked.lessons).toHaveLength(3);
  });

  test('gives its locked version a copy before an edit that comes sooner than any sync', async () => {
    const app = await createTestDevice(server.url, format1).launch();
    const before = dataOf(app);
    expect(app.records.previewRemoval('teacher', before.teachers[0].id).lockedVersions).toEqual([]);
    await app.records.remove('teacher', before.teachers[0].id);
    const locked = app.read().open.versions[1];
    expect(dataOfVersion(locked, dataOf(app))).toEqual(before);
    expect(locked.lessons).toHaveLength(3);
  });
});

test('format 2 opens whole', async () => {
  const app = await createTestDevice(server.url, format2).launch();
  const { stored, open, offers, pending } = app.read();
  expect({ pending, foundDamage: stored.profile.foundDamage }).toEqual({ pending: 4, foundDamage: false });
  expect(open.data.teachers).toMatchObject([
    { maxWeeklyHours: 18, unavailable: [{ day: 2, period: 1 }] },
    { name: 'معلم 2' },
  ]);
  expect(open.activeVersion.lessons).toMatchObject([{ day: 0, length: 2, manual: true }, { day: 1 }]);
  expect(open.copy.deletions).toHaveLength(1);
  expect(offers).toMatchObject([{ kind: 'replaced', steps: [{ record: { maxWeeklyHours: 12 } }] }]);
  const locked = open.versions[1];
  expect(inspect(dataOfVersion(locked, open.data), locked.lessons)).toMatchObject({ score: 100, placed: 4 });
});

test.each([
  [1, format1],
  [2, format2],
])('all of format %i reaches a server that has lost it', async (_, fixture) => {
  const { device, credentials } = await ofNewAccount(fixture);
  const app = await device.launch();
  await app.sync.now();
  expect(app.read()).toMatchObject({ syncPhase: 'idle', pending: 0, refused: 0 });
  const { app: other } = await anotherDevice(server.url, credentials);
  expect(other.read().schools).toEqual(app.read().schools);
  expect(dataOf(other)).toEqual(dataOf(app));
  expect(other.read().open.versions).toEqual(app.read().open.versions);
});

describe('a write that the first release queued', () => {
  /** A synced device's store as that release would hold it, with these records queued. */
  const inFormat1 = (app, device, queued) => {
    const { copy } = app.read().open;
    const { user } = app.read().stored.profile.session;
    const prefix = `${user.id}/schools/${copy.id}`;
    const documents = { [`${prefix}/cursor`]: copy.cursor };
    for (const { type, entry } of allEntries(copy)) {
      const { id, updatedAt, record } = entry;
      const stored =
        id in queued
          ? { id, updatedAt: new Date().toISOString(), record: queued[id], queued: true }
          : { id, updatedAt, record };
      (documents[`${prefix}/${type}/${bucketOf(type, id)}`] ??= []).push(stored);
    }
    for (const [key, value] of Object.entries(documents)) device.values.set(key, JSON.stringify({ format: 1, value }));
    return device.launch();
  };
  const synced = async () => {
    const world = await onTwoDevices(server.url);
    await world.a.sync.now();
    await aMoment();
    return world;
  };

  test('arrives, and keeps the fields that the release dropped', async () => {
    const { a, b, device } = await synced();
    const [edited, deleted] = dataOf(a).teachers;
    await b.schools.apply([{ type: 'teacher', record: { id: edited.id, maxDays: 3 } }]);
    await syncInTurn(b, a);
    const { maxDays, ...known } = edited;
    const upgraded = await inFormat1(a, device, { [edited.id]: { ...known, maxWeeklyHours: 7 }, [deleted.id]: null });
    await syncInTurn(upgraded, b);
    expect(dataOf(b).teachers[0]).toMatchObject({ maxWeeklyHours: 7, maxDays: 3 });
    expect(teacherNames(b)).not.toContain(deleted.name);
    expect(upgraded.read()).toMatchObject({ pending: 0, offers: [] });
  });

  test('is offered back when it loses to a newer write or a lock', async () => {
    const { a, b, device, versionId, lessons } = await synced();
    const [edited, deleted] = dataOf(a).teachers;
    await b.versions.lock(versionId);
    await a.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    const version = allEntries(a.read().open.copy).find(({ type }) => type === 'version').entry.record;
    const upgraded = await inFormat1(a, device, {
      [edited.id]: { ...edited, name: 'Older' },
      [deleted.id]: null,
      [versionId]: version,
    });
    await aMoment();
    await b.schools.apply([edited, deleted].map(({ id }) => ({ type: 'teacher', record: { id, maxWeeklyHours: 7 } })));
    await syncInTurn(b, upgraded);
    expect(dataOf(upgraded)).toEqual(dataOf(b));
    expect(
      upgraded
        .read()
        .offers.map(({ kind, named }) => [kind, named.id])
        .sort(),
    ).toEqual(
      [
        ['replaced', edited.id],
        ['replaced', versionId],
        ['undeleted', deleted.id],
      ].sort(),
    );
  });
});
