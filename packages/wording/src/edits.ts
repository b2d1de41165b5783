import {
  type Cell,
  type Changes,
  DISCOMFORT_NAMES,
  type Edit,
  isPinning,
  type Lesson,
  type Move,
  movesByBlock,
  type Verdict,
} from '@school-timetable/timetable';

import { requirementsOf, wordRefusal } from './conflicts';
import { type Finding, paragraph } from './finding';
import type { Vocabulary } from './vocabulary';

const sideBySide = (notes: (string | false)[]): string => notes.filter(Boolean).join(' · ');

const isSameCell = (a: Cell, b: Cell): boolean => a.day === b.day && a.period === b.period;

/** Where the lesson ends up or, if it is removed, where it was. */
const lessonOf = (move: Move): Lesson => (move.kind === 'remove' ? move.from : move.to);

/** Every term that changes, the weightiest first; empty when there is nothing to tell. */
export const wordEffect = (words: Vocabulary, { moves: [first], effect }: Edit): string => {
  const { say } = words;
  const total = effect.sameSubjectThatDay;
  const repeats =
    total > 1 &&
    say(total === 2 ? 'effect.secondThatDay' : 'effect.manyThatDay', {
      total,
      subject: words.subjectsOf(words.together(lessonOf(first!).requirementId)),
    });
  const terms = DISCOMFORT_NAMES.filter((name) => effect[name] !== 0).map((name) =>
    say(effect[name] > 0 ? `worse.${name}` : `better.${name}`, { count: Math.abs(effect[name]) }),
  );
  return sideBySide([
    effect.gapsClosed > 0 && say('effect.gapsClosed', { count: effect.gapsClosed }),
    effect.gapsOpened > 0 && say('effect.gapsOpened', { count: effect.gapsOpened }),
    effect.pinsMoved > 0 && say('effect.pinsMoved', { count: effect.pinsMoved }),
    effect.roomTooSmall && say('effect.roomTooSmall'),
    repeats,
    ...terms,
  ]);
};

const wordBlock = (words: Vocabulary, moves: Move[]): string => {
  const lesson = lessonOf(moves[0]!);
  if (!words.requirement(lesson.requirementId)) {
    return words.say('terms.deletedLesson', { className: words.placedFor(lesson) });
  }
  return words.courses([...new Set(moves.map((move) => lessonOf(move).requirementId))], lesson.length);
};

const wordNewRecords = (words: Vocabulary, moves: Move[]): string => {
  const { say, list } = words;
  const teachers = new Set<string>();
  const rooms = new Set<string | null>();
  for (const move of moves) {
    if (move.kind === 'remove') continue;
    const from = move.kind === 'move' ? move.from : null;
    if (from && from.teacherId !== move.to.teacherId) teachers.add(words.teacherName(move.to.teacherId));
    if ((from?.roomId ?? null) !== move.to.roomId) rooms.add(move.to.roomId);
  }
  const roomIds = [...rooms].filter((id) => id !== null);
  return paragraph(
    teachers.size > 0 && say('move.newTeacher', { teacher: list([...teachers]), count: teachers.size }),
    roomIds.length > 0 && say('move.newRoom', { room: words.names('room', roomIds), count: roomIds.length }),
    rooms.has(null) && say('move.noRoom'),
  );
};

const CHANGES = ['moved', 'updated', 'added', 'removed', 'pinned', 'unpinned'] as const;

/** `moves` are one block's. */
const changeOf = (moves: Move[]): (typeof CHANGES)[number] => {
  const move = moves[0]!;
  if (move.kind !== 'move') return move.kind === 'add' ? 'added' : 'removed';
  if (moves.every(isPinning)) return move.to.manual ? 'pinned' : 'unpinned';
  return isSameCell(move.from, move.to) ? 'updated' : 'moved';
};

