import type { Change } from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

import { emptySchoolCopy, withSettings } from '../../repositories/deviceData';
import { entryOf, withSchool } from '../copy/entries';
import { withServerTime } from './clock';
import { type Link, withReply } from './link';
import { withAbsences, withChanges } from './merge';

export const pullEntitlement = async ({ call, read, keep }: Link): Promise<void> => {
  const known = read().settings.entitlement;
  const entitlement = await call('readEntitlement', {});
  // A purchase that was verified meanwhile is newer than this reply.
  await keep((data) => (isEqual(data.settings.entitlement, known) ? withSettings(data, { entitlement }) : data));
};

/** Takes the server's time, and gives the ids of the schools to pull. */
export const listSchools = async ({ call, read, keep }: Link, clock: () => number): Promise<string[]> => {
  const { schools, deleted, now } = await call('listSchools', { seen: read().settings.seen });
  const deviceTime = clock();
  const listed = new Set([...deleted, ...schools].map(({ id }) => id));
  await keep((stored) =>
    [...stored.schools.values()].reduce(
      (data, { id }) =>
        listed.has(id)
          ? data
          : withSchool(
              data,
              id,
              withAbsences(data.schools.get(id)!, () => true),
            ),
      withServerTime(stored, Date.parse(now), deviceTime),
    ),
  );
  const isNews = ({ id, updatedAt }: (typeof deleted)[number]): boolean => {
    const copy = read().schools.get(id);
    const held = copy && entryOf(copy, 'school', id);
    return copy !== undefined && (held?.record !== null || held.queued !== undefined || held.updatedAt !== updatedAt);
  };
  return [...deleted.filter(isNews), ...schools].map(({ id }) => id);
};

/** All pages are stored at once, so that a version is never read without its requirements. */
export const pullSchool = async ({ call, read, keep }: Link, id: string, fromStart = false): Promise<void> => {
  const since = fromStart ? '' : (read().schools.get(id)?.cursor ?? '');
  const latest = new Map<string, Change>();
  let page = { cursor: since, more: true, revision: read().settings.seen, now: '' };
  while (page.more) {
    const { changes, ...rest } = await call('listChanges', { id, since: page.cursor, seen: page.revision });
    for (const change of changes) latest.set(change.id, change);
    page = rest;
  }
  const { cursor, now } = page;
  const isWhole = since === '' && Boolean(latest.get(id)?.record);
  await keep((data) => {
    const held = data.schools.get(id) ?? emptySchoolCopy(id);
    const known = isWhole ? withAbsences(held, (each) => !latest.has(each)) : held;
    const copy = withChanges(known, [...latest.values()], Date.parse(now));
    return withReply(data, page, id, copy && copy.cursor !== cursor ? { ...copy, cursor } : copy);
  });
};
