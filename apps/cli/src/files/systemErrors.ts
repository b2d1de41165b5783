import { getSystemErrorMap } from 'node:util';

/** A file system error's cause alone, such as "no such file or directory". */
export const causeOf = (error: unknown): string => {
  const { errno, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno ?? 0)?.[1] ?? message;
};