const wordMovesOfBlock = (words: Vocabulary, moves: Move[]): Finding => {
  const move = moves[0]!;
  const lesson = lessonOf(move);
  const text = words.say(`move.${changeOf(moves)}`, {
    lesson: wordBlock(words, moves),
    from: move.kind === 'add' ? '' : words.cell(move.from),
    to: words.cell(lesson),
  });
  return { text: paragraph(text, wordNewRecords(words, moves)), leadsTo: words.placeOf(lesson, lesson) };
};

export const wordMoves = (words: Vocabulary, moves: Move[]): Finding[] =>
  movesByBlock(words.data, moves).map((block) => wordMovesOfBlock(words, block));

export const wordChain = (words: Vocabulary, chain: Edit): string =>
  sideBySide([
    words.say('edit.moves', { count: movesByBlock(words.data, chain.moves).length }),
    wordEffect(words, chain),
  ]);

export const wordRepair = ({ say, list, data }: Vocabulary, { moves }: { moves: Move[] }): string => {
  const kinds = movesByBlock(data, moves).map(changeOf);
  const changes = CHANGES.flatMap((change) => {
    const count = kinds.filter((kind) => kind === change).length;
    return count > 0 ? say(`repair.${change}`, { count }) : [];
  });
  return changes.length > 0 ? say('repair.summary', { changes: list(changes, Infinity) }) : say('repair.nothing');
};

/** An edit is told by its first block. Past a chain's length, no block stands for the rest. */
const MOST_TOLD_BY_ONE = 8;

export const wordSummary = (words: Vocabulary, moves: Move[]): string => {
  const [first, ...others] = movesByBlock(words.data, moves);
  if (!first || others.length >= MOST_TOLD_BY_ONE || (others.length > 0 && moves.every(isPinning))) {
    return wordRepair(words, { moves });
  }
  const rest = others.length > 0 && words.say('edit.others', { count: others.length });
  return paragraph(wordMovesOfBlock(words, first).text, rest);
};

export const wordChanged = (
  { say, names, classNames }: Vocabulary,
  { classIds, teacherIds }: Omit<Changes, 'moves'>,
): string =>
  paragraph(
    classIds.length > 0 && say('changed.classes', { count: classIds.length, names: classNames(classIds) }),
    teacherIds.length > 0 && say('changed.teachers', { count: teacherIds.length, names: names('teacher', teacherIds) }),
  ) || say('changed.nobody');

export const wordVerdict = (words: Vocabulary, verdict: Verdict): string => {
  const { say } = words;
  if (verdict.kind === 'current') return say('edit.current');
  if (verdict.kind === 'refused') {
    // That the cell is taken is plain to see, so what stops the swap says more.
    const refusal = verdict.swapConflicts[0] ?? verdict.conflicts[0]!;
    const text = wordRefusal(words, refusal);
    if (refusal.cell === null || isSameCell(refusal.cell, verdict.cell)) return text;
    const partner = requirementsOf(refusal)[0]!;
    // Why another class's lesson is in the way is not plain, so that is said first.
    const clashes = verdict.conflicts.filter(({ lessons }) =>
      lessons.some((place) => words.lessons[place]?.requirementId === partner),
    );
    const unseen = clashes.some(({ kind }) => kind === 'classClash') ? undefined : clashes[0];
    const noSwap = say('edit.noSwap', { lesson: words.block(partner), refusal: text });
    return paragraph(!!unseen && `${wordRefusal(words, unseen)}.`, noSwap);
  }
  if (verdict.kind === 'free') return sideBySide([say('edit.free'), wordEffect(words, verdict.edit)]);
  const partners = movesByBlock(words.data, verdict.edit.moves).filter(
    ([move]) => move!.kind === 'move' && !move!.to.manual,
  );
  const lessons = words.list(partners.map((moves) => wordBlock(words, moves)));
  return sideBySide([say('edit.swap', { lessons }), wordEffect(words, verdict.edit)]);
};
