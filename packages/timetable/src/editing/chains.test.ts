import fc from 'fast-check';
import { expect, test } from 'vitest';

import { usableCells } from '../entities';
import { inspect } from '../rules';
import {
  arriveLegally,
  buildLesson,
  buildSchool,
  damagedTimetables,
  lessonsInEachRoom,
  listClassGaps,
  perfectTimetables,
} from '../testing';
import { finish } from '../work';
import { findChains } from './chains';
import { applyMoves } from './moves';

const data = buildSchool({
  week: { days: [0], periodsPerDay: 3 },
  rows: [
    ['A', 'Maths', 'T1', 1],
    ['A', 'Art', 'T2', 1],
    ['B', 'Maths', 'T1', 1],
    ['B', 'Music', 'T3', 1],
  ],
  teachers: { T1: { maxWeeklyHours: 2 } },
});
const at = (id, period) => buildLesson(data, id, 0, period);
const cell = (period) => ({ day: 0, period });
const spell = (lessons, goal, school = data) =>
  finish(findChains(school, lessons, goal)).map(({ moves }) =>
    moves.map(({ to }) => `${to.requirementId} to ${to.period}`).join(', '),
  );

test('makes room for an unplaced lesson, shortest chain first', () => {
  expect(spell([at('q1', 1), at('q3', 1), at('q2', 2)], { kind: 'place', requirementId: 'q0' })).toEqual([
    'q0 to 1, q1 to 2',
    'q0 to 2, q2 to 1, q3 to 2',
  ]);
});

test('makes room for a refused move', () => {
  const full = [at('q0', 1), at('q1', 2), at('q3', 1), at('q2', 2)];
  const chains = spell(full, { kind: 'move', index: 0, cell: cell(2) });
  expect(chains.map((chain) => chain.split(', ').sort())).toEqual([['q0 to 2', 'q1 to 1', 'q2 to 1', 'q3 to 2']]);
});

test('fills an empty slot with the help of an unplaced lesson that cannot go there itself', () => {
  const goal = { kind: 'fill', view: { type: 'class', id: 'A' }, cell: cell(2) };
  expect(spell([at('q1', 1), at('q3', 1), at('q2', 2)], goal)[0]).toBe('q0 to 1, q1 to 2');
});

test('closes a gap when the class has nothing unplaced', () => {
  const goal = { kind: 'fill', view: { type: 'class', id: 'A' }, cell: cell(2) };
  expect(spell([at('q0', 1), at('q1', 3)], goal)[0]).toBe('q1 to 2');
});

test('offers nothing for lunch, for a placed requirement or past a teacher’s maximum', () => {
  expect(spell([at('q0', 1)], { kind: 'move', index: 0, cell: cell(9) })).toEqual([]);
  expect(spell([at('q0', 1)], { kind: 'place', requirementId: 'q0' })).toEqual([]);
  const teachers = data.teachers.map((teacher) => ({ ...teacher, maxWeeklyHours: 1 }));
  expect(spell([at('q0', 1)], { kind: 'place', requirementId: 'q2' }, { ...data, teachers })).toEqual([]);
});

const opensNoGap = (data, before, after) => {
  const known = listClassGaps(data, before);
  return listClassGaps(data, after).every((gap) => known.includes(gap));
};

test('every chain is legal, opens no gap and reaches its goal', { timeout: 120_000 }, () => {
  const lengths = [0, 0, 0, 0, 0];
  fc.assert(
    fc.property(damagedTimetables(), fc.noBias(fc.nat()), ({ data, lessons }, choice) => {
      const pick = (items) => items[choice % items.length];
      const { unplaced, emptySlots } = inspect(data, lessons);
      const check = (goal, isReached) => {
        const chains = finish(findChains(data, lessons, goal));
        expect(chains.length).toBeLessThanOrEqual(3);
        for (const { moves, effect } of chains) {
          const after = applyMoves(lessons, moves);
          const arrivals = moves.map(({ to }) => to);
          expect(moves.length).toBeLessThanOrEqual(4);
          expect(arriveLegally(data, lessons, after, arrivals)).toBe(true);
          expect([opensNoGap(data, lessons, after), effect.gapsOpened]).toEqual([true, 0]);
          expect(arrivals.every(({ manual }) => manual)).toBe(true);
          expect(isReached(after, arrivals)).toBe(true);
          lengths[moves.length]++;
        }
      };
      if (lessons.length > 0) {
        const [index, cell] = [choice % lessons.length, pick(usableCells(data.school))];
        check(
          { kind: 'move', index, cell },
          (after) => after[index].day === cell.day && after[index].period === cell.period,
        );
      }
      if (unplaced.length > 0) {
        const { requirementId } = pick(unplaced);
        check({ kind: 'place', requirementId }, (_, [first]) => first.requirementId === requirementId);
      }
      if (emptySlots.length > 0) {
        const { classId, day, period } = pick(emptySlots);
        const gap = `${classId} ${day} ${period}`;
        check({ kind: 'fill', view: { type: 'class', id: classId }, cell: { day, period } }, (after, arrivals) =>
          listClassGaps(data, lessons).includes(gap)
            ? !listClassGaps(data, after).includes(gap)
            : arrivals.some((to) => to.day === day && to.period === period && [classId, null].includes(to.classId)),
        );
      }
    }),
    { seed: 1, numRuns: 400 },
  );
  expect(Math.min(...lengths.slice(1))).toBeGreaterThan(20);
});

test('on tiny schools, no shorter chain exists than the first one offered', { timeout: 120_000 }, () => {
  const MOST_TRIED = 3;
  let longChains = 0;
  fc.assert(
    fc.property(perfectTimetables({ tiny: true }), fc.noBias(fc.nat()), ({ data, lessons }, choice) => {
      const cells = usableCells(data.school);
      const cell = cells[choice % cells.length];
      const [first] = lessons;
      const isThere = ({ day, period }) => day === cell.day && period === cell.period;
      fc.pre(!lessons.some((lesson) => lesson.requirementId === first.requirementId && isThere(lesson)));

      // Puts the first lesson in the cell and the other chosen ones anywhere, in every way.
      const canPlace = (placed, [next, ...rest]) =>
        next === undefined
          ? opensNoGap(data, lessons, placed)
          : (next === first ? [cell] : cells)
              .flatMap((each) => lessonsInEachRoom(data, next.requirementId, each))
              .some((to) => arriveLegally(data, lessons, [...placed, to], [to]) && canPlace([...placed, to], rest));
      const canDoWith = (chosen, from, more) =>
        more === 0
          ? canPlace(
              lessons.filter((lesson) => !chosen.includes(lesson)),
              chosen,
            )
          : lessons.some((lesson, index) => index >= from && canDoWith([...chosen, lesson], index + 1, more - 1));
      const shortest = [1, 2, 3].find((moves) => canDoWith([first], 1, moves - 1)) ?? MOST_TRIED + 1;

      const [chain] = finish(findChains(data, lessons, { kind: 'move', index: 0, cell }));
      expect(chain?.moves.length ?? MOST_TRIED + 1).toBe(shortest);
      if (shortest === MOST_TRIED) longChains++;
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(longChains).toBeGreaterThan(3);
});
