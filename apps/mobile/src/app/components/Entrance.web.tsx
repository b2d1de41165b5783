import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ENTRANCE } from '../styles/metrics';
import type { EntranceProps } from './Entrance';

/** In CSS, since `Animated` would have React draw every frame. */
export const Entrance = ({ from, style, ...rest }: EntranceProps): ReactElement => (
  <View {...rest} style={[style, motions[from]]} />
);

const motions = StyleSheet.create(
  Object.fromEntries(
    Object.entries(ENTRANCE.offsets).map(([from, { x, y }]) => {
      const animationKeyframes = { '0%': { opacity: 0, transform: `translate(${x}px, ${y}px)` } };
      return [from, { animationKeyframes, animationDuration: `${ENTRANCE.ms}ms` } as ViewStyle];
    }),
  ),
);
