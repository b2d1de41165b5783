import { LAST_DAY, MAX_PERIODS, type School, type Week } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Choice, PickerField } from '../../components/PickerField';
import { FieldRow } from '../../forms/FieldRow';
import { FormNumber, FormPicker, FormText } from '../../forms/FormFields';
import { dayName } from '../../translations/days';
import { DayToggles } from './DayToggles';
import { type TypedSchool, usualHalfDayEnd } from './typedSchool';

const ALL_DAYS = Array.from({ length: LAST_DAY + 1 }, (_, day) => day);

const periodChoices = (last: number, labelOf: (period: number) => string): Choice[] =>
  Array.from({ length: last }, (_, i) => ({ value: String(i + 1), label: labelOf(i + 1) }));

type Props = { form: UseFormReturn<TypedSchool, unknown, School>; week: Week };

export const WeekFields = ({ form, week }: Props): ReactElement => {
  const { t } = useTranslation();
  const { control } = form;
  const days = useController({ control, name: 'days' });
  const halfDays = useController({ control, name: 'halfDays' });
  const periodName = (period: number): string => t('setup.period', { period });

  const toggleDay = (toggled: number): void =>
    days.field.onChange(ALL_DAYS.filter((day) => week.days.includes(day) !== (day === toggled)));
  const setHalfDay = (day: number, lastPeriod: number | undefined): void => {
    const others = week.halfDays.filter((half) => half.day !== day);
    halfDays.field.onChange(lastPeriod ? [...others, { day, lastPeriod }].sort((a, b) => a.day - b.day) : others);
  };
  const halves = week.halfDays.map(({ day }) => day);
  const dropLateLunch = (periods: string): void => {
    if ((week.lunchPeriod ?? 0) > Number(periods)) form.setValue('lunchPeriod', '', { shouldDirty: true });
  };

  return (
    <>
      <DayToggles
        label={t('setup.days')}
        days={ALL_DAYS}
        chosen={week.days}
        onToggle={toggleDay}
        error={days.fieldState.error && t('setup.noDay')}
      />
      <FieldRow>
        <FormPicker
          control={control}
          name="periodsPerDay"
          label={t('setup.periodsPerDay')}
          choices={periodChoices(MAX_PERIODS, String)}
          onChange={dropLateLunch}
        />
        <FormPicker
          control={control}
          name="lunchPeriod"
          label={t('setup.lunch')}
          choices={[{ value: '', label: t('setup.noLunch') }, ...periodChoices(week.periodsPerDay, periodName)]}
        />
      </FieldRow>
      <FieldRow>
        <FormText
          control={control}
          name="startTime"
          label={t('setup.startTime')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          selectTextOnFocus
        />
        <FormNumber control={control} name="periodMinutes" label={t('setup.periodMinutes')} />
      </FieldRow>
      {week.periodsPerDay > 1 && week.days.length > 0 && (
        <DayToggles
          label={t('setup.halfDays')}
          days={week.days}
          chosen={halves}
          onToggle={(day) => setHalfDay(day, halves.includes(day) ? undefined : usualHalfDayEnd(week))}
          error={halfDays.fieldState.error?.message}
        />
      )}
      {week.halfDays.map(({ day, lastPeriod }) => (
        <PickerField
          key={day}
          label={t('setup.endsAfter', { day: dayName(t, day) })}
          choices={periodChoices(week.periodsPerDay - 1, periodName)}
          value={String(lastPeriod)}
          onChange={(period) => setHalfDay(day, Number(period))}
        />
      ))}
    </>
  );
};
