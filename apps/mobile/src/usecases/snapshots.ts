import type { SchoolCopy } from '../repositories/deviceData';
import { writtenOf } from './copy/edits';
import { entryOf, liveRecords, schoolOf, withEntries } from './copy/entries';
import { viewOpenSchool } from './views/openSchool';

/** Gives its own copy of the school to each locked version that has none, as those that the first release locked. */
export const withSnapshots = (copy: SchoolCopy): SchoolCopy => {
  const lacking = liveRecords(copy, 'version').filter(({ status, snapshot }) => status === 'locked' && !snapshot);
  const school = schoolOf(copy);
  if (!school || lacking.length === 0) return copy;
  const { data } = viewOpenSchool(copy, school);
  return withEntries(
    copy,
    lacking.map((version) => {
      const held = entryOf(copy, 'version', version.id)!;
      const record = { ...version, snapshot: { ...data, school: { name: school.name, ...version.week } } };
      const place = held.queued ? {} : { queued: 'upkeep' as const, base: writtenOf(held) };
      return { type: 'version', entry: { ...held, ...place, record } };
    }),
  );
};
