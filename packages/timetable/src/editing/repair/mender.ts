import { filled, NONE } from '../../numbering/slots';
import type { Work } from '../../work';
import type { Wish } from '../search/branches';
import { gapDebt } from '../search/gaps';
import { type Chain, type Effort, type Quest, searchChains } from '../search/searchChains';
import { classesOf, takeSteps } from '../search/workbench';
import { awkwardnessOf } from './awkwardness';
import { hasTimeFor, LESSONS_A_SLICE, type Site } from './site';

export type Tactic = Pick<Quest, 'weights' | 'steps' | 'maxMoves' | 'roams'>;

/** From short chains, looked for everywhere, to long ones that will do. */
export const TACTICS = {
  quick: { weights: { made: 1, needed: 3, stray: 2 }, steps: 300, maxMoves: 12 },
  near: { weights: { made: 1, needed: 3, stray: 2 }, steps: 3_000, maxMoves: 12 },
  far: { weights: { made: 1, needed: 3, stray: 1 }, steps: 10_000, maxMoves: 40, roams: true },
  farthest: { weights: { made: 1, needed: 12, stray: 0 }, steps: 40_000, maxMoves: 100, roams: true },
} satisfies Record<string, Tactic>;

const RIVALS = { wanted: 7, steps: 120 };
const HOMECOMING = { weights: { made: 1, needed: 8, stray: 2 }, maxMoves: 40, maxStrays: 4, roams: true };
/** For one lesson, in each round. The cheap gains come first, so that they are not lost when effort runs out. */
const HOMECOMING_STEPS = [100, 500, 2_500];
/** A round this thorough that gains nothing is the last. */
const THOROUGH_STEPS = 500;

/** Each of these applies chains one at a time, and none leaves a class further from having no gap. */
export type Mender = {
  /** Places the waiting lessons, and closes the gaps that they will not fill. */
  mend: (tactic: Tactic) => Work<void>;
  /** Closes even the gaps that a waiting lesson might have filled. */
  closeGaps: (tactic: Tactic) => Work<void>;
  /** Looks for chains that leave fewer lessons away from where they were. */
  bringHome: () => Work<void>;
  isComplete: () => boolean;
};

export const createMender = (site: Site, effort: Effort, shouldStop: () => boolean): Mender => {
  const { bench } = site;
  const { requirementOf, slotOf, home, everyClass } = bench;
  const slotCount = bench.school.slots.count;
  const tolerated = filled(bench.classDays.length, 0);
  const debts = everyClass.map((schoolClass) => gapDebt(bench, schoolClass, tolerated));
  const waitingIn = filled(debts.length, 0);
  for (const lesson of site.waiting) for (const schoolClass of classesOf(bench, lesson)) waitingIn[schoolClass]!++;

  const isSpent = (): boolean => effort.left <= 0 || shouldStop();

  const bestOf = (chains: Chain[]): Chain =>
    chains.length === 1
      ? chains[0]!
      : chains
          .map((chain) => ({ ...chain, awkwardness: awkwardnessOf(bench, chain.steps) }))
          .sort((a, b) => a.strays - b.strays || a.awkwardness - b.awkwardness)[0]!;

  /** The `indebted` classes have to come at least one step closer to having no gap. */
  function* tryChain(wishes: Wish[], indebted: number[], terms: Tactic & Partial<Quest>): Work<boolean> {
    if (isSpent()) return false;
    const allowedDebt = debts.slice();
    for (const schoolClass of indebted) allowedDebt[schoolClass]!--;
    const quest = {
      wishes,
      indebted,
      tolerated,
      allowedDebt,
      maxStrays: Infinity,
      wanted: 1,
      rivals: RIVALS,
      ...terms,
    };
    const chains = yield* searchChains(bench, quest, effort);
    if (chains.length === 0) return false;
    const { steps } = bestOf(chains);
    takeSteps(bench, steps);
    for (const { lesson } of steps) {
      for (const schoolClass of classesOf(bench, lesson)) debts[schoolClass] = gapDebt(bench, schoolClass, tolerated);
    }
    return true;
  }

  function* placeWaiting(tactic: Tactic): Work<void> {
    const stuck = new Set<number>();
    const stillWaiting: number[] = [];
    for (const lesson of site.waiting) {
      const classes = classesOf(bench, lesson);
      const indebted = classes.filter((schoolClass) => debts[schoolClass]! >= waitingIn[schoolClass]!);
      const isWorthTrying = !stuck.has(requirementOf[lesson]!) && hasTimeFor(bench, lesson);
      if (isWorthTrying && (yield* tryChain([{ lesson }], indebted, tactic))) {
        for (const schoolClass of classes) waitingIn[schoolClass]!--;
      } else {
        stuck.add(requirementOf[lesson]!);
        stillWaiting.push(lesson);
      }
    }
    site.waiting = stillWaiting;
  }

  function* closeGapsBeyond(spared: number[], tactic: Tactic): Work<void> {
    for (const schoolClass of everyClass) {
      while (debts[schoolClass]! > spared[schoolClass]! && (yield* tryChain([], [schoolClass], tactic)));
    }
  }

  function* bringEachHome(steps: number): Work<boolean> {
    const terms = { ...HOMECOMING, steps, maxFinalStrays: -1 };
    let hasGained = false;
    for (let lesson = 0; lesson < slotOf.length && effort.left > 0; lesson++) {
      if (lesson % LESSONS_A_SLICE === 0) yield;
      const row = requirementOf[lesson]! * slotCount;
      if (slotOf[lesson] === NONE || home[row + slotOf[lesson]!] === 1) continue;
      const wishes: Wish[] = [];
      for (let slot = 0; slot < slotCount; slot++) if (home[row + slot] === 1) wishes.push({ lesson, slot });
      if (wishes.length > 0 && (yield* tryChain(wishes, [], terms))) hasGained = true;
    }
    return hasGained;
  }

  return {
    *mend(tactic) {
      yield* placeWaiting(tactic);
      yield* closeGapsBeyond(waitingIn, tactic);
    },
    closeGaps: (tactic) => closeGapsBeyond(filled(debts.length, 0), tactic),
    *bringHome() {
      for (const steps of HOMECOMING_STEPS) {
        let gains = 0;
        while (yield* bringEachHome(steps)) gains++;
        if (gains === 0 && steps >= THOROUGH_STEPS) return;
      }
    },
    isComplete: () => site.waiting.length === 0 && debts.every((debt) => debt === 0),
  };
};
