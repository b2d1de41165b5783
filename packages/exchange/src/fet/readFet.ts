import { LONGEST_NAME, lookAlikeKey, type Work } from '@school-timetable/timetable';

import { distinct } from '../collections';
import type { Incoming } from '../incoming';
import { checkCount } from '../limits';
import { claimName, type NamedType, tidyName } from '../names';
import { type OnProgress, partOf } from '../progress';
import { listed, refuse, type Remark } from '../remark';
import { readActivities } from './activities';
import { bundleActivities } from './bundles';
import type { Fet } from './context';
import { coursesOf, idOf, unlessEmpty } from './courses';
import { readAbsences, readGapsAllowed, readMaximums } from './holderRules';
import { applyLessonTimes } from './lessonTimes';
import { applyRooms } from './rooms';
import { readRules } from './rules';
import { readStudents } from './students';
import { namesIn, readTree, tagsIn, textIn } from './tree';
import { cellsOf, readWeek } from './week';

const MOST_PUPILS = 100_000;

const shortened = (name: string, longest: number): string => claimName(tidyName(name), longest, new Set());

export function* readFet(xml: string, onProgress: OnProgress): Work<Incoming> {
  const file = yield* readTree(xml, partOf(onProgress, 0, 0.6));
  const notes: Remark[] = [];
  const rules = readRules(file);
  const breaks = rules.hard('BreakTimes');
  breaks.forEach(rules.carry);
  const week = readWeek(
    file,
    breaks.flatMap((rule) => tagsIn(rule, 'Break_Time')),
  );
  yield;
  const students = readStudents(file);
  const activities = yield* readActivities(file, students, notes);
  if (activities.length === 0) refuse({ kind: 'noCourses' });
  const fet: Fet = {
    file,
    week,
    students,
    rules,
    activities,
    byId: new Map(activities.map((each) => [each.id, each])),
  };

  const absences = readAbsences(fet);
  onProgress(0.7);
  yield* applyLessonTimes(fet);
  const rooms = yield* applyRooms(fet);
  onProgress(0.8);
  const bundling = yield* bundleActivities(fet, absences);
  onProgress(0.9);
  const requirements = yield* coursesOf(fet, bundling, absences);
  const gapsAllowed = readGapsAllowed(fet, bundling.classes);
  const { maxDailyHours, maxDays } = readMaximums(fet);

  // FET tells names apart that are one name here, and lets them be longer.
  const renamed: string[] = [];
  const recordsOf = <Fields>(
    type: NamedType,
    names: readonly string[],
    fieldsOf: (name: string, place: number) => Fields,
  ) => {
    checkCount('Records', names.length);
    const taken = new Set<string>();
    return distinct(names).map((original, place) => {
      const name = claimName(lookAlikeKey(original) ? tidyName(original) : '?', LONGEST_NAME[type], taken);
      if (name !== tidyName(original)) renamed.push(name);
      return { id: idOf(original), name, ...fieldsOf(original, place) };
    });
  };
  const roomKinds = new Map(
    recordsOf('class', distinct(rooms.kindOfSubject.values()), () => ({})).map(({ id, name }) => [id, name]),
  );
  renamed.length = 0;
  const roomKind = (subject: string | undefined): string | null =>
    subject === undefined ? null : roomKinds.get(idOf(subject))!;

  const classes = recordsOf(
    'class',
    bundling.classes.map(({ name }) => name),
    (_, place) => {
      const each = bundling.classes[place]!;
      return {
        level: shortened(each.level ?? '', LONGEST_NAME.kind) || null,
        studentCount: each.count >= 1 && each.count <= MOST_PUPILS ? Math.floor(each.count) : null,
        unavailable: unlessEmpty(cellsOf([...week.blocked, ...bundling.absenceOf(each)])),
        gapsAllowed: gapsAllowed[place] || undefined,
      };
    },
  );
  const teachers = recordsOf('teacher', namesIn(file, 'Teachers', 'Teacher'), (name) => ({
    unavailable: cellsOf([...week.blocked, ...absences.teacher(name)]),
    maxDailyHours: maxDailyHours.get(name),
    maxDays: maxDays.get(name),
  }));
  const subjects = recordsOf('subject', namesIn(file, 'Subjects', 'Subject'), (name) => ({
    requiresRoomType: roomKind(rooms.kindOfSubject.get(name)),
  }));
  const roomRecords = recordsOf('room', [...rooms.capacities.keys()], (name) => ({
    capacity: rooms.capacities.get(name),
    roomType: roomKind(rooms.kindOfRoom.get(name)),
    unavailable: unlessEmpty(cellsOf(absences.room(name))),
  }));

  notes.push(
    { kind: 'fetPaired', values: { count: bundling.paired } },
    { kind: 'fetSplit', values: listed(bundling.split) },
    { kind: 'fetRenamed', values: listed(renamed) },
    ...(week.hasBells ? [] : [{ kind: 'fetNoBells' } as const]),
    ...rules.leftBehind(),
  );
  const school = { name: shortened(textIn(file.root, 'Institution_Name'), 80), ...week.week };
  return { school, classes, teachers, subjects, rooms: roomRecords, requirements, faults: [], notes };
}
