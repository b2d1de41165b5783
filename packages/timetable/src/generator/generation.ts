import type { Bottleneck } from '../diagnosis';
import type { Lesson } from '../entities';

export const TIME_LIMIT_MS = 20_000;

export type GenerationOptions = {
  seed: number;
  /** Milliseconds from any origin. A clock that stands still in the background keeps that time out of the limit. */
  clock: () => number;
  /** Lessons that stay where they are. One that breaks a hard rule is placed afresh. */
  pinned?: readonly Lesson[];
  /** A timetable to improve. Its `manual` lessons stay, and the result never scores less. */
  from?: readonly Lesson[];
  limitMs?: number;
  /** Stop at the first timetable with every lesson placed and no class gap. */
  stopAtFirst?: boolean;
};

export type GenerationProgress = {
  pass: 1 | 2 | 3;
  /** From 0 to 1, never falling. */
  fraction: number;
  placed: number;
  required: number;
  done: boolean;
};

export type Draft = {
  lessons: Lesson[];
  /** Most fought over first; empty when the timetable is complete. */
  bottlenecks: Bottleneck[];
};

export type Generation = {
  /** Works for one slice, of under 12 ms. */
  advance: () => GenerationProgress;
  /** The best legal timetable so far. It can be asked for at any moment. */
  best: () => Draft;
};
