import {
  findRepeatedNames,
  LONGEST_NAME,
  lookAlikeKey,
  type SchoolData,
  type TimetableVersion,
  weekOf,
} from '@school-timetable/timetable';
import { strToU8 } from 'fflate';

import { claimName } from '../names';

/** A school with all its versions. */
export type Backup = { data: SchoolData; versions: readonly TimetableVersion[]; activeVersionId: string | null };

export const BACKUP_FORMAT = 1;

const withOwnNames = <Each extends { name: string }>(records: readonly Each[], longest: number): Each[] => {
  const taken = new Set(records.map(({ name }) => lookAlikeKey(name)));
  const repeats = new Set(findRepeatedNames(records).map(({ position }) => position));
  return records.map((each, position) =>
    repeats.has(position) ? { ...each, name: claimName(each.name, longest, taken) } : each,
  );
};

/** Two devices can each add one name, which a school file forbids. */
const asSchoolFile = (data: SchoolData): SchoolData => ({
  school: { name: data.school.name, ...weekOf(data.school) },
  classes: withOwnNames(data.classes, LONGEST_NAME.class),
  teachers: withOwnNames(data.teachers, LONGEST_NAME.teacher),
  subjects: withOwnNames(data.subjects, LONGEST_NAME.subject),
  rooms: withOwnNames(data.rooms, LONGEST_NAME.room),
  requirements: data.requirements,
});

/** A school file with one record a line, so that it can be read and compared. */
export const writeBackup = ({ data, versions, activeVersionId }: Backup): Uint8Array => {
  const file = {
    ...asSchoolFile(data),
    ...(versions.length > 0 && { versionsFormat: BACKUP_FORMAT, activeVersionId, versions }),
  };
  const entries = Object.entries(file).map(([key, value]) => {
    const lines = Array.isArray(value) ? value.map((record) => `    ${JSON.stringify(record)}`) : [];
    return `  "${key}": ${lines.length > 0 ? `[\n${lines.join(',\n')}\n  ]` : JSON.stringify(value)}`;
  });
  return strToU8(`{\n${entries.join(',\n')}\n}\n`);
};
