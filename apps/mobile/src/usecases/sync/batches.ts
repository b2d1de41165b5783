import { MAX_WRITES } from '@school-timetable/api';
import { groupBy } from '@school-timetable/timetable';

import type { SchoolCopy, TypedEntry } from '../../repositories/deviceData';
import { queueOf } from '../copy/queue';

/** About 0.4 MB. */
const RECORDS_A_CALL = 1000;

/** Writes of one group stand or fall together. */
export type Outgoing = TypedEntry & { group?: string };

const weightOf = (writes: readonly Outgoing[]): number =>
  writes.reduce((sum, { type, entry }) => sum + (type === 'version' && entry.record ? RECORDS_A_CALL : 1), 0);

/** The school has to be there before its records, and deletions make room under the limits. */
const stageOf = ({ type, entry }: Outgoing): number => (type === 'school' ? 0 : entry.record ? 2 : 1);

/** The queue as the calls that send it. Refused records are passed over unless `withRefused`. */
export const batchesOf = (copy: SchoolCopy, withRefused: boolean): Outgoing[][] => {
  const groupOf = new Map(
    copy.deletions.flatMap(({ before }, group) => before.map(({ entry }) => [entry.id, String(group)])),
  );
  const queue = queueOf(copy)
    .map(({ type, entry }): Outgoing => {
      const group = groupOf.get(entry.id) ?? (entry.record ? undefined : entry.updatedAt);
      return { type, entry, group: type === 'school' ? undefined : group };
    })
    .sort((a, b) => stageOf(a) - stageOf(b));

  const units = groupBy(queue, ({ group, entry }) => group ?? entry.id);
  const batches: Outgoing[][] = [];
  let room = 0;
  for (const unit of units.values()) {
    if (!withRefused && unit.every(({ entry }) => entry.refusal)) continue;
    for (let start = 0; start < unit.length; start += MAX_WRITES) {
      const writes = unit.slice(start, start + MAX_WRITES);
      if (weightOf(writes) > room) {
        batches.push([]);
        room = RECORDS_A_CALL;
      }
      batches.at(-1)!.push(...writes);
      room -= weightOf(writes);
    }
  }
  return batches;
};
