import type * as z from 'zod';

const TYPE_NAMES: Partial<Record<string, string>> = {
  array: 'a list in [ ]',
  boolean: 'true or false',
  int: 'a whole number',
  number: 'a number',
  object: 'a record in { }',
  string: 'text in quotes',
};

const quote = (value: unknown): string => {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? 'a list' : 'a record';
  const text = typeof value === 'string' ? JSON.stringify(value) : String(value);
  return text.length > 50 ? `${text.slice(0, 50)}…` : text;
};

const complaint = (issue: z.core.$ZodIssue, value: unknown): string => {
  switch (issue.code) {
    case 'invalid_type':
      if (value === undefined) return 'is missing';
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}, not ${quote(value)}`;
    case 'too_small':
      return typeof value === 'number' ? `must be at least ${issue.minimum}, not ${value}` : 'must not be empty';
    case 'too_big':
      if (typeof value === 'number') return `must be at most ${issue.maximum}, not ${value}`;
      return `must have at most ${issue.maximum} ${Array.isArray(value) ? 'entries' : 'characters'}`;
    case 'invalid_format':
      return `${issue.message}, not ${quote(value)}`;
    default:
      return issue.message;
  }
};

/** Such as `teachers[3].maxWeeklyHours ("Teacher 4"): must be at most 60, not 75`. */
export const describeIssue = (issue: z.core.$ZodIssue, json: unknown): string => {
  let place = '';
  let label: unknown;
  let value = json as Record<PropertyKey, unknown> | undefined;
  for (const key of issue.path) {
    value = value?.[key] as typeof value;
    if (typeof key === 'number') label ??= value?.name || value?.id;
    place += typeof key === 'number' ? `[${key}]` : `${place && '.'}${String(key)}`;
  }
  return `${place || 'the file'}${label ? ` (${quote(label)})` : ''}: ${complaint(issue, value)}`;
};
