export type { Breach, Conflict, ConflictKind } from './conflict';
export { type DiscomfortCase, discomfortCases, type SmallRoom } from './discomfort';
export type { View } from './holders';
export { type ClassCell, inspect, type Inspection, SCORE_PENALTY, type Unplaced } from './inspect';
export { type Discomfort, DISCOMFORT_NAMES } from './readings';
