import { SYNCED_TYPES } from '@school-timetable/api';
import { cachedByIdentity } from '@school-timetable/timetable';

import type { Entries, SchoolCopy, TypedEntry } from '../../repositories/deviceData';
import { pickedFromEntries, schoolOf } from './entries';

const queuedAmong = pickedFromEntries((entry) => entry.queued && entry);
const refusedAmong = pickedFromEntries((entry) => entry.refusal);

/** What the server has yet to accept, refused records included. The school's own record comes first. */
export const queuedEntries = cachedByIdentity((copy: SchoolCopy): TypedEntry[] =>
  SYNCED_TYPES.flatMap((type) => queuedAmong(copy.entries[type]).map((entry) => ({ type, entry }))),
);

/** The records of a deleted school wait, in case it comes back. */
const typesToSend = (copy: SchoolCopy): typeof SYNCED_TYPES | ['school'] =>
  schoolOf(copy) ? SYNCED_TYPES : ['school'];

export const queueOf = (copy: SchoolCopy): TypedEntry[] =>
  queuedEntries(copy).filter(({ type }) => typesToSend(copy).some((each) => each === type));

export const countQueue = (copies: readonly SchoolCopy[]): { pending: number; refused: number } => {
  const lists = copies.flatMap((copy) => typesToSend(copy).map((type): Entries => copy.entries[type]));
  const count = (among: (entries: Entries) => unknown[]): number =>
    lists.reduce((sum, each) => sum + among(each).length, 0);
  return { pending: count(queuedAmong) - count(refusedAmong), refused: count(refusedAmong) };
};
