import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { brokenRules, judge, type RuleName } from './checker';
import { byId, partnersOf, sum } from './plainModel';

const TOTALS: RuleName[] = ['surplus', 'maximum'];

/** Whether the checker finds no fault with these lessons, and no weekly total that has grown past its limit. */
export const arriveLegally = (
  data: SchoolData,
  before: readonly Lesson[],
  after: readonly Lesson[],
  arrivals: readonly Lesson[],
): boolean => {
  const hoursAt = (lessons: readonly Lesson[], places: number[]): number =>
    sum(places.map((place) => lessons[place]!.length ?? 1));
  return brokenRules(data, after).every(({ rule, lessons }) => {
    if (lessons.every((place) => !arrivals.includes(after[place]!))) return true;
    if (!TOTALS.includes(rule)) return false;
    const courseIds = lessons.map((place) => after[place]!.requirementId);
    return brokenRules(data, before).some(
      (earlier) =>
        earlier.rule === rule &&
        earlier.lessons.every((place) => courseIds.includes(before[place]!.requirementId)) &&
        hoursAt(before, earlier.lessons) >= hoursAt(after, lessons),
    );
  });
};

/** A lesson of the requirement in the cell, once for each room that it could be given, right or wrong. */
export const lessonsInEachRoom = (data: SchoolData, requirementId: string, cell: Cell, length = 1): Lesson[] => {
  const { classId, teacherId } = byId(data.requirements, requirementId)!;
  const time = { day: cell.day, period: cell.period, ...(length > 1 && { length }) };
  const roomIds = [null, ...data.rooms.map(({ id }) => id)];
  return roomIds.map((roomId) => ({ requirementId, classId, teacherId, roomId, ...time, manual: true }));
};

/** A lesson of the requirement and of each that runs together with it, once for each way to give them rooms. */
export const blocksInEachRoom = (data: SchoolData, requirementId: string, cell: Cell, length = 1): Lesson[][] =>
  partnersOf(data, byId(data.requirements, requirementId)!).reduce<Lesson[][]>(
    (blocks, { id }) =>
      blocks.flatMap((block) => lessonsInEachRoom(data, id, cell, length).map((lesson) => [...block, lesson])),
    [[]],
  );

/** Each class gap as text, for comparing sets of them. */
export const listClassGaps = (data: SchoolData, lessons: readonly Lesson[]): string[] =>
  judge(data, lessons).gaps.map(({ classId, day, period }) => `${classId} ${day} ${period}`);
