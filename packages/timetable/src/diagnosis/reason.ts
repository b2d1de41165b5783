import type { Cell } from '../entities';
import type { Conflict, View } from '../rules';
import type { Blocker } from './precheck';
import type { SetTime } from './proof';

/** A record that the search fought over, and how many evictions it caused. */
export type Bottleneck = View & { evictions: number };

/** What the school's data or the search has to say, when no simple edit would help. */
export type Cause =
  | { kind: 'blocked'; blocker: Blocker }
  /** `proof` is a place in the report's `proofs`. */
  | { kind: 'impossible'; proof: number }
  /** No timetable with these pins has every lesson and no gap. */
  | { kind: 'pinned'; pins: SetTime[] }
  /** No proof was found, so it may be possible. The bottlenecks that it shares come first. */
  | { kind: 'notFound'; bottlenecks: Bottleneck[] };

export type UnplacedReason =
  | Cause
  /** It is in the timetable, but does not count while it breaks a rule. */
  | { kind: 'inConflict'; conflict: Conflict }
  | { kind: 'placeable'; cell: Cell; opensGap: boolean }
  /** Its classes are free for it at `free` times, of which the first few have a refusal each. */
  | { kind: 'noFreeSlot'; free: number; refusals: Conflict[] };

export type GapReason =
  | Cause
  /** An unplaced lesson can go there. */
  | { kind: 'fillable'; requirementId: string }
  /** The last lesson of one of the class's days can move there. `lesson` is its place in the list. */
  | { kind: 'closable'; lesson: number }
  /** One refusal for each of the class's unplaced lessons and last lessons of a day. */
  | { kind: 'nothingFits'; refusals: Conflict[] };
