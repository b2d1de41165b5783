import type { GenerationProgress } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Meter } from '../../components/Meter';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { useTranslation } from '../../translations/useTranslation';

type Props = { progress: GenerationProgress | null; onCancel: () => void; onSettle: () => void };

export const Progress = ({ progress, onCancel, onSettle }: Props): ReactElement => {
  const { t } = useTranslation();
  const { pass = 1, fraction = 0, placed = 0, required = 0, done = false } = progress ?? {};
  const footer = (
    <>
      <ActionButton label={t('generate.useBest')} disabled={placed === 0 || done} onPress={onSettle} />
      <ActionButton kind="bare" tone="plain" label={t('common.cancel')} disabled={done} onPress={onCancel} />
    </>
  );
  return (
    <Page title={t('sections.Generate')} scrolls footer={footer}>
      <View style={styles.middle}>
        <Words size="figure" bold centered aria-live="polite">
          {t('generate.pass', { pass })}
        </Words>
        <Words tone="muted" centered style={styles.task}>
          {t(`generate.pass${pass}`)}
        </Words>
        <Meter label={t('generate.progress')} value={fraction} max={1} />
        <Words centered style={styles.count}>
          {progress ? t('generate.placed', { placed, required }) : t('generate.starting')}
        </Words>
        <Words size="small" tone="muted" centered>
          {t('generate.onDevice')}
        </Words>
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: 14, padding: 32 },
  task: { minHeight: 40 },
  count: { fontVariant: ['tabular-nums'] },
});
