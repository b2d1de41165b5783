import {
  cachedByIdentity,
  type Cell,
  classIdsOf,
  compile,
  type Lesson,
  LIST_OF,
  type RecordType,
  type Requirement,
  type SchoolData,
  shownGroup,
  teacherIdsOf,
} from '@school-timetable/timetable';

import { days } from './en/terms';
import { type Destination, toTimetable } from './finding';
import { isolateName } from './isolateName';
import { type Day, type Say, sayIn, type WordingLanguage } from './say';

type Listed = { id: string };

/** The names, amounts and lists that sentences are made of. */
export type Vocabulary = {
  data: SchoolData;
  lessons: readonly Lesson[];
  say: Say;
  requirement: (id: string) => Requirement | undefined;
  /** A requirement goes by its subject and class: "Maths for 7A". */
  name: (type: RecordType, id: string) => string;
  names: (type: RecordType, ids: readonly string[]) => string;
  /** Several courses as one lesson: "French / German for 7A and 7B (2 periods)". */
  courses: (ids: readonly string[], length?: number) => string;
  /** The courses that run together with this one, itself included, and their name as one lesson. */
  together: (requirementId: string) => string[];
  block: (requirementId: string, length?: number) => string;
  /** Null is every class. */
  className: (id: string | null) => string;
  classNames: (ids: readonly string[]) => string;
  isEveryClass: (ids: readonly string[]) => boolean;
  /** Empty for a course without a class. */
  classesOf: (requirementId: string) => string;
  /** Whom a lesson was placed for, when its course has changed or gone since. */
  placedFor: (lesson: Lesson) => string;
  teacherName: (id: string | null) => string;
  /** Those that the teacher has: "4 hours a day and 3 days a week". */
  limitsOf: (teacherId: string) => string;
  subjectOf: (requirementId: string) => string;
  subjectsOf: (requirementIds: readonly string[]) => string;
  list: <Item = string>(items: readonly Item[], longest?: number, word?: (item: Item) => string) => string;
  hours: (count: number) => string;
  periods: (count: number) => string;
  /** `day`, `cell` and `cells` go inside a sentence, and `cellTitle` starts one. */
  day: (day: number) => string;
  cell: (cell: Cell) => string;
  cells: (cells: readonly Cell[]) => string;
  cellTitle: (cell: Cell) => string;
  /** Of a lesson or a course. A common course is seen in its teacher's timetable. Null when nobody is left. */
  placeOf: (
    lesson: Pick<Lesson, 'classId' | 'teacherId'> & ({ requirementId: string } | { id: string }),
    cell: Cell | null,
  ) => Destination | null;
};

const LONGEST_LIST = 5;

const indexById = cachedByIdentity((records: readonly Listed[]) => new Map(records.map((it) => [it.id, it])));

const find = <Item extends Listed>(records: readonly Item[], id: string): Item | undefined =>
  indexById(records).get(id) as Item | undefined;

