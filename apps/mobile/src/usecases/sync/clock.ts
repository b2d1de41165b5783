import { type DeviceData, type Entry, type SchoolCopy, withSettings } from '../../repositories/deviceData';
import { CLOCK_SLACK_MS, isAhead } from '../copy/edits';
import { mapEntries, mapSchools } from '../copy/entries';
import { queuedEntries } from '../copy/queue';

/** A smaller change is the delay of a reply, and not worth a write. */
const LEAST_CORRECTION_MS = 2000;

/** The time by the server's clock as the device last heard it. A clock that is put back takes it no further back. */
export const serverTimeOf = ({ settings }: DeviceData, deviceTime: number): number =>
  Math.max(deviceTime + settings.clockOffsetMs, settings.heardAt + 1);

const restamped = (copy: SchoolCopy, corrected: (stamp: string) => string): SchoolCopy => {
  const restamp = (entry: Entry): Entry => {
    const { queued, updatedAt, record, edits = {}, base, unlockedAt } = entry;
    if (!queued || queued === 'upkeep') return entry;
    const parts = Object.entries(edits).map(([part, stamp]) => [
      part,
      stamp.at === base?.edits?.[part]?.at ? stamp : { ...stamp, at: corrected(stamp.at) },
    ]);
    const isUnlocked = record && 'unlockedAt' in record && record.unlockedAt === edits.lock?.at;
    return {
      ...entry,
      updatedAt: corrected(updatedAt),
      edits: entry.edits && Object.fromEntries(parts),
      record: isUnlocked ? { ...record, unlockedAt: corrected(record.unlockedAt!) } : record,
      unlockedAt: unlockedAt && corrected(unlockedAt),
    };
  };
  if (queuedEntries(copy).every(({ entry }) => corrected(entry.updatedAt) === entry.updatedAt)) return copy;
  const after = mapEntries(copy, restamp);
  return { ...after, deletions: after.deletions.map((deletion) => ({ ...deletion, at: corrected(deletion.at) })) };
};

/**
 * Takes the server's time. An unsent edit whose stamp cannot be trusted, because it lies ahead or the device's clock has
 * jumped ahead, gets the earliest time at which it can have been made, and so wins no clash.
 */
export const withServerTime = (data: DeviceData, now: number, deviceTime: number): DeviceData => {
  const { heardAt, clockOffsetMs } = data.settings;
  const offset = now - deviceTime;
  const hasJumpedAhead = offset < clockOffsetMs - CLOCK_SLACK_MS;
  const earliest = new Date(heardAt + 1).toISOString();
  const corrected = (stamp: string): string =>
    isAhead(stamp, now) || (hasJumpedAhead && stamp > earliest) ? earliest : stamp;
  const after = mapSchools(data, (copy) => restamped(copy, corrected));

  const hasNewStamps = [...after.schools.values()].some((copy) =>
    queuedEntries(copy).some(({ entry }) => !entry.refusal && entry.updatedAt >= earliest),
  );
  if (!hasNewStamps && Math.abs(offset - clockOffsetMs) < LEAST_CORRECTION_MS) return after;
  return withSettings(after, { heardAt: now, clockOffsetMs: offset });
};
