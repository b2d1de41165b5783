import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { Labelled, type LabelProps } from '../Labelled';
import type { ChooserProps } from './choices';
import { Chooser } from './Chooser';

export type { Choice } from './choices';
export type PickerFieldProps = LabelProps & ChooserProps;

export const PickerField = ({ hint, error, style, ...chooser }: PickerFieldProps): ReactElement => {
  const { line } = useTheme();
  return (
    <Labelled label={chooser.label} hint={hint} error={error} style={style}>
      <View style={[styles.underline, { borderColor: error ? line.alert : line.strong }]}>
        <Chooser {...chooser} />
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({ underline: { borderBottomWidth: 1 } });
