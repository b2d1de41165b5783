import { comfortTargets, DISCOMFORT_WEIGHT } from '../numbering/comfortTargets';
import { LESSONS_IN } from '../numbering/dayMasks';
import type { NumberedSchool } from '../numbering/numberSchool';
import { filled, NONE } from '../numbering/slots';
import type { Work } from '../work';

/** Discomfort that no complete timetable avoids: courses whose teachers are in on too few days to spread them. */
export function* bunchingFloor(school: NumberedSchool): Work<number> {
  const { slots, hoursOf, teacherOf, unavailable } = school;
  const { dayCount, dayLength } = slots;
  const { courseOf, commonCourses, fairShare } = comfortTargets(school);
  const hours = filled(fairShare.length, 0);
  const reachable = filled(fairShare.length * dayCount, 0);
  for (let requirement = 0; requirement < hoursOf.length; requirement++) {
    const own = courseOf[requirement]!;
    for (const course of own === NONE ? commonCourses.get(requirement)! : [own]) {
      hours[course]! += hoursOf[requirement]!;
      for (let day = 0; day < dayCount; day++) {
        const available = dayLength[day]! - LESSONS_IN[unavailable[teacherOf[requirement]! * dayCount + day]!]!;
        reachable[course * dayCount + day]! += Math.min(available, hoursOf[requirement]!);
      }
    }
    if (requirement % 512 === 511) yield;
  }
  let bunched = 0;
  for (let course = 0; course < hours.length; course++) {
    let left = hours[course]!;
    for (let day = 0; day < dayCount; day++) left -= Math.min(fairShare[course]!, reachable[course * dayCount + day]!);
    bunched += Math.max(0, left);
    if (course % 1024 === 1023) yield;
  }
  return DISCOMFORT_WEIGHT.bunching * bunched;
}
