import { COUNT, type Holder, NONE, slotAt } from '../compile';
import type { Cell } from '../entities';
import { onBoard } from '../rules/boardOf';
import { weeklyBreach } from '../rules/breaches';
import { limitBreaches } from '../rules/trial';

type FreeTeacher = {
  id: string;
  /** Above 0 for one who is in school that day. */
  hoursThatDay: number;
  /** One more lesson then would pass their weekly, daily or days maximum. */
  isAtLimit: boolean;
};

/** Those who are available in a period and have no lesson in it. Rooms and classes go by id. */
export type Free = { teachers: FreeTeacher[]; rooms: string[]; classes: string[] };

/** Teachers who are in school that day come first, and of those the ones with a lesson nearest to the period. */
export const freeAt = onBoard((board, cell: Cell): Free => {
  const { school, busy } = board;
  const slot = slotAt(school.slots, cell);
  if (slot === NONE) return { teachers: [], rooms: [], classes: [] };
  const [day, bit] = [school.slots.dayOf[slot]!, school.slots.bitOf[slot]!];
  const isFree = ({ open, dayRow }: Holder): boolean => (open[day]! & ~busy[dayRow + day]! & bit) !== 0;

  const distanceTo = ({ dayRow }: Holder): number => {
    const periods = busy[dayRow + day]!;
    let distance = 1;
    while (distance < school.slots.width && (periods & ((bit << distance) | (bit >> distance))) === 0) distance++;
    return distance;
  };
  const describe = (teacher: Holder): FreeTeacher => ({
    id: teacher.id,
    hoursThatDay: COUNT[busy[teacher.dayRow + day]!]!,
    isAtLimit: limitBreaches(board, teacher, day, bit).length > 0 || weeklyBreach(board, teacher, 1) !== null,
  });
  const teachers = school.teachers
    .filter(isFree)
    .sort((a, b) => distanceTo(a) - distanceTo(b))
    .map(describe);
  const idsOf = (holders: Holder[]): string[] => holders.filter(isFree).map(({ id }) => id);
  return { teachers, rooms: idsOf(school.rooms), classes: idsOf(school.classes) };
});
