import {
  dataOfVersion,
  inspect,
  type Inspection,
  type Lesson,
  type SchoolData,
  type TimetableVersion,
  type Work,
} from '@school-timetable/timetable';

import { listChanges, type ListedChanges } from '../../components/changeGroups';

/** A version, judged by its own data. */
export type Side = { id: string; name: string; data: SchoolData; lessons: readonly Lesson[]; inspection: Inspection };

/** `changed` has each side's lessons that the other lacks. */
export type Comparison = { sides: [Side, Side]; changes: ListedChanges; changed: ReadonlySet<Lesson>[] };

function* sideOf(version: TimetableVersion, today: SchoolData): Work<Side> {
  const { id, name, lessons } = version;
  const data = dataOfVersion(version, today);
  yield;
  const inspection = inspect(data, lessons);
  yield;
  return { id, name, data, lessons, inspection };
}

export function* compare(from: TimetableVersion, to: TimetableVersion, today: SchoolData): Work<Comparison> {
  const before = yield* sideOf(from, today);
  const after = yield* sideOf(to, today);
  const changes = yield* listChanges(before, after);
  const changed = [
    new Set(changes.moves.flatMap((move) => (move.kind === 'add' ? [] : move.from))),
    new Set(changes.moves.flatMap((move) => (move.kind === 'remove' ? [] : move.to))),
  ];
  return { sides: [before, after], changes, changed };
}
