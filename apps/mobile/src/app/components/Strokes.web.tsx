import type { ReactElement } from 'react';

import type { StrokesProps } from './Strokes';

const STYLE = { flexShrink: 0, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The browser's own SVG, since a list has an icon in each row and react-native-svg is slow to prepare them. */
export const Strokes = ({ path, size, color, weight }: StrokesProps): ReactElement => (
  <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={STYLE}>
    <path d={path} stroke={color} strokeWidth={weight} />
  </svg>
);
