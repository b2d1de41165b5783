import type { Work } from '@school-timetable/timetable';

import type { Pacer } from '../repositories/pacer';

const SLICE_MS = 8;

/** Runs the first slice at once. It resolves to nothing if `isWanted` turns false on the way. */
export const runInSlices = async <Result>(
  work: Work<Result>,
  pacer: Pacer,
  isWanted: () => boolean,
): Promise<Result | undefined> => {
  while (isWanted()) {
    const end = performance.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < end);
    await pacer.nextTurn();
  }
  return undefined;
};
