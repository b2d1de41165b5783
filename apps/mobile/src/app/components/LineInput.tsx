import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH } from '../styles/metrics';
import { useTheme } from '../styles/theme';

export type LineInputProps = TextInputProps & { invalid?: boolean; ref?: Ref<TextInput> };

/** All typing in the app: an underline that turns teal in focus. */
export const LineInput = ({ invalid, style, onFocus, onBlur, ...rest }: LineInputProps): ReactElement => {
  const { ink, line, isDark } = useTheme();
  const [hasFocus, setHasFocus] = useState(false);
  const borderColor = invalid ? line.alert : hasFocus ? line.focus : line.strong;
  return (
    <TextInput
      placeholderTextColor={ink.muted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      autoCorrect={false}
      aria-invalid={invalid}
      {...rest}
      onFocus={(event) => {
        setHasFocus(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setHasFocus(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        { color: ink.plain, borderColor, borderBottomWidth: hasFocus ? 2 : 1, paddingBottom: hasFocus ? 7 : 8 },
        rest.multiline && styles.multiline,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  input: { minHeight: TOUCH, minWidth: 0, paddingTop: 8, paddingHorizontal: 0, fontSize: 16 },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
