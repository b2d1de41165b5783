import { setTimeout as delay } from 'node:timers/promises';

const SLICE_MS = 20;
/** Another request needs several turns of the event loop, and more the longer it has been kept waiting. */
const RESTING_SHARE = 0.1;

/** Awaited between the steps of a large call, it lets other requests in whenever a slice of time has passed. */
export type Pause = () => Promise<void>;

export const createPause = (): Pause => {
  let sliceStart = performance.now();
  return async () => {
    const busyMs = performance.now() - sliceStart;
    if (busyMs < SLICE_MS) return;
    await delay(busyMs * RESTING_SHARE);
    sliceStart = performance.now();
  };
};
