import fc from 'fast-check';
import { expect, test } from 'vitest';

import { crampedSchools, impossibleSchools, leastShortfall } from '../testing';
import { finish } from '../work';
import { findGapsToAllow } from './gapsToAllow';

test.each([
  ['fixedTimeForcesGap', ['7A']],
  ['commonCourseTooLate', ['7A', '7B']],
  ['noRoomOfType', []],
])('in %s, gaps are to be allowed in %j', (name, classIds) => {
  expect(finish(findGapsToAllow(impossibleSchools()[name]))).toEqual(classIds);
});

test('exhaustive search confirms that allowing those gaps, and not none, completes the school', () => {
  let advised = 0;
  const confirm = (data) => {
    const allowGaps = finish(findGapsToAllow(data));
    if (allowGaps.length === 0) return;
    advised++;
    expect(leastShortfall(data, { allowGaps })).toBe(0);
    expect(leastShortfall(data, { allowGaps: false })).toBeGreaterThan(0);
  };
  fc.assert(fc.property(crampedSchools(), confirm), { seed: 1, numRuns: 100 });
  expect(advised).toBeGreaterThan(5);
}, 120_000);
