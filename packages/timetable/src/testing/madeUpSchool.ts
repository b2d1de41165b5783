import type { Requirement, Room, School, SchoolClass, SchoolData, Teacher } from '../entities/records';
import type { Lesson } from '../entities/version';
import { type Cell, usableCells } from '../entities/week';
import { createRandom, type Random, shuffle } from '../random';
import { type Grid, layOutDuties } from './madeUpSchoolGrid';
import { CURRICULUM, type Duty, FULL_TIME_HOURS, hireStaff, PART_TIME_HOURS } from './madeUpSchoolStaff';
import { secondaryTimetable } from './madeUpSecondary';
import type { Timetable } from './plant';

export type MadeUpOptions = {
  classes: number;
  seed: number;
  /** From 0 to 1. The higher, the fuller the classes' weeks and the fewer the teachers' spare periods. */
  tightness?: number;
  /** Whether it uses every optional part of the model. Otherwise it uses none. */
  wholeModel?: boolean;
};

const SCHOOL: School = {
  name: 'Made-up school',
  days: [0, 1, 2, 3, 4],
  periodsPerDay: 8,
  startTime: '08:00',
  periodMinutes: 50,
  lunchPeriod: 5,
  halfDays: [{ day: 2, lastPeriod: 4 }],
};

const ASSEMBLY_CELLS: Cell[] = [
  { day: 0, period: 1 },
  { day: 4, period: 2 },
];

/** A slot is a place in this list. There are exactly as many as the curriculum has hours. */
const CELLS = usableCells(SCHOOL).filter((cell) =>
  ASSEMBLY_CELLS.every(({ day, period }) => cell.day !== day || cell.period !== period),
);
const SLOTS = CELLS.map((_, slot) => slot);
const LEVELS = 6;
const DAYS_OFF = 2;

const idOf = (prefix: string, number: number): string => `${prefix}${number + 1}`;

const makeClass = (number: number, random: Random): SchoolClass => {
  const level = 7 + (number % LEVELS);
  const stream = Math.floor(number / LEVELS);
  const letter = String.fromCharCode(65 + (stream % 26));
  const name = `${level}${letter}${stream < 26 ? '' : Math.floor(stream / 26) + 1}`;
  return { id: idOf('c', number), name, level: `Year ${level}`, studentCount: 22 + random(9) };
};

/** `days` is in order of liking. Slots rank across days before periods, which spreads a course over the week. */
const rankSlots = (days: readonly number[], isPartTime: boolean, random: Random): number[] => {
  const firstPeriod = random(SCHOOL.periodsPerDay);
  const ranks = CELLS.map(({ day, period }) => {
    const isDayOff = isPartTime && days.indexOf(day) >= days.length - DAYS_OFF;
    return (isDayOff ? 100 : 0) + ((period + firstPeriod) % SCHOOL.periodsPerDay) * days.length + days.indexOf(day);
  });
  return [...SLOTS].sort((a, b) => ranks[a]! - ranks[b]!);
};

/** Lets classes go home a period early on some days, so that their weeks differ and have slack. */
const shortenDays = (grid: Grid, tightness: number, random: Random): void => {
  const lastSlots = SLOTS.filter((slot) => CELLS[slot]!.period === SCHOOL.periodsPerDay);
  for (const week of grid) {
    for (const slot of lastSlots) if (random(100) >= tightness * 100) week[slot] = undefined;
  }
};

/** The teacher is away in spare periods only, starting from the least liked day. */
const makeTeacher = (number: number, days: readonly number[], busy: Set<number>, tightness: number): Teacher => {
  const isPartTime = busy.size <= PART_TIME_HOURS;
  const spare = CELLS.filter((_, slot) => !busy.has(slot)).sort((a, b) => days.indexOf(b.day) - days.indexOf(a.day));
  const daysOff = isPartTime ? spare.filter(({ day }) => days.indexOf(day) >= days.length - DAYS_OFF).length : 0;
  return {
    id: idOf('t', number),
    name: `Teacher ${number + 1}`,
    shortCode: idOf('T', number),
    maxWeeklyHours: (isPartTime ? PART_TIME_HOURS : FULL_TIME_HOURS) + ASSEMBLY_CELLS.length,
    unavailable: spare
      .slice(0, Math.max(daysOff, Math.floor(0.7 * tightness * spare.length)))
      .sort((a, b) => a.day - b.day || a.period - b.period)
      .map((cell) => ({ ...cell })),
  };
};

