import type { Requirement, SchoolData } from '../entities/records';
import {
  byId,
  classesIn,
  isAway,
  lessonsDue,
  onceEach,
  partnersOf,
  periodsOf,
  periodsOn,
  run,
  sameType,
  setOf,
  spansBreak,
  sum,
  teachersIn,
  timeOf,
} from './plainModel';

/** Lessons of one length, of courses that run together. */
type Piece = { courses: Requirement[]; length: number; time?: string; count: number };

/**
 * A timetable up to some period, with only what matters to the rest of it: the lessons `left` of each piece, for how
 * many more periods each holder is `busy`, and the hours `today` and the `days` of the teachers who have such limits.
 */
type Progress = { left: number[]; busy: number[]; today: number[]; days: number[] };

const GONE_HOME = 99;

const piecesOf = (data: SchoolData): Piece[] =>
  onceEach(data.requirements, setOf).flatMap((course) => {
    const due = lessonsDue(data, course);
    const keyOf = ({ length, time }: (typeof due)[number]): unknown => time ?? length;
    return onceEach(due, keyOf).map((lesson) => ({
      ...lesson,
      courses: partnersOf(data, course),
      count: due.filter((other) => keyOf(other) === keyOf(lesson)).length,
    }));
  });

/** Each way to hold a piece from this period, as places among classes, teachers and rooms. */
const waysToHold = (data: SchoolData, { courses, length, time }: Piece, day: number, period: number): number[][] => {
  const holders = [...data.classes, ...data.teachers, ...data.rooms];
  const timed = { day, period, length };
  const isOpen = (record: Parameters<typeof isAway>[0]): boolean =>
    periodsOf(timed).every((each) => periodsOn(data, day, record).includes(each));
  if ((time && time !== timeOf(timed)) || spansBreak(data, timed)) return [];

  let ways: (typeof holders)[] = [
    [
      ...onceEach(courses.flatMap((course) => classesIn(data, course))).map((id) => byId(data.classes, id)!),
      ...courses.flatMap(teachersIn).map((id) => byId(data.teachers, id)!),
    ],
  ];
  for (const course of courses) {
    const subject = byId(data.subjects, course.subjectId)!;
    const type = subject.requiresRoomType;
    if (!isOpen(course) || !isOpen(subject)) return [];
    if (!type && !course.roomId) continue;
    const rooms = data.rooms.filter(
      ({ id, roomType }) => (course.roomId ?? id) === id && (!type || sameType(roomType, type)),
    );
    ways = ways.flatMap((way) => rooms.map((room) => [...way, room]));
  }
  return ways
    .filter((way) => onceEach(way).length === way.length && way.every(isOpen))
    .map((way) => way.map((holder) => holders.indexOf(holder)));
};

const withLesson = (data: SchoolData, before: Progress, piece: number, length: number, way: number[]): Progress[] => {
  if (before.left[piece] === 0 || way.some((holder) => before.busy[holder]! > 0)) return [];
  const after = { left: [...before.left], busy: [...before.busy], today: [...before.today], days: [...before.days] };
  after.left[piece]!--;
  for (const holder of way) {
    after.busy[holder] = length;
    const i = holder - data.classes.length;
    const { maxDailyHours, maxDays } = data.teachers[i] ?? {};
    if (maxDays && after.today[i] === 0 && ++after.days[i]! > maxDays) return [];
    if ((maxDays || maxDailyHours) && (after.today[i]! += length) > (maxDailyHours ?? Infinity)) return [];
  }
  return [after];
};

const distinct = (all: Progress[]): Progress[] =>
  onceEach(all, ({ left, busy, today, days }) => String.fromCharCode(...left, ...busy, ...today, ...days));

/** `allowGaps` lifts the no-gap rule for every class, or for those with these ids. */
type Options = { allowGaps: boolean | readonly string[] };

/**
 * Tries every legal timetable of a tiny school, and gives each way in which it can fall short: the unplaced hours of
 * each requirement. It shares no code with the proofs or the generator, which it tests.
 */
export const everyOutcome = (data: SchoolData, { allowGaps }: Options): number[][] => {
  const pieces = piecesOf(data);
  const keepsNoGapRule = data.classes.map(
    ({ id, gapsAllowed }) => !gapsAllowed && !(typeof allowGaps === 'boolean' ? allowGaps : allowGaps.includes(id)),
  );
  const fresh = {
    busy: [...data.classes, ...data.teachers, ...data.rooms].map(() => 0),
    today: data.teachers.map(() => 0),
  };
  let all: Progress[] = [{ ...fresh, left: pieces.map(({ count }) => count), days: fresh.today }];

  for (const day of data.school.days) {
    for (const period of periodsOn(data, day)) {
      pieces.forEach((piece, number) => {
        const ways = waysToHold(data, piece, day, period);
        all = all.concat(
          all.flatMap((each) => ways.flatMap((way) => withLesson(data, each, number, piece.length, way))),
        );
      });
      const goesHome = data.classes.map((record, i) => keepsNoGapRule[i] && !isAway(record, day, period));
      const tick = (periods: number, holder: number): number =>
        periods === GONE_HOME || (periods === 0 && goesHome[holder]) ? GONE_HOME : Math.max(0, periods - 1);
      all = distinct(all.map((each) => ({ ...each, busy: each.busy.map(tick) })));
    }
    all = distinct(all.map((each) => ({ ...each, ...fresh })));
  }

  const outcomes = all.map(({ left }) =>
    data.requirements.map((course) =>
      sum(pieces.map(({ courses, length }, i) => (courses.includes(course) ? length * left[i]! : 0))),
    ),
  );
  const keepsWeeklyMaximums = (left: number[]): boolean =>
    data.teachers.every(({ id, maxWeeklyHours }) => {
      const taught = run(0, left.length).filter((i) => teachersIn(data.requirements[i]!).includes(id));
      return sum(taught.map((i) => data.requirements[i]!.weeklyHours - left[i]!)) <= maxWeeklyHours;
    });
  return onceEach(outcomes, String).filter(keepsWeeklyMaximums);
};

/** The fewest periods, summed over courses, that a timetable of a tiny school leaves unplaced. */
export const leastShortfall = (data: SchoolData, options: Options): number =>
  everyOutcome(data, options).reduce((least, left) => Math.min(least, sum(left)), Infinity);
