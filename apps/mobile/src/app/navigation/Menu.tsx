import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppMark } from '../components/AppMark';
import { Icon, type IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Tappable } from '../components/Tappable';
import { Words } from '../components/Words';
import { useOpenSchool, useSession } from '../stores';
import { CORNER, MARGIN } from '../styles/metrics';
import { useTheme } from '../styles/theme';
import { useTranslation } from '../translations/useTranslation';
import type { MenuProps } from './Drawer';
import { ACCOUNT_SECTIONS, isSection, SCHOOL_SECTIONS, type Section, showSection } from './sections';

type Props = MenuProps & { container: NavigationContainerRef<ParamListBase>; staysOpen: boolean };

type EntryProps = { name: Section; icon: IconName; isCurrent: boolean; onChoose: (name: Section) => void };

const Entry = memo(({ name, icon, isCurrent, onChoose }: EntryProps): ReactElement => {
  const { t } = useTranslation();
  const { wash } = useTheme();
  return (
    <Tappable
      role="menuitem"
      aria-selected={isCurrent}
      onPress={() => onChoose(name)}
      style={[styles.entry, isCurrent && { backgroundColor: wash.plain }]}
    >
      <Icon name={icon} tone={isCurrent ? 'accent' : 'muted'} />
      <Words bold={isCurrent} style={styles.fill}>
        {t(`sections.${name}`)}
      </Words>
    </Tappable>
  );
});

/** The section on screen, or the one that the screen was reached from. */
const useCurrentSection = (container: Props['container']): string | undefined =>
  useSyncExternalStore(
    (onChange) => container.addListener('state', onChange),
    () => {
      const root = container.isReady() ? container.getRootState() : undefined;
      // On a phone the stack lies within the drawer's navigator.
      return (root?.routes[0]?.state ?? root)?.routes
        .map(({ name }) => name)
        .filter(isSection)
        .at(-1);
    },
  );

export const Menu = ({ container, staysOpen, isOpen, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { line } = useTheme();
  const school = useOpenSchool();
  const email = useSession()?.email;
  const current = useCurrentSection(container);
  const home = school ? 'Dashboard' : 'Schools';

  const choose = useCallback(
    (name: Section): void => {
      onClose();
      container.dispatch(showSection(name, home));
    },
    [container, onClose, home],
  );
  const entry = (section: { name: Section; icon: IconName }): ReactElement => (
    <Entry key={section.name} {...section} isCurrent={section.name === current} onChoose={choose} />
  );
  const divider = <View style={[styles.divider, { borderColor: line.hairline }]} />;

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.fill} aria-hidden={!isOpen && !staysOpen}>
      <ScrollView role="menu" contentContainerStyle={styles.menu}>
        <View style={styles.head}>
          <AppMark size={32} />
          <View style={styles.fill}>
            <Words size={staysOpen ? 'body' : 'title'} bold numberOfLines={2}>
              {school?.name ?? t('common.appName')}
            </Words>
            <Words size="hint" tone="muted" numberOfLines={1}>
              {email}
            </Words>
          </View>
          {!staysOpen && <IconButton icon="close" label={t('common.closeMenu')} onPress={onClose} />}
        </View>
        {divider}
        {school && SCHOOL_SECTIONS.map(entry)}
        {school && divider}
        {ACCOUNT_SECTIONS.map(entry)}
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  menu: { padding: 8 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: MARGIN - 8, paddingVertical: 10 },
  divider: { borderTopWidth: 1, marginVertical: 8 },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 48,
    paddingHorizontal: MARGIN - 8,
    borderRadius: CORNER,
  },
});
