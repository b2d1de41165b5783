import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import { useServices } from '../stores';
import { ShownState } from '../stores/useAppState';
import { useRoutes } from './routes';

/** A covered screen keeps the state that it last showed, so that it never slows a save. It catches up when uncovered. */
export const StillWhileCovered = ({ children }: { children: ReactNode }): ReactElement => {
  const navigation = useRoutes();
  const { state } = useServices();
  const [shown] = useState(() => createStore(state.getState));
  useLayoutEffect(() => {
    const catchUp = (): void => {
      if (navigation.isFocused()) shown.setState(state.getState(), true);
    };
    catchUp();
    const stops = [state.subscribe(catchUp), navigation.addListener('focus', catchUp)];
    return () => stops.forEach((stop) => stop());
  }, [navigation, state, shown]);
  return <ShownState value={shown}>{children}</ShownState>;
};
