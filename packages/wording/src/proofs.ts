import type { Cell, Proof } from '@school-timetable/timetable';

import { type Destination, type Finding, paragraph, toRecord } from './finding';
import { isolateName } from './isolateName';
import type { Vocabulary } from './vocabulary';

type ProofOf<Kind extends Proof['kind']> = Extract<Proof, { kind: Kind }>;
type Wordings = { [Kind in Proof['kind']]: (words: Vocabulary, proof: ProofOf<Kind>) => Finding };

const TEACHERS: Destination = { to: 'list', type: 'teacher' };
const ROOMS: Destination = { to: 'list', type: 'room' };

const excessOf = ({ hours }: Vocabulary, { needed, available }: Proof): { excess: string } => ({
  excess: hours(needed - available),
});

const examplesOf = ({ cells }: Vocabulary, unused: readonly Cell[]): string => cells(unused.slice(0, 2));

const noteOnReach = ({ say }: Vocabulary, proof: Proof): string | false =>
  proof.unplaced === 0 && say('proof.onlyWithinReach');

const noteOnCommon = ({ say }: Vocabulary, count: number): string | false =>
  count > 0 && say('proof.besideCommon', { count });

const noteOnCover = ({ say, cells }: Vocabulary, { cover }: ProofOf<'periodShortOfTeachers' | 'periodShortOfRooms'>) =>
  cover && say('proof.cover', { hours: cover.hours, count: cover.cells.length, cells: cells(cover.cells) });

