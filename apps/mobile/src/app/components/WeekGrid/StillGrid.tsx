import { cellKind } from '@school-timetable/timetable';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../styles/theme';
import type { Box } from './look';
import { boxPath, hatchPath } from './shapes';
import type { WeekLayout } from './weekLayout';

const Grid = ({ layout }: { layout: WeekLayout }): ReactElement => {
  const { line, wash } = useTheme();
  const { week, cells, breaks, width, height, boxOf, scale } = layout;
  const boxesOf = (kind?: string): Box[] =>
    cells.filter((cell) => !kind || cellKind(week, cell) === kind).map((cell) => boxOf(cell)!);
  const lines = new Set(boxesOf().flatMap((box) => [`M${box.x} 0V${height}`, `M0 ${box.y + box.height}H${width}`]));
  const hatching = boxesOf('pastHalfDay').map((box) => hatchPath(box, 8 * scale.line));
  const pauses = boxesOf('lunch').map((box) => boxPath(box));
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      {pauses.length > 0 && <Path d={pauses.join('')} fill={wash.muted} />}
      <Path d={[...lines].join('')} stroke={line.hairline} strokeWidth={scale.line} />
      {hatching.length > 0 && <Path d={hatching.join('')} stroke={line.strong} strokeWidth={scale.line} />}
      {breaks.length > 0 && <Path d={breaks.map((box) => boxPath(box)).join('')} fill={line.hairline} />}
    </Svg>
  );
};

/** Lines, lunch, breaks and the ends of half days: all that no edit changes. */
export const StillGrid = memo(Grid);
