import type { BunchedSubject, SmallRoom, TeacherCell, UnevenDay } from '@school-timetable/timetable';

import { type Finding, toTimetable } from './finding';
import type { Vocabulary } from './vocabulary';

export const wordTeacherGap = ({ say, name, cell }: Vocabulary, gap: TeacherCell): Finding => ({
  text: say('report.gap', { name: name('teacher', gap.teacherId), cell: cell(gap) }),
  leadsTo: toTimetable('teacher', gap.teacherId, gap),
});

export const wordBunchedSubject = (
  words: Vocabulary,
  { classId, subjectId, day, hours, fairShare }: BunchedSubject,
): Finding => {
  const lesson = words.lessons.find(
    (each) =>
      each.day === day &&
      (each.classId ?? classId) === classId &&
      words.requirement(each.requirementId)?.subjectId === subjectId,
  );
  return {
    text: words.say('report.bunchedSubject', {
      className: words.name('class', classId),
      subject: words.name('subject', subjectId),
      day: words.day(day),
      hours: words.hours(hours),
      fairShare,
    }),
    leadsTo: toTimetable('class', classId, lesson),
  };
};

export const wordUnevenDay = (words: Vocabulary, { classId, day, hours, levelHours }: UnevenDay): Finding => ({
  text: words.say('report.unevenDay', {
    className: words.name('class', classId),
    day: words.day(day),
    hours: words.hours(hours),
    levelHours,
  }),
  leadsTo: toTimetable('class', classId),
});

export const wordSmallRoom = ({ say, name, lessons }: Vocabulary, small: SmallRoom): Finding => ({
  text: say('report.smallRoom', {
    room: name('room', small.roomId),
    lesson: name('requirement', small.requirementId),
    capacity: small.capacity,
    students: small.students,
  }),
  leadsTo: toTimetable('room', small.roomId, lessons[small.lessons[0]!]),
});
