import { createContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppState } from '../../usecases/createDeviceStore';

/** The app's state as one screen shows it. It may lag behind, but all of it alike. */
export type ShownState = StoreApi<AppState> & {
  catchUp: () => void;
  /** Keeps it as it is, until the function that this gives is called. */
  hold: () => () => void;
};

export const ShownStateScope = createContext<ShownState | null>(null);

export const createShownState = (state: StoreApi<AppState>, isInSight: () => boolean): ShownState => {
  const shown = createStore(state.getState);
  const holds = new Set<object>();
  const catchUp = (): void => {
    if (holds.size === 0 && isInSight()) shown.setState(state.getState(), true);
  };
  const hold: ShownState['hold'] = () => {
    const held = {};
    holds.add(held);
    return () => {
      holds.delete(held);
      catchUp();
    };
  };
  return { ...shown, catchUp, hold };
};
