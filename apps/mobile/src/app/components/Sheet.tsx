import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackInstead } from '../navigation/useBackInstead';
import { useCloseGuard } from '../navigation/useCloseGuard';
import { MARGIN, READABLE_WIDTH } from '../styles/metrics';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { confirmDiscard, useAsking } from './confirm';
import { ConfirmHost } from './ConfirmHost';
import { Overlay } from './Overlay';
import { Surface } from './Surface';
import { TopBar } from './TopBar';

type Props = {
  title: string;
  onClose: () => void;
  /** Puts Save at the right, and names the left button Cancel instead of Close. */
  onSave?: () => void;
  saveLabel?: string;
  busy?: boolean;
  /** Closing asks first. */
  hasChanges?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  /** `form` pads and spaces fields, `rows` runs list rows edge to edge, and `tall` makes room for a `SearchList`. */
  layout?: 'form' | 'rows' | 'tall';
  /** Stays in sight under the content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Rises from the bottom while it is mounted. It steps aside while another screen covers its own. */
export const Sheet = (props: Props): ReactElement | null => {
  const { title, onClose, onSave, saveLabel, busy, hasChanges, error, layout = 'form', footer, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const asked = useAsking((asking) => asking.asked);
  const close = async (): Promise<void> => {
    if (asked) asked.answer(false);
    else if (!hasChanges || (await confirmDiscard())) onClose();
  };
  useBackInstead(close);
  useCloseGuard(!!hasChanges);

  if (!useIsFocused()) return null;
  return (
    <Overlay label={title} place="bottom" onDismiss={close}>
      <Surface
        aria-hidden={asked !== null}
        style={[
          styles.sheet,
          layout === 'tall' && styles.fill,
          { marginTop: insets.top + 24, paddingBottom: Math.max(insets.bottom, 8) },
        ]}
      >
        <TopBar
          title={title}
          left={
            <ActionButton
              kind="bare"
              tone="muted"
              label={t(onSave ? 'common.cancel' : 'common.close')}
              onPress={close}
            />
          }
          right={
            onSave && <ActionButton kind="bare" label={saveLabel ?? t('common.save')} busy={busy} onPress={onSave} />
          }
        />
        {!!error && <Banner tone="danger" message={error} />}
        {layout === 'tall' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout === 'form' && styles.form}>
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Surface>
      <ConfirmHost inPlace />
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    flexShrink: 1,
    paddingTop: 6,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  fill: { flex: 1 },
  form: { padding: MARGIN, gap: 18 },
  footer: { paddingHorizontal: MARGIN, paddingVertical: 8, gap: 8 },
});
