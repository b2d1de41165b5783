import {
  type Blocker,
  groupBy,
  isSameWeek,
  lengthOf,
  type Lesson,
  precheck,
  type School,
  type SchoolData,
  type TimetableVersion,
  versionWithIds,
  weekOf,
  type Work,
} from '@school-timetable/timetable';

import type { Backup } from '../backup/writeBackup';
import type { Incoming } from '../incoming';
import { checkCount } from '../limits';
import { type OnProgress, partOf } from '../progress';
import type { Source } from '../readSource';
import { listed, refusalIn, type Remark } from '../remark';
import { guessLayout, type Layout } from '../sheets/layout';
import { readCourses } from '../sheets/readCourses';
import { applied, type Changes } from './changes';
import { chooseWeek } from './chooseWeek';
import { createCourseNames } from './courseNames';
import { createIds, type Ids, type NewId } from './ids';
import { mergeCourses } from './mergeCourses';
import { mergeNamed } from './mergeNamed';

export type PlanOptions = {
  /** The school to import into, or else a name for a new one, in case the file has none. */
  into: Backup | { name: string };
  newId: NewId;
  /** For a spreadsheet. It is guessed when absent. */
  layout?: Layout;
  /** Takes only the school from a backup. */
  leavesVersions?: boolean;
  /** Even an empty school keeps its name, and does not take a backup's. */
  keepsName?: boolean;
  onProgress?: OnProgress;
};

/** What an import would do. It may be applied only when there are no `faults`. */
export type Plan = {
  faults: Remark[];
  notes: Remark[];
  /** Null when the file could not be read at all. */
  outcome: Outcome | null;
};

export type Outcome = {
  /** The whole school afterwards. */
  result: Backup;
  /** Null when neither its name nor its week changes. */
  school: School | null;
  changes: Changes;
  newVersions: TimetableVersion[];
  /** What would stop generation afterwards. */
  blockers: Blocker[];
};

const NO_RECORDS = { classes: [], teachers: [], subjects: [], rooms: [], requirements: [] };

/** A school keeps its name, unless it is still empty and a backup is restored into it. */
const schoolAfter = (incoming: Incoming, into: PlanOptions['into'], keepsName?: boolean): School => {
  if (!('data' in into))
    return { name: incoming.school?.name || into.name, ...weekOf(incoming.school ?? chooseWeek(incoming)) };
  const { school, ...lists } = into.data;
  if (!incoming.school) return school;
  const isRestored = incoming.backup && Object.values(lists).every((list) => list.length === 0);
  const name = isRestored && !keepsName ? incoming.school.name : school.name;
  return !isRestored && isSameWeek(school, incoming.school) ? school : { name, ...weekOf(incoming.school) };
};

const timesOf = (lessons: readonly Lesson[]): string =>
  lessons.map((each) => `${each.day} ${each.period} ${lengthOf(each)}`).join();

/** No version is ever replaced: one that was edited since the backup stands beside the restored one. */
function* newVersionsOf(
  versions: readonly TimetableVersion[],
  existing: readonly TimetableVersion[],
  ids: Ids,
): Work<TimetableVersion[]> {
  const byTime = groupBy(existing, ({ createdAt }) => createdAt);
  const added: TimetableVersion[] = [];
  for (const version of versions) {
    const match = byTime.get(version.createdAt)?.find(({ lessons }) => timesOf(lessons) === timesOf(version.lessons));
    if (match) ids.match('version', version.id, match.id);
    else added.push(versionWithIds(version, ids.of));
    yield;
  }
  return added;
}

function* merge(incoming: Incoming, { into, newId, leavesVersions, keepsName }: PlanOptions): Work<Plan> {
  const before = 'data' in into ? into : null;
  const records = before?.data ?? NO_RECORDS;
  checkCount('Classes', incoming.classes.length);
  for (const list of [incoming.teachers, incoming.subjects, incoming.rooms]) checkCount('Records', list.length);

  const ids = createIds(newId);
  const school = schoolAfter(incoming, into, keepsName);
  const named = yield* mergeNamed(incoming, records, school, ids);
  const lists = {
    classes: applied(records.classes, named.class),
    teachers: applied(records.teachers, named.teacher),
    subjects: applied(records.subjects, named.subject),
    rooms: applied(records.rooms, named.room),
  };
  const courses = yield* mergeCourses(incoming, records.requirements, ids, createCourseNames(lists));
  const data: SchoolData = { school, ...lists, requirements: applied(records.requirements, courses.changes) };

  const versions = (!leavesVersions && incoming.backup?.versions) || [];
  const newVersions = yield* newVersionsOf(versions, before?.versions ?? [], ids);
  const active = versions.find(({ id }) => id === incoming.backup?.activeVersionId);
  const activeVersionId = before?.activeVersionId ?? (active ? ids.of('version', active.id) : null);
  const faults = [...incoming.faults, ...courses.faults].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  const notes: Remark[] = [
    ...incoming.notes,
    { kind: 'coursesStay', values: { count: faults.length > 0 ? 0 : courses.unmatched } },
  ];
  yield;
  return {
    faults,
    notes: notes.filter(({ values }) => values?.count !== 0),
    outcome: {
      result: { data, versions: [...newVersions, ...(before?.versions ?? [])], activeVersionId },
      school: school === before?.data.school ? null : school,
      changes: { ...named, requirement: courses.changes },
      newVersions,
      blockers: faults.length > 0 ? [] : precheck(data).filter(({ kind }) => kind !== 'nothingToPlace'),
    },
  };
}

export function* planImport(source: Source, options: PlanOptions): Work<Plan> {
  if (source.kind === 'refused') return { faults: source.faults, notes: [], outcome: null };
  try {
    if (source.kind === 'school') return yield* merge(source.incoming, options);
    const { into, layout = guessLayout(source.sheets), onProgress = () => {} } = options;
    const existing = 'data' in into ? into.data : NO_RECORDS;
    const incoming = yield* readCourses(source.sheets[layout.sheet]!, layout, existing, partOf(onProgress, 0, 0.5));
    const others = source.sheets.flatMap(({ name }, sheet) => (sheet === layout.sheet ? [] : (name ?? '')));
    incoming.notes.unshift({ kind: 'sheetsLeftOut', values: listed(others) });
    return yield* merge(incoming, options);
  } catch (error) {
    return { faults: refusalIn(error), notes: [], outcome: null };
  }
}
