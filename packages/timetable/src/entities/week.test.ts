import { describe, expect, it } from 'vitest';

import { isStale } from './version';
import { cellKind, daysInOrder, isSameWeek, periodTimes, usableCells, weekOf, weekSchema } from './week';

const plain = { days: [0, 1, 2, 3, 4], periodsPerDay: 7, startTime: '08:00', periodMinutes: 45 };
const week = (changes = {}) => weekSchema.parse({ ...plain, ...changes });
const faults = (changes) =>
  weekSchema
    .safeParse({ ...plain, ...changes })
    .error?.issues.map((issue) => `${issue.path.join('.')} ${issue.params?.fault ?? issue.code}`);
const periodsOn = (day, changes) =>
  usableCells(week(changes))
    .filter((cell) => cell.day === day)
    .map((cell) => cell.period);

describe('usable slots', () => {
  it('acceptance 2: 5 days of 7 periods with lunch at period 4 have 30 usable slots', () => {
    expect(usableCells(week({ lunchPeriod: 4 }))).toHaveLength(30);
    expect(periodsOn(0, { lunchPeriod: 4 })).toEqual([1, 2, 3, 5, 6, 7]);
  });

  it('ends a half day after its last period, and leaves the other days whole', () => {
    const halfDays = [{ day: 2, lastPeriod: 3 }];
    expect(periodsOn(2, { halfDays })).toEqual([1, 2, 3]);
    expect(periodsOn(3, { halfDays })).toHaveLength(7);
  });

  it('keeps lunch inside a half day, and has none after its end', () => {
    const halfDays = [
      { day: 1, lastPeriod: 5 },
      { day: 2, lastPeriod: 3 },
    ];
    const school = week({ lunchPeriod: 4, halfDays });
    expect(cellKind(school, { day: 1, period: 4 })).toBe('lunch');
    expect(cellKind(school, { day: 2, period: 4 })).toBe('pastHalfDay');
    expect(usableCells(school)).toHaveLength(3 * 6 + 4 + 3);
  });

  it('takes working days that are not adjacent, in any order', () => {
    const school = week({ days: [5, 0, 2, 0], periodsPerDay: 1 });
    expect(school.days).toEqual([0, 2, 5]);
    expect(usableCells(school).map((cell) => cell.day)).toEqual([0, 2, 5]);
  });

  it('orders the days from the one that the week starts on', () => {
    expect(daysInOrder(week({ days: [0, 1, 6] }))).toEqual([0, 1, 6]);
    expect(daysInOrder(week({ days: [0, 1, 5, 6], firstDay: 5 }))).toEqual([5, 6, 0, 1]);
  });

  it.each([
    [5, 1],
    [0, 0],
    [0, 8],
  ])('puts day %i period %i outside the week', (day, period) => {
    expect(cellKind(week(), { day, period })).toBe('outsideWeek');
  });
});

describe('times', () => {
  it('counts lunch as a period', () => {
    expect(periodTimes(week({ lunchPeriod: 4 }), 1)).toEqual({ start: '08:00', end: '08:45' });
    expect(periodTimes(week({ lunchPeriod: 4 }), 5)).toEqual({ start: '11:00', end: '11:45' });
  });

  it.each(['08:05', '8:05', ' 8.05 ', '8h05', '08:05:00', '０８：０５'])('reads %j as 08:05', (startTime) => {
    expect(week({ startTime }).startTime).toBe('08:05');
  });

  it.each(['', '8', '24:00', '08:60', '8:5', '1:00 pm'])('refuses the start time %j', (startTime) => {
    expect(faults({ startTime })).toEqual(['startTime invalid_format']);
  });

  it('moves later periods by breaks and a lunch of its own length', () => {
    const breaks = [{ afterPeriod: 2, minutes: 20 }];
    const primary = week({ startTime: '08:45', lunchPeriod: 5, lunchMinutes: 60, breaks });
    expect(periodTimes(primary, 3)).toEqual({ start: '10:35', end: '11:20' });
    expect(periodTimes(primary, 5)).toEqual({ start: '12:05', end: '13:05' });
    expect(periodTimes(primary, 7).end).toBe('14:35');
  });

  it('goes on from the end of a period with its own times', () => {
    const school = week({ ownTimes: [{ period: 2, start: '9h00', end: '9:20' }] });
    expect([1, 2, 3].map((period) => periodTimes(school, period).start)).toEqual(['08:00', '09:00', '09:20']);
  });

  it('rings other bells only on their days', () => {
    const otherBells = [{ days: [4], startTime: '09:00', periodMinutes: 30 }];
    const school = week({ breaks: [{ afterPeriod: 1, minutes: 10 }], otherBells });
    expect([4, 3, undefined].map((day) => periodTimes(school, 2, day).start)).toEqual(['09:30', '08:55', '08:55']);
  });

  it('lets a day end at midnight, but not after', () => {
    expect(periodTimes(week({ startTime: '18:45' }), 7).end).toBe('24:00');
    expect(faults({ startTime: '18:46' })).toEqual(['startTime pastMidnight']);
  });
});

