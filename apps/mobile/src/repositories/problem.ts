import type { ErrorBody, ErrorCode, LimitedType } from '@school-timetable/api';
import type { TimetableVersion } from '@school-timetable/timetable';
import type * as z from 'zod';

/** What the user has to agree to before a generated timetable takes a version's place. */
export type Replacement = {
  version: TimetableVersion;
  /** The user was not told of it, as when Pro ended or another device changed the version during the run. */
  isUnannounced: boolean;
  hasHandEdits: boolean;
  /** Null unless the new timetable is the worse one. With equal scores, it is less comfortable. */
  worse: { before: number; after: number } | null;
};

/** Why an action failed, for the screens to put into words. */
export type Problem =
  | { kind: 'storage' }
  | { kind: 'needsNewerApp' }
  | { kind: 'limit'; limit: LimitedType }
  | { kind: 'versionsFull' }
  | { kind: 'nameTaken' }
  | { kind: 'invalid'; issues: z.core.$ZodIssue[] }
  | { kind: 'locked' }
  | ({ kind: 'wouldReplace' } & Replacement)
  /** The record, its school or the session has gone meanwhile. */
  | { kind: 'missing' }
  | { kind: 'offline' }
  /** Something in front of the server, such as a proxy, says that it is down. */
  | { kind: 'serverFailed' }
  | ({ kind: 'refused' } & ErrorBody)
  | { kind: 'unexpected' };

export const failure = (problem: Problem, cause?: unknown): Error =>
  Object.assign(new Error(problem.kind === 'refused' ? problem.message : problem.kind), { problem, cause });

export const problemOf = (error: unknown): Problem =>
  error instanceof Error && 'problem' in error ? (error.problem as Problem) : { kind: 'unexpected' };

/** For work that goes on when storage is full. */
export const throwUnlessStorage = (error: unknown): void => {
  if (problemOf(error).kind !== 'storage') throw error;
};

export const isAccountDeleted = (error: unknown): boolean => {
  const problem = problemOf(error);
  return problem.kind === 'refused' && problem.accountDeleted === true;
};

export const isRefusedWith = (error: unknown, code: ErrorCode): boolean => {
  const problem = problemOf(error);
  return problem.kind === 'refused' && problem.code === code;
};
