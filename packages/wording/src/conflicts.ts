import { type Breach, type Conflict, viewOfConflict } from '@school-timetable/timetable';

import { type Finding, toTimetable } from './finding';
import { isolateName } from './isolateName';
import type { Values } from './say';
import type { Vocabulary } from './vocabulary';

const valuesOf = (words: Vocabulary, breach: Breach): Values => {
  const { name, hours } = words;
  return {
    ...('classIds' in breach && { className: words.classNames(breach.classIds), count: breach.classIds.length }),
    ...('teacherId' in breach && { teacher: words.teacherName(breach.teacherId) }),
    ...('roomId' in breach && { room: name('room', breach.roomId) }),
    ...('subjectId' in breach && { subject: name('subject', breach.subjectId) }),
    ...('holder' in breach && { name: name(breach.holder.type, breach.holder.id) }),
    ...('roomType' in breach && { roomType: isolateName(breach.roomType) }),
    ...('hours' in breach && { hours: hours(breach.hours) }),
    ...('maximum' in breach && { limit: breach.maximum }),
    ...('required' in breach && { limit: breach.required }),
    ...('amount' in breach && { amount: breach.amount }),
    ...('allowed' in breach && { length: words.periods(breach.length), count: breach.allowed }),
    ...('times' in breach && { times: words.cells(breach.times) }),
    ...('absentIds' in breach && { absent: words.names('requirement', breach.absentIds) }),
  };
};

export const requirementsOf = ({ records }: Conflict): string[] =>
  records.flatMap(({ type, id }) => (type === 'requirement' ? id : []));

/** A list of classes that opens a sentence may begin with "all classes", where a name keeps its own case. */
const opening = (words: Vocabulary, breach: Breach): Values =>
  'classIds' in breach && words.isEveryClass(breach.classIds) ? { className: words.say('terms.allClassesTitle') } : {};

export const wordConflict = (words: Vocabulary, conflict: Conflict): Finding => {
  const { say, cell, lessons } = words;
  const involved = conflict.lessons.map((place) => lessons[place]!);
  const first = involved[0]!;
  const ids = involved.map((lesson) => lesson.requirementId);
  const text = say(`conflict.${conflict.kind}`, {
    ...valuesOf(words, conflict),
    ...opening(words, conflict),
    cell: conflict.cell ? cell(conflict.cell) : '',
    day: conflict.cell ? words.day(conflict.cell.day) : '',
    total: involved.length,
    lesson: words.courses([...new Set(ids)]),
    lessons: words.names('requirement', ids),
    placedFor: words.placedFor(first),
    placedWith: words.teacherName(first.teacherId),
  });
  const view = viewOfConflict(words.data, lessons, conflict);
  return { text, leadsTo: view && toTimetable(view.type, view.id, conflict.cell) };
};

/** A few words with no full stop, for a cell or a row that shows which lesson and slot are meant. */
export const wordRefusal = (words: Vocabulary, refusal: Conflict): string => {
  const inTheWay = refusal.lessons.map((place) => words.lessons[place]!);
  const distinct = (names: string[]): string => words.list([...new Set(names)]);
  const subjects = inTheWay.map(({ requirementId }) => words.subjectOf(requirementId));
  const isMixed = refusal.kind === 'classClash' && refusal.classIds.length > 1 && new Set(subjects).size > 1;
  return words.say(isMixed ? 'refusal.classesBusy' : `refusal.${refusal.kind}`, {
    ...valuesOf(words, refusal),
    ...opening(words, refusal),
    lesson: words.name('requirement', requirementsOf(refusal)[0]!),
    otherSubject: distinct(subjects),
    otherClass: distinct(inTheWay.map((lesson, i) => words.classesOf(lesson.requirementId) || subjects[i]!)),
  });
};
