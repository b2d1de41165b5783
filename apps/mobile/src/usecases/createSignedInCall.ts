import type { CallInput, CallName, CallReply } from '@school-timetable/api';

import type { Backend } from '../repositories/backend';
import { failure, isRefusedWith } from '../repositories/problem';
import type { DeviceStore } from './createDeviceStore';

export type SignedInCall = <Name extends CallName>(name: Name, input: CallInput<Name>) => Promise<CallReply<Name>>;

/**
 * Calls as the user who is signed in now, and fails once that session is over, so that nothing is sent for, or applied
 * to, another account. A 401 ends the session and keeps its data.
 */
export const createSignedInCall = (store: DeviceStore, backend: Backend): SignedInCall => {
  const { session } = store.state.getState().stored.profile;
  const currentToken = (): string => {
    if (!session || store.state.getState().stored.profile.session?.token !== session.token) {
      throw failure({ kind: 'missing' });
    }
    return session.token;
  };

  return async (name, input) => {
    const token = currentToken();
    try {
      const reply = await backend(name, input, token);
      currentToken();
      return reply;
    } catch (error) {
      if (isRefusedWith(error, 'unauthenticated')) {
        await store.changeProfile(({ session: current }) =>
          current?.token === token ? { session: null, expiredEmail: current.user.email } : {},
        );
      }
      throw error;
    }
  };
};
