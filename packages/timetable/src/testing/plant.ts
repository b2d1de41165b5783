import { MAX_REQUIREMENT_HOURS, MAX_TEACHER_HOURS, type Requirement, type SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import { type Cell, usableCells, type Week } from '../entities/week';
import { createRandom, type Random, shuffle } from '../random';
import { numbered, pick, someOf } from './chance';
import {
  byId,
  classesIn,
  isAway,
  onceEach,
  periodsOf,
  periodsOn,
  sameType,
  spansBreak,
  sum,
  teachersIn,
} from './plainModel';

export type Timetable = { data: SchoolData; lessons: Lesson[] };

export type Seedbed = { week: Week; classes: number; teachers: number; rooms: number; plain: boolean; seed: number };

const OPTIONAL = ['shared', 'coTaught', 'together', 'long', 'alone', 'fixed', 'gaps', 'closed', 'limits'] as const;

/** How often, in percent, a school uses each optional part of the model. */
type Habits = Record<(typeof OPTIONAL)[number] | 'common', number>;

type Plot = Timetable & { requirements: Requirement[]; habits: Habits; random: Random };

const prepare = ({ week, plain, seed, ...counts }: Seedbed): Plot => {
  const random = createRandom(seed);
  const habits = Object.fromEntries(OPTIONAL.map((name) => [name, plain ? 0 : pick([0, 15, 45], random)])) as Habits;
  habits.common = pick([0, 0, 5, 20], random);
  const requirements: Requirement[] = [];
  const data: SchoolData = {
    school: { name: 'School', ...week },
    classes: numbered(counts.classes, (i) => ({
      id: `c${i}`,
      name: `c${i}`,
      level: null,
      studentCount: pick([null, 18, 25], random),
      ...(random(100) < habits.gaps && { gapsAllowed: true }),
      ...(i > 0 && random(100) < habits.closed && { unavailable: someOf(usableCells(week), 25, random) }),
    })),
    teachers: numbered(counts.teachers, (i) => ({
      id: `t${i}`,
      name: `t${i}`,
      shortCode: `t${i}`,
      maxWeeklyHours: MAX_TEACHER_HOURS,
      unavailable: [],
    })),
    subjects: [null, null, null, 'lab', 'gym'].map((requiresRoomType, i) => ({
      id: `s${i}`,
      name: `Subject ${i}`,
      color: '#1d99e9',
      requiresRoomType,
      ...(!plain && random(4) === 0 && { prefersMorning: true }),
    })),
    rooms: numbered(counts.rooms, (i) => ({
      id: `r${i}`,
      name: `Room ${i}`,
      capacity: pick([null, 20, 30], random),
      roomType: pick(['lab', 'Lab', 'gym', null], random),
    })),
    requirements,
  };
  return { data, lessons: [], requirements, habits, random };
};

const lessonsOf = ({ data, lessons }: Timetable, has: (course: Requirement, lesson: Lesson) => boolean): Lesson[] =>
  lessons.filter((lesson) => has(byId(data.requirements, lesson.requirementId)!, lesson));

const covers = (lesson: Lesson, { day, period }: Cell): boolean =>
  lesson.day === day && periodsOf(lesson).includes(period);

/** The ids of classes, teachers and rooms differ, so one list holds them all. */
const busyAt = ({ data, lessons }: Plot, cell: Cell): (string | null)[] =>
  lessons
    .filter((lesson) => covers(lesson, cell))
    .flatMap(({ requirementId, roomId }) => {
      const course = byId(data.requirements, requirementId)!;
      return [...classesIn(data, course), ...teachersIn(course), roomId];
    });

/** New courses, to run together, for a class or for none. */
const invent = (
  { data, habits, random, requirements }: Plot,
  classId: string | null,
  free: string[],
): Requirement[] => {
  const has = (habit: keyof Habits): boolean => random(100) < habits[habit];
  const freeOf = (records: readonly { id: string }[]): string[] =>
    shuffle(
      records.map(({ id }) => id).filter((id) => id !== classId && free.includes(id)),
      random,
    );
  const [others, teachers, rooms] = [freeOf(data.classes), freeOf(data.teachers), freeOf(data.rooms)];
  const count = has('together') ? 2 + random(2) : 1;

  return numbered(count, (i) => i).flatMap((i): Requirement[] => {
    const teacherId = classId && has('alone') && random(2) === 0 ? null : teachers.pop();
    if (teacherId === undefined) return [];
    const usual = data.subjects[(Number(teacherId?.slice(1) ?? 0) + random(2)) % data.subjects.length]!;
    const type = usual.requiresRoomType;
    const typed = rooms.filter((id) => type && sameType(byId(data.rooms, id)!.roomType, type));
    const isCommon = classId !== null && others.length === data.classes.length - 1 && has('common');
    const ownId = i > 0 && classId && random(2) === 0 ? pick([classId, ...others], random) : classId;
    const sharedWith = others.filter((id) => id !== ownId).slice(0, 1 + random(2));
    const course: Requirement = {
      id: `q${requirements.length}_${i}`,
      classId: isCommon ? null : ownId,
      isCommon,
      subjectId: type && typed.length === 0 ? 's0' : usual.id,
      teacherId,
      roomId: random(5) === 0 ? ((typed.length > 0 ? typed : rooms)[0] ?? null) : null,
      weeklyHours: 0,
      ...(classId && !isCommon && sharedWith.length > 0 && has('shared') && { sharedWith }),
      ...(teacherId && teachers.length > 0 && has('coTaught') && { coTeacherIds: [teachers.pop()!] }),
      ...(count > 1 && { togetherId: `with q${requirements.length}`, group: `Group ${i + 1}` }),
    };
    return [course];
  });
};

/** Gives the courses one more lesson, unless something that they need is not free. */
const teach = (plot: Plot, courses: Requirement[], time: Cell & { length?: number }, free: string[]): boolean => {
  const { data, requirements, lessons, random } = plot;
  const length = time.length ?? 1;
  const taken: string[] = [];
  const added = courses.flatMap((course): Lesson[] => {
    const { id: requirementId, classId, teacherId } = course;
    const type = byId(data.subjects, course.subjectId)!.requiresRoomType;
    const typed = data.rooms.filter(
      ({ id, roomType }) => type && sameType(roomType, type) && free.includes(id) && !taken.includes(id),
    );
    const roomId = course.roomId ?? (typed.length > 0 ? pick(typed, random).id : null);
    const needed = [...classesIn(data, course), ...teachersIn(course), ...(roomId ? [roomId] : [])];
    if ((type && !roomId) || (roomId && taken.includes(roomId)) || !needed.every((id) => free.includes(id))) return [];
    if (roomId) taken.push(roomId);
    const fits = course.weeklyHours + length <= MAX_REQUIREMENT_HOURS;
    return fits ? [{ requirementId, classId, teacherId, roomId, ...time, manual: false }] : [];
  });
  if (added.length === 0 || added.length < courses.length) return false;
  lessons.push(...added);
  for (const course of courses) {
    if (course.weeklyHours === 0) requirements.push(course);
    course.weeklyHours += length;
    if (length > 1) course.longLessons = [...(course.longLessons ?? []), length];
  }
  return true;
};

/** `atSchool` are the classes that may still have a lesson today. */
const teachSomething = (plot: Plot, classId: string | null, cell: Cell, atSchool: string[]): boolean => {
  const { data, requirements, habits, random } = plot;
  const long = { ...cell, length: pick([2, 2, 3], random) };
  const isOpenTo = (id: string | null, time: Cell): boolean =>
    periodsOf(time).every((period) => periodsOn(data, cell.day, byId(data.classes, id)).includes(period));
  const time = random(100) < habits.long && isOpenTo(classId, long) && !spansBreak(data, long) ? long : cell;
  const busy = busyAt(plot, cell);
  const hoursOf = (id: string): number =>
    sum(requirements.map((course) => (teachersIn(course).includes(id) ? course.weeklyHours : 0)));
  const free = [
    ...atSchool.filter((id) => isOpenTo(id, time)),
    ...data.teachers.map(({ id }) => id).filter((id) => hoursOf(id) + periodsOf(time).length <= MAX_TEACHER_HOURS),
    ...data.rooms.map(({ id }) => id),
  ].filter((id) => !busy.includes(id));

  const own = requirements.filter((course) =>
    classId === null ? classesIn(data, course).length === 0 : classesIn(data, course).includes(classId),
  );
  const goesOn = (course: Requirement): boolean => {
    const set = requirements.filter(
      (each) => each === course || (each.togetherId && each.togetherId === course.togetherId),
    );
    return teach(plot, set, time, free);
  };
  return (random(4) > 0 && shuffle(own, random).some(goesOn)) || teach(plot, invent(plot, classId, free), time, free);
};

const teachDay = (plot: Plot, day: number, earlyEndOdds: number): void => {
  const { data, habits, random } = plot;
  let atSchool = data.classes.map(({ id }) => id);
  for (const period of periodsOn(data, day)) {
    const cell = { day, period };
    for (const record of shuffle([...data.classes], random)) {
      const { id, gapsAllowed } = record;
      if (!atSchool.includes(id) || isAway(record, day, period) || busyAt(plot, cell).includes(id)) continue;
      const rests = plot.lessons.length > 0 && random(gapsAllowed ? 3 : earlyEndOdds) === 0;
      if (!rests) teachSomething(plot, id, cell, atSchool);
      if (!gapsAllowed && !busyAt(plot, cell).includes(id)) atSchool = atSchool.filter((each) => each !== id);
    }
    if (random(300) < habits.alone) teachSomething(plot, null, cell, []);
  }
};

/** Adds absences, limits and fixed times that the timetable happens to keep. */
const tighten = (plot: Plot): SchoolData => {
  const { data, habits, random } = plot;
  const has = (habit: keyof Habits): boolean => random(100) < habits[habit];
  const idleCells = (own: Lesson[], percent: number): Cell[] =>
    someOf(
      usableCells(data.school).filter((cell) => !own.some((lesson) => covers(lesson, cell))),
      percent,
      random,
    );
  const closing = (own: Lesson[]): { unavailable?: Cell[] } =>
    has('closed') ? { unavailable: idleCells(own, 40) } : {};

  const teachers = data.teachers.map((teacher) => {
    const own = lessonsOf(plot, (course) => teachersIn(course).includes(teacher.id));
    const daily = onceEach(own.map(({ day }) => day)).map(
      (day) => own.filter((each) => each.day === day).flatMap(periodsOf).length,
    );
    return {
      ...teacher,
      unavailable: idleCells(own, pick([0, 0, 20, 60, 100], random)),
      maxWeeklyHours: pick([Math.max(1, sum(daily)), MAX_TEACHER_HOURS], random),
      ...(has('limits') && { maxDailyHours: Math.max(1, ...daily) }),
      ...(has('limits') && { maxDays: Math.max(1, daily.length) }),
    };
  });
  const requirements = data.requirements.map((course) => {
    const own = lessonsOf(plot, (each) => each === course);
    const fixed = someOf(own, has('fixed') ? 50 : 0, random).map(({ day, period, length }) => ({
      day,
      period,
      ...(length && { length }),
    }));
    return { ...course, ...closing(own), ...(fixed.length > 0 && { fixed }) };
  });
  return {
    ...data,
    teachers,
    requirements,
    subjects: data.subjects.map((each) => ({
      ...each,
      ...closing(lessonsOf(plot, ({ subjectId }) => subjectId === each.id)),
    })),
    rooms: data.rooms.map((each) => ({ ...each, ...closing(lessonsOf(plot, (_, { roomId }) => roomId === each.id)) })),
  };
};

/** Lays lessons down period by period, and reads the school off them, so that a perfect timetable is known to exist. */
export const plant = (seedbed: Seedbed): Timetable => {
  const plot = prepare(seedbed);
  const earlyEndOdds = pick([4, 10, 1000], plot.random);
  for (const day of seedbed.week.days) teachDay(plot, day, earlyEndOdds);
  if (plot.lessons.length === 0) return plant({ ...seedbed, seed: seedbed.seed + 1 });
  return { data: tighten(plot), lessons: shuffle(plot.lessons, plot.random) };
};
