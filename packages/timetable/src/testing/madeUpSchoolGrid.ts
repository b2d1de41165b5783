import { CURRICULUM, type Duty, type Staffing } from './madeUpSchoolStaff';

/** By class or teacher, then by slot. */
export type Grid = (Duty | undefined)[][];

/**
 * Gives every hour a slot, with no class or teacher in two places. This is edge colouring of a bipartite graph, which
 * cannot fail while nobody has more hours than there are slots. `wishes` ranks the slots for each teacher.
 */
export const layOutDuties = ({ duties, loads }: Staffing, classCount: number, wishes: readonly number[][]): Grid => {
  const byClass: Grid = Array.from({ length: classCount }, () => []);
  const byTeacher: Grid = loads.map(() => []);
  const hold = ({ schoolClass, teacher }: Duty, slot: number, held: Duty | undefined): void => {
    byClass[schoolClass]![slot] = byTeacher[teacher]![slot] = held;
  };

  const freeTeacher = (teacher: number, wanted: number, spare: number): void => {
    const path: Duty[] = [];
    for (let duty = byTeacher[teacher]![wanted]; duty;) {
      path.push(duty);
      duty = path.length % 2 ? byClass[duty.schoolClass]![spare] : byTeacher[duty.teacher]![wanted];
    }
    path.forEach((duty, i) => hold(duty, i % 2 ? spare : wanted, undefined));
    path.forEach((duty, i) => hold(duty, i % 2 ? wanted : spare, duty));
  };

  // Part-timers go first, so that they mostly get the days that they wish for.
  for (const duty of [...duties].sort((a, b) => loads[a.teacher]! - loads[b.teacher]! || a.teacher - b.teacher)) {
    const slots = wishes[duty.teacher]!;
    const suitsClass = (slot: number): boolean => !byClass[duty.schoolClass]![slot];
    const suitsTeacher = (slot: number): boolean => !byTeacher[duty.teacher]![slot];
    for (let hour = 0; hour < CURRICULUM[duty.course]!.hours; hour++) {
      const slot = slots.find((slot) => suitsClass(slot) && suitsTeacher(slot)) ?? slots.find(suitsClass)!;
      if (!suitsTeacher(slot)) freeTeacher(duty.teacher, slot, slots.find(suitsTeacher)!);
      hold(duty, slot, duty);
    }
  }
  return byClass;
};
