// A day mask has one bit for each period of a day, lunch included, with period 1 in bit 0.
import { MAX_PERIODS } from '../entities';

export const NONE = -1;
/** Above any limit. An interpreter would make a new number each time that it read `Infinity` from a field. */
export const UNLIMITED = 1 << 29;

export const filled = <Value>(length: number, value: Value): Value[] => new Array<Value>(length).fill(value);

const MASKS = 1 << MAX_PERIODS;

/** By mask: how many bits it has set, and the places of its lowest and its highest. */
export const COUNT = filled(MASKS, 0);
export const FIRST = filled(MASKS, NONE);
export const LAST = filled(MASKS, NONE);
/** By mask: every period up to its last. */
export const UP_TO_LAST = filled(MASKS, 0);

for (let mask = 1; mask < MASKS; mask++) {
  const rest = mask >> 1;
  COUNT[mask] = COUNT[rest]! + (mask & 1);
  FIRST[mask] = mask & 1 ? 0 : FIRST[rest]! + 1;
  LAST[mask] = LAST[rest]! + 1;
  UP_TO_LAST[mask] = (UP_TO_LAST[rest]! << 1) | 1;
}

/** The free periods before a day's last lesson. */
export const freeBeforeLast = (busy: number): number => UP_TO_LAST[busy]! & ~busy;

/** The free periods between a day's lessons. */
export const freeBetween = (busy: number): number => UP_TO_LAST[busy]! & ~busy & -(busy & -busy);

export const countAll = (masks: readonly number[]): number => masks.reduce((count, mask) => count + COUNT[mask]!, 0);

/** The first `count` of a day's periods. */
export const earliest = (periods: number, count: number): number => {
  let later = periods;
  for (let i = 0; i < count && later !== 0; i++) later &= later - 1;
  return periods & ~later;
};

/** The periods of `open` that come before the first of `mask`. */
export const before = (open: number, mask: number): number => open & ((mask & -mask) - 1);
