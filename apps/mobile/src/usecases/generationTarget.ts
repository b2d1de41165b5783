import { MAX_VERSIONS } from '@school-timetable/api';

import type { SchoolCopy } from '../repositories/deviceData';
import { liveRecords } from './copy/entries';
import { activeVersionOf } from './copy/versions';

/** Where a generated timetable would be saved. */
export type GenerationTarget =
  | { kind: 'new' }
  /** Without Pro it replaces the active version, or cannot while that is locked. */
  | { kind: 'replace' | 'locked'; versionId: string }
  /** The user has to choose a version to delete. */
  | { kind: 'full' };

export const generationTargetOf = (copy: SchoolCopy, isPro: boolean): GenerationTarget => {
  if (isPro) return { kind: liveRecords(copy, 'version').length < MAX_VERSIONS ? 'new' : 'full' };
  const active = activeVersionOf(copy);
  return active ? { kind: active.status === 'locked' ? 'locked' : 'replace', versionId: active.id } : { kind: 'new' };
};
