import type { Cell, ShownCell, ShownLesson, WeekView } from '@school-timetable/timetable';

export const isSameCell = (a: Cell, b: Cell | null | undefined): boolean => a.day === b?.day && a.period === b.period;

export const shownCellAt = ({ days }: WeekView, { day, period }: Cell): ShownCell | undefined =>
  days.find(([first]) => first!.day === day)?.[period - 1];

export const lessonsAt = (week: WeekView, cell: Cell): ShownLesson[] => shownCellAt(week, cell)?.lessons ?? [];
