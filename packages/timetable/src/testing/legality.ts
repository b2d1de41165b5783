import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import { type Cell, usableCells } from '../entities/week';
import { judge } from './checker';

/** Whether the checker finds no fault with these lessons, and no weekly total that has grown past its limit. */
export const arriveLegally = (
  data: SchoolData,
  before: readonly Lesson[],
  after: readonly Lesson[],
  arrivals: readonly Lesson[],
): boolean =>
  judge(data, after).broken.every(({ rule, lessons }) => {
    if (rule !== 'surplus' && rule !== 'maximum') return lessons.every((index) => !arrivals.includes(after[index]!));
    const field = rule === 'surplus' ? 'requirementId' : 'teacherId';
    return lessons.length <= before.filter((lesson) => lesson[field] === after[lessons[0]!]![field]).length;
  });

/** A lesson of the requirement in the cell, once for each room that it could be given, right or wrong. */
export const lessonsInEachRoom = (data: SchoolData, requirementId: string, { day, period }: Cell): Lesson[] => {
  const { classId, teacherId } = data.requirements.find(({ id }) => id === requirementId)!;
  const roomIds = [null, ...data.rooms.map(({ id }) => id)];
  return roomIds.map((roomId) => ({ requirementId, classId, teacherId, roomId, day, period, manual: true }));
};

/** Each class gap as text, for comparing sets of them. */
export const listClassGaps = (data: SchoolData, lessons: readonly Lesson[]): string[] => {
  const cells = usableCells(data.school);
  return data.classes.flatMap(({ id }) => {
    const attended = lessons.filter(({ classId }) => classId === id || classId === null);
    const taken = cells.filter((cell) =>
      attended.some(({ day, period }) => day === cell.day && period === cell.period),
    );
    return cells
      .filter(
        (cell) => !taken.includes(cell) && taken.some(({ day, period }) => day === cell.day && period > cell.period),
      )
      .map(({ day, period }) => `${id} ${day} ${period}`);
  });
};
