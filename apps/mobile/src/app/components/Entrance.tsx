import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

import { ENTRANCE } from '../styles/metrics';

type Props = ViewProps & { from: keyof typeof ENTRANCE.offsets };

/** Fades and slides in as it mounts, off the JavaScript thread. */
export const Entrance = ({ from, style, ...rest }: Props): ReactElement => {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, { toValue: 1, duration: ENTRANCE.ms, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [progress]);
  const { x, y } = ENTRANCE.offsets[from];
  const closing = (offset: number) => progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });
  const motion = { opacity: progress, transform: [{ translateX: closing(x) }, { translateY: closing(y) }] };
  return <Animated.View {...rest} style={[style, motion]} />;
};
