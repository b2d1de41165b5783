import type { CallInput, CallReply, Entitlement, Language, Receipt, Session, Ticket } from '@school-timetable/api';

import type { Backend } from '../repositories/backend';
import { userIdOf } from '../repositories/deviceData';
import { failure } from '../repositories/problem';
import type { DeviceStore } from './createDeviceStore';
import { createSignedInCall, type SignedInCall } from './createSignedInCall';

export type AccountActions = {
  register: (credentials: CallInput<'register'>) => Promise<void>;
  signIn: (credentials: CallInput<'login'>) => Promise<void>;
  requestMagicLink: (request: { email: string; language: Language }) => Promise<void>;
  /** Takes the token that `linkTokenOf` finds in the link. */
  verifyMagicLink: (token: string) => Promise<void>;
  /** Works offline. Unsynced edits stay on the device, and are sent when the same account signs in again. */
  signOut: () => Promise<void>;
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
  const begin = (session: Session): Promise<void> => store.changeProfile(() => ({ session, expiredEmail: null }));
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
      await begin(await backend('verifyMagicLink', { token, deviceKey: key }));
    },

    signOut: async () => {
      const { session } = store.state.getState().stored.profile;
      await store.changeProfile(() => ({ session: null }));
      // The device has forgotten the token, which expires by itself if the server cannot be told.
      if (session) backend('logout', {}, session.token).catch(() => undefined);
    },

    setPassword: async (password) => {
      await call('setPassword', { password });
    },

    deleteAccount: async () => {
      const { stored } = store.state.getState();
      const userId = userIdOf(stored);
      if (!userId) throw failure({ kind: 'missing' });
      // Not `call`: a sync may meet its 401 and end the session first, and the device must be erased all the same.
      await backend('deleteAccount', {}, stored.profile.session?.token);
      await store.eraseAccount(userId);
    },

    sendTicket: (ticket) => call('createTicket', ticket),

    verifyReceipt: async (receipt) => {
      const entitlement = await call('verifyReceipt', receipt);
      await store.changeAccount((data) => ({ ...data, settings: { ...data.settings, entitlement } }));
      return entitlement;
    },

    readDetails: () => call('readAccount', {}),
    readServerFeatures: () => backend('health', {}),
  };
};
