/** A long computation that yields every millisecond or so, so that a phone can draw between slices of it. */
export type Work<Result> = Generator<void, Result, void>;

export const finish = <Result>(work: Work<Result>): Result => {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
};
