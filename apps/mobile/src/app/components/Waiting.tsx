import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../styles/theme';

/** Fills a place whose content is on its way. */
export const Waiting = (): ReactElement => {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useTheme().ink.accent} style={styles.fill} />;
};

const styles = StyleSheet.create({ fill: { flex: 1, padding: 32 } });
