import {
  defaultMaximum,
  groupBy,
  LONGEST_NAME,
  lookAlikeKey,
  MAX_TEACHER_HOURS,
  nameKey,
  nextColor,
  type SchoolData,
  shortCodeAmong,
  type Subject,
  SUBJECT_COLORS,
  type Teacher,
  type Week,
  type Work,
} from '@school-timetable/timetable';

import type { Incoming, Named } from '../incoming';
import type { NamedType } from '../names';
import { type Change, changedFields, type Changes, withStated } from './changes';
import type { Ids } from './ids';
import { loadsOf } from './loads';

type NamedRecord = { id: string; name: string };

/** One to one: first the same names, then those that look alike. */
const matchByName = <Each extends NamedRecord>(
  incoming: readonly NamedRecord[],
  existing: readonly Each[],
): Map<string, Each> => {
  const matches = new Map<string, Each>();
  for (const keyOf of existing.length > 0 ? [nameKey, lookAlikeKey] : []) {
    const matched = new Set(matches.values());
    const free = groupBy(
      existing.filter((each) => !matched.has(each)),
      ({ name }) => keyOf(name),
    );
    for (const { id, name } of incoming) {
      const match = matches.has(id) ? undefined : free.get(keyOf(name))?.shift();
      if (match) matches.set(id, match);
    }
  }
  return matches;
};

/** The changes to classes, teachers, subjects and rooms. A record that is matched keeps its spelling. */
export function* mergeNamed(
  incoming: Incoming,
  data: Omit<SchoolData, 'school'>,
  week: Week,
  ids: Ids,
): Work<Omit<Changes, 'requirement'>> {
  function* merge<Each extends NamedRecord>(
    type: NamedType,
    records: readonly Named<Each>[],
    existing: readonly Each[],
    create: (record: Named<Each>) => Omit<Each, 'id' | 'name'>,
  ): Work<Change<Each>[]> {
    const matches = matchByName(records, existing);
    const changes: Change<Each>[] = [];
    for (const record of records) {
      const before = matches.get(record.id) ?? null;
      if (before) ids.match(type, record.id, before.id);
      const own = { id: ids.of(type, record.id), name: before?.name ?? record.name };
      const after = withStated(before ?? ({ ...own, ...create(record) } as Each), { ...record, ...own });
      if (!before || changedFields(before, after).length > 0) changes.push({ before, after });
      yield;
    }
    return changes;
  }

  const codes = new Set(data.teachers.map(({ shortCode }) => lookAlikeKey(shortCode)));
  const newCodeFor = (name: string): string => {
    // A school that names its teachers by codes keeps them.
    const isCode = name.length <= LONGEST_NAME.shortCode && name === name.toUpperCase() && !name.includes(' ');
    const code = isCode && !codes.has(lookAlikeKey(name)) ? name : shortCodeAmong(name, codes);
    codes.add(lookAlikeKey(code));
    return code;
  };
  const hours = loadsOf(incoming).teacher;
  const usualMaximum = defaultMaximum(week);
  const createTeacher = ({ id, name, shortCode }: Named<Teacher>): Omit<Teacher, 'id' | 'name'> => ({
    shortCode: shortCode ?? newCodeFor(name),
    maxWeeklyHours: Math.min(Math.max(usualMaximum, hours.get(id)?.hours ?? 0), MAX_TEACHER_HOURS),
    unavailable: [],
  });

  let colorPlace = SUBJECT_COLORS.findIndex((color) => color === nextColor(data.subjects));
  const createSubject = (): Omit<Subject, 'id' | 'name'> => ({
    color: SUBJECT_COLORS[colorPlace++ % SUBJECT_COLORS.length]!,
    requiresRoomType: null,
  });

  return {
    class: yield* merge('class', incoming.classes, data.classes, () => ({ level: null, studentCount: null })),
    teacher: yield* merge('teacher', incoming.teachers, data.teachers, createTeacher),
    subject: yield* merge('subject', incoming.subjects, data.subjects, createSubject),
    room: yield* merge('room', incoming.rooms, data.rooms, () => ({ capacity: null, roomType: null })),
  };
}
