import { LONGEST_NAME, MAX_REQUIREMENT_HOURS, type Work } from '@school-timetable/timetable';

import { addTo, memoised, sumOf } from '../collections';
import type { IncomingCourse } from '../incoming';
import { tidyName } from '../names';
import type { Activity } from './activities';
import type { Bundle, Bundling } from './bundles';
import type { Fet } from './context';
import type { Absences } from './holderRules';
import { closedTo } from './lessonTimes';
import { cellsOf, type Slot } from './week';

/** FET's names serve as ids, and one of them may be empty. */
export const idOf = (name: string): string => `#${name}`;

export const unlessEmpty = <Item>(items: Item[]): Item[] | undefined => (items.length > 0 ? items : undefined);

/** Each list is as many bundles as one course can hold. */
const withinHours = (bundles: readonly Bundle[]): Bundle[][] => {
  const lists: Bundle[][] = [];
  let hours = Infinity;
  for (const bundle of bundles) {
    hours += bundle.length;
    if (hours <= MAX_REQUIREMENT_HOURS) lists[lists.length - 1]!.push(bundle);
    else {
      lists.push([bundle]);
      hours = bundle.length;
    }
  }
  return lists;
};

/** Bundles that differ only in their length and fixed time are the lessons of one course, or of one set of courses. */
export function* coursesOf(
  fet: Fet,
  { bundles, audienceOf, absenceOf }: Bundling,
  absences: Absences,
): Work<IncomingCourse[]> {
  // What only a part of a class is away for closes its courses instead.
  const subgroupAbsence = memoised((atoms: ReadonlySet<string>): Slot[] =>
    [...new Set([...atoms].flatMap((atom) => [...absences.atom(atom)]))].filter(
      (slot) => !audienceOf(atoms).classes.some((each) => absenceOf(each).has(slot)),
    ),
  );
  const describe = (activity: Activity): Omit<IncomingCourse, 'id' | 'weeklyHours'> => {
    const { classes, isWhole } = audienceOf(activity.atoms);
    const [classId = null, ...sharedWith] = classes.map(({ name }) => idOf(name));
    const [teacherId = null, ...coTeacherIds] = activity.teachers.map(idOf);
    return {
      classId,
      sharedWith: unlessEmpty(sharedWith),
      isCommon: false,
      subjectId: idOf(activity.subject),
      teacherId,
      coTeacherIds: unlessEmpty(coTeacherIds),
      roomId: activity.room === null ? null : idOf(activity.room),
      group: isWhole ? undefined : tidyName(activity.students.join(', ').slice(0, LONGEST_NAME.group)),
      unavailable: unlessEmpty(cellsOf(new Set([...closedTo(fet.week, activity), ...subgroupAbsence(activity.atoms)]))),
    };
  };

  const alike = new Map<string, Bundle[]>();
  for (const bundle of bundles) {
    addTo(
      alike,
      bundle.activities
        .map((activity) => JSON.stringify(describe(activity)))
        .sort()
        .join(),
      bundle,
    );
    yield;
  }

  const courses: IncomingCourse[] = [];
  let sets = 0;
  for (const lessons of [...alike.values()].flatMap(withinHours)) {
    const { activities } = lessons[0]!;
    const lengths = lessons.map(({ length }) => length).sort((a, b) => b - a);
    const fixed = lessons.flatMap(({ fixedAt, length }) =>
      fixedAt === undefined ? [] : { ...cellsOf([fixedAt])[0]!, ...(length > 1 && { length }) },
    );
    const shared = {
      weeklyHours: sumOf(lengths),
      longLessons: unlessEmpty(lengths.filter((length) => length > 1)),
      fixed: unlessEmpty(fixed),
      togetherId: activities.length > 1 ? `together-${++sets}` : undefined,
    };
    for (const activity of activities) courses.push({ id: String(courses.length), ...describe(activity), ...shared });
    yield;
  }
  return courses;
}
