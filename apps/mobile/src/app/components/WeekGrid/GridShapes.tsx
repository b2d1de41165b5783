import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../styles/theme';
import type { GridMetrics } from './cellLook';
import type { PlacedCell } from './GridCell';

type Props = { cells: readonly PlacedCell[]; metrics: GridMetrics; width: number; height: number };

const DIMMED_OPACITY = 0.2;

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

const crossOf = ({ x, y, look }: PlacedCell, { columnWidth, rowHeight }: GridMetrics): string => {
  const [left, top, size] = look?.title ? [columnWidth - 9, 4, 5] : [columnWidth / 2 - 4, rowHeight / 2 - 4, 8];
  return `M${x + left} ${y + top}l${size} ${size}m0 ${-size}l${-size} ${size}`;
};

/** Everything in the grid but its words: lines, blocks, hatching and outlines. Each colour is one path. */
export const GridShapes = ({ cells, metrics, width, height }: Props): ReactElement => {
  const { line, wash, ink } = useTheme();
  const { columnWidth, rowHeight, scale } = metrics;
  const boxesByColor = (inset: number, colorOf: (cell: PlacedCell) => string | false | undefined) => {
    const [across, down] = [columnWidth - 2 * inset, rowHeight - 2 * inset];
    const paths = new Map<string, string>();
    for (const cell of cells) {
      const color = colorOf(cell);
      const box = `M${cell.x + inset} ${cell.y + inset}h${across}v${down}h${-across}z`;
      if (color) paths.set(color, (paths.get(color) ?? '') + box);
    }
    return [...paths];
  };
  const fillOf = ({ kind, look }: PlacedCell): string | undefined =>
    look?.color ?? (look?.wash ? wash[look.wash] : kind === 'lunch' ? wash.muted : undefined);
  const outlineColors = { alert: line.alert, focus: line.focus, chosen: ink.plain };

  const columns = [...new Set(cells.map(({ x }) => `M${x} 0V${height}`))];
  const rows = [...new Set(cells.map(({ y }) => `M0 ${y + rowHeight}H${width}`))];
  const hatching = cells.filter(({ kind }) => kind === 'pastHalfDay').map((cell) => hatchingOf(cell, metrics));
  const blocks = boxesByColor(scale / 2, (cell) => !cell.look?.isBlocked && fillOf(cell));
  const dimmed = boxesByColor(scale / 2, (cell) => cell.look?.isBlocked && fillOf(cell));
  const crosses = cells.filter(({ look }) => look?.isBlocked).map((cell) => crossOf(cell, metrics));
  const outlines = boxesByColor(1.5 * scale, ({ look }) => look?.outline && outlineColors[look.outline]);

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill} aria-hidden>
      <Path d={[...columns, ...rows].join('')} stroke={line.hairline} strokeWidth={scale} />
      {hatching.length > 0 && <Path d={hatching.join('')} stroke={line.strong} strokeWidth={scale} />}
      {[...blocks, ...dimmed].map(([color, path], i) => (
        <Path key={i} d={path} fill={color} opacity={i < blocks.length ? 1 : DIMMED_OPACITY} />
      ))}
      {crosses.length > 0 && <Path d={crosses.join('')} stroke={ink.muted} strokeWidth={1.4} strokeLinecap="round" />}
      {outlines.map(([color, path]) => (
        <Path key={color} d={path} fill="none" stroke={color} strokeWidth={2 * scale} />
      ))}
    </Svg>
  );
};
