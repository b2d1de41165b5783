export type { Breach, Conflict, ConflictKind } from './conflict';
export type { BunchedSubject, Discomfort, SmallRoom, TeacherCell, UnevenDay } from './findDiscomfort';
export { type ClassCell, inspect, type Inspection, type Overrun, SCORE_PENALTY, type Unplaced } from './inspect';
export { blockersAt } from './placement';
