import { startStandIn } from '@school-timetable/server/testing';
import { afterAll, describe, expect, test } from 'vitest';

import {
  anotherDevice,
  aTeacher,
  aTimetable,
  dataOf,
  onTwoDevices,
  problemFrom,
  saveGenerated,
  syncInTurn,
  teacherNames,
} from '../../infrastructures/testing/samples';

const DAY = 86_400_000;
const YEAR = 365 * DAY;

let skipped = 0;
const now = () => Date.now() + skipped;
const later = (ms = 10_000) => void (skipped += ms);

const server = await startStandIn({ now });
afterAll(server.close);

const twoDevices = async () => {
  const world = await onTwoDevices(server.url);
  world.device.now = world.otherDevice.now = now;
  await syncInTurn(world.a, world.b);
  later();
  const { teacherId } = dataOf(world.a).requirements[0];
  const teacherOn = (app) => dataOf(app).teachers.find(({ id }) => id === teacherId);
  const setTeacher = (app, fields, from = teacherOn(app)) =>
    app.schools.apply([{ type: 'teacher', record: { ...from, ...fields }, from }]);
  return { ...world, teacherId, teacherOn, setTeacher };
};
const activeOn = (app) => app.read().open.activeVersion;
const offersOn = (app) => app.read().offers.map(({ kind, named }) => [kind, named.name]);
const restore = (app) => app.lostWork.restore(app.read().offers);
const settle = async (first, second) => {
  await syncInTurn(first, second, first, second);
  for (const app of [first, second]) expect(app.read()).toMatchObject({ syncPhase: 'idle', pending: 0, refused: 0 });
  expect(first.read().open?.data).toEqual(second.read().open?.data);
};
const inEitherOrder = (name, run) =>
  test.each(['A', 'B'])(`${name}, with %s syncing first`, async (first) => {
    const world = await twoDevices();
    await run(world, () => (first === 'A' ? settle(world.a, world.b) : settle(world.b, world.a)));
  });

describe('changes to different things both stand', () => {
  inEitherOrder('a new name and week, and a generated version', async ({ a, b, lessons }, sync) => {
    await a.schools.save({ name: 'Renamed', startTime: '09:00' });
    later();
    const versionId = await saveGenerated(b, lessons);
    await sync();
    expect(a.read().schools).toMatchObject([{ name: 'Renamed', startTime: '09:00', activeVersionId: versionId }]);
    expect([offersOn(a), offersOn(b)]).toEqual([[], []]);
  });

  inEitherOrder("a version's lessons and its name", async ({ a, b, versionId, lessons }, sync) => {
    await a.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    later();
    await b.versions.rename(versionId, 'Autumn');
    await sync();
    expect(activeOn(b)).toMatchObject({ name: 'Autumn', status: 'edited', lessons: lessons.slice(1) });
  });

  inEitherOrder("a teacher's cells and maximum", async ({ a, b, teacherOn, setTeacher }, sync) => {
    const [monday, friday] = [
      { day: 0, period: 1 },
      { day: 4, period: 1 },
    ];
    await setTeacher(a, { unavailable: [monday] });
    await setTeacher(b, { maxWeeklyHours: 7, unavailable: [friday] });
    await sync();
    expect(teacherOn(a)).toMatchObject({ maxWeeklyHours: 7, unavailable: [monday, friday] });
    expect([offersOn(a), offersOn(b)]).toEqual([[], []]);
  });

  test('a form that was open before the other change arrived', async () => {
    const { a, b, teacherOn, setTeacher } = await twoDevices();
    const opened = teacherOn(b);
    await setTeacher(a, { unavailable: [{ day: 0, period: 1 }] });
    await syncInTurn(a, b);
    await setTeacher(b, { maxWeeklyHours: 7 }, opened);
    await settle(b, a);
    expect(teacherOn(a)).toMatchObject({ maxWeeklyHours: 7, unavailable: [{ day: 0, period: 1 }] });
  });

  test('edited lessons and a lock that comes after them, whose user is offered the lessons that they locked', async () => {
    const { a, b, versionId, lessons } = await twoDevices();
    await a.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    await b.versions.lock(versionId);
    await settle(a, b);
    expect(activeOn(a)).toMatchObject({ status: 'locked', lessons: lessons.slice(1), snapshot: dataOf(a) });
    await restore(b);
    expect(b.read().open.versions.map((version) => version.lessons)).toContainEqual(lessons);
    expect(offersOn(b)).toEqual([]);
  });
});

