import { isProAt } from '@school-timetable/api';
import type { School, Week } from '@school-timetable/timetable';

import { emptySchoolCopy, withSettings } from '../repositories/deviceData';
import { schoolOf, withEdits, withSchool } from './copy/entries';
import { checkLimit, validFields } from './copy/validation';
import type { DeviceStore } from './createDeviceStore';
import type { SchoolEditor } from './createSchoolEditor';

export type SchoolActions = {
  /** Makes a school with the default week, opens it, and gives its id. */
  create: (name: string) => Promise<string>;
  /** Null closes the open school. */
  open: (id: string | null) => Promise<void>;
  /** Changes the open school's name or week. */
  save: (changes: Partial<School>) => Promise<void>;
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

export const createSchoolActions = ({ store, editor, newId, now }: Dependencies): SchoolActions => ({
  create: async (name) => {
    const id = newId();
    const record = validFields('school', id, { id, name, ...DEFAULT_WEEK });
    await store.changeAccount((data) => {
      const count = [...data.schools.values()].filter(schoolOf).length;
      checkLimit('school', count, count + 1, isProAt(data.settings.entitlement, now()));
      const copy = withEdits(emptySchoolCopy(id), [{ type: 'school', id, record }], now());
      return withSettings(withSchool(data, id, copy), { openSchoolId: id });
    });
    return id;
  },

  open: store.openSchool,

  save: (changes) =>
    editor.edit((copy) => [
      { type: 'school', id: copy.id, record: validFields('school', copy.id, { ...schoolOf(copy), ...changes }) },
    ]),

  remove: (id) =>
    store.changeAccount((data) => {
      const copy = data.schools.get(id);
      if (!copy) return data;
      const closed = data.settings.openSchoolId === id ? withSettings(data, { openSchoolId: null }) : data;
      return withSchool(closed, id, withEdits(copy, [{ type: 'school', id, record: null }], now()));
    }),
});
