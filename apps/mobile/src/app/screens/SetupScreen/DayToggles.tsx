import type { ReactElement } from 'react';

import { Labelled, type LabelProps } from '../../components/Labelled';
import { Chips } from '../../forms/Chips';
import { dayName, shortDayName } from '../../translations/days';
import { useTranslation } from '../../translations/useTranslation';

type Props = LabelProps & { days: readonly number[]; chosen: readonly number[]; onChange: (days: number[]) => void };

export const DayToggles = ({ days, chosen, onChange, ...label }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Labelled {...label}>
      <Chips
        fills
        label={label.label}
        chips={days.map((day) => ({ value: day, label: shortDayName(t, day), spoken: dayName(t, day) }))}
        chosen={chosen}
        onChange={(next) => onChange(next.sort((a, b) => a - b))}
      />
    </Labelled>
  );
};
