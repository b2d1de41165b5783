import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { CheckRow } from '../../components/CheckRow';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { FaultLine } from '../../forms/FaultLine';
import { FieldRow } from '../../forms/FieldRow';
import { useTranslation } from '../../translations/useTranslation';
import { PeriodPicker } from './PeriodPicker';
import { type Part, periodsUpTo, placeAmongTimed, type TypedBells, usualTimes } from './typedSchool';

const CLOCK = { keyboardType: 'numbers-and-punctuation', autoCapitalize: 'none', selectTextOnFocus: true } as const;
const NUMBER = { inputMode: 'numeric', selectTextOnFocus: true } as const;
const USUAL_BREAK = { afterPeriod: 2, minutes: '15', canSpan: false };

export const changedAt = <Row,>(rows: readonly Row[], place: number, changes: Partial<Row>): Row[] =>
  rows.map((row, i) => (i === place ? { ...row, ...changes } : row));

type RemovableProps = { label: string; onRemove: () => void; children: ReactNode };

export const Removable = ({ label, onRemove, children }: RemovableProps): ReactElement => (
  <View style={styles.removable}>
    <View style={styles.fields}>{children}</View>
    <IconButton icon="close" tone="muted" label={label} onPress={onRemove} />
  </View>
);

export const StartAndLength = ({ typed, onChange, faultAt }: Part<TypedBells>): ReactElement => {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <TextField
        {...CLOCK}
        label={t('setup.startTime')}
        value={typed.startTime}
        onChangeText={(startTime) => onChange({ startTime })}
        error={faultAt('startTime')}
      />
      <TextField
        {...NUMBER}
        label={t('setup.periodMinutes')}
        value={typed.periodMinutes}
        onChangeText={(periodMinutes) => onChange({ periodMinutes })}
        error={faultAt('periodMinutes')}
      />
    </FieldRow>
  );
};

/** Whether a double may span a break holds on every day, so only the usual bells ask. */
type Props = Part<TypedBells> & { isUsual?: boolean };

const Breaks = ({ typed: { breaks }, week, onChange, faultAt, isUsual }: Props): ReactElement => {
  const { t } = useTranslation();
  const free = periodsUpTo(week.periodsPerDay - 1).filter((period) => !breaks.some((b) => b.afterPeriod === period));
  const after = Math.max(USUAL_BREAK.afterPeriod, ...breaks.map(({ afterPeriod }) => afterPeriod));
  const next = free.find((period) => period >= after) ?? free[0];
  return (
    <>
      {breaks.map((pause, i) => (
        <Removable
          key={i}
          label={t('setup.removeBreak', { period: pause.afterPeriod })}
          onRemove={() => onChange({ breaks: breaks.filter((other) => other !== pause) })}
        >
          <FieldRow>
            <PeriodPicker
              label={t('setup.breakAfter')}
              periods={free}
              value={pause.afterPeriod}
              onChange={(afterPeriod) => onChange({ breaks: changedAt(breaks, i, { afterPeriod }) })}
            />
            <TextField
              {...NUMBER}
              label={t('setup.breakMinutes')}
              value={pause.minutes}
              placeholder="0"
              onChangeText={(minutes) => onChange({ breaks: changedAt(breaks, i, { minutes }) })}
              error={faultAt(`breaks.${placeAmongTimed(breaks, pause)}.minutes`)}
            />
          </FieldRow>
          {isUsual && (
            <CheckRow
              label={t('setup.canSpan')}
              checked={pause.canSpan}
              onChange={(canSpan) => onChange({ breaks: changedAt(breaks, i, { canSpan }) })}
            />
          )}
        </Removable>
      ))}
      {next !== undefined && (
        <ActionButton
          tone="muted"
          icon="add"
          label={t('setup.addBreak')}
          onPress={() => onChange({ breaks: [...breaks, { ...USUAL_BREAK, afterPeriod: next }] })}
        />
      )}
    </>
  );
};

const OwnTimes = ({ typed, week, onChange, faultAt }: Props): ReactElement => {
  const { t } = useTranslation();
  const { ownTimes } = typed;
  const free = periodsUpTo(week.periodsPerDay).filter((period) => !ownTimes.some((own) => own.period === period));
  const next = free.at(-1);
  return (
    <>
      {ownTimes.map((times, i) => {
        const others = ownTimes.filter((other) => other !== times);
        const move = (period: number): void =>
          onChange({ ownTimes: changedAt(ownTimes, i, usualTimes(week, { ...typed, ownTimes: others }, period)) });
        return (
          <Removable
            key={i}
            label={t('setup.removeTimes', { period: times.period })}
            onRemove={() => onChange({ ownTimes: others })}
          >
            <FieldRow>
              <PeriodPicker label={t('setup.timesOf')} periods={free} value={times.period} onChange={move} />
              <FieldRow>
                {(['start', 'end'] as const).map((edge) => (
                  <TextField
                    key={edge}
                    {...CLOCK}
                    label={t(`setup.${edge}`)}
                    value={times[edge]}
                    onChangeText={(time) => onChange({ ownTimes: changedAt(ownTimes, i, { [edge]: time }) })}
                    error={faultAt(`ownTimes.${i}.${edge}`)}
                  />
                ))}
              </FieldRow>
            </FieldRow>
          </Removable>
        );
      })}
      <FaultLine fault={faultAt('ownTimes')} />
      {next !== undefined && (
        <ActionButton
          tone="muted"
          icon="add"
          label={t('setup.addTimes')}
          onPress={() => onChange({ ownTimes: [...ownTimes, usualTimes(week, typed, next)] })}
        />
      )}
    </>
  );
};

/** What sets a day's times apart from an even run of periods. */
export const BellsFields = (props: Props): ReactElement => {
  const { t } = useTranslation();
  const { typed, week, onChange, faultAt } = props;
  const lunchFault = faultAt('lunchMinutes');
  return (
    <>
      {(week.lunchPeriod !== null || !!lunchFault) && (
        <TextField
          {...NUMBER}
          label={t('setup.lunchMinutes')}
          value={typed.lunchMinutes}
          placeholder={typed.periodMinutes}
          onChangeText={(lunchMinutes) => onChange({ lunchMinutes })}
          error={lunchFault}
        />
      )}
      <Breaks {...props} />
      <OwnTimes {...props} />
    </>
  );
};

const styles = StyleSheet.create({
  removable: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -12 },
  fields: { flex: 1, gap: 4 },
});
