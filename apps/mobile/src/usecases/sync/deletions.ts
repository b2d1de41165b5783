import {
  COURSE_REFERENCES,
  groupBy,
  type Reference,
  referencesOf,
  type Requirement,
} from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { Deletion, Entry, SchoolCopy, Step, TypedEntry } from '../../repositories/deviceData';
import { withEdits } from '../copy/edits';
import { entryOf, liveRecord, withEntries } from '../copy/entries';
import { editOfStep, lostWork, withLostWork } from '../copy/lostWork';
import { differingParts, EXISTENCE, withParts } from '../copy/parts';
import { queuedEntries } from '../copy/queue';
import { credible, hasMovedOn, isLive, isLockedAgainst, isUsers, mergeRecord, unsentParts } from './mergeRecord';

// A deletion clashes with any edit to what it takes. The newer of the two stands whole, and the other is offered back.

/** What a pull brought, by id. */
export type Arrivals = ReadonlyMap<string, TypedEntry>;

const DELETIONS_REMEMBERED = 20;

const latestOf = (stamps: readonly string[]): string => stamps.reduce((a, b) => (a > b ? a : b), '');

const isUnsentDeletion = (entry: Entry | undefined): boolean => entry?.record === null && entry.queued !== undefined;

const partsSetAt = (entry: Entry, at: string): string[] =>
  unsentParts(entry).filter((part) => entry.edits![part]!.at === at);

/** Those that the first release queued, or that a restored server lost, are known only by their shared stamp. */
const unsentDeletions = (copy: SchoolCopy, arrivals: Arrivals): Deletion[] => {
  const known = new Set(copy.deletions.flatMap(({ before }) => before.map(({ entry }) => entry.id)));
  const others = queuedEntries(copy).filter(({ entry }) => !entry.record && !known.has(entry.id));
  const implied = [...groupBy(others, ({ entry }) => entry.updatedAt)].map(([at, deleted]) => ({
    at,
    before: deleted.flatMap(({ type, entry: { id, revision } }) => {
      const remote = arrivals.get(id)?.entry;
      return isLive(remote) ? [{ type, entry: { ...remote, revision } }] : [];
    }),
  }));
  return [...implied, ...copy.deletions];
};

/** The entry as it would be without the deletion. */
const takenBack = ({ type, entry: before }: TypedEntry, current: Entry, at: string, now: number): Entry => {
  if (!isLive(before) || !current.queued) return current;
  if (isLive(current)) {
    const parts = partsSetAt(current, at);
    const edits = Object.entries(current.edits ?? {}).flatMap(([part, stamp]) => {
      const kept = parts.includes(part) ? before.edits?.[part] : stamp;
      return kept ? [[part, kept]] : [];
    });
    return {
      ...current,
      record: withParts(type, current.record, before.record, parts),
      edits: Object.fromEntries(edits),
    };
  }
  const since = current.base && { ...current.base, id: current.id, revision: current.revision };
  return isLive(since) && hasMovedOn(before, since) ? mergeRecord(type, before, since, now).entry : before;
};

/** `seen` is what the user last had of the record. The device's own write, come back, is no edit. */
const isEditedSince = ({ type, entry: remote }: TypedEntry, held?: Entry, seen?: Entry): boolean => {
  if (!isLive(remote) || (held && !hasMovedOn(held, remote))) return false;
  return (
    !isLive(seen) || !isEqual(seen.edits, remote.edits) || differingParts(type, seen.record, remote.record).length > 0
  );
};

const settleOwnDeletion = (copy: SchoolCopy, deletion: Deletion, arrivals: Arrivals, now: number): SchoolCopy => {
  const { at, before } = deletion;
  const touched = before.map((each) => ({ ...each, current: entryOf(copy, each.type, each.entry.id)! }));
  const deleted = touched.filter(({ current }) => isUnsentDeletion(current));
  const isSchool = deleted.some(({ type }) => type === 'school');
  const seen = new Map(deleted.map(({ entry }) => [entry.id, copy.deletions.includes(deletion) ? entry : undefined]));
  const clashing = [...(isSchool ? arrivals.keys() : seen.keys())].flatMap((id) => {
    const arrival = arrivals.get(id);
    const held = arrival && entryOf(copy, arrival.type, id);
    return arrival && isEditedSince(arrival, held, seen.get(id) ?? held) ? [arrival.entry] : [];
  });
  const isLocked = deleted.some(
    ({ current }) => arrivals.has(current.id) && isLockedAgainst(current, arrivals.get(current.id)!.entry, now),
  );
  if (clashing.length === 0 && !isLocked) return copy;

  const redoing = touched.flatMap(({ type, current }): Step[] => {
    const parts = isUnsentDeletion(current) ? [EXISTENCE] : partsSetAt(current, at);
    return parts.length > 0 ? [{ type, id: current.id, record: current.record, parts }] : [];
  });

  if (!isLocked && at > latestOf(clashing.map(({ updatedAt }) => credible(updatedAt, now)))) {
    const had = new Map(before.map(({ entry }) => [entry.id, entry.record!]));
    const undoing = redoing.map((step): Step => {
      const [mine, theirs] = [had.get(step.id)!, step.record ? null : arrivals.get(step.id)?.entry.record];
      // Their parts stay on offer even if a third device brings the record back as it was before them.
      return theirs
        ? { ...step, record: theirs, parts: [EXISTENCE, ...differingParts(step.type, mine, theirs)] }
        : { ...step, record: mine };
    });
    return withLostWork(copy, [lostWork('overruled', undoing, at)]);
  }
  const undone = withEntries(
    copy,
    touched.map((each) => ({ type: each.type, entry: takenBack(each, each.current, at, now) })),
  );
  const deletions = copy.deletions.filter((each) => each !== deletion);
  const isTold = deleted.some(({ current }) => isUsers(current, EXISTENCE));
  return withLostWork({ ...undone, deletions }, isTold ? [lostWork('undeleted', redoing, at)] : []);
};

