import type { Surroundings } from '../repositories/surroundings';

/** Runs work of the same name one at a time, within this tab or process. */
export const createTurnTaking = (): Surroundings['exclusively'] => {
  const lastInLine = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
    lastInLine.set(name, turn);
    return turn;
  };
};
