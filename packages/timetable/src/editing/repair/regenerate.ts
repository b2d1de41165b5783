import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import { createSearch } from '../../generator/search';
import type { Inspection } from '../../numbering/formerRules/inspect';
import type { Work } from '../../work';
import { inspectInSlices, type Job } from './job';

/** The generator's limit is counted in slices, never in time, so that a repair is the same on every device. */
const SLICES = { part: 150, hopeless: 400, whole: 700 };
/** A large school needs more than that for its first timetable. */
const WHOLE_SLICES_AN_HOUR = 0.25;

function* generateAround({ board, shouldStop }: Job, pinned: Lesson[], slices: number): Work<Lesson[]> {
  let used = 0;
  const search = createSearch(board.school.data, {
    seed: 1,
    pinned,
    stopAtFirst: true,
    usedShare: () => used / slices,
  });
  for (; used < slices && !shouldStop() && !search.work.next().done; used++) yield;
  return search.best().lessons;
}

/** The classes in trouble, then those too that share a teacher with an unplaced lesson, then all their neighbours. */
const widerCircles = (data: SchoolData, { unplaced, classGaps }: Inspection): Set<string | null>[] => {
  const unplacedIds = new Set(unplaced.map(({ requirementId }) => requirementId));
  const stuck = data.requirements.filter(({ id }) => unplacedIds.has(id));
  const troubled = new Set([...stuck, ...classGaps].map(({ classId }) => classId));
  const taughtBy = (rows: readonly { teacherId: string }[]): Set<string | null> => {
    const teacherIds = new Set(rows.map(({ teacherId }) => teacherId));
    const reached = data.requirements.filter(({ teacherId, isCommon }) => !isCommon && teacherIds.has(teacherId));
    return new Set([...troubled, ...reached.map(({ classId }) => classId)]);
  };
  const circles = [
    troubled,
    taughtBy(stuck),
    taughtBy(data.requirements.filter(({ classId }) => troubled.has(classId))),
  ];
  return circles.filter((circle, i) => circle.size > (circles[i - 1]?.size ?? 0));
};

type Terms = {
  /** The lessons that stay even when the generator starts on the whole school. */
  kept: Lesson[];
  /** A timetable that scores less is not wanted. */
  leastScore: number;
  /** No complete timetable exists, so the first that is wanted will do. */
  isHopeless: boolean;
};

/** The last resort: the generator starts afresh on ever more of the school, around the rest. */
export function* regenerate(job: Job, lessons: readonly Lesson[], terms: Terms): Work<Lesson[] | null> {
  const tries = widerCircles(job.board.school.data, yield* inspectInSlices(job, lessons)).map((circle) => ({
    pinned: lessons.filter(({ manual, classId }) => manual || !circle.has(classId)),
    slices: SLICES.part,
  }));
  const whole = Math.max(SLICES.whole, WHOLE_SLICES_AN_HOUR * job.board.school.requiredHours);
  tries.push({ pinned: terms.kept, slices: terms.isHopeless ? SLICES.hopeless : whole });
  let { leastScore } = terms;
  let best: Lesson[] | null = null;
  for (const { pinned, slices } of tries) {
    if (job.shouldStop()) break;
    const fresh = yield* generateAround(job, pinned, slices);
    const { score } = yield* inspectInSlices(job, fresh);
    if (score < leastScore) continue;
    if (score === 100 || terms.isHopeless) return fresh;
    best = fresh;
    leastScore = score + 1;
  }
  return best;
}
