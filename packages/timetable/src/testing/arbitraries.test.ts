import fc from 'fast-check';
import { expect, test } from 'vitest';

import { schoolDataSchema } from '../entities';
import { anySchools, perfectTimetables } from './arbitraries';
import { judge } from './checker';

test.each([false, true])('a perfect timetable scores 100 (tiny: %s)', { timeout: 60_000 }, (tiny) => {
  fc.assert(
    fc.property(perfectTimetables({ tiny }), ({ data, lessons }) => {
      expect(judge(data, lessons)).toMatchObject({ broken: [], score: 100 });
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('every school passes validation', { timeout: 60_000 }, () => {
  fc.assert(
    fc.property(anySchools(), (data) => {
      expect(schoolDataSchema.safeParse(data).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 200 },
  );
});
