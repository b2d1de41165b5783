import { type Lesson, type SchoolData, type Teacher, type TimetableVersion, weekOf } from '@school-timetable/timetable';
import { madeUpTimetable } from '@school-timetable/timetable/testing';
import { v7 as uuid } from 'uuid';

import { type Problem, problemOf } from '../../repositories/problem';
import type { Timetable } from '../../usecases/createVersionActions';
import { createTestDevice, type TestApp, type TestDevice } from './createTestDevice';

export type Credentials = { email: string; password: string };
export type SignedInDevice = { device: TestDevice; app: TestApp; credentials: Credentials };

export const newUser = async (serverUrl: string, plan: 'free' | 'pro' = 'pro'): Promise<SignedInDevice> => {
  const credentials = { email: `${uuid()}@example.org`, password: 'a test password' };
  const device = createTestDevice(serverUrl);
  const app = await device.launch();
  await app.account.register(credentials);
  if (plan === 'pro') await app.account.verifyReceipt({ store: 'local', plan: 'year' });
  return { device, app, credentials };
};

/** Another device of the same user, synced and with the first school open. */
export const anotherDevice = async (serverUrl: string, credentials: Credentials): Promise<SignedInDevice> => {
  const device = createTestDevice(serverUrl);
  const app = await device.launch();
  await app.account.signIn(credentials);
  await app.sync.now();
  await app.schools.open(app.read().schools[0]?.id ?? null);
  return { device, app, credentials };
};

export const aTeacher = (name: string, fields?: Partial<Teacher>): Teacher => ({
  id: uuid(),
  name,
  shortCode: 'T',
  maxWeeklyHours: 20,
  unavailable: [],
  ...fields,
});

export const aTimetable = (lessons: readonly Lesson[], score = 100): Timetable => ({
  lessons,
  score,
  report: { unplaced: [], gaps: 0, overCap: [] },
});

export const dataOf = (app: TestApp): SchoolData => app.read().open!.data;

export const teacherNames = (app: TestApp): string[] => dataOf(app).teachers.map(({ name }) => name);

export const saveGenerated = (app: TestApp, lessons: readonly Lesson[], deleteId?: string): Promise<string> =>
  app.versions.saveGenerated({
    ...aTimetable(lessons),
    week: dataOf(app).school,
    nameFor: (number) => `Version ${number}`,
    replacing: app.read().open!.activeVersion,
    evenIfWorse: true,
    deleteId,
  });

/** Enters a made-up school with one version. */
export const enterSchool = async (app: TestApp, classes = 2): Promise<{ versionId: string; lessons: Lesson[] }> => {
  const { data, lessons } = madeUpTimetable({ classes, seed: 1 });
  const version: TimetableVersion = {
    ...aTimetable(lessons),
    id: 'version',
    name: 'Version 1',
    createdAt: new Date().toISOString(),
    status: 'generated',
    statusBeforeLock: null,
    week: weekOf(data.school),
  };
  await app.schools.createFrom({
    data: { ...data, school: { ...data.school, name: 'School' } },
    versions: [version],
    activeVersionId: version.id,
  });
  const entered = app.read().open!.activeVersion!;
  return { versionId: entered.id, lessons: [...entered.lessons] };
};

export const syncInTurn = async (...apps: TestApp[]): Promise<void> => {
  for (const app of apps) await app.sync.now();
};

/** Long enough for the next edit to be the newer one, whatever the delay by which each device heard the server's time. */
export const aMoment = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 250));

type TwoDevices = Omit<SignedInDevice, 'app'> & {
  a: TestApp;
  b: TestApp;
  otherDevice: TestDevice;
  versionId: string;
  lessons: Lesson[];
};

/** Two devices of one user, with the same school. `device` is that of `a`. */
export const onTwoDevices = async (serverUrl: string): Promise<TwoDevices> => {
  const { app: a, device, credentials } = await newUser(serverUrl);
  const school = await enterSchool(a);
  await a.sync.now();
  const other = await anotherDevice(serverUrl, credentials);
  return { a, b: other.app, device, otherDevice: other.device, credentials, ...school };
};

export const problemFrom = (action: Promise<unknown>): Promise<Problem | null> => action.then(() => null, problemOf);
