import type { Activity } from './activities';
import type { Rules } from './rules';
import type { Students } from './students';
import type { FetFile } from './tree';
import type { FetWeek } from './week';

/** A file as it has been read, for the steps that carry its rules over. */
export type Fet = {
  file: FetFile;
  week: FetWeek;
  students: Students;
  rules: Rules;
  activities: readonly Activity[];
  byId: ReadonlyMap<number, Activity>;
};
