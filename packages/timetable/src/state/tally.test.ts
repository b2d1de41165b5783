import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compile, NONE } from '../compile';
import { createRandom } from '../random';
import { DISCOMFORT_WEIGHTS } from '../terms';
import { judge, perfectTimetables } from '../testing';
import { finish } from '../work';
import { addLessons, createTally, createTrail, fitsAt, holdersAt, isOpenStart, loadLessons, snapshotOf } from '.';

const GAP = 1000;
const prices = { weights: (name) => DISCOMFORT_WEIGHTS[name] ?? GAP, waiting: 0, waitingFixed: 0, smallRoom: 0 };

const lessonsIn = ({ school, blocks }) =>
  blocks.flatMap((block) =>
    block.start === NONE ? [] : addLessons([], school, block, block.start, block.held, false),
  );

test(
  'random moves stay legal, keep the cost that is counted from scratch, and can be undone',
  { timeout: 60_000 },
  () => {
    const property = fc.property(perfectTimetables(), fc.nat(), ({ data, lessons }, seed) => {
      const random = createRandom(seed);
      const { state } = loadLessons(compile(data), lessons);
      const tally = finish(createTally(state, prices));
      const { discomfort } = judge(data, lessons);
      expect(tally.cost).toBe(discomfort);

      const before = snapshotOf(state);
      const trail = createTrail(tally);
      for (let i = 0; i < 5 * state.blocks.length; i++) {
        const block = state.blocks[random(state.blocks.length)];
        const start = random(state.school.slots.count);
        if (block.start !== NONE) trail.lift(block);
        const held = isOpenStart(state, block, start) && holdersAt(state, block, start);
        if (held && fitsAt(state, block, start, held)) trail.put(block, start, held);
      }
      expect(judge(data, lessonsIn(state)).broken).toEqual([]);
      expect(tally.cost).toBe(finish(createTally(state, prices)).cost);

      trail.undoTo(0);
      expect(snapshotOf(state)).toEqual(before);
      expect(tally.cost).toBe(discomfort);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  },
);