describe('validation', () => {
  it.each([
    { days: [0, 1, 2, 3, 4, 5], periodsPerDay: 12, periodMinutes: 30 },
    { days: [0], periodsPerDay: 1, periodMinutes: 90 },
    { lunchPeriod: 7, halfDays: [{ day: 0, lastPeriod: 7 }] },
  ])('accepts %j', (changes) => {
    expect(faults(changes)).toBeUndefined();
  });

  it.each([
    [{ days: [] }, 'days too_small'],
    [{ days: [7] }, 'days.0 too_big'],
    [{ days: [-1] }, 'days.0 too_small'],
    [{ periodsPerDay: 0 }, 'periodsPerDay too_small'],
    [{ periodsPerDay: 13 }, 'periodsPerDay too_big'],
    [{ periodsPerDay: 6.5 }, 'periodsPerDay invalid_type'],
    [{ periodMinutes: 29 }, 'periodMinutes too_small'],
    [{ periodMinutes: 91 }, 'periodMinutes too_big'],
    [{ breaks: [{ afterPeriod: 2, minutes: 0 }] }, 'breaks.0.minutes too_small'],
    [{ startTime: '18:45', breaks: [{ afterPeriod: 2, minutes: 1 }] }, 'startTime pastMidnight'],
    [{ ownTimes: [{ period: 2, start: '08:30', end: '09:30' }] }, 'ownTimes timesOutOfOrder'],
    [{ ownTimes: [{ period: 2, start: '09:30', end: '09:30' }] }, 'ownTimes timesOutOfOrder'],
    [{ otherBells: [{ ...plain, days: [1], startTime: '22:00' }] }, 'otherBells pastMidnight'],
    [{ otherBells: [plain, { ...plain, days: [1] }] }, 'otherBells bellsRepeated'],
    [{ lunchPeriod: 0 }, 'lunchPeriod too_small'],
    [{ lunchPeriod: 8 }, 'lunchPeriod lunchOutsideDay'],
    [{ halfDays: [{ day: 2, lastPeriod: 8 }] }, 'halfDays halfDayTooLong'],
    [{ halfDays: [3, 4].map((lastPeriod) => ({ day: 2, lastPeriod })) }, 'halfDays halfDayRepeated'],
    [{ periodsPerDay: 1, lunchPeriod: 1 }, 'lunchPeriod noUsableSlot'],
    [{ days: [2], lunchPeriod: 1, halfDays: [{ day: 2, lastPeriod: 1 }] }, 'lunchPeriod noUsableSlot'],
  ])('refuses %j', (changes, fault) => {
    expect(faults(changes)).toEqual([fault]);
  });
});

describe('a change of week', () => {
  it.each([
    { days: [0, 1, 2, 3] },
    { periodsPerDay: 6 },
    { startTime: '08:30' },
    { periodMinutes: 50 },
    { firstDay: 2 },
    { breaksAfter: [2] },
    { breaks: [{ afterPeriod: 2, minutes: 5 }] },
    { otherBells: [{ ...plain, days: [4], periodMinutes: 40 }] },
    { lunchPeriod: 4 },
    { halfDays: [{ day: 2, lastPeriod: 3 }] },
  ])('to %j makes a version stale', (changes) => {
    expect(isStale({ week: week() }, week(changes))).toBe(true);
  });

  it("is not the school's name, the order of half days, or a half day that cuts nothing off", () => {
    const halfDays = [1, 2].map((day) => ({ day, lastPeriod: 3 }));
    expect(isStale({ week: week() }, { ...week(), name: 'Renamed' })).toBe(false);
    expect(weekOf({ ...week(), name: 'Renamed' })).toEqual(week());
    expect(isSameWeek(week({ halfDays }), week({ halfDays: halfDays.toReversed() }))).toBe(true);
    expect(isSameWeek(week(), week({ halfDays: [{ day: 5, lastPeriod: 3 }] }))).toBe(true);
  });
});
