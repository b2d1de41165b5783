import {
  cachedByIdentity,
  dataOfVersion,
  LIST_OF,
  type SchoolData,
  type TimetableVersion,
} from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

export type VersionData = {
  data: SchoolData;
  /** Whether a locked version's names or records are no longer today's. A changed week is told by `isStale`. */
  differs: boolean;
};

const areEqual = cachedByIdentity((locked: object) => cachedByIdentity((today: object) => isEqual(locked, today)));

export const versionDataOf = (version: TimetableVersion | null | undefined, today: SchoolData): VersionData => {
  const data = version ? dataOfVersion(version, today) : today;
  const isSame =
    data.school.name === today.school.name && Object.values(LIST_OF).every((list) => areEqual(data[list])(today[list]));
  return { data, differs: !isSame };
};
