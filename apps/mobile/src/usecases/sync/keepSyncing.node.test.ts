import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { NO_DEVICE_DATA } from '../../repositories/deviceData';
import { keepSyncing } from './keepSyncing';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

const start = (outcome) => {
  const { entitlement } = NO_DEVICE_DATA.settings;
  const state = createStore(() => ({ startup: 'ready', stored: NO_DEVICE_DATA, entitlement, pending: 0 }));
  const run = { state, times: [], outcome };
  run.stop = keepSyncing({
    state,
    syncOnce: async () => {
      run.times.push(Date.now());
      state.setState({ syncPhase: run.outcome, ...(run.outcome === 'idle' && { pending: 0 }) });
    },
    surroundings: { onWake: (listener) => ((run.wake = listener), () => {}) },
  });
  return run;
};

test('syncs at the start, soon after edits, and periodically until it is stopped', async () => {
  const { state, times, stop } = start('idle');
  await vi.advanceTimersByTimeAsync(1000);
  state.setState({ pending: 1 });
  state.setState({ pending: 2 });
  await vi.advanceTimersByTimeAsync(40_000);
  stop();
  await vi.advanceTimersByTimeAsync(100_000);
  expect(times).toEqual([0, 1300, 31_300]);
});

test('backs off up to a minute while it fails, and tries at once on waking', async () => {
  const run = start('offline');
  await vi.advanceTimersByTimeAsync(300_000);
  run.times.slice(1).forEach((time, i) => {
    const longest = Math.min(1000 * 2 ** i, 60_000);
    expect(time - run.times[i]).toBeGreaterThanOrEqual(longest * 0.75 - 1);
    expect(time - run.times[i]).toBeLessThanOrEqual(longest);
  });
  expect(run.times.length).toBeGreaterThan(8);

  run.outcome = 'idle';
  run.wake();
  await vi.advanceTimersByTimeAsync(1);
  expect(run.state.getState().syncPhase).toBe('idle');
});
