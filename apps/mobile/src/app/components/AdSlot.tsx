import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRoutes } from '../navigation/routes';
import { useEntitlement } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { Surface } from './Surface';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** The banner that free users see. It is drawn here, and calls no ad network. */
export const AdSlot = (): ReactElement | null => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  if (useEntitlement().isPro) return null;
  return (
    <Surface wash="plain">
      <Tappable onPress={() => navigation.navigate('Paywall')} style={styles.banner}>
        <Words size="hint" tone="muted" centered>
          {t('ad.label')}
        </Words>
        <Words size="small" centered>
          {t('ad.message')}
        </Words>
      </Tappable>
    </Surface>
  );
};

const styles = StyleSheet.create({ banner: { minHeight: 50, paddingHorizontal: 12, paddingVertical: 4 } });
