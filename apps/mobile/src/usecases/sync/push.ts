import { type CallInput, changeSchema, ERROR_STATUS } from '@school-timetable/api';

import { type DeviceData, type Entry, userIdOf } from '../../repositories/deviceData';
import { failure, problemOf } from '../../repositories/problem';
import { type TypedEntry, withSchool } from '../copy/entries';
import { queueOf } from '../copy/queue';
import type { DeviceStore } from '../createDeviceStore';
import type { SignedInCall } from '../createSignedInCall';
import { type Outcome, withOutcomes } from './merge';

const WRITES_AT_ONCE = 6;
/** Answers are stored in groups. After a crash a group is sent again, which is harmless. */
const WRITES_A_GROUP = 250;

/** Deletions make room under the limits, and a school has to be there before its records. */
const STAGES: ((queued: TypedEntry) => boolean)[] = [
  ({ entry }) => entry.record === null,
  ({ type, entry }) => entry.record !== null && type === 'school',
  ({ type, entry }) => entry.record !== null && type !== 'school' && type !== 'version',
  ({ type, entry }) => entry.record !== null && type === 'version',
];

const outcomeOfFailure = (queued: TypedEntry, error: unknown): Outcome => {
  const problem = problemOf(error);
  if (problem.kind !== 'refused') throw error;
  const { kind, record, updatedAt, retryAfterSeconds, ...refusal } = problem;
  const status = ERROR_STATUS[refusal.code];
  if (status === 401 || status === 429 || status >= 500) throw error;
  if (status === 404 && queued.entry.record === null) return { ...queued, kind: 'accepted' };
  const standing = changeSchema.safeParse({ type: queued.type, id: queued.entry.id, updatedAt, record });
  return standing.success ? { ...queued, kind: 'superseded', by: standing.data } : { ...queued, kind, refusal };
};

/** An accepted entry stays queued while storage is full, and need not be sent at every retry. */
const accepted = new WeakSet<Entry>();

const send = async (call: SignedInCall, schoolId: string, queued: TypedEntry): Promise<Outcome> => {
  const { type, entry } = queued;
  const { id, updatedAt, record, unlockedAt } = entry;
  if (accepted.has(entry)) return { ...queued, kind: 'accepted' };
  try {
    if (record) await call('putRecord', { ...record, type, schoolId, updatedAt } as CallInput<'putRecord'>);
    else await call('deleteRecord', { type, id, updatedAt, unlockedAt });
    accepted.add(entry);
    return { ...queued, kind: 'accepted' };
  } catch (error) {
    return outcomeOfFailure(queued, error);
  }
};

/** Gives the answers that it got even when others fail. */
const sendGroup = async (
  call: SignedInCall,
  schoolId: string,
  group: TypedEntry[],
): Promise<{ outcomes: Outcome[]; errors: unknown[] }> => {
  const outcomes: Outcome[] = [];
  const errors: unknown[] = [];
  let next = 0;
  const sendInTurn = async (): Promise<void> => {
    while (next < group.length) outcomes.push(await send(call, schoolId, group[next++]!));
  };
  await Promise.all(Array.from({ length: WRITES_AT_ONCE }, () => sendInTurn().catch((error) => errors.push(error))));
  return { outcomes, errors };
};

type Request = {
  store: DeviceStore;
  call: SignedInCall;
  /** Refused records are passed over unless this says otherwise. */
  areRefusedDue: () => boolean;
  keep: (change: (data: DeviceData) => DeviceData) => Promise<void>;
};

/** Sends the queue, and hands what the answers change to `keep`. */
export const push = async ({ store, call, areRefusedDue, keep }: Request): Promise<void> => {
  const userId = userIdOf(store.state.getState().stored);
  for (const isInStage of STAGES) {
    const retryRefused = areRefusedDue();
    for (const copy of store.state.getState().stored.schools.values()) {
      const due = queueOf(copy).filter((queued) => isInStage(queued) && (retryRefused || !queued.entry.refusal));
      for (let start = 0; start < due.length; start += WRITES_A_GROUP) {
        const { outcomes, errors } = await sendGroup(call, copy.id, due.slice(start, start + WRITES_A_GROUP));
        await keep((data) => {
          if (userIdOf(data) !== userId) throw failure({ kind: 'missing' });
          const latest = data.schools.get(copy.id);
          return latest ? withSchool(data, copy.id, withOutcomes(latest, outcomes)) : data;
        });
        if (errors.length > 0) throw errors[0];
      }
    }
  }
};
