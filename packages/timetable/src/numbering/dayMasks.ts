import { MAX_PERIODS } from '../entities/week';
import { filled } from './slots';

const MASKS = 1 << MAX_PERIODS;

/** How many lessons a day mask holds. */
export const LESSONS_IN = filled(MASKS, 0);
/** The free periods before a day's last lesson, as a mask: a class's gaps. */
export const FREE_BEFORE_LAST = filled(MASKS, 0);
/** The free periods between a day's lessons, as a mask: a teacher's gaps, once unavailable cells are taken off. */
export const FREE_BETWEEN = filled(MASKS, 0);

for (let mask = 1; mask < MASKS; mask++) {
  LESSONS_IN[mask] = LESSONS_IN[mask >> 1]! + (mask & 1);
  FREE_BEFORE_LAST[mask] = (FREE_BEFORE_LAST[mask >> 1]! << 1) | (~mask & 1);
  FREE_BETWEEN[mask] = FREE_BEFORE_LAST[mask]! & -(mask & -mask);
}

/** How many periods come before a day's first lesson. The mask must not be empty. */
export const periodsBefore = (mask: number): number => 31 - Math.clz32(mask & -mask);

/** The periods of a day up to its last lesson, gaps included. */
export const spanOf = (mask: number): number => 32 - Math.clz32(mask);
