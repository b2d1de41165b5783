import type { Language } from '@school-timetable/api';
import type { StoreApi } from 'zustand/vanilla';

import type { Backend } from '../repositories/backend';
import type { DeviceRepository } from '../repositories/deviceRepository';
import type { Surroundings } from '../repositories/surroundings';
import { type AccountActions, createAccountActions } from './createAccountActions';
import { type AppState, createDeviceStore } from './createDeviceStore';
import { createLostWorkActions, type LostWorkActions } from './createLostWorkActions';
import { createRecordActions, type RecordActions } from './createRecordActions';
import { createSchoolActions, type SchoolActions } from './createSchoolActions';
import { createSchoolEditor } from './createSchoolEditor';
import { createVersionActions, type VersionActions } from './createVersionActions';
import { createSync, type SyncOnce } from './sync/createSync';
import { keepSyncing } from './sync/keepSyncing';

/** An action resolves once its change is on the device's storage. Otherwise it rejects, and `problemOf` says why. */
export type DataServices = {
  state: StoreApi<AppState>;
  schools: SchoolActions;
  records: RecordActions;
  versions: VersionActions;
  lostWork: LostWorkActions;
  account: AccountActions;
  sync: { now: SyncOnce };
  device: {
    /** Opens storage and keeps syncing. Gives the function that stops it. */
    start: () => () => void;
    /** Tries storage again after `startup` has failed. */
    reopen: () => Promise<void>;
    /** Null follows the device. */
    setLanguage: (language: Language | null) => Promise<void>;
    dismissDamage: () => Promise<void>;
  };
};

type Dependencies = {
  repository: DeviceRepository;
  backend: Backend;
  surroundings: Surroundings;
  newId: () => string;
  now: () => number;
};

export const createDataServices = ({ repository, backend, surroundings, newId, now }: Dependencies): DataServices => {
  const store = createDeviceStore({ repository, surroundings, now });
  const editor = createSchoolEditor(store, now);
  const syncOnce = createSync({ store, backend, surroundings, now });

  return {
    state: store.state,
    schools: createSchoolActions({ store, editor, newId, now }),
    records: createRecordActions(editor, newId),
    versions: createVersionActions(editor, newId),
    lostWork: createLostWorkActions(store, newId, now),
    account: createAccountActions(store, backend),
    sync: { now: syncOnce },
    device: {
      start: () => {
        void store.refresh();
        const stopListening = surroundings.onWriteElsewhere(store.refresh);
        const stopSyncing = keepSyncing({ state: store.state, syncOnce, surroundings });
        return () => {
          stopListening();
          stopSyncing();
        };
      },
      reopen: store.refresh,
      setLanguage: (language) => store.changeProfile(() => ({ language })),
      dismissDamage: () => store.changeProfile(() => ({ foundDamage: false })),
    },
  };
};
