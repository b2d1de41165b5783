// A day mask has one bit for each period of a day, lunch included, with period 1 in bit 0.
import { MAX_PERIODS } from '../entities/week';

export const NONE = -1;

export const filled = <Value>(length: number, value: Value): Value[] => new Array<Value>(length).fill(value);

/** How many bits a mask has set. */
export const COUNT = filled(1 << MAX_PERIODS, 0);
for (let mask = 1; mask < COUNT.length; mask++) COUNT[mask] = COUNT[mask >> 1]! + (mask & 1);

/** The place of the lowest bit, and of the highest. The mask must not be empty. */
export const firstOf = (mask: number): number => 31 - Math.clz32(mask & -mask);
export const lastOf = (mask: number): number => 31 - Math.clz32(mask);

/** Every period up to the last one of the mask. */
export const UP_TO_LAST = filled(COUNT.length, 0);
for (let mask = 1; mask < COUNT.length; mask++) UP_TO_LAST[mask] = (UP_TO_LAST[mask >> 1]! << 1) | 1;

/** The free periods before a day's last lesson. */
export const freeBeforeLast = (busy: number): number => UP_TO_LAST[busy]! & ~busy;

/** The free periods between a day's lessons. */
export const freeBetween = (busy: number): number => UP_TO_LAST[busy]! & ~busy & -(busy & -busy);

export const countAll = (masks: readonly number[]): number => {
  let count = 0;
  for (let i = 0; i < masks.length; i++) count += COUNT[masks[i]!]!;
  return count;
};
