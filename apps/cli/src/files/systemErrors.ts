import { getSystemErrorMap } from 'node:util';

/** A file system error's cause alone, such as "no such file or directory". */
export const causeOf = (error: unknown): string => {
  const { code, errno, message } = error as NodeJS.ErrnoException;
  if (code === 'EISDIR') return 'it is a folder';
  return getSystemErrorMap().get(errno ?? 0)?.[1] ?? message;
};
