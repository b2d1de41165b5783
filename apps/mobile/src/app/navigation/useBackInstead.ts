import { useEffect, useEffectEvent } from 'react';

import { useRoutes } from './routes';

/** Answers a browser's Back button in place of leaving the screen. What a screen asks for has a source, and goes ahead. */
export const useBackInstead = (onBack: () => void): void => {
  const navigation = useRoutes();
  const answer = useEffectEvent(onBack);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.source !== undefined || !navigation.isFocused()) return;
        event.preventDefault();
        answer();
      }),
    [navigation],
  );
};
