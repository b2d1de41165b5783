import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import type { ChooserProps } from './choices';

/** A dialog on Android, and a wheel on iOS. */
export const PlatformPicker = ({ label, choices, value, onChange }: ChooserProps): ReactElement => {
  const { ink, page } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={ink.muted}
      itemStyle={{ color: ink.plain }}
      style={[styles.picker, { color: ink.plain, backgroundColor: page }]}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  );
};

const styles = StyleSheet.create({ picker: { minHeight: TOUCH, width: '100%', borderWidth: 0, fontSize: 16 } });
