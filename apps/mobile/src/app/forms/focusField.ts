import type { Control, Field, FieldValues } from 'react-hook-form';

/** Reaches into the form's private fields, since its own `setFocus` waits for a timer and loses what is typed meanwhile. */
export const focusField = <Typed extends FieldValues, Checked>(
  control: Control<Typed, unknown, Checked>,
  name: keyof Typed & string,
): void => (control._fields[name] as Field | undefined)?._f.ref.focus?.();
