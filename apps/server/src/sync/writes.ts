import {
  ALLOWANCE_BYTES,
  type CallReply,
  limitOf,
  MAX_WRITE_BYTES,
  type SyncedType,
  type Write,
  type WriteResult,
  type WrittenRecord,
} from '@school-timetable/api';
import { findRepeats } from '@school-timetable/timetable';

import type { Entitlements } from '../billing/entitlements';
import { createPause, type Pause } from '../pause';
import { invalid, isRefusal, keepRefusal, orRefusal, type Refusal, refusal } from '../refusal';
import type { Clock } from '../time';
import type { CheckedWrite } from './decide';
import { createDraft, type Draft, type Stored } from './draft';
import type { History } from './history';
import { MOST_IDS, parseRecord } from './parseRecord';
import { bytesOf, type Home, type RecordTable, type Row } from './recordTable';
import { referencesOf } from './references';

export type Writes = {
  /** Gives the record as stored, in JSON. */
  put: (userId: string, type: SyncedType, fields: object) => Promise<string>;
  remove: (userId: string, deletion: Omit<Write, 'record'>) => Promise<void>;
  writeMany: (
    userId: string,
    call: { id: string; writes: Write[]; seen?: number },
  ) => Promise<CallReply<'writeRecords'>>;
};

/** A write, and the refusal of its record if that is invalid. */
type Entry = CheckedWrite & { fault?: Refusal };
type Call = { userId: string; schoolId: string | null; entries: Entry[]; seen?: number };

/** In one statement, which holds up the embedded database for some tens of milliseconds. */
const IDS_AT_ONCE = 5000;

/** One call cannot take such an account past the free allowance, even with its defaults filled in. */
const SMALL_ACCOUNT_BYTES = ALLOWANCE_BYTES.free - 1.5 * MAX_WRITE_BYTES;

const piecesOf = <Item>(items: Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) => items.slice(i * size, (i + 1) * size));

const checked = (write: Omit<Write, 'record'>, record: WrittenRecord | null): CheckedWrite => ({
  ...write,
  record,
  references: record ? referencesOf(write.type, record) : [],
});

/** A write with a base comes from a device that holds the whole record, so fields of a later release are kept. */
const checkedInSchool = async (write: Write, schoolId: string, now: number, pause: Pause): Promise<CheckedWrite> => {
  const { type, id, base, updatedAt = new Date(now).toISOString() } = write;
  if (type === 'school' && id !== schoolId) throw invalid('id', 'differs from the one in the path');
  if (!write.record) return checked(write, null);
  const { schoolId: _, ...sent } = write.record as { schoolId?: unknown };
  const record = await parseRecord(type, { ...sent, id, schoolId, updatedAt }, pause);
  return checked(write, base === undefined ? record : { ...sent, ...record });
};

/** The places of the writes that stand or fall together, in the order of each group's first. */
const groupsOf = (entries: Entry[]): number[][] => {
  const groups = new Map<string | number, number[]>();
  entries.forEach(({ group }, place) => groups.get(group ?? place)?.push(place) ?? groups.set(group ?? place, [place]));
  return [...groups.values()];
};

const applyGroup = (draft: Draft, group: Entry[]): (Row | Refusal)[] => {
  const undo = draft.mark();
  const outcomes = group.map((entry) => entry.fault ?? orRefusal(() => draft.apply(entry)));
  if (!outcomes.some(isRefusal)) return outcomes;
  undo();
  const fallen = refusal('groupRefused', 'Another write of its group was refused.');
  return outcomes.map((outcome) => (isRefusal(outcome) ? outcome : fallen));
};

const resultOf = (outcome: Row | Refusal): WriteResult =>
  isRefusal(outcome) ? { error: outcome.body } : { revision: outcome.revision, updatedAt: outcome.updatedAt };

const findReferenced = async (table: RecordTable, { userId, schoolId, entries }: Call): Promise<Home[]> => {
  const [typed, untyped] = [new Set<string>(), new Set<string>()];
  for (const { references } of entries) for (const { id, type } of references) (type ? typed : untyped).add(id);
  if (typed.size + untyped.size > MOST_IDS) {
    throw refusal('tooLarge', `The call points at over ${MOST_IDS} records.`, { field: 'body' });
  }
  const pause = createPause();
  const homes: Home[] = [];
  for (const ids of [typed, untyped]) {
    for (const piece of piecesOf([...ids], IDS_AT_ONCE)) {
      homes.push(
        ...(await (ids === typed ? table.findHomes(piece) : table.findHomesOutside(piece, userId, schoolId!))),
      );
      await pause();
    }
  }
  return homes;
};

