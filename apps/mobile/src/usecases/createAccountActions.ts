import type { CallInput, CallReply, Entitlement, Language, Receipt, Session, Ticket } from '@school-timetable/api';

import type { Backend } from '../repositories/backend';
import { withSettings } from '../repositories/deviceData';
import { failure, isAccountDeleted, throwUnlessStorage } from '../repositories/problem';
import type { DeviceStore } from './createDeviceStore';
import { createSignedInCall, type SignedInCall } from './createSignedInCall';
import { notingSignOut, sendSignOuts } from './signOuts';

export type AccountActions = {
  register: (credentials: CallInput<'register'>) => Promise<void>;
  signIn: (credentials: CallInput<'login'>) => Promise<void>;
  requestMagicLink: (request: { email: string; language: Language }) => Promise<void>;
  /** Takes the token that `linkTokenOf` finds in the link. It signs out whoever is signed in, once it has worked. */
  verifyMagicLink: (token: string) => Promise<{ passwordDropped: boolean }>;
  /**
   * Works offline, and tells the server later. Unless the account's data is removed from the device, unsynced edits
   * stay, and are sent when the same account signs in again.
   */
  signOut: (options?: { removeData: boolean }) => Promise<void>;
  setPassword: (password: string) => Promise<void>;
  /** On the server first, then on the device. */
  deleteAccount: () => Promise<void>;
  sendTicket: (ticket: CallInput<'createTicket'>) => Promise<Ticket>;
  /** Resolves once the entitlement is stored. */
  verifyReceipt: (receipt: Receipt) => Promise<Entitlement>;
  readDetails: () => Promise<CallReply<'readAccount'>>;
  readServerFeatures: () => Promise<CallReply<'health'>>;
};

export const createAccountActions = (store: DeviceStore, backend: Backend): AccountActions => {
  const call: SignedInCall = (name, input) => createSignedInCall(store, backend)(name, input);
  const begin = (session: Session): Promise<void> =>
    store.changeProfile((profile) => ({ ...notingSignOut(profile), session, expiredEmail: null }));
  const deviceKey = async (): Promise<string | undefined> => {
    await store.refresh();
    return store.state.getState().stored.profile.deviceKey ?? undefined;
  };

  return {
    register: async (credentials) => begin(await backend('register', credentials)),
    signIn: async (credentials) => begin(await backend('login', credentials)),

    requestMagicLink: async (request) => {
      const reply = await backend('requestMagicLink', { ...request, deviceKey: await deviceKey() });
      await store.changeProfile(() => ({ deviceKey: reply.deviceKey }));
    },

    verifyMagicLink: async (token) => {
      const key = await deviceKey();
      if (!key) throw failure({ kind: 'refused', code: 'linkOtherDevice', message: 'This device asked for no link.' });
      const { passwordDropped, ...session } = await backend('verifyMagicLink', { token, deviceKey: key });
      await begin(session);
      return { passwordDropped };
    },

    signOut: async (options) => {
      const { session } = store.state.getState().stored.profile;
      if (!session) return;
      await store.changeProfile(notingSignOut).catch(throwUnlessStorage);
      await (options?.removeData ? store.eraseAccount(session.user.id) : store.endSession(session.token, null));
      void sendSignOuts(store, backend, session);
    },

    setPassword: async (password) => {
      await call('setPassword', { password });
    },

    deleteAccount: async () => {
      const { session } = store.state.getState().stored.profile;
      if (!session) throw failure({ kind: 'missing' });
      // Not `call`, which would fail when a sync hears of the deletion first and ends the session.
      await backend('deleteAccount', {}, session.token).catch((error: unknown) => {
        if (!isAccountDeleted(error)) throw error;
      });
      await store.eraseAccount(session.user.id);
    },

    sendTicket: (ticket) => call('createTicket', ticket),

    verifyReceipt: async (receipt) => {
      const entitlement = await call('verifyReceipt', receipt);
      await store.changeAccount((data) => withSettings(data, { entitlement }));
      return entitlement;
    },

    readDetails: () => call('readAccount', {}),
    readServerFeatures: () => backend('health', {}),
  };
};
