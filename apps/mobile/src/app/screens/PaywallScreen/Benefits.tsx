import { MAX_VERSIONS } from '@school-timetable/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Words } from '../../components/Words';
import { useTranslation } from '../../translations/useTranslation';

const BENEFITS = [
  { name: 'unlimited', icon: 'school' },
  { name: 'export', icon: 'share' },
  { name: 'versions', icon: 'versions' },
  { name: 'support', icon: 'mail' },
  { name: 'noAds', icon: 'check' },
] as const;

export const Benefits = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} role="listitem" style={styles.benefit}>
          <Icon name={icon} tone="accent" />
          <Words style={styles.words}>{t(`paywall.benefits.${name}`, { limit: MAX_VERSIONS })}</Words>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 14 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  words: { flex: 1 },
});
