import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export type StrokesProps = { path: string; size: number; color: string; weight: number };

/** A path on a 24 by 24 square. */
export const Strokes = ({ path, size, color, weight }: StrokesProps): ReactElement => (
  <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={{ flexShrink: 0 }}>
    <Path d={path} fill="none" stroke={color} strokeWidth={weight} strokeLinecap="round" strokeLinejoin="round" />
  </Svg>
);
