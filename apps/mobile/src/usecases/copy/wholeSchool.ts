import {
  dataWithIds,
  type IdOf,
  LIST_OF,
  type RecordType,
  type SchoolData,
  type TimetableVersion,
  versionWithIds,
} from '@school-timetable/timetable';

import type { RecordChange } from './changes';

export type WholeSchool = { data: SchoolData; versions?: readonly TimetableVersion[]; activeVersionId?: string | null };

const RECORD_TYPES = Object.keys(LIST_OF) as RecordType[];

/** The changes that enter a school as a new one. Its ids may be any text, since each is replaced. */
export const changesToEnter = (whole: WholeSchool, newId: () => string): RecordChange[] => {
  const ids = new Map<string, string>();
  const fresh: IdOf = (type, id) => {
    const key = `${type} ${id}`;
    if (!ids.has(key)) ids.set(key, newId());
    return ids.get(key)!;
  };

  const data = dataWithIds(whole.data, fresh);
  const activeVersionId = whole.activeVersionId ? fresh('version', whole.activeVersionId) : null;
  return [
    { type: 'school', record: { ...data.school, activeVersionId } },
    ...RECORD_TYPES.flatMap((type) => data[LIST_OF[type]].map((record) => ({ type, record }) as RecordChange)),
    ...(whole.versions ?? []).map((version): RecordChange => ({
      type: 'version',
      record: versionWithIds(version, fresh),
    })),
  ];
};
