import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRoutes } from './routes';

/** Stands in for a screen whose record was deleted, and goes back from it. */
export const LeaveScreen = (): null => {
  const navigation = useRoutes();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
};
