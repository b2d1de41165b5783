import { useEffect } from 'react';
import { type FieldValues, useForm, type UseFormProps, type UseFormReturn } from 'react-hook-form';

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
