import { usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '../components/confirm';
import { useRoutes } from './routes';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export const useLeaveGuard = (hasChanges: boolean): void => {
  const navigation = useRoutes();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
};
