import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useServices } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { ActionButton } from './ActionButton';

/** The publisher's terms and privacy policy. A build for the stores cannot be made without them. */
export const LegalLinks = (): ReactElement => {
  const { t } = useTranslation();
  const { legalLinks } = useServices();
  return (
    <View style={styles.links}>
      {(['termsUrl', 'privacyUrl'] as const)
        .filter((link) => legalLinks[link])
        .map((link) => (
          <ActionButton
            key={link}
            kind="bare"
            tone="muted"
            label={t(`paywall.${link}`)}
            onPress={() => Linking.openURL(legalLinks[link])}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({ links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' } });
