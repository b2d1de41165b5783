import type { LimitedType } from '@school-timetable/api';

import { useLimitReached } from '../stores';
import { useRoutes } from './routes';

/** Gives a function that runs `add` while the plan has room for another record of the type, else opens the paywall. */
export const useLimitGuard = (type: LimitedType): ((add: () => void) => void) => {
  const navigation = useRoutes();
  const isReached = useLimitReached(type);
  return (add) => (isReached ? navigation.navigate('Paywall', { limit: type }) : add());
};
