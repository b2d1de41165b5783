import type { Cell, Edit, Lesson, Move, Repair, Verdict } from '@school-timetable/timetable';

import { requirementsOf, wordRefusal } from './conflicts';
import { type Finding, paragraph } from './finding';
import type { PhraseKey } from './say';
import type { Vocabulary } from './vocabulary';

const sideBySide = (notes: (string | false)[]): string => notes.filter(Boolean).join(' · ');

const isSameCell = (a: Cell, b: Cell): boolean => a.day === b.day && a.period === b.period;

/** The weightiest first; empty when there is nothing to tell. */
export const wordEffect = ({ say, subjectOf }: Vocabulary, { moves: [first], effect }: Edit): string => {
  const change = (amount: number, more: PhraseKey, less: PhraseKey): string | false =>
    amount !== 0 && say(amount > 0 ? more : less, { count: Math.abs(amount) });
  const total = effect.sameSubjectThatDay;
  const repeats =
    total > 1 &&
    first?.kind !== 'remove' &&
    say(total === 2 ? 'effect.secondThatDay' : 'effect.manyThatDay', {
      total,
      subject: subjectOf(first!.to.requirementId),
    });

  return sideBySide([
    effect.gapsClosed > 0 && say('effect.gapsClosed', { count: effect.gapsClosed }),
    effect.gapsOpened > 0 && say('effect.gapsOpened', { count: effect.gapsOpened }),
    effect.roomTooSmall && say('effect.roomTooSmall'),
    repeats || change(effect.bunching, 'effect.moreBunched', 'effect.lessBunched'),
    change(effect.unevenness, 'effect.moreUneven', 'effect.lessUneven'),
    change(effect.teacherGaps, 'effect.moreTeacherGaps', 'effect.fewerTeacherGaps'),
  ]);
};

const wordChanges = ({ say, name }: Vocabulary, from: Lesson | null, { teacherId, roomId }: Lesson): string =>
  paragraph(
    from && from.teacherId !== teacherId && say('move.newTeacher', { teacher: name('teacher', teacherId) }),
    (from?.roomId ?? null) !== roomId &&
      (roomId === null ? say('move.noRoom') : say('move.newRoom', { room: name('room', roomId) })),
  );

const wordLesson = ({ requirement, name, say, className }: Vocabulary, { requirementId, classId }: Lesson): string =>
  requirement(requirementId)
    ? name('requirement', requirementId)
    : say('terms.deletedLesson', { className: className(classId) });

export const wordMove = (words: Vocabulary, move: Move): Finding => {
  const { say, cell, placeOf } = words;
  if (move.kind === 'remove') {
    const text = say('move.remove', { lesson: wordLesson(words, move.from), from: cell(move.from) });
    return { text, leadsTo: placeOf(move.from, move.from) };
  }
  const from = move.kind === 'move' ? move.from : null;
  const text = say(from && isSameCell(from, move.to) ? 'move.stay' : `move.${move.kind}`, {
    lesson: wordLesson(words, move.to),
    from: from ? cell(from) : '',
    to: cell(move.to),
  });
  return { text: paragraph(text, wordChanges(words, from, move.to)), leadsTo: placeOf(move.to, move.to) };
};

export const wordChain = (words: Vocabulary, chain: Edit): string =>
  sideBySide([words.say('edit.moves', { count: chain.moves.length }), wordEffect(words, chain)]);

const CHANGES = ['moved', 'updated', 'added', 'removed'] as const;

const changeOf = (move: Move): (typeof CHANGES)[number] => {
  if (move.kind === 'move') return isSameCell(move.from, move.to) ? 'updated' : 'moved';
  return move.kind === 'add' ? 'added' : 'removed';
};

export const wordRepair = ({ say, list }: Vocabulary, { moves }: Pick<Repair, 'moves'>): string => {
  const changes = CHANGES.flatMap((change) => {
    const count = moves.filter((move) => changeOf(move) === change).length;
    return count > 0 ? say(`repair.${change}`, { count }) : [];
  });
  return changes.length > 0 ? say('repair.summary', { changes: list(changes) }) : say('repair.nothing');
};

export const wordVerdict = (words: Vocabulary, verdict: Verdict): string => {
  const { say, name } = words;
  if (verdict.kind === 'current') return say('edit.current');
  if (verdict.kind === 'refused') {
    // That the cell is taken is plain to see, so what stops the swap says more.
    const refusal = verdict.swapConflicts[0] ?? verdict.conflicts[0]!;
    const text = wordRefusal(words, refusal);
    if (refusal.cell === null || isSameCell(refusal.cell, verdict.cell)) return text;
    return say('edit.noSwap', { lesson: name('requirement', requirementsOf(refusal)[0]!), refusal: text });
  }
  const partner = verdict.edit.moves[1];
  const what =
    partner?.kind === 'move' ? say('edit.swap', { lesson: wordLesson(words, partner.from) }) : say('edit.free');
  return sideBySide([what, wordEffect(words, verdict.edit)]);
};
