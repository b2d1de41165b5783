import type { StoreApi } from 'zustand/vanilla';

import type { Surroundings } from '../../repositories/surroundings';
import type { AppState } from '../createDeviceStore';
import type { SyncOnce } from './createSync';

/** Lets a burst of edits go together. */
const AFTER_EDIT_MS = 300;
const PERIOD_MS = 30_000;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 60_000;

type Dependencies = { state: StoreApi<AppState>; syncOnce: SyncOnce; surroundings: Surroundings };

/** Syncs now, after edits, on waking and periodically, and backs off while that fails. Gives the function that stops it. */
export const keepSyncing = ({ state, syncOnce, surroundings }: Dependencies): (() => void) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isRunning = false;
  let isWantedAgain = false;
  let isStopped = false;

  const runIn = (delayMs: number): void => {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(run, delayMs);
  };

  const nextDelay = (): number => {
    if (isWantedAgain) return 0;
    // The random part keeps devices from all coming back to a restarted server at once.
    if (failures > 0) return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LAST_RETRY_MS) * (1 - Math.random() / 4);
    return state.getState().pending > 0 ? AFTER_EDIT_MS : PERIOD_MS;
  };

  const run = async (): Promise<void> => {
    isRunning = true;
    isWantedAgain = false;
    await syncOnce();
    isRunning = false;
    const { startup, syncPhase } = state.getState();
    failures = startup === 'ready' && syncPhase === 'idle' ? 0 : failures + 1;
    runIn(nextDelay());
  };

  const runNow = (): void => {
    failures = 0;
    if (isRunning) isWantedAgain = true;
    else runIn(0);
  };

  const stopWaking = surroundings.onWake(runNow);
  const stopWatching = state.subscribe(({ stored, pending, entitlement }, previous) => {
    const isNewSession = stored.profile.session?.token !== previous.stored.profile.session?.token;
    if (isNewSession || (entitlement.isPro && !previous.entitlement.isPro)) runNow();
    else if (pending > previous.pending && !isRunning && failures === 0) runIn(AFTER_EDIT_MS);
  });
  runNow();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopWaking();
    stopWatching();
  };
};
