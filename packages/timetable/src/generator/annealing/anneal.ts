import type { Random } from '../../random';
import { restore, type Snapshot, snapshotOf, type State, type Tally } from '../../state';
import type { Work } from '../../work';
import { createAims, type Tolerance } from './aims';

const STEPS_A_YIELD = 300;
/** A better state is copied at most once in this many steps a block, so that copying never outweighs the search. */
const STEPS_A_COPY = 0.5;
const SAMPLES = 1024;
// Rounded, so that a last-digit difference between two engines' logarithms cannot change a timetable.
const SURPRISE = Array.from({ length: SAMPLES }, (_, i) => Math.round(-1000 * Math.log((i + 0.5) / SAMPLES)) / 1000);

type Cooling = {
  steps: number;
  hot: number;
  cold: number;
  eviction: Tolerance['eviction'];
  /** No state costs less. */
  floor: number;
  /** The search is at least this far on, from 0 to 1, whatever steps it has left. */
  hurry: () => number;
  onBetter?: (better: Snapshot) => void;
  onProgress?: (fraction: number) => void;
};

/** Anneals over swaps and forcing moves, and ends on the cheapest state that it met. */
export function* anneal(state: State, tally: Tally, random: Random, cooling: Cooling): Work<void> {
  const { school, blocks } = state;
  const { steps, hot, cold, floor } = cooling;
  const effort = { steps: 0 };
  let temperature = hot;
  const tolerance = { allowance: () => (temperature * SURPRISE[random(SAMPLES)]!) | 0, eviction: cooling.eviction };
  const { visitHolder, visitBlock } = createAims(state, tally, tolerance, effort, random);
  const holders = school.classes.concat(school.teachers);
  const visitCount = holders.length + blocks.length;
  let best!: Snapshot;
  let bestCost = Infinity;
  let copyDue = 0;

  const keep = (): void => {
    best = snapshotOf(state);
    bestCost = tally.cost;
    copyDue = effort.steps + STEPS_A_COPY * blocks.length;
    cooling.onBetter?.(best);
  };
  keep();

  for (let progress = 0, visit = 0; progress < 1 && bestCost > floor;) {
    temperature = cold + (hot - cold) * (1 - progress) * (1 - progress);
    for (const end = effort.steps + STEPS_A_YIELD; effort.steps < end && tally.cost > floor; visit++) {
      if (visit === visitCount) visit = 0;
      if (visit < holders.length) visitHolder(holders[visit]!);
      else visitBlock(blocks[visit - holders.length]!);
      if (tally.cost < bestCost && effort.steps >= copyDue) keep();
    }
    progress = Math.max(effort.steps / steps, cooling.hurry());
    if (tally.cost < bestCost && (progress >= 1 || tally.cost <= floor)) keep();
    cooling.onProgress?.(progress);
    yield;
  }
  restore(state, best, tally);
  yield;
}
