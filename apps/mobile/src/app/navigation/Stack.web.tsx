// React Navigation's own view wraps each screen in headers and animated values that go unused here, and it lays a screen
// out anew each time that it is uncovered.
import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Coverable } from '../components/Coverable';

const StackNavigator = (props: { children: ReactNode }): ReactElement => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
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
