import isEqual from 'fast-deep-equal';

import type { Backend } from '../../repositories/backend';
import { problemOf } from '../../repositories/problem';
import type { Surroundings } from '../../repositories/surroundings';
import { queueOf } from '../copy/queue';
import type { DeviceStore, SyncPhase } from '../createDeviceStore';
import { createSignedInCall } from '../createSignedInCall';
import { pull } from './pull';
import { push } from './push';

/** Pulls, then pushes. It never rejects: how it went shows in `syncPhase`. */
export type SyncOnce = () => Promise<void>;

type Dependencies = { store: DeviceStore; backend: Backend; surroundings: Surroundings };

export const createSync = ({ store, backend, surroundings }: Dependencies): SyncOnce => {
  const { state } = store;
  /** The session and entitlement under which refused records were last tried, or null when they are due again. */
  let triedUnder: unknown = null;

  const circumstances = (): unknown => {
    const { profile, settings } = state.getState().stored;
    return [profile.session, settings.entitlement];
  };
  // A deletion makes room under a limit, and a school is what its records were waiting for.
  const queueMayLiftRefusals = (): boolean =>
    [...state.getState().stored.schools.values()]
      .flatMap(queueOf)
      .some(({ type, entry }) => !entry.refusal && (type === 'school' || entry.record === null));

  const exchange = async (): Promise<void> => {
    const call = createSignedInCall(store, backend);
    if ((await pull(store, call)) || queueMayLiftRefusals()) triedUnder = null;
    const current = circumstances();
    await push(store, call, !isEqual(triedUnder, current));
    triedUnder = current;
  };

  const phaseAfter = (error: unknown): SyncPhase => {
    const { kind } = problemOf(error);
    if (kind === 'missing' || !state.getState().stored.profile.session) return 'idle';
    return kind === 'storage' ? 'storageFailed' : 'offline';
  };

  return () =>
    surroundings.exclusively('sync', async () => {
      await store.refresh();
      const { startup, stored, syncPhase } = state.getState();
      if (startup !== 'ready' || !stored.profile.session) return state.setState({ syncPhase: 'idle' });
      // A failure stays on show until a sync gets through.
      if (syncPhase === 'idle') state.setState({ syncPhase: 'syncing' });
      const phase = await exchange().then((): SyncPhase => 'idle', phaseAfter);
      state.setState({ syncPhase: phase });
    });
};
