import { expect, test } from 'vitest';

import { compile, slotAt } from '../../compile';
import { createTally, loadLessons } from '../../state';
import { buildLesson, buildSchool } from '../../testing';
import { finish } from '../../work';
import { comfortPrices } from '../prices';
import { createSwaps } from './swaps';

test('a block that picks a room never shares the one that a block later in the swap names', () => {
  const data = buildSchool({
    rows: [
      ['A', 'Science', 'T1', 1],
      ['A', 'Art', 'T2', 1],
      ['B', 'Science', 'T2', 1, { togetherId: 'options', roomId: 'Lab 1' }],
      ['B', 'Science', 'T3', 1, { togetherId: 'options' }],
      ['C', 'Science', 'T4', 1],
    ],
    subjects: { Science: { requiresRoomType: 'Lab' } },
    rooms: Object.fromEntries([1, 2, 3, 4].map((number) => [`Lab ${number}`, { roomType: 'Lab' }])),
  });
  const school = compile(data);
  const placed = [
    [0, 'Lab 3'],
    [1, null],
    [0, 'Lab 1'],
    [0, 'Lab 2'],
    [1, 'Lab 3'],
  ];
  const lessons = placed.map(([day, roomId], i) => ({ ...buildLesson(data, `q${i}`, day, 1), roomId }));
  const { state, blockOf } = loadLessons(school, lessons);
  const trySwap = createSwaps(state, finish(createTally(state, comfortPrices(school))), { steps: 0 });

  trySwap(blockOf[0], slotAt(school.slots, { day: 1, period: 1 }), false, Infinity);
  const bookings = state.blocks.flatMap(({ held, start }) => held.map(({ id }) => `${id} at ${start}`));
  expect(bookings).toEqual([...new Set(bookings)]);
});
