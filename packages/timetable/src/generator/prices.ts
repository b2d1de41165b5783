import type { Compiled } from '../compile';
import type { Prices } from '../state';
import { DISCOMFORT_WEIGHTS, isDiscomfort, isLimit } from '../terms';
import { gapLoss, PERIOD_LOSS } from './loss';

/** More than any change can gain. */
const FORBIDDEN = 100_000_000;
/** Makes a period of lessons, or a gap, worth more than any gain in comfort. */
const LOSS_SCALE = 50;
const SMALL_ROOM = 20;

/** Prices at which a state costs its loss, times `scale`. */
export const lossPrices = (gap: number, scale: number): Prices => ({
  weights: (name) => (isLimit(name) ? FORBIDDEN : name === 'classGaps' ? scale * gap : 0),
  waiting: scale * PERIOD_LOSS,
  waitingFixed: FORBIDDEN / 10,
  smallRoom: 0,
});

/** The score first, and then comfort. */
export const comfortPrices = (school: Compiled): Prices => {
  const prices = lossPrices(gapLoss(school), LOSS_SCALE);
  const weights: Prices['weights'] = (name) => (isDiscomfort(name) ? DISCOMFORT_WEIGHTS[name] : prices.weights(name));
  return { ...prices, weights, smallRoom: SMALL_ROOM };
};