describe('in a real clash the newer edit wins, and the other can be restored', () => {
  inEitherOrder('one field', async ({ a, b, device, teacherOn, setTeacher }, sync) => {
    await setTeacher(a, { name: 'Older' });
    later();
    await setTeacher(b, { name: 'Newer' });
    later();
    await setTeacher(a, { maxWeeklyHours: 7 });
    await sync();
    expect(teacherOn(a)).toMatchObject({ name: 'Newer', maxWeeklyHours: 7 });
    expect([offersOn(a), offersOn(b)]).toEqual([[['replaced', 'Newer']], []]);

    const reopened = await device.launch();
    await restore(reopened);
    await settle(reopened, b);
    expect(teacherOn(b)).toMatchObject({ name: 'Older', maxWeeklyHours: 7 });
    expect([offersOn(reopened), offersOn(b)]).toEqual([[], []]);
  });

  inEitherOrder("a version's lessons", async ({ a, b, versionId, lessons }, sync) => {
    await a.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    later();
    await b.versions.saveEdits(versionId, aTimetable(lessons.slice(2)));
    await sync();
    expect(activeOn(a).lessons).toEqual(lessons.slice(2));
    await restore(a);
    await sync();
    expect(activeOn(b).lessons).toEqual(lessons.slice(1));
  });

  test('a form or an editor that was open before the other change arrived', async () => {
    const { a, b, versionId, lessons, teacherOn, setTeacher } = await twoDevices();
    const opened = teacherOn(b);
    await setTeacher(a, { name: 'Older' });
    await a.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    await syncInTurn(a, b);
    await setTeacher(b, { name: 'Newer' }, opened);
    await b.versions.saveEdits(versionId, { ...aTimetable(lessons.slice(2)), from: lessons });
    await settle(b, a);
    expect(offersOn(a).sort()).toEqual([
      ['replaced', 'Newer'],
      ['replaced', 'Version 1'],
    ]);
  });

  test('the edit of a program that keeps no stamps is offered on the device that replaced it', async () => {
    const { a, teacherOn, setTeacher } = await twoDevices();
    await put(a, { ...teacherOn(a), name: 'Older', maxWeeklyHours: 7 }, new Date(now()).toISOString());
    later();
    await setTeacher(a, { name: 'Newer' });
    await a.sync.now();
    expect(teacherOn(a)).toMatchObject({ name: 'Newer', maxWeeklyHours: 7 });
    await restore(a);
    expect(teacherOn(a).name).toBe('Older');
  });

  test('two edits that are valid only apart', async () => {
    const { a, b } = await twoDevices();
    const { periodsPerDay } = dataOf(a).school;
    await a.schools.save({ periodsPerDay: periodsPerDay - 1 });
    await b.schools.save({ lunchPeriod: periodsPerDay });
    await settle(a, b);
    expect(offersOn(b)).toEqual([['replaced', 'School']]);
    await restore(b);
    await settle(b, a);
    expect(dataOf(a).school).toMatchObject({ periodsPerDay, lunchPeriod: periodsPerDay });
  });

  test('a lock wins even over a newer edit, and dismissing that sends nothing', async () => {
    const { a, b, versionId, lessons } = await twoDevices();
    await a.versions.lock(versionId);
    later();
    await b.versions.saveEdits(versionId, aTimetable(lessons.slice(1)));
    await settle(a, b);
    expect(activeOn(b)).toMatchObject({ status: 'locked', lessons });
    expect(offersOn(b)).toEqual([['replaced', 'Version 1']]);
    await b.lostWork.discard(b.read().offers);
    expect(b.read()).toMatchObject({ pending: 0, offers: [] });
  });
});

