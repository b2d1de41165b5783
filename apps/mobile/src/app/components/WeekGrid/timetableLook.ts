import {
  cachedByIdentity,
  type HolderType,
  type Lesson,
  type SchoolData,
  type ShownBlock,
  type ShownCell,
  type View,
  type WeekView,
  weekView,
} from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import { paleForPaper } from '../../styles/contrast';
import type { IconName } from '../Icon';
import type { CellLook, GridBlock, Look, WeekContent } from './look';

type Part = ShownBlock['parts'][number];
type TeacherAs = 'name' | 'shortCode';

const listed = (...names: (string | false | null | undefined)[]): string => names.filter(Boolean).join(', ');

export const subjectNameOf = (t: TFunction, { subject }: Part): string => subject?.name ?? t('lesson.deletedCourse');

/** The two things about a lesson that its view does not already say. Either may be empty. */
const companyOf = (t: TFunction, part: Part, type: HolderType, teacherAs: TeacherAs): [string, string] => {
  const { classes, teachers, room, group, isCommon } = part;
  const teacherNames = listed(...teachers.map((teacher) => teacher[teacherAs]));
  if (type === 'class') return [teacherNames, listed(group, room?.name)];
  const classNames = isCommon ? t('lesson.everyClass') : listed(...classes.map(({ name }) => name));
  return [classNames, listed(group, type === 'teacher' ? room?.name : teacherNames)];
};

/** What is special about a lesson, in words and in icons. */
export const traitsOf = (t: TFunction, block: ShownBlock): { text: string; icon?: IconName }[] => {
  const { length, parts, isFixed, isPinned, conflicts } = block;
  const isCommon = parts.some((part) => part.isCommon);
  const isShared = parts.some(({ classes }) => classes.length > 1);
  return [
    length > 1 && { text: t('lesson.periods', { count: length }) },
    (isCommon || isShared) && { text: t(isCommon ? 'lesson.common' : 'lesson.shared'), icon: 'class' as const },
    isFixed && { text: t('lesson.fixed'), icon: 'clock' as const },
    isPinned && { text: t('lesson.pinned'), icon: 'pin' as const },
    conflicts.length > 0 && { text: t('lesson.inConflict'), icon: 'warning' as const },
  ].filter((trait) => trait !== false);
};

const partsOf = (t: TFunction, { parts }: ShownBlock, type: HolderType, teacherAs: TeacherAs): Look[] =>
  parts.map((part) => {
    const [detail, note] = companyOf(t, part, type, teacherAs);
    const ground: Look = part.subject ? { color: part.subject.color } : { wash: 'muted' };
    return { ...ground, title: subjectNameOf(t, part), detail, note };
  });

const blockOnScreen = (t: TFunction, block: ShownBlock, type: HolderType, teacherAs: TeacherAs): GridBlock => {
  const { day, period, length } = block;
  const traits = traitsOf(t, block);
  const isAlert = block.conflicts.length > 0;
  const parts = partsOf(t, block, type, teacherAs);
  const courses = block.parts.map((part) => listed(subjectNameOf(t, part), ...companyOf(t, part, type, 'name')));
  return {
    day,
    period,
    length,
    // A red outline would be lost on a red subject, so a lesson in conflict gives up its colour.
    parts: isAlert ? parts.map((part) => ({ ...part, color: undefined, wash: 'danger' })) : parts,
    icons: traits.flatMap(({ icon }) => icon ?? []),
    isAlert,
    description: listed(courses.join(' + '), ...traits.map(({ text }) => text)),
  };
};

/** By school, language and lesson, then by the kind of week. */
const drawnIn: (data: SchoolData) => (t: TFunction) => (lesson: Lesson) => Map<string, GridBlock> = cachedByIdentity(
  () => cachedByIdentity(() => cachedByIdentity(() => new Map())),
);

/** An edit keeps the identity of the lessons that it leaves, and a sound lesson by itself then looks as it did. */
const rememberedBlock = (
  t: TFunction,
  data: SchoolData,
  block: ShownBlock,
  type: HolderType,
  teacherAs: TeacherAs,
): GridBlock => {
  if (block.allParts.length > 1 || block.conflicts.length > 0) return blockOnScreen(t, block, type, teacherAs);
  const drawn = drawnIn(data)(t)(block.parts[0]!.lesson);
  const key = type + teacherAs;
  if (!drawn.has(key)) drawn.set(key, blockOnScreen(t, block, type, teacherAs));
  return drawn.get(key)!;
};

const lookOfFreeCell = (t: TFunction, cell: ShownCell): CellLook | undefined => {
  if (cell.isTaken || cell.kind !== 'usable') return undefined;
  if (cell.isEmptySlot) return { outline: 'alert', icon: 'add', ink: 'danger', description: t('lesson.emptySlot') };
  if (cell.isUnavailable) return { wash: 'muted', icon: 'minus', description: t('lesson.unavailable') };
  return cell.isTeacherGap ? { title: t('lesson.teacherGap'), ink: 'muted' } : undefined;
};

/** Names the lessons that are missing from their fixed times. */
const withFixedTime = (t: TFunction, data: SchoolData, week: WeekView, cell: ShownCell): CellLook | undefined => {
  const look = lookOfFreeCell(t, cell);
  const due = week.waiting.find(({ fixedAt }) =>
    fixedAt.some(({ day, period }) => day === cell.day && period === cell.period),
  );
  if (!due || cell.isTaken) return look;
  const subjectId = data.requirements.find(({ id }) => id === due.requirementId)?.subjectId;
  const title = data.subjects.find(({ id }) => id === subjectId)?.name;
  return {
    ...look,
    icon: 'clock',
    ink: 'danger',
    title,
    description: listed(look?.description, t('lesson.fixedHere', { subject: title })),
  };
};

type Timetable = { data: SchoolData; lessons: readonly Lesson[] };

/** The week of one class, teacher or room on screen, with its icons, conflicts and empty slots. */
export const weekContentOf = (
  t: TFunction,
  { data, lessons }: Timetable,
  view: View,
  teacherAs: TeacherAs,
): WeekContent => {
  const week = weekView(data, lessons, view);
  const looks = new Map(
    week.days.map((cells) => [cells[0]!.day, cells.map((cell) => withFixedTime(t, data, week, cell))]),
  );
  return {
    blocks: week.blocks.map((block) => rememberedBlock(t, data, block, view.type, teacherAs)),
    lookOf: ({ day, period }) => looks.get(day)?.[period - 1],
  };
};

/** The same week for paper: lessons alone, in pale colours and with teachers' whole names. */
export const printedBlocksOf = (t: TFunction, data: SchoolData, lessons: readonly Lesson[], view: View): GridBlock[] =>
  weekView(data, lessons, view).blocks.map((block) => ({
    day: block.day,
    period: block.period,
    length: block.length,
    parts: partsOf(t, block, view.type, 'name').map((part) => ({
      ...part,
      color: part.color && paleForPaper(part.color),
    })),
    description: '',
  }));
