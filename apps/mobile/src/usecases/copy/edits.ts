import { stampAfter } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import type { Entry, PartStamps, SchoolCopy, Written } from '../../repositories/deviceData';
import { type Edit, entryOf, withEntries } from './entries';
import { differingParts, EXISTENCE } from './parts';

/** How far apart two clocks may be that are both right. */
export const CLOCK_SLACK_MS = 60_000;

/** Whether a wrong clock gave this stamp. */
export const isAhead = (stamp: string, now: number): boolean => Date.parse(stamp) > now + CLOCK_SLACK_MS;

export const writtenOf = ({ updatedAt, record, edits }: Written): Written => ({ updatedAt, record, edits });

/** One for all the edits of an action, by which other devices know what a deletion took with it. */
export const stampOfAction = (copy: SchoolCopy, edits: readonly Edit[], now: number): string => {
  let latest = '';
  for (const { type, id } of edits) {
    const replaced = entryOf(copy, type, id);
    if (replaced && replaced.updatedAt > latest && (replaced.queued === 'edit' || !isAhead(replaced.updatedAt, now))) {
      latest = replaced.updatedAt;
    }
  }
  return stampAfter(latest, now);
};

const REPLACED_EDITS_KEPT = 8;

export const partStamp = (at: string, ...replaced: (string[] | false | undefined)[]): PartStamps[string] => {
  const over = [...new Set(replaced.flatMap((stamps) => stamps || []))].slice(-REPLACED_EDITS_KEPT);
  return over.length > 0 ? { at, over } : { at };
};

const edited = (replaced: Entry | undefined, { type, id, record, unseen }: Edit, at: string): Entry => {
  if (!replaced) return { id, updatedAt: at, record, revision: 0, queued: 'edit' };
  const parts = replaced.record && record ? differingParts(type, replaced.record, record) : [EXISTENCE];
  const edits: PartStamps = { ...replaced.edits };
  for (const part of parts) {
    edits[part] = partStamp(at, edits[part]?.over, unseen?.includes(part) && edits[part] && [edits[part].at]);
  }
  return {
    id,
    updatedAt: at,
    record,
    edits,
    revision: replaced.revision,
    queued: replaced.queued === 'unstamped' ? 'unstamped' : 'edit',
    base: replaced.queued ? replaced.base : writtenOf(replaced),
    own: [...new Set([...(replaced.own ?? []), ...parts])],
    unlockedAt: !record && replaced.record && 'unlockedAt' in replaced.record ? replaced.record.unlockedAt : undefined,
  };
};

/** Stamps and queues each edit that changes something, or whose record the server has refused. */
export const withEdits = (copy: SchoolCopy, given: readonly Edit[], now: number): SchoolCopy => {
  const edits = given.filter(({ type, id, record }) => {
    const replaced = entryOf(copy, type, id);
    return replaced?.refusal || !isEqual(replaced?.record ?? null, record);
  });
  const at = stampOfAction(copy, edits, now);
  const after = withEntries(
    copy,
    edits.map((edit) => ({ type: edit.type, entry: edited(entryOf(copy, edit.type, edit.id), edit, at) })),
  );
  if (edits.every(({ record }) => record)) return after;
  const before = edits.flatMap(({ type, id }) => {
    const entry = entryOf(copy, type, id);
    return entry?.record ? [{ type, entry }] : [];
  });
  return { ...after, deletions: [...copy.deletions, { at, before }] };
};
