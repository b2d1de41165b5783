/** The work done so far. A step is about what it takes to price one link of a chain. */
export type Effort = { steps: number };

/** In steps: choosing a move, lifting a block and putting it down again, and pricing one start. */
export const STEPS = { choice: 1, move: 3, start: 0.25 };
