import { type Cell, cellKind } from '@school-timetable/timetable';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../translations/useTranslation';
import { GridSpot } from './GridSpot';
import type { Box } from './look';
import { placeOf } from './placeOf';
import { frameOf } from './shapes';
import type { WeekLayout } from './weekLayout';

type SpotProps = { cell: Cell; box: Box; label: string; onPress?: (cell: Cell) => void };

const CellSpot = ({ cell, box, label, onPress }: SpotProps): ReactElement => (
  <GridSpot label={label} onPress={onPress && (() => onPress(cell))} kind={styles.spot} style={frameOf(box)} />
);

const Spot = memo(CellSpot);

type Props = { layout: WeekLayout; describe: (cell: Cell) => string; onPress?: (cell: Cell) => void };

/** The top layer: a clear box on each cell, which takes its taps and names it for screen readers. */
export const Spots = ({ layout, describe, onPress }: Props): ReactElement[] => {
  const { t, language } = useTranslation();
  const spots = useMemo(
    () =>
      layout.cells.map((cell) => {
        const kind = cellKind(layout.week, cell);
        return {
          cell,
          box: layout.boxOf(cell)!,
          place: placeOf(language, cell),
          kind,
        };
      }),
    [language, layout],
  );
  return spots.map(({ cell, box, place, kind }) => {
    const content = describe(cell);
    const label = `${place} ${content || t(kind === 'lunch' || kind === 'usable' ? `grid.${kind}` : 'grid.pastHalfDay')}`;
    return (
      <Spot
        key={place}
        cell={cell}
        box={box}
        label={label}
        onPress={kind === 'usable' || content ? onPress : undefined}
      />
    );
  });
};

const styles = StyleSheet.create({ spot: { position: 'absolute' } });
