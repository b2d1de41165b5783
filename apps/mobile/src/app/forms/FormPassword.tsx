import { type ReactElement, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Labelled } from '../components/Labelled';
import { LineInput } from '../components/LineInput';
import type { TextFieldProps } from '../components/TextField';
import { TOUCH } from '../styles/metrics';
import { useTranslation } from '../translations/useTranslation';

type Props<Typed extends FieldValues> = TextFieldProps & {
  control: Control<Typed>;
  name: FieldPathByValue<Typed, string>;
};

/** A password field of a react-hook-form, with a button that shows what was typed. */
export const FormPassword = <Typed extends FieldValues>(props: Props<Typed>): ReactElement => {
  const { control, name, label, hint, style, ...input } = props;
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={error?.message} style={style}>
      <View>
        <LineInput
          {...input}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          invalid={!!error}
          secureTextEntry={!isShown}
          autoCapitalize="none"
          spellCheck={false}
          style={styles.input}
        />
        <View style={styles.button}>
          <IconButton
            icon={isShown ? 'hide' : 'show'}
            tone="muted"
            label={t(isShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsShown(!isShown)}
          />
        </View>
      </View>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  input: { paddingRight: TOUCH },
  button: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
