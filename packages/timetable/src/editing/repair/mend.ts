import { filled, NONE } from '../../numbering/slots';
import type { Work } from '../../work';
import { gapDebt } from '../search/gaps';
import { type Effort, type Quest, searchChains } from '../search/searchChains';
import { takeSteps } from '../search/workbench';
import type { Site } from './site';

const P = (globalThis as any).P ?? {};
type Tactic = Pick<Quest, 'weights' | 'steps' | 'maxMoves'>;

const TACTICS: Tactic[] = P.tactics ?? [
  { weights: { made: 1, needed: 3, stray: 2 }, steps: 3_000, maxMoves: 12 },
  { weights: { made: 1, needed: 6, stray: 1 }, steps: 10_000, maxMoves: 40 },
  { weights: { made: 0, needed: 6, stray: 1 }, steps: 30_000, maxMoves: 100 },
];

export type Mender = {
  debts: number[];
  mend: () => Work<void>;
  bringHome: () => Work<void>;
};

export const createMender = (site: Site, effort: Effort): Mender => {
  const { bench } = site;
  const { school, requirementOf, slotOf, home, everyClass } = bench;
  const { count } = school.slots;
  const tolerated = filled(bench.classDays.length, 0);
  const debts = everyClass.map((schoolClass) => gapDebt(bench, schoolClass, tolerated));
  const classesOf = (lesson: number): number[] => {
    const own = school.classOf[requirementOf[lesson]!]!;
    return own === NONE ? everyClass : [own];
  };

  function* tryQuest(quest: Omit<Quest, 'tolerated' | 'wanted'>): Work<boolean> {
    const [chain] = yield* searchChains(bench, { ...quest, tolerated, wanted: 1 }, effort);
    if (!chain) return false;
    takeSteps(bench, chain.steps);
    for (const { lesson } of chain.steps) {
      for (const schoolClass of classesOf(lesson)) debts[schoolClass] = gapDebt(bench, schoolClass, tolerated);
    }
    return true;
  }

  function* place(lesson: number, tactic: Tactic): Work<boolean> {
    const allowedDebt = debts.slice();
    const indebted = classesOf(lesson).filter((schoolClass) => {
      if (debts[schoolClass] === 0) return false;
      const waiting = site.waiting.filter((each) => classesOf(each).includes(schoolClass)).length;
      return debts[schoolClass]! >= waiting;
    });
    for (const schoolClass of indebted) allowedDebt[schoolClass]!--;
    return yield* tryQuest({ wishes: [{ lesson }], indebted, allowedDebt, maxStrays: Infinity, ...tactic });
  }

  function* closeGap(schoolClass: number, tactic: Tactic): Work<boolean> {
    const allowedDebt = debts.slice();
    allowedDebt[schoolClass]!--;
    return yield* tryQuest({ wishes: [], indebted: [schoolClass], allowedDebt, maxStrays: Infinity, ...tactic });
  }

  function* mend(): Work<void> {
    for (const tactic of TACTICS) {
      for (const lesson of site.waiting.slice()) {
        if (effort.left > 0 && (yield* place(lesson, tactic))) site.waiting.splice(site.waiting.indexOf(lesson), 1);
      }
      for (const schoolClass of everyClass) {
        const waiting = site.waiting.filter((each) => classesOf(each).includes(schoolClass)).length;
        while (debts[schoolClass]! > waiting && effort.left > 0 && (yield* closeGap(schoolClass, tactic)));
      }
    }
  }

  function* bringHome(): Work<void> {
    for (const steps of P.hs ?? [60, 300, 1500]) {
      for (let improved = true; improved;) {
        improved = false;
        for (let lesson = 0; lesson < slotOf.length && effort.left > 0; lesson++) {
          const row = requirementOf[lesson]! * count;
          if (slotOf[lesson] === NONE || home[row + slotOf[lesson]!]) continue;
          const wishes = [];
          for (let slot = 0; slot < count; slot++) if (home[row + slot]) wishes.push({ lesson, slot });
          if (wishes.length === 0) continue;
          const quest = { wishes, indebted: [], allowedDebt: debts, maxStrays: P.ms ?? 1, maxMoves: 20, steps };
          const weights = P.hw ?? { made: 1, needed: 3, stray: 3 };
          if (yield* tryQuest({ ...quest, weights, accept: (strays) => strays < 0 })) improved = true;
        }
      }
    }
  }

  return { debts, mend, bringHome };
};
