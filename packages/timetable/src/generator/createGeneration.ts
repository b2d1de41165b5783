import type { SchoolData } from '../entities';
import { type Generation, type GenerationOptions, type GenerationProgress, TIME_LIMIT_MS } from './generation';
import { createSearch } from './search';

/** Leaves room for the piece of work that is under way, so that a slice ends within 12 ms. */
const SLICE_MS = 4;

export const createGeneration = (data: SchoolData, options: GenerationOptions): Generation => {
  const { clock, limitMs = TIME_LIMIT_MS } = options;
  let start: number | undefined;
  let elapsed = 0;
  let outcome: GenerationProgress | undefined;
  const search = createSearch(data, { ...options, usedShare: () => elapsed / limitMs });

  const advance = (): GenerationProgress => {
    const sliceStart = clock();
    start ??= sliceStart;
    for (let now = sliceStart; !outcome && now - sliceStart < SLICE_MS; now = clock()) {
      elapsed = now - start;
      if (elapsed >= limitMs || search.work.next().done) outcome = search.outcome();
    }
    return outcome ?? search.progress();
  };

  return { advance, best: search.best };
};
