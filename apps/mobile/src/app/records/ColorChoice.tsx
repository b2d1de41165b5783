import { SUBJECT_COLORS } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Labelled } from '../components/Labelled';
import { Tappable } from '../components/Tappable';
import { inkOn } from '../styles/contrast';
import { useTranslation } from '../translations/useTranslation';

type Props = { value: string; original?: string; onChange: (color: string) => void };

/** The palette, and the subject's `original` colour if it came from elsewhere. */
export const ColorChoice = ({ value, original, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const colors = [...new Set([...SUBJECT_COLORS, original ?? value])];
  return (
    <Labelled label={t('records.color')}>
      <View role="radiogroup" aria-label={t('records.color')} style={styles.colors}>
        {colors.map((color, i) => (
          <Tappable
            key={color}
            role="radio"
            aria-label={t('records.colorNumber', { number: i + 1 })}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.choice}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="check" color={inkOn(color)} />}
            </View>
          </Tappable>
        ))}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2, marginTop: 6 },
  choice: { width: '16.66%', padding: 2 },
  swatch: { height: 40, alignItems: 'center', justifyContent: 'center' },
});