/** Rooms are built as they are first needed, so there are no more of a type than its busiest slot takes. */
const createBuilding = (): { rooms: Room[]; roomFor: (duty: Duty, slot: number) => Room | undefined } => {
  const rooms: Room[] = [{ id: 'r1', name: 'Hall', capacity: null, roomType: null }];
  const named = new Map<string, Room>();
  const inUse = new Map<string, number>();
  const studios = new Map<number, number>();
  const room = (name: string, roomType: string | null): Room => {
    if (!named.has(name)) {
      named.set(name, { id: idOf('r', rooms.length), name, capacity: 32, roomType });
      rooms.push(named.get(name)!);
    }
    return named.get(name)!;
  };
  return {
    rooms,
    roomFor: ({ course, teacher }, slot) => {
      const { roomType, department } = CURRICULUM[course]!;
      if (department === 'arts') {
        if (!studios.has(teacher)) studios.set(teacher, studios.size + 1);
        return room(`Studio ${studios.get(teacher)}`, null);
      }
      if (!roomType) return undefined;
      const key = `${roomType} ${slot}`;
      inUse.set(key, (inUse.get(key) ?? 0) + 1);
      return room(`${roomType} ${inUse.get(key)}`, roomType);
    },
  };
};

const plainTimetable = (classes: number, tightness: number, random: Random): Timetable => {
  const staffing = hireStaff(classes, random);
  const likedDays = staffing.loads.map(() => shuffle([...SCHOOL.days], random));
  const wishes = staffing.loads.map((load, i) => rankSlots(likedDays[i]!, load <= PART_TIME_HOURS, random));
  const grid = layOutDuties(staffing, classes, wishes);
  shortenDays(grid, tightness, random);

  const { rooms, roomFor } = createBuilding();
  const busy = staffing.loads.map(() => new Set<number>());
  const requirements: Requirement[] = [];
  const lessons: Lesson[] = [];
  const addRequirement = (fields: Omit<Requirement, 'id' | 'weeklyHours' | 'isCommon'>, held: [Cell, Room?][]) => {
    const { classId, teacherId } = fields;
    const id = idOf('q', requirements.length);
    requirements.push({ id, ...fields, weeklyHours: held.length, isCommon: classId === null });
    for (const [cell, room] of held) {
      lessons.push({ requirementId: id, classId, teacherId, roomId: room?.id ?? null, ...cell, manual: false });
    }
  };

  grid.forEach((week, schoolClass) =>
    CURRICULUM.forEach(({ roomType }, course) => {
      const slots = SLOTS.filter((slot) => week[slot]?.course === course);
      if (slots.length === 0) return;
      const duty = week[slots[0]!]!;
      const held = slots.map((slot): [Cell, Room?] => [CELLS[slot]!, roomFor(duty, slot)]);
      for (const slot of slots) busy[duty.teacher]!.add(slot);
      addRequirement(
        {
          classId: idOf('c', schoolClass),
          subjectId: idOf('s', course),
          teacherId: idOf('t', duty.teacher),
          roomId: (roomType ? undefined : held[0]![1]?.id) ?? null,
        },
        held,
      );
    }),
  );
  const assembly = { name: 'Assembly', color: '#777777', roomType: undefined };
  addRequirement(
    { classId: null, subjectId: idOf('s', CURRICULUM.length), teacherId: idOf('t', busy.length - 1), roomId: 'r1' },
    ASSEMBLY_CELLS.map((cell) => [cell, rooms[0]]),
  );

  const data: SchoolData = {
    school: { ...SCHOOL },
    classes: grid.map((_, number) => makeClass(number, random)),
    teachers: busy.map((slots, number) => makeTeacher(number, likedDays[number]!, slots, tightness)),
    subjects: [...CURRICULUM, assembly].map(({ name, color, roomType }, number) => ({
      id: idOf('s', number),
      name,
      color,
      requiresRoomType: roomType ?? null,
    })),
    rooms,
    requirements,
  };
  return { data, lessons };
};

/** A seeded school, and the timetable of score 100 that it was built around. */
export const madeUpTimetable = ({ classes, seed, tightness = 0.4, wholeModel }: MadeUpOptions): Timetable =>
  (wholeModel ? secondaryTimetable : plainTimetable)(classes, tightness, createRandom(seed));

/** A seeded school that has a timetable of score 100. A plain one of up to 6 classes fits the free limits. */
export const madeUpSchool = (options: MadeUpOptions): SchoolData => madeUpTimetable(options).data;
