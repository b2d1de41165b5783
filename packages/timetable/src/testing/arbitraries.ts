import fc from 'fast-check';

import { MAX_REQUIREMENT_HOURS, type Requirement, type SchoolData } from '../entities/records';
import { schoolDataSchema } from '../entities/schoolData';
import type { Lesson } from '../entities/version';
import { type Cell, usableCells, type Week } from '../entities/week';
import { createRandom, type Random, shuffle } from '../random';
import { pick } from './chance';
import { plant, type Seedbed, type Timetable } from './plant';

export type { Timetable };

/** `tiny` keeps to 3 classes and 6 slots, for exhaustive search. `plain` leaves out every optional part of the model. */
type Options = { tiny?: boolean; plain?: boolean };

const USUAL = { days: 6, periods: 8, mostPeriods: 12, classes: 5, rooms: 4 };
const TINY = { days: 2, periods: 3, mostPeriods: 3, classes: 3, rooms: 2 };

const weeks = (size: typeof USUAL, plain: boolean): fc.Arbitrary<Week> =>
  fc
    .record({
      days: fc.subarray([0, 1, 2, 3, 4, 5, 6].slice(0, plain ? 6 : 7), { minLength: 1, maxLength: size.days }),
      periodsPerDay: fc.oneof(
        { weight: 9, arbitrary: fc.integer({ min: 1, max: size.periods }) },
        { weight: 1, arbitrary: fc.constant(size.mostPeriods) },
      ),
      lunch: fc.option(fc.nat(11), { freq: 2 }),
      halves: fc.uniqueArray(fc.tuple(fc.nat(5), fc.nat(11)), { maxLength: 2, selector: ([day]) => day }),
      firstDay: fc.constantFrom(0, 0, 5, 6),
      breaksAfter: fc.subarray([1, 2, 3, 6], { maxLength: 2 }),
    })
    .map(({ days, periodsPerDay, lunch, halves, ...optional }) => ({
      days,
      periodsPerDay,
      startTime: '08:00',
      periodMinutes: 45,
      lunchPeriod: lunch === null ? null : 1 + (lunch % periodsPerDay),
      halfDays: halves.map(([day, last]) => ({ day, lastPeriod: 1 + (last % periodsPerDay) })),
      ...(!plain && optional),
    }))
    .filter((week) => usableCells(week).length > 0);

const seedbeds = ({ tiny, plain = false }: Options): fc.Arbitrary<Seedbed> => {
  const size = tiny ? TINY : USUAL;
  return fc.record({
    week: weeks(size, plain),
    classes: fc.integer({ min: 1, max: size.classes }),
    teachers: fc.integer({ min: 1, max: size.classes + 3 }),
    rooms: fc.nat(size.rooms),
    plain: fc.constant(plain),
    seed: fc.noBias(fc.nat()),
  });
};

const changeOne = <Item>(items: readonly Item[], random: Random, change: (item: Item) => Partial<Item>): Item[] => {
  const chosen = random(items.length || 1);
  return items.map((item, i) => (i === chosen ? { ...item, ...change(item) } : item));
};

const anyId = (records: readonly { id: string }[], random: Random): string | null =>
  records[random(records.length + 1)]?.id ?? null;

/** Each may make the school impossible. One that makes it invalid is left out. */
type SchoolChange = (data: SchoolData, random: Random) => Partial<SchoolData>;

const PLAIN_CHANGES: SchoolChange[] = [
  ({ teachers, school }, random) => ({
    teachers: changeOne(teachers, random, ({ unavailable }) => ({
      unavailable: [...unavailable, pick(usableCells(school), random)],
    })),
  }),
  ({ teachers, school }, random) => ({
    teachers: changeOne(teachers, random, ({ unavailable }) => ({
      unavailable: shuffle(usableCells(school), random).slice(0, unavailable.length),
    })),
  }),
  ({ teachers }, random) => ({
    teachers: changeOne(teachers, random, (teacher) => ({ maxWeeklyHours: Math.max(1, teacher.maxWeeklyHours - 1) })),
  }),
  ({ requirements }, random) => ({
    requirements: changeOne(requirements, random, ({ weeklyHours }) => ({
      weeklyHours: Math.min(MAX_REQUIREMENT_HOURS, Math.max(1, weeklyHours + pick([-1, 1], random))),
    })),
  }),
  ({ requirements, teachers }, random) => ({
    requirements: changeOne(requirements, random, () => ({ teacherId: pick(teachers, random).id })),
  }),
  ({ requirements, rooms }, random) => ({
    requirements: changeOne(requirements, random, () => ({ roomId: anyId(rooms, random) })),
  }),
  ({ requirements, classes }, random) => {
    const classId = anyId(classes, random);
    return { requirements: changeOne(requirements, random, () => ({ classId, isCommon: classId === null })) };
  },
  ({ requirements }) => (requirements.length > 1 ? { requirements: requirements.slice(1) } : {}),
  ({ rooms, requirements }) => ({
    rooms: rooms.slice(1),
    requirements: requirements.map((each) => (each.roomId === rooms[0]?.id ? { ...each, roomId: null } : each)),
  }),
  ({ rooms }, random) => ({
    rooms: changeOne(rooms, random, () => ({ roomType: pick(['lab', 'gym', null], random) })),
  }),
  ({ school }, random) => {
    const change = pick([{ days: school.days.slice(1) }, { lunchPeriod: 1 + random(school.periodsPerDay) }], random);
    return usableCells({ ...school, ...change }).length > 0 ? { school: { ...school, ...change } } : {};
  },
];

