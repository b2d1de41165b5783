import { useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AppState } from '../../usecases/createDeviceStore';
import { useServices } from '../contexts/services';
import { ShownStateScope } from './shownState';

export const useAppState = <Part>(select: (state: AppState) => Part): Part => {
  const { state } = useServices();
  const { subscribe, getState } = useContext(ShownStateScope) ?? state;
  return useSyncExternalStore(subscribe, () => select(getState()));
};

/** For a selector that builds a new object each time. */
export const useAppSummary = <Part>(select: (state: AppState) => Part): Part => useAppState(useShallow(select));
