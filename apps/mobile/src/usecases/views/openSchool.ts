import {
  findDanglingReferences,
  findTogetherMismatches,
  type Lesson,
  LIST_OF,
  type RecordType,
  referencesOf,
  type Requirement,
  type School,
  type SchoolData,
  type TimetableVersion,
  weekOf,
} from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { changedRecords, liveRecord, liveRecords } from '../copy/entries';
import { activeVersionOf, lessonsOf, versionsNewestFirst } from '../copy/versions';
import { keepIdentity } from './keepIdentity';
import { inListOrder, withListChanges } from './recordOrder';

export type RecordLists = { [Type in RecordType]: readonly Fields<Type>[] };

/** A school as screens read it. Each part keeps its identity until it changes. */
export type OpenSchool = {
  copy: SchoolCopy;
  data: SchoolData;
  /** Unlike `data`, these include requirements that point at a missing record, or differ from those they run with. */
  records: RecordLists;
  /** Newest first. */
  versions: readonly TimetableVersion[];
  activeVersion: TimetableVersion | null;
};

const RECORD_TYPES = Object.keys(LIST_OF) as RecordType[];

/** What changed since the previous view, so that the work after a save doesn't grow with the school. */
type Changes = { [Type in RecordType]: { gone: Fields<Type>[]; come: Fields<Type>[] } };

const changesBetween = (before: SchoolCopy, after: SchoolCopy): Changes =>
  Object.fromEntries(
    RECORD_TYPES.map((type) => [type, changedRecords(before.entries[type], after.entries[type])]),
  ) as Changes;

const idsOf = (records: readonly { id: string }[]): Set<string> => new Set(records.map(({ id }) => id));

const hasRemovals = ({ gone, come }: Changes[RecordType]): boolean => {
  const kept = idsOf(come);
  return gone.some(({ id }) => !kept.has(id));
};

const without = <Item>(items: readonly Item[], faults: readonly { position: number }[]): readonly Item[] => {
  const positions = new Set(faults.map(({ position }) => position));
  return positions.size > 0 ? items.filter((_, position) => !positions.has(position)) : items;
};

const listsOf = (records: RecordLists): Omit<SchoolData, 'school'> => {
  const { class: classes, teacher: teachers, subject: subjects, room: rooms, requirement: requirements } = records;
  return { classes, teachers, subjects, rooms, requirements };
};

const soundCourses = (records: RecordLists): readonly Requirement[] => {
  const whole = without(records.requirement, findDanglingReferences(listsOf(records)));
  return without(whole, findTogetherMismatches(whole));
};

/** Whether courses that were all sound still are. */
const staySound = (copy: SchoolCopy, courses: readonly Requirement[], changes: Changes): boolean => {
  const { come } = changes.requirement;
  return (
    !RECORD_TYPES.some((type) => type !== 'requirement' && hasRemovals(changes[type])) &&
    come.every((course) => referencesOf(course).every(({ type, id }) => liveRecord(copy, type, id))) &&
    (!come.some(({ togetherId }) => togetherId) || findTogetherMismatches(courses).length === 0)
  );
};

const viewVersion = (version: Fields<'version'>, copy: SchoolCopy): TimetableVersion => {
  const { lessons: packed, unlockedAt, ...rest } = version;
  let lessons: readonly Lesson[] | undefined;
  return Object.defineProperty(rest, 'lessons', {
    enumerable: true,
    get: () => (lessons ??= lessonsOf(version, copy)),
  }) as TimetableVersion;
};

export const viewOpenSchool = (copy: SchoolCopy, fields: School, before?: OpenSchool): OpenSchool => {
  if (before?.copy === copy) return before;
  const previous = before?.copy.id === copy.id ? before : undefined;
  const changes = previous && changesBetween(previous.copy, copy);

  const listOf = (type: RecordType): readonly Fields<RecordType>[] =>
    changes
      ? withListChanges<Fields<RecordType>>(previous.records[type], changes[type])
      : inListOrder(liveRecords(copy, type));
  const lists = Object.fromEntries(RECORD_TYPES.map((type) => [type, listOf(type)])) as RecordLists;
  const records = keepIdentity(previous?.records, lists);

  const current = { name: fields.name, ...weekOf(fields) };
  const school = previous && isEqual(previous.data.school, current) ? previous.data.school : current;
  const wereSound = changes && previous.data.requirements.length === previous.records.requirement.length;
  const requirements =
    wereSound && staySound(copy, records.requirement, changes)
      ? records.requirement
      : keepIdentity(
          previous?.data.requirements,
          previous?.records === records ? previous.data.requirements : soundCourses(records),
        );

  const areSameLessons =
    changes &&
    records.requirement === previous.records.requirement &&
    records.teacher.length === previous.records.teacher.length &&
    !hasRemovals(changes.teacher);
  const versions = versionsNewestFirst(copy).map((version) =>
    previous && (areSameLessons || version.snapshot) && liveRecord(previous.copy, 'version', version.id) === version
      ? previous.versions.find(({ id }) => id === version.id)!
      : viewVersion(version, copy),
  );
  const activeId = activeVersionOf(copy)?.id;

  return {
    copy,
    data: keepIdentity(previous?.data, { school, ...listsOf(records), requirements }),
    records,
    versions: keepIdentity(previous?.versions, versions),
    activeVersion: versions.find(({ id }) => id === activeId) ?? null,
  };
};
