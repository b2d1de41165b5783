import { type ReactElement, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MARGIN } from '../styles/metrics';
import { ActionButton } from './ActionButton';
import { useAsking } from './confirm';
import { Overlay } from './Overlay';
import { Surface } from './Surface';
import { Words } from './Words';

/**
 * Shows what `confirm` asks. A sheet holds a host of its own, drawn in place, because iOS would leave the sheet open if
 * it were closed in the same moment as a modal on top of it.
 */
export const ConfirmHost = ({ inPlace }: { inPlace?: boolean }): ReactElement | null => {
  const { t } = useTranslation();
  const id = useId();
  useEffect(() => {
    useAsking.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useAsking.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);
  const asked = useAsking(({ asked, hosts }) => (hosts[hosts.length - 1] === id ? asked : null));

  if (!asked) return null;
  return (
    <Overlay label={asked.title} place="middle" inPlace={inPlace} onDismiss={() => asked.answer(false)}>
      <Surface role="alertdialog" aria-modal aria-label={asked.title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <Words role="heading" size="title" bold>
            {asked.title}
          </Words>
          {!!asked.message && <Words tone="muted">{asked.message}</Words>}
        </ScrollView>
        <View style={styles.buttons}>
          <ActionButton
            kind="bare"
            tone="plain"
            label={asked.cancel ?? t('common.cancel')}
            onPress={() => asked.answer(false)}
          />
          <ActionButton
            tone={asked.destructive ? 'danger' : 'accent'}
            label={asked.action}
            onPress={() => asked.answer(true)}
          />
        </View>
      </Surface>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 380, maxHeight: '80%', borderRadius: 16, padding: MARGIN, gap: MARGIN },
  texts: { gap: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
});
