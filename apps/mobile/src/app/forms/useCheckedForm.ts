import { useEffect } from 'react';
import {
  type FieldError,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormProps,
  type UseFormReturn,
  useFormState,
  useWatch,
} from 'react-hook-form';

/** `useForm`, but any change checks every field that is at fault again, since one field can put another right. */
export const useCheckedForm = <Typed extends FieldValues, Checked>(
  options: UseFormProps<Typed, unknown, Checked>,
): UseFormReturn<Typed, unknown, Checked> => {
  const form = useForm({ ...options, reValidateMode: 'onSubmit' });
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, isSubmitted }) => {
          if (name && isSubmitted) void trigger();
        },
      }),
    [subscribe, trigger],
  );
  return form;
};

export type TypedFields<Typed> = {
  typed: Typed;
  onChange: (changes: Partial<Typed>) => void;
  faultAt: (path: string) => string | undefined;
};

const NO_ERRORS = {};

/** The whole form at once, for fields that depend on each other. */
export const useTyped = <Typed extends FieldValues, Checked>({
  control,
  setValue,
}: UseFormReturn<Typed, unknown, Checked>): TypedFields<Typed> => {
  const { errors: found } = useFormState({ control });
  // Each check makes a new object, which would draw every field again.
  const errors = Object.keys(found).length > 0 ? found : NO_ERRORS;
  const typed = useWatch({ control }) as Typed;
  return {
    typed,
    onChange: (changes) =>
      Object.entries(changes).forEach(([name, value]) => setValue(name as Path<Typed>, value, { shouldDirty: true })),
    faultAt: (path) => (get(errors, path) as FieldError | undefined)?.message,
  };
};
