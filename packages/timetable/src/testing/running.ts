// Ways to run the engine with no screen to keep alive.
import { type Repair, repair } from '../editing';
import type { Lesson, SchoolData } from '../entities';
import { createGeneration, type Draft, type GenerationOptions } from '../generator';
import type { Work } from '../work';

/** A few seconds on an interpreter. */
const PIECES = { least: 5000, aCourse: 2 };

export const generate = (data: SchoolData, options: GenerationOptions): Draft => {
  const generation = createGeneration(data, options);
  while (!generation.advance().done);
  return generation.best();
};

/** Its limit is counted in pieces of work, so the result is the same on every machine. */
export function* repairUntimed(data: SchoolData, lessons: readonly Lesson[]): Work<Repair> {
  let pieces = 0;
  const most = PIECES.least + PIECES.aCourse * data.requirements.length;
  const work = repair(data, lessons, () => pieces / most);
  for (; ; pieces++) {
    const step = work.next();
    if (step.done) return step.value;
    yield;
  }
}
