import type { Control, Field, FieldValues } from 'react-hook-form';

/** The form's own `setFocus` waits for a timer, and letters that are typed meanwhile go nowhere. */
export const focusField = <Typed extends FieldValues, Checked>(
  control: Control<Typed, unknown, Checked>,
  name: keyof Typed & string,
): void => (control._fields[name] as Field | undefined)?._f.ref.focus?.();
