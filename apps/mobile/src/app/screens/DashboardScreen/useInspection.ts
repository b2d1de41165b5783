import { useIsFocused } from '@react-navigation/native';
import { inspect, type Inspection, type SchoolData, type TimetableVersion } from '@school-timetable/timetable';
import { useEffect, useState } from 'react';

/**
 * The version judged against today's data. For a large school that takes a while, so it waits until the Dashboard is
 * drawn and in sight, and never slows a save on the screens above it.
 */
export const useInspection = (data: SchoolData, version: TimetableVersion): Inspection | undefined => {
  const isFocused = useIsFocused();
  const [done, setDone] = useState<{ data: SchoolData; version: TimetableVersion; inspection: Inspection }>();
  useEffect(() => {
    if (!isFocused) return;
    const timer = setTimeout(() => setDone({ data, version, inspection: inspect(data, version.lessons) }));
    return () => clearTimeout(timer);
  }, [isFocused, data, version]);
  return done?.data === data && done.version === version ? done.inspection : undefined;
};
