/** The work done so far. A step is about what it takes to price one link of a chain. */
export type Effort = { steps: number };

/** In steps: looking at a holder's week or at a block, choosing a move, lifting a block and putting it down again, and pricing one start. */
export const STEPS = { holder: 3, block: 0.5, choice: 1, move: 3, start: 0.25 };
