import {
  dataOfVersion,
  inspect,
  type Inspection,
  type SchoolData,
  type TimetableVersion,
} from '@school-timetable/timetable';
import { useEffect, useState } from 'react';

/** The version judged by its data. For a large school that takes a while, so the page is drawn first. */
export const useInspection = (data: SchoolData, version: TimetableVersion | null): Inspection | undefined => {
  const [done, setDone] = useState<{ data: SchoolData; version: TimetableVersion; inspection: Inspection }>();
  useEffect(() => {
    if (!version) return;
    const timer = setTimeout(() =>
      setDone({ data, version, inspection: inspect(dataOfVersion(version, data), version.lessons) }),
    );
    return () => clearTimeout(timer);
  }, [data, version]);
  return done?.data === data && done.version === version ? done.inspection : undefined;
};
