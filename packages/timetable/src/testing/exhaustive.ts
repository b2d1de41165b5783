import type { Requirement, SchoolData } from '../entities/records';
import { type Cell, usableCells } from '../entities/week';

const sameType = (a: string | null, b: string): boolean => a?.toLowerCase() === b.toLowerCase();

/** The rooms that a requirement may use, where null is no room. */
const roomsFor = ({ subjects, rooms }: SchoolData, { subjectId, roomId }: Requirement): (string | null)[] => {
  const type = subjects.find(({ id }) => id === subjectId)!.requiresRoomType;
  if (!type) return [roomId];
  return rooms.filter((room) => sameType(room.roomType, type) && (roomId ?? room.id) === room.id).map(({ id }) => id);
};

/** Every set of requirements that can be taught side by side in a cell. */
const lineUps = (data: SchoolData, { day, period }: Cell): number[][] => {
  let partial = [{ chosen: [] as number[], taken: [] as string[] }];
  data.requirements.forEach((requirement, i) => {
    const teacher = data.teachers.find(({ id }) => id === requirement.teacherId)!;
    if (teacher.unavailable.some((cell) => cell.day === day && cell.period === period)) return;
    const classes = data.classes.filter(({ id }) => (requirement.classId ?? id) === id);
    const people = [`teacher ${teacher.id}`, ...classes.map(({ id }) => `class ${id}`)];
    const extended = roomsFor(data, requirement).flatMap((room) => {
      const seats = room === null ? people : [...people, `room ${room}`];
      return partial
        .filter(({ taken }) => !seats.some((seat) => taken.includes(seat)))
        .map(({ chosen, taken }) => ({ chosen: [...chosen, i], taken: [...taken, ...seats] }));
    });
    partial = partial.concat(extended);
  });
  return [...new Map(partial.map(({ chosen }) => [String(chosen), chosen])).values()];
};

/**
 * Tries every timetable of a tiny school, and gives each way in which it can fall short: the unplaced hours of each
 * requirement. Teachers' maximums are ignored. It shares no code with the proofs, which it tests.
 */
export const everyOutcome = (data: SchoolData, { allowGaps }: { allowGaps: boolean }): number[][] => {
  const everyone = data.classes.map(({ id }) => id);
  let states = [{ left: data.requirements.map(({ weeklyHours }) => weeklyHours), atSchool: everyone }];
  usableCells(data.school).forEach((cell, i, cells) => {
    const endsDay = cells[i + 1]?.day !== cell.day;
    const next = new Map<string, (typeof states)[number]>();
    for (const lineUp of lineUps(data, cell)) {
      const taught = lineUp.flatMap((each) => data.requirements[each]!.classId ?? everyone);
      for (const state of states) {
        if (lineUp.some((each) => state.left[each] === 0) || taught.some((id) => !state.atSchool.includes(id)))
          continue;
        const left = state.left.map((hours, each) => hours - Number(lineUp.includes(each)));
        const atSchool = allowGaps || endsDay ? everyone : everyone.filter((id) => taught.includes(id));
        next.set(`${left} ${atSchool}`, { left, atSchool });
      }
    }
    states = [...next.values()];
  });
  return states.map(({ left }) => left);
};
