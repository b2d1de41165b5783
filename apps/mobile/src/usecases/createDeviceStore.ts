import { createStore, type StoreApi } from 'zustand/vanilla';

import { type DeviceData, NO_DEVICE_DATA, type Profile, userIdOf, withSettings } from '../repositories/deviceData';
import type { DeviceRepository } from '../repositories/deviceRepository';
import { failure, problemOf, throwUnlessStorage } from '../repositories/problem';
import type { Surroundings } from '../repositories/surroundings';
import { serverTimeOf } from './sync/clock';
import { type AppView, viewApp } from './views/appView';

export type Startup = 'opening' | 'ready' | 'unreadable' | 'needsNewerApp';
export type SyncPhase = 'idle' | 'syncing' | 'offline' | 'serverFailed' | 'storageFailed' | 'needsNewerApp';

export type AppState = AppView & { startup: Startup; stored: DeviceData; syncPhase: SyncPhase };

/** The device's data in memory. It shows only what storage already holds. */
export type DeviceStore = {
  state: StoreApi<AppState>;
  /** Opens storage, or catches up with another tab. A failure shows in `startup`. */
  refresh: () => Promise<void>;
  changeProfile: (changes: (profile: Profile) => Partial<Profile>) => Promise<void>;
  /** Stores the result of `change`, provided that the account which is signed in now still is when its turn comes. */
  changeAccount: (change: (data: DeviceData) => DeviceData) => Promise<void>;
  /** With full storage, the choice lasts until the app closes. */
  openSchool: (id: string | null) => Promise<void>;
  /** Ends the session with this token, if it is still the device's. It works with full storage too. */
  endSession: (token: string, expiredEmail: string | null) => Promise<void>;
  eraseAccount: (userId: string) => Promise<void>;
};

type Dependencies = { repository: DeviceRepository; surroundings: Surroundings; now: () => number };

const asStorageFailure = (cause: unknown): never => {
  throw problemOf(cause).kind === 'unexpected' ? failure({ kind: 'storage' }, cause) : cause;
};

export const createDeviceStore = ({ repository, surroundings, now }: Dependencies): DeviceStore => {
  const state = createStore<AppState>(() => ({
    ...viewApp(NO_DEVICE_DATA, now()),
    startup: 'opening',
    stored: NO_DEVICE_DATA,
    syncPhase: 'idle',
  }));
  const stored = (): DeviceData => state.getState().stored;
  const show = (data: DeviceData): void =>
    state.setState((previous) => ({
      ...viewApp(data, serverTimeOf(data, now()), previous),
      stored: data,
      startup: 'ready',
    }));

  const reload = async (): Promise<void> => {
    try {
      const data = await repository.read();
      // Each tab stays in the school that it has open.
      const { openSchoolId } = (userIdOf(data) === userIdOf(stored()) ? stored() : data).settings;
      show(withSettings(data, { openSchoolId }));
    } catch (error) {
      state.setState({ startup: problemOf(error).kind === 'needsNewerApp' ? 'needsNewerApp' : 'unreadable' });
      asStorageFailure(error);
    }
  };

  const inTurn = (work: () => Promise<void> | void): Promise<void> =>
    surroundings.exclusively('storage', async () => {
      if (state.getState().startup !== 'ready' || (await repository.isOutdated().catch(asStorageFailure)))
        await reload();
      await work();
    });

  const commit = async (after: DeviceData): Promise<void> => {
    const before = stored();
    if (after === before) return;
    await repository.write(before, after).catch(asStorageFailure);
    surroundings.announceWrite();
    if (userIdOf(after) === userIdOf(before)) show(after);
    else await reload();
  };

  const commitProfile = (changes: Partial<Profile>): Promise<void> =>
    commit({ ...stored(), profile: { ...stored().profile, ...changes } });

  const dropSession = async (expiredEmail: string | null): Promise<void> => {
    const profile = { ...stored().profile, session: null, expiredEmail };
    await commitProfile(profile).catch(async (error: unknown) => {
      throwUnlessStorage(error);
      await repository.eraseProfile().catch(asStorageFailure);
      surroundings.announceWrite();
      show({ ...NO_DEVICE_DATA, profile });
    });
  };

  return {
    state,
    // Showing the same data again lets an entitlement expire.
    refresh: () => inTurn(() => show(stored())).catch(() => undefined),
    changeProfile: (changes) => inTurn(() => commitProfile(changes(stored().profile))),
    changeAccount: (change) => {
      const userId = userIdOf(stored());
      return inTurn(() => {
        if (!userId || userId !== userIdOf(stored())) throw failure({ kind: 'missing' });
        return commit(change(stored()));
      });
    },
    openSchool: (openSchoolId) =>
      inTurn(async () => {
        const after = withSettings(stored(), { openSchoolId });
        await commit(after).catch(throwUnlessStorage);
        show(after);
      }),
    endSession: (token, expiredEmail) =>
      inTurn(() => (stored().profile.session?.token === token ? dropSession(expiredEmail) : undefined)),
    eraseAccount: (userId) =>
      inTurn(async () => {
        await repository.eraseAccount(userId).catch(asStorageFailure);
        // The session goes last: if the app stops before, the next sync hears of the deletion again.
        if ((userIdOf(stored()) ?? userId) === userId) await dropSession(null);
      }),
  };
};
