import { setTimeout as delay } from 'node:timers/promises';

const SLICE_MS = 20;
/** Another request needs several turns of the event loop, and more the longer it has been kept waiting. */
const RESTING_SHARE = 0.1;

/** Between the steps of a large call: awaiting the result lets other requests in whenever a slice of time has passed. */
export const createPause = (): (() => Promise<void>) => {
  let sliceStart = performance.now();
  return async () => {
    const busyMs = performance.now() - sliceStart;
    if (busyMs < SLICE_MS) return;
    await delay(busyMs * RESTING_SHARE);
    sliceStart = performance.now();
  };
};
