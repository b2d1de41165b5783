import { nameKey } from '@school-timetable/timetable';
import { type DefaultValues, type FieldErrors, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { resolverFor } from '../forms/resolverFor';
import type { NamedType } from '../navigation/routes';
import { type Fields, useRecords, useServices } from '../stores';

export type RecordFormProps<Shape> = {
  /** Left out for a new record. */
  record?: Shape;
  onClose: () => void;
};

type Options<Typed, Shape> = {
  type: NamedType;
  schema: z.ZodType<Shape>;
  record: Shape | undefined;
  typed: DefaultValues<Typed>;
  /** The record's fields, but for its id, from what was typed. */
  read: (typed: Typed) => object;
  /** What the form holds after "Save and add another". */
  typedAfter: (saved: Shape) => Typed;
};

/** The props of a `RecordSheet`, but for its `onClose`. */
type NamedForm<Typed extends { name: string }, Shape> = {
  type: NamedType;
  existing: Shape | undefined;
  form: UseFormReturn<Typed, unknown, Shape>;
  save: (checked: Shape) => Promise<string>;
  startAnother: (saved: Shape) => void;
};

/** The form of a class, teacher, subject or room. It also refuses a name that another of the type has. */
export const useNamedForm = <Typed extends { name: string }, Shape extends Fields<NamedType>>(
  options: Options<Typed, Shape>,
): NamedForm<Typed, Shape> => {
  const { type, schema, record, typed, read, typedAfter } = options;
  const { t } = useTranslation();
  const { records } = useServices();
  const others = useRecords(type);
  const check = resolverFor<Typed, Shape>(schema, (values) => ({ ...read(values), id: record?.id ?? records.newId() }));
  const form = useForm<Typed, unknown, Shape>({
    defaultValues: typed,
    resolver: async (values, ...rest) => {
      const result = await check(values, ...rest);
      const key = nameKey(values.name);
      const isRenamed = !record || nameKey(record.name) !== key;
      if (!isRenamed || !others.some((other) => nameKey(other.name) === key)) return result;
      const name = { type: 'nameTaken', message: t('problems.nameTaken') };
      return { values: {}, errors: { ...result.errors, name } as FieldErrors<Typed> };
    },
  });
  return {
    type,
    existing: record,
    form,
    save: (checked) => records.save(type, checked).then(() => checked.name),
    startAnother: (saved) => {
      form.reset(typedAfter(saved), { keepFieldsRef: true });
      form.setFocus('name' as Path<Typed>);
    },
  };
};
