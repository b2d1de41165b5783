import { NONE } from '../../numbering/slots';
import type { Step, Workbench } from './workbench';

/** One step of a chain, after those of its parents. The fields from `undo` on are known once it has been entered. */
export type Link = Step & {
  parent: Link | null;
  moves: number;
  /** The lessons in the way, which are lifted to make room. */
  evicted: number[];
  /** Where the lessons that it lifts stood. */
  undo: Step[] | null;
  /** The lessons that the chain has lifted and not yet put down. */
  lifted: number[];
  /** How many more lessons are away from home than before the chain. A lifted lesson is away. */
  strays: number;
  /** The same for any two chains that give the same timetable. */
  hash: number;
  /** The classes that have more gaps than they may, and the fewest moves still needed; `NONE` until measured. */
  indebted: number[];
  movesLeft: number;
};

export type Trail = {
  root: Link;
  /** Puts the workbench in the state after a link. Gives the number of links that it crossed. */
  goTo: (link: Link) => number;
};

const NOTHING: number[] = [];

export const linkAfter = (
  parent: Link | null,
  lesson: number,
  slot: number,
  room: number,
  evicted: number[],
): Link => ({
  lesson,
  slot,
  room,
  parent,
  moves: parent === null ? 0 : parent.moves + 1,
  evicted,
  undo: null,
  lifted: NOTHING,
  strays: 0,
  hash: 0,
  indebted: NOTHING,
  movesLeft: NONE,
});

export const stepsOf = (link: Link): Step[] =>
  link.parent === null ? [] : [...stepsOf(link.parent), { lesson: link.lesson, slot: link.slot, room: link.room }];

const scramble = (key: number): number => {
  const mixed = Math.imul(key + 1, 0x9e3779b1);
  return Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >> 2;
};

export const createTrail = (bench: Workbench): Trail => {
  const { requirementOf, slotOf, roomOf, home, hasMoved, put, lift } = bench;
  const slotCount = bench.school.slots.count;
  const root = linkAfter(null, NONE, NONE, NONE, NOTHING);
  let current = root;

  const describe = (link: Link): Step[] => {
    const { lesson, evicted } = link;
    const parent = link.parent!;
    const target = requirementOf[lesson]! * slotCount + link.slot;
    const undo: Step[] = [];
    link.strays = parent.strays - home[target]!;
    link.hash = parent.hash ^ scramble(target);
    for (let i = slotOf[lesson] === NONE ? 0 : -1; i < evicted.length; i++) {
      const each = i < 0 ? lesson : evicted[i]!;
      const origin = requirementOf[each]! * slotCount + slotOf[each]!;
      undo.push({ lesson: each, slot: slotOf[each]!, room: roomOf[each]! });
      link.strays += home[origin]!;
      link.hash ^= scramble(~origin);
    }
    link.lifted = parent.lifted.filter((each) => each !== lesson).concat(evicted);
    return (link.undo = undo);
  };

  const enter = (link: Link): void => {
    const undo = link.undo ?? describe(link);
    for (let i = 0; i < undo.length; i++) lift(undo[i]!.lesson);
    put(link.lesson, link.slot, link.room);
    hasMoved[link.lesson] = true;
  };

  const leave = (link: Link): void => {
    const undo = link.undo!;
    lift(link.lesson);
    hasMoved[link.lesson] = false;
    for (let i = 0; i < undo.length; i++) put(undo[i]!.lesson, undo[i]!.slot, undo[i]!.room);
  };

  const goTo = (link: Link): number => {
    const ahead: Link[] = [];
    let crossed = 0;
    for (let fork = link; fork !== current; crossed++) {
      if (current.moves >= fork.moves) {
        leave(current);
        current = current.parent!;
      } else {
        ahead.push(fork);
        fork = fork.parent!;
      }
    }
    for (let i = ahead.length - 1; i >= 0; i--) enter(ahead[i]!);
    current = link;
    return crossed;
  };

  return { root, goTo };
};
