import { NONE } from '../../numbering/slots';
import type { Work } from '../../work';
import { createBranches, type Wish } from './branches';
import { gapDebt } from './gaps';
import { createTrail, type Link, linkAfter, stepsOf } from './trail';
import type { Step, Workbench } from './workbench';

/** Effort is counted in steps, never in time, so that a result is the same on every device. */
export type Effort = { left: number; sinceYield: number };

export type Quest = {
  /** A chain starts by granting one of these; with none, by closing a gap. */
  wishes: Wish[];
  /** The classes that have more gaps than they may before the first move. */
  indebted: number[];
  /** The gaps that may stay: as masks by class and day, and beyond those, as a debt by class. */
  tolerated: number[];
  allowedDebt: number[];
  maxMoves: number;
  /** How many more lessons may be away from home than before, along the way. */
  maxStrays: number;
  /** What a move made, a move still needed and a lesson away from home weigh. With 1, 1 and 0, the shortest come first. */
  weights: { made: number; needed: number; stray: number };
  /**
   * Tries a lesson in a slot only once for each distance from the goal, however it got there. That misses some short
   * chains, but reaches long ones.
   */
  roams?: boolean;
  /** The same as `maxStrays`, at the chain's end. */
  maxFinalStrays?: number;
  /** A class's cell that has to end up with a lesson in it. */
  mustFill?: { schoolClass: number; slot: number };
  /** How many chains to find, and in how many steps at most. */
  wanted: number;
  steps: number;
  /** Once those are found, how many more to look for that are as good as the last, and in how many steps at most. */
  rivals: { wanted: number; steps: number };
};

export type Chain = { steps: Step[]; strays: number };

const STEPS_PER_SLICE = 400;
const MOST_EVICTED_AT_ONCE = 8;
const DISTANCES = 64;
/** Keeps priorities above 0 when a chain brings lessons home. */
const PRIORITY_OFFSET = 40;

/**
 * Best-first search for chains of moves. A move evicts the lessons in its way, and the chain goes on until each of them
 * is put down and no class has more gaps than it may. The workbench is left as it was.
 */
