import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Labelled } from '../../components/Labelled';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { useTranslation } from '../../translations/useTranslation';
import { type Choice, FORMATS } from './useBatches';

type Props = { value: Choice['format']; onChange: (format: Choice['format']) => void };

export const FormatChoice = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Labelled label={t('pdf.format')} hint={t(`pdf.formatHints.${value}`)}>
      <View role="radiogroup" aria-label={t('pdf.format')} style={styles.formats}>
        {FORMATS.map((format) => (
          <Tappable
            key={format}
            role="radio"
            aria-checked={format === value}
            onPress={() => onChange(format)}
            style={styles.format}
          >
            <Icon name={format === value ? 'chosen' : 'unchosen'} tone={format === value ? 'accent' : 'muted'} />
            <Words style={styles.label}>{t(`pdf.formats.${format}`)}</Words>
          </Tappable>
        ))}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', flexWrap: 'wrap' },
  format: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
