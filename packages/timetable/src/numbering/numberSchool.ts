import { cachedByIdentity } from '../cachedByIdentity';
import { nameKey } from '../entities/names';
import type { SchoolData } from '../entities/records';
import { LESSONS_IN } from './dayMasks';
import { CELL_STRIDE, filled, NONE, numberSlots, type Slots } from './slots';

/** A school in integers. A record's number is its place in its list in `data`. */
export type NumberedSchool = {
  data: SchoolData;
  slots: Slots;
  classNumber: Map<string, number>;
  teacherNumber: Map<string, number>;
  roomNumber: Map<string, number>;
  requirementNumber: Map<string, number>;
  /** By requirement; `NONE` for a common course. */
  classOf: number[];
  teacherOf: number[];
  subjectOf: number[];
  hoursOf: number[];
  /** By requirement: the rooms that it may use. Null when it needs none, empty when none will do. */
  roomChoices: (readonly number[] | null)[];
  /** By the `nameKey` of the type. */
  roomsOfType: Map<string, number[]>;
  commonRequirements: number[];
  /** Without the common courses. */
  requirementsOfClass: number[][];
  requirementsOfTeacher: number[][];
  /** With the common courses. */
  classHours: number[];
  teacherHours: number[];
  requiredHours: number;
  /** Day masks by `teacher * slots.dayCount + day`. */
  unavailable: number[];
};

const numberRecords = (records: readonly { id: string }[]): Map<string, number> => {
  const numbers = new Map<string, number>();
  for (let i = 0; i < records.length; i++) numbers.set(records[i]!.id, i);
  return numbers;
};

const groupRoomsByType = ({ rooms }: SchoolData): Map<string, number[]> => {
  const groups = new Map<string, number[]>();
  rooms.forEach(({ roomType }, room) => {
    if (!roomType) return;
    const key = nameKey(roomType);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(room);
  });
  return groups;
};

const maskUnavailable = ({ teachers }: SchoolData, { dayCount, byCell, dayOf, bitOf }: Slots): number[] => {
  const masks = filled(teachers.length * dayCount, 0);
  teachers.forEach(({ unavailable }, teacher) => {
    for (let i = 0; i < unavailable.length; i++) {
      const cell = unavailable[i]!;
      const slot = byCell[cell.day * CELL_STRIDE + cell.period]!;
      if (slot !== NONE) masks[teacher * dayCount + dayOf[slot]!]! |= bitOf[slot]!;
    }
  });
  return masks;
};

const build = (data: SchoolData): NumberedSchool => {
  const slots = numberSlots(data.school);
  const classNumber = numberRecords(data.classes);
  const teacherNumber = numberRecords(data.teachers);
  const subjectNumber = numberRecords(data.subjects);
  const roomNumber = numberRecords(data.rooms);
  const roomsOfType = groupRoomsByType(data);
  const roomsOfSubject = data.subjects.map(({ requiresRoomType }) =>
    requiresRoomType ? (roomsOfType.get(nameKey(requiresRoomType)) ?? []) : null,
  );

  const classOf: number[] = [];
  const teacherOf: number[] = [];
  const subjectOf: number[] = [];
  const hoursOf: number[] = [];
  const roomChoices: (readonly number[] | null)[] = [];
  const commonRequirements: number[] = [];
  const requirementsOfClass = data.classes.map((): number[] => []);
  const requirementsOfTeacher = data.teachers.map((): number[] => []);
  const ownHours = filled(data.classes.length, 0);
  const teacherHours = filled(data.teachers.length, 0);
  let commonHours = 0;
  let requiredHours = 0;

  for (let requirement = 0; requirement < data.requirements.length; requirement++) {
    const { classId, teacherId, subjectId, roomId, weeklyHours } = data.requirements[requirement]!;
    const schoolClass = (classOf[requirement] = classId === null ? NONE : classNumber.get(classId)!);
    const teacher = (teacherOf[requirement] = teacherNumber.get(teacherId)!);
    const typedRooms = roomsOfSubject[(subjectOf[requirement] = subjectNumber.get(subjectId)!)]!;
    if (roomId === null) roomChoices[requirement] = typedRooms;
    else {
      const room = roomNumber.get(roomId)!;
      roomChoices[requirement] = typedRooms === null || typedRooms.includes(room) ? [room] : [];
    }
    hoursOf[requirement] = weeklyHours;
    requiredHours += weeklyHours;
    teacherHours[teacher]! += weeklyHours;
    requirementsOfTeacher[teacher]!.push(requirement);
    if (schoolClass === NONE) {
      commonRequirements.push(requirement);
      commonHours += weeklyHours;
    } else {
      requirementsOfClass[schoolClass]!.push(requirement);
      ownHours[schoolClass]! += weeklyHours;
    }
  }

  return {
    data,
    slots,
    classNumber,
    teacherNumber,
    roomNumber,
    requirementNumber: numberRecords(data.requirements),
    classOf,
    teacherOf,
    subjectOf,
    hoursOf,
    roomChoices,
    roomsOfType,
    commonRequirements,
    requirementsOfClass,
    requirementsOfTeacher,
    classHours: ownHours.map((hours) => hours + commonHours),
    teacherHours,
    requiredHours,
    unavailable: maskUnavailable(data, slots),
  };
};

export const numberSchool = cachedByIdentity(build);

export const isUnavailable = ({ slots, unavailable }: NumberedSchool, teacher: number, slot: number): boolean =>
  (unavailable[teacher * slots.dayCount + slots.dayOf[slot]!]! & slots.bitOf[slot]!) !== 0;

export const availableSlotCount = ({ slots, unavailable }: NumberedSchool, teacher: number): number => {
  let count = slots.count;
  for (let day = 0; day < slots.dayCount; day++) count -= LESSONS_IN[unavailable[teacher * slots.dayCount + day]!]!;
  return count;
};
