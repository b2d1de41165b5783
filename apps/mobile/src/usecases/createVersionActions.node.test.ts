import { MAX_VERSIONS } from '@school-timetable/api';
import { startStandIn } from '@school-timetable/server/testing';
import { dataOfVersion, inspect, isStale } from '@school-timetable/timetable';
import { afterAll, expect, test } from 'vitest';

import {
  anotherDevice,
  aTimetable,
  dataOf,
  enterSchool,
  newUser,
  problemFrom,
  saveGenerated,
} from '../infrastructures/testing/samples';
import { versionDataOf } from './views/versionData';

const server = await startStandIn();
afterAll(server.close);

const withVersion = async (plan?) => {
  const phone = await newUser(server.url, plan);
  const active = () => phone.app.read().open.activeVersion;
  const names = () => phone.app.read().open.versions.map(({ name }) => name);
  return { ...phone, ...(await enterSchool(phone.app)), active, names };
};

test("generating reuses a free user's version, unless it is locked", async () => {
  const { app, versionId, names } = await withVersion('free');
  expect(await saveGenerated(app, [])).toBe(versionId);
  expect(names()).toEqual(['Version 1']);
  expect(await problemFrom(app.versions.duplicate(versionId))).toEqual({ kind: 'limit', limit: 'version' });
  await app.versions.lock(versionId);
  expect(await problemFrom(saveGenerated(app, []))).toEqual({ kind: 'locked' });
});

test('Pro adds versions up to the limit, and then one has to go', async () => {
  const { app, versionId, active, names } = await withVersion();
  while (names().length < MAX_VERSIONS) await saveGenerated(app, []);
  expect(await problemFrom(saveGenerated(app, []))).toEqual({ kind: 'versionsFull' });
  await app.sync.now();
  expect(await saveGenerated(app, [], versionId)).toBe(active().id);
  expect(names().slice(0, 2)).toEqual(['Version 21', 'Version 20']);
  await app.sync.now();
  expect(app.read()).toMatchObject({ pending: 0, refused: 0 });
});

test('after Pro has expired, generating replaces the active version', async () => {
  const { app, credentials, versionId, names } = await withVersion();
  await saveGenerated(app, []);
  await app.versions.setActive(versionId);
  await app.sync.now();
  await server.setEntitlement(credentials.email, null);
  await app.sync.now();
  expect(await saveGenerated(app, [])).toBe(versionId);
  expect(names()).toHaveLength(2);
});

test('a locked version refuses every change, and unlocking restores its status', async () => {
  const { app, versionId: id, lessons, active } = await withVersion();
  const edited = lessons.slice(1);
  await app.versions.saveEdits(id, aTimetable(edited));
  expect(active().lessons).toBe(edited);
  await app.versions.lock(id);
  const changes = [app.versions.saveEdits(id, aTimetable([])), app.versions.rename(id, 'New'), app.versions.remove(id)];
  expect(await Promise.all(changes.map(problemFrom))).toEqual(changes.map(() => ({ kind: 'locked' })));
  await app.versions.unlock(id);
  expect(active()).toMatchObject({ status: 'edited', lessons: edited });
});

test('deleting the active version makes the newest one active, or none', async () => {
  const { app, versionId, active } = await withVersion();
  const second = await app.versions.duplicate(versionId);
  const third = await app.versions.duplicate(versionId);
  expect(await problemFrom(app.versions.rename(third, 'version 1'))).toEqual({ kind: 'nameTaken' });
  for (const [id, successor] of [
    [versionId, third],
    [third, second],
    [second, undefined],
  ]) {
    await app.versions.remove(id);
    expect(active()?.id).toBe(successor);
  }
});

test('choosing a version leaves the school data as it is, and a new week makes versions stale', async () => {
  const { app, versionId, active } = await withVersion();
  const data = dataOf(app);
  await app.versions.setActive(await app.versions.duplicate(versionId));
  expect(dataOf(app)).toBe(data);
  await app.sync.now();
  await app.schools.save({ startTime: '9:00' });
  expect(isStale(active(), dataOf(app).school)).toBe(true);
  expect(app.read().pending).toBe(1);
  await app.versions.saveEdits(active().id, { ...active(), week: dataOf(app).school });
  expect(isStale(active(), dataOf(app).school)).toBe(false);
  expect(active().status).toBe('generated');
});

test('names count on from the highest, and copies pile up no brackets', async () => {
  const { app, versionId, names } = await withVersion();
  await saveGenerated(app, []);
  await app.versions.remove(versionId);
  let id = await saveGenerated(app, []);
  for (let copies = 0; copies < 3; copies++) id = await app.versions.duplicate(id);
  expect(names().reverse()).toEqual(['Version 2', 'Version 3', 'Version 3 (2)', 'Version 3 (3)', 'Version 3 (4)']);
});

test('a locked version shows and scores as it did, on every device, until it is unlocked', async () => {
  const { app, credentials, versionId, lessons, active } = await withVersion();
  const atLocking = dataOf(app);
  const { score } = inspect(atLocking, lessons);
  await app.versions.lock(versionId);
  expect(versionDataOf(active(), dataOf(app)).differs).toBe(false);
  await app.schools.save({ startTime: '09:00' });
  await app.records.remove('teacher', lessons[0].teacherId);
  await app.sync.now();

  for (const each of [app, (await anotherDevice(server.url, credentials)).app]) {
    const locked = each.read().open.activeVersion;
    expect(versionDataOf(locked, dataOf(each))).toEqual({ data: atLocking, differs: true });
    expect(inspect(dataOfVersion(locked, dataOf(each)), locked.lessons).score).toBe(score);
    expect(locked.lessons).toEqual(lessons);
    expect(isStale(locked, dataOf(each).school)).toBe(true);
  }
  await app.versions.unlock(versionId);
  expect(dataOfVersion(active(), dataOf(app))).toBe(dataOf(app));
  expect(active().lessons.length).toBeLessThan(lessons.length);
});

const generate = (app, lessons, consent) =>
  app.versions.saveGenerated({ ...aTimetable(lessons), week: dataOf(app).school, nameFor: String, ...consent });

test('a worse timetable replaces a version only once the user has agreed', async () => {
  const { app, lessons, active } = await withVersion('free');
  const replacing = active();
  const problem = await problemFrom(generate(app, lessons.slice(5), { replacing }));
  expect(problem).toMatchObject({ kind: 'wouldReplace', isUnannounced: false, hasHandEdits: false });
  expect(problem.worse.after).toBeLessThan(problem.worse.before);
  expect(active()).toBe(replacing);
  await generate(app, lessons.slice(5), { replacing, evenIfWorse: true });
  await generate(app, lessons, { replacing: active() });
  expect(active().lessons).toEqual(lessons);
});

test('when Pro ends, or the version is edited, during a run, nothing is replaced unasked', async () => {
  const { app, device, versionId, lessons, active } = await withVersion();
  const atStart = active();
  await app.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
  device.now = () => Date.parse(app.read().entitlement.expiresAt) + 1000;
  for (const replacing of [null, atStart]) {
    expect(await problemFrom(generate(app, lessons, { replacing, evenIfWorse: true }))).toMatchObject({
      kind: 'wouldReplace',
      isUnannounced: true,
      hasHandEdits: true,
    });
  }
  expect(active().lessons).toEqual(lessons.slice(1));
});
