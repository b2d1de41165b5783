import type { Change } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import { emptySchoolCopy, withSettings } from '../../repositories/deviceData';
import { withSchool } from '../copy/entries';
import type { DeviceStore } from '../createDeviceStore';
import type { SignedInCall } from '../createSignedInCall';
import { withChanges } from './merge';

const pullEntitlement = async (store: DeviceStore, call: SignedInCall): Promise<void> => {
  const known = store.state.getState().stored.settings.entitlement;
  const entitlement = await call('readEntitlement', {});
  // A purchase that was verified meanwhile is newer than this reply.
  await store.changeAccount((data) =>
    isEqual(data.settings.entitlement, known) ? withSettings(data, { entitlement }) : data,
  );
};

/** All pages are stored at once, so that a version is never read without its requirements. */
const pullSchool = async (store: DeviceStore, call: SignedInCall, id: string): Promise<void> => {
  let cursor = store.state.getState().stored.schools.get(id)?.cursor ?? '';
  const latest = new Map<string, Change>();
  for (let more = true; more;) {
    const page = await call('listChanges', { id, since: cursor });
    for (const change of page.changes) latest.set(`${change.type}/${change.id}`, change);
    ({ cursor, more } = page);
  }
  const changes = [...latest.values()];
  await store.changeAccount((data) => {
    const copy = withChanges(data.schools.get(id) ?? emptySchoolCopy(id), changes);
    return withSchool(data, id, copy && copy.cursor !== cursor ? { ...copy, cursor } : copy);
  });
};

/** Brings the entitlement and every school up to date. */
export const pull = async (store: DeviceStore, call: SignedInCall): Promise<void> => {
  await pullEntitlement(store, call);
  const { schools, deleted } = await call('listSchools', {});
  const held = store.state.getState().stored.schools;
  for (const { id } of [...deleted.filter((school) => held.has(school.id)), ...schools]) {
    await pullSchool(store, call, id);
  }
  await store.changeAccount((data) => withSettings(data, { hasPulled: true }));
};
