import type { SyncedType } from '@school-timetable/api';

import { emptySchoolCopy, type LostWork, type SchoolCopy, type Step } from '../../repositories/deviceData';
import { type Edit, entryOf, liveRecord, withEntries } from './entries';
import { differingParts, EXISTENCE, withParts } from './parts';
import { isValidMix } from './validation';

/** The edit that takes a step, unless the record is already as the step would leave it. */
export const editOfStep = (copy: SchoolCopy, { type, id, record, parts }: Step): Edit | undefined => {
  const current = liveRecord(copy, type, id);
  if (!current || !record) return current === record ? undefined : { type, id, record };
  const differing = differingParts(type, current, record).filter((part) => parts.includes(part));
  if (differing.length === 0) return undefined;
  const mixed = withParts(type, current, record, differing);
  return { type, id, record: isValidMix(type, mixed) ? mixed : record };
};

/** What was deleted comes before what went with it. */
const rankOf = ({ type, parts }: Step): number => (!parts.includes(EXISTENCE) ? 2 : type === 'requirement' ? 1 : 0);

/** Its id is the same when one clash is met twice. */
export const lostWork = (kind: LostWork['kind'], steps: readonly Step[], stamp: string): LostWork => {
  const ordered = [...steps].sort((a, b) => rankOf(a) - rankOf(b));
  return { id: `${kind} ${ordered[0]!.id} ${stamp}`, kind, steps: ordered };
};

export const withLostWork = (copy: SchoolCopy, added: readonly LostWork[]): SchoolCopy => {
  if (added.length === 0) return copy;
  return { ...copy, lost: [...new Map([...copy.lost, ...added].map((work) => [work.id, work])).values()] };
};

/**
 * Forgets deletions that the server has, and lost work that stands again. A school that is deleted on the server too
 * goes, unless it is on offer.
 */
export const tidied = (copy: SchoolCopy): SchoolCopy | null => {
  const isUnsent = (type: SyncedType, id: string): boolean => {
    const entry = entryOf(copy, type, id);
    return entry?.record === null && entry.queued !== undefined;
  };
  const deletions = copy.deletions.filter(({ before }) => before.some(({ type, entry }) => isUnsent(type, entry.id)));
  const lost = copy.lost.filter(({ steps }) => steps.some((step) => editOfStep(copy, step)));
  const school = entryOf(copy, 'school', copy.id);
  if (school?.record === null && !school.queued && !lost.some(bringsSchoolBack)) {
    // The device that deleted it keeps that fact alone, to tell if it comes back and to repeat it to a restored server.
    return school.own?.includes(EXISTENCE)
      ? withEntries(emptySchoolCopy(copy.id), [{ type: 'school', entry: school }])
      : null;
  }
  if (deletions.length === copy.deletions.length && lost.length === copy.lost.length) return copy;
  return {
    ...copy,
    deletions: deletions.length < copy.deletions.length ? deletions : copy.deletions,
    lost: lost.length < copy.lost.length ? lost : copy.lost,
  };
};

export const bringsSchoolBack = ({ steps: [first] }: LostWork): boolean =>
  first!.type === 'school' && first!.record !== null && first!.parts.includes(EXISTENCE);