describe('a deletion stands or falls with all that it takes', () => {
  /** One of the teacher's courses goes, and another only loses them as a co-teacher. */
  const withTeacherToDelete = async ({ a, b, teacherId, teacherOn }) => {
    const shared = dataOf(a).requirements.find((course) => course.teacherId !== teacherId);
    await a.schools.apply([{ type: 'requirement', record: { id: shared.id, coTeacherIds: [teacherId] } }]);
    await syncInTurn(a, b);
    later();
    const { requirements } = dataOf(a);
    const { name } = teacherOn(a);
    const remove = () =>
      a.schools.apply([
        { type: 'teacher', id: teacherId, record: null },
        { type: 'requirement', record: { id: shared.id, coTeacherIds: [] } },
        ...requirements
          .filter((course) => course.teacherId === teacherId)
          .map(({ id }) => ({ type: 'requirement', id, record: null })),
      ]);
    return { requirements, name, remove };
  };

  inEitherOrder('it falls to a newer edit', async (world, sync) => {
    const { a, b, teacherOn, setTeacher } = world;
    const { requirements, name, remove } = await withTeacherToDelete(world);
    await remove();
    later();
    await setTeacher(b, { maxWeeklyHours: 7 });
    await sync();
    expect(teacherOn(a).maxWeeklyHours).toBe(7);
    expect(dataOf(a).requirements).toEqual(requirements);
    expect(offersOn(a)).toEqual([['undeleted', name]]);
    await restore(a);
    await sync();
    expect(teacherOn(b)).toBeUndefined();
    expect(b.read().open.records.requirement).toEqual(dataOf(b).requirements);
  });

  test('it falls to a form that was open when it arrived', async () => {
    const world = await twoDevices();
    const { a, b, teacherOn, setTeacher } = world;
    const { requirements, name, remove } = await withTeacherToDelete(world);
    const opened = teacherOn(b);
    await remove();
    await syncInTurn(a, b);
    await setTeacher(b, { maxWeeklyHours: 7 }, opened);
    await settle(b, a);
    expect(dataOf(a).requirements).toEqual(requirements);
    expect(offersOn(a)).toEqual([['undeleted', name]]);
  });

  inEitherOrder('it overrides an older edit, which is offered back', async (world, sync) => {
    const { a, b, teacherOn, setTeacher } = world;
    const { requirements, remove } = await withTeacherToDelete(world);
    await setTeacher(b, { maxWeeklyHours: 7 });
    later();
    await remove();
    await sync();
    expect(teacherOn(b)).toBeUndefined();
    await Promise.all([a, b].map(restore));
    await sync();
    expect(teacherOn(a).maxWeeklyHours).toBe(7);
    expect(dataOf(a).requirements).toEqual(requirements);
  });

  inEitherOrder("a school's deletion overrides new classes, which are offered back", async ({ a, b }, sync) => {
    const { id } = a.read().schools[0];
    await a.schools.apply([{ type: 'class', record: { id: a.records.newId(), name: 'New' } }]);
    const before = dataOf(a);
    later();
    await b.schools.remove(id);
    await sync();
    expect([a.read().schools, b.read().schools]).toEqual([[], []]);
    await Promise.all([a, b].map(restore));
    await syncInTurn(a, b, a);
    await Promise.all([a, b].map((app) => app.schools.open(id)));
    expect([dataOf(a), dataOf(b)]).toEqual([before, before]);
  });

  test('a school that the server has erased comes back whole', async () => {
    const { a, b, credentials } = await twoDevices();
    await a.records.save('teacher', aTeacher('New'));
    const before = dataOf(a);
    later();
    await b.schools.remove(b.read().schools[0].id);
    await syncInTurn(b, a);
    later(31 * DAY);
    await server.eraseDeletedSchools();
    await restore(a);
    await syncInTurn(a, a);
    expect(dataOf((await anotherDevice(server.url, credentials)).app)).toEqual(before);
  });

  test('a version that was locked meanwhile stays', async () => {
    const { a, b, versionId } = await twoDevices();
    await a.versions.lock(versionId);
    later();
    await b.versions.remove(versionId);
    await settle(a, b);
    expect(activeOn(b).status).toBe('locked');
    expect(await problemFrom(restore(b))).toEqual({ kind: 'locked' });
  });
});

