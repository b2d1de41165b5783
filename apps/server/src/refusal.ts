import type { ErrorBody, ErrorCode } from '@school-timetable/api';
import type * as z from 'zod';

/** An error that is meant for the caller. Any other is answered as `internal`. */
export type Refusal = Error & { body: ErrorBody };

export const refusal = (code: ErrorCode, message: string, details: Omit<ErrorBody, 'code' | 'message'> = {}): Refusal =>
  Object.assign(new Error(message), { name: 'Refusal', body: { code, message, ...details } });

export const isRefusal = (error: unknown): error is Refusal => error instanceof Error && error.name === 'Refusal';

/** The action's result, or the refusal that it throws. */
export const orRefusal = <Result>(act: () => Result): Result | Refusal => {
  try {
    return act();
  } catch (error) {
    return keepRefusal(error);
  }
};

/** For a promise's `catch`: gives a refusal back as a value. */
export const keepRefusal = (error: unknown): Refusal => {
  if (isRefusal(error)) return error;
  throw error;
};

export const storageFull = (): Refusal => refusal('storageFull', "The server's disk is full. Try again later.");

export const invalid = (field: string, fault: string): Refusal => refusal('invalid', `${field}: ${fault}`, { field });

/** Within a union, the fault is in the alternative that the value at least resembles. */
const innermost = (issue: z.core.$ZodIssue): { path: PropertyKey[]; message: string } => {
  const inner = issue.code === 'invalid_union' && issue.errors.flat().find(({ path }) => path.length > 0);
  return inner ? { path: [...issue.path, ...inner.path], message: inner.message } : issue;
};

export const parseOrRefuse = <Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> => {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path, message } = innermost(result.error.issues[0]!);
  throw invalid(path.join('.') || 'body', message);
};
