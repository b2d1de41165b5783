/** Hears how much of a piece of work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** For a step that takes the whole from one share to another. */
export const partOf =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  (share) =>
    onProgress(from + (to - from) * share);
