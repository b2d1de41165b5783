import type { Cell, CellKind } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../styles/theme';
import type { CellLook, GridMetrics } from './cellLook';

export type PlacedCell = { cell: Cell; kind: CellKind; look: CellLook | undefined; x: number; y: number };

type Props = { cells: readonly PlacedCell[]; metrics: GridMetrics; width: number; height: number };

/** Diagonals that line up across neighbouring cells. */
const hatchingOf = ({ x, y }: PlacedCell, { columnWidth, rowHeight, scale }: GridMetrics): string => {
  const step = 8 * scale;
  let path = '';
  for (let reach = step - ((x + y) % step); reach < columnWidth + rowHeight; reach += step) {
    const across = Math.min(reach, columnWidth);
    const down = Math.min(reach, rowHeight);
    path += `M${x + across} ${y + reach - across}L${x + reach - down} ${y + down}`;
  }
  return path;
};

/** Everything in the grid but its words: lines, blocks, hatching and outlines. */
export const GridShapes = ({ cells, metrics, width, height }: Props): ReactElement => {
  const { line, wash } = useTheme();
  const { columnWidth, rowHeight, scale } = metrics;
  const boxOf = ({ x, y }: PlacedCell, inset: number) => ({
    x: x + inset,
    y: y + inset,
    width: columnWidth - 2 * inset,
    height: rowHeight - 2 * inset,
  });
  const fillOf = ({ kind, look }: PlacedCell): string | undefined =>
    look?.color ?? (look?.wash ? wash[look.wash] : kind === 'lunch' ? wash.muted : undefined);
  const columns = [...new Set(cells.map(({ x }) => `M${x} 0V${height}`))];
  const rows = [...new Set(cells.map(({ y }) => `M0 ${y + rowHeight}H${width}`))];
  const hatching = cells.filter(({ kind }) => kind === 'pastHalfDay').map((cell) => hatchingOf(cell, metrics));

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={[...columns, ...rows].join('')} stroke={line.hairline} strokeWidth={scale} />
      {hatching.length > 0 && <Path d={hatching.join('')} stroke={line.strong} strokeWidth={scale} />}
      {cells.map((cell, i) => {
        const fill = fillOf(cell);
        return fill && <Rect key={i} {...boxOf(cell, scale / 2)} fill={fill} opacity={cell.look?.dimmed ? 0.3 : 1} />;
      })}
      {cells.map(
        (cell, i) =>
          cell.look?.outline && (
            <Rect
              key={i}
              {...boxOf(cell, 1.5 * scale)}
              fill="none"
              stroke={line[cell.look.outline]}
              strokeWidth={2 * scale}
            />
          ),
      )}
    </Svg>
  );
};
