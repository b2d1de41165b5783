import { NONE } from '../compile';
import { bestPoints, precheck, proveAround, provedShortfall, searchProofs } from '../diagnosis';
import { restore, snapshotOf, type State } from '../state';
import type { Work } from '../work';
import { ATTEMPTS, ejectionSteps, stepsBeforeProof } from './effort';
import { placeBlocks } from './placing/placing';
import type { Bias } from './placing/pricing';
import { pullBackReach } from './placing/reach';
import { polish } from './polish';
import { keepIfBetter, type Run } from './run';
import { salvage } from './salvage';

/** The share of the progress bar for all attempts together. */
const ATTEMPTS_SHARE = 0.6;

/** No timetable with the state's pins loses less. */
export function* provedLoss({ school, blocks }: State): Work<number> {
  const pins = blocks
    .filter(({ isPinned, start, kind }) => isPinned && start !== NONE && !kind.fixedAt)
    .map(({ start, length, kind }) => ({
      ...school.slots.cells[start]!,
      length,
      requirementId: kind.bundle.courses[0]!.record.id,
    }));
  let proofs = yield* searchProofs(school.data);
  if (proofs.length === 0 && pins.length > 0) proofs = yield* proveAround(school, pins, []);
  const least = Math.round((100 - bestPoints(provedShortfall(proofs), school.requiredHours)) * school.requiredHours);
  return least || (precheck(school.data).length > 0 ? 1 : 0);
}

/**
 * Places and salvages, restarting while a higher score may be in reach. `bias` is for the first attempt. Gives the
 * progress made.
 */
export function* attemptBestScore(run: Run, bias?: Bias): Work<number> {
  const { state, hurry } = run;
  const { blocks } = state;
  const isOverreached = !pullBackReach(state);
  let isHopeless = isOverreached;
  let floor: number | undefined;
  let progress = 0;

  // Proofs cost more than most schools do to complete, so they wait until the search is stuck.
  function* askForProof(): Work<void> {
    floor ??= yield* provedLoss(state);
    isHopeless ||= floor > 0;
  }

  // With no proof, the last attempt goes on from where it stands, round after round, until the time is up.
  for (let round = 0; round < ATTEMPTS || !isHopeless; round++) {
    const report = (pass: 1 | 2 | 3, fraction: number): void =>
      run.report(pass, (progress = ATTEMPTS_SHARE * Math.min(1, (round + fraction) / ATTEMPTS)));
    const most = ejectionSteps(state, round);
    const goOn = function* (steps: number): Work<boolean> {
      report(2, steps / most / 2);
      if (steps < stepsBeforeProof(state)) return hurry() < 0;
      yield* askForProof();
      return !isHopeless && steps < most && hurry() < 0;
    };
    // Where no timetable is complete, only a restart that gained earns the last one.
    const before = round < ATTEMPTS - 2 ? Infinity : run.best!.loss;
    if (round >= ATTEMPTS) pullBackReach(state);
    else if (round > 0) for (const block of blocks) if (block.start !== NONE && !block.isPinned) state.lift(block);
    const placing = yield* placeBlocks(run, goOn, (pass) => report(pass, 0), round === 0 ? bias : undefined);
    if (placing === 'complete' && !isOverreached) {
      run.best = { snapshot: snapshotOf(state), loss: 0 };
      break;
    }

    isHopeless ||= placing === 'stranded';
    const unsalvaged = snapshotOf(state);
    keepIfBetter(run);
    yield;
    restore(state, unsalvaged, state);
    if (hurry() < 0) yield* askForProof();
    const plight = isHopeless ? 'hopeless' : round < ATTEMPTS - 1 ? 'stuck' : 'stubborn';
    yield* salvage(run, plight, floor ?? 0, (fraction) => report(3, (1 + fraction) / 2));
    if (run.best!.loss <= (floor ?? 0) || hurry() > 0 || (isHopeless && run.best!.loss >= before)) break;
  }
  return progress;
}

/** Ends with the best timetable in the state. One that is complete from the start is only polished. */
export function* runPasses(run: Run, stopAtFirst: boolean): Work<void> {
  const progress = yield* attemptBestScore(run);
  if (run.best!.loss > 0) restore(run.state, run.best!.snapshot, run.state);
  else if (stopAtFirst) return;
  yield* polish(run, (fraction) => run.report(3, progress + (1 - progress) * fraction));
}
