import type { Session } from '@school-timetable/api';

import type { Backend } from '../repositories/backend';
import type { Profile } from '../repositories/deviceData';
import { isAccountDeleted, isRefusedWith } from '../repositories/problem';
import type { DeviceStore } from './createDeviceStore';

type SignOut = NonNullable<Profile['unsentSignOuts']>[number];

const signOutOf = ({ token, user }: Session): SignOut => ({ token, userId: user.id });

const allBut = ({ unsentSignOuts = [] }: Profile, token?: string): SignOut[] =>
  unsentSignOuts.filter((signOut) => signOut.token !== token);

/** The change to a profile that notes its session, if it has one, as one to end on the server. */
export const notingSignOut = (profile: Profile): Partial<Profile> =>
  profile.session ? { unsentSignOuts: [...allBut(profile, profile.session.token), signOutOf(profile.session)] } : {};

const send = async (store: DeviceStore, backend: Backend, { token, userId }: SignOut): Promise<void> => {
  await backend('logout', {}, token).catch(async (error: unknown) => {
    if (isAccountDeleted(error)) await store.eraseAccount(userId);
    else if (!isRefusedWith(error, 'unauthenticated')) throw error;
  });
  await store.changeProfile((profile) => ({ unsentSignOuts: allBut(profile, token) }));
};

/**
 * Ends the sessions that were left on this device, and `justLeft`, which full storage may have kept from being noted.
 * It never rejects: what fails is sent at the next sync.
 */
export const sendSignOuts = async (store: DeviceStore, backend: Backend, justLeft?: Session): Promise<void> => {
  const { profile } = store.state.getState().stored;
  const due = justLeft ? [signOutOf(justLeft)] : allBut(profile, profile.session?.token);
  await Promise.all(due.map((signOut) => send(store, backend, signOut).catch(() => undefined)));
};
