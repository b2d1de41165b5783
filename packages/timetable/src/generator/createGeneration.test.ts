import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { searchProofs } from '../diagnosis';
import { inspect } from '../rules';
import {
  anySchools,
  away,
  buildLesson,
  buildSchool,
  generate,
  judge,
  madeUpSchool,
  outdatedTimetables,
  perfectTimetables,
} from '../testing';
import { finish } from '../work';
import { createGeneration } from './createGeneration';

/** Each reading is `stepMs` later than the last, as on a device of a chosen speed. */
const ticking = (stepMs) => {
  let now = 0;
  return () => (now += stepMs);
};
const seeds = fc.nat(1000);
const school = madeUpSchool({ classes: 8, seed: 3, tightness: 0.9 });

describe('random schools', { timeout: 120_000 }, () => {
  it('never break a hard rule, wherever the run is stopped', () => {
    const property = fc.property(anySchools(), seeds, fc.nat(12), (data, seed, slices) => {
      const generation = createGeneration(data, { seed, clock: ticking(2) });
      for (let i = 0; i < slices; i++) generation.advance();
      expect(judge(data, generation.best().lessons).broken).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('end legal, with the count of lessons that was reported', () => {
    const property = fc.property(anySchools(), seeds, (data, seed) => {
      const generation = createGeneration(data, { seed, clock: ticking(5) });
      while (!generation.advance().done);
      const { placed, required } = generation.advance();
      expect(judge(data, generation.best().lessons)).toMatchObject({ broken: [], placed, required });
    });
    fc.assert(property, { seed: 2, numRuns: 60 });
  });

  it('score 100 when a perfect timetable exists, around any of its lessons that are pinned', () => {
    const property = fc.property(perfectTimetables(), seeds, fc.integer({ min: 2, max: 40 }), (known, seed, every) => {
      const pinned = known.lessons.filter(({ day, period }) => (7 * day + period) % every === 1);
      const { lessons } = generate(known.data, { seed, clock: () => 0, pinned, stopAtFirst: true });
      expect(lessons).toEqual(expect.arrayContaining(pinned.map((lesson) => ({ ...lesson, manual: true }))));
      expect(judge(known.data, lessons)).toMatchObject({ broken: [], score: 100 });
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  it('stay legal when the pinned lessons are out of date', () => {
    const property = fc.property(outdatedTimetables(), seeds, ({ data, lessons: pinned }, seed) => {
      expect(judge(data, generate(data, { seed, clock: ticking(50), pinned }).lessons).broken).toEqual([]);
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

describe('improving a timetable', { timeout: 120_000 }, () => {
  it('keeps its pins and its score, and adds no discomfort but to give a class a room that fits', () => {
    const property = fc.property(perfectTimetables(), seeds, ({ data, lessons }, seed) => {
      const from = lessons.map((lesson) => ({ ...lesson, manual: lesson.period === 2 }));
      const improved = generate(data, { seed, clock: ticking(40), from }).lessons;
      expect(improved).toEqual(expect.arrayContaining(from.filter(({ manual }) => manual)));
      expect(judge(data, improved)).toMatchObject({ broken: [], score: 100 });
      if (inspect(data, from).smallRooms.length > 0) return;
      expect(judge(data, improved).discomfort).toBeLessThanOrEqual(judge(data, from).discomfort);
    });
    fc.assert(property, { seed: 5, numRuns: 40 });
  });
});

describe('a generation', { timeout: 120_000 }, () => {
  it('gives the same timetable for a seed, however it is sliced or looked at', () => {
    const generation = createGeneration(school, { seed: 5, clock: ticking(1) });
    while (!generation.advance().done) generation.best();
    expect(generation.best()).toEqual(generate(school, { seed: 5, clock: () => 0 }));
    expect(generation.best()).not.toEqual(generate(school, { seed: 6, clock: () => 0 }));
  });

  it('reports each pass in turn, and progress that never falls', () => {
    const generation = createGeneration(school, { seed: 1, clock: ticking(3) });
    const reports = [generation.advance()];
    while (!reports.at(-1).done) reports.push(generation.advance());
    const fractions = reports.map(({ fraction }) => fraction);
    expect([...new Set(reports.map(({ pass }) => pass))]).toEqual([1, 2, 3]);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(reports.at(-1)).toMatchObject({ fraction: 1, placed: reports[0].required });
  });

  const timeTaken = (data, options) => {
    let now = 0;
    generate(data, { seed: 1, clock: () => (now += 1), limitMs: 10_000, ...options });
    return now;
  };

  it('stops early where a proof shows that the pins force a gap', () => {
    const rows = [
      ['7A', 'Maths', 'T1', 2],
      ['7A', 'Art', 'T2', 1],
    ];
    const data = buildSchool({ rows, teachers: { T1: away('x...') } });
    expect(timeTaken(data, { pinned: [buildLesson(data, 'q1', 0, 2)] })).toBeLessThan(5000);
  });

  it('goes on to the time limit where it is stuck and has no proof', () => {
    // Five lessons in a ring, each sharing a teacher with the next, need three periods.
    const ring = [0, 1, 2, 3, 4];
    const data = buildSchool({
      week: { days: [0], periodsPerDay: 2 },
      rows: ring.map((i) => [`C${i}`, 'Art', `T${i}`, 1, { coTeacherIds: [`T${(i + 1) % 5}`] }]),
      classes: Object.fromEntries(ring.map((i) => [`C${i}`, { gapsAllowed: true }])),
    });
    expect(finish(searchProofs(data))).toEqual([]);
    expect(timeTaken(data)).toBeGreaterThan(8000);
    expect(timeTaken(data)).toBeLessThan(10_100);
  });

  it('shortens the polish on a slow device, and ends complete at the limit', () => {
    const large = madeUpSchool({ classes: 30, seed: 1 });
    let now = 0;
    const generation = createGeneration(large, { seed: 1, clock: () => (now += 4) });
    while (!generation.advance().done) now += 100;
    expect(now).toBeGreaterThan(16_000);
    expect(now).toBeLessThan(20_200);
    expect(judge(large, generation.best().lessons).score).toBe(100);
  });
});