/** As a program that follows the first release's API would. */
const put = async (app, teacher, updatedAt) => {
  const { session } = app.read().stored.profile;
  const response = await fetch(`${server.url}/records/teacher/${teacher.id}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${session.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...teacher, schoolId: app.read().open.copy.id, updatedAt }),
  });
  expect(response.status).toBe(200);
};

describe('a wrong clock', () => {
  test.each([true, false])('that is a year ahead wins no clash (corrected: %s)', async (isCorrected) => {
    const { a, b, device, teacherOn, setTeacher } = await twoDevices();
    device.now = () => now() + YEAR;
    await setTeacher(a, { name: 'Older' });
    if (isCorrected) device.now = now;
    later();
    await setTeacher(b, { name: 'Newer' });
    await settle(b, a);
    expect(teacherOn(a).name).toBe('Newer');

    await setTeacher(b, { name: 'Older again' });
    later();
    await setTeacher(a, { name: 'Newest' });
    await settle(b, a);
    expect(teacherOn(b).name).toBe('Newest');
  });

  test('that has always been behind loses no clash for it', async () => {
    const { a, b, device, teacherOn, setTeacher } = await twoDevices();
    device.now = () => now() - YEAR;
    await a.sync.now();
    await setTeacher(b, { name: 'Older' });
    later();
    await setTeacher(a, { name: 'Newer' });
    await settle(b, a);
    expect(teacherOn(b).name).toBe('Newer');
  });

  test.each(['edited', 'deleted'])('that stamped a record in 9999 lets it be %s', async (fate) => {
    const { a, b, teacherId, teacherOn, setTeacher } = await twoDevices();
    await put(a, { ...teacherOn(a), name: 'Future' }, '9999-12-31T23:59:59.999Z');
    await a.sync.now();
    await (fate === 'edited' ? setTeacher(a, { name: 'Present' }) : a.records.remove('teacher', teacherId));
    await settle(a, b);
    expect(teacherOn(b)?.name).toBe(fate === 'edited' ? 'Present' : undefined);
  });
});

describe('a server that is restored from a backup', () => {
  test('gets back what it lost, merged with what was written since', async () => {
    const { a, b, credentials, teacherOn, setTeacher } = await twoDevices();
    const restoreServer = await server.backUp();
    const gone = dataOf(a).teachers.find((teacher) => teacher !== teacherOn(a));
    await setTeacher(a, { name: 'Lost' });
    await a.records.save('teacher', aTeacher('New'));
    await a.records.remove('teacher', gone.id);
    await a.sync.now();
    await restoreServer();
    later();
    await setTeacher(b, { maxWeeklyHours: 7 });
    await settle(b, a);

    const { app: newcomer } = await anotherDevice(server.url, credentials);
    expect(teacherOn(newcomer)).toMatchObject({ name: 'Lost', maxWeeklyHours: 7 });
    expect(teacherNames(newcomer)).toContain('New');
    expect(teacherNames(newcomer)).not.toContain(gone.name);
    expect([offersOn(a), offersOn(b)]).toEqual([[], []]);
  });

  test.each(['edit', 'deletion', 'lock'])(
    'has work that it lost offered back when a newer %s meets it',
    async (met) => {
      const { a, b, versionId } = await twoDevices();
      const restoreServer = await server.backUp();
      await a.versions.rename(versionId, 'Lost');
      await a.sync.now();
      await restoreServer();
      later();
      const { rename, remove, lock } = b.versions;
      await { edit: rename, deletion: remove, lock }[met](versionId, 'Newer');
      await settle(b, a);
      expect(a.read().offers).toMatchObject([{ steps: [{ record: { name: 'Lost' } }] }]);
      expect(offersOn(b)).toEqual([]);
    },
  );

  test('gets back a school that it never had, and loses one that was deleted since', async () => {
    const { a, credentials } = await twoDevices();
    const restoreServer = await server.backUp();
    const { id } = a.read().schools[0];
    await a.schools.createFrom({ data: dataOf(a) });
    await a.schools.remove(id);
    await a.sync.now();
    await restoreServer();
    await a.records.save('teacher', aTeacher('New'));
    await a.sync.now();
    const { app: newcomer } = await anotherDevice(server.url, credentials);
    expect(newcomer.read().schools).toEqual(a.read().schools);
    expect(dataOf(newcomer)).toEqual(dataOf(a));
  });
});

test('a version made offline under Pro arrives after Pro has ended', async () => {
  const { a, b, credentials, lessons } = await twoDevices();
  await saveGenerated(a, lessons);
  await server.setEntitlement(credentials.email, { plan: 'month', expiresAt: new Date(now() - DAY).toISOString() });
  await settle(a, b);
  expect(b.read().entitlement.isPro).toBe(false);
  expect(b.read().open.versions).toHaveLength(2);
});
