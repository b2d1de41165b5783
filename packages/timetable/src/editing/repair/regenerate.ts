import type { SchoolData } from '../../entities/records';
import type { Lesson } from '../../entities/version';
import { createGeneration } from '../../generator';
import { inspect } from '../../rules/inspect';
import type { Work } from '../../work';

const P = (globalThis as any).P ?? {};
/** The generator's clock moves on by this much each time it is read, which turns its time limit into a step count. */
const TICK_MS = 3;
const LIMIT_MS = P.lim ?? { part: 450, whole: 6_000 };

function* completeAround(data: SchoolData, pinned: Lesson[], limitMs: number): Work<Lesson[] | null> {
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
  return inspect(data, lessons).score === 100 ? lessons : null;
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

/**
 * The last resort: the generator starts afresh on ever more of the school, around the rest. `kept` are the lessons that
 * stay even when it starts on the whole school. Gives a timetable only if it is complete.
 */
export function* regenerate(data: SchoolData, lessons: readonly Lesson[], kept: Lesson[]): Work<Lesson[] | null> {
  for (const circle of widerCircles(data, lessons)) {
    const pinned = lessons.filter(({ manual, classId }) => manual || !circle.has(classId));
    const complete = yield* completeAround(data, pinned, LIMIT_MS.part);
    if (complete) return complete;
  }
  return yield* completeAround(data, kept, LIMIT_MS.whole);
}
