import type { Cell, CellKind } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { dayName } from '../../translations/days';
import type { CellLook, GridMetrics } from './cellLook';
import { CellWords } from './CellWords';
import { GridSpot } from './GridSpot';
import { PrintedCellWords } from './PrintedWords';

export type PlacedCell = { cell: Cell; kind: CellKind; look: CellLook | undefined; x: number; y: number };

type Props = PlacedCell & {
  metrics: GridMetrics;
  isPrinted: boolean;
  onPress?: (cell: Cell) => void;
  onLongPress?: (cell: Cell) => void;
};

const CellOfGrid = ({ cell, kind, look, x, y, metrics, isPrinted, onPress, onLongPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const isActive = kind === 'usable' || look !== undefined;
  const shown = look ?? (kind === 'lunch' ? { title: t('grid.lunch'), wash: 'muted' as const } : undefined);
  const Content = isPrinted ? PrintedCellWords : CellWords;
  const content =
    (look?.description ?? [look?.title, look?.detail].filter(Boolean).join(', ')) ||
    t(kind === 'lunch' ? 'grid.lunch' : kind === 'usable' ? 'grid.free' : 'grid.pastHalfDay');
  return (
    <GridSpot
      label={t('grid.cell', { day: dayName(t, cell.day), period: cell.period, content })}
      onPress={isActive && onPress ? () => onPress(cell) : undefined}
      onLongPress={look?.isHoldable && onLongPress ? () => onLongPress(cell) : undefined}
      style={[styles.cell, { left: x, top: y, width: metrics.columnWidth, height: metrics.rowHeight }]}
    >
      {shown && <Content look={shown} metrics={metrics} />}
    </GridSpot>
  );
};

/** An edit redraws only the cells whose look it changes. */
export const GridCell = memo(CellOfGrid, isEqual);

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