type Needs = {
  table: RecordTable;
  history: History;
  entitlements: Entitlements;
  makeRoom: (bytes: number) => void;
  now: Clock;
};

/** A call reads what its writes touch, decides them in memory, and starts again if another write got in between. */
export const createWrites = ({ table, history, entitlements, makeRoom, now }: Needs): Writes => {
  const readAround = async (call: Call): Promise<Stored> => {
    const { userId, schoolId, entries } = call;
    const homes = await findReferenced(table, call);
    const { account, rows } = await table.read(userId, [
      ...entries.map(({ id }) => id),
      ...(schoolId ? [schoolId] : []),
    ]);
    const live = new Set(rows.flatMap(({ id, json }) => (json ? id : [])));
    const added = [...new Set(entries.flatMap(({ id, type, record }) => (record && !live.has(id) ? type : [])))];
    // Most calls come near no limit of any plan, and need not wait for the plan, or for a store.
    const isSmall = added.every((type) => limitOf(type, false) === Infinity) && account.bytesUsed < SMALL_ACCOUNT_BYTES;
    const standing = isSmall ? { hasProLimits: false, hasHadPro: false } : await entitlements.standingOf(userId);
    const limited = added.filter((type) => limitOf(type, standing.hasProLimits) < Infinity);
    const counts = limited.length > 0 ? await table.countLive(userId, schoolId!, limited) : undefined;
    return { account, standing, rows, homes, counts };
  };

  const run = async (call: Call): Promise<{ outcomes: (Row | Refusal)[]; revision: number }> => {
    const { schoolId, entries, seen } = call;
    const stored = await readAround(call);
    await history.checkSeen(stored.account, seen);

    const draft = createDraft(stored, schoolId, now());
    const pause = createPause();
    const outcomes: (Row | Refusal)[] = [];
    for (const places of groupsOf(entries)) {
      const group = places.map((place) => entries[place]!);
      applyGroup(draft, group).forEach((outcome, i) => (outcomes[places[i]!] = outcome));
      await pause();
    }

    const commit = draft.toCommit();
    const { rows } = commit;
    if (rows.length === 0) return { outcomes, revision: stored.account.revision };
    makeRoom(rows.reduce((bytes, row) => bytes + bytesOf(row), 0));
    const revision = await table.commit(commit);
    // The embedded database works on this thread, and a large reply is still to come.
    await pause();
    if (revision === undefined) return run(call);
    rows.forEach((row, i) => (row.revision = revision - rows.length + 1 + i));
    return { outcomes, revision };
  };

  const runOne = async (userId: string, schoolId: string | null, write: CheckedWrite): Promise<Row> => {
    const [outcome] = (await run({ userId, schoolId, entries: [write] })).outcomes;
    if (isRefusal(outcome)) throw outcome;
    return outcome!;
  };

  return {
    put: async (userId, type, fields) => {
      const record = await parseRecord(type, fields, createPause());
      const { id, updatedAt } = record;
      const schoolId = 'schoolId' in record ? record.schoolId : id;
      return (await runOne(userId, schoolId, checked({ type, id, updatedAt }, record))).json!;
    },

    remove: async (userId, deletion) => void (await runOne(userId, null, checked(deletion, null))),

    writeMany: async (userId, { id: schoolId, writes, seen }) => {
      const [repeat] = findRepeats(writes.map(({ id }) => id));
      if (repeat) throw invalid(`writes.${repeat.position}.id`, `repeats that of writes.${repeat.firstPosition}`);
      const pause = createPause();
      const entries: Entry[] = [];
      for (const write of writes) {
        const entry = await checkedInSchool(write, schoolId, now(), pause).catch(keepRefusal);
        entries.push(isRefusal(entry) ? { ...checked(write, null), fault: entry } : entry);
        await pause();
      }
      const { outcomes, revision } = await run({ userId, schoolId, entries, seen });
      return { now: new Date(now()).toISOString(), revision, results: outcomes.map(resultOf) };
    },
  };
};
