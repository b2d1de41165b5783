import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { Labelled, type LabelProps } from '../Labelled';
import type { ChooserProps } from './choices';
import { Chooser } from './Chooser';
import { SearchChooser } from './SearchChooser';

export type { Choice } from './choices';
export type PickerFieldProps = LabelProps &
  ChooserProps & {
    /** Offers a search in place of a long list. */
    searches?: boolean;
  };

const LONG_LIST = 40;

export const PickerField = ({ hint, error, style, searches, ...chooser }: PickerFieldProps): ReactElement => {
  const { line } = useTheme();
  return (
    <Labelled label={chooser.label} hint={hint} error={error} style={style}>
      <View style={[styles.underline, { borderColor: error ? line.alert : line.strong }]}>
        {searches && chooser.choices.length > LONG_LIST ? <SearchChooser {...chooser} /> : <Chooser {...chooser} />}
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({ underline: { borderBottomWidth: 1 } });
