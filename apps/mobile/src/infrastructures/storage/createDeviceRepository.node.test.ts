import { startStandIn } from '@school-timetable/server/testing';
import { afterAll, describe, expect, test } from 'vitest';

import { anotherDevice, aTeacher, dataOf, enterSchool, newUser, problemFrom, teacherNames } from '../testing/samples';

const server = await startStandIn();
afterAll(server.close);

const aPhone = async (classes?) => {
  const phone = await newUser(server.url);
  await enterSchool(phone.app, classes);
  return phone;
};
const fail = (message) => () => {
  throw new Error(message);
};

test('a 300-class school has no large value, and a save writes a sliver of it', async () => {
  const { app, device } = await aPhone(300);
  const sizeOf = (texts) => texts.reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  expect(Math.max(...[...device.values.values()].map((text) => sizeOf([text])))).toBeLessThan(500_000);

  let written = 0;
  device.beforeWrite = (values) => (written += sizeOf(Object.values(values)));
  await app.records.save('requirement', { ...dataOf(app).requirements[0], weeklyHours: 9 });
  expect(written).toBeLessThan(sizeOf([...device.values.values()]) / 25);
  expect(dataOf(await device.launch())).toEqual(dataOf(app));
});

describe('with storage full', () => {
  test('a save fails, shows nothing new, and works once there is room', async () => {
    const { app, device } = await aPhone();
    const { open, pending } = app.read();
    const teacher = aTeacher('New');
    device.beforeWrite = fail('database or disk is full');
    expect(await problemFrom(app.records.save('teacher', teacher))).toEqual({ kind: 'storage' });
    expect(app.read().open).toBe(open);
    expect((await device.launch()).read()).toMatchObject({ startup: 'ready', pending });

    device.beforeWrite = () => {};
    await app.records.save('teacher', teacher);
    expect(teacherNames(await device.launch())).toContain('New');
  });

  test('a sync says so, and skips no change', async () => {
    const { app, device, credentials } = await aPhone();
    await app.sync.now();
    const other = await anotherDevice(server.url, credentials);
    await other.app.records.save('teacher', aTeacher('New'));
    await other.app.sync.now();
    device.beforeWrite = fail('database or disk is full');
    await app.sync.now();
    expect(app.read().syncPhase).toBe('storageFailed');

    device.beforeWrite = () => {};
    await app.sync.now();
    expect(app.read().syncPhase).toBe('idle');
    expect(teacherNames(app)).toContain('New');
  });

  // As on a real device, removing still works.
  const fill = (device) => {
    device.beforeWrite = (values) => Object.keys(values).length > 0 && fail('database or disk is full')();
  };

  test('the whole queue is sent all the same, and only once', async () => {
    const { app, device, credentials } = await aPhone();
    fill(device);
    await app.sync.now();
    expect(app.read().syncPhase).toBe('storageFailed');
    const other = await anotherDevice(server.url, credentials);
    expect(dataOf(other.app)).toEqual(dataOf(app));
    expect(other.app.read().open.versions).toEqual(app.read().open.versions);

    const requests = [];
    device.network = (request) => (requests.push(request), 'deliver');
    await app.sync.now();
    device.beforeWrite = () => {};
    await app.sync.now();
    expect(app.read()).toMatchObject({ syncPhase: 'idle', pending: 0 });
    expect(requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
  });

  test('sent work still brings back a school that was deleted elsewhere', async () => {
    const { app, device, credentials } = await aPhone();
    await app.sync.now();
    const other = await anotherDevice(server.url, credentials);
    await other.app.schools.remove(other.app.read().schools[0].id);
    await other.app.sync.now();
    await app.records.save('teacher', aTeacher('New'));
    fill(device);
    await app.sync.now();
    device.beforeWrite = () => {};
    await app.sync.now();
    expect(teacherNames((await anotherDevice(server.url, credentials)).app)).toContain('New');
  });

  test('another school opens', async () => {
    const { app, device } = await aPhone();
    const first = app.read().open.copy.id;
    await app.schools.create('Second');
    fill(device);
    await app.schools.open(first);
    await app.sync.now();
    expect(app.read().open.copy.id).toBe(first);
  });

  test.each(['the user', 'a 401'])('%s ends the session for good, and the unsent work is kept', async (who) => {
    const { app, device, credentials } = await aPhone();
    const { pending } = app.read();
    const tab = await device.launch();
    fill(device);
    server.switches.unauthorized = who === 'a 401';
    await (who === 'a 401' ? app.sync.now() : app.account.signOut());
    server.switches.unauthorized = false;
    await tab.device.reopen();
    for (const each of [app, tab, await device.launch()]) expect(each.read().stored.profile.session).toBeNull();

    device.beforeWrite = () => {};
    await app.account.signIn(credentials);
    expect(app.read().pending).toBe(pending);
  });
});

describe('killed in the middle', () => {
  test.each([
    ['beforeWrite', false],
    ['afterWrite', true],
  ])('of a deletion (%s), it is all or nothing, queue included', async (moment, tookEffect) => {
    const { app, device } = await aPhone();
    await app.sync.now();
    const before = dataOf(app);
    const { teacherId } = before.requirements[0];
    const { deleted: requirements } = app.records.previewRemoval('teacher', teacherId);
    device[moment] = fail('killed');
    await problemFrom(app.records.remove('teacher', teacherId));

    const reopened = await device.launch();
    expect(reopened.read().pending).toBe(tookEffect ? 1 + requirements : 0);
    expect(reopened.read().open.records.requirement).toHaveLength(
      before.requirements.length - (tookEffect ? requirements : 0),
    );
  });

  test.each([1, 2, 3, 4])('of a sync, after write %i, nothing is lost', async (lastWrite) => {
    const { app, device, credentials } = await aPhone();
    let writes = 0;
    device.afterWrite = () => ++writes === lastWrite && app.kill();
    await app.sync.now();
    expect(writes).toBe(lastWrite);

    const reopened = await device.launch();
    await reopened.sync.now();
    const other = await anotherDevice(server.url, credentials);
    expect(reopened.read().pending).toBe(0);
    expect(dataOf(other.app)).toEqual(dataOf(app));
    expect(other.app.read().open.versions).toEqual(app.read().open.versions);
  });
});

describe('unreadable data', () => {
  const keyOfTeachers = (device) => [...device.values.keys()].find((key) => key.includes('/teacher/'));

  test.each(['{"format":1,"value":[{"id":', '{"format":1,"value":[null]}', 'null'])(
    '%s is set aside, and pulled again',
    async (damaged) => {
      const { app, device } = await aPhone();
      await app.sync.now();
      await app.sync.now();
      device.values.set(keyOfTeachers(device), damaged);

      const reopened = await device.launch();
      expect(reopened.read().stored.profile.foundDamage).toBe(true);
      await reopened.sync.now();
      expect(dataOf(reopened)).toEqual(dataOf(app));
      expect([...device.values.values()]).toContain(damaged);
    },
  );

  test('in the profile is set aside, and signing in finds the unsent work', async () => {
    const { app, device, credentials } = await aPhone();
    device.values.set('profile', '{"for');
    const reopened = await device.launch();
    await reopened.account.signIn(credentials);
    expect(dataOf(reopened)).toEqual(dataOf(app));
    expect([...device.values.values()]).toContain('{"for');
  });

  test('from a later release is left untouched', async () => {
    const { device } = await aPhone();
    device.values.set(keyOfTeachers(device), '{"format":3,"value":{}}');
    const before = new Map(device.values);

    const reopened = await device.launch();
    await reopened.sync.now();
    expect(await problemFrom(reopened.device.setLanguage('fr'))).toEqual({ kind: 'needsNewerApp' });
    expect(reopened.read().startup).toBe('needsNewerApp');
    expect(device.values).toEqual(before);
  });
});

describe('two tabs', () => {
  test("keep each other's edits, made at the same time", async () => {
    const { app, device } = await newUser(server.url);
    await app.schools.create('School');
    const tabs = [app, await device.launch()];
    await Promise.all(Array.from({ length: 80 }, (_, i) => tabs[i % 2].records.save('teacher', aTeacher(`T${i}`))));
    expect(teacherNames(await device.launch())).toHaveLength(80);
  });

  test('each stay in their own school', async () => {
    const { app, device } = await aPhone();
    const tab = await device.launch();
    await tab.schools.create('Second');
    await app.records.save('teacher', aTeacher('New'));
    await tab.device.reopen();
    expect(teacherNames(app)).toContain('New');
    expect(teacherNames(tab)).toEqual([]);
  });

  test("never save one account's edit into another", async () => {
    const { app, device } = await newUser(server.url);
    const tab = await device.launch();
    await tab.account.signIn((await newUser(server.url)).credentials);
    expect(await problemFrom(app.schools.create('School'))).toEqual({ kind: 'missing' });
    expect(app.read().schools).toEqual([]);
  });
});
