import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '../components/confirm';
import { useRoutes } from './routes';
import { useCloseGuard } from './useCloseGuard';

/**
 * Asks before the user leaves a screen whose form has unsaved changes, or whose work would stop. Gives the function that
 * lets the user go unasked from then on.
 */
export const useLeaveGuard = (hasChanges: boolean, ask = confirmDiscard): (() => void) => {
  const navigation = useRoutes();
  const isFree = useRef(false);
  useCloseGuard(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isFree.current || (await ask())) navigation.dispatch(data.action);
  });
  return () => void (isFree.current = true);
};
