import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cssOf } from '../../../web/styles';
import { useOncePainted } from '../../stores';
import { TOUCH } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import type { ChooserProps } from './choices';

/** The library's select makes a styled component of every option. */
export const PlatformPicker = ({ label, choices, value, onChange }: ChooserProps): ReactElement => {
  const { ink, page } = useTheme();
  // A closed select shows one option, so the others follow a frame later.
  const listed = useOncePainted(true, false) ? choices : choices.filter((choice) => choice.value === value);
  const [className] = cssOf([styles.picker, { color: ink.plain, backgroundColor: page }]);
  return (
    <select aria-label={label} value={value} onChange={({ target }) => onChange(target.value)} className={className}>
      {listed.map((choice) => (
        <option key={choice.value} value={choice.value}>
          {choice.label}
        </option>
      ))}
    </select>
  );
};

const styles = StyleSheet.create({
  picker: {
    minHeight: TOUCH,
    width: '100%',
    margin: 0,
    borderWidth: 0,
    fontFamily: 'System',
    fontSize: 16,
    textOverflow: 'ellipsis',
  } as object,
});
