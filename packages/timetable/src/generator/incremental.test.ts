import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { numberSchool } from '../numbering/numberSchool';
import { createRandom } from '../random';
import { anySchools, judge, perfectTimetables } from '../testing';
import { finish } from '../work';
import { bunchingFloor } from './bunchingFloor';
import { CLASS_GAP_COST, tallyComfort } from './comfort';
import { trimDays, weighClassDays } from './dayWorth';
import { lessonsOf } from './lessonsOf';
import { placeLessons } from './placing';
import { lessonCountOf } from './plan';
import { createRotations } from './rotations';
import { createSwaps } from './swaps';
import { createTrades } from './trades';
import { measureWorkload } from './workload';

const placed = (data, seed) => {
  const school = numberSchool(data);
  const random = createRandom(seed);
  const run = { school, random, workload: measureWorkload(school, []), evictions: [], hurry: () => -1 };
  const hooks = {
    report: () => {},
    *shouldGiveUp() {
      yield;
      return true;
    },
  };
  return { school, random, plan: finish(placeLessons(run, 0, hooks)) };
};

describe('figures kept move by move', { timeout: 120_000 }, () => {
  it('discomfort equals a recount after swaps and rotations', () => {
    let moved = 0;
    const property = fc.property(anySchools(), fc.nat(), (data, seed) => {
      const { school, random, plan } = placed(data, seed);
      const comfort = finish(tallyComfort(plan));
      const moves = [createSwaps(plan, comfort, random).trySwap, createRotations(plan, comfort, random).tryRotation];
      const { count } = school.slots;
      for (let i = 0; i < 400 && data.classes.length > 0; i++) {
        const cell = random(data.classes.length * count);
        if (plan.grid[cell] >= 0 && moves[i % 2](plan.grid[cell], cell % count, random(count), random(1500))) moved++;
      }
      const verdict = judge(data, lessonsOf(plan));
      expect(verdict).toMatchObject({ broken: [], placed: lessonCountOf(plan) });
      expect(comfort.cost).toBe(verdict.discomfort + CLASS_GAP_COST * verdict.classGaps);
      expect(comfort).toEqual(finish(tallyComfort(plan)));
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
    expect(moved).toBeGreaterThan(1000);
  });

  it('worth equals the score of the trimmed timetable after trades', () => {
    const property = fc.property(anySchools(), fc.nat(), (data, seed) => {
      const { school, random, plan } = placed(data, seed);
      fc.pre(school.requiredHours > 0 && data.classes.length > 0);
      const { attempt } = createTrades(plan, finish(weighClassDays(plan)), random);
      let worth;
      for (let i = 0; i < 300; i++) worth = attempt(random(300));
      expect(finish(trimDays(plan))).toBe(worth);
      const verdict = judge(data, lessonsOf(plan));
      expect(verdict).toMatchObject({ broken: [], placed: lessonCountOf(plan) });
      expect(verdict.points * school.requiredHours).toBeCloseTo(worth);
    });
    fc.assert(property, { seed: 2, numRuns: 150 });
  });

  it('the floor is never above the bunching of a complete timetable', () => {
    const property = fc.property(perfectTimetables(), ({ data, lessons }) => {
      expect(finish(bunchingFloor(numberSchool(data)))).toBeLessThanOrEqual(3 * judge(data, lessons).bunching);
    });
    fc.assert(property, { seed: 3, numRuns: 150 });
  });
});
