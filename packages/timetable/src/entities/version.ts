import type { SchoolData } from './records';
import { isSameWeek, type Week } from './week';

/**
 * One lesson of a course, at its first period. It keeps the course's `classId` and `teacherId` as they were when it was
 * placed, so later changes show.
 */
export type Lesson = {
  requirementId: string;
  classId: string | null;
  teacherId: string | null;
  roomId: string | null;
  day: number;
  period: number;
  /** In periods; absent for 1. */
  length?: number;
  /** Placed or pinned by the user. */
  manual: boolean;
};

export const UNLOCKED_STATUSES = ['draft', 'generated', 'edited'] as const;
export type UnlockedStatus = (typeof UNLOCKED_STATUSES)[number];

/** The report as stored with a version. `reason` is a reason's kind, and `overCap` holds teacher ids. */
export type ReportSummary = { unplaced: { requirementId: string; reason: string }[]; gaps: number; overCap: string[] };

export type TimetableVersion = {
  id: string;
  name: string;
  createdAt: string;
  status: UnlockedStatus | 'locked';
  /** What unlocking restores; null unless locked. */
  statusBeforeLock: UnlockedStatus | null;
  /** The week that it was made for. */
  week: Week;
  /** Score and report as of the last save. What users see is derived from `dataOfVersion`. */
  score: number;
  report: ReportSummary;
  lessons: readonly Lesson[];
  /** The school as it was when the version was locked. */
  snapshot?: SchoolData | null | undefined;
};

/** What a version shows, scores and prints by: its own copy while it is locked, and otherwise today's data. */
export const dataOfVersion = (version: Pick<TimetableVersion, 'status' | 'snapshot'>, today: SchoolData): SchoolData =>
  (version.status === 'locked' && version.snapshot) || today;

export const isStale = (version: Pick<TimetableVersion, 'week'>, week: Week): boolean =>
  !isSameWeek(version.week, week);
