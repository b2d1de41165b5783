// react-native-web readies every view for gestures and measuring, with a dozen hooks. Few need that, and only they get it.
import type { ReactElement } from 'react';
import {
  type KeyboardAvoidingViewProps,
  ScrollView as FullScrollView,
  type ScrollViewProps,
  View as FullView,
  type ViewProps,
} from 'react-native';

import { cssOf, StyleSheet } from './styles';

const PLAIN_PROPS = new Set(['style', 'children', 'role']);
const PLAIN_SCROLL_PROPS = new Set([...PLAIN_PROPS, 'contentContainerStyle', 'keyboardShouldPersistTaps']);

const hasOnly = (props: object, names: Set<string>): boolean => {
  for (const name in props) if (!names.has(name) && !name.startsWith('aria-')) return false;
  return true;
};

export const View = (props: ViewProps): ReactElement => {
  if (!hasOnly(props, PLAIN_PROPS)) return <FullView {...props} />;
  const [className, css] = cssOf([styles.box$raw, props.style]);
  return <div {...(props as object)} className={className} style={css} />;
};

export const ScrollView = (props: ScrollViewProps): ReactElement => {
  if (!hasOnly(props, PLAIN_SCROLL_PROPS)) return <FullScrollView {...props} />;
  const { style, contentContainerStyle, keyboardShouldPersistTaps, children, ...rest } = props;
  return (
    <View {...rest} style={[styles.scroller, style]}>
      <View style={contentContainerStyle}>{children}</View>
    </View>
  );
};

/** A browser shrinks the page for its keyboard. */
export const KeyboardAvoidingView = ({ behavior, ...view }: KeyboardAvoidingViewProps): ReactElement => (
  <View {...view} />
);

const styles = StyleSheet.create({
  box$raw: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    boxSizing: 'border-box',
    border: '0 solid black',
    minWidth: 0,
    minHeight: 0,
    position: 'relative',
    zIndex: 0,
  },
  scroller: { flexGrow: 1, flexShrink: 1, overflowX: 'hidden', overflowY: 'auto' },
} as Record<string, object>);
