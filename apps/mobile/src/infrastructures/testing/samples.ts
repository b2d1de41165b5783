import {
  type Lesson,
  LIST_OF,
  type RecordType,
  type SchoolData,
  type Teacher,
  weekOf,
} from '@school-timetable/timetable';
import { madeUpTimetable } from '@school-timetable/timetable/testing';
import { v7 as uuid } from 'uuid';

import { type Problem, problemOf } from '../../repositories/problem';
import type { RecordToSave } from '../../usecases/createRecordActions';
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
  const made = madeUpTimetable({ classes, seed: 1 });
  const ids = new Map<string, string>();
  const { data, lessons }: typeof made = JSON.parse(JSON.stringify(made), (field, value) => {
    if (!/^id$|Id$/.test(field) || value === null) return value;
    if (!ids.has(value)) ids.set(value, uuid());
    return ids.get(value);
  });
  await app.schools.create('School');
  await app.schools.save(weekOf(data.school));
  await app.records.saveMany(
    (Object.keys(LIST_OF) as RecordType[]).flatMap((type) =>
      data[LIST_OF[type]].map((record) => ({ type, record }) as RecordToSave),
    ),
  );
  return { versionId: await saveGenerated(app, lessons), lessons: [...lessons] };
};

export const problemFrom = (action: Promise<unknown>): Promise<Problem | null> => action.then(() => null, problemOf);
