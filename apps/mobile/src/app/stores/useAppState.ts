import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppState } from '../../usecases/createDeviceStore';
import { useServices } from '../contexts/services';

export const useAppState = <Part>(select: (state: AppState) => Part): Part => useStore(useServices().state, select);

/** For a selector that builds a new object each time. */
export const useAppSummary = <Part>(select: (state: AppState) => Part): Part => useAppState(useShallow(select));
