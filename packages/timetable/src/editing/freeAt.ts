import { COUNT, type Holder, NONE, slotAt } from '../compile';
import type { SchoolData } from '../entities/records';
import type { Lesson } from '../entities/version';
import type { Cell } from '../entities/week';
import { boardOf } from '../rules/board';

export type FreeTeacher = {
  id: string;
  /** Above 0 for one who is in school that day. */
  hoursThatDay: number;
  /** One more lesson then would pass their weekly, daily or days maximum. */
  isAtLimit: boolean;
};

/** Those who are available in a period and have no lesson in it. Rooms and classes go by id. */
export type Free = { teachers: FreeTeacher[]; rooms: string[]; classes: string[] };

/** Teachers who are in school that day come first, and of those the ones with a lesson nearest to the period. */
export const freeAt = (data: SchoolData, lessons: readonly Lesson[], cell: Cell): Free => {
  const { school, busy } = boardOf(data, lessons);
  const slot = slotAt(school.slots, cell);
  if (slot === NONE) return { teachers: [], rooms: [], classes: [] };
  const [day, bit] = [school.slots.dayOf[slot]!, school.slots.bitOf[slot]!];
  const isFree = ({ open, dayRow }: Holder): boolean => (open[day]! & ~busy[dayRow + day]! & bit) !== 0;

  const distanceTo = (periods: number): number => {
    let distance = 1;
    while (distance < school.slots.width && (periods & ((bit << distance) | (bit >> distance))) === 0) distance++;
    return distance;
  };
  const teachers = school.teachers
    .filter(isFree)
    .map((teacher) => ({ teacher, distance: distanceTo(busy[teacher.dayRow + day]!) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ teacher }): FreeTeacher => {
      const hours = teacher.open.map((_, each) => COUNT[busy[teacher.dayRow + each]! | (each === day ? bit : 0)]!);
      const isAtLimit =
        hours[day]! > teacher.maxDailyHours ||
        hours.filter(Boolean).length > teacher.maxDays ||
        hours.reduce((sum, count) => sum + count) > teacher.maxWeeklyHours;
      return { id: teacher.id, hoursThatDay: hours[day]! - 1, isAtLimit };
    });
  const idsOf = (holders: Holder[]): string[] => holders.filter(isFree).map(({ id }) => id);
  return { teachers, rooms: idsOf(school.rooms), classes: idsOf(school.classes) };
};
