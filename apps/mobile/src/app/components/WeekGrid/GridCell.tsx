import type { Cell, CellKind } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CellLook, GridMetrics } from './cellLook';
import { CellWords, frameOfWords } from './CellWords';
import { GridSpot } from './GridSpot';
import { PrintedCellWords } from './PrintedWords';

export type PlacedCell = { cell: Cell; kind: CellKind; look: CellLook | undefined; x: number; y: number };

type Props = PlacedCell & {
  /** Its day and period, in words. */
  place: string;
  /** What a cell of its kind is called while it has no look. */
  kindName: string;
  metrics: GridMetrics;
  isPrinted: boolean;
  onPress?: (cell: Cell) => void;
  onLongPress?: (cell: Cell) => void;
};

const CellOfGrid = (props: Props): ReactElement => {
  const { cell, kind, look, x, y, place, kindName, metrics, isPrinted, onPress, onLongPress } = props;
  const isActive = kind === 'usable' || look !== undefined;
  const shown = look ?? (kind === 'lunch' ? { title: kindName, wash: 'muted' as const } : undefined);
  const Content = isPrinted ? PrintedCellWords : CellWords;
  const content = (look?.description ?? [look?.title, look?.detail].filter(Boolean).join(', ')) || kindName;
  return (
    <GridSpot
      label={`${place} ${content}`}
      onPress={isActive && onPress ? () => onPress(cell) : undefined}
      onLongPress={look?.isHoldable && onLongPress ? () => onLongPress(cell) : undefined}
      style={[
        styles.cell,
        !isPrinted && frameOfWords(shown, metrics),
        { left: x, top: y, width: metrics.columnWidth, height: metrics.rowHeight },
      ]}
    >
      {shown && <Content look={shown} metrics={metrics} />}
    </GridSpot>
  );
};

/** An edit redraws only the cells whose look it changes. */
export const GridCell = memo(CellOfGrid, isEqual);

const styles = StyleSheet.create({ cell: { position: 'absolute' } });
