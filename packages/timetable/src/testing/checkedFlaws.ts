import type { Requirement, SchoolClass, SchoolData, Teacher } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { byId, classesIn, lessonsDue, onceEach, periodsOf, periodsOn, run, setOf, sum, teachersIn } from './plainModel';

export const CHECKED_WEIGHTS = {
  bunching: 10,
  freePeriods: 3,
  loneLessons: 3,
  unevenness: 2,
  longDays: 2,
  teacherGaps: 1,
  scatter: 1,
  closeDays: 1,
  lateLessons: 1,
};

export type Flaws = Record<keyof typeof CHECKED_WEIGHTS, number>;

/** A lesson whose course exists. */
export type Known = Lesson & { course: Requirement };

type Day = { day: number; open: number[]; taught: number[] };

const daysOf = (data: SchoolData, holder: SchoolClass | Teacher, lessons: readonly Lesson[]): Day[] =>
  data.school.days.map((day) => {
    const open = periodsOn(data, day, holder);
    const held = lessons.filter((lesson) => lesson.day === day).flatMap(periodsOf);
    return { day, open, taught: open.filter((period) => held.includes(period)) };
  });

const freeBeforeLast = ({ open, taught }: Day): number[] =>
  open.filter((period) => !taught.includes(period) && period < Math.max(...taught));

const waits = (day: Day): number => freeBeforeLast(day).filter((period) => period > day.taught[0]!).length;

const addTopicFlaws = (flaws: Flaws, data: SchoolData, days: Day[], courses: Requirement[], lessons: Known[]): void => {
  const { firstDay = 0, lunchPeriod, periodsPerDay } = data.school;
  const due = sum(onceEach(courses, setOf).map((course) => lessonsDue(data, course).length));
  const openDays = days.filter(({ open }) => open.length > 0);
  const prefersMorning = courses.some(({ subjectId }) => byId(data.subjects, subjectId)!.prefersMorning);
  const places: number[] = [];

  for (const { day, open } of openDays) {
    const today = lessons.filter((lesson) => lesson.day === day && periodsOf(lesson).some((p) => open.includes(p)));
    const count = onceEach(today, ({ period }) => period).length;
    const taught = open.filter((period) => today.some((lesson) => periodsOf(lesson).includes(period)));
    const share = due / openDays.length;
    flaws.bunching += Math.max(0, count - Math.ceil(share), Math.floor(share) - count);
    if (count === 0) continue;
    places.push((day + 7 - firstDay) % 7);
    if (due > 1) flaws.scatter += taught.filter((period) => !taught.includes(period - 1)).length - 1;
    if (prefersMorning) {
      flaws.lateLessons += taught.filter((period) => period > (lunchPeriod ?? Math.ceil(periodsPerDay / 2))).length;
    }
  }
  const isRow = places.length === due && run(Math.min(...places), due).every((place) => places.includes(place));
  if ((due === 2 || due === 3) && openDays.length > due && isRow) flaws.closeDays++;
};

const addClassFlaws = (flaws: Flaws, data: SchoolData, days: Day[], courses: Requirement[], lessons: Known[]): void => {
  const hours = sum(onceEach(courses, setOf).map(({ weeklyHours }) => weeklyHours));
  const roomBelow = (level: number): number => sum(days.map(({ open }) => Math.min(level, open.length)));
  const level = run(0, 12).find((each) => roomBelow(each) >= hours) ?? 12;
  for (const { open, taught } of days) {
    flaws.unevenness += Math.max(0, taught.length - level, Math.min(open.length, level - 1) - taught.length);
  }
  const topicOf = (course: Requirement): string => (course.togetherId ? setOf(course) : `subject ${course.subjectId}`);
  for (const topic of onceEach(courses.map(topicOf))) {
    const own = courses.filter((course) => topicOf(course) === topic);
    const held = lessons.filter(({ course }) => own.includes(course));
    addTopicFlaws(flaws, data, days, own, held);
  }
};

const addTeacherFlaws = (flaws: Flaws, data: SchoolData, teacher: Teacher, lessons: Known[]): void => {
  const teaches = (course: Requirement): boolean => teachersIn(course).includes(teacher.id);
  const hours = sum(data.requirements.filter(teaches).map(({ weeklyHours }) => weeklyHours));
  const own = lessons.filter(({ course }) => teaches(course));
  const days = daysOf(data, teacher, own).filter(({ open }) => open.length > 0);
  const longest = Math.max(6, 1 + Math.ceil(hours / Math.min(days.length, teacher.maxDays ?? Infinity)));
  for (const day of days) {
    flaws.teacherGaps += waits(day);
    flaws.longDays += Math.max(0, day.taught.length - longest);
    if (day.taught.length === 1 && hours > 1) flaws.loneLessons++;
  }
};

/** Every lesson takes up its periods here, whether or not it breaks a rule. */
export const findFlaws = (data: SchoolData, lessons: Known[]): Flaws & { gaps: (Cell & { classId: string })[] } => {
  const flaws = Object.fromEntries(Object.keys(CHECKED_WEIGHTS).map((name) => [name, 0])) as Flaws;
  const attending = new Map(data.requirements.map((course) => [course, classesIn(data, course)]));
  const gaps = data.classes.flatMap((schoolClass) => {
    const attends = (course: Requirement): boolean => attending.get(course)!.includes(schoolClass.id);
    const own = lessons.filter(({ course }) => attends(course));
    const days = daysOf(data, schoolClass, own);
    addClassFlaws(flaws, data, days, data.requirements.filter(attends), own);
    if (schoolClass.gapsAllowed) {
      flaws.freePeriods += sum(days.map(waits));
      return [];
    }
    return days.flatMap((each) =>
      freeBeforeLast(each).map((period) => ({ classId: schoolClass.id, day: each.day, period })),
    );
  });
  for (const teacher of data.teachers) addTeacherFlaws(flaws, data, teacher, lessons);
  return { ...flaws, gaps };
};
