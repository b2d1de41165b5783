import { cachedByIdentity } from './cachedByIdentity';

/** A long computation that yields every millisecond or so, so that a phone can draw between slices of it. */
export type Work<Result> = Generator<void, Result, void>;

export const finish = <Result>(work: Work<Result>): Result => {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
};

/** `forEach`, which yields after every `size` items. */
export function* eachInSlices<Item>(items: readonly Item[], size: number, act: (item: Item) => unknown): Work<void> {
  for (let first = 0; first < items.length; first += size, yield) items.slice(first, first + size).forEach(act);
}

/** Does the work once for each object that it is given. Whoever asks next carries on where the last one stopped. */
export const sharedWork = <Key extends object, Result>(start: (key: Key) => Work<Result>): typeof start => {
  const runOf = cachedByIdentity((key: Key): { work: Work<Result>; last?: IteratorResult<void, Result> } => ({
    work: start(key),
  }));
  return function* (key) {
    const run = runOf(key);
    while (!run.last?.done) if (!(run.last = run.work.next()).done) yield;
    return run.last.value;
  };
};
