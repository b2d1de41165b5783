import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import mark from '../styles/mark.json';

/** The app's sign: a week with no empty hour. The launcher icons are made from the same blocks. */
export const AppMark = ({ size }: { size: number }): ReactElement => (
  <Svg width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`} aria-hidden>
    {mark.blocks.map((block, i) => (
      <Rect key={i} {...block} />
    ))}
  </Svg>
);
