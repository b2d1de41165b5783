import type { ReactElement } from 'react';
import Svg, { Path, type PathProps } from 'react-native-svg';

export type Paint = Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth' | 'opacity'>;

type Props = { width: number; height: number; paths: readonly (Paint & { d: string })[] };

const LAYER = { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' } as const;

/** A drawing over its parent, from the bottom up. It takes no touch. */
export const Paths = ({ width, height, paths }: Props): ReactElement => (
  <Svg width={width} height={height} style={LAYER} aria-hidden>
    {paths.map((path, i) => path.d !== '' && <Path key={i} {...path} />)}
  </Svg>
);
