import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { CheckRow } from '../components/CheckRow';
import { PickerField, type PickerFieldProps } from '../components/PickerField';
import { TextField, type TextFieldProps } from '../components/TextField';

type Bound<Typed extends FieldValues, Output, Value = string> = {
  control: Control<Typed, unknown, Output>;
  name: FieldPathByValue<Typed, Value>;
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
  const change = (text: string): void => {
    onChange(text);
    onChangeText?.(text);
  };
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

export const FormCheck = <Typed extends FieldValues, Output>(
  props: Bound<Typed, Output, boolean> & { label: string; hint?: string },
): ReactElement => {
  const { control, name, ...texts } = props;
  const { value, onChange } = useController({ control, name }).field;
  return <CheckRow {...texts} checked={value} onChange={onChange} />;
};
