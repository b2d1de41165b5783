import type { Cell } from '../../entities/week';
import { comfortTargets, DISCOMFORT_WEIGHT, unevennessOfDay } from '../comfortTargets';
import { FREE_BETWEEN, LESSONS_IN } from '../dayMasks';
import { filled, NONE } from '../slots';
import { type Board, EVERY_CLASS } from './board';
import { isRoomTooSmall, studentsOf } from './lessonRules';

export type TeacherCell = Cell & { teacherId: string };

/** A class has `hours` lessons of one subject on a day, where `fairShare` would do. */
export type BunchedSubject = { classId: string; subjectId: string; day: number; hours: number; fairShare: number };

/** A class has `hours` lessons on a day, and would have `levelHours` if its week were level. */
export type UnevenDay = { classId: string; day: number; hours: number; levelHours: number };

export type SmallRoom = {
  requirementId: string;
  roomId: string;
  students: number;
  capacity: number;
  lessons: number[];
};

export type Discomfort = {
  /** 3 × bunching + 2 × unevenness + teacher gaps. It never changes the score. */
  discomfort: number;
  bunching: number;
  unevenness: number;
  bunchedSubjects: BunchedSubject[];
  unevenDays: UnevenDay[];
  teacherGaps: TeacherCell[];
};

/** Lessons by `course * slots.dayCount + day`, and the keys at which they are beyond the course's fair share. */
export const countCourseDays = (board: Board): { daily: number[]; bunched: number[] } => {
  const { school, requirementOf, slotOf, classOf } = board;
  const { dayCount, dayOf } = school.slots;
  const { courseOf, commonCourses, fairShare } = comfortTargets(school);
  const askedClass = school.classOf;
  const daily = filled(fairShare.length * dayCount, 0);
  const bunched: number[] = [];
  const count = (course: number, day: number): void => {
    if (daily[course * dayCount + day]!++ === fairShare[course]) bunched.push(course * dayCount + day);
  };
  for (let lesson = 0; lesson < slotOf.length; lesson++) {
    const requirement = requirementOf[lesson]!;
    const slot = slotOf[lesson]!;
    if (requirement === NONE || slot === NONE) continue;
    if (askedClass[requirement] !== NONE) {
      if (classOf[lesson] === askedClass[requirement]) count(courseOf[requirement]!, dayOf[slot]!);
    } else if (classOf[lesson] === EVERY_CLASS) {
      for (const course of commonCourses.get(requirement)!) count(course, dayOf[slot]!);
    }
  }
  return { daily, bunched };
};

const findBunchedSubjects = (board: Board): BunchedSubject[] => {
  const { data, slots } = board.school;
  const { courseClass, courseSubject, fairShare } = comfortTargets(board.school);
  const { daily, bunched } = countCourseDays(board);
  return bunched.map((key) => {
    const course = Math.floor(key / slots.dayCount);
    return {
      classId: data.classes[courseClass[course]!]!.id,
      subjectId: data.subjects[courseSubject[course]!]!.id,
      day: data.school.days[key % slots.dayCount]!,
      hours: daily[key]!,
      fairShare: fairShare[course]!,
    };
  });
};

const findUnevenDays = ({ school, busy }: Board): UnevenDay[] => {
  const { data, slots } = school;
  const { dayCount, dayLength } = slots;
  const { level } = comfortTargets(school);
  const uneven: UnevenDay[] = [];
  for (let schoolClass = 0; schoolClass < level.length; schoolClass++) {
    const longest = level[schoolClass]!;
    for (let day = 0; day < dayCount; day++) {
      const hours = LESSONS_IN[busy[schoolClass * dayCount + day]!]!;
      const distance = hours === longest ? 0 : unevennessOfDay(hours, longest, dayLength[day]!);
      if (distance === 0) continue;
      const levelHours = hours > longest ? longest : hours + distance;
      uneven.push({ classId: data.classes[schoolClass]!.id, day: data.school.days[day]!, hours, levelHours });
    }
  }
  return uneven;
};

const findTeacherGaps = ({ school, busy, firstTeacher }: Board): TeacherCell[] => {
  const { data, unavailable } = school;
  const { dayCount, firstOfDay, cells } = school.slots;
  const offset = firstTeacher * dayCount;
  const gaps: TeacherCell[] = [];
  for (let key = 0; key < unavailable.length; key++) {
    let free = FREE_BETWEEN[busy[offset + key]!]! & ~unavailable[key]!;
    if (free === 0) continue;
    const teacherId = data.teachers[Math.floor(key / dayCount)]!.id;
    for (let slot = firstOfDay[key % dayCount]!; free !== 0; slot++, free >>= 1) {
      if (free & 1) gaps.push({ teacherId, day: cells[slot]!.day, period: cells[slot]!.period });
    }
  }
  return gaps;
};

export const discomfortOf = (bunching: number, unevenness: number, teacherGaps: number): number =>
  DISCOMFORT_WEIGHT.bunching * bunching +
  DISCOMFORT_WEIGHT.unevenness * unevenness +
  DISCOMFORT_WEIGHT.teacherGaps * teacherGaps;

export const findDiscomfort = (board: Board): Discomfort => {
  const bunchedSubjects = findBunchedSubjects(board);
  const unevenDays = findUnevenDays(board);
  const teacherGaps = findTeacherGaps(board);
  const bunching = bunchedSubjects.reduce((sum, { hours, fairShare }) => sum + hours - fairShare, 0);
  const unevenness = unevenDays.reduce((sum, { hours, levelHours }) => sum + Math.abs(hours - levelHours), 0);
  const discomfort = discomfortOf(bunching, unevenness, teacherGaps.length);
  return { discomfort, bunching, unevenness, bunchedSubjects, unevenDays, teacherGaps };
};

export const findSmallRooms = ({ school, requirementOf, roomOf }: Board): SmallRoom[] => {
  const { rooms, requirements } = school.data;
  if (rooms.every(({ capacity }) => capacity === null)) return [];
  const small = new Map<number, SmallRoom>();
  for (let lesson = 0; lesson < roomOf.length; lesson++) {
    const room = roomOf[lesson]!;
    const requirement = requirementOf[lesson]!;
    if (room === NONE || requirement === NONE || !isRoomTooSmall(school, requirement, room)) continue;
    const key = requirement * rooms.length + room;
    if (!small.has(key)) {
      small.set(key, {
        requirementId: requirements[requirement]!.id,
        roomId: rooms[room]!.id,
        students: studentsOf(school, requirement),
        capacity: rooms[room]!.capacity!,
        lessons: [],
      });
    }
    small.get(key)!.lessons.push(lesson);
  }
  return [...small.values()];
};
