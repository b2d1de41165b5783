import type { CallInput, CallName, CallReply, Session } from '@school-timetable/api';

import type { Backend } from '../repositories/backend';
import { failure, isAccountDeleted, isRefusedWith } from '../repositories/problem';
import type { DeviceStore } from './createDeviceStore';

export type SignedInCall = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallReply<Name>>;

/**
 * Calls as the user who is signed in now, and fails once that session is over, so that nothing is sent for, or applied
 * to, another account. A 401 ends the session and keeps its data, unless the account was deleted.
 */
export const createSignedInCall = (store: DeviceStore, backend: Backend): SignedInCall => {
  const { session } = store.state.getState().stored.profile;
  const currentSession = (): Session => {
    if (!session || store.state.getState().stored.profile.session?.token !== session.token) {
      throw failure({ kind: 'missing' });
    }
    return session;
  };

  return async (name, input) => {
    const { token, user } = currentSession();
    try {
      const reply = await backend(name, input, token);
      currentSession();
      return reply;
    } catch (error) {
      if (isAccountDeleted(error)) await store.eraseAccount(user.id);
      else if (isRefusedWith(error, 'unauthenticated')) await store.endSession(token, user.email);
      throw error;
    }
  };
};
