import { SYNCED_TYPES } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import type { Backend } from '../../repositories/backend';
import { type DeviceData, userIdOf, withSettings } from '../../repositories/deviceData';
import { failure, problemOf, throwUnlessStorage } from '../../repositories/problem';
import type { Surroundings } from '../../repositories/surroundings';
import { entryOf, mapSchools, pickedFromEntries, schoolOf } from '../copy/entries';
import type { DeviceStore, SyncPhase } from '../createDeviceStore';
import { createSignedInCall } from '../createSignedInCall';
import { sendSignOuts } from '../signOuts';
import { withSnapshots } from '../snapshots';
import type { Link } from './link';
import { withHistoryLost } from './merge';
import { listSchools, pullEntitlement, pullSchool } from './pull';
import { pushSchool } from './push';

/** Pulls, merges, then pushes. It never rejects: how it went shows in `syncPhase`. */
export type SyncOnce = () => Promise<void>;

type Dependencies = { store: DeviceStore; backend: Backend; surroundings: Surroundings; now: () => number };

/** A round is followed by another when the server has moved on, or a refusal may have been lifted. */
const MOST_ROUNDS = 4;

const acceptedDeletions = pickedFromEntries(({ record, queued }) => !record && !queued);

/** What can lift a refusal when it changes: the plan, a school that the server now has, a deletion that made room. */
const circumstancesOf = ({ profile, settings, schools }: DeviceData): unknown => [
  profile.session,
  settings.entitlement,
  [...schools.values()].map((copy) => [
    entryOf(copy, 'school', copy.id)?.revision,
    SYNCED_TYPES.map((type) => acceptedDeletions(copy.entries[type]).length),
  ]),
];

const createLink = (store: DeviceStore, backend: Backend): Link => {
  const read = (): DeviceData => store.state.getState().stored;
  const userId = userIdOf(read());
  let isStorageFull = false;
  return {
    call: createSignedInCall(store, backend),
    read,
    isStorageFull: () => isStorageFull,
    keep: async (change) => {
      if (userIdOf(read()) !== userId) throw failure({ kind: 'missing' });
      if (isStorageFull) return;
      await store.changeAccount(change).catch((error: unknown) => {
        throwUnlessStorage(error);
        isStorageFull = true;
      });
    },
  };
};

export const createSync = ({ store, backend, surroundings, now }: Dependencies): SyncOnce => {
  const { state } = store;
  let lastTriedUnder: unknown;

  const exchange = async (link: Link): Promise<void> => {
    const unreadable = new Set<string>();
    const pull = (id: string, fromStart?: boolean): Promise<void> =>
      pullSchool(link, id, fromStart).catch((error: unknown) => {
        if (problemOf(error).kind !== 'needsNewerApp') throw error;
        unreadable.add(id);
      });

    await pullEntitlement(link);
    for (const id of await listSchools(link, now)) await pull(id);
    await link.keep((data) => mapSchools(withSettings(data, { hasPulled: true }), withSnapshots));

    for (let round = 1, isDone = false; !isDone; round++) {
      if (round > MOST_ROUNDS) throw failure({ kind: 'serverFailed' });
      const circumstances = circumstancesOf(link.read());
      const withRefused = !isEqual(lastTriedUnder, circumstances);
      isDone = true;
      // A school's deletion makes room for another.
      const copies = [...link.read().schools.values()].sort((a, b) => Number(!!schoolOf(a)) - Number(!!schoolOf(b)));
      for (const { id } of copies) {
        if (!(await pushSchool(link, id, withRefused)) || unreadable.has(id) || link.isStorageFull()) continue;
        // If what is new since the cursor did not settle it, the device holds an older state than it knows.
        await pull(id, round > 1);
        isDone = false;
      }
      if (link.isStorageFull()) throw failure({ kind: 'storage' });
      lastTriedUnder = circumstances;
      if (state.getState().refused > 0 && !isEqual(circumstances, circumstancesOf(link.read()))) isDone = false;
    }
    if (unreadable.size > 0) throw failure({ kind: 'needsNewerApp' });
  };

  const exchangeAfterAnyRestore = async (): Promise<void> => {
    const link = createLink(store, backend);
    await exchange(link).catch(async (error: unknown) => {
      const problem = problemOf(error);
      const keptUntil = problem.kind === 'refused' ? problem.keptUntil : undefined;
      if (keptUntil === undefined) {
        // With no pull, a locked version takes its copy from what the device holds, provided that none of that is missing.
        await link.keep((data) => (data.profile.foundDamage ? data : mapSchools(data, withSnapshots)));
        throw error;
      }
      await link.keep((data) =>
        mapSchools(withSettings(data, { seen: keptUntil }), (copy) => withHistoryLost(copy, keptUntil)),
      );
      if (link.isStorageFull()) throw failure({ kind: 'storage' });
      await exchange(link);
    });
  };

  const phaseAfter = (error: unknown): SyncPhase => {
    const { kind } = problemOf(error);
    if (kind === 'missing' || !state.getState().stored.profile.session) return 'idle';
    if (kind === 'offline' || kind === 'needsNewerApp') return kind;
    return kind === 'storage' ? 'storageFailed' : 'serverFailed';
  };

  return () =>
    surroundings.exclusively('sync', async () => {
      await store.refresh();
      void sendSignOuts(store, backend);
      const { startup, stored, syncPhase } = state.getState();
      if (startup !== 'ready' || !stored.profile.session) return state.setState({ syncPhase: 'idle' });
      // A failure stays on show until a sync gets through.
      if (syncPhase === 'idle') state.setState({ syncPhase: 'syncing' });
      const phase = await exchangeAfterAnyRestore().then((): SyncPhase => 'idle', phaseAfter);
      state.setState({ syncPhase: phase });
    });
};
