import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { Surface } from '../../components/Surface';
import { useAttempt } from '../../forms/useAttempt';
import { useLostEdits, useServices } from '../../stores';

/** Offers to bring back hand edits that lost to a newer write from another device. */
export const LostEdits = (): ReactElement | null => {
  const { t } = useTranslation();
  const { versions } = useServices();
  const [lost] = useLostEdits();
  const { attempt, error } = useAttempt();
  if (!lost) return null;

  const choice = (label: string, settle: (id: string) => Promise<void>): ReactElement => (
    <ActionButton kind="bare" tone="warning" label={label} onPress={() => attempt(() => settle(lost.versionId))} />
  );
  return (
    <>
      <Banner tone="warning" message={t('timetable.lost', { name: lost.name })} />
      <Surface wash="warning" style={styles.choices}>
        {choice(t('timetable.discardLost'), versions.discardLostEdits)}
        {choice(t('timetable.restoreLost'), versions.restoreLostEdits)}
      </Surface>
      {!!error && <Banner tone="danger" message={error} />}
    </>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingHorizontal: 8 },
});
