import type { Edit } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { Waiting } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import { MARGIN } from '../../../styles/metrics';
import { useTheme } from '../../../styles/theme';
import { useTranslation } from '../../../translations/useTranslation';
import { useEditor, useWords } from '../editorContext';
import { Remark } from './Remark';

/** The ways to make room, best first, each spelled out move by move. */
export const Chains = ({ chains }: { chains: Edit[] | undefined }): ReactElement => {
  const { t } = useTranslation();
  const { apply } = useEditor();
  const words = useWords();
  const borderColor = useTheme().line.hairline;
  if (!chains) return <Waiting message={t('timetable.seeking')} />;
  if (chains.length === 0) return <Remark>{t('timetable.noChain')}</Remark>;
  return (
    <>
      {chains.map((chain, place) => (
        <View key={place} style={[styles.chain, { borderColor }]}>
          <Words role="heading" bold>
            {words.chain(chain)}
          </Words>
          <View role="list" style={styles.steps}>
            {words.moves(chain.moves).map(({ text }, step) => (
              <View key={step} role="listitem" style={styles.step}>
                <Words tone="muted">{step + 1}</Words>
                <Words style={styles.move}>{text}</Words>
              </View>
            ))}
          </View>
          <ActionButton
            kind={place === 0 ? 'main' : 'outlined'}
            label={t('timetable.apply')}
            onPress={() => apply(chain)}
          />
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  chain: { paddingHorizontal: MARGIN, paddingVertical: 14, gap: 10, borderBottomWidth: StyleSheet.hairlineWidth },
  steps: { gap: 6 },
  step: { flexDirection: 'row', gap: 10 },
  move: { flex: 1 },
});
