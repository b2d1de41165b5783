import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

import { useHeldWhileCovered } from '../navigation/useHeldWhileCovered';

/**
 * A covered screen measures 0 in a browser, and a list that saw this would lay itself out all over again. It gets no new
 * props until it is awake, since a resting FlashList crashes when its data shrinks.
 */
export const RestsWhenCovered = ({ children }: { children: ReactNode }): ReactNode => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{useHeldWhileCovered(children)}</Activity>
);