/** Takes back each unsent deletion of something that another device has since edited or locked. */
export const settleOwnDeletions = (copy: SchoolCopy, arrivals: Arrivals, now: number): SchoolCopy =>
  unsentDeletions(copy, arrivals).reduceRight((settled, each) => settleOwnDeletion(settled, each, arrivals, now), copy);

/** The steps that put back the links of each course which has lost or gained one of these records. */
const stepsToRelink = (before: SchoolCopy, arrivals: Arrivals, ids: ReadonlySet<string>): Step[] =>
  [...arrivals.values()].flatMap(({ type, entry: { id, record } }) => {
    const held = type === 'requirement' && record && liveRecord(before, type, id);
    if (!held) return [];
    const linksOf = (course: Requirement): Reference[] => referencesOf(course).filter((named) => ids.has(named.id));
    const [had, has] = [linksOf(held), linksOf(record as Requirement)];
    const types = new Set([...had, ...has].map((named) => named.type));
    const parts = Object.entries(COURSE_REFERENCES).flatMap(([field, named]) => (types.has(named) ? [field] : []));
    return had.length === has.length ? [] : [{ type, id, record: held, parts }];
  });

/** `after` has taken over the deletions that arrived. Each that overrode unsent work is undone, or offered back. */
export const settleTheirDeletions = (
  before: SchoolCopy,
  after: SchoolCopy,
  arrivals: Arrivals,
  now: number,
): SchoolCopy => {
  const taken = [...arrivals.values()].flatMap(({ type, entry: remote }) => {
    const held = entryOf(before, type, remote.id);
    return isLive(held) && !liveRecord(after, type, remote.id) ? [{ type, held, at: remote.updatedAt }] : [];
  });
  return [...groupBy(taken, ({ at }) => at)].reduce((copy, [at, members]) => {
    const isSchool = members.some(({ type }) => type === 'school');
    const unsent = (
      isSchool ? queuedEntries(before).map(({ entry }) => entry) : members.map(({ held }) => held)
    ).filter(({ queued }) => queued);
    const isOnlyHere = unsent.length > 0 || (isSchool && before.lost.length > 0);
    const steps = [
      ...members.map(({ type, held }) => ({
        type,
        id: held.id,
        record: held.record,
        parts: [EXISTENCE, ...unsentParts(held)],
      })),
      ...stepsToRelink(before, arrivals, new Set(members.map(({ held }) => held.id))),
    ];
    if (!isOnlyHere) return { ...copy, taken: [...(copy.taken ?? []), steps].slice(-DELETIONS_REMEMBERED) };
    const editedAt = latestOf(unsent.map(({ updatedAt }) => updatedAt));
    if (editedAt <= credible(at, now)) return withLostWork(copy, [lostWork('deleted', steps, at)]);
    const edits = steps
      .flatMap((step) => editOfStep(copy, step) ?? [])
      .map((edit) => ({ ...edit, unseen: [EXISTENCE] }));
    return withEdits(copy, edits, Date.parse(editedAt));
  }, after);
};

/** Tells of deletions made here and accepted, which a newer edit on another device has since undone. */
export const withUndoneDeletions = (before: SchoolCopy, after: SchoolCopy, arrivals: Arrivals): SchoolCopy => {
  const undone = [...arrivals.values()].flatMap(({ type, entry: { id, edits } }) => {
    const held = entryOf(before, type, id);
    const isOverruled =
      held?.record === null && held.own?.includes(EXISTENCE) && edits?.[EXISTENCE]?.over?.includes(held.updatedAt);
    return isOverruled && liveRecord(after, type, id)
      ? [{ at: held.updatedAt, step: { type, id, record: null, parts: [EXISTENCE] } }]
      : [];
  });
  const works = [...groupBy(undone, ({ at }) => at)].map(([at, members]) => {
    const steps = members.map(({ step }) => step);
    return lostWork(
      'undeleted',
      [...steps, ...stepsToRelink(before, arrivals, new Set(steps.map(({ id }) => id)))],
      at,
    );
  });
  return withLostWork(after, works);
};
