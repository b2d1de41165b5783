import {
  findDanglingReferences,
  findTogetherMismatches,
  type Lesson,
  LIST_OF,
  type RecordType,
  type School,
  type SchoolData,
  type TimetableVersion,
  weekOf,
} from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { Fields, SchoolCopy } from '../../repositories/deviceData';
import { liveRecord, liveRecords } from '../copy/entries';
import { activeVersionOf, lessonsOf, versionsNewestFirst } from '../copy/versions';
import { keepIdentity } from './keepIdentity';
import { inListOrder } from './recordOrder';

export type RecordLists = { [Type in RecordType]: readonly Fields<Type>[] };

/** Hand edits that lost to a newer write. `versionId` may have been deleted. */
export type LostEdits = { versionId: string; name: string };

/** A school as screens read it. Each part keeps its identity until it changes. */
export type OpenSchool = {
  copy: SchoolCopy;
  data: SchoolData;
  /** Unlike `data`, these include requirements that point at a missing record, or differ from those they run with. */
  records: RecordLists;
  /** Newest first. */
  versions: readonly TimetableVersion[];
  activeVersion: TimetableVersion | null;
  lostEdits: readonly LostEdits[];
};

const RECORD_TYPES = Object.keys(LIST_OF) as RecordType[];

const viewRecords = (copy: SchoolCopy, previous?: OpenSchool): RecordLists => {
  const listOf = (type: RecordType): readonly Fields<RecordType>[] =>
    previous?.copy.entries[type] === copy.entries[type]
      ? previous.records[type]
      : keepIdentity<readonly Fields<RecordType>[]>(previous?.records[type], inListOrder(liveRecords(copy, type)));
  const lists = Object.fromEntries(RECORD_TYPES.map((type) => [type, listOf(type)])) as RecordLists;
  return keepIdentity(previous?.records, lists);
};

const without = <Item>(items: readonly Item[], faults: readonly { position: number }[]): readonly Item[] => {
  const positions = new Set(faults.map(({ position }) => position));
  return positions.size > 0 ? items.filter((_, position) => !positions.has(position)) : items;
};

const viewData = (fields: School, records: RecordLists, previous?: OpenSchool): SchoolData => {
  const current = { name: fields.name, ...weekOf(fields) };
  const school = previous && isEqual(previous.data.school, current) ? previous.data.school : current;
  if (previous?.records === records) return keepIdentity(previous.data, { ...previous.data, school });

  const { class: classes, teacher: teachers, subject: subjects, room: rooms, requirement: requirements } = records;
  const lists = { classes, teachers, subjects, rooms, requirements };
  const whole = without(requirements, findDanglingReferences(lists));
  const sound = without(whole, findTogetherMismatches(whole));
  return { school, ...lists, requirements: keepIdentity(previous?.data.requirements, sound) };
};

const viewVersion = (version: Fields<'version'>, copy: SchoolCopy): TimetableVersion => {
  const { lessons: packed, unlockedAt, ...rest } = version;
  let lessons: readonly Lesson[] | undefined;
  return Object.defineProperty(rest, 'lessons', {
    enumerable: true,
    get: () => (lessons ??= lessonsOf(version, copy)),
  }) as TimetableVersion;
};

export const viewOpenSchool = (copy: SchoolCopy, school: School, previous?: OpenSchool): OpenSchool => {
  if (previous?.copy === copy) return previous;
  const records = viewRecords(copy, previous);

  const versions = versionsNewestFirst(copy).map((version) =>
    previous?.records.requirement === records.requirement &&
    liveRecord(previous.copy, 'version', version.id) === version
      ? previous.versions.find(({ id }) => id === version.id)!
      : viewVersion(version, copy),
  );
  const activeId = activeVersionOf(copy)?.id;
  const lostEdits = [...copy.entries.version.values()].flatMap(({ id, lost }) =>
    lost ? [{ versionId: id, name: lost.name }] : [],
  );

  return {
    copy,
    data: viewData(school, records, previous),
    records,
    versions: keepIdentity(previous?.versions, versions),
    activeVersion: versions.find(({ id }) => id === activeId) ?? null,
    lostEdits: previous && isEqual(previous.lostEdits, lostEdits) ? previous.lostEdits : lostEdits,
  };
};
