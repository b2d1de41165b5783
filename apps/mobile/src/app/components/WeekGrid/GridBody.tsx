import { type Cell, cellKind, type Week } from '@school-timetable/timetable';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dayName } from '../../translations/days';
import { useSteady } from '../useSteady';
import type { GridMetrics, LookOf } from './cellLook';
import { GridCell } from './GridCell';
import { GridShapes } from './GridShapes';
import { PeriodHeadings } from './PeriodHeadings';

export type GridContent = {
  week: Week;
  lookOf?: LookOf;
  /** For usable cells, and any other that has a look. */
  onPressCell?: (cell: Cell) => void;
  onLongPressCell?: (cell: Cell) => void;
  onPressPeriod?: (period: number) => void;
};

type Props = GridContent & { metrics: GridMetrics; isPrinted?: boolean };

export const GridBody = ({ week, lookOf, metrics, isPrinted = false, ...handlers }: Props): ReactElement => {
  const { t } = useTranslation();
  const onPress = useSteady(handlers.onPressCell);
  const onLongPress = useSteady(handlers.onLongPressCell);
  const onPressPeriod = useSteady(handlers.onPressPeriod);
  const { timeWidth, columnWidth, rowHeight } = metrics;
  const size = { width: timeWidth + columnWidth * week.days.length, height: rowHeight * week.periodsPerDay };
  const bareCells = useMemo(
    () =>
      week.days.flatMap((day, column) =>
        Array.from({ length: week.periodsPerDay }, (_, row) => {
          const cell = { day, period: row + 1 };
          const kind = cellKind(week, cell);
          const place = t('grid.cell', { day: dayName(t, day), period: cell.period });
          return {
            cell,
            kind,
            place,
            kindName: t(kind === 'lunch' || kind === 'usable' ? `grid.${kind}` : 'grid.pastHalfDay'),
            x: timeWidth + column * columnWidth,
            y: row * rowHeight,
          };
        }),
      ),
    [t, week, timeWidth, columnWidth, rowHeight],
  );
  const cells = bareCells.map((bare) => ({ ...bare, look: lookOf?.(bare.cell) }));

  return (
    <View style={size}>
      <GridShapes cells={cells} metrics={metrics} {...size} />
      <PeriodHeadings
        week={week}
        metrics={metrics}
        isPrinted={isPrinted}
        onPress={handlers.onPressPeriod && onPressPeriod}
      />
      {cells.map((placed) => (
        <GridCell
          key={`${placed.cell.day} ${placed.cell.period}`}
          {...placed}
          metrics={metrics}
          isPrinted={isPrinted}
          onPress={handlers.onPressCell && onPress}
          onLongPress={handlers.onLongPressCell && onLongPress}
        />
      ))}
    </View>
  );
};
