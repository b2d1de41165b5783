import { judge, madeUpSchool } from '@school-timetable/timetable/testing';
import { expect, test } from 'vitest';

import { runGeneration } from './runGeneration';

const data = madeUpSchool({ classes: 6, seed: 2 });

/** Its clock ticks once a reading, so the work takes many slices on any machine. */
const start = (onProgress) => {
  let now = 0;
  const pacer = {
    nextTurn: async () => {},
    afterPaint: async () => {},
    inForeground: async () => {},
    foregroundClock: () => now++,
  };
  const run = runGeneration({ data, pinned: [], seed: 1, onProgress: (progress) => onProgress(progress, run) }, pacer);
  return run;
};

test('it tells its progress to the end, and gives a timetable with its report', async () => {
  const told = [];
  const { lessons, report } = await start((progress) => told.push(progress)).result;
  expect(told.map(({ done }) => done)).toEqual(told.map((_, i) => i === told.length - 1));
  expect(judge(data, lessons)).toMatchObject({ broken: [], score: 100 });
  expect(report.promiseHolds).toBe(true);
}, 60_000);

test('cancelling gives nothing, even when settling follows', async () => {
  const run = start((_, { cancel, settle }) => [cancel(), settle()]);
  expect(await run.result).toBeUndefined();
});

test('settling stops at once with a legal timetable', async () => {
  const told = [];
  const { lessons } = await start((progress, { settle }) => [told.push(progress), settle()]).result;
  expect(told).toMatchObject([{ done: false }]);
  expect(judge(data, lessons).broken).toEqual([]);
});
