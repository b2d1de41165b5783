import { setImmediate } from 'node:timers/promises';

const PAUSE_EVERY_MS = 100;
const CLEAR_LINE = '\r\x1b[K';

/**
 * Calls `advance` until it says that it is done, or until Ctrl+C, and gives whether it was stopped. On a terminal,
 * `status` is shown meanwhile.
 */
export const drive = async (advance: () => boolean, status: () => string): Promise<boolean> => {
  const showStatus = (text: string): unknown => process.stderr.isTTY && process.stderr.write(CLEAR_LINE + text);
  let isStopped = false;
  // The listeners stay, so that a second signal cannot end the process before the result is written.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (isStopped = true));

  for (let pausedAt = performance.now(); !isStopped && !advance();) {
    if (performance.now() - pausedAt < PAUSE_EVERY_MS) continue;
    showStatus(status());
    await setImmediate();
    pausedAt = performance.now();
  }
  showStatus('');
  return isStopped;
};
