// React Navigation's own view wraps each screen in headers and animated values that go unused here, and it lays a screen
// out anew each time that it is uncovered.
import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { Coverable } from '../components/Coverable';
import { useServices } from '../stores';

const COVERED = '[aria-hidden="true"] *';

/** When what had the focus has gone with its screen, the keyboard goes on from the title of the new one. */
const focusTitle = (): void => {
  const title = document.querySelector<HTMLElement>(`h1:not(${COVERED})`);
  if (!title || !document.activeElement?.matches(`body, ${COVERED}`)) return;
  title.tabIndex = -1;
  title.focus({ preventScroll: true });
};

const StackNavigator = (props: { children: ReactNode }): ReactElement => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  const { pacer } = useServices();
  const shownKey = state.routes[state.index]!.key;
  useEffect(() => void pacer.afterPaint().then(focusTitle), [pacer, shownKey]);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, i) => (
        <Coverable key={key} isCovered={i !== state.index}>
          {descriptors[key]!.render()}
        </Coverable>
      ))}
    </NavigationContent>
  );
};

export const Stack = createNavigatorFactory(StackNavigator)();
