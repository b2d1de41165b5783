// React Navigation's own view wraps each screen in headers and animated values that go unused here, and it lays a screen
// out anew each time that it is uncovered.
import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const StackNavigator = (props: { children: ReactNode }): ReactElement => {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }, i) => (
        <View key={key} aria-hidden={i !== state.index} style={[styles.screen, i !== state.index && styles.covered]}>
          {descriptors[key]!.render()}
        </View>
      ))}
    </NavigationContent>
  );
};

export const Stack = createNavigatorFactory(StackNavigator)();

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, contain: 'strict' },
  // It keeps its layout, but is not drawn, and nothing in it can take the focus.
  covered: { contentVisibility: 'hidden', pointerEvents: 'none' },
} as Record<string, object>);
