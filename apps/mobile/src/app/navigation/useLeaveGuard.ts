import { usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '../components/confirm';
import { useRoutes } from './routes';
import { useCloseGuard } from './useCloseGuard';

/** Asks before the user leaves a screen whose form has unsaved changes, or whose work would stop. */
export const useLeaveGuard = (hasChanges: boolean, ask = confirmDiscard): void => {
  const navigation = useRoutes();
  useCloseGuard(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await ask()) navigation.dispatch(data.action);
  });
};
