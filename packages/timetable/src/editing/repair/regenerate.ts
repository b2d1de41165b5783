import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import { createGeneration } from '../../generator';
import { inspect } from '../../rules/inspect';
import type { Work } from '../../work';

/** The generator's clock moves on by this much each time it is read, which turns its time limit into a step count. */
const TICK_MS = 3;
const LIMIT_MS = { part: 450, hopeless: 1_500, whole: 6_000 };

function* generateAround(data: SchoolData, pinned: Lesson[], limitMs: number): Work<Lesson[]> {
  let now = 0;
  const generation = createGeneration(data, {
    seed: 1,
    clock: () => (now += TICK_MS),
    pinned,
    limitMs,
    stopAtFirst: true,
  });
  while (!generation.advance().done) yield;
  const { lessons } = generation.best();
  yield;
  return lessons;
}

/** The classes in trouble, then those too that share a teacher with an unplaced lesson, then all their neighbours. */
const widerCircles = (data: SchoolData, lessons: readonly Lesson[]): Set<string | null>[] => {
  const { unplaced, classGaps } = inspect(data, lessons);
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
export function* regenerate(data: SchoolData, lessons: readonly Lesson[], terms: Terms): Work<Lesson[] | null> {
  const tries = widerCircles(data, lessons).map((circle) => ({
    pinned: lessons.filter(({ manual, classId }) => manual || !circle.has(classId)),
    limitMs: LIMIT_MS.part,
  }));
  tries.push({ pinned: terms.kept, limitMs: terms.isHopeless ? LIMIT_MS.hopeless : LIMIT_MS.whole });
  let { leastScore } = terms;
  let best: Lesson[] | null = null;
  for (const { pinned, limitMs } of tries) {
    const fresh = yield* generateAround(data, pinned, limitMs);
    const { score } = inspect(data, fresh);
    yield;
    if (score < leastScore) continue;
    if (score === 100 || terms.isHopeless) return fresh;
    best = fresh;
    leastScore = score + 1;
  }
  return best;
}
