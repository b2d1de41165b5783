import type { Requirement, SchoolData } from '../entities/records';
import type { Week } from '../entities/week';
import { away, buildSchool } from './buildSchool';

const weekOf = (days: number, periodsPerDay: number): Partial<Week> => ({
  days: [0, 1, 2].slice(0, days),
  periodsPerDay,
});

const fixedOn = (day: number, period: number): Partial<Requirement> => ({ fixed: [{ day, period }] });

const NEEDS_LAB = { Science: { requiresRoomType: 'lab' } };
const LAB = { roomType: 'lab' };

/** Small schools that pass the pre-check, each impossible in its own way. */
export const impossibleSchools = (): Record<string, SchoolData> => ({
  noRoomOfType: buildSchool({
    rows: [
      ['7A', 'Science', 'T1', 3],
      ['7A', 'Maths', 'T2', 3],
    ],
    subjects: NEEDS_LAB,
  }),
  roomOfWrongType: buildSchool({
    rows: [['7A', 'Science', 'T1', 2, 'Hall']],
    subjects: NEEDS_LAB,
    rooms: { Lab: LAB },
  }),
  roomsOverbooked: buildSchool({
    week: weekOf(2, 2),
    rows: [
      ['7A', 'Science', 'T1', 2],
      ['7B', 'Science', 'T2', 2],
      ['7A', 'Maths', 'T3', 1],
      ['7B', 'Maths', 'T4', 1],
    ],
    teachers: { T1: away('.. .x'), T2: away('.. .x') },
    subjects: NEEDS_LAB,
    rooms: { Lab: LAB },
  }),
  commonShortOfSlots: buildSchool({
    week: weekOf(2, 2),
    rows: [
      [null, 'Assembly', 'T1', 2],
      [null, 'Choir', 'T2', 1],
      ['7A', 'Maths', 'T3', 1],
    ],
    teachers: { T1: away('.x .x'), T2: away('.x .x') },
  }),
  teacherBesideCommon: buildSchool({
    week: weekOf(2, 2),
    rows: [
      [null, 'Assembly', 'T1', 1],
      ['7A', 'Maths', 'T2', 2],
      ['7B', 'Maths', 'T2', 2],
      ['7A', 'Art', 'T3', 1],
      ['7B', 'Art', 'T4', 1],
    ],
  }),
  teachersShareSlots: buildSchool({
    week: weekOf(2, 3),
    rows: [
      ['7A', 'Maths', 'T1', 2],
      ['7A', 'Art', 'T2', 2],
      ['7A', 'Music', 'T3', 1],
    ],
    teachers: { T1: away('... xxx'), T2: away('... xxx') },
  }),
  daysCutShort: buildSchool({
    week: weekOf(2, 3),
    rows: [
      ['7A', 'Maths', 'T1', 3],
      ['7A', 'Art', 'T2', 2],
    ],
    teachers: { T1: away('x.. ...'), T2: away('x.. ...') },
  }),
  teachersOutOfReach: buildSchool({
    week: weekOf(1, 4),
    rows: [
      ['7A', 'Maths', 'T1', 2],
      ['7A', 'Art', 'T2', 1],
    ],
    teachers: { T2: away('xxx.') },
  }),
  periodsShortOfHours: buildSchool({
    week: weekOf(3, 2),
    rows: [
      ['7A', 'Maths', 'T1', 1],
      ['7A', 'Art', 'T2', 4],
    ],
    teachers: { T2: away('x. x. ..') },
  }),
  lateOnTwoDays: buildSchool({
    week: weekOf(2, 3),
    rows: [
      ['7A', 'Maths', 'T1', 1],
      ['7A', 'Art', 'T2', 3],
    ],
    teachers: { T2: away('x.. x..') },
  }),
  periodShortOfTeachers: buildSchool({
    week: weekOf(2, 3),
    rows: [
      ['7A', 'Maths', 'T1', 2],
      ['7B', 'Maths', 'T1', 2],
      ['7A', 'Art', 'T2', 2],
      ['7B', 'Art', 'T3', 2],
    ],
    teachers: { T2: away('x.. ...'), T3: away('x.. ...') },
  }),
  periodShortOfRooms: buildSchool({
    week: weekOf(2, 3),
    rows: [
      ['7A', 'Science', 'T1', 2],
      ['7B', 'Science', 'T4', 2],
      ['7A', 'Art', 'T2', 2],
      ['7B', 'Art', 'T3', 2],
    ],
    teachers: { T2: away('x.. ...'), T3: away('x.. ...') },
    subjects: NEEDS_LAB,
    rooms: { Lab: LAB },
  }),
  periodShortOfClasses: buildSchool({
    week: weekOf(3, 2),
    rows: ['T1', 'T2', 'T3'].flatMap((teacher) =>
      ['7A', '7B'].map((id): [string, string, string, number] => [id, 'Maths', teacher, 1]),
    ),
    teachers: { T1: away('.. xx xx'), T2: away('.x .x xx'), T3: away('.x xx .x') },
  }),
  weekTooThin: buildSchool({
    week: weekOf(2, 3),
    rows: ['7A', '7B', '7C'].flatMap((id, i): [string, string, string, number][] => [
      [id, 'Maths', 'T1', 1],
      [id, 'Art', `T${i + 2}`, 2],
    ]),
    teachers: { T2: away('x.. x..'), T3: away('x.. x..'), T4: away('x.. x..') },
  }),
  teacherWantedTwice: buildSchool({
    rows: [
      ['7A', 'French', 'T1', 2, { togetherId: 'languages' }],
      ['7A', 'German', 'T1', 2, { togetherId: 'languages' }],
    ],
  }),
  noPeriodOpenToAll: buildSchool({
    week: weekOf(1, 2),
    rows: [
      ['7A', 'French', 'T1', 1, { togetherId: 'languages' }],
      ['7A', 'German', 'T2', 1, { togetherId: 'languages' }],
    ],
    teachers: { T1: away('x.'), T2: away('.x') },
  }),
  noStretchLongEnough: buildSchool({
    week: { breaksAfter: [2] },
    rows: [['7A', 'Art', 'T1', 3, { longLessons: [3] }]],
  }),
  tooFewStretches: buildSchool({
    week: { ...weekOf(1, 7), lunchPeriod: 3 },
    rows: ['7A', '7B'].map((id) => [id, 'Workshop', 'T1', 3, { longLessons: [3] }]),
    classes: { '7A': { gapsAllowed: true }, '7B': { gapsAllowed: true } },
  }),
  doublesOverDailyMaximum: buildSchool({
    week: weekOf(2, 4),
    rows: [['7A', 'Art', 'T1', 6, { longLessons: [2, 2, 2] }]],
    teachers: { T1: { maxDailyHours: 3 } },
  }),
  fixedOverDaysMaximum: buildSchool({
    rows: [['7A', 'Art', 'T1', 3, { fixed: [0, 1].map((day) => ({ day, period: 1 })) }]],
    teachers: { T1: { maxDays: 1 } },
  }),
  fixedTimeClosed: buildSchool({ rows: [['7A', 'Art', 'T1', 1, fixedOn(0, 1)]], teachers: { T1: away('x') } }),
  fixedOverBreak: buildSchool({
    week: { breaksAfter: [1] },
    rows: [['7A', 'Art', 'T1', 2, { longLessons: [2], fixed: [{ day: 0, period: 1, length: 2 }] }]],
  }),
  fixedTimesClash: buildSchool({ rows: ['7A', '7B'].map((id) => [id, 'Art', 'T1', 1, fixedOn(0, 1)]) }),
  fixedTimeForcesGap: buildSchool({
    rows: [
      ['7A', 'Swimming', 'T1', 1, fixedOn(0, 4)],
      ['7A', 'Maths', 'T2', 2],
    ],
  }),
  fixedTimeTakesTheTeacher: buildSchool({
    week: weekOf(1, 2),
    rows: [
      [null, 'Meeting', 'T1', 1, { ...fixedOn(0, 1), isCommon: false }],
      ['7A', 'Maths', 'T1', 1],
    ],
  }),
  commonCourseTooLate: buildSchool({
    week: weekOf(2, 6),
    rows: [
      [null, 'Assembly', 'T1', 1],
      ['7A', 'Maths', 'T2', 2],
      ['7B', 'Maths', 'T3', 3],
    ],
    teachers: { T1: away('xxxx.. xxxx..') },
  }),
});
