import type {
  Blocker,
  BunchedSubject,
  Cell,
  Conflict,
  ExplainedGap,
  ExplainedUnplaced,
  Lesson,
  Overrun,
  Proof,
  RecordRef,
  Report,
  SchoolData,
  SmallRoom,
  TeacherCell,
  UnevenDay,
} from '@school-timetable/timetable';

import { wordBlocker } from './blockers';
import { wordConflict, wordOverMaximum, wordRefusal } from './conflicts';
import { wordBunchedSubject, wordSmallRoom, wordTeacherGap, wordUnevenDay } from './discomfort';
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
  };
};
