import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NONE } from '../compile';
import { weekView } from '../editing';
import { createRandom } from '../random';
import { madeUpTimetable } from '../testing';
import { blocksDuring } from './blocks';
import { boardOf } from './boardOf';
import { discomfortCases } from './discomfort';
import { inspect } from './inspect';

const { data, lessons: complete } = madeUpTimetable({ classes: 8, seed: 3, wholeModel: true });

const changed = (lessons, random) => {
  const at = random(lessons.length);
  const replaced = (fields) => lessons.with(at, { ...lessons[at], ...fields });
  const missing = complete.filter((lesson) => !lessons.includes(lesson));
  return [
    () => lessons.toSpliced(at, 1 + random(2)),
    () => lessons.filter((_, place) => place !== at && place !== at + 9),
    () => lessons.toSpliced(at, 0, ...missing.slice(0, 2)),
    () => [...replaced({ manual: true }), ...missing.slice(-1)],
    () => replaced({ day: random(6), period: 1 + random(9) }),
    () => replaced({ period: 13 }),
    () => replaced({ requirementId: 'deleted' }),
    () => replaced({ teacherId: null, roomId: null }),
    () => replaced({ length: 1 + random(3) }),
    () => replaced({ classId: data.classes[random(data.classes.length)].id }),
    () => replaced({ roomId: data.rooms[random(data.rooms.length)].id }),
  ][random(11)]();
};

const allThatIsShown = (school, lessons) => ({
  inspection: inspect(school, lessons),
  cases: discomfortCases(school, lessons),
  weeks: boardOf(school, lessons).school.holders.map(({ type, id }) => weekView(school, lessons, { type, id })),
});

test('a board that is carried over from the last shows what a new one does', { timeout: 120_000 }, () => {
  let carried = 0;
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const random = createRandom(seed);
      for (let step = 0, lessons = complete; step < 5; step++) {
        const last = boardOf(data, lessons);
        lessons = changed(lessons, random);
        expect(JSON.stringify(allThatIsShown(data, lessons))).toBe(
          JSON.stringify(allThatIsShown({ ...data }, lessons)),
        );
        expect(inspect(data, lessons)).toEqual(inspect({ ...data }, lessons));
        if (boardOf(data, lessons).readings.teacherGaps.some((each) => last.readings.teacherGaps.includes(each)))
          carried++;
      }
    }),
    { seed: 1, numRuns: 40 },
  );
  expect(carried).toBeGreaterThan(100);
});

test('asking about a day outside the week leaves the other holders’ days as they are', () => {
  const board = boardOf({ ...data }, complete);
  const [first, second] = board.school.classes;
  expect(blocksDuring(board, second, NONE, 0)).toEqual([]);
  expect(blocksDuring(board, first, board.school.slots.dayCount - 1, 1)).toHaveLength(1);
});
