import { type Cell, type Teacher, usableCells, type Week } from '@school-timetable/timetable';
import { type ReactElement, useRef, useState } from 'react';

import { Banner } from '../../components/Banner';
import { SectionTitle } from '../../components/SectionTitle';
import { AvailabilityGrid } from '../../records/AvailabilityGrid';
import { includesCell } from '../../records/toggleCells';
import { useServices } from '../../stores';
import { problemText } from '../../translations/problemText';
import { useTranslation } from '../../translations/useTranslation';

/** Each tap is saved at once. */
export const Availability = ({ teacher, week }: { teacher: Teacher; week: Week }): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  // Taps can come faster than saves finish, so each builds on the one before.
  const [unsaved, setUnsaved] = useState<Cell[]>();
  const savesUnderWay = useRef(0);
  const [error, setError] = useState<string>();
  const unavailable = unsaved ?? teacher.unavailable;
  const count = usableCells(week).filter((cell) => !includesCell(unavailable, cell)).length;

  const save = async (next: Cell[]): Promise<void> => {
    setUnsaved(next);
    setError(undefined);
    savesUnderWay.current += 1;
    await records
      .save('teacher', { ...teacher, unavailable: next }, { ...teacher, unavailable })
      .catch((failure) => setError(problemText(t, failure)));
    savesUnderWay.current -= 1;
    if (savesUnderWay.current === 0) setUnsaved(undefined);
  };

  return (
    <>
      <SectionTitle>{t('teacher.availability', { count })}</SectionTitle>
      <AvailabilityGrid hint={t('teacher.availabilityHint')} unavailable={unavailable} onChange={save} />
      {error && <Banner tone="danger" message={error} />}
    </>
  );
};
