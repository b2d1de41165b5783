import fc from 'fast-check';
import { expect, test } from 'vitest';

import { finish } from '../work';
import { createPace, findShortages } from './shortages';

const PLACES = [0, 1, 2, 3, 4];
const total = (numbers) => numbers.reduce((a, b) => a + b, 0);

const deficitOf = (claims, capacities) =>
  total(claims.map((claim) => claim.count)) -
  total(PLACES.map((place) => Math.min(capacities[place], claims.filter((it) => it.options.includes(place)).length)));

test('the shortages are the smallest set of claims with the largest deficit', () => {
  const claims = fc.array(fc.record({ count: fc.integer({ min: 1, max: 3 }), options: fc.subarray(PLACES) }), {
    maxLength: 8,
  });
  const capacities = fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(claims, capacities, (claims, capacities) => {
      const [worst] = Array.from({ length: 1 << claims.length }, (_, bits) => claims.filter((_, i) => (bits >> i) & 1))
        .map((subset) => ({ subset, deficit: deficitOf(subset, capacities) }))
        .sort((a, b) => b.deficit - a.deficit || a.subset.length - b.subset.length);
      const shortages = finish(findShortages(claims, (place) => capacities[place], createPace()));
      const named = shortages.flatMap((shortage) => shortage.claims);

      expect(named.map((claim) => claims.indexOf(claim)).sort()).toEqual(worst.subset.map((it) => claims.indexOf(it)));
      expect(total(shortages.map((shortage) => shortage.missing))).toBe(worst.deficit);
      for (const shortage of shortages) expect(deficitOf(shortage.claims, capacities)).toBe(shortage.missing);
    }),
    { seed: 1, numRuns: 1000 },
  );
}, 60_000);

test('groups that do not compete are told apart', () => {
  const claims = [[0], [1], [0], [1], [1], [0, 2]].map((options) => ({ count: 1, options }));
  const shortages = finish(findShortages(claims, () => 1, createPace()));
  expect(shortages.map((it) => [it.claims.map((claim) => claims.indexOf(claim)), it.missing])).toEqual([
    [[0, 2], 1],
    [[1, 3, 4], 2],
  ]);
});
