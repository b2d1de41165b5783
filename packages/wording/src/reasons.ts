import {
  cachedByIdentity,
  type Cause,
  type Conflict,
  type ExplainedGap,
  type ExplainedUnplaced,
  type Proof,
  type Report,
  teacherIdsOf,
} from '@school-timetable/timetable';

import { wordBlocker } from './blockers';
import { wordConflict, wordRefusal } from './conflicts';
import { type Destination, type Finding, paragraph, toRecord, toTimetable } from './finding';
import { wordArgument, wordTimes } from './proofs';
import type { Vocabulary } from './vocabulary';

type Explanation = Omit<Finding, 'text'>;

const REFUSALS_SHOWN = 3;

const asCause = ({ text, ...rest }: Finding): Explanation => ({ ...rest, cause: text });

/** One proof may explain thousands of lessons. */
const causesFromProofs = cachedByIdentity((words: Vocabulary) =>
  cachedByIdentity((proof: Proof) => asCause(wordArgument(words, proof))),
);

const explainCause = (words: Vocabulary, cause: Cause, { proofs }: Report, place: Destination | null): Explanation => {
  if (cause.kind === 'blocked') return asCause(wordBlocker(words, cause.blocker));
  if (cause.kind === 'impossible') return causesFromProofs(words)(proofs[cause.proof]!);
  const { say, name, list } = words;
  if (cause.kind === 'pinned') {
    const { pins } = cause;
    const values = { count: pins.length, times: wordTimes(words, pins) };
    const leadsTo = words.placeOf(words.requirement(pins[0]!.requirementId)!, pins[0]!);
    return { cause: say('reason.pinned', values), advice: say('reason.pinnedAdvice', values), leadsTo };
  }
  const [tightest] = cause.bottlenecks;
  if (!tightest) return { cause: say('reason.notFound'), advice: say('reason.generateAgainAdvice'), leadsTo: place };
  const names = list(cause.bottlenecks.map(({ type, id }) => name(type, id)));
  return {
    cause: paragraph(say('reason.notFound'), say('reason.bottlenecks', { names })),
    advice: say('reason.notFoundAdvice', { name: name(tightest.type, tightest.id) }),
    leadsTo: toRecord(tightest.type, tightest.id),
  };
};

const listRefusals = (
  { list }: Vocabulary,
  refusals: readonly Conflict[],
  word: (refusal: Conflict) => string,
): string => list([...new Set(refusals.map(word))], REFUSALS_SHOWN);

const explainUnplaced = (
  words: Vocabulary,
  { requirementId, reason }: ExplainedUnplaced,
  report: Report,
): Explanation => {
  const { say, cell, placeOf } = words;
  const requirement = words.requirement(requirementId)!;
  switch (reason.kind) {
    case 'inConflict':
      return { ...asCause(wordConflict(words, reason.conflict)), advice: say('reason.inConflictAdvice') };
    case 'placeable':
      return {
        cause: say(reason.opensGap ? 'reason.placeableWithGap' : 'reason.placeable', { cell: cell(reason.cell) }),
        leadsTo: placeOf(requirement, reason.cell),
      };
    case 'noFreeSlot': {
      const count = reason.free;
      const refusals = listRefusals(words, reason.refusals, (refusal) =>
        refusal.cell
          ? say('reason.refusalAt', { refusal: wordRefusal(words, refusal), cell: cell(refusal.cell) })
          : wordRefusal(words, refusal),
      );
      return {
        cause: say(refusals ? 'reason.noFreeSlot' : 'reason.neverFree', { count, refusals }),
        advice: say('reason.makeRoomAdvice'),
        leadsTo: placeOf(requirement, reason.refusals[0]?.cell ?? null),
      };
    }
    default:
      return explainCause(words, reason, report, placeOf(requirement, null));
  }
};

export const wordUnplaced = (words: Vocabulary, unplaced: ExplainedUnplaced, report: Report): Finding => ({
  text: words.say('report.unplaced', {
    count: unplaced.missing || unplaced.hours,
    lesson: words.name('requirement', unplaced.requirementId),
    teacher: words.teacherName(teacherIdsOf(words.requirement(unplaced.requirementId)!)[0] ?? null),
  }),
  ...explainUnplaced(words, unplaced, report),
});

const explainGap = (words: Vocabulary, { reason }: ExplainedGap, report: Report): Omit<Explanation, 'leadsTo'> => {
  const { say, name, cell } = words;
  switch (reason.kind) {
    case 'fillable':
      return { cause: say('reason.fillable', { lesson: name('requirement', reason.requirementId) }) };
    case 'closable': {
      const lesson = words.lessons[reason.lesson]!;
      return {
        cause: say('reason.closable', { lesson: name('requirement', lesson.requirementId), cell: cell(lesson) }),
      };
    }
    case 'nothingFits': {
      const refusals = listRefusals(words, reason.refusals, (refusal) => wordRefusal(words, refusal));
      const cause = say(refusals ? 'reason.nothingFits' : 'reason.nothingToMove', { refusals });
      return { cause, advice: say('reason.makeRoomAdvice') };
    }
    default:
      return explainCause(words, reason, report, null);
  }
};

export const wordGap = (words: Vocabulary, gap: ExplainedGap, report: Report): Finding => ({
  text: words.say('report.gap', { name: words.name('class', gap.classId), cell: words.cell(gap) }),
  ...explainGap(words, gap, report),
  leadsTo: toTimetable('class', gap.classId, gap),
});

export const wordPromise = (
  { say, list }: Vocabulary,
  { promiseHolds, placed, required, missing, classGaps }: Report,
): string => {
  if (promiseHolds) return say('report.promiseHolds');
  const inConflict = required - placed - missing;
  const faults = [
    ...(missing > 0 ? [say('report.unplacedCount', { count: missing })] : []),
    ...(inConflict > 0 ? [say('report.conflictCount', { count: inConflict })] : []),
    ...(classGaps.length > 0 ? [say('report.gapCount', { count: classGaps.length })] : []),
  ];
  return faults.length > 0 ? say('report.promiseBroken', { faults: list(faults) }) : say('report.nothingToPlace');
};
