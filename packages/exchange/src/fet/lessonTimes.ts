import { groupBy, type Work } from '@school-timetable/timetable';

import { addTo } from '../collections';
import type { Activity } from './activities';
import type { Fet } from './context';
import { kindOf } from './rules';
import { numberIn, type Tag, tagIn, textIn } from './tree';
import { type FetWeek, type Slot, slotsFrom } from './week';

/** The activities that a rule about several picks. A filter that is empty lets all pass. */
const pickedBy = ({ activities, students }: Fet, bySubject: Map<string, Activity[]>, rule: Tag): Activity[] => {
  const filterIn = (name: string): string => textIn(rule, `${name}_Name`, name);
  const [subject, teacher, tag, set] = ['Subject', 'Teacher', 'Activity_Tag', 'Students'].map(filterIn);
  const atoms = set && students.sets.get(set)?.atoms;
  const [length, component] = [numberIn(rule, 'Duration'), numberIn(rule, 'Component_Number')];
  return (subject ? (bySubject.get(subject) ?? []) : activities).filter(
    (activity) =>
      (!teacher || activity.teachers.includes(teacher)) &&
      (!tag || activity.tags.includes(tag)) &&
      (!set || (atoms && students.overlap(atoms, activity.atoms))) &&
      (!(length > 0) || activity.length === length) &&
      (!(component > 0) || activity.component === component),
  );
};

/** The times that no start of the activity covers. One with a single start is fixed instead. */
export const closedTo = (week: FetWeek, { starts, length }: Activity): Slot[] => {
  if (!starts || starts.length === 1) return [];
  const covered = new Set(starts.flatMap((start) => slotsFrom(start, length)));
  return week.open.filter((slot) => !covered.has(slot));
};

const startsOutside = (week: FetWeek, length: number, closed: ReadonlySet<Slot>): Slot[] =>
  week.startsOf(length).filter((start) => !slotsFrom(start, length).some((slot) => closed.has(slot)));

/** Narrows each activity's `starts`. */
export function* applyLessonTimes(fet: Fet): Work<void> {
  const { week, rules, byId } = fet;
  const bySubject = groupBy(fet.activities, ({ subject }) => subject);
  const kinds = ['Activity', 'Activities', 'Subactivities'].flatMap((whose) =>
    ['StartingTime', 'StartingTimes', 'TimeSlots'].map((what) => `${whose}Preferred${what}`),
  );
  const startRules = new Map<Activity, Tag[]>();

  for (const rule of rules.hard(...kinds)) {
    const kind = kindOf(rule);
    const times = kind.endsWith('Time') ? [rule] : rule.children.filter(({ children }) => children.length > 0);
    const slots = new Set(times.flatMap(week.slotsIn));
    const isOfSlots = kind.endsWith('Slots');
    const picked = tagIn(rule, 'Activity_Id')
      ? [byId.get(numberIn(rule, 'Activity_Id')) ?? []].flat()
      : pickedBy(fet, bySubject, rule);
    rules.carry(rule);
    yield;
    for (const activity of picked) {
      const { length } = activity;
      const starts = (activity.starts ?? week.startsOf(length)).filter((start) =>
        isOfSlots && length > 1 ? slotsFrom(start, length).every((slot) => slots.has(slot)) : slots.has(start),
      );
      if (starts.length === 0) rules.drop(rule);
      else activity.starts = starts;
      if (!isOfSlots && length > 1) addTo(startRules, activity, rule);
      yield;
    }
  }

  // A course can only close periods, which may leave a long lesson more starts than the file did.
  for (const [activity, itsRules] of startRules) {
    const { starts, length } = activity;
    if (!starts || starts.length === 1) continue;
    if (startsOutside(week, length, new Set(closedTo(week, activity))).length > starts.length)
      itsRules.forEach(rules.drop);
    yield;
  }
}
