import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 20;

/** For the loops of a large call: awaiting the result lets other requests in whenever a slice of time has passed. */
export const createPause = (): (() => Promise<void>) => {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await nextTurn();
    sliceStart = performance.now();
  };
};
