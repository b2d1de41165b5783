import { type Cell, DAYS_A_WEEK, MAX_PERIODS, usableCells, type Week } from '@school-timetable/timetable';

import { memoised } from '../collections';
import { foldedWords } from '../names';
import { refuse } from '../remark';
import { withBells } from './bells';
import { type FetFile, namesIn, type Tag, textIn } from './tree';

/** A cell as one number, such that the next period is the next number. */
export type Slot = number;

const SLOTS_A_DAY = 32;

const slotOf = ({ day, period }: Cell): Slot => day * SLOTS_A_DAY + period;

export const cellsOf = (slots: Iterable<Slot>): Cell[] =>
  [...slots].sort((a, b) => a - b).map((slot) => ({ day: Math.floor(slot / SLOTS_A_DAY), period: slot % SLOTS_A_DAY }));

export type FetWeek = {
  week: Week;
  hasBells: boolean;
  /** Each of the file's days is a morning or an afternoon. In version 5, rules about days still mean whole days. */
  halves: false | 5 | 6;
  /** Where a lesson can be. */
  open: Slot[];
  /** Breaks that the week itself cannot express. Nobody is available then. */
  blocked: Slot[];
  startsOf: (length: number) => Slot[];
  /** The open times that a tag names by a day, an hour or both. */
  slotsIn: (time: Tag) => Slot[];
};

const DAY_TAGS = ['Day', 'Preferred_Day', 'Preferred_Starting_Day'];
const HOUR_TAGS = ['Hour', 'Preferred_Hour', 'Preferred_Starting_Hour'];

const WEEKDAYS = [
  /^(mon|lun)/,
  /^(tue|mar)/,
  /^(wed|mer)/,
  /^(thu|jeu)/,
  /^(fri|ven)/,
  /^(sat|sam|sab|السبت|شنبه)/,
  /^(sun|dim|dom|ahad|minggu|الا\u0654?حد|یکشنبه|(יום )?ראשון)/,
];

/** By their names where all are known, and otherwise in a row from the first. */
const weekdaysOf = (names: readonly string[]): number[] => {
  const known = names.map((name) => WEEKDAYS.findIndex((pattern) => pattern.test(foldedWords(name).join(' '))));
  const first = Math.max(known[0]!, 0);
  const places = known.map((day) => (day - first + DAYS_A_WEEK) % DAYS_A_WEEK);
  const isInOrder = !known.includes(-1) && places.every((place, i) => i === 0 || place > places[i - 1]!);
  return isInOrder ? known : names.map((_, i) => (first + i) % DAYS_A_WEEK);
};

const LUNCH = /lunch|dejeuner|repas|midi|almoco|almuerzo|comida|mittag|pranzo/;

const halvesOf = ({ root, version }: FetFile): FetWeek['halves'] => {
  if (/-(ma\d*|algeria\d*|morocco\d*)($|-)/.test(version)) return 5;
  return textIn(root, 'Mode').trim() === 'Mornings_Afternoons' && 6;
};

/** Far more than breaks could explain. */
const MOST_HOURS = 100;

const refuseLongDay = (periods: number): never =>
  refuse({ kind: 'fetTooManyPeriods', values: { periods, most: MAX_PERIODS } });

const range = (length: number): number[] => Array.from({ length }, (_, i) => i);

