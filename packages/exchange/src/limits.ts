import { refuse } from './remark';

export const MEGABYTE = 2 ** 20;

export const IMPORT_LIMITS = {
  /** No file may be larger. Only a backup, which holds every version, may reach it. */
  backupMegabytes: 64,
  fileMegabytes: 16,
  unzippedMegabytes: 32,
  rows: 20_000,
  columns: 1000,
  classes: 2000,
  /** Each of teachers, subjects and rooms. */
  records: 10_000,
  courses: 50_000,
  versions: 100,
} as const;

type Counted = 'Rows' | 'Columns' | 'Classes' | 'Records' | 'Courses' | 'Versions';

export const checkCount = (counted: Counted, count: number): void => {
  const most = IMPORT_LIMITS[counted.toLowerCase() as Lowercase<Counted>];
  if (count > most) refuse({ kind: `tooMany${counted}`, values: { most } });
};

export const checkSize = (bytes: number, megabytes: number, kind: 'tooLarge' | 'tooLargeUnzipped'): void => {
  if (bytes > megabytes * MEGABYTE) refuse({ kind, values: { megabytes } });
};
