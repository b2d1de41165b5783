// Classes, teachers and rooms are numbered together as holders, in that order.
import type { HolderType, RecordRef } from '../entities/records';
import type { NumberedSchool } from './numberSchool';

export const recordOfHolder = ({ data }: NumberedSchool, holder: number): RecordRef<HolderType> => {
  const teacher = holder - data.classes.length;
  const room = teacher - data.teachers.length;
  if (teacher < 0) return { type: 'class', id: data.classes[holder]!.id };
  return room < 0 ? { type: 'teacher', id: data.teachers[teacher]!.id } : { type: 'room', id: data.rooms[room]!.id };
};

/** Writes `mark` in each cell in which a teacher is unavailable, in a grid by `holder * slots.count + slot`. */
export const markUnavailable = ({ data, slots, unavailable }: NumberedSchool, grid: number[], mark: number): void => {
  const { count, dayCount, firstOfDay } = slots;
  for (let teacherDay = 0; teacherDay < unavailable.length; teacherDay++) {
    let mask = unavailable[teacherDay]!;
    if (mask === 0) continue;
    const day = teacherDay % dayCount;
    let cell = (data.classes.length + (teacherDay - day) / dayCount) * count + firstOfDay[day]!;
    for (; mask !== 0; mask >>= 1, cell++) if (mask & 1) grid[cell] = mark;
  }
};
