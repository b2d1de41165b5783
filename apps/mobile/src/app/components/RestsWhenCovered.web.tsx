import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/** A covered screen measures 0 in a browser, and a list that saw this would lay itself out all over again. */
export const RestsWhenCovered = ({ children }: { children: ReactNode }): ReactNode => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>
);
