import { SYNCED_TYPES } from '@school-timetable/api';
import { cachedByIdentity } from '@school-timetable/timetable';

import type { Entries, SchoolCopy } from '../../repositories/deviceData';
import type { TypedEntry } from './entries';

const queuedAmong = cachedByIdentity((entries: Entries) => [...entries.values()].filter((entry) => entry.queued));

/** What the server has yet to accept, refused records included. The school's own record comes first. */
export const queuedEntries = cachedByIdentity((copy: SchoolCopy): TypedEntry[] =>
  SYNCED_TYPES.flatMap((type) => queuedAmong(copy.entries[type]).map((entry) => ({ type, entry }))),
);

/** What is to be sent. The records of a school that is being deleted wait, in case the deletion loses. */
export const queueOf = (copy: SchoolCopy): TypedEntry[] =>
  copy.entries.school.get(copy.id)?.record === null
    ? queuedEntries(copy).filter(({ type }) => type === 'school')
    : queuedEntries(copy);
