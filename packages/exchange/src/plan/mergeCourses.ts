import {
  courseWithIds,
  findSplitFault,
  findTogetherMismatches,
  groupBy,
  groupTogether,
  LONGEST_NAME,
  lookAlikeKey,
  type Requirement,
  type Work,
} from '@school-timetable/timetable';

import type { Incoming, IncomingCourse } from '../incoming';
import { claimName } from '../names';
import type { Remark } from '../remark';
import { applied, type Change, changedFields, withStated } from './changes';
import type { Ids } from './ids';

/** The fields by which courses match. One that is matched keeps its own way of writing them. */
const identityOf = ({ classId, sharedWith, isCommon, subjectId, teacherId, coTeacherIds, group }: IncomingCourse) => ({
  classId,
  sharedWith,
  isCommon,
  subjectId,
  teacherId,
  coTeacherIds,
  group,
});

const keyOf = ({
  classId,
  sharedWith = [],
  isCommon,
  subjectId,
  teacherId,
  coTeacherIds = [],
  group,
}: IncomingCourse): string =>
  JSON.stringify([
    isCommon || [classId, ...sharedWith].filter(Boolean).sort(),
    subjectId,
    [teacherId, ...coTeacherIds].filter(Boolean).sort(),
    group ? lookAlikeKey(group) : '',
  ]);

/** A set keeps the `togetherId` that one of its courses has in the school. A new set must not join one by chance. */
const togetherIdsOf = (
  courses: readonly IncomingCourse[],
  matches: readonly (Requirement | undefined)[],
  existing: readonly Requirement[],
): Map<string, string> => {
  const togetherIds = new Map<string, string>();
  const claimed = new Set<string>();
  courses.forEach(({ togetherId }, place) => {
    const inSchool = matches[place]?.togetherId;
    if (!togetherId || !inSchool || togetherIds.has(togetherId) || claimed.has(inSchool)) return;
    togetherIds.set(togetherId, inSchool);
    claimed.add(inSchool);
  });
  const inSchool = new Set(existing.flatMap(({ togetherId }) => togetherId || []));
  const taken = new Set([...inSchool, ...courses.flatMap(({ togetherId }) => togetherId || [])].map(lookAlikeKey));
  for (const { togetherId } of courses) {
    if (!togetherId || togetherIds.has(togetherId)) continue;
    togetherIds.set(
      togetherId,
      inSchool.has(togetherId) ? claimName(togetherId, LONGEST_NAME.together, taken) : togetherId,
    );
  }
  return togetherIds;
};

export type MergedCourses = {
  changes: Change<Requirement>[];
  /** How many of the school's courses the file doesn't have. */
  unmatched: number;
  faults: Remark[];
};

/** Courses that are alike match in their order. */
export function* mergeCourses(
  incoming: Incoming,
  existing: readonly Requirement[],
  ids: Ids,
  nameOf: (course: Requirement) => string,
): Work<MergedCourses> {
  const free = groupBy(existing, keyOf);
  const courses: IncomingCourse[] = [];
  const matches: (Requirement | undefined)[] = [];
  for (const course of incoming.requirements) {
    courses.push(courseWithIds(course, ids.of));
    matches.push(free.size > 0 ? free.get(keyOf(courses[courses.length - 1]!))?.shift() : undefined);
    yield;
  }
  const togetherIds = togetherIdsOf(courses, matches, existing);

  const changes: Change<Requirement>[] = [];
  const rows = new Map<Requirement, number | undefined>();
  for (const [place, course] of courses.entries()) {
    const before = matches[place] ?? null;
    if (before) ids.match('requirement', course.id, before.id);
    const id = ids.of('requirement', course.id);
    const after = withStated(before ?? ({ id, roomId: null } as Requirement), {
      ...course,
      ...(before && identityOf(before)),
      ...(course.togetherId && { togetherId: togetherIds.get(course.togetherId) }),
      id,
    });
    const isChanged = !before || changedFields(before, after).length > 0;
    if (isChanged) changes.push({ before, after });
    rows.set(isChanged ? after : before, incoming.rows?.[place]);
    yield;
  }

  const faults: Remark[] = [];
  const fault = (kind: Remark['kind'], course: Requirement, other = course): unknown =>
    faults.push({
      kind,
      row: rows.get(course) ?? rows.get(other),
      values: { course: nameOf(course), other: nameOf(other) },
    });
  for (const { before, after } of changes) {
    if (before && findSplitFault(after, after.fixed ?? [])) fault('splitNoLongerFits', after);
  }
  const changed = new Set(changes.map(({ after }) => after));
  for (const set of groupTogether(applied(existing, changes))) {
    if (set.length < 2 || !set.some((course) => changed.has(course))) continue;
    for (const { position } of findTogetherMismatches(set)) fault('togetherDiffers', set[position]!, set[0]);
  }
  return { changes, unmatched: existing.length - matches.filter(Boolean).length, faults };
}
