import {
  cachedByIdentity,
  type Cell,
  type Lesson,
  LIST_OF,
  type RecordType,
  type Requirement,
  type SchoolData,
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
  /** Null is every class. */
  className: (id: string | null) => string;
  subjectOf: (requirementId: string) => string;
  list: (items: readonly string[], longest?: number) => string;
  hours: (count: number) => string;
  periods: (count: number) => string;
  /** `day`, `cell` and `cells` go inside a sentence, and `cellTitle` starts one. */
  day: (day: number) => string;
  cell: (cell: Cell) => string;
  cells: (cells: readonly Cell[]) => string;
  cellTitle: (cell: Cell) => string;
  /** A common course is seen in its teacher's timetable. Null when neither class nor teacher is left. */
  placeOf: (lesson: Pick<Lesson, 'classId' | 'teacherId'>, cell: Cell | null) => Destination | null;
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
    if (type !== 'requirement') {
      const record = find<Listed & { name: string }>(data[LIST_OF[type]], id);
      return record ? isolateName(record.name) : say(`deleted.${type}`);
    }
    const found = requirement(id);
    if (!found) return say('deleted.requirement');
    const subject = name('subject', found.subjectId);
    return found.classId === null
      ? say('terms.commonLesson', { subject })
      : say('terms.lesson', { subject, className: name('class', found.classId) });
  };

  const listOf = <Item>(items: readonly Item[], word: (item: Item) => string, longest = LONGEST_LIST): string => {
    if (items.length <= 1) return items.map(word).join('');
    const shown = Math.min(items.length, longest) - 1;
    const first = items.slice(0, shown).map(word).join(', ');
    return items.length > longest
      ? say('terms.andMore', { first, count: items.length - shown })
      : say('terms.and', { first, last: word(items[shown]!) });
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
    names: (type, ids) => listOf(ids, (id) => name(type, id)),
    className: (id) => (id === null ? say('terms.allClasses') : name('class', id)),
    subjectOf: (id) => (requirement(id) ? name('subject', requirement(id)!.subjectId) : say('deleted.requirement')),
    list: (items, longest) => listOf(items, String, longest),
    hours: (count) => say('terms.hours', { count }),
    periods: (count) => say('terms.periods', { count }),
    day: (number) => day(number),
    cell,
    cells: (cells) => listOf(cells, cell),
    cellTitle: (at) => say('terms.cell', { day: day(at.day, 'days'), period: at.period }),
    placeOf: ({ classId, teacherId }, at) => {
      if (classId !== null && find(data.classes, classId)) return toTimetable('class', classId, at);
      return find(data.teachers, teacherId) ? toTimetable('teacher', teacherId, at) : null;
    },
  };
};
