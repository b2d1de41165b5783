// The classes' weeks in the made-up secondary school, before any teacher or room is found for them.
import type { Requirement, School, SchoolClass, Subject } from '../entities/records';
import { type Cell, usableCells } from '../entities/week';
import { type Random, shuffle } from '../random';
import { numbered } from './chance';
import { isAway, periodsOf, spansBreak } from './plainModel';

export const SECONDARY: School = {
  name: 'Made-up secondary school',
  days: [0, 1, 2, 3, 4],
  periodsPerDay: 8,
  startTime: '08:00',
  periodMinutes: 50,
  lunchPeriod: 5,
  lunchMinutes: 60,
  halfDays: [{ day: 2, lastPeriod: 4 }],
  breaksAfter: [2],
  breaks: [{ afterPeriod: 2, minutes: 15 }],
};

export const CELLS = usableCells(SECONDARY);
export const ASSEMBLY: Cell = { day: 0, period: 1 };

const lastPeriods = CELLS.filter(({ period }) => period === SECONDARY.periodsPerDay);

const subject = (name: string, color: string, more?: Partial<Subject>): Omit<Subject, 'id'> => ({
  name,
  color,
  requiresRoomType: null,
  ...more,
});

/** By id. */
export const SUBJECTS = {
  maths: subject('Mathematics', '#e54459', { prefersMorning: true }),
  english: subject('English', '#f58d3d'),
  french: subject('French', '#fac52d'),
  german: subject('German', '#c99a06'),
  spanish: subject('Spanish', '#f0652a'),
  science: subject('Science', '#a6d930', { requiresRoomType: 'Lab' }),
  history: subject('History', '#2bc366'),
  geography: subject('Geography', '#1bd0c9'),
  civics: subject('Civics', '#1d99e9'),
  sport: subject('Sport', '#4f48c4', {
    requiresRoomType: 'Gym',
    unavailable: CELLS.filter(({ period }) => period === 6),
  }),
  art: subject('Art', '#af56b3'),
  music: subject('Music', '#d8589a'),
  computing: subject('Computing', '#266f55', { requiresRoomType: 'Computer room' }),
  study: subject('Private study', '#8a94a6'),
  assembly: subject('Assembly', '#777777'),
  meeting: subject('Staff meeting', '#555555'),
};

export type SubjectId = keyof typeof SUBJECTS;
export type Time = Cell & { length?: number };

/** A course with the times of its lessons, and the number of teachers that it needs. */
export type Draft = { subjectId: SubjectId; times: Time[]; staff: number; fields: Partial<Requirement> };

/** The lengths of each class's own lessons, longest first, since singles fill whatever is left. */
const OWN_COURSES: [SubjectId, number[]][] = [
  ['science', [2, 1, 1]],
  ['maths', [1, 1, 1, 1, 1]],
  ['english', [1, 1, 1, 1, 1]],
  ['history', [1, 1]],
  ['geography', [1, 1]],
  ['music', [1]],
];

const CLASSES_A_BAND = 3;
const LEVELS = 6;

const makeClass = (number: number, random: Random): SchoolClass => {
  const band = Math.floor(number / CLASSES_A_BAND);
  // The youngest and the oldest come first, so that the smallest schools have both.
  const level = [7, 12, 8, 9, 10, 11][band % LEVELS]!;
  const stream = Math.floor(band / LEVELS) * CLASSES_A_BAND + (number % CLASSES_A_BAND);
  return {
    id: `c${number + 1}`,
    name: `${level}${String.fromCharCode(65 + (stream % 26))}${stream < 26 ? '' : Math.floor(stream / 26) + 1}`,
    level: `Year ${level}`,
    studentCount: 22 + random(9),
    ...(level === 7 && { unavailable: lastPeriods.slice(-1) }),
    ...(level === 12 && { gapsAllowed: true }),
  };
};

/** Three classes of one year, who share their options and their sport. */
const draftBand = (band: SchoolClass[], tightness: number, random: Random): Draft[] => {
  const free = new Map(
    band.map((record) => {
      const early = lastPeriods.filter(() => random(100) >= tightness * 100);
      const cells = CELLS.slice(1).filter((cell) => !early.includes(cell) && !isAway(record, cell.day, cell.period));
      return [record, shuffle(cells, random)];
    }),
  );

  const take = (classes: SchoolClass[], subjectId: SubjectId, lengths: number[]): Time[] => {
    const times: Time[] = [];
    for (const length of lengths) {
      const cellsOf = (time: Time): Cell[] =>
        periodsOf(time).map((period) => CELLS.find((cell) => cell.day === time.day && cell.period === period)!);
      const fits = (time: Time): boolean =>
        !spansBreak({ school: SECONDARY }, time) &&
        cellsOf(time).every(
          (cell) =>
            classes.every((record) => free.get(record)!.includes(cell)) &&
            !isAway(SUBJECTS[subjectId], cell.day, cell.period),
        );
      const fitting = free
        .get(classes[0]!)!
        .map((cell): Time => ({ ...cell, ...(length > 1 && { length }) }))
        .filter(fits);
      const time = fitting.find(({ day }) => times.every((other) => other.day !== day)) ?? fitting[0];
      if (!time) continue;
      times.push(time);
      for (const record of classes)
        free.set(
          record,
          free.get(record)!.filter((cell) => !cellsOf(time).includes(cell)),
        );
    }
    return times;
  };

  const drafts: Draft[] = [];
  const add = (classes: SchoolClass[], subjectIds: SubjectId[], lengths: number[], staff = 1): void => {
    const times = take(classes, subjectIds[0]!, lengths);
    const [classId, ...sharedWith] = classes.map(({ id }) => id);
    const togetherId = `${classes[0]!.name} ${subjectIds.join(' or ')}`;
    subjectIds.forEach((subjectId, i) => {
      const fields = {
        classId: classId!,
        ...(sharedWith.length > 0 && { sharedWith }),
        ...(subjectIds.length > 1 && { togetherId, group: `Group ${i + 1}` }),
      };
      if (times.length > 0) drafts.push({ subjectId, times, staff, fields });
    });
  };

  add(band.slice(0, 2), ['sport'], [2], 2);
  for (const record of band.slice(2)) add([record], ['sport'], [2]);
  add(band, (['french', 'german', 'spanish'] as const).slice(0, Math.max(2, band.length)), [1, 1, 1]);
  for (const record of band) {
    add([record], ['art', 'computing'], [2]);
    for (const [subjectId, lengths] of OWN_COURSES) add([record], [subjectId], lengths);
    if (record.gapsAllowed) add([record], ['study'], [1], 0);
    else {
      const spare = free.get(record)!.map(() => 1);
      add([record], ['civics'], spare.slice(0, 2));
      add([record], ['study'], spare.slice(2), 0);
    }
  }
  return drafts;
};

export const draftWeeks = (
  count: number,
  tightness: number,
  random: Random,
): { classes: SchoolClass[]; drafts: Draft[] } => {
  const classes = numbered(count, (number) => makeClass(number, random));
  const bands = numbered(Math.ceil(count / CLASSES_A_BAND), (i) =>
    classes.slice(i * CLASSES_A_BAND, (i + 1) * CLASSES_A_BAND),
  );
  return { classes, drafts: bands.flatMap((band) => draftBand(band, tightness, random)) };
};
