import type { SyncedType } from '@school-timetable/api';
import { cachedByIdentity, findRepeatedNames, referencesOf, type SchoolData } from '@school-timetable/timetable';

import type { Refusal, SchoolCopy } from '../../repositories/deviceData';
import { entryOf, liveRecord, liveRecords } from '../copy/entries';

export type RecordState = {
  /** Saved on the device, and waiting to be sent. */
  pending: boolean;
  refusal: Refusal | null;
  /** Another device gave a record of this type the same name. */
  nameClash: boolean;
  /** A requirement whose class, subject, teacher or room another device deleted. */
  dangling: boolean;
  /** A requirement whose hours, long lessons or fixed times no longer fit those of the courses that it runs with. */
  mismatched: boolean;
};

const clashingIds = cachedByIdentity(
  (records: readonly { id: string; name: string }[]) =>
    new Set(
      findRepeatedNames(records).flatMap(({ position, firstPosition }) => [
        records[position]!.id,
        records[firstPosition]!.id,
      ]),
    ),
);

const soundIds = cachedByIdentity(
  (requirements: SchoolData['requirements']) => new Set(requirements.map(({ id }) => id)),
);

/** `data` is that of the open school, and only requirements need it. */
export const recordStateOf = (type: SyncedType, id: string, copy?: SchoolCopy, data?: SchoolData): RecordState => {
  const entry = copy && entryOf(copy, type, id);
  const isLive = copy !== undefined && liveRecord(copy, type, id) !== null;
  const areSomeLeftOut =
    type === 'requirement' && copy && data && data.requirements.length < liveRecords(copy, type).length;
  const leftOut = areSomeLeftOut && !soundIds(data.requirements).has(id) && liveRecord(copy, type, id);
  const dangling = !!leftOut && referencesOf(leftOut).some((named) => !liveRecord(copy, named.type, named.id));
  return {
    pending: Boolean(entry?.queued && !entry.refusal),
    refusal: entry?.refusal ?? null,
    nameClash: isLive && type !== 'school' && type !== 'requirement' && clashingIds(liveRecords(copy, type)).has(id),
    dangling,
    mismatched: !!leftOut && !dangling,
  };
};
