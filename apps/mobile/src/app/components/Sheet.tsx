import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackInstead } from '../navigation/useBackInstead';
import { useCloseGuard } from '../navigation/useCloseGuard';
import { MARGIN, PANEL_WIDTH, READABLE_WIDTH } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { useIsWide } from '../styles/useIsWide';
import { useTranslation } from '../translations/useTranslation';
import { ActionButton } from './ActionButton';
import { Banner } from './Banner';
import { confirmDiscard } from './confirm';
import { usePanelFocus } from './keyboardFocus';
import { Overlay } from './Overlay';
import { dismissUppermost } from './overlayStack';
import { Surface } from './Surface';
import { TopBar } from './TopBar';

type Props = {
  title: string;
  onClose: () => void;
  /** Puts Save at the right, and names the left button Cancel instead of Close. */
  onSave?: () => void;
  saveLabel?: string;
  /** It cannot be closed meanwhile, since what it is sending cannot be taken back. */
  busy?: boolean;
  /** Closing asks first. */
  hasChanges?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  /** `form` pads and spaces fields, `rows` runs list rows edge to edge, and `tall` makes room for a `SearchList`. */
  layout?: 'form' | 'rows' | 'tall';
  /** On a wide screen it covers nothing, and is a column where it stands. Put it last in a row. */
  docks?: boolean;
  /** Stays in sight under the content. */
  footer?: ReactNode;
  children: ReactNode;
};

const DockedPanel = ({ title, onClose, children }: Pick<Props, 'title' | 'onClose' | 'children'>): ReactElement => {
  const ref = usePanelFocus(onClose);
  const borderColor = useTheme().line.hairline;
  return (
    <Surface ref={ref} role="dialog" aria-label={title} style={[styles.docked, { borderColor }]}>
      {children}
    </Surface>
  );
};

/**
 * Rises from the bottom while it is mounted, or is a side panel on a wide screen. It steps aside while another screen
 * covers its own.
 */
export const Sheet = (props: Props): ReactElement | null => {
  const {
    title,
    onClose,
    onSave,
    saveLabel,
    busy,
    hasChanges,
    error,
    layout = 'form',
    docks,
    footer,
    children,
  } = props;
  const { t } = useTranslation();
  const { line } = useTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const close = async (): Promise<void> => {
    if (busy) return;
    if (!hasChanges || (await confirmDiscard())) onClose();
  };
  useBackInstead(() => dismissUppermost() || close());
  useCloseGuard(!!hasChanges);

  if (!useIsFocused()) return null;
  const content = (
    <>
      <TopBar
        title={title}
        left={
          <ActionButton
            kind="bare"
            tone="muted"
            label={t(onSave ? 'common.cancel' : 'common.close')}
            disabled={busy}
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
    </>
  );

  if (isWide && docks)
    return (
      <DockedPanel title={title} onClose={close}>
        {content}
      </DockedPanel>
    );
  const frame = isWide
    ? [styles.panel, { borderColor: line.hairline, paddingTop: insets.top, paddingRight: insets.right }]
    : [styles.sheet, layout === 'tall' && styles.fill, { marginTop: insets.top + 24 }];
  return (
    <Overlay label={title} place={isWide ? 'side' : 'bottom'} onDismiss={close}>
      <Surface style={[frame, { paddingBottom: Math.max(insets.bottom, 8) }]}>{content}</Surface>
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
  panel: { flex: 1, width: PANEL_WIDTH, borderLeftWidth: 1 },
  docked: { width: PANEL_WIDTH, maxWidth: '40%', borderLeftWidth: 1 },
  fill: { flex: 1 },
  form: { padding: MARGIN, gap: 18 },
  footer: { paddingHorizontal: MARGIN, paddingVertical: 8, gap: 8 },
});
