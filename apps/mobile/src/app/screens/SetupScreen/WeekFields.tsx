import { daysInOrder, MAX_PERIODS } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { PickerField } from '../../components/PickerField';
import { FieldRow } from '../../forms/FieldRow';
import { Fold } from '../../forms/Fold';
import { detailLine } from '../../records/detailLine';
import { dayName } from '../../translations/days';
import { useTranslation } from '../../translations/useTranslation';
import { BellsFields, StartAndLength } from './BellsFields';
import { DayToggles } from './DayToggles';
import { OtherBells } from './OtherBells';
import { PeriodPicker } from './PeriodPicker';
import { type Part, periodsUpTo, type TypedSchool, usualHalfDayEnd, weekdaysFrom } from './typedSchool';

const HalfDays = ({ typed, week, onChange, faultAt }: Part<TypedSchool>): ReactElement => {
  const { t } = useTranslation();
  const halves = week.halfDays.map(({ day }) => day);
  const setEnd = (day: number, lastPeriod: number | undefined): void => {
    const others = typed.halfDays.filter((half) => half.day !== day);
    onChange({ halfDays: lastPeriod ? [...others, { day, lastPeriod }].sort((a, b) => a.day - b.day) : others });
  };
  const toggle = (chosen: number[]): void => {
    const day = week.days.find((each) => chosen.includes(each) !== halves.includes(each))!;
    setEnd(day, halves.includes(day) ? undefined : usualHalfDayEnd(week));
  };
  return (
    <>
      <DayToggles
        label={t('setup.halfDays')}
        days={daysInOrder(week)}
        chosen={halves}
        onChange={toggle}
        error={faultAt('halfDays')}
      />
      {week.halfDays.map(({ day, lastPeriod }) => (
        <PeriodPicker
          key={day}
          label={t('setup.endsAfter', { day: dayName(t, day) })}
          periods={periodsUpTo(week.periodsPerDay - 1)}
          value={lastPeriod}
          onChange={(period) => setEnd(day, period)}
        />
      ))}
    </>
  );
};

export const WeekFields = (props: Part<TypedSchool> & { hasFoldedFault: boolean }): ReactElement => {
  const { t } = useTranslation();
  const { typed, week, onChange, faultAt, hasFoldedFault } = props;
  const firstDay = Number(typed.firstDay);
  const summary = detailLine(
    typed.breaks.length > 0 && t('setup.breakCount', { count: typed.breaks.length }),
    week.lunchPeriod !== null && !!week.lunchMinutes && t('setup.lunchSummary', { minutes: week.lunchMinutes }),
    typed.ownTimes.length > 0 && t('setup.ownTimes'),
    typed.otherBells.length > 0 && t('setup.otherBells'),
  );
  return (
    <>
      <DayToggles
        label={t('setup.days')}
        days={weekdaysFrom(firstDay)}
        chosen={typed.days}
        onChange={(days) => onChange({ days })}
        error={faultAt('days')}
      />
      {/* Without a weekend day, nothing comes before Monday. */}
      {(firstDay !== 0 || typed.days.some((day) => day > 4)) && (
        <PickerField
          label={t('setup.firstDay')}
          choices={weekdaysFrom(0).map((day) => ({ value: String(day), label: dayName(t, day) }))}
          value={typed.firstDay}
          onChange={(day) => onChange({ firstDay: day })}
        />
      )}
      <FieldRow>
        <PickerField
          label={t('setup.periodsPerDay')}
          choices={periodsUpTo(MAX_PERIODS).map((count) => ({ value: String(count), label: String(count) }))}
          value={typed.periodsPerDay}
          onChange={(periodsPerDay) => onChange({ periodsPerDay })}
        />
        <PickerField
          label={t('setup.lunch')}
          choices={[
            { value: '', label: t('setup.noLunch') },
            ...periodsUpTo(week.periodsPerDay).map((period) => ({
              value: String(period),
              label: t('setup.period', { period }),
            })),
          ]}
          value={String(week.lunchPeriod ?? '')}
          onChange={(lunchPeriod) => onChange({ lunchPeriod })}
          error={faultAt('lunchPeriod')}
        />
      </FieldRow>
      <StartAndLength {...props} />
      {week.periodsPerDay > 1 && week.days.length > 0 && <HalfDays {...props} />}
      <Fold title={t('setup.bells')} summary={summary} needsAttention={hasFoldedFault}>
        <BellsFields {...props} isUsual />
        <OtherBells {...props} />
      </Fold>
    </>
  );
};
