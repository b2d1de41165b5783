import { type ReactElement, useImperativeHandle, useRef } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useAnimatedValue,
  View,
} from 'react-native';

import type { TwoWayProps } from './twoWays';

type Scrolled = NativeSyntheticEvent<NativeScrollEvent>;

/** One scroll view inside another. The left headings follow the inner one on the platform's own thread. */
export const TwoWayScroller = ({ ref, ...props }: TwoWayProps): ReactElement => {
  const { width, height, leftWidth, topHeight, corner, top, left, onScroll, children } = props;
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const offset = useRef({ x: 0, y: 0 });
  const y = useAnimatedValue(0);
  useImperativeHandle(ref, () => ({
    scrollTo: (to) => {
      across.current?.scrollTo({ x: to.x, animated: false });
      down.current?.scrollTo({ y: to.y, animated: false });
    },
  }));
  const scrolledAlong = (axis: 'x' | 'y', { nativeEvent }: Scrolled): void => {
    offset.current = { ...offset.current, [axis]: nativeEvent.contentOffset[axis] };
    onScroll(offset.current);
  };
  // eslint-disable-next-line react-hooks/refs -- the listener is called on scrolling, and not here
  const onScrollDown = Animated.event([{ nativeEvent: { contentOffset: { y } } }], {
    useNativeDriver: true,
    listener: (event: Scrolled) => scrolledAlong('y', event),
  });
  return (
    <View style={styles.frame}>
      <View style={{ width: leftWidth }}>
        <View style={{ height: topHeight }}>{corner}</View>
        <View style={styles.clipped}>
          <Animated.View style={{ height, transform: [{ translateY: Animated.multiply(y, -1) }] }}>
            {left}
          </Animated.View>
        </View>
      </View>
      <ScrollView ref={across} horizontal bounces={false} onScroll={(event) => scrolledAlong('x', event)}>
        <View style={{ width }}>
          <View style={{ height: topHeight }}>{top}</View>
          <Animated.ScrollView ref={down} nestedScrollEnabled onScroll={onScrollDown}>
            {children}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  clipped: { flex: 1, overflow: 'hidden' },
});
