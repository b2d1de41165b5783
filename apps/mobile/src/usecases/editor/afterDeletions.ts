import {
  cachedByIdentity,
  canRedo,
  canUndo,
  type Editable,
  type History,
  type Lesson,
} from '@school-timetable/timetable';

const idsOf = cachedByIdentity((courses: readonly { id: string }[]) => new Set(courses.map(({ id }) => id)));

/** A deleted course takes its lessons out of the version. They have to leave the history too, for it to lead on. */
export const afterDeletions = (history: History, version: Editable, courses: readonly { id: string }[]): History => {
  const latest = history.done.at(-1)?.after ?? history.undone.at(-1)?.before;
  if (!latest || canUndo(history, version) || canRedo(history, version)) return history;
  const isLive = ({ requirementId }: Lesson): boolean => idsOf(courses).has(requirementId);
  if (latest.lessons.every(isLive)) return history;

  const live = cachedByIdentity((lessons: readonly Lesson[]) => lessons.filter(isLive));
  const pruned = (steps: History['done']): History['done'] =>
    steps.map(({ before, after }) => ({
      before: { ...before, lessons: live(before.lessons) },
      after: { ...after, lessons: live(after.lessons) },
    }));
  return { done: pruned(history.done), undone: pruned(history.undone) };
};
