import type { Requirement, SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';

/** A broken hard rule. `lessons` are places in the list. */
export type BrokenRule = { rule: string; lessons: number[] };

export type Judgement = {
  broken: BrokenRule[];
  placed: number;
  required: number;
  classGaps: number;
  capOverruns: number;
  /** The score neither rounded nor clamped. */
  points: number;
  score: number;
  bunching: number;
  unevenness: number;
  teacherGaps: number;
  discomfort: number;
};

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

const upTo = (last: number): number[] => Array.from({ length: last }, (_, i) => i + 1);

const sameType = (a: string | null | undefined, b: string): boolean =>
  (a ?? '').trim().toLowerCase() === b.trim().toLowerCase();

const periodsOn = ({ school }: SchoolData, day: number): number[] => {
  if (!school.days.includes(day)) return [];
  const last = school.halfDays.find((half) => half.day === day)?.lastPeriod ?? school.periodsPerDay;
  return upTo(last).filter((period) => period !== school.lunchPeriod);
};

const isAway = ({ teachers }: SchoolData, teacherId: string, day: number, period: number): boolean =>
  teachers.some(
    ({ id, unavailable }) => id === teacherId && unavailable.some((c) => c.day === day && c.period === period),
  );

const attends = (item: Lesson | Requirement, classId: string): boolean =>
  item.classId === null || item.classId === classId;

const rulesBrokenAlone = (data: SchoolData, lesson: Lesson, requirement: Requirement | undefined): string[] => {
  if (!requirement) return ['requirement'];
  const roomType = data.subjects.find(({ id }) => id === requirement.subjectId)?.requiresRoomType;
  const room = data.rooms.find(({ id }) => id === lesson.roomId);
  const hasItsTeacher = lesson.teacherId === requirement.teacherId;
  return Object.entries({
    cell: !periodsOn(data, lesson.day).includes(lesson.period),
    class: lesson.classId !== requirement.classId,
    teacher: !hasItsTeacher,
    unavailable:
      hasItsTeacher &&
      periodsOn(data, lesson.day).includes(lesson.period) &&
      isAway(data, lesson.teacherId, lesson.day, lesson.period),
    room:
      (lesson.roomId !== null && !room) ||
      (requirement.roomId !== null && requirement.roomId !== lesson.roomId) ||
      (!!roomType && !sameType(room?.roomType, roomType)),
  }).flatMap(([rule, isBroken]) => (isBroken ? [rule] : []));
};

const seatsTakenBy = (data: SchoolData, lesson: Lesson): string[] => {
  if (!periodsOn(data, lesson.day).includes(lesson.period)) return [];
  return [
    ...data.classes.filter(({ id }) => attends(lesson, id)).map(({ id }) => `class ${id}`),
    ...data.teachers.filter(({ id }) => id === lesson.teacherId).map(({ id }) => `teacher ${id}`),
    ...data.rooms.filter(({ id }) => id === lesson.roomId).map(({ id }) => `room ${id}`),
  ].map((holder) => `${holder} ${lesson.day} ${lesson.period}`);
};

const measureClass = (data: SchoolData, lessons: readonly Lesson[], classId: string) => {
  const { days, periodsPerDay } = data.school;
  const curriculum = data.requirements.filter((requirement) => attends(requirement, classId));
  const attended = lessons.filter((l) => attends(l, classId) && periodsOn(data, l.day).includes(l.period));
  const weeklyHours = sum(curriculum.map((requirement) => requirement.weeklyHours));
  const roomBelow = (level: number): number => sum(days.map((day) => Math.min(level, periodsOn(data, day).length)));
  const level = [0, ...upTo(periodsPerDay)].find((each) => roomBelow(each) >= weeklyHours) ?? periodsPerDay;
  const totals = { gaps: 0, bunching: 0, unevenness: 0 };

  for (const day of days) {
    const periods = periodsOn(data, day);
    const today = attended.filter((lesson) => lesson.day === day);
    const taught = new Set(today.map((lesson) => lesson.period));
    totals.gaps += periods.filter((period) => !taught.has(period) && period < Math.max(...taught)).length;
    totals.unevenness += Math.max(0, taught.size - level, Math.min(periods.length, level - 1) - taught.size);
    for (const subjectId of new Set(curriculum.map((requirement) => requirement.subjectId))) {
      const rows = curriculum.filter((requirement) => requirement.subjectId === subjectId);
      const held = today.filter((l) => rows.some(({ id, classId }) => id === l.requirementId && classId === l.classId));
      totals.bunching += Math.max(0, held.length - Math.ceil(sum(rows.map((row) => row.weeklyHours)) / days.length));
    }
  }
  return totals;
};

const countTeacherGaps = (data: SchoolData, lessons: readonly Lesson[], teacherId: string): number => {
  const own = lessons.filter((lesson) => lesson.teacherId === teacherId);
  return sum(
    data.school.days.map((day) => {
      const periods = periodsOn(data, day);
      const taught = periods.filter((period) => own.some((lesson) => lesson.day === day && lesson.period === period));
      const between = periods.filter((period) => period > Math.min(...taught) && period < Math.max(...taught));
      return between.filter((period) => !taught.includes(period) && !isAway(data, teacherId, day, period)).length;
    }),
  );
};

/** Judges a timetable in the plainest way. It shares no code with the rule book or the generator, which it tests. */
export const judge = (data: SchoolData, lessons: readonly Lesson[]): Judgement => {
  const broken: BrokenRule[] = [];
  const seated = new Map<string, number[]>();
  const seatsOfCounted = new Set<string>();
  const counted = new Map<string, number>();
  const placesOf = (test: (lesson: Lesson) => boolean): number[] =>
    lessons.map((lesson, place) => (test(lesson) ? place : -1)).filter((place) => place >= 0);

  lessons.forEach((lesson, place) => {
    const requirement = data.requirements.find(({ id }) => id === lesson.requirementId);
    const alone = rulesBrokenAlone(data, lesson, requirement);
    const seats = seatsTakenBy(data, lesson);
    const before = counted.get(lesson.requirementId) ?? 0;
    broken.push(...alone.map((rule) => ({ rule, lessons: [place] })));
    seats.forEach((seat) => seated.set(seat, [...(seated.get(seat) ?? []), place]));
    if (alone.length === 0 && before < requirement!.weeklyHours && !seats.some((seat) => seatsOfCounted.has(seat))) {
      counted.set(lesson.requirementId, before + 1);
      seats.forEach((seat) => seatsOfCounted.add(seat));
    }
  });
  for (const [seat, places] of seated) {
    if (places.length > 1) broken.push({ rule: `${seat.split(' ')[0]} twice`, lessons: places });
  }
  for (const { id, weeklyHours } of data.requirements) {
    const places = placesOf((lesson) => lesson.requirementId === id);
    if (places.length > weeklyHours) broken.push({ rule: 'surplus', lessons: places });
  }
  for (const { id, maxWeeklyHours } of data.teachers) {
    const places = placesOf((lesson) => lesson.teacherId === id);
    if (places.length > maxWeeklyHours) broken.push({ rule: 'maximum', lessons: places });
  }

  const classes = data.classes.map(({ id }) => measureClass(data, lessons, id));
  const classGaps = sum(classes.map((each) => each.gaps));
  const bunching = sum(classes.map((each) => each.bunching));
  const unevenness = sum(classes.map((each) => each.unevenness));
  const teacherGaps = sum(data.teachers.map(({ id }) => countTeacherGaps(data, lessons, id)));
  const capOverruns = broken.filter(({ rule }) => rule === 'maximum').length;
  const placed = sum([...counted.values()]);
  const required = sum(data.requirements.map((requirement) => requirement.weeklyHours));
  const points = (required === 0 ? 0 : (100 * placed) / required) - 2 * classGaps - 5 * capOverruns;
  const score = Math.min(Math.max(Math.floor(points), 0), broken.length === 0 ? 100 : 99);
  const discomfort = 3 * bunching + 2 * unevenness + teacherGaps;
  return {
    broken,
    placed,
    required,
    classGaps,
    capOverruns,
    points,
    score,
    bunching,
    unevenness,
    teacherGaps,
    discomfort,
  };
};
