import { FREE_LIMITS, type LimitedType } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import type { Backend } from '../../repositories/backend';
import type { DeviceData } from '../../repositories/deviceData';
import { failure, problemOf, throwUnlessStorage } from '../../repositories/problem';
import type { Surroundings } from '../../repositories/surroundings';
import type { DeviceStore, SyncPhase } from '../createDeviceStore';
import { createSignedInCall } from '../createSignedInCall';
import { sendSignOuts } from '../signOuts';
import { pull } from './pull';
import { push } from './push';

/** Pulls, then pushes. It never rejects: how it went shows in `syncPhase`. */
export type SyncOnce = () => Promise<void>;

type Dependencies = { store: DeviceStore; backend: Backend; surroundings: Surroundings };

const LIMITED_TYPES = Object.keys(FREE_LIMITS) as LimitedType[];

/** What can lift a refusal when it changes: the plan, a school that the server now has, a deletion that made room. */
const circumstancesOf = ({ profile, settings, schools }: DeviceData): unknown => [
  profile.session,
  settings.entitlement,
  [...schools.values()].map(({ id, entries }) => [
    entries.school.get(id)?.queued,
    LIMITED_TYPES.map((type) => [...entries[type].values()].filter(({ record, queued }) => !record && !queued).length),
  ]),
];

export const createSync = ({ store, backend, surroundings }: Dependencies): SyncOnce => {
  const { state } = store;
  let lastTriedUnder: unknown;

  const exchange = async (): Promise<void> => {
    const call = createSignedInCall(store, backend);
    let isStorageFull = false;
    const goOnWithoutStorage = (error: unknown): void => {
      throwUnlessStorage(error);
      isStorageFull = true;
    };
    // Work that only this device has is sent even when nothing can be stored.
    await pull(store, call).catch(goOnWithoutStorage);
    const atStart = circumstancesOf(state.getState().stored);
    await push({
      store,
      call,
      areRefusedDue: () => !isEqual(lastTriedUnder, circumstancesOf(state.getState().stored)),
      // Sent work stays queued until a pull is stored, which needs it to bring back a school that was deleted elsewhere.
      keep: async (change) => (isStorageFull ? undefined : store.changeAccount(change).catch(goOnWithoutStorage)),
    });
    if (isStorageFull) throw failure({ kind: 'storage' });
    lastTriedUnder = atStart;
  };

  const phaseAfter = (error: unknown): SyncPhase => {
    const { kind } = problemOf(error);
    if (kind === 'missing' || !state.getState().stored.profile.session) return 'idle';
    return kind === 'storage' ? 'storageFailed' : 'offline';
  };

  return () =>
    surroundings.exclusively('sync', async () => {
      await store.refresh();
      void sendSignOuts(store, backend);
      const { startup, stored, syncPhase } = state.getState();
      if (startup !== 'ready' || !stored.profile.session) return state.setState({ syncPhase: 'idle' });
      // A failure stays on show until a sync gets through.
      if (syncPhase === 'idle') state.setState({ syncPhase: 'syncing' });
      const phase = await exchange().then((): SyncPhase => 'idle', phaseAfter);
      state.setState({ syncPhase: phase });
    });
};
