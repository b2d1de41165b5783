import { compile, type Party, type Proof, type SetTime } from '@school-timetable/timetable';

import { type Destination, type Finding, paragraph, toRecord } from './finding';
import { isolateName } from './isolateName';
import type { Vocabulary } from './vocabulary';

type ProofOf<Kind extends Proof['kind']> = Extract<Proof, { kind: Kind }>;
type Wordings = { [Kind in Proof['kind']]: (words: Vocabulary, proof: ProofOf<Kind>) => Finding };

const ROOMS: Destination = { to: 'list', type: 'room' };
const EXAMPLES = 2;

const toCourse = ({ requirementIds }: Proof): Destination => toRecord('requirement', requirementIds[0]!);

const namesOf = ({ names }: Vocabulary, { type, ids }: Party): string => names(type, ids);

/** Courses that run together are named as one. */
const lessonsOf = ({ data, list, block }: Vocabulary, ids: readonly string[]): string => {
  const bundles = new Map(ids.map((id) => [compile(data).courseById.get(id)!.bundle, id]));
  return list([...bundles.values()], undefined, (id) => block(id));
};

const holdersOf = ({ data, names }: Vocabulary, type: 'class' | 'teacher', ids: readonly string[]): string => {
  const holders = ids.flatMap((id) => compile(data).courseById.get(id)![type === 'class' ? 'classes' : 'teachers']);
  return names(type, [...new Set(holders.map(({ id }) => id))]);
};

/** "5 periods", or "3 stretches of 2 periods" */
const amountOf = ({ say, periods }: Vocabulary, count: number, length: number): string =>
  length === 1 ? periods(count) : say('proof.stretches', { count, length });

export const wordTimes = ({ say, list, block, cell }: Vocabulary, times: readonly SetTime[]): string =>
  list(times, undefined, (time) => say('proof.time', { lesson: block(time.requirementId), cell: cell(time) }));

const overlap = (a: SetTime, b: SetTime): boolean =>
  a !== b && a.day === b.day && a.period < b.period + b.length && b.period < a.period + a.length;

/** All of one holder's crowded lessons are fixed, so opening more periods would not help. */
const isClashOfFixedTimes = ({ party, besideIds, classIds, times, length, needed }: ProofOf<'crowded'>): boolean =>
  party.ids.length === 1 &&
  besideIds.length + classIds.length === 0 &&
  times.reduce((stretches, time) => stretches + Math.floor(time.length / length), 0) === needed &&
  times.every((time) => times.some((other) => overlap(time, other)));

