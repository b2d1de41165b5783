import type { SchoolData } from '../entities/records';
import type { Lesson, ReportSummary } from '../entities/version';
import type { Bottleneck } from '../generator/generation';
import { NONE } from '../numbering/slots';
import { type Board, boardOf } from '../numbering/formerRules/board';
import { type ClassCell, inspect, type Inspection, type Unplaced } from '../rules/inspect';
import { finish, type Work } from '../work';
import { tryToClose, tryToPlace } from './byHand';
import { type Causes, createCauses } from './causes';
import { groupsOf } from './lists';
import { createPace } from './pace';
import type { Proof } from './proof';
import type { GapReason, UnplacedReason } from './reason';

export type ExplainedUnplaced = Unplaced & { reason: UnplacedReason };
export type ExplainedGap = ClassCell & { reason: GapReason };

export type Report = Omit<Inspection, 'unplaced' | 'classGaps'> & {
  unplaced: ExplainedUnplaced[];
  classGaps: ExplainedGap[];
  /** The school's proofs. They are only looked for once a lesson or gap needs more than one simple edit. */
  proofs: Proof[];
  /** The promise of no empty hours: every lesson is placed and no class has a gap. */
  promiseHolds: boolean;
};

/** The steps that one question to the rule book is worth. */
const STEPS_A_QUESTION = 300;

const questionsFor = (reason: UnplacedReason | GapReason): number =>
  'refusals' in reason ? reason.refusals.length + 1 : 2;

function* explainUnplaced(board: Board, inspection: Inspection, causes: Causes): Work<ExplainedUnplaced[]> {
  const uncounted = groupsOf(inspection.uncounted, (lesson) => board.requirementOf[lesson]);
  const pace = createPace();
  const explained: ExplainedUnplaced[] = [];
  for (const unplaced of inspection.unplaced) {
    const requirement = board.school.requirementNumber.get(unplaced.requirementId)!;
    let reason: UnplacedReason =
      unplaced.missing === 0
        ? { kind: 'inConflict', conflict: inspection.conflictsOfLesson.get(uncounted.get(requirement)![0]!)![0]! }
        : tryToPlace(board, requirement);
    if (pace(STEPS_A_QUESTION * questionsFor(reason))) yield;
    if (reason.kind === 'noFreeSlot' || (reason.kind === 'placeable' && reason.opensGap)) {
      reason = (yield* causes.ofUnplaced(requirement)) ?? reason;
    }
    explained.push({ ...unplaced, reason });
  }
  return explained;
}

function* explainGaps(board: Board, inspection: Inspection, causes: Causes): Work<ExplainedGap[]> {
  const { requirementNumber, classNumber, classOf } = board.school;
  const waitingOf = groupsOf(
    inspection.unplaced.flatMap(({ requirementId, missing }) =>
      missing > 0 ? requirementNumber.get(requirementId)! : [],
    ),
    (requirement) => classOf[requirement],
  );
  const pace = createPace();
  const explained: ExplainedGap[] = [];
  for (const gap of inspection.classGaps) {
    const schoolClass = classNumber.get(gap.classId)!;
    const waiting = [...(waitingOf.get(schoolClass) ?? []), ...(waitingOf.get(NONE) ?? [])];
    let reason = tryToClose(board, schoolClass, gap, waiting);
    if (pace(STEPS_A_QUESTION * questionsFor(reason))) yield;
    if (reason.kind === 'nothingFits') reason = (yield* causes.ofGap(schoolClass, gap, waiting)) ?? reason;
    explained.push({ ...gap, reason });
  }
  return explained;
}

/**
 * `createReport` in slices. Give `bottlenecks` only for a timetable as the generator left it: what has no proof is then
 * "not found in time". Without them, the reason is what stands in the way now.
 */
export function* composeReport(
  data: SchoolData,
  lessons: readonly Lesson[],
  bottlenecks?: readonly Bottleneck[],
): Work<Report> {
  const board = boardOf(data, lessons);
  const inspection = inspect(data, lessons);
  if (inspection.unplaced.length === 0 && inspection.classGaps.length === 0) {
    return { ...inspection, unplaced: [], classGaps: [], proofs: [], promiseHolds: inspection.required > 0 };
  }
  yield;
  const causes = createCauses(board.school, bottlenecks);
  const unplaced = yield* explainUnplaced(board, inspection, causes);
  const classGaps = yield* explainGaps(board, inspection, causes);
  return { ...inspection, unplaced, classGaps, proofs: causes.proofs(), promiseHolds: false };
}

/** An inspection, with a reason for every unplaced lesson and class gap. */
export const createReport = (
  data: SchoolData,
  lessons: readonly Lesson[],
  bottlenecks?: readonly Bottleneck[],
): Report => finish(composeReport(data, lessons, bottlenecks));

/** What a version stores: one entry for each hour that is not placed. */
export const summariseReport = ({ unplaced, classGaps, overCap }: Report): ReportSummary => ({
  unplaced: unplaced.flatMap(({ requirementId, hours, reason }) =>
    Array.from({ length: hours }, () => ({ requirementId, reason: reason.kind })),
  ),
  gaps: classGaps.length,
  overCap: overCap.map(({ teacherId }) => teacherId),
});