/** `breakTimes` are the times of the file's breaks. */
export const readWeek = (file: FetFile, breakTimes: readonly Tag[]): FetWeek => {
  const dayNames = namesIn(file, 'Days', 'Day');
  const hourNames = namesIn(file, 'Hours', 'Hour');
  const halves = dayNames.length % 2 === 0 && halvesOf(file);
  const parts = halves ? 2 : 1;
  const dayCount = dayNames.length / parts;
  if (dayCount > DAYS_A_WEEK) refuse({ kind: 'fetTooManyDays', values: { days: dayCount, most: DAYS_A_WEEK } });

  if (hourNames.length > MOST_HOURS) refuseLongDay(hourNames.length);

  // A row is an hour of a whole day. An empty one lies between the morning and the afternoon.
  const rowCount = halves ? 2 * hourNames.length + 1 : hourNames.length;
  const hourPlaces = new Map(hourNames.map((name, hour) => [name, hour]));
  const placesIn = (time: Tag): { day: number; row: number }[] => {
    const [day, hour] = [DAY_TAGS, HOUR_TAGS].map((names) => time.children.find(({ name }) => names.includes(name)));
    const hours = hour ? [hourPlaces.get(hour.text) ?? []].flat() : range(hourNames.length);
    return (day ? [dayNames.indexOf(day.text)] : range(dayNames.length)).flatMap((part) =>
      part < 0
        ? []
        : hours.map((each) => ({ day: Math.floor(part / parts), row: each + (part % parts) * (hourNames.length + 1) })),
    );
  };
  const breaks = new Set(breakTimes.flatMap(placesIn).map(({ day, row }) => `${day} ${row}`));
  const isOpen = (day: number, row: number): boolean =>
    !(halves && row === hourNames.length) && !breaks.has(`${day} ${row}`);

  const days = range(dayCount).filter((day) => range(rowCount).some((row) => isOpen(day, row)));
  const taught = range(rowCount).filter((row) => days.some((day) => isOpen(day, row)));
  if (taught.length === 0) refuse({ kind: 'fetNoWeek' });
  if (taught.length > MAX_PERIODS) refuseLongDay(taught.length);

  // Of the rows that are a break on every day, one can be lunch. The others only stop a long lesson.
  const [firstRow, lastRow] = [taught[0]!, taught[taught.length - 1]!];
  const pauses = range(lastRow).filter((row) => row > firstRow && !taught.includes(row));
  const middle = halves ? hourNames.length : (firstRow + lastRow + 1) / 2;
  const lunch =
    pauses.find((row) => !halves && LUNCH.test(foldedWords(hourNames[row]!).join(' '))) ??
    pauses.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))[0];
  const rows = lunch === undefined || taught.length === MAX_PERIODS ? taught : [...taught, lunch].sort((a, b) => a - b);
  const breaksAfter = rows.flatMap((row, i) => {
    const next = rows[i + 1] ?? row + 1;
    return next > row + 1 && row !== lunch && next !== lunch ? i + 1 : [];
  });

  const weekdays = weekdaysOf(dayNames.filter((_, part) => part % parts === 0));
  const lastPeriodOf = (day: number): number => rows.map((row) => isOpen(day, row)).lastIndexOf(true) + 1;
  const untimed: Week = {
    days: days.map((day) => weekdays[day]!).sort((a, b) => a - b),
    ...(weekdays[0]! > 0 && { firstDay: weekdays[0] }),
    periodsPerDay: rows.length,
    lunchPeriod: rows.indexOf(lunch!) + 1 || null,
    halfDays: days.flatMap((day) =>
      lastPeriodOf(day) < rows.length ? { day: weekdays[day]!, lastPeriod: lastPeriodOf(day) } : [],
    ),
    ...(breaksAfter.length > 0 && { breaksAfter }),
    startTime: '08:00',
    periodMinutes: 60,
  };
  const timed = halves ? null : withBells(untimed, hourNames, rows);

  const isOpenCell = ({ day, period }: Cell): boolean => isOpen(weekdays.indexOf(day), rows[period - 1]!);
  const open = new Set(usableCells(untimed).filter(isOpenCell).map(slotOf));
  const goesOn = (slot: Slot): boolean => open.has(slot + 1) && !breaksAfter.includes(slot % SLOTS_A_DAY);
  return {
    week: timed ?? untimed,
    hasBells: timed !== null,
    halves,
    open: [...open],
    blocked: usableCells(untimed)
      .map(slotOf)
      .filter((slot) => !open.has(slot)),
    startsOf: memoised((length) => [...open].filter((start) => range(length - 1).every((i) => goesOn(start + i)))),
    slotsIn: (time) =>
      placesIn(time)
        .map(({ day, row }) => slotOf({ day: weekdays[day]!, period: rows.indexOf(row) + 1 }))
        .filter((slot) => open.has(slot)),
  };
};

export const slotsFrom = (start: Slot, length: number): Slot[] => range(length).map((i) => start + i);
