import type { ReactElement } from 'react';

import { PickerField } from '../../components/PickerField';
import { useTranslation } from '../../translations/useTranslation';

type Props = { label: string; periods: readonly number[]; value: number; onChange: (period: number) => void };

/** `value` is always among the choices. */
export const PeriodPicker = ({ label, periods, value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const choices = [...new Set([...periods, value])]
    .sort((a, b) => a - b)
    .map((period) => ({ value: String(period), label: t('setup.period', { period }) }));
  return (
    <PickerField label={label} choices={choices} value={String(value)} onChange={(next) => onChange(Number(next))} />
  );
};
