import type { Block, State } from '../state';

// Effort is counted in steps, never in time, so a seed gives the same timetable on every device that finishes in time.
// The figures keep a small school under two seconds, and the largest within the time limit, on an interpreter.

const SMALL_SCHOOL_CLASSES = 6;

const isSmall = ({ school }: State): boolean => school.classes.length <= SMALL_SCHOOL_CLASSES;

/** The steps that handling a block counts for: 1, and more for one of many holders. */
export const effortOf = ({ held }: Block): number => 1 + (held.length >> 3);

/** The first attempt, and three restarts. */
export const ATTEMPTS = 4;

/** Ejections before a search asks for a proof, which costs about as much. */
export const stepsBeforeProof = ({ blocks }: State): number => 4000 + blocks.length;

/** Ejections in one round of placing and salvaging. Each attempt is a round, and the last may have more. */
export const ejectionSteps = ({ blocks }: State, round: number): number => (20_000 + 6 * blocks.length) * (round + 1);

/** Why a timetable is salvaged: placing failed, it failed in every attempt, or a proof says that it must. */
export type Plight = 'stuck' | 'stubborn' | 'hopeless';

export const salvageSteps = (state: State, plight: Plight): number =>
  plight === 'stubborn' ? 1_500_000 : isSmall(state) ? 60_000 : plight === 'hopeless' ? 2_200_000 : 300_000;

const POLISH = { aBlock: 5000, small: 750_000, usual: 2_400_000, most: 11_000_000, mostABlock: 20_000 };

export const polishSteps = (state: State, isComplete: boolean): number => {
  const { length } = state.blocks;
  const bySize = isSmall(state) ? POLISH.small : Math.min(POLISH.most, Math.max(POLISH.usual, POLISH.aBlock * length));
  return Math.min(bySize, POLISH.mostABlock * length) / (isComplete ? 1 : 4);
};

/** The work that annealing has done so far. A step is about what it takes to price one link of a chain. */
export type Effort = { steps: number };

/** In steps: looking at a holder's week or at a block, choosing a move, lifting a block and putting it down again, and pricing one start. */
export const STEPS = { holder: 3, block: 0.5, choice: 1, move: 3, start: 0.25 };
