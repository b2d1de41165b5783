import type { School, Week } from '@school-timetable/timetable';

import { type DeviceData, emptySchoolCopy, withSettings } from '../repositories/deviceData';
import { type Problem, problemOf } from '../repositories/problem';
import { editsOf, type RecordChange } from './copy/changes';
import { withEdits } from './copy/edits';
import { schoolOf, withSchool } from './copy/entries';
import { checkLimit } from './copy/validation';
import { changesToEnter, type WholeSchool } from './copy/wholeSchool';
import type { DeviceStore } from './createDeviceStore';
import { momentOf, type SchoolEditor, withCheckedEdits } from './createSchoolEditor';

export type SchoolActions = {
  /** Makes a school with the default week, opens it, and gives its id. */
  create: (name: string) => Promise<string>;
  /** The same with all that it holds, under fresh ids. All of it or none. */
  createFrom: (whole: WholeSchool) => Promise<string>;
  /** Null closes the open school. */
  open: (id: string | null) => Promise<void>;
  /** Changes the open school's name or week. With `from`, the school as its form opened it, only what differs is saved. */
  save: (changes: Partial<School>, from?: School) => Promise<void>;
  /** Adds, changes and deletes records of the open school. All of them or none, also on the server if any is deleted. */
  apply: (changes: readonly RecordChange[]) => Promise<void>;
  /** What `apply` or `createFrom` would fail with, such as a limit. It changes nothing. */
  problemWith: (changes: readonly RecordChange[] | WholeSchool) => Problem | null;
  remove: (id: string) => Promise<void>;
};

export const DEFAULT_WEEK: Week = {
  days: [0, 1, 2, 3, 4],
  periodsPerDay: 7,
  startTime: '08:00',
  periodMinutes: 60,
  lunchPeriod: 5,
  halfDays: [],
};

type Dependencies = { store: DeviceStore; editor: SchoolEditor; newId: () => string; now: () => number };

export const createSchoolActions = ({ store, editor, newId, now }: Dependencies): SchoolActions => {
  const withNewSchool = (data: DeviceData, id: string, changes: readonly RecordChange[]): DeviceData => {
    const count = [...data.schools.values()].filter(schoolOf).length;
    checkLimit('school', count, count + 1, momentOf(data, now()).isPro);
    const empty = emptySchoolCopy(id);
    const copy = withCheckedEdits(empty, editsOf(empty, changes), momentOf(data, now()));
    return withSettings(withSchool(data, id, copy), { openSchoolId: id });
  };

  const create = async (changes: readonly RecordChange[]): Promise<string> => {
    const id = newId();
    await store.changeAccount((data) => withNewSchool(data, id, changes));
    return id;
  };

  const apply: SchoolActions['apply'] = (changes) => editor.edit((copy) => editsOf(copy, changes));

  return {
    create: (name) => create([{ type: 'school', record: { name, ...DEFAULT_WEEK } }]),
    createFrom: (whole) => create(changesToEnter(whole, newId)),
    open: store.openSchool,
    save: (record, from) => apply([{ type: 'school', record, from }]),
    apply,

    problemWith: (changes) => {
      const { stored } = store.state.getState();
      try {
        if ('data' in changes) withNewSchool(stored, newId(), changesToEnter(changes, newId));
        else withCheckedEdits(editor.current(), editsOf(editor.current(), changes), momentOf(stored, now()));
        return null;
      } catch (error) {
        return problemOf(error);
      }
    },

    remove: (id) =>
      store.changeAccount((data) => {
        const copy = data.schools.get(id);
        if (!copy || !schoolOf(copy)) return data;
        const closed = data.settings.openSchoolId === id ? withSettings(data, { openSchoolId: null }) : data;
        return withSchool(
          closed,
          id,
          withEdits(copy, [{ type: 'school', id, record: null }], momentOf(data, now()).now),
        );
      }),
  };
};
