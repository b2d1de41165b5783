import type { Bundle, Holder } from '../compile';
import type { Lesson, ReportSummary, SchoolData } from '../entities';
import { blocksOf, hoursIn, isPinned } from '../rules/blocks';
import { boardOf } from '../rules/boardOf';
import { type ClassCell, conflictsOfBlock, inspectBoard, type Inspection, type Unplaced } from '../rules/inspect';
import { finish, type Work } from '../work';
import { findPlace, listRefusals, tryToClose } from './byHand';
import { type Causes, findCauses } from './causes';
import type { Proof } from './proof';
import type { Bottleneck, Cause, GapReason, UnplacedReason } from './reason';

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
  const { courseById, holderById } = board.school;
  const inspection = inspectBoard(board);
  const promiseHolds = inspection.required > 0 && inspection.unplaced.length + inspection.classGaps.length === 0;
  const report: Report = { ...inspection, unplaced: [], classGaps: [], proofs: [], promiseHolds };
  const waiting = new Set<Bundle>();
  let causes: Causes | undefined;

  function* causeOf(subject: Bundle | Holder): Work<Cause | null> {
    causes ??= yield* findCauses(board, inspection, bottlenecks);
    report.proofs = causes.proofs;
    return causes.of(subject);
  }

  function* explainUnplaced({ requirementId }: Unplaced): Work<UnplacedReason> {
    const { bundle } = courseById.get(requirementId)!;
    const blocks = blocksOf(board, bundle);
    const [conflict] = blocks.flatMap((block) => conflictsOfBlock(board, block));
    if (conflict && hoursIn(blocks) >= bundle.hours) return { kind: 'inConflict', conflict };
    waiting.add(bundle);
    // What a search has just left out rarely has a place, and there may be thousands to try.
    const cause = bottlenecks && (yield* causeOf(bundle));
    if (cause?.kind === 'impossible') return cause;
    const place = findPlace(board, bundle);
    return place?.opensGap === false
      ? place
      : (cause ?? (yield* causeOf(bundle)) ?? place ?? listRefusals(board, bundle));
  }

  function* explainGap(gap: ClassCell): Work<GapReason> {
    const schoolClass = holderById.class.get(gap.classId)!;
    const own = schoolClass.bundles.filter((bundle) => waiting.has(bundle));
    const reason = tryToClose(board, schoolClass, gap, own);
    if (reason.kind === 'nothingFits') return (yield* causeOf(schoolClass)) ?? reason;
    const movesPin = reason.kind === 'closable' && isPinned(board, board.blockOf[reason.lesson]!);
    const cause = movesPin ? yield* causeOf(schoolClass) : null;
    return cause?.kind === 'pinned' ? cause : reason;
  }

  for (const unplaced of inspection.unplaced) {
    yield;
    report.unplaced.push({ ...unplaced, reason: yield* explainUnplaced(unplaced) });
  }
  for (const gap of inspection.classGaps) {
    yield;
    report.classGaps.push({ ...gap, reason: yield* explainGap(gap) });
  }
  return report;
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
