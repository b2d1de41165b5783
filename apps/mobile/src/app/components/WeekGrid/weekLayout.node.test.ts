import { expect, test } from 'vitest';

import { createViewport } from './dragging/createViewport';
import { inLanes } from './lanes';
import { layOutWeek } from './weekLayout';

const WEEK = {
  days: [0, 6],
  firstDay: 6,
  periodsPerDay: 4,
  startTime: '08:00',
  periodMinutes: 60,
  lunchPeriod: null,
  halfDays: [],
  breaks: [{ afterPeriod: 2, minutes: 15 }],
  otherBells: [{ days: [0], startTime: '08:00', periodMinutes: 60 }],
};
const layout = layOutWeek(WEEK, { width: 240, timeWidth: 40, rowHeight: 50, scale: { line: 1, text: 1 } });

test('a block covers the break that it spans, and ends with the day', () => {
  expect(layout.boxOf({ day: 0, period: 2, length: 2 })).toEqual({ x: 140, y: 50, width: 100, height: 106 });
  expect(layout.boxOf({ day: 6, period: 4, length: 3 })).toEqual({ x: 40, y: 156, width: 100, height: 50 });
  expect(layout.boxOf({ day: 1, period: 1 })).toBeNull();
});

test('every cell is found under its own box, and none under the headings', () => {
  for (const cell of layout.cells) expect(layout.cellAt(layout.boxOf(cell))).toEqual(cell);
  expect([layout.cellAt({ x: 39, y: 10 }), layout.cellAt({ x: 50, y: -1 }), layout.cellAt({ x: 50, y: 206 })]).toEqual([
    null,
    null,
    null,
  ]);
});

test('a cell gives its time only where the headings would be wrong', () => {
  expect([1, 2, 3].map((period) => layout.ownTimeOf({ day: 0, period }))).toEqual([
    undefined,
    undefined,
    '10:00–11:00',
  ]);
});

test('only blocks that overlap share their width', () => {
  const spans = [
    [0, 1, 2],
    [0, 2, 1],
    [0, 1, 1],
    [0, 3, 1],
    [1, 1, 1],
  ].map(([day, period, length]) => ({ day, period, length }));
  expect(inLanes(spans).map(({ lane, lanes }) => `${lane}/${lanes}`)).toEqual(['0/2', '1/2', '1/2', '0/1', '0/1']);
});

test('a drag scrolls at an edge, as far as the grid goes', () => {
  const viewport = createViewport();
  const offsets = [];
  viewport.resize({ sight: { width: 300, height: 300 }, content: { width: 200, height: 320 } }, (to) =>
    offsets.push(to),
  );
  let point = { x: 150, y: 150 };
  expect(viewport.nudge(point)).toBe(point);
  point = { x: 299, y: 300 };
  for (let frame = 0; frame < 5; frame++) point = viewport.nudge(point);
  expect(offsets).toEqual([
    { x: 0, y: 14 },
    { x: 0, y: 20 },
  ]);
  expect(point).toEqual({ x: 299, y: 320 });
});
