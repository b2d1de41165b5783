import type { Proof } from '../diagnosis/proof';
import type { SchoolData, Teacher } from '../entities/records';
import type { Cell, Week } from '../entities/week';
import { buildSchool } from './buildSchool';

const weekOf = (days: number, periodsPerDay: number): Partial<Week> => ({
  days: [0, 1, 2].slice(0, days),
  periodsPerDay,
});

/** A teacher from their availability, day by day: `'x. ..'` is unavailable in Monday's first period alone. */
const away = (picture: string): Partial<Teacher> => ({
  unavailable: picture
    .split(' ')
    .flatMap((periods, day) =>
      [...periods].flatMap((mark, i): Cell[] => (mark === 'x' ? [{ day, period: i + 1 }] : [])),
    ),
});

const NEEDS_LAB = { Science: { requiresRoomType: 'lab' } };
const LAB = { roomType: 'lab' };

/** For each kind of proof, a small school that passes the pre-check and has that proof first. */
export const impossibleSchools = (): Record<Proof['kind'], SchoolData> => ({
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
});
