import type { Requirement, Room, Teacher } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { type Random, shuffle } from '../random';
import { someOf } from './chance';
import {
  ASSEMBLY,
  CELLS,
  type Draft,
  draftWeeks,
  SECONDARY,
  type SubjectId,
  SUBJECTS,
  type Time,
} from './madeUpSecondaryWeeks';
import { periodsOf, sum } from './plainModel';
import type { Timetable } from './plant';

const FULL_TIME_HOURS = 24;
const LONGEST_DAY = 6;
const SEATS = 64;

const DEPARTMENTS: Partial<Record<SubjectId, SubjectId>> = {
  computing: 'maths',
  geography: 'history',
  civics: 'history',
  music: 'art',
};

/** A teacher or a room, with the hours that it has so far. */
type Diary = { id: string; trade: string; busy: Set<number> };

const slotsOf = (times: readonly Time[]): number[] =>
  times.flatMap((time) => periodsOf(time).map((period) => time.day * 100 + period));

const dailyHours = (slots: number[]): number[] =>
  SECONDARY.days.map((day) => slots.filter((slot) => Math.floor(slot / 100) === day).length);

const spareCells = ({ busy }: Diary): Cell[] => CELLS.filter((cell) => !busy.has(slotsOf([cell])[0]!));

/** Takes the first of that trade who is free at those times, and gets another only if there is none. */
const book = (diaries: Diary[], prefix: 't' | 'r', trade: string, times: readonly Time[]): Diary => {
  const slots = slotsOf(times);
  const isBearable = (all: number[]): boolean =>
    prefix === 'r' || (all.length <= FULL_TIME_HOURS && Math.max(...dailyHours(all)) <= LONGEST_DAY);
  let diary = diaries.find(
    ({ busy, trade: own }) =>
      own === trade && slots.every((slot) => !busy.has(slot)) && isBearable([...busy, ...slots]),
  );
  if (!diary) diaries.push((diary = { id: `${prefix}${diaries.length + 1}`, trade, busy: new Set() }));
  for (const slot of slots) diary.busy.add(slot);
  return diary;
};

const makeTeacher = (diary: Diary, tightness: number, random: Random): Teacher => {
  const number = diary.id.slice(1);
  const days = dailyHours([...diary.busy]).filter((hours) => hours > 0);
  const isPartTime = days.length < SECONDARY.days.length;
  return {
    id: diary.id,
    name: `Teacher ${number}`,
    shortCode: `T${number}`,
    maxWeeklyHours: Math.max(diary.busy.size, FULL_TIME_HOURS / (isPartTime ? 2 : 1)),
    ...(isPartTime ? { maxDays: days.length } : { maxDailyHours: Math.max(LONGEST_DAY, ...days) }),
    unavailable: someOf(spareCells(diary), random(2) * tightness * 70, random),
  };
};

const makeRoom = (diary: Diary, all: Diary[]): Room => ({
  id: diary.id,
  name: `${diary.trade} ${all.filter(({ trade }) => trade === diary.trade).indexOf(diary) + 1}`,
  capacity: SEATS / (diary.trade === 'Gym' ? 1 : 2),
  roomType: diary.trade,
  ...(diary.trade === 'Gym' && { unavailable: spareCells(diary).slice(-2) }),
});

/** A school that uses the whole model. Teachers and rooms are added as its hidden timetable needs them. */
export const secondaryTimetable = (classCount: number, tightness: number, random: Random): Timetable => {
  const { classes, drafts } = draftWeeks(classCount, tightness, random);
  const [staff, rooms]: [Diary[], Diary[]] = [[], []];
  const requirements: Requirement[] = [];
  const lessons: Lesson[] = [];

  const addCourse = ({ subjectId, times, fields }: Omit<Draft, 'staff'>, teachers: Diary[]): void => {
    const [teacherId = null, ...coTeacherIds] = teachers.map(({ id }) => id);
    const lengths = times.map(({ length = 1 }) => length);
    const course: Requirement = {
      id: `q${requirements.length + 1}`,
      classId: null,
      isCommon: false,
      subjectId,
      teacherId,
      roomId: null,
      weeklyHours: sum(lengths),
      ...(coTeacherIds.length > 0 && { coTeacherIds }),
      ...(lengths.length < sum(lengths) && { longLessons: lengths.filter((length) => length > 1) }),
      ...fields,
    };
    requirements.push(course);
    const type = SUBJECTS[subjectId].requiresRoomType;
    for (const time of times) {
      const roomId = type ? book(rooms, 'r', type, [time]).id : course.roomId;
      lessons.push({ requirementId: course.id, classId: course.classId, teacherId, roomId, ...time, manual: false });
    }
  };

  for (const draft of drafts) {
    const trade = DEPARTMENTS[draft.subjectId] ?? draft.subjectId;
    addCourse(
      draft,
      Array.from({ length: draft.staff }, () => book(staff, 't', trade, draft.times)),
    );
  }
  const assembly = { isCommon: true, roomId: 'hall', fixed: [ASSEMBLY] };
  addCourse({ subjectId: 'assembly', times: [ASSEMBLY], fields: assembly }, [book(staff, 't', 'english', [ASSEMBLY])]);
  const meeting = shuffle(CELLS.slice(1), random).slice(0, 1);
  const heads = ['maths', 'science', 'history'].map((trade) => book(staff, 't', trade, meeting));
  addCourse({ subjectId: 'meeting', times: meeting, fields: { unavailable: [ASSEMBLY] } }, heads);

  const data = {
    school: { ...SECONDARY },
    classes,
    teachers: staff.map((diary) => makeTeacher(diary, tightness, random)),
    subjects: Object.entries(SUBJECTS).map(([id, subject]) => ({ id, ...subject })),
    rooms: [
      { id: 'hall', name: 'Hall', capacity: null, roomType: null },
      ...rooms.map((diary) => makeRoom(diary, rooms)),
    ],
    requirements,
  };
  return { data, lessons };
};
