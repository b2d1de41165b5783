import type { Lesson, SchoolData } from '../entities';
import { type Board, boardOf } from './board';

/** Makes a question about a board into one about a school and its lessons, which is what callers outside have. */
export const onBoard =
  <Rest extends unknown[], Answer>(ask: (board: Board, ...rest: Rest) => Answer) =>
  (data: SchoolData, lessons: readonly Lesson[], ...rest: Rest): Answer =>
    ask(boardOf(data, lessons), ...rest);