export const createVocabulary = (
  language: WordingLanguage,
  data: SchoolData,
  lessons: readonly Lesson[],
): Vocabulary => {
  const say = sayIn(language);
  const requirement = (id: string): Requirement | undefined => find(data.requirements, id);

  const name = (type: RecordType, id: string): string => {
    if (type === 'requirement') return courses([id]);
    const record = find<Listed & { name: string }>(data[LIST_OF[type]], id);
    return record ? isolateName(record.name) : say(`deleted.${type}`);
  };

  const listOf = <Item>(items: readonly Item[], word: (item: Item) => string, longest = LONGEST_LIST): string => {
    if (items.length <= 1) return items.map(word).join('');
    const shown = Math.min(items.length, longest) - 1;
    const first = items.slice(0, shown).map(word).join(', ');
    return items.length > longest
      ? say('terms.andMore', { first, count: items.length - shown })
      : say('terms.and', { first, last: word(items[shown]!) });
  };

  const names = (type: RecordType, ids: readonly string[]): string => listOf(ids, (id) => name(type, id));
  const isEveryClass = (ids: readonly string[]): boolean => ids.length > 2 && ids.length === data.classes.length;
  const classNames = (ids: readonly string[]): string =>
    isEveryClass(ids) ? say('terms.allClasses') : names('class', ids);
  const classesIn = (records: Requirement[]): string =>
    records.some(({ isCommon }) => isCommon)
      ? say('terms.allClasses')
      : classNames([...new Set(records.flatMap((record) => classIdsOf(record, data.classes)))]);
  const recordsOf = (ids: readonly string[]): Requirement[] => ids.flatMap((id) => requirement(id) ?? []);
  const subjectsOf = (ids: readonly string[]): string =>
    [...new Set(recordsOf(ids).map(({ subjectId }) => name('subject', subjectId)))].join(' / ') ||
    say('deleted.requirement');
  const together = (id: string): string[] =>
    compile(data)
      .courseById.get(id)
      ?.bundle.courses.map(({ record }) => record.id) ?? [id];

  const courses = (ids: readonly string[], length = 1): string => {
    const records = recordsOf(ids);
    const group =
      records.length === 1 &&
      shownGroup(records[0]!.group, compile(data).courseById.get(records[0]!.id)?.subject?.name);
    const subject = group
      ? say('terms.group', { subject: subjectsOf(ids), group: isolateName(group) })
      : subjectsOf(ids);
    const className = classesIn(records);
    const key = className === say('terms.allClasses') ? 'terms.commonLesson' : 'terms.lesson';
    const lesson = className ? say(key, { subject, className }) : subject;
    return length > 1 ? say('terms.longLesson', { lesson, count: length }) : lesson;
  };

  const limitsOf = (id: string): string => {
    const teacher = find(data.teachers, id);
    const limits = (['maxDailyHours', 'maxDays'] as const).filter((limit) => teacher?.[limit]);
    return listOf(limits, (limit) => say(`terms.${limit}`, { count: teacher![limit]! }));
  };

  // A file can name any number as a day.
  const day = (number: number, names: 'days' | 'daysInSentence' = 'daysInSentence'): string =>
    number in days ? say(`${names}.${number as Day}`) : say('terms.noSuchDay', { number });
  const cell = (at: Cell): string => say('terms.cell', { day: day(at.day), period: at.period });

  return {
    data,
    lessons,
    say,
    requirement,
    name,
    names,
    courses,
    together,
    block: (id, length) => courses(together(id), length),
    className: (id) => (id === null ? say('terms.allClasses') : name('class', id)),
    classNames,
    isEveryClass,
    classesOf: (id) => classesIn(recordsOf([id])),
    placedFor: ({ classId }) => (classId === null ? say('terms.noOneClass') : name('class', classId)),
    teacherName: (id) => (id === null ? say('terms.noTeacher') : name('teacher', id)),
    limitsOf,
    subjectOf: (id) => subjectsOf([id]),
    subjectsOf,
    list: (items, longest, word = String) => listOf(items, word, longest),
    hours: (count) => say('terms.hours', { count }),
    periods: (count) => say('terms.periods', { count }),
    day: (number) => day(number),
    cell,
    cells: (cells) => listOf(cells, cell),
    cellTitle: (at) => say('terms.cell', { day: day(at.day, 'days'), period: at.period }),
    placeOf: ({ classId, teacherId, ...rest }, at) => {
      const course = requirement('id' in rest ? rest.id : rest.requirementId);
      const first = (type: 'class' | 'teacher', ids: (string | null)[]): Destination | null => {
        const id = ids.find((each) => each !== null && find<Listed>(data[LIST_OF[type]], each));
        return id ? toTimetable(type, id, at) : null;
      };
      return (
        first('class', [classId, ...(course?.sharedWith ?? [])]) ??
        first('teacher', [teacherId, ...(course ? teacherIdsOf(course) : [])]) ??
        first('class', course ? classIdsOf(course, data.classes) : [])
      );
    },
  };
};