const anyCell = ({ school }: SchoolData, random: Random): Cell => pick(usableCells(school), random);

const closing =
  (list: 'classes' | 'subjects' | 'rooms' | 'requirements'): SchoolChange =>
  (data, random) => ({
    [list]: changeOne<{ unavailable?: Cell[] | undefined }>(data[list], random, ({ unavailable = [] }) => ({
      unavailable: [...unavailable, anyCell(data, random)],
    })),
  });

const inCourse =
  (change: (data: SchoolData, random: Random) => Partial<Requirement>): SchoolChange =>
  (data, random) => ({ requirements: changeOne(data.requirements, random, () => change(data, random)) });

const SCHOOL_CHANGES: SchoolChange[] = [
  ...PLAIN_CHANGES,
  ...(['classes', 'subjects', 'rooms', 'requirements'] as const).map(closing),
  ({ teachers }, random) => ({ teachers: changeOne(teachers, random, () => ({ maxDailyHours: 1 + random(3) })) }),
  ({ teachers }, random) => ({ teachers: changeOne(teachers, random, () => ({ maxDays: 1 + random(2) })) }),
  ({ classes }, random) => ({ classes: changeOne(classes, random, (each) => ({ gapsAllowed: !each.gapsAllowed })) }),
  ({ school }, random) => ({ school: { ...school, breaksAfter: [1 + random(school.periodsPerDay)] } }),
  inCourse((_, random) => ({ longLessons: pick([[], [2], [3]], random) })),
  inCourse((data, random) => ({ fixed: [anyCell(data, random)] })),
  inCourse(({ classes }, random) => ({ sharedWith: [pick(classes, random).id] })),
  inCourse(({ teachers }, random) => ({ coTeacherIds: [pick(teachers, random).id] })),
  ({ requirements }, random) => {
    const pair = [pick(requirements, random), pick(requirements, random)];
    return { requirements: requirements.map((each) => (pair.includes(each) ? { ...each, togetherId: 'pair' } : each)) };
  },
];

export const changeSchool = (data: SchoolData, random: Random, plain = false): SchoolData => {
  const changed = { ...data, ...pick(plain ? PLAIN_CHANGES : SCHOOL_CHANGES, random)(data, random) };
  return schoolDataSchema.safeParse(changed).success ? changed : data;
};

type LessonChange = (timetable: Timetable, random: Random) => Lesson[];

const PLAIN_LESSON_CHANGES: LessonChange[] = [
  ({ lessons }) => lessons.slice(1),
  ({ lessons }, random) => (lessons.length > 0 ? [...lessons, { ...pick(lessons, random) }] : []),
  ({ data, lessons }, random) => changeOne(lessons, random, () => pick(usableCells(data.school), random)),
  ({ lessons }, random) => changeOne(lessons, random, () => ({ day: random(6), period: 1 + random(12) })),
  ({ data, lessons }, random) => changeOne(lessons, random, () => ({ roomId: anyId(data.rooms, random) })),
  ({ lessons }, random) => changeOne(lessons, random, () => ({ manual: true })),
];

const LESSON_CHANGES: LessonChange[] = [
  ...PLAIN_LESSON_CHANGES,
  ({ lessons }, random) => changeOne(lessons, random, ({ length = 1 }) => ({ length: length === 2 ? 3 : 2 })),
];

/** A school with a timetable that scores 100: any week and any mix of the model's parts, loose or tight. */
export const perfectTimetables = (options: Options = {}): fc.Arbitrary<Timetable> => seedbeds(options).map(plant);

const altered = (options: Options, schoolChanges: number, lessonChanges: number): fc.Arbitrary<Timetable> =>
  fc
    .tuple(perfectTimetables(options), fc.nat(schoolChanges), fc.nat(lessonChanges), fc.noBias(fc.nat()))
    .map(([{ data, lessons }, inSchool, inLessons, seed]): Timetable => {
      const random = createRandom(seed);
      for (let i = 0; i < inSchool; i++) data = changeSchool(data, random, options.plain);
      for (let i = 0; i < inLessons; i++) {
        lessons = pick(options.plain ? PLAIN_LESSON_CHANGES : LESSON_CHANGES, random)({ data, lessons }, random);
      }
      return { data, lessons };
    });

/** A perfect timetable whose school has changed since. */
export const outdatedTimetables = (options: Options = {}): fc.Arbitrary<Timetable> => altered(options, 4, 0);

/** A perfect timetable after changes to its school and careless changes to its lessons. */
export const damagedTimetables = (options: Options = {}): fc.Arbitrary<Timetable> => altered(options, 3, 8);

/** Valid schools, of which many are impossible and some fail the checks before generation. */
export const anySchools = (options?: Options): fc.Arbitrary<SchoolData> =>
  outdatedTimetables(options).map(({ data }) => data);
