import {
  compileInSlices,
  dataOfVersion,
  inspect,
  type Inspection,
  type SchoolData,
  type TimetableVersion,
  type Work,
} from '@school-timetable/timetable';
import { useCallback } from 'react';

import { useWork } from './useWork';

function* inspectVersion(data: SchoolData, version: TimetableVersion): Work<Inspection> {
  const judgedBy = dataOfVersion(version, data);
  yield* compileInSlices(judgedBy);
  const { lessons } = version;
  yield;
  return inspect(judgedBy, lessons);
}

/** The version judged by its data. For a large school that takes a while, so the page is drawn first. */
export const useInspection = (data: SchoolData, version: TimetableVersion | null): Inspection | undefined => {
  const start = useCallback(() => inspectVersion(data, version!), [data, version]);
  return useWork(version && start);
};
