/** Counts steps, and says when about a millisecond's worth has been spent. */
export type Pace = (steps: number) => boolean;

const STEPS_A_YIELD = 8000;

export const createPace = (): Pace => {
  let spent = 0;
  return (steps) => {
    spent += steps;
    if (spent < STEPS_A_YIELD) return false;
    spent = 0;
    return true;
  };
};
