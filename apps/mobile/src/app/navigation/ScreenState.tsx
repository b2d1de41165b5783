import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';

import { useServices } from '../stores';
import { createShownState, ShownStateScope } from '../stores/shownState';
import { useRoutes } from './routes';

/** A covered screen keeps the state that it last showed, so that it never slows a save. It catches up when uncovered. */
export const ScreenState = ({ children }: { children: ReactNode }): ReactElement => {
  const navigation = useRoutes();
  const { state } = useServices();
  const [shown] = useState(() => createShownState(state, navigation.isFocused));
  useLayoutEffect(() => {
    shown.catchUp();
    const stops = [state.subscribe(shown.catchUp), navigation.addListener('focus', shown.catchUp)];
    return () => stops.forEach((stop) => stop());
  }, [navigation, state, shown]);
  return <ShownStateScope value={shown}>{children}</ShownStateScope>;
};
