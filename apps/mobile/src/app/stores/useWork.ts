import type { Work } from '@school-timetable/timetable';
import { useEffect, useState } from 'react';

import { runInSlices } from '../../usecases/runInSlices';
import { useServices } from '../contexts/services';

type Start<Result> = () => Work<Result>;
type Outcome<Result> = { start: Start<Result> } & ({ result: Result | undefined } | { failure: unknown });

/** The result of long work, or undefined until it ends. A new `start` abandons the work of the one before. */
export const useWork = <Result>(start: Start<Result> | null): Result | undefined => {
  const { pacer } = useServices();
  const [outcome, setOutcome] = useState<Outcome<Result>>();
  const isDone = outcome?.start === start;
  useEffect(() => {
    if (!start || isDone) return;
    let isWanted = true;
    pacer
      .afterPaint()
      .then(() => runInSlices(start(), pacer, () => isWanted))
      .then(
        (result) => isWanted && setOutcome({ start, result }),
        (failure: unknown) => isWanted && setOutcome({ start, failure }),
      );
    return () => {
      isWanted = false;
    };
  }, [pacer, start, isDone]);

  if (outcome?.start !== start) return undefined;
  if ('failure' in outcome) throw outcome.failure;
  return outcome.result;
};
