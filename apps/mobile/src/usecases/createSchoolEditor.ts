import { isProAt } from '@school-timetable/api';

import type { DeviceData, SchoolCopy } from '../repositories/deviceData';
import { failure } from '../repositories/problem';
import { withEdits } from './copy/edits';
import { type Edit, liveRecords, schoolOf, withSchool } from './copy/entries';
import { checkLimit, checkNames, type NamedType } from './copy/validation';
import type { DeviceStore } from './createDeviceStore';
import { withSnapshots } from './snapshots';
import { serverTimeOf } from './sync/clock';
import { type OpenSchool, viewOpenSchool } from './views/openSchool';

/** `now` is by the server's clock. */
type Moment = { now: number; isPro: boolean };

/** How the user's changes reach the school that is open when they are asked for. */
export type SchoolEditor = {
  current: () => SchoolCopy;
  /** Checks names and limits, then stores and queues the edits that `plan` makes of the latest copy. */
  edit: (plan: (copy: SchoolCopy, moment: Moment & { open: OpenSchool }) => Edit[]) => Promise<void>;
};

const NAMED_TYPES: NamedType[] = ['class', 'teacher', 'subject', 'room', 'version'];

export const momentOf = (data: DeviceData, deviceTime: number): Moment => {
  const now = serverTimeOf(data, deviceTime);
  return { now, isPro: isProAt(data.settings.entitlement, now) };
};

export const withCheckedEdits = (before: SchoolCopy, edits: readonly Edit[], { now, isPro }: Moment): SchoolCopy => {
  const after = withEdits(before, edits, now);
  for (const type of NAMED_TYPES.filter((each) => before.entries[each] !== after.entries[each])) {
    checkLimit(type, liveRecords(before, type).length, liveRecords(after, type).length, isPro);
    checkNames(type, before, after);
  }
  return after;
};

/** An edit may come before the first sync has ended, and must not reach what was locked. */
const readyToEdit = (copy: SchoolCopy, { profile }: DeviceData): SchoolCopy =>
  profile.foundDamage ? copy : withSnapshots(copy);

export const createSchoolEditor = (store: DeviceStore, clock: () => number): SchoolEditor => {
  const current = (): SchoolCopy => {
    const { open, stored } = store.state.getState();
    if (!open) throw failure({ kind: 'missing' });
    return readyToEdit(open.copy, stored);
  };

  return {
    current,
    edit: async (plan) => {
      const { id } = current();
      await store.changeAccount((data) => {
        const held = data.schools.get(id);
        const school = held && schoolOf(held);
        if (!school) throw failure({ kind: 'missing' });
        const before = readyToEdit(held, data);
        const open = viewOpenSchool(before, school, store.state.getState().open ?? undefined);
        const moment = momentOf(data, clock());
        return withSchool(data, id, withCheckedEdits(before, plan(before, { ...moment, open }), moment));
      });
    },
  };
};
