import { useDrawerStatus } from '@react-navigation/drawer';
import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import { ACCOUNT_SECTIONS, SCHOOL_SECTIONS, type Section, showSection } from './sections';

type Props = { container: NavigationContainerRef<ParamListBase>; onClose: () => void };

export const Menu = ({ container, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const { line, wash } = useTheme();
  const school = useOpenSchool();
  const email = useSession()?.email;
  const isOpen = useDrawerStatus() === 'open';
  const current = isOpen ? container.getCurrentRoute()?.name : undefined;

  const entry = ({ name, icon }: { name: Section; icon: IconName }): ReactElement => (
    <Tappable
      key={name}
      role="menuitem"
      aria-selected={name === current}
      onPress={() => {
        onClose();
        // As a step of its own, the section gets a place in a browser's history, so that Back stays in the app.
        setTimeout(() => container.dispatch(showSection(name, school ? 'Dashboard' : 'Schools')));
      }}
      style={[styles.entry, name === current && { backgroundColor: wash.plain }]}
    >
      <Icon name={icon} tone={name === current ? 'accent' : 'muted'} />
      <Words bold={name === current} style={styles.fill}>
        {t(`sections.${name}`)}
      </Words>
    </Tappable>
  );
  const divider = <View style={[styles.divider, { borderColor: line.hairline }]} />;

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.fill} aria-hidden={!isOpen}>
      <ScrollView role="menu" contentContainerStyle={styles.menu}>
        <View style={styles.head}>
          <AppMark size={32} />
          <View style={styles.fill}>
            <Words size="title" bold numberOfLines={2}>
              {school?.name ?? t('common.appName')}
            </Words>
            <Words size="hint" tone="muted" numberOfLines={1}>
              {email}
            </Words>
          </View>
          <IconButton icon="close" label={t('common.closeMenu')} onPress={onClose} />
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
