import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';

import { useOpenSchoolId } from '../stores';
import { useRoutes } from './routes';
import { showSection } from './sections';

/** Lets a screen count on an open school. Without one, as when another device deletes it, the list of schools shows. */
export const InSchool = ({ children }: { children: ReactNode }): ReactElement | null => {
  const navigation = useRoutes();
  const schoolId = useOpenSchoolId();
  useEffect(() => {
    if (!schoolId) navigation.dispatch(showSection('Schools', 'Schools'));
  }, [navigation, schoolId]);
  return schoolId ? <Fragment key={schoolId}>{children}</Fragment> : null;
};
