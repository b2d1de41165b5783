import { groupBy, LONGEST_NAME, lookAlikeKey, type SchoolData, type Work } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import { memoised } from '../collections';
import { createDisjointSets } from '../disjointSets';
import type { Incoming, IncomingCourse } from '../incoming';
import { type NamedType, tidyName } from '../names';
import type { OnProgress } from '../progress';
import { listed, quoted, refuse, type Remark } from '../remark';
import { isDash, isEveryClass, readHours } from './cells';
import { readEntries } from './entries';
import { findLayoutFaults, type Layout } from './layout';
import type { Entry } from './lines';
import { createNameList } from './nameList';
import type { Sheet } from './sheet';

/** What a spreadsheet makes of a class typed as 6-1. */
const DATE = /^\d{4}-\d\d-\d\d$/;
const SPREADSHEET_ERROR = /^#(REF!|N\/A|NAME\?|NOM\?|VALUE!|VALEUR!|DIV\/0!|NULL!|NUM!)$/;

/** Rows with one label run together where they share a class, directly or through other rows. */
const joinTogether = (courses: IncomingCourse[], labels: readonly string[]): void => {
  const labelled = [...courses.keys()].filter((place) => labels[place]);
  let number = 0;
  for (const places of groupBy(labelled, (place) => lookAlikeKey(labels[place]!)).values()) {
    const sets = createDisjointSets<number | string>();
    const hasCommon = places.some((place) => courses[place]!.isCommon);
    for (const place of places) {
      const { classId, sharedWith = [] } = courses[place]!;
      // A course without a class has none to share, and joins the label's first row.
      if (hasCommon || !classId) sets.join(places[0]!, place);
      else for (const id of [classId, ...sharedWith]) sets.join(place, id);
    }
    const label = labels[places[0]!]!.slice(0, LONGEST_NAME.group);
    [...groupBy(places, sets.rootOf).values()]
      .filter((set) => set.length > 1)
      .forEach((set, i) => {
        const togetherId = i === 0 ? label : `${label} #${++number}`;
        for (const place of set) courses[place]!.togetherId = togetherId;
      });
  }
};

type Existing = Pick<SchoolData, 'classes' | 'teachers' | 'subjects' | 'rooms'>;

export function* readCourses(sheet: Sheet, layout: Layout, existing: Existing, onProgress: OnProgress): Work<Incoming> {
  const layoutFaults = findLayoutFaults(layout);
  if (layoutFaults.length > 0) refuse(...layoutFaults);
  const { entries, faults, notes } = yield* readEntries(sheet, layout);
  if (entries.length + faults.length === 0) refuse({ kind: 'noCourses' });

  const listOf = (type: NamedType, records: readonly { name: string }[]) =>
    createNameList(
      type,
      entries.map((entry) => entry[type]),
      records,
    );
  const lists = {
    class: listOf('class', existing.classes),
    subject: listOf('subject', existing.subjects),
    teacher: listOf('teacher', existing.teachers),
    room: listOf('room', existing.rooms),
  };
  const meansCommon = memoised(
    (text: string) =>
      isEveryClass(text) && !existing.classes.some(({ name }) => lookAlikeKey(name) === lookAlikeKey(text)),
  );
  const labelIn = memoised((text: string) => (isDash(text) ? '' : tidyName(text)));

  const nameFault = (type: NamedType | 'group', name: string): Remark | undefined => {
    if (SPREADSHEET_ERROR.test(name)) return { kind: 'cellError', values: { text: name } };
    if (DATE.test(name)) return { kind: 'cellDate', values: { text: name } };
    if (name.includes('\ufffd')) return { kind: 'garbledName', values: { text: quoted(name) } };
    const most = LONGEST_NAME[type];
    return name.length > most ? { kind: 'nameTooLong', values: { text: quoted(name), most } } : undefined;
  };

  const courseOf = (entry: Entry, id: string): IncomingCourse | Remark => {
    const isCommon = meansCommon(entry.class);
    const ids = { class: [] as string[], subject: [] as string[], teacher: [] as string[], room: [] as string[] };
    for (const type of ['class', 'subject', 'teacher', 'room'] as const) {
      if (!entry[type] || (type === 'class' && isCommon)) continue;
      ids[type] = lists[type].idsIn(entry[type]);
      for (const each of ids[type]) {
        const fault = nameFault(type, lists[type].nameOf(each));
        if (fault) return fault;
      }
    }
    const [classId = null, ...sharedWith] = ids.class;
    const [teacherId = null, ...coTeacherIds] = ids.teacher;
    const [subjectId] = ids.subject;
    if (!classId && !isCommon && !(isDash(entry.class) && teacherId)) return { kind: 'noClass' };
    if (!subjectId) return { kind: 'noSubject' };
    const hours = readHours(entry.hours, entry.lessons);
    if ('kind' in hours) return hours;

    const course: IncomingCourse = { id, classId, isCommon, subjectId, teacherId, ...hours };
    if (sharedWith.length > 0) course.sharedWith = sharedWith;
    if (coTeacherIds.length > 0) course.coTeacherIds = coTeacherIds;
    if (entry.room) course.roomId = ids.room[0] ?? null;
    if (labelIn(entry.group)) course.group = labelIn(entry.group);
    return nameFault('group', course.group ?? '') ?? course;
  };

  const requirements: IncomingCourse[] = [];
  const read: Entry[] = [];
  for (const [place, entry] of entries.entries()) {
    const course = courseOf(entry, String(place));
    if ('kind' in course) {
      // A grid's row has many courses, which may all lack one thing.
      const fault = { ...course, row: entry.row };
      if (!isEqual(fault, faults[faults.length - 1])) faults.push(fault);
    } else {
      requirements.push(course);
      read.push(entry);
    }
    onProgress(place / entries.length);
    yield;
  }
  joinTogether(
    requirements,
    read.map(({ together }) => labelIn(together)),
  );

  const rowsWhere = (test: (entry: Entry, course: IncomingCourse) => unknown): number[] => [
    ...new Set(read.flatMap((entry, place) => (test(entry, requirements[place]!) ? entry.row : []))),
  ];
  const seen = new Set<string>();
  const isRepeat = ({ class: classes, subject, teacher, group, hours }: Entry): boolean =>
    seen.size === seen.add([classes, subject, teacher, group, hours].join('\t')).size;
  notes.push(
    { kind: 'rowsRepeated', values: listed(rowsWhere(isRepeat)) },
    {
      kind: 'namesDoubted',
      values: listed([...lists.class.doubted, ...lists.teacher.doubted].map((name) => `“${name}”`)),
    },
    { kind: 'rowsWithoutTeacher', values: listed(rowsWhere((entry) => !entry.teacher)) },
    { kind: 'rowsAlone', values: listed(rowsWhere((entry, course) => labelIn(entry.together) && !course.togetherId)) },
  );
  return {
    classes: lists.class.records(),
    teachers: lists.teacher.records(),
    subjects: lists.subject.records(),
    rooms: lists.room.records(),
    requirements,
    rows: read.map(({ row }) => row),
    faults,
    notes,
  };
}
