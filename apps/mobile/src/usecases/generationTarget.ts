import { MAX_VERSIONS } from '@school-timetable/api';
import { inspect, type Lesson, type TimetableVersion } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { SchoolCopy } from '../repositories/deviceData';
import { failure } from '../repositories/problem';
import { liveRecords } from './copy/entries';
import { activeVersionOf } from './copy/versions';
import type { OpenSchool } from './views/openSchool';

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

type Consent = { replacing?: TimetableVersion | null | undefined; evenIfWorse?: boolean | undefined };

/** Fails with the problem `wouldReplace` unless the user has agreed to all that replacing the active version loses. */
export const checkReplacement = (open: OpenSchool, lessons: readonly Lesson[], consent: Consent): void => {
  const version = open.activeVersion!;
  const { replacing, evenIfWorse } = consent;
  const isUnannounced = replacing?.id !== version.id || !isEqual(replacing.lessons, version.lessons);
  if (!isUnannounced && evenIfWorse) return;
  const [before, after] = [inspect(open.data, version.lessons), inspect(open.data, lessons)];
  const isWorse =
    after.points < before.points || (after.points === before.points && after.discomfort > before.discomfort);
  if (!isUnannounced && !isWorse) return;
  throw failure({
    kind: 'wouldReplace',
    version,
    isUnannounced,
    hasHandEdits: version.status === 'edited' || version.lessons.some(({ manual }) => manual),
    worse: isWorse ? { before: before.score, after: after.score } : null,
  });
};
