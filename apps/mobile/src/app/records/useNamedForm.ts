import { lookAlikeKey } from '@school-timetable/timetable';
import { useState } from 'react';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';

import { focusField } from '../forms/focusField';
import { type Faults, resolverFor } from '../forms/resolverFor';
import { useCheckedForm } from '../forms/useCheckedForm';
import type { NamedType } from '../navigation/routes';
import { type Fields, useRecords, useServices } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { findByName } from './naming';
import type { Saved } from './RecordSheet';

type Options<Typed, Shape> = {
  type: NamedType;
  schema: z.ZodType<Shape>;
  record: Shape | undefined;
  typed: DefaultValues<Typed>;
  /** The record's fields, but for its id, from what was typed. */
  read: (typed: Typed) => object;
  findMore?: (typed: Typed) => Faults;
  /** What the form holds after "Save and add another". */
  typedAfter: (typed: Typed, saved: Shape) => Typed;
};

/** The props of a `RecordSheet`, but for those that its screen gives. */
type NamedForm<Typed extends { name: string }, Shape> = {
  type: NamedType;
  existing: Shape | undefined;
  form: UseFormReturn<Typed, unknown, Shape>;
  save: (checked: Shape) => Promise<Saved>;
  startAnother: (saved: Shape) => void;
  focusFirst: () => void;
};

/** The form of a class, teacher, subject or room. It also refuses a name that looks like another's. */
export const useNamedForm = <Typed extends { name: string }, Shape extends Fields<NamedType>>(
  options: Options<Typed, Shape>,
): NamedForm<Typed, Shape> => {
  const { type, schema, record, typed, read, findMore, typedAfter } = options;
  const { t } = useTranslation();
  const { records } = useServices();
  const others = useRecords(type);
  const [opened] = useState(record);
  const isTaken = (name: string): boolean =>
    !(record && lookAlikeKey(record.name) === lookAlikeKey(name)) &&
    !(opened && opened.name === name) &&
    findByName(others, name) !== undefined;
  const form = useCheckedForm<Typed, Shape>({
    defaultValues: typed,
    resolver: resolverFor<Typed, Shape>(
      schema,
      (values) => ({ ...read(values), id: record?.id ?? records.newId() }),
      (values) => ({ name: isTaken(values.name) && t('problems.nameTaken'), ...findMore?.(values) }),
    ),
  });
  return {
    type,
    existing: record,
    form,
    save: (checked) => records.save(type, checked, opened).then(() => checked),
    startAnother: (saved) => form.reset(typedAfter(form.getValues(), saved), { keepFieldsRef: true }),
    focusFirst: () => focusField(form.control, 'name'),
  };
};
