import { usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '../components/confirm';
import { useRoutes } from './routes';
import { useCloseGuard } from './useCloseGuard';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export const useLeaveGuard = (hasChanges: boolean): void => {
  const navigation = useRoutes();
  useCloseGuard(hasChanges);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
};
