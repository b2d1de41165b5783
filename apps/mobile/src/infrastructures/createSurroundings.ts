import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Surroundings } from '../repositories/surroundings';
import { createTurnTaking } from './createTurnTaking';

export const createSurroundings = (): Surroundings => {
  // Left on, the library polls a Google address on iOS. A sync shows well enough whether the server is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    exclusively: createTurnTaking(),
    // A phone runs one copy of the app, so there is nobody to tell or to hear from.
    announceWrite: () => undefined,
    onWriteElsewhere: () => () => undefined,
    onWake: (listener) => {
      const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());
      let lastNetwork = '';
      // It also reports changes of signal strength, which are no reason to sync.
      const stopWatchingNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
        const network = `${type} ${isConnected}`;
        if (network !== lastNetwork) listener();
        lastNetwork = network;
      });
      return () => {
        appState.remove();
        stopWatchingNetwork();
      };
    },
  };
};
