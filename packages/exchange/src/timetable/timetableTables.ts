import {
  blockAt,
  type Cell,
  cellKind,
  daysInOrder,
  type HolderType,
  lengthOf,
  type Lesson,
  LIST_OF,
  periodTimes,
  placeInWeek,
  type SchoolData,
  type ShownBlock,
  weekView,
} from '@school-timetable/timetable';
import { dayName, sayIn, type WordingLanguage } from '@school-timetable/wording';

export type Timetable = { data: SchoolData; lessons: readonly Lesson[]; language: WordingLanguage };
export type Table = (string | number)[][];

const namesOf = (records: readonly { name: string }[]): string => records.map(({ name }) => name).join(', ');

const wordsOf = (part: ShownBlock['parts'][number], say: ReturnType<typeof sayIn>) => ({
  class: part.isCommon ? say('workbook.everyClass') : namesOf(part.classes),
  subject: part.subject?.name ?? say('workbook.deletedCourse'),
  group: part.group ?? '',
  teacher: namesOf(part.teachers),
  room: part.room?.name ?? '',
});

const COMPANY = { class: ['teacher', 'room'], teacher: ['class', 'room'], room: ['class', 'teacher'] } as const;

/** Two rows of headings, then a row for each class, teacher or room. A long lesson stands in each of its periods. */
export const gridTable = ({ data, lessons, language }: Timetable, type: HolderType): Table => {
  const { school: week } = data;
  const say = sayIn(language);
  const cells = daysInOrder(week).flatMap((day) =>
    Array.from({ length: week.periodsPerDay }, (_, i): Cell => ({ day, period: i + 1 })),
  );
  const rows = data[LIST_OF[type]].map(({ id, name }) => {
    const texts = cells.map((): string[] => []);
    for (const { day, period, length, parts } of weekView(data, lessons, { type, id }).blocks) {
      const first = cells.findIndex((cell) => cell.day === day && cell.period === period);
      const ofParts = parts.map((part) => {
        const words = wordsOf(part, say);
        const title = words.group ? `${words.subject} (${words.group})` : words.subject;
        return [title, ...COMPANY[type].map((other) => words[other])].filter(Boolean).join('\n');
      });
      for (let i = first; i < first + length && cells[i]?.day === day; i++) texts[i]!.push(...ofParts);
    }
    return { name, texts };
  });

  // A period after a half day's end has a column only if a lesson was left in it.
  const shown = [...cells.entries()].filter(
    ([i, cell]) => cellKind(week, cell) !== 'pastHalfDay' || rows.some(({ texts }) => texts[i]!.length > 0),
  );
  const periodHeading = (cell: Cell): string => {
    const { start, end } = periodTimes(week, cell.period, cell.day);
    return `${cellKind(week, cell) === 'lunch' ? say('workbook.lunch') : cell.period}\n${start}–${end}`;
  };
  return [
    ['', ...shown.map(([, { day }]) => dayName(language, day))],
    ['', ...shown.map(([, cell]) => periodHeading(cell))],
    ...rows.map(({ name, texts }) => [name, ...shown.map(([i]) => texts[i]!.join('\n\n'))]),
  ];
};

/** A row of headings, then a row for each lesson inside the week, in order of time. */
export const lessonTable = ({ data, lessons, language }: Timetable): Table => {
  const { school: week } = data;
  const say = sayIn(language);
  const rows = [...lessons.entries()]
    .filter(([, lesson]) => cellKind(week, lesson) !== 'outsideWeek')
    .sort(([, a], [, b]) => placeInWeek(week, a.day) - placeInWeek(week, b.day) || a.period - b.period)
    .map(([index, lesson]) => {
      const { day, period } = lesson;
      const part = blockAt(data, lessons, index).allParts.find((each) => each.index === index)!;
      const { class: classes, subject, group, teacher, room } = wordsOf(part, say);
      const { start } = periodTimes(week, period, day);
      const { end } = periodTimes(week, Math.min(period + lengthOf(lesson) - 1, week.periodsPerDay), day);
      return [dayName(language, day), period, start, end, lengthOf(lesson), classes, subject, group, teacher, room];
    });
  return [say('workbook.headings').split('|'), ...rows];
};
