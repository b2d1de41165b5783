import { type Cell, type Teacher, usableCells, type Week } from '@school-timetable/timetable';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/SectionTitle';
import { type LookOf, WeekGrid } from '../../components/WeekGrid';
import { Words } from '../../components/Words';
import { useServices } from '../../stores';
import { MARGIN, TOUCH } from '../../styles/metrics';
import { problemText } from '../../translations/problemText';
import { includesCell, toggleCells } from './toggleCells';

type Props = { teacher: Teacher; week: Week; plannedHours: number };

export const Availability = ({ teacher, week, plannedHours }: Props): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  // Taps can come faster than saves finish, so each builds on the one before.
  const [unsaved, setUnsaved] = useState<Cell[]>();
  const savesUnderWay = useRef(0);
  const [error, setError] = useState<string>();
  const unavailable = unsaved ?? teacher.unavailable;
  const usable = usableCells(week);
  const availableCount = usable.filter((cell) => !includesCell(unavailable, cell)).length;

  const toggle = async (cells: Cell[]): Promise<void> => {
    const next = toggleCells(unavailable, cells);
    setUnsaved(next);
    setError(undefined);
    savesUnderWay.current++;
    await records
      .save('teacher', { ...teacher, unavailable: next })
      .catch((failure) => setError(problemText(t, failure)));
    if (--savesUnderWay.current === 0) setUnsaved(undefined);
  };
  const lookOf: LookOf = (cell) => {
    if (!includesCell(usable, cell)) return undefined;
    return includesCell(unavailable, cell)
      ? { wash: 'danger', icon: 'close', description: t('teacher.unavailable') }
      : { description: t('teacher.available') };
  };

  return (
    <>
      <SectionTitle>{t('teacher.availability', { count: availableCount })}</SectionTitle>
      <Words size="small" tone="muted" style={styles.hint}>
        {t('teacher.availabilityHint')}
      </Words>
      <WeekGrid
        week={week}
        rowHeight={TOUCH}
        lookOf={lookOf}
        onPressCell={(cell) => toggle([cell])}
        onPressDay={(day) => toggle(usable.filter((cell) => cell.day === day))}
        onPressPeriod={(period) => toggle(usable.filter((cell) => cell.period === period))}
      />
      {error && <Banner tone="danger" message={error} />}
      {plannedHours > availableCount && (
        <Banner tone="danger" message={t('teacher.tooFewCells', { hours: plannedHours, available: availableCount })} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ hint: { paddingHorizontal: MARGIN } });
