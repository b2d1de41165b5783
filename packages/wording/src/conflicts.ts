import { type Breach, type Conflict, viewOfConflict } from '@school-timetable/timetable';

import { type Finding, toTimetable } from './finding';
import { isolateName } from './isolateName';
import type { PhraseKey, Values } from './say';
import type { Vocabulary } from './vocabulary';

const valuesOf = ({ name, className, hours }: Vocabulary, breach: Breach): Values => ({
  ...('classId' in breach && { className: className(breach.classId) }),
  ...('teacherId' in breach && { teacher: name('teacher', breach.teacherId) }),
  ...('roomId' in breach && { room: name('room', breach.roomId) }),
  ...('roomType' in breach && { roomType: isolateName(breach.roomType) }),
  ...('hours' in breach && {
    hours: hours(breach.hours),
    limit: 'maximum' in breach ? breach.maximum : breach.required,
  }),
});

export const requirementsOf = ({ records }: Conflict): string[] =>
  records.flatMap(({ type, id }) => (type === 'requirement' ? id : []));

const isCommonClash = (breach: Breach): boolean => breach.kind === 'classClash' && breach.classId === null;

export const wordOverMaximum = (words: Vocabulary, teacherId: string, hours: number, maximum: number): Finding => ({
  text: words.say(
    'conflict.teacherOverMaximum',
    valuesOf(words, { kind: 'teacherOverMaximum', teacherId, hours, maximum }),
  ),
  leadsTo: toTimetable('teacher', teacherId),
});

export const wordConflict = (words: Vocabulary, conflict: Conflict): Finding => {
  const { say, name, names, className, cell, lessons } = words;
  const involved = conflict.lessons.map((lesson) => lessons[lesson]!);
  const first = involved[0]!;
  const text = say(isCommonClash(conflict) ? 'conflict.commonClash' : `conflict.${conflict.kind}`, {
    ...valuesOf(words, conflict),
    cell: conflict.cell ? cell(conflict.cell) : '',
    total: involved.length,
    lesson: name('requirement', first.requirementId),
    lessons: names(
      'requirement',
      involved.map((lesson) => lesson.requirementId),
    ),
    placedFor: className(first.classId),
    placedWith: name('teacher', first.teacherId),
  });
  const view = viewOfConflict(words.data, lessons, conflict);
  return { text, leadsTo: view && toTimetable(view.type, view.id, conflict.cell) };
};

const refusalKey = (refusal: Conflict): PhraseKey => {
  if (isCommonClash(refusal)) return refusal.lessons.length > 1 ? 'refusal.classesBusy' : 'refusal.commonClash';
  return refusal.kind === 'noFreeRoom' && refusal.lessons.length === 0
    ? 'refusal.noSuchRoom'
    : `refusal.${refusal.kind}`;
};

/** A few words with no full stop, for a cell or a row that shows which lesson and slot are meant. */
export const wordRefusal = (words: Vocabulary, refusal: Conflict): string => {
  const [refused] = requirementsOf(refusal);
  const other = refusal.lessons.length > 0 ? words.lessons[refusal.lessons[0]!] : undefined;
  return words.say(refusalKey(refusal), {
    ...valuesOf(words, refusal),
    ...(refused !== undefined && { lesson: words.name('requirement', refused) }),
    ...(other && { otherClass: words.className(other.classId), otherSubject: words.subjectOf(other.requirementId) }),
    total: refusal.lessons.length,
  });
};
