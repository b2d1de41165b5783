import { isSameWeek, type Week } from './week';

/** One hour of a requirement. It keeps the class and teacher that it was placed for, so later changes show. */
export type Lesson = {
  requirementId: string;
  classId: string | null;
  teacherId: string;
  roomId: string | null;
  day: number;
  period: number;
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
  /** Score and report as of the last save. What users see is derived from today's data. */
  score: number;
  report: ReportSummary;
  lessons: readonly Lesson[];
};

export const isStale = (version: Pick<TimetableVersion, 'week'>, week: Week): boolean =>
  !isSameWeek(version.week, week);
