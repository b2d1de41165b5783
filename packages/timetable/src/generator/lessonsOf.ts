import type { Lesson } from '../entities/version';
import { NONE } from '../numbering/slots';
import type { Plan } from './plan';
import { nameRooms } from './rooms';

/** The plan as stored lessons: the fixed ones first, then class by class. */
export const lessonsOf = (plan: Plan): Lesson[] => {
  const { grid, layout } = plan;
  const { school, firstTeacher: classCount, firstRoom, teacherRow, roomRow, poolRow } = layout;
  const { requirements, rooms } = school.data;
  const { count, cells } = school.slots;
  const roomAt = nameRooms(plan);

  const lessonAt = (requirement: number, slot: number): Lesson => {
    const { id, classId, teacherId } = requirements[requirement]!;
    const { day, period } = cells[slot]!;
    let roomId = null;
    if (roomRow[requirement] !== NONE) roomId = rooms[roomRow[requirement]! / count - firstRoom]!.id;
    else if (poolRow[requirement] !== NONE) roomId = rooms[roomAt[teacherRow[requirement]! + slot]!]!.id;
    return { requirementId: id, classId, teacherId, roomId, day, period, manual: false };
  };

  const lessons = plan.fixed.map(({ requirement, slot, pinned }) => pinned ?? lessonAt(requirement, slot));
  for (let cell = 0, end = classCount * count; cell < end; cell++) {
    const requirement = grid[cell]!;
    if (requirement >= 0) lessons[lessons.length] = lessonAt(requirement, cell % count);
  }
  return lessons;
};
