import type { WeekFault } from '@school-timetable/timetable';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';

import { i18n } from '../translations/i18n';

const describeIssue = (issue: z.core.$ZodIssue): string => {
  const { t } = i18n;
  const field = String(issue.path[0]);
  if (field.endsWith('Id')) return t('faults.choose');
  if (issue.input === null || issue.input === '') return t('faults.required');
  switch (issue.code) {
    case 'invalid_type':
      return t('faults.wholeNumber');
    case 'too_small':
      if (issue.origin === 'array') return t('faults.choose');
      return issue.origin === 'string'
        ? t('faults.tooShort', { count: Number(issue.minimum) })
        : t('faults.tooSmall', { limit: issue.minimum });
    case 'too_big':
      return issue.origin === 'string'
        ? t('faults.tooLong', { count: Number(issue.maximum) })
        : t('faults.tooBig', { limit: issue.maximum });
    case 'custom':
      return issue.params?.fault ? t(`faults.${issue.params.fault as WeekFault}`) : t('problems.invalid');
    default:
      return field === 'email' || field === 'startTime' ? t(`faults.${field}`) : t('problems.invalid');
  }
};

/**
 * Checks a form by the schema that the server uses too, and words each field's first fault. `read` turns what was
 * typed into the schema's input; fields keep the schema's names.
 */
export const resolverFor =
  <Typed extends FieldValues, Output extends FieldValues>(
    schema: z.ZodType<Output>,
    read: (typed: Typed) => unknown = (typed) => typed,
  ): Resolver<Typed, unknown, Output> =>
  (typed) => {
    const result = schema.safeParse(read(typed), { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, { type: string; message: string }> = {};
    for (const issue of result.error.issues) {
      errors[String(issue.path[0])] ??= { type: issue.code, message: describeIssue(issue) };
    }
    return { values: {}, errors: errors as FieldErrors<Typed> };
  };