const wordCrowd = (words: Vocabulary, proof: ProofOf<'crowded'>): Finding => {
  const { say, cells, data } = words;
  const { party, length, needed, available, besideIds, closed, requirementIds, classIds } = proof;
  const holder = namesOf(words, party);
  const leadsTo = party.type === 'room' ? ROOMS : toRecord(party.type, party.ids[0]!);
  if (isClashOfFixedTimes(proof))
    return { text: say('proof.fixedClash', { holder }), advice: say('proof.fixedAdvice'), leadsTo };

  const ownIds = requirementIds.filter((id) => !besideIds.includes(id));
  const { bundles } = compile(data).holderById[party.type].get(party.ids[0]!)!;
  const isAll = party.ids.length > 1 || bundles.every(({ courses }) => ownIds.includes(courses[0]!.record.id));
  const teachers = party.type === 'teacher' || isAll ? '' : holdersOf(words, 'teacher', ownIds);
  const need = say(isAll ? 'proof.needs' : 'proof.needsFor', {
    count: party.ids.length,
    holder,
    amount: amountOf(words, needed, length),
    lessons: lessonsOf(words, ownIds),
  });
  const limit = length > 1 ? 'proof.stretchesOpen' : classIds.length > 0 ? 'proof.periodsInReach' : 'proof.periodsOpen';
  const text = paragraph(
    need,
    !!teachers && say('proof.taughtBy', { teachers }),
    besideIds.length > 0 && say('proof.beside', { lessons: lessonsOf(words, besideIds) }),
    say(available === 0 ? `${limit}None` : limit, { count: available }),
    classIds.length > 0 && closed.length > 0 && say('proof.cuts', { cells: cells(closed) }),
  );
  const excess = words.hours(proof.unplacedWithoutGaps);
  const advice =
    length > 1
      ? say('proof.stretchesAdvice')
      : classIds.length > 0
        ? say('proof.earlierAdvice')
        : closed.length > 0
          ? say('proof.openUpAdvice', { cells: cells(closed.slice(0, EXAMPLES)), excess })
          : say(party.type === 'room' ? 'proof.moreRoomsAdvice' : 'proof.fewerHoursAdvice', { excess });
  return { text, advice, leadsTo };
};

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

  wantedTwice: ({ say, name, courses }, proof) => ({
    text: say('proof.wantedTwice', {
      lesson: courses(proof.requirementIds),
      holder: name(proof.holder.type, proof.holder.id),
    }),
    advice: say('proof.wantedTwiceAdvice'),
    leadsTo: toCourse(proof),
  }),

  noOpenStart: ({ say, courses }, proof) => {
    const { length, times, requirementIds } = proof;
    const [single, long] =
      times.length > 0 ? (['fixedClosed', 'fixedCut'] as const) : (['noPeriod', 'noStretch'] as const);
    const key = `proof.${length > 1 ? long : single}` as const;
    const text = say(key, { lesson: courses(requirementIds), length });
    return { text, advice: say(`${key}Advice`), leadsTo: toCourse(proof) };
  },

  crowded: wordCrowd,

  overLimits: (words, { teacherId, length, needed, available, requirementIds }) => ({
    text: words.say('proof.overLimits', {
      teacher: words.name('teacher', teacherId),
      amount: amountOf(words, needed, length),
      lessons: lessonsOf(words, requirementIds),
      limits: words.limitsOf(teacherId),
      available,
    }),
    advice: words.say('proof.overLimitsAdvice'),
    leadsTo: toRecord('teacher', teacherId),
  }),

  tooLate: (words, proof) => ({
    text: words.say('proof.tooLate', {
      count: proof.days,
      className: words.names('class', proof.classIds),
      lessons: lessonsOf(words, proof.requirementIds),
      periods: words.periods(proof.needed),
      hours: words.hours(proof.available),
    }),
    advice: words.say(proof.times.length > 0 ? 'proof.fixedAdvice' : 'proof.earlierAdvice'),
    leadsTo: toCourse(proof),
  }),

  periodsShortOfHours: (words, { classId, cells, fillerIds, needed, available }) => ({
    text: paragraph(
      words.say('proof.mustFill', { className: words.name('class', classId), cells: words.cells(cells) }),
      fillerIds.length === 0
        ? words.say('proof.noFiller')
        : words.say('proof.fillers', { lessons: lessonsOf(words, fillerIds), hours: words.hours(available) }),
    ),
    advice: words.say('proof.periodsShortOfHoursAdvice', { excess: needed - available }),
    leadsTo: toRecord('class', classId),
  }),

  periodShort: (words, { cell, busy, means, shared, needed, available }) => {
    const { say } = words;
    const text = paragraph(
      say(`proof.${busy.type === 'class' ? 'classes' : 'teachers'}Busy`, {
        count: needed,
        cell: words.cell(cell),
        names: namesOf(words, busy),
      }),
      available === 0
        ? say('proof.noFiller')
        : say(`proof.${means.type}Means`, { count: available, names: namesOf(words, means) }),
      shared &&
        say('proof.shared', { hours: shared.hours, count: shared.cells.length, cells: words.cells(shared.cells) }),
    );
    const leadsTo =
      busy.type === 'teacher' ? toRecord('teacher', busy.ids[0]!) : { to: 'list' as const, type: means.type };
    return { text, advice: say(`proof.${means.type}MeansAdvice`), leadsTo };
  },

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
    if (absentIds.length === 0) {
      return { text, advice: say('proof.tooFewTeachersAdvice'), leadsTo: { to: 'list', type: 'teacher' } };
    }
    const teachers = names('teacher', absentIds);
    return {
      text,
      advice: say('proof.weekTooThinAdvice', { cells: cells(thinPeriods), cell: cell(worst), teachers }),
      leadsTo: toRecord('teacher', absentIds[0]!),
    };
  },
};

/** The argument alone, as the cause of an unplaced lesson or a gap. */
export const wordArgument = (words: Vocabulary, proof: Proof): Finding => {
  const finding = (WORDINGS[proof.kind] as (words: Vocabulary, proof: Proof) => Finding)(words, proof);
  const { times } = proof;
  const fixed = times.length > 0 && words.say('proof.fixed', { count: times.length, times: wordTimes(words, times) });
  return { ...finding, text: paragraph(finding.text, fixed) };
};

export const wordProof = (words: Vocabulary, proof: Proof): Finding => {
  const argument = wordArgument(words, proof);
  const figure = proof.unplacedWithoutGaps > proof.unplaced ? 'unplacedWithoutGaps' : 'unplaced';
  return { ...argument, text: paragraph(argument.text, words.say(`proof.${figure}`, { count: proof[figure] })) };
};

export const wordGapsToAllow = ({ say, classNames }: Vocabulary, classIds: readonly string[]): Finding => ({
  text: say('proof.gapsToAllow', { classes: classNames(classIds) }),
  leadsTo: toRecord('class', classIds[0]!),
});
