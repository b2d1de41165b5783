import { ERROR_STATUS, type ErrorBody, type Write, type WriteResult } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import type { Entry, SchoolCopy } from '../../repositories/deviceData';
import { problemOf } from '../../repositories/problem';
import { writtenOf } from '../copy/edits';
import { entryOf, withEntries } from '../copy/entries';
import { tidied } from '../copy/lostWork';
import { batchesOf, type Outgoing } from './batches';
import { type Link, type ServerState, withReply } from './link';

type Reply = ServerState & { results: WriteResult[] };

const writeOf = ({ type, entry, group }: Outgoing): Write => {
  const { id, updatedAt, record, edits, revision: base, unlockedAt } = entry;
  return { type, id, updatedAt, record: record && { ...record, edits }, base, group, unlockedAt };
};

const isFinal = ({ code }: ErrorBody): boolean =>
  ![401, 409, 429].includes(ERROR_STATUS[code]) && ERROR_STATUS[code] < 500;

const send = async ({ call, read }: Link, id: string, batch: Outgoing[]): Promise<Reply> => {
  const { seen, heardAt } = read().settings;
  try {
    return await call('writeRecords', { id, writes: batch.map(writeOf), seen });
  } catch (error) {
    const problem = problemOf(error);
    if (problem.kind !== 'refused' || !isFinal(problem)) throw error;
    return { now: new Date(heardAt).toISOString(), revision: seen, results: batch.map(() => ({ error: problem })) };
  }
};

const hasCode = (result: WriteResult, ...codes: ErrorBody['code'][]): boolean =>
  'error' in result && codes.includes(result.error.code);

/** A record that was edited again while its write was under way stays queued. */
const settled = (local: Entry, sent: Entry, result: WriteResult): Entry => {
  const isUnchanged = isEqual(writtenOf(local), writtenOf(sent));
  if ('error' in result) {
    const { code, message, field, limit } = result.error;
    return isUnchanged && local.refusal?.code !== code ? { ...local, refusal: { code, message, field, limit } } : local;
  }
  const { revision, updatedAt } = result;
  const accepted = { ...writtenOf(sent), updatedAt };
  return isUnchanged ? { id: local.id, ...accepted, revision, own: local.own } : { ...local, base: accepted, revision };
};

const withResults = (copy: SchoolCopy, batch: Outgoing[], results: WriteResult[]): SchoolCopy | null => {
  const isMerging = results.some((result) => hasCode(result, 'movedOn'));
  const entries = batch.flatMap(({ type, entry: sent }, at) => {
    const [local, result] = [entryOf(copy, type, sent.id), results[at]!];
    if (!local || (isMerging && hasCode(result, 'movedOn', 'groupRefused'))) return [];
    return [{ type, entry: settled(local, sent, result) }];
  });
  return tidied(withEntries(copy, entries));
};

/** An accepted entry stays queued while storage is full, and need not be sent at every retry. */
const accepted = new WeakSet<Entry>();

/** Sends a school's queue. Gives whether the server has moved on, so that the school has to be merged again. */
export const pushSchool = async (link: Link, id: string, withRefused: boolean): Promise<boolean> => {
  const held = link.read().schools.get(id);
  let hasMovedOn = false;
  for (const batch of held ? batchesOf(held, withRefused) : []) {
    if (link.isStorageFull() && batch.every(({ entry }) => accepted.has(entry))) continue;
    const reply = await send(link, id, batch);
    batch.forEach(({ entry }, at) => 'revision' in reply.results[at]! && accepted.add(entry));
    hasMovedOn ||= reply.results.some((result) => hasCode(result, 'movedOn', 'schoolDeleted'));
    await link.keep((data) => {
      const copy = data.schools.get(id);
      return copy ? withReply(data, reply, id, withResults(copy, batch, reply.results)) : data;
    });
  }
  return hasMovedOn;
};
