import { DAYS_A_WEEK, MAX_PERIODS } from '@school-timetable/timetable';

import { memoised } from '../collections';
import type { Fet } from './context';
import { namesIn, numberIn, type Tag, tagsIn, textIn } from './tree';
import type { Slot } from './week';

/** When each teacher, room or atom of pupils is unavailable, by name. */
export type Absences = Record<'teacher' | 'room' | 'atom', (name: string) => Set<Slot>>;

const atomsUnder = ({ students }: Fet, rule: Tag): string[] => [
  ...(rule.name.includes('StudentsSet')
    ? (students.sets.get(textIn(rule, 'Students'))?.atoms ?? [])
    : students.sets.keys()),
];

export const readAbsences = (fet: Fet): Absences => {
  const read = (kind: string, namesOf: (rule: Tag) => string[]): Absences['atom'] => {
    const absenceOf = memoised<string, Set<Slot>>(() => new Set());
    for (const rule of fet.rules.hard(`${kind}NotAvailableTimes`)) {
      const slots = tagsIn(rule, 'Not_Available_Time').flatMap(fet.week.slotsIn);
      for (const name of namesOf(rule)) for (const slot of slots) absenceOf(name).add(slot);
      fet.rules.carry(rule);
    }
    return absenceOf;
  };
  return {
    teacher: read('Teacher', (rule) => [textIn(rule, 'Teacher')]),
    room: read('Room', (rule) => [textIn(rule, 'Room')]),
    atom: read('StudentsSet', (rule) => atomsUnder(fet, rule)),
  };
};

export type Maximums = Record<'maxDailyHours' | 'maxDays', ReadonlyMap<string, number>>;

export const readMaximums = ({ file, week, rules }: Fet): Maximums => {
  const everyone = namesIn(file, 'Teachers', 'Teacher');
  const read = (kinds: string[], tag: string, most: number): Map<string, number> => {
    const maximums = new Map<string, number>();
    for (const rule of rules.hard(...kinds.flatMap((kind) => [`Teacher${kind}`, `Teachers${kind}`]))) {
      const maximum = numberIn(rule, tag);
      if (!Number.isInteger(maximum) || maximum < 1) continue;
      const names = rule.name.startsWith('ConstraintTeachers') ? everyone : [textIn(rule, 'Teacher_Name', 'Teacher')];
      for (const name of names) maximums.set(name, Math.min(maximum, maximums.get(name) ?? most));
      rules.carry(rule);
    }
    return maximums;
  };
  const ofWholeDays = (kind: string, realKind: string): string[] => (week.halves === 6 ? [realKind] : [kind, realKind]);
  return {
    maxDailyHours: read(ofWholeDays('MaxHoursDaily', 'MaxHoursDailyRealDays'), 'Maximum_Hours_Daily', MAX_PERIODS),
    maxDays: read(ofWholeDays('MaxDaysPerWeek', 'MaxRealDaysPerWeek'), 'Max_Days_Per_Week', DAYS_A_WEEK),
  };
};

/**
 * Gives, for the atoms of each class, whether the file lets them have a free period or start late. FET counts gaps by
 * its own days, so with mornings and afternoons it always does.
 */
export const readGapsAllowed = (fet: Fet, classes: readonly { atoms: ReadonlySet<string> }[]): boolean[] => {
  const forbidding = (kinds: string[], tag: string): Tag[] =>
    fet.rules
      .hard(...kinds.flatMap((kind) => [`Students${kind}`, `StudentsSet${kind}`]))
      .filter((rule) => !fet.week.halves && numberIn(rule, tag) === 0);
  const gapRules = ['MaxGapsPerWeek', 'MaxGapsPerDay'];
  const both = [
    forbidding(gapRules, 'Max_Gaps'),
    forbidding(['EarlyMaxBeginningsAtSecondHour'], 'Max_Beginnings_At_Second_Hour'),
  ];
  const bound = both.map((rules) => new Set(rules.flatMap((rule) => atomsUnder(fet, rule))));
  const allowed = classes.map(({ atoms }) => [...atoms].some((atom) => bound.some((each) => !each.has(atom))));

  const free = new Set(classes.flatMap(({ atoms }, i) => (allowed[i] ? [...atoms] : [])));
  for (const rule of both.flat()) if (!atomsUnder(fet, rule).some((atom) => free.has(atom))) fet.rules.carry(rule);
  return allowed;
};
