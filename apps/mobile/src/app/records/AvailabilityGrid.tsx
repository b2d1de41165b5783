import { type Cell, usableCells } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type LookOf, WeekGrid } from '../components/WeekGrid';
import { Words } from '../components/Words';
import { Fold } from '../forms/Fold';
import { useSchoolData } from '../stores';
import { MARGIN, TOUCH } from '../styles/metrics';
import { useTranslation } from '../translations/useTranslation';
import { includesCell, toggleCells } from './toggleCells';

type Props = { hint: string; unavailable: readonly Cell[]; onChange: (unavailable: Cell[]) => void };

/** The periods in which a class, teacher, subject, room or course has no lesson. It runs edge to edge. */
export const AvailabilityGrid = ({ hint, unavailable, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { school } = useSchoolData();
  const usable = usableCells(school);
  const toggle = (cells: Cell[]): void => onChange(toggleCells(unavailable, cells));
  const away = { wash: 'danger', icon: 'close', description: t('teacher.unavailable') } as const;
  const free = { description: t('teacher.available') };
  const lookOf: LookOf = (cell) => {
    if (!includesCell(usable, cell)) return undefined;
    return includesCell(unavailable, cell) ? away : free;
  };
  return (
    <>
      <Words size="small" tone="muted" style={styles.hint}>
        {`${hint} ${t('records.wholeLines')}`}
      </Words>
      <WeekGrid
        week={school}
        rowHeight={TOUCH}
        lookOf={lookOf}
        onPressCell={(cell) => toggle([cell])}
        onPressDay={(day) => toggle(usable.filter((cell) => cell.day === day))}
        onPressPeriod={(period) => toggle(usable.filter((cell) => cell.period === period))}
      />
    </>
  );
};

/** The same, folded away in a form. */
export const AvailabilityFold = ({ title, ...grid }: Props & { title: string }): ReactElement => {
  const { t } = useTranslation();
  const count = usableCells(useSchoolData().school).filter((cell) => includesCell(grid.unavailable, cell)).length;
  return (
    <Fold title={title} summary={count > 0 ? t('records.periodCount', { count }) : undefined}>
      <View style={styles.edgeToEdge}>
        <AvailabilityGrid {...grid} />
      </View>
    </Fold>
  );
};

const styles = StyleSheet.create({ hint: { paddingHorizontal: MARGIN }, edgeToEdge: { marginHorizontal: -MARGIN } });
