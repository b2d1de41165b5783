import type { Blocker } from '@school-timetable/timetable';

import { type Finding, toRecord } from './finding';
import type { Values } from './say';
import type { Vocabulary } from './vocabulary';

export const wordBlocker = ({ say, name, names, hours, periods, limitsOf }: Vocabulary, blocker: Blocker): Finding => {
  if (blocker.kind === 'nothingToPlace') {
    const key = blocker.missing === 'class' ? 'blocker.noClass' : 'blocker.noRequirement';
    return { text: say(key), advice: say(`${key}Advice`), leadsTo: { to: 'list', type: 'class' } };
  }
  if (blocker.kind === 'togetherMismatch') {
    const key = blocker.field === 'fixed' ? 'blocker.togetherFixed' : 'blocker.togetherHours';
    const text = say(key, { courses: names('requirement', blocker.requirementIds) });
    return { text, advice: say(`${key}Advice`), leadsTo: toRecord('requirement', blocker.requirementIds[0]) };
  }

  const over = (limit: number, values: Values): Pick<Finding, 'text' | 'advice'> => ({
    text: say(`blocker.${blocker.kind}`, { ...values, hours: hours(blocker.hours), periods: periods(limit) }),
    advice: say(`blocker.${blocker.kind}Advice`, { excess: hours(blocker.hours - limit) }),
  });
  if (blocker.kind === 'classOverCapacity') {
    const className = name('class', blocker.classId);
    return { ...over(blocker.capacity, { className }), leadsTo: toRecord('class', blocker.classId) };
  }
  const limit = blocker.kind === 'teacherOverMaximum' ? blocker.maximum : blocker.available;
  const values = { teacher: name('teacher', blocker.teacherId), maximum: limit, limits: limitsOf(blocker.teacherId) };
  return { ...over(limit, values), leadsTo: toRecord('teacher', blocker.teacherId) };
};
