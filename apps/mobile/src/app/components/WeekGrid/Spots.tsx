import { type Cell, cellKind } from '@school-timetable/timetable';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../translations/useTranslation';
import { BareView } from './bare';
import { GridSpot } from './GridSpot';
import { placeOf } from './placeOf';
import { BREAK_HEIGHT, periodsBeforeBreaks, type WeekLayout } from './weekLayout';

type SpotProps = { cell: Cell; label: string; followsBreak: boolean; onPress?: (cell: Cell) => void };

const CellSpot = ({ cell, label, followsBreak, onPress }: SpotProps): ReactElement => (
  <GridSpot
    label={label}
    onPress={onPress && (() => onPress(cell))}
    kind={followsBreak ? styles.afterBreak : styles.spot}
  />
);

const Spot = memo(CellSpot);

type Props = { layout: WeekLayout; describe: (cell: Cell) => string; onPress?: (cell: Cell) => void };

/** The top layer: a clear box on each cell, which takes its taps and names it for screen readers. */
export const Spots = ({ layout, describe, onPress }: Props): ReactElement[] => {
  const { t, language } = useTranslation();
  const { week, days, cells, timeWidth, columnWidth } = layout;
  const beforeBreaks = periodsBeforeBreaks(week);
  const spotOf = (cell: Cell): ReactElement => {
    const kind = cellKind(week, cell);
    const content = describe(cell);
    const said = content || t(kind === 'lunch' || kind === 'usable' ? `grid.${kind}` : 'grid.pastHalfDay');
    return (
      <Spot
        key={cell.period}
        cell={cell}
        label={`${placeOf(language, cell)} ${said}`}
        followsBreak={beforeBreaks.includes(cell.period - 1)}
        onPress={kind === 'usable' || content ? onPress : undefined}
      />
    );
  };
  return days.map((day, place) => (
    <BareView key={day} kind={styles.day} style={{ left: timeWidth + place * columnWidth, width: columnWidth }}>
      {cells.filter((cell) => cell.day === day).map(spotOf)}
    </BareView>
  ));
};

const styles = StyleSheet.create({
  day: { position: 'absolute', top: 0, bottom: 0 },
  spot: { flex: 1 },
  afterBreak: { flex: 1, marginTop: BREAK_HEIGHT },
});
