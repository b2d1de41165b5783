import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { PickerField, type PickerFieldProps } from '../components/PickerField';
import { TextField, type TextFieldProps } from '../components/TextField';
import { useSteady } from '../components/useSteady';

type Bound<Typed extends FieldValues, Output> = {
  control: Control<Typed, unknown, Output>;
  name: FieldPathByValue<Typed, string>;
};

/** A text field that keeps its value and error in a react-hook-form. */
export const FormText = <Typed extends FieldValues, Output>(
  props: Bound<Typed, Output> & TextFieldProps,
): ReactElement => {
  const { control, name, onChangeText, ...rest } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const change = useSteady((text: string) => {
    onChange(text);
    onChangeText?.(text);
  });
  return <TextField {...rest} ref={ref} value={value} onChangeText={change} error={error?.message} />;
};

export const FormNumber = <Typed extends FieldValues, Output>(
  props: Bound<Typed, Output> & TextFieldProps,
): ReactElement => <FormText inputMode="numeric" selectTextOnFocus {...props} />;

export const FormPicker = <Typed extends FieldValues, Output>(
  props: Bound<Typed, Output> & Omit<PickerFieldProps, 'value' | 'onChange'> & { onChange?: (value: string) => void },
): ReactElement => {
  const { control, name, onChange, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const change = (value: string): void => {
    field.onChange(value);
    onChange?.(value);
  };
  return <PickerField {...rest} value={field.value} onChange={change} error={fieldState.error?.message} />;
};
