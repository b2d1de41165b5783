import { inspect } from 'node:util';

export type Log = (line: string) => void;

/** The first cause alone, because Drizzle's wrapper quotes the query's values. */
export const rootCause = (error: unknown): Error => {
  if (!(error instanceof Error))
    return new Error(typeof error === 'string' ? error : inspect(error, { breakLength: Infinity }));
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause instanceof Error ? rootCause(cause) : error;
};
