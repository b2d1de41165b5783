import type { DiscomfortCase, SmallRoom } from '@school-timetable/timetable';

import { discomfortShort } from './en/discomfort';
import { type Finding, toTimetable } from './finding';
import type { Vocabulary } from './vocabulary';

const hasShortForm = (name: string): name is keyof typeof discomfortShort => name in discomfortShort;

export const wordDiscomfortCase = (words: Vocabulary, found: DiscomfortCase): Finding => {
  const { name, holder, requirementId, cell, cells, count, amount, norm } = found;
  const isShort = amount < norm && hasShortForm(name);
  const text = words.say(isShort ? `discomfortShort.${name}` : `discomfortCase.${name}`, {
    name: words.name(holder.type, holder.id),
    subject: requirementId === null ? '' : words.subjectsOf(words.together(requirementId)),
    day: words.day(cell.day),
    days: words.list(cells.map(({ day }) => words.day(day))),
    periods: words.list(
      cells.map(({ period }) => String(period)),
      Infinity,
    ),
    hours: words.hours(amount),
    lessons: words.say('terms.lessons', { count: amount }),
    fair: isShort ? amount + count : amount - count,
    count,
  });
  return { text, leadsTo: toTimetable(holder.type, holder.id, cell) };
};

export const wordSmallRoom = ({ say, name, lessons }: Vocabulary, small: SmallRoom): Finding => ({
  text: say('discomfortCase.smallRoom', {
    room: name('room', small.roomId),
    lesson: name('requirement', small.requirementId),
    capacity: small.capacity,
    students: small.students,
  }),
  leadsTo: toTimetable('room', small.roomId, lessons[small.lessons[0]!]),
});
