import { isProAt } from '@school-timetable/api';

import type { SchoolCopy } from '../repositories/deviceData';
import { failure } from '../repositories/problem';
import { type Edit, liveRecords, schoolOf, withEdits, withSchool } from './copy/entries';
import { checkLimit, checkNames, type NamedType } from './copy/validation';
import type { DeviceStore } from './createDeviceStore';
import { type OpenSchool, viewOpenSchool } from './views/openSchool';

type Moment = { now: number; isPro: boolean };

/** How the user's changes reach the school that is open when they are asked for. */
export type SchoolEditor = {
  current: () => SchoolCopy;
  /** Checks names and limits, then stores and queues the edits that `plan` makes of the latest copy. */
  edit: (
    plan: (copy: SchoolCopy, moment: Moment & { open: OpenSchool }) => Edit[],
    finish?: (copy: SchoolCopy) => SchoolCopy,
  ) => Promise<void>;
};

const NAMED_TYPES: NamedType[] = ['class', 'teacher', 'subject', 'room', 'version'];

export const withCheckedEdits = (before: SchoolCopy, edits: readonly Edit[], { now, isPro }: Moment): SchoolCopy => {
  const after = withEdits(before, edits, now);
  for (const type of NAMED_TYPES.filter((each) => before.entries[each] !== after.entries[each])) {
    checkLimit(type, liveRecords(before, type).length, liveRecords(after, type).length, isPro);
    checkNames(type, before, after);
  }
  return after;
};

export const createSchoolEditor = (store: DeviceStore, clock: () => number): SchoolEditor => {
  const current = (): SchoolCopy => {
    const { open } = store.state.getState();
    if (!open) throw failure({ kind: 'missing' });
    return open.copy;
  };

  return {
    current,
    edit: async (plan, finish = (copy) => copy) => {
      const { id } = current();
      await store.changeAccount((data) => {
        const before = data.schools.get(id);
        if (!before || !schoolOf(before)) throw failure({ kind: 'missing' });
        const open = viewOpenSchool(before, schoolOf(before)!, store.state.getState().open ?? undefined);
        const now = clock();
        const isPro = isProAt(data.settings.entitlement, now);
        return withSchool(
          data,
          id,
          finish(withCheckedEdits(before, plan(before, { now, isPro, open }), { now, isPro })),
        );
      });
    },
  };
};
