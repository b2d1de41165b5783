import { describe, expect, test } from 'vitest';

import { buildLesson, buildSchool, repairUntimed } from '../../testing';
import { finish } from '../../work';

describe('where the small class has the only big room', () => {
  const data = buildSchool({
    week: { days: [0], periodsPerDay: 1 },
    rows: [
      ['Small', 'Science', 'T1', 1],
      ['Big', 'Science', 'T2', 1],
    ],
    subjects: { Science: { requiresRoomType: 'lab' } },
    classes: { Small: { studentCount: 15 }, Big: { studentCount: 30 } },
    rooms: { R15: { roomType: 'lab', capacity: 15 }, R30: { roomType: 'lab', capacity: 30 } },
  });
  const roomsAfter = (manual) => {
    const { lessons } = finish(repairUntimed(data, [buildLesson(data, 'q0', 0, 1, { roomId: 'R30', manual })]));
    return Object.fromEntries(lessons.map(({ classId, roomId }) => [classId, roomId]));
  };

  test('it gives it up', () => expect(roomsAfter(false)).toEqual({ Small: 'R15', Big: 'R30' }));
  test('it keeps it when pinned', () => expect(roomsAfter(true)).toEqual({ Small: 'R30', Big: 'R15' }));
});