export function* searchChains(bench: Workbench, quest: Quest, effort: Effort): Work<Chain[]> {
  const { tolerated, allowedDebt, maxMoves, maxStrays, maxFinalStrays = Infinity, mustFill, weights, rivals } = quest;
  const { requirementOf, slotOf, home, grid, everyClass } = bench;
  const { classOf, slots } = bench.school;
  const { root, goTo } = createTrail(bench);
  const queue: Link[][] = [];
  const seen = new Set<number>();
  const chains: Chain[] = [];
  let lowest = Infinity;
  let expanding = root;
  let spent = 0;

  const priorityOf = (moves: number, movesLeft: number, strays: number): number =>
    Math.max(0, PRIORITY_OFFSET + weights.made * moves + weights.needed * movesLeft + weights.stray * strays);

  const enqueue = (link: Link, priority: number): void => {
    (queue[priority] ??= []).push(link);
    if (priority < lowest) lowest = priority;
  };

  // A link is queued on a hopeful guess, and measured only if its turn comes.
  const branches = createBranches(bench, (lesson, slot, room, evicted) => {
    const { moves, lifted, movesLeft } = expanding;
    const guess = Math.max(movesLeft - 1, Math.max(0, lifted.length - 1) + evicted.length);
    const row = requirementOf[lesson]! * slots.count;
    let strays = expanding.strays - home[row + slot]! + (slotOf[lesson] === NONE ? 0 : home[row + slotOf[lesson]!]!);
    for (let i = 0; i < evicted.length; i++) strays += home[requirementOf[evicted[i]!]! * slots.count + slot]!;
    if (strays > maxStrays) return;
    enqueue(linkAfter(expanding, lesson, slot, room, evicted), priorityOf(moves + 1, guess, strays));
  });

  const liftedIn = ({ lifted }: Link, schoolClass: number): number => {
    let count = 0;
    for (let i = 0; i < lifted.length; i++) {
      const attending = classOf[requirementOf[lifted[i]!]!];
      if (attending === schoolClass || attending === NONE) count++;
    }
    return count;
  };

  const measure = (link: Link): void => {
    const { lifted, evicted } = link;
    let touched = link.parent!.indebted.slice();
    for (let i = -1; i < evicted.length && touched !== everyClass; i++) {
      const schoolClass = classOf[requirementOf[i < 0 ? link.lesson : evicted[i]!]!]!;
      if (schoolClass === NONE) touched = everyClass;
      else if (!touched.includes(schoolClass)) touched.push(schoolClass);
    }
    link.indebted = [];
    link.movesLeft = lifted.length;
    spent += touched.length >> 2;
    for (let i = 0; i < touched.length; i++) {
      const schoolClass = touched[i]!;
      const debt = gapDebt(bench, schoolClass, tolerated) - allowedDebt[schoolClass]!;
      if (debt <= 0) continue;
      link.indebted.push(schoolClass);
      // One move can pay twice: off the end of one day, and into a gap in another.
      link.movesLeft += Math.max(0, debt - liftedIn(link, schoolClass) + 1) >> 1;
    }
    if (mustFill && grid[mustFill.schoolClass * slots.count + mustFill.slot] === NONE) {
      if (link.movesLeft === 0) link.movesLeft = Infinity;
      else if (liftedIn(link, mustFill.schoolClass) === 0) link.movesLeft = Math.max(link.movesLeft, lifted.length + 1);
    }
  };

  const expand = (link: Link, wishes: Wish[]): void => {
    const limit = Math.min(MOST_EVICTED_AT_ONCE, maxMoves - link.moves - Math.max(1, link.lifted.length));
    expanding = link;
    for (const wish of wishes) branches.ofWish(wish, limit);
    if (wishes.length === 0) branches.ofGap(link.indebted[0]!, tolerated, limit);
    spent += (slots.count >> 2) * (wishes.length || 3);
  };

  const visit = (link: Link): void => {
    spent += goTo(link);
    if (link.movesLeft === NONE) {
      measure(link);
      if (link.moves + link.movesLeft > maxMoves) return;
      const priority = priorityOf(link.moves, link.movesLeft, link.strays);
      if (priority > lowest) return enqueue(link, priority);
    }
    const key =
      quest.roams && link.movesLeft > 0
        ? (requirementOf[link.lesson]! * slots.count + link.slot) * DISTANCES + link.movesLeft
        : link.hash;
    if (seen.has(key)) return;
    seen.add(key);
    if (link.movesLeft > 0)
      expand(link, link.lifted.length > 0 ? [{ lesson: link.lifted[link.lifted.length - 1]! }] : []);
    else if (link.strays <= maxFinalStrays) chains.push({ steps: stepsOf(link), strays: link.strays });
  };

  let sliceEnd = STEPS_PER_SLICE - effort.sinceYield;

  function* explore(wanted: number, budget: number, worstPriority: number): Work<void> {
    while (lowest < queue.length && lowest <= worstPriority && chains.length < wanted && spent < budget) {
      const link = queue[lowest]?.pop();
      if (link) visit(link);
      else lowest++;
      if (spent >= sliceEnd) {
        sliceEnd = spent + STEPS_PER_SLICE;
        yield;
      }
    }
  }

  root.indebted = quest.indebted;
  expand(root, quest.wishes);
  yield* explore(quest.wanted, Math.min(quest.steps, effort.left), Infinity);
  if (chains.length === quest.wanted) yield* explore(quest.wanted + rivals.wanted, spent + rivals.steps, lowest);
  goTo(root);
  // V8 holds on to an inner generator's variables until a full collection, and each minor one would copy these.
  queue.length = 0;
  seen.clear();
  effort.left -= spent;
  effort.sinceYield = STEPS_PER_SLICE - (sliceEnd - spent);
  return chains;
}
