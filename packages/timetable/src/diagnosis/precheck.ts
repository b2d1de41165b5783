import type { SchoolData } from '../entities/records';
import { availableSlotCount, numberSchool } from '../numbering/numberSchool';

/** A fault in the school's data that stops generation. */
export type Blocker =
  | { kind: 'nothingToPlace'; missing: 'class' | 'requirement' }
  | { kind: 'classOverCapacity'; classId: string; hours: number; capacity: number }
  | { kind: 'teacherOverMaximum'; teacherId: string; hours: number; maximum: number }
  | { kind: 'teacherOverAvailability'; teacherId: string; hours: number; available: number };

export const precheck = (data: SchoolData): Blocker[] => {
  const school = numberSchool(data);
  const blockers: Blocker[] = [];
  if (data.classes.length === 0) blockers.push({ kind: 'nothingToPlace', missing: 'class' });
  else if (school.requiredHours === 0) blockers.push({ kind: 'nothingToPlace', missing: 'requirement' });

  const capacity = school.slots.count;
  data.classes.forEach(({ id: classId }, schoolClass) => {
    const hours = school.classHours[schoolClass]!;
    if (hours > capacity) blockers.push({ kind: 'classOverCapacity', classId, hours, capacity });
  });
  data.teachers.forEach(({ id: teacherId, maxWeeklyHours: maximum }, teacher) => {
    const hours = school.teacherHours[teacher]!;
    const available = availableSlotCount(school, teacher);
    if (hours > maximum) blockers.push({ kind: 'teacherOverMaximum', teacherId, hours, maximum });
    if (hours > available) blockers.push({ kind: 'teacherOverAvailability', teacherId, hours, available });
  });
  return blockers;
};
