import type {
  Cell,
  Edit,
  History,
  HolderType,
  Move,
  SchoolData,
  TimetableVersion,
  Verdict,
  View,
} from '@school-timetable/timetable';

import type { Hand } from './hand';

export type OpenSheet =
  | { name: 'lesson' | 'fill' | 'free'; cell: Cell }
  | { name: 'choose' | 'offers' | 'chains' | 'unplaced' | 'problems' | 'repair' | 'improve' | 'report' };

/** What was just done or pointed out. */
export type Note =
  | { kind: 'said'; text: string }
  | { kind: 'edit'; edit: Edit }
  | { kind: 'undo' | 'redo' | 'repair' | 'improve'; moves: Move[] }
  | { kind: 'notApplied'; refusal: 'locked' | 'outdated' };

export type EditorState = {
  /** With the latest edit, even while that is being saved. */
  version: TimetableVersion;
  /** The version's own, while it is locked. */
  data: SchoolData;
  history: History;
  /** Why the last edit is not saved. While it can be tried again, it is still on screen. */
  failure: { error: unknown; canRetry: boolean } | null;

  type: HolderType;
  /** The week on screen, or the row of the whole school last touched. Null while the school has none of the type. */
  view: View | null;
  isWholeSchool: boolean;
  /** For a screen that shows the whole school a day at a time. */
  day: number | null;
  /** The cell that the note or the sheet speaks of. It is a new object whenever it should be scrolled to. */
  chosen: Cell | null;

  hand: Hand | null;
  /** On the cell that the lesson in hand is being dragged over. */
  aimed: Verdict | null;
  sheet: OpenSheet | null;
  note: Note | null;
};
