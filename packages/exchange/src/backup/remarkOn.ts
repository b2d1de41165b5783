import type { SchoolDataFault } from '@school-timetable/timetable';
import * as z from 'zod';

import { quoted, type Remark } from '../remark';

const BETWEEN_RECORDS: Partial<Record<string, Remark['kind']>> = {
  idRepeated: 'backupRepeat',
  nameRepeated: 'backupRepeat',
  unknownId: 'backupUnknownId',
  partnersDiffer: 'backupPartnersDiffer',
} satisfies Record<SchoolDataFault, Remark['kind']>;

const causeOf = (issue: z.core.$ZodIssue): { kind: Remark['kind']; limit?: number } => {
  if (issue.code === 'custom' && issue.params) return { kind: BETWEEN_RECORDS[issue.params.fault] ?? 'backupMisfit' };
  if (issue.input === undefined) return { kind: 'backupMissing' };
  if (issue.code === 'too_big') {
    return { kind: issue.origin === 'number' ? 'backupTooBig' : 'backupTooLong', limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number'
      ? { kind: 'backupTooSmall', limit: Number(issue.minimum) }
      : { kind: 'backupMissing' };
  }
  return { kind: 'backupWrongValue' };
};

/** What is wrong at a place in a school file, as a remark, since the schemas' own messages are in English. */
export const remarkOn = (issue: z.core.$ZodIssue, path: readonly PropertyKey[]): Remark => {
  const { kind, ...values } = causeOf(issue);
  return { kind, values: { ...values, place: quoted(z.core.toDotPath([...path, ...issue.path])) } };
};
