import type {
  Blocker,
  Cell,
  Changes,
  Conflict,
  DiscomfortCase,
  DiscomfortName,
  Edit,
  ExplainedGap,
  ExplainedUnplaced,
  Lesson,
  Move,
  Proof,
  RecordRef,
  Report,
  SchoolData,
  SmallRoom,
  Verdict,
} from '@school-timetable/timetable';

import { wordBlocker } from './blockers';
import { wordConflict, wordRefusal } from './conflicts';
import { wordDiscomfortCase, wordSmallRoom } from './discomfort';
import { wordChain, wordChanged, wordEffect, wordMoves, wordRepair, wordSummary, wordVerdict } from './edits';
import type { Finding } from './finding';
import { wordGapsToAllow, wordProof } from './proofs';
import { wordGap, wordPromise, wordUnplaced } from './reasons';
import type { WordingLanguage } from './say';
import { createVocabulary } from './vocabulary';

export type Wording = {
  name: (record: RecordRef) => string;
  /** "Maths for 7A" */
  requirement: (id: string) => string;
  /** With all that run together with it: "French / German for 7A (2 periods)". */
  block: (requirementId: string, length?: number) => string;
  /** "Monday period 1" */
  cell: (cell: Cell) => string;

  blocker: (blocker: Blocker) => Finding;
  proof: (proof: Proof) => Finding;
  /** For the classes that `findGapsToAllow` gives. */
  gapsToAllow: (classIds: readonly string[]) => Finding;

  promise: (report: Report) => string;
  unplaced: (unplaced: ExplainedUnplaced, report: Report) => Finding;
  gap: (gap: ExplainedGap, report: Report) => Finding;
  conflict: (conflict: Conflict) => Finding;
  /** "Teacher gaps" */
  discomfortName: (name: DiscomfortName) => string;
  discomfortCase: (found: DiscomfortCase) => Finding;
  smallRoom: (small: SmallRoom) => Finding;

  /** "Teacher 4 teaches 7B then" */
  refusal: (refusal: Conflict) => string;
  /** "Closes a gap · Second Maths lesson that day", or nothing. */
  effect: (edit: Edit) => string;
  /** "Swap with Art for 7A · Adds a teacher gap", or what refuses the move. */
  verdict: (verdict: Verdict) => string;
  /** The steps of a chain, a repair or a comparison: one for each block. */
  moves: (moves: Move[]) => Finding[];
  /** What an edit, an undo or a redo did, in one line. */
  summary: (moves: Move[]) => string;
  /** "2 classes need a new sheet: 7A and 7B." */
  changed: (changes: Omit<Changes, 'moves'>) => string;
  /** "3 moves · Closes a gap" */
  chain: (chain: Edit) => string;
  /** "2 lessons move and 1 lesson is placed." */
  repair: (repair: { moves: Move[] }) => string;
  notApplied: (refusal: 'locked' | 'outdated') => string;
};

/** `lessons` is the timetable that the findings are about. Blockers and proofs need none. */
export const createWording = (
  language: WordingLanguage,
  data: SchoolData,
  lessons: readonly Lesson[] = [],
): Wording => {
  const words = createVocabulary(language, data, lessons);
  return {
    name: ({ type, id }) => words.name(type, id),
    requirement: (id) => words.name('requirement', id),
    block: words.block,
    cell: words.cellTitle,
    blocker: (blocker) => wordBlocker(words, blocker),
    proof: (proof) => wordProof(words, proof),
    gapsToAllow: (classIds) => wordGapsToAllow(words, classIds),
    promise: (report) => wordPromise(words, report),
    unplaced: (unplaced, report) => wordUnplaced(words, unplaced, report),
    gap: (gap, report) => wordGap(words, gap, report),
    conflict: (conflict) => wordConflict(words, conflict),
    discomfortName: (name) => words.say(`discomfortName.${name}`),
    discomfortCase: (found) => wordDiscomfortCase(words, found),
    smallRoom: (small) => wordSmallRoom(words, small),
    refusal: (refusal) => wordRefusal(words, refusal),
    effect: (edit) => wordEffect(words, edit),
    verdict: (verdict) => wordVerdict(words, verdict),
    moves: (moves) => wordMoves(words, moves),
    summary: (moves) => wordSummary(words, moves),
    changed: (changes) => wordChanged(words, changes),
    chain: (chain) => wordChain(words, chain),
    repair: (repair) => wordRepair(words, repair),
    notApplied: (refusal) => words.say(`edit.${refusal}`),
  };
};
