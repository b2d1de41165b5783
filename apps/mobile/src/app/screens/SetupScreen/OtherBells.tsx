import { daysInOrder } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { FaultLine } from '../../forms/FaultLine';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { BellsFields, changedAt, Removable, StartAndLength } from './BellsFields';
import { DayToggles } from './DayToggles';
import type { Part, TypedSchool } from './typedSchool';

type TypedOtherBells = TypedSchool['otherBells'][number];

export const OtherBells = ({ typed, week, onChange, faultAt }: Part<TypedSchool>): ReactElement => {
  const { t } = useTranslation();
  const borderColor = useTheme().line.focus;
  const { otherBells, startTime, periodMinutes, lunchMinutes, breaks, ownTimes } = typed;
  const isFree = (day: number): boolean => !otherBells.some(({ days }) => days.includes(day));
  const add = (): void =>
    onChange({ otherBells: [...otherBells, { days: [], startTime, periodMinutes, lunchMinutes, breaks, ownTimes }] });
  return (
    <>
      {otherBells.map((bells, i) => {
        const part: Part<TypedOtherBells> = {
          typed: bells,
          week,
          onChange: (changes) => onChange({ otherBells: changedAt(otherBells, i, changes) }),
          faultAt: (path) => faultAt(`otherBells.${i}.${path}`),
        };
        return (
          <View key={i} role="group" aria-label={t('setup.otherBells')} style={[styles.bells, { borderColor }]}>
            <Removable
              label={t('setup.removeBells')}
              onRemove={() => onChange({ otherBells: otherBells.filter((other) => other !== bells) })}
            >
              <DayToggles
                label={t('setup.otherBellsOn')}
                days={daysInOrder(week).filter((day) => isFree(day) || bells.days.includes(day))}
                chosen={bells.days}
                onChange={(days) => part.onChange({ days })}
                error={part.faultAt('days')}
              />
            </Removable>
            <StartAndLength {...part} />
            <BellsFields {...part} />
          </View>
        );
      })}
      <FaultLine fault={faultAt('otherBells')} />
      {otherBells.length < week.days.length && week.days.some(isFree) && (
        <ActionButton tone="muted" icon="add" label={t('setup.addBells')} onPress={add} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ bells: { gap: 16, paddingLeft: 12, borderLeftWidth: 2 } });
