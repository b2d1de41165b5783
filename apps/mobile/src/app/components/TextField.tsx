import type { ReactElement } from 'react';

import { Labelled, type LabelProps } from './Labelled';
import { LineInput, type LineInputProps } from './LineInput';

export type TextFieldProps = LabelProps & Omit<LineInputProps, 'style'>;

export const TextField = ({ label, hint, error, style, ...input }: TextFieldProps): ReactElement => (
  <Labelled label={label} hint={hint} error={error} style={style}>
    <LineInput aria-label={label} invalid={!!error} {...input} />
  </Labelled>
);
