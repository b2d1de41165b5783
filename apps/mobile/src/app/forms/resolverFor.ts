import { lookAlikeKey } from '@school-timetable/timetable';
import { type FieldErrors, type FieldValues, get, type Resolver, set } from 'react-hook-form';
import type * as z from 'zod';

import { faults } from '../translations/en';
import { i18n } from '../translations/i18n';

/** Sentences by the path of their field, such as `breaks.0.minutes`. */
export type Faults = Record<string, string | false | undefined>;

const describeIssue = (issue: z.core.$ZodIssue): string => {
  const { t } = i18n;
  const field = String(issue.path.at(-1));
  if (issue.code === 'custom' && issue.params?.fault in faults) {
    return t(`faults.${issue.params!.fault as keyof typeof faults}`);
  }
  if (field.endsWith('Id')) return t('faults.choose');
  if (issue.input === null || issue.input === '') return t('faults.required');
  switch (issue.code) {
    case 'invalid_type':
      return t('faults.wholeNumber');
    case 'too_small':
      if (issue.origin === 'array') return t(field === 'days' ? 'setup.noDay' : 'faults.choose');
      return issue.origin === 'string'
        ? t('faults.tooShort', { count: Number(issue.minimum) })
        : t('faults.tooSmall', { limit: issue.minimum });
    case 'too_big':
      return issue.origin === 'string'
        ? t('faults.tooLong', { count: Number(issue.maximum) })
        : t('faults.tooBig', { limit: issue.maximum });
    default:
      if (field === 'email') return t('faults.email');
      return /^(startTime|start|end)$/.test(field) ? t('faults.startTime') : t('problems.invalid');
  }
};

/** The first fault of each field. */
export const faultsOf = (error: z.ZodError | undefined): Faults => {
  const found: Faults = {};
  for (const issue of error?.issues ?? []) found[issue.path.join('.')] ??= describeIssue(issue);
  return found;
};

const errorsOf = <Typed extends FieldValues>(found: Faults): FieldErrors<Typed> => {
  const errors = {};
  for (const [path, message] of Object.entries(found)) {
    if (message && !get(errors, path)) set(errors, path, { type: 'validate', message });
  }
  return errors;
};

/**
 * Checks a form by the schema that the server uses too. `read` turns what was typed into the schema's input, whose
 * fields keep the form's names. `findMore` gives the faults that depend on other records.
 */
export const resolverFor =
  <Typed extends FieldValues, Output extends FieldValues>(
    schema: z.ZodType<Output>,
    read: (typed: Typed) => unknown = (typed) => typed,
    findMore?: (typed: Typed) => Faults,
  ): Resolver<Typed, unknown, Output> =>
  (typed) => {
    const result = schema.safeParse(read(typed), { reportInput: true });
    const found = faultsOf(result.error);
    if (typeof typed.name === 'string' && lookAlikeKey(typed.name) === '') found.name = i18n.t('faults.required');
    for (const [path, message] of Object.entries(findMore?.(typed) ?? {})) if (message) found[path] ??= message;
    return result.success && Object.keys(found).length === 0
      ? { values: result.data, errors: {} }
      : { values: {}, errors: errorsOf(found) };
  };
