import { ALLOWANCE_BYTES, limitOf, type SyncedType } from '@school-timetable/api';

import type { Standing } from '../billing/entitlements';
import { refusal } from '../refusal';
import { type CheckedWrite, decide } from './decide';
import { ERASURE_DELAY } from './erasure';
import type { Account } from './history';
import { bytesOf, type Commit, type Counts, type Home, type Row } from './recordTable';

export type Stored = { account: Account; standing: Standing; rows: Row[]; homes: Home[]; counts?: Counts };

/** An account as one call's writes leave it, before anything is stored. */
export type Draft = {
  /** Gives the record's row after the write, whose revision is still to come, or throws the refusal. */
  apply: (write: CheckedWrite) => Row;
  /** Gives a function that takes back what is applied from now on. */
  mark: () => () => void;
  toCommit: () => Commit;
};

const checkCount = (type: SyncedType, count: number, { hasProLimits }: Standing): void => {
  const limit = limitOf(type, hasProLimits);
  if (count <= limit) return;
  throw hasProLimits
    ? refusal('versionLimit', `A school keeps at most ${limit} versions. Delete one first.`, { limit })
    : refusal('freeLimit', `The free plan's limit for the type ${type} is ${limit}.`, { limit });
};

const checkAllowance = (bytes: number, limit: number): void => {
  if (bytes <= limit) return;
  const message = `This account has used its ${limit / 1e6} MB. A deleted school counts until it is erased.`;
  throw refusal('allowanceUsed', message, { limit });
};

/** Each record may be written once. */
export const createDraft = (stored: Stored, schoolId: string | null, now: number): Draft => {
  const { account, standing } = stored;
  const userId = account.id;
  const before = new Map(stored.rows.map((row) => [row.id, row]));
  const homes = new Map(stored.homes.map((home) => [home.id, home]));
  const rows = new Map(before);
  const changed: Row[] = [];
  const allowance = ALLOWANCE_BYTES[standing.hasHadPro ? 'pro' : 'free'];
  let totals = { bytesUsed: account.bytesUsed, counts: stored.counts ?? {} };
  const setting = {
    userId,
    schoolId,
    now,
    rowOf: (id: string) => rows.get(id),
    homeOf: (id: string) => rows.get(id) ?? homes.get(id),
  };

  return {
    apply: (write) => {
      const { id, type } = write;
      const replaced = before.get(id);
      const decision = decide(write, setting);
      if (!decision) return replaced!;
      const eraseAt = type === 'school' && !decision.json ? (replaced?.eraseAt ?? new Date(now + ERASURE_DELAY)) : null;
      const row = { id, userId, type, ...decision, revision: 0, eraseAt };

      const added = Number(!!row.json) - Number(!!replaced?.json);
      const count = (totals.counts[type] ?? 0) + added;
      const bytesUsed = totals.bytesUsed + bytesOf(row) - bytesOf(replaced);
      if (added > 0) checkCount(type, count, standing);
      if (bytesUsed > totals.bytesUsed) checkAllowance(bytesUsed, allowance);
      totals = { bytesUsed, counts: { ...totals.counts, [type]: count } };
      rows.set(id, row);
      changed.push(row);
      return row;
    },
    mark: () => {
      const marked = { totals, length: changed.length };
      return () => {
        totals = marked.totals;
        for (const { id } of changed.splice(marked.length)) {
          if (before.has(id)) rows.set(id, before.get(id)!);
          else rows.delete(id);
        }
      };
    },
    toCommit: () => ({
      account,
      rows: changed,
      addedBytes: totals.bytesUsed - account.bytesUsed,
      allowance,
      wasCounted: !!stored.counts,
    }),
  };
};
