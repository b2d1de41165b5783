import { type Cell, cellKind } from '@school-timetable/timetable';
import { memo, type ReactElement } from 'react';

import { useTheme } from '../../styles/theme';
import type { Box } from './look';
import { Paths } from './Paths';
import { boxPath, hatchPath } from './shapes';
import type { WeekLayout } from './weekLayout';

const Grid = ({ layout }: { layout: WeekLayout }): ReactElement => {
  const { line, wash } = useTheme();
  const { week, days, cells, breaks, width, height, boxOf, scale } = layout;
  const boxesOf = (isWanted: (cell: Cell) => boolean): Box[] => cells.filter(isWanted).map((cell) => boxOf(cell)!);
  const lines = [
    ...boxesOf(({ period }) => period === 1).map((box) => `M${box.x} 0V${height}`),
    ...boxesOf(({ day }) => day === days[0]).map((box) => `M0 ${box.y + box.height}H${width}`),
  ];
  const hatching = boxesOf((cell) => cellKind(week, cell) === 'pastHalfDay').map((box) =>
    hatchPath(box, 8 * scale.line),
  );
  const pauses = boxesOf((cell) => cellKind(week, cell) === 'lunch').map((box) => boxPath(box));
  const paths = [
    { d: pauses.join(''), fill: wash.muted },
    { d: lines.join(''), stroke: line.hairline, strokeWidth: scale.line },
    { d: hatching.join(''), stroke: line.strong, strokeWidth: scale.line },
    { d: breaks.map((box) => boxPath(box)).join(''), fill: line.hairline },
  ];
  return <Paths width={width} height={height} paths={paths} />;
};

/** Lines, lunch, breaks and the ends of half days: all that no edit changes. */
export const StillGrid = memo(Grid);
