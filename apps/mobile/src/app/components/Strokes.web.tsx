import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cssOf } from '../../web/styles';
import type { StrokesProps } from './Strokes';

/** Styled by classes, since a list has an icon in each row. */
export const Strokes = ({ path, size, color, weight }: StrokesProps): ReactElement => {
  const [className, css] = cssOf([styles.strokes$raw, { color }]);
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden className={className} style={css}>
      <path d={path} strokeWidth={weight} />
    </svg>
  );
};

const styles = StyleSheet.create({
  strokes$raw: { flexShrink: 0, fill: 'none', stroke: 'currentColor', strokeLinecap: 'round', strokeLinejoin: 'round' },
} as Record<string, object>);
