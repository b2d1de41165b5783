import { createContext, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { StoreApi } from 'zustand/vanilla';

import type { AppState } from '../../usecases/createDeviceStore';
import { useServices } from '../contexts/services';

/** Stands in for the app's state within a screen that may lag behind it. */
export const ShownState = createContext<StoreApi<AppState> | null>(null);

export const useAppState = <Part>(select: (state: AppState) => Part): Part => {
  const { state } = useServices();
  const { subscribe, getState } = useContext(ShownState) ?? state;
  return useSyncExternalStore(subscribe, () => select(getState()));
};

/** For a selector that builds a new object each time. */
export const useAppSummary = <Part>(select: (state: AppState) => Part): Part => useAppState(useShallow(select));
