import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { useTranslation } from '../translations/useTranslation';
import { ActionButton } from './ActionButton';
import { useAsked } from './confirm';
import { Overlay } from './Overlay';
import { Surface } from './Surface';
import { Words } from './Words';

/** Shows what `confirm` and `choose` ask. */
export const ConfirmHost = (): ReactElement | null => {
  const { t } = useTranslation();
  const asked = useAsked();
  if (!asked) return null;
  return (
    <Overlay label={asked.title} place="middle" onDismiss={() => asked.answer(null)}>
      <Surface role="alertdialog" aria-modal aria-label={asked.title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Words role="heading" size="title" bold>
            {asked.title}
          </Words>
          {!!asked.message && <Words tone="muted">{asked.message}</Words>}
        </ScrollView>
        <View style={asked.alternative ? styles.stacked : styles.buttons}>
          <ActionButton
            kind="bare"
            tone="plain"
            label={asked.cancel ?? t('common.cancel')}
            onPress={() => asked.answer(null)}
          />
          {!!asked.alternative && (
            <ActionButton label={asked.alternative} onPress={() => asked.answer('alternative')} />
          )}
          <ActionButton
            tone={asked.destructive ? 'danger' : 'accent'}
            label={asked.action}
            onPress={() => asked.answer('action')}
          />
        </View>
      </Surface>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 380, maxHeight: '80%', borderRadius: 16, padding: MARGIN, gap: MARGIN },
  texts: { gap: 10 },
  stacked: { flexDirection: 'column-reverse', gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