const WORDINGS: Wordings = {
  noRoomOfType: ({ say, names }, { roomType, subjectIds }) => ({
    text: say('proof.noRoomOfType', {
      roomType: isolateName(roomType),
      subjects: names('subject', subjectIds),
      count: subjectIds.length,
    }),
    advice: say('proof.noRoomOfTypeAdvice'),
    leadsTo: ROOMS,
  }),

  roomOfWrongType: ({ say, name }, { roomType, subjectId, roomId, requirementIds }) => ({
    text: say('proof.roomOfWrongType', {
      roomType: isolateName(roomType),
      subject: name('subject', subjectId),
      room: name('room', roomId),
    }),
    advice: say('proof.roomOfWrongTypeAdvice'),
    leadsTo: requirementIds.length === 1 ? toRecord('requirement', requirementIds[0]!) : toRecord('room', roomId),
  }),

  roomsOverbooked: (words, proof) => {
    const { say, names, hours } = words;
    const { roomIds, teacherIds, unused } = proof;
    const key = teacherIds.length > 0 ? 'proof.roomsAndTeachers' : 'proof.roomsOverbooked';
    const text = say(key, {
      count: roomIds.length,
      rooms: names('room', roomIds),
      roomType: isolateName(proof.roomType ?? ''),
      teachers: names('teacher', teacherIds),
      hours: hours(proof.needed),
      available: proof.available,
    });
    return {
      text: paragraph(text, noteOnCommon(words, proof.commonHours), noteOnReach(words, proof)),
      advice: say(
        unused.length > 0 && proof.unplaced > 0 ? 'proof.roomsAndTeachersAdvice' : 'proof.roomsOverbookedAdvice',
        {
          ...excessOf(words, proof),
          cells: examplesOf(words, unused),
        },
      ),
      leadsTo: teacherIds.length > 0 ? toRecord('teacher', teacherIds[0]!) : ROOMS,
    };
  },

  commonShortOfSlots: (words, proof) => {
    const { say, names, hours, periods } = words;
    const text = say('proof.commonShortOfSlots', {
      count: proof.subjectIds.length,
      subjects: names('subject', proof.subjectIds),
      hours: hours(proof.needed),
      periods: periods(proof.available),
    });
    const teachers = names('teacher', proof.teacherIds);
    return {
      text: paragraph(text, noteOnReach(words, proof)),
      advice: say(proof.unplaced > 0 ? 'proof.commonShortOfSlotsAdvice' : 'proof.teachersOutOfReachAdvice', {
        teachers,
        ...excessOf(words, proof),
      }),
      leadsTo: toRecord('teacher', proof.teacherIds[0]!),
    };
  },

  teacherBesideCommon: (words, proof) => {
    const { say, name, hours, periods } = words;
    const teacher = name('teacher', proof.teacherId);
    const text = say('proof.teacherBesideCommon', {
      teacher,
      hours: hours(proof.needed),
      periods: periods(proof.available),
    });
    return {
      text: paragraph(noteOnCommon(words, proof.commonHours), text),
      advice: say('proof.teacherBesideCommonAdvice', excessOf(words, proof)),
      leadsTo: toRecord('teacher', proof.teacherId),
    };
  },

  teachersShareSlots: (words, proof) => ({
    text: words.say('proof.teachersShareSlots', {
      teachers: words.names('teacher', proof.teacherIds),
      className: words.name('class', proof.classId),
      hours: words.hours(proof.needed),
      periods: words.periods(proof.available),
    }),
    advice: words.say('proof.teachersShareSlotsAdvice', {
      ...excessOf(words, proof),
      cells: examplesOf(words, proof.unused),
    }),
    leadsTo: toRecord('teacher', proof.teacherIds[0]!),
  }),

  daysCutShort: ({ say, name, hours, cell, cells }, { classId, cuts, needed, available }) => ({
    text: say('proof.daysCutShort', {
      className: name('class', classId),
      hours: hours(needed),
      available,
      cells: cells(cuts),
    }),
    advice: say('proof.daysCutShortAdvice', { cell: cell(cuts.reduce((a, b) => (b.period < a.period ? b : a))) }),
    leadsTo: toRecord('class', classId),
  }),

  teachersOutOfReach: ({ say, names, hours, periods, cells }, { teacherIds, classIds, cuts, needed, available }) => {
    const teachers = names('teacher', teacherIds);
    const text = say('proof.teachersOutOfReach', {
      count: teacherIds.length,
      teachers,
      classes: names('class', classIds),
      hours: hours(needed),
      periods: periods(available),
    });
    return {
      text: paragraph(text, cuts.length > 0 && say('proof.cuts', { cells: cells(cuts) })),
      advice: say('proof.teachersOutOfReachAdvice', { teachers }),
      leadsTo: toRecord('teacher', teacherIds[0]!),
    };
  },

  periodsShortOfHours: ({ say, name, names, hours, cells }, proof) => ({
    text: say('proof.periodsShortOfHours', {
      count: proof.teacherIds.length,
      className: name('class', proof.classId),
      cells: cells(proof.cells),
      teachers: names('teacher', proof.teacherIds),
      hours: hours(proof.available),
    }),
    advice: say('proof.periodsShortOfHoursAdvice', { excess: proof.needed - proof.available }),
    leadsTo: toRecord('class', proof.classId),
  }),

  periodShortOfTeachers: (words, proof) => {
    const { say, names, cell, cellTitle } = words;
    const text = say(proof.available === 0 ? 'proof.periodWithoutTeacher' : 'proof.periodShortOfTeachers', {
      count: proof.available,
      needed: proof.needed,
      cell: cell(proof.cell),
      cellTitle: cellTitle(proof.cell),
      classes: names('class', proof.classIds),
      teachers: names('teacher', proof.teacherIds),
    });
    return {
      text: paragraph(text, noteOnCover(words, proof)),
      advice: say('proof.periodShortOfTeachersAdvice', { count: proof.needed - proof.available }),
      leadsTo: TEACHERS,
    };
  },

  periodShortOfRooms: (words, proof) => {
    const text = words.say('proof.periodShortOfRooms', {
      needed: proof.needed,
      cellTitle: words.cellTitle(proof.cell),
      classes: words.names('class', proof.classIds),
      rooms: words.names('room', proof.roomIds),
    });
    const advice = words.say('proof.periodShortOfRoomsAdvice');
    return { text: paragraph(text, noteOnCover(words, proof)), advice, leadsTo: ROOMS };
  },

  periodShortOfClasses: ({ say, names, cell }, proof) => ({
    text: say('proof.periodShortOfClasses', {
      needed: proof.needed,
      cell: cell(proof.cell),
      teachers: names('teacher', proof.teacherIds),
      classes: names('class', proof.classIds),
    }),
    advice: say('proof.periodShortOfClassesAdvice'),
    leadsTo: toRecord('teacher', proof.teacherIds[0]!),
  }),

  weekTooThin: (
    { say, names, hours, cell, cells, cellTitle },
    { classIds, thinPeriods, absentIds, needed, available },
  ) => {
    const worst = thinPeriods[0]!;
    const count = thinPeriods.length - 1;
    const classes = names('class', classIds);
    const text = paragraph(
      say('proof.weekTooThin', {
        cellTitle: cellTitle(worst),
        staffed: worst.classes,
        total: classIds.length,
        classes,
      }),
      say(count > 0 ? 'proof.weekHoldsWithOthers' : 'proof.weekHolds', { count, available, hours: hours(needed) }),
    );
    if (absentIds.length === 0) return { text, advice: say('proof.tooFewTeachersAdvice'), leadsTo: TEACHERS };
    const teachers = names('teacher', absentIds);
    return {
      text,
      advice: say('proof.weekTooThinAdvice', { cells: cells(thinPeriods), cell: cell(worst), teachers }),
      leadsTo: toRecord('teacher', absentIds[0]!),
    };
  },
};

/** The argument alone, as the cause of an unplaced lesson or a gap. */
export const wordArgument = (words: Vocabulary, proof: Proof): Finding =>
  (WORDINGS[proof.kind] as (words: Vocabulary, proof: Proof) => Finding)(words, proof);

export const wordProof = (words: Vocabulary, proof: Proof): Finding => {
  const argument = wordArgument(words, proof);
  const figure = proof.unplacedWithoutGaps > proof.unplaced ? 'unplacedWithoutGaps' : 'unplaced';
  return { ...argument, text: paragraph(argument.text, words.say(`proof.${figure}`, { count: proof[figure] })) };
};
