import type {
  Blocker,
  BunchedSubject,
  Cell,
  Conflict,
  Edit,
  ExplainedGap,
  ExplainedUnplaced,
  Lesson,
  Move,
  Overrun,
  Proof,
  RecordRef,
  Repair,
  Report,
  SchoolData,
  SmallRoom,
  TeacherCell,
  UnevenDay,
  Verdict,
} from '@school-timetable/timetable';

import { wordBlocker } from './blockers';
import { wordConflict, wordOverMaximum, wordRefusal } from './conflicts';
import { wordBunchedSubject, wordSmallRoom, wordTeacherGap, wordUnevenDay } from './discomfort';
import { wordChain, wordEffect, wordMove, wordRepair, wordVerdict } from './edits';
import type { Finding } from './finding';
import { wordProof } from './proofs';
import { wordGap, wordPromise, wordUnplaced } from './reasons';
import type { WordingLanguage } from './say';
import { createVocabulary } from './vocabulary';

export type Wording = {
  name: (record: RecordRef) => string;
  /** "Maths for 7A" */
  requirement: (id: string) => string;
  /** "Monday period 1" */
  cell: (cell: Cell) => string;

  blocker: (blocker: Blocker) => Finding;
  proof: (proof: Proof) => Finding;

  promise: (report: Report) => string;
  unplaced: (unplaced: ExplainedUnplaced, report: Report) => Finding;
  gap: (gap: ExplainedGap, report: Report) => Finding;
  conflict: (conflict: Conflict) => Finding;
  overCap: (overrun: Overrun) => Finding;
  teacherGap: (gap: TeacherCell) => Finding;
  bunchedSubject: (bunched: BunchedSubject) => Finding;
  unevenDay: (uneven: UnevenDay) => Finding;
  smallRoom: (small: SmallRoom) => Finding;

  /** "Teacher 4 teaches 7B then" */
  refusal: (refusal: Conflict) => string;
  /** "Closes a gap · Second Maths lesson that day", or nothing. */
  effect: (edit: Edit) => string;
  /** "Swap with Art for 7A · Adds a teacher gap", or what refuses the move. */
  verdict: (verdict: Verdict) => string;
  /** One step of a chain or a repair. */
  move: (move: Move) => Finding;
  /** "3 moves · Closes a gap" */
  chain: (chain: Edit) => string;
  /** "2 lessons move and 1 lesson is placed." */
  repair: (repair: Pick<Repair, 'moves'>) => string;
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
    cell: words.cellTitle,
    blocker: (blocker) => wordBlocker(words, blocker),
    proof: (proof) => wordProof(words, proof),
    promise: (report) => wordPromise(words, report),
    unplaced: (unplaced, report) => wordUnplaced(words, unplaced, report),
    gap: (gap, report) => wordGap(words, gap, report),
    conflict: (conflict) => wordConflict(words, conflict),
    overCap: ({ teacherId, hours, maximum }) => wordOverMaximum(words, teacherId, hours, maximum),
    teacherGap: (gap) => wordTeacherGap(words, gap),
    bunchedSubject: (bunched) => wordBunchedSubject(words, bunched),
    unevenDay: (uneven) => wordUnevenDay(words, uneven),
    smallRoom: (small) => wordSmallRoom(words, small),
    refusal: (refusal) => wordRefusal(words, refusal),
    effect: (edit) => wordEffect(words, edit),
    verdict: (verdict) => wordVerdict(words, verdict),
    move: (move) => wordMove(words, move),
    chain: (chain) => wordChain(words, chain),
    repair: (repair) => wordRepair(words, repair),
    notApplied: (refusal) => words.say(`edit.${refusal}`),
  };
};
