import { cachedByIdentity } from '../../cachedByIdentity';
import { type Holder, NONE } from '../../compile';
import { createAims } from '../../generator/annealing/aims';
import { createDescent } from '../../generator/descent';
import { gapsOf } from '../../generator/loss';
import type { Run } from '../../generator/run';
import { shuffle } from '../../random';
import { type Block, blocksOf, lastBlockOf, type Mover } from '../../state';
import type { Work } from '../../work';
import { type Homes, moveIn } from './homes';
import { homeBias, tallyUpheaval } from './upheaval';

/** In ejections: how long the search goes on while its gaps, waiting blocks and avoidable moves stay as many, and at all. */
const PATIENCE = { least: 800, aFault: 700, most: 8000 };
const MOST_STEPS = { least: 25_000, aBlock: 25 };
/** Swaps in one round: for a class with gaps, and to bring a block home. */
const SWAPS = { gaps: 10, homeward: 6 };
const CLASSES_A_YIELD = 3;
const NO_WORSE = { allowance: (): number => 0, eviction: 20 };
/** In powers of two: the blocks that one trial lifts, and how much longer than usual it may be for a higher score. */
const DOUBLINGS = { group: 6, length: 8 };

/** Raises the score, and then lowers the upheaval and the discomfort, by trials around the blocks that are unsettled. */
export function* mend(run: Run, homes: Homes, effort = 1): Work<void> {
  const { state, random, hurry } = run;
  const { school, blocks } = state;
  const { tally, unsettled } = yield* tallyUpheaval(state, homes);
  const descent = createDescent(run, tally, homeBias(run, homes));
  const aims = createAims(state, tally, NO_WORSE, { steps: 0 }, random);
  const blocksOfHolder = cachedByIdentity(({ bundles }: Holder) =>
    bundles.flatMap(({ kinds }) => kinds.flatMap((kind) => blocksOf(state, kind))),
  );

  /** The seed and the unsettled blocks that it is linked to through their holders, nearest first. */
  const gather = (seed: Block, most: number): Block[] => {
    const group = [seed];
    const seen = new Set<Holder>();
    for (let i = 0; i < group.length && group.length < most; i++) {
      for (const holder of group[i]!.kind.bundle.holders) {
        if (seen.has(holder) || group.length >= most) continue;
        seen.add(holder);
        const near = blocksOfHolder(holder).filter((other) => unsettled.has(other) && !group.includes(other));
        group.push(...shuffle(near, random));
      }
    }
    return group.slice(0, most);
  };

  const swapHomeward = (block: Block): void => {
    const own = homes[block.kind.number]!;
    for (let i = 0; i < SWAPS.homeward && own.length > 0 && block.start !== NONE && unsettled.has(block); i++) {
      aims.tryMove(block, own[random(own.length)]!.start);
    }
  };

  /** Sends a group back to the homes that are free, and places the rest afresh. A settled seed is to leave its home. */
  const trialAround = (seed: Block): Work<void> => {
    const leaver = unsettled.has(seed) ? null : seed;
    const group = gather(seed, 1 << random(DOUBLINGS.group + 1));
    // Half as many trials are twice as long, so each length gets the same effort.
    let most = 2 + 2 * group.length;
    if (leaver || seed.start === NONE) for (let i = 0; i < DOUBLINGS.length && random(2) === 0; i++) most *= 2;
    const shake = (mover: Mover): Block[] => {
      for (const block of group) if (block.start !== NONE) mover.lift(block);
      const goesHome = (block: Block): boolean =>
        shuffle(homes[block.kind.number]!.slice(), random).some((home) => moveIn(state, mover, block, home));
      return group.filter((block) => block === leaver || !goesHome(block));
    };
    return descent.trial(shake, most);
  };

  /** Placing a block for a holder that is busy in every open period only leaves out another. */
  const isCrowdedOut = ({ start, kind }: Block): boolean =>
    start === NONE &&
    kind.bundle.holders.some(({ open, dayRow }) => open.every((mask, day) => mask === state.busy[dayRow + day]));

  const homeless = school.kinds.reduce((sum, { number, count }) => sum + Math.max(0, count - homes[number]!.length), 0);
  const mostSteps = effort * Math.max(MOST_STEPS.least, MOST_STEPS.aBlock * blocks.length);
  const isOver = (): boolean => descent.steps > mostSteps || hurry() >= 0;
  let visits = 0;
  let gappy: Holder[] = [];
  for (let due = 0, lastFaults = NONE, cost = Infinity; ; descent.steps++) {
    if (tally.cost < cost) gappy = school.classes.filter((schoolClass) => gapsOf(state, schoolClass) > 0);
    cost = tally.cost;
    const seeds = [...unsettled].filter((block) => !isCrowdedOut(block));
    const waiting = seeds.filter(({ start }) => start === NONE).length;
    const faults = gappy.length + waiting + Math.max(0, seeds.length - homeless);
    if (faults !== lastFaults) due = descent.steps + Math.min(PATIENCE.most, PATIENCE.least + PATIENCE.aFault * faults);
    lastFaults = faults;
    if (seeds.length + gappy.length === 0 || descent.steps > due) return;

    for (const schoolClass of gappy) {
      if (isOver()) return;
      for (let i = 0; i < SWAPS.gaps; i++) aims.visitHolder(schoolClass);
      const last = lastBlockOf(state, schoolClass, random(school.slots.dayCount));
      if (last?.isPinned === false) seeds.push(last);
      if (++visits % CLASSES_A_YIELD === 0) yield;
    }
    for (const seed of shuffle(seeds, random)) {
      if (isOver()) return;
      swapHomeward(seed);
      yield* trialAround(seed);
    }
  }
}
