import { describe, expect, it } from 'vitest';

import { precheck } from '../diagnosis';
import { schoolDataSchema } from '../entities';
import { inspect } from '../rules';
import { judge } from './checker';
import { madeUpSchool, madeUpTimetable } from './madeUpSchool';

const unavailableCells = (data) => data.teachers.flatMap((teacher) => teacher.unavailable).length;

describe('a made-up school', { timeout: 60_000 }, () => {
  it.each([1, 3, 6, 20].flatMap((classes) => [0, 0.4, 1].map((tightness) => ({ classes, tightness }))))(
    'is valid and has a perfect timetable with $classes classes at tightness $tightness',
    (options) => {
      const { data, lessons } = madeUpTimetable({ ...options, seed: options.classes });
      expect(schoolDataSchema.parse(data)).toEqual(data);
      expect(precheck(data)).toEqual([]);
      expect(judge(data, lessons)).toMatchObject({ broken: [], score: 100 });
    },
  );

  it.each([1, 6, 30, 300])('with the whole model and %i classes is valid, and has a perfect timetable', (classes) => {
    const { data, lessons } = madeUpTimetable({ classes, seed: 1, wholeModel: true });
    expect(schoolDataSchema.parse(data)).toEqual(data);
    expect((classes > 30 ? inspect : judge)(data, lessons).score).toBe(100);
  });

  it('is still so with 1,000 classes', () => {
    const { data, lessons } = madeUpTimetable({ classes: 1000, seed: 1 });
    expect(schoolDataSchema.parse(data).classes).toHaveLength(1000);
    expect(inspect(data, lessons).score).toBe(100);
  });

  it('follows from its seed', () => {
    expect(madeUpSchool({ classes: 6, seed: 1 })).toEqual(madeUpSchool({ classes: 6, seed: 1 }));
    expect(madeUpSchool({ classes: 6, seed: 1 })).not.toEqual(madeUpSchool({ classes: 6, seed: 2 }));
  });

  it('fits the free limits with 6 classes', () => {
    for (let seed = 0; seed < 50; seed++) {
      const { teachers, subjects, rooms } = madeUpSchool({ classes: 6, seed });
      expect(teachers.length).toBeLessThanOrEqual(10);
      expect(subjects.length).toBeLessThanOrEqual(12);
      expect(rooms.length).toBeLessThanOrEqual(6);
    }
  });

  it('leaves less slack when it is tighter', () => {
    const [loose, tight] = [0, 1].map((tightness) => madeUpTimetable({ classes: 12, seed: 1, tightness }));
    expect(tight.lessons.length).toBeGreaterThan(loose.lessons.length);
    expect(unavailableCells(tight.data)).toBeGreaterThan(unavailableCells(loose.data));
  });
});
