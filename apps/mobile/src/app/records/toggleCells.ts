import type { Cell } from '@school-timetable/timetable';

export const includesCell = (cells: readonly Cell[], { day, period }: Cell): boolean =>
  cells.some((cell) => cell.day === day && cell.period === period);

/** Frees `cells` when all of them are unavailable, and otherwise makes them all unavailable. */
export const toggleCells = (unavailable: readonly Cell[], cells: readonly Cell[]): Cell[] => {
  const others = unavailable.filter((cell) => !includesCell(cells, cell));
  return cells.every((cell) => includesCell(unavailable, cell)) ? others : [...others, ...cells];
};
