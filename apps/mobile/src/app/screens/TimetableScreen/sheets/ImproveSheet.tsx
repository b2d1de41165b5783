import type { Lesson, SchoolData } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GenerationRun, randomSeed, runGeneration } from '../../../../usecases/runGeneration';
import { ActionButton } from '../../../components/ActionButton';
import { Meter } from '../../../components/Meter';
import { Words } from '../../../components/Words';
import { useServices } from '../../../stores';
import { problemText } from '../../../translations/problemText';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useLessons } from '../editorContext';
import { ProposalSheet } from './ProposalSheet';

type Search = { data: SchoolData; from: readonly Lesson[]; fraction?: number; lessons?: Lesson[]; error?: unknown };

/** Runs the generator from the timetable on screen, and afresh if that or the school changes meanwhile. */
export const ImproveSheet = (): ReactElement => {
  const { t } = useTranslation();
  const { pacer } = useServices();
  const data = useData();
  const from = useLessons();
  const [latest, setLatest] = useState<Search>();
  const run = useRef<GenerationRun>(null);
  useEffect(() => {
    const tell = (news: Partial<Search>): void => setLatest({ data, from, fraction: 1, ...news });
    run.current = runGeneration(
      { data, from, seed: randomSeed(), onProgress: ({ fraction }) => tell({ fraction }) },
      pacer,
    );
    run.current.result.then(
      (draft) => draft && tell({ lessons: draft.lessons }),
      (error: unknown) => tell({ error }),
    );
    return run.current.cancel;
  }, [data, from, pacer]);

  const { fraction = 0, lessons, error } = latest?.data === data && latest.from === from ? latest : {};
  const waiting = (
    <View style={styles.middle}>
      <Words tone={error ? 'danger' : 'muted'} centered>
        {error ? problemText(t, error) : t('timetable.improving')}
      </Words>
      <Meter label={t('generate.progress')} value={fraction} max={1} />
      <ActionButton label={t('generate.useBest')} disabled={fraction === 1} onPress={() => run.current?.settle()} />
    </View>
  );
  return <ProposalSheet kind="improve" proposed={lessons} waiting={waiting} />;
};

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center', gap: 20, padding: 32 } });
