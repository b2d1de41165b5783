import type { Box } from '../WeekGrid/look';
import { drawMore, type DrawnPart, NOTHING_DRAWN } from './drawnPart';
import { ROW_HEIGHT } from './schoolLayout';

const extent = { rowCount: 30, days: [0, 1, 2, 3, 4].map((place) => ({ x: place * 400, width: 400 })) };
const sightAt = (row: number, x = 0): Box => ({ x, y: row * ROW_HEIGHT, width: 750, height: 3 * ROW_HEIGHT });

const finish = (last: DrawnPart, sight: Box): DrawnPart => {
  const next = drawMore(last, extent, sight, 2);
  return next === last ? last : finish(next, sight);
};

test('every row in sight is there at once, and its lessons come before any out of sight', () => {
  const first = drawMore(NOTHING_DRAWN, extent, sightAt(0), 3);
  expect(Object.fromEntries(first.rows)).toEqual({ 0: 0b11, 1: 0b01, 2: 0 });
  expect(first.reach).toBe(2);
  expect(Object.fromEntries(drawMore(first, extent, sightAt(0), 4).rows)).toEqual({ 0: 0b111, 1: 0b11, 2: 0b11 });
});

test('after a jump to the far corner, only what is near it is drawn', () => {
  const { rows, reach } = finish(finish(NOTHING_DRAWN, sightAt(0)), sightAt(27, 1250));
  expect([...rows.keys()].sort()).toEqual([24, 25, 26, 27, 28, 29]);
  expect(new Set(rows.values())).toEqual(new Set([0b11100]));
  expect(reach).toBe(5);
});
