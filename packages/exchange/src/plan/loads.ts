import {
  classIdsOf,
  groupTogether,
  type HolderType,
  type Requirement,
  teacherIdsOf,
} from '@school-timetable/timetable';

import { distinct } from '../collections';
import type { Incoming } from '../incoming';

export type Load = { hours: number; longLessons: number[] };

/** What the file gives each class, teacher and room to do, by its id in the file. */
export const loadsOf = ({ requirements, classes }: Incoming): Record<HolderType, Map<string, Load>> => {
  const loads = { class: new Map<string, Load>(), teacher: new Map<string, Load>(), room: new Map<string, Load>() };
  const add = (type: HolderType, id: string, { weeklyHours, longLessons = [] }: Requirement): void => {
    const load = loads[type].get(id) ?? { hours: 0, longLessons: [] };
    load.hours += weeklyHours;
    load.longLessons.push(...longLessons);
    loads[type].set(id, load);
  };
  for (const courses of groupTogether(requirements as readonly Requirement[])) {
    for (const id of distinct(courses.flatMap((course) => classIdsOf(course, classes)))) add('class', id, courses[0]!);
    for (const course of courses) {
      for (const id of teacherIdsOf(course)) add('teacher', id, course);
      if (course.roomId) add('room', course.roomId, course);
    }
  }
  return loads;
};
