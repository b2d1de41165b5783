// A home is a time at which a lesson stood before the repair. Blocks of a kind are interchangeable, so a block is at
// home in any of its kind's.
import { type Compiled, filled, hasSlot, type Holder, type Kind, NONE, slotAt } from '../../compile';
import { lengthOf, type Lesson } from '../../entities';
import { type Block, createState, fitsAt, heldBy, holdersAt, type Mover, type State, waitingBlock } from '../../state';
import { eachInSlices, type Work } from '../../work';

const LESSONS_A_YIELD = 250;

export type Home = {
  kind: Kind;
  start: number;
  /** By course of the bundle: the place of its lesson in the list, or `NONE`. */
  places: number[];
  /** Null if the rooms that its lessons had will no longer do. */
  held: Holder[] | null;
  isManual: boolean;
};

/** By kind. */
export type Homes = Home[][];

export const homeAt = (homes: Homes, { kind }: Block, start: number): Home | undefined =>
  homes[kind.number]!.find((home) => home.start === start);

/** Whether a block at home, with these holders, has the rooms that it had, where it can. */
export const isAsItWas = (holders: Holder[], { held }: Home): boolean =>
  held === holders || held === null || held.every((holder, i) => holder === holders[i]);

export function* findHomes(school: Compiled, lessons: readonly Lesson[]): Work<Homes> {
  const lessonAt = (place: number): Lesson => lessons[place]!;
  const homes = school.kinds.map((): Home[] => []);
  yield* eachInSlices([...lessons.keys()], LESSONS_A_YIELD, (place) => {
    const lesson = lessons[place]!;
    const course = school.courseById.get(lesson.requirementId);
    const start = slotAt(school.slots, lesson);
    if (!course || start === NONE) return;
    const { bundle } = course;
    const part = bundle.courses.indexOf(course);
    for (const kind of bundle.kinds) {
      if (kind.length !== lengthOf(lesson) || !hasSlot(school.slots, kind.starts, start)) continue;
      const own = homes[kind.number]!;
      let home = own.find((other) => other.start === start);
      if (!home)
        own.push((home = { kind, start, places: filled(bundle.courses.length, NONE), held: null, isManual: false }));
      if (home.places[part] === NONE || lesson.manual) home.places[part] = place;
      home.isManual ||= lesson.manual;
      if (!home.places.includes(NONE)) home.held = heldBy(school, bundle, home.places.map(lessonAt));
    }
  });
  return homes;
}

/** Puts a waiting block in a home, in other rooms if need be, unless another block would have to move. */
export const moveIn = (state: State, { put }: Mover, block: Block, home: Home): boolean => {
  const isAsBefore = home.held !== null && fitsAt(state, block, home.start, home.held);
  const held = isAsBefore ? home.held : holdersAt(state, block, home.start);
  if (held === null || !(isAsBefore || fitsAt(state, block, home.start, held))) return false;
  put(block, home.start, held);
  return true;
};

/** A state with all blocks at home that can be. Those placed by hand come first, so they win a clash, and are pinned. */
export function* settle(school: Compiled, homes: Homes): Work<State> {
  const state = createState(school);
  const byRight: Home[][] = [[], [], [], []];
  for (const own of homes) for (const home of own) byRight[(home.isManual ? 0 : 2) + (home.held ? 0 : 1)]!.push(home);
  yield* eachInSlices(byRight.flat(), LESSONS_A_YIELD, (home) => {
    const block = waitingBlock(state, home.kind);
    if (block && moveIn(state, state, block, home)) block.isPinned = home.isManual;
  });
  return state;
}
