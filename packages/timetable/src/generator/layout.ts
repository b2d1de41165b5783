import type { NumberedSchool } from '../numbering/numberSchool';
import { filled, NONE } from '../numbering/slots';

/** The rooms of one type. The search only counts how many are in use in a slot; they are named at the end. */
export type Pool = { rooms: readonly number[]; teacherRows: number[] };

/**
 * Where things are on a plan. Classes, teachers and rooms are all holders, numbered in that order, and a holder's row
 * starts at `holder * slots.count`.
 */
export type Layout = {
  school: NumberedSchool;
  firstTeacher: number;
  firstRoom: number;
  holderCount: number;
  /** By requirement; `NONE` where it has no class of its own, no single room or no pool. */
  classRow: number[];
  teacherRow: number[];
  roomRow: number[];
  poolRow: number[];
  pools: Pool[];
};

export const createLayout = (school: NumberedSchool, roomChoices: NumberedSchool['roomChoices']): Layout => {
  const { data, classOf, teacherOf } = school;
  const slotCount = school.slots.count;
  const firstTeacher = data.classes.length;
  const firstRoom = firstTeacher + data.teachers.length;

  const pools: Pool[] = [];
  const poolOfRoom = filled(data.rooms.length, NONE);
  for (const rooms of school.roomsOfType.values()) {
    if (rooms.length === 1) continue;
    for (const room of rooms) poolOfRoom[room] = pools.length;
    pools.push({ rooms, teacherRows: [] });
  }

  const classRow = filled(classOf.length, NONE);
  const teacherRow = filled(classOf.length, NONE);
  const roomRow = filled(classOf.length, NONE);
  const poolRow = filled(classOf.length, NONE);
  for (let requirement = 0; requirement < classOf.length; requirement++) {
    const schoolClass = classOf[requirement]!;
    if (schoolClass !== NONE) classRow[requirement] = schoolClass * slotCount;
    const row = (teacherRow[requirement] = (firstTeacher + teacherOf[requirement]!) * slotCount);
    const rooms = roomChoices[requirement];
    if (!rooms || rooms.length === 0) continue;
    if (rooms.length === 1) roomRow[requirement] = (firstRoom + rooms[0]!) * slotCount;
    // A named room also uses up one room of its type.
    const pool = poolOfRoom[rooms[0]!]!;
    if (pool === NONE) continue;
    poolRow[requirement] = pool * slotCount;
    if (!pools[pool]!.teacherRows.includes(row)) pools[pool]!.teacherRows.push(row);
  }

  const holderCount = firstRoom + data.rooms.length;
  return { school, firstTeacher, firstRoom, holderCount, classRow, teacherRow, roomRow, poolRow, pools };
};
