import {
  type HolderType,
  type Lesson,
  type SchoolData,
  type ShownCell,
  type ShownLesson,
  type View,
  weekView,
} from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import { paleForPaper } from '../../styles/contrast';
import type { CellLook, LookOf } from './look';

/** The two things about a lesson that its view does not already say. Either may be missing. */
export const companyOf = (
  t: TFunction,
  { schoolClass, teacher, room, isCommon }: ShownLesson,
  type: HolderType,
  teacherAs: 'name' | 'shortCode' = 'name',
): (string | undefined)[] => {
  const className = isCommon ? t('lesson.everyClass') : schoolClass?.name;
  const teacherName = teacher?.[teacherAs];
  return { class: [teacherName, room?.name], teacher: [className, room?.name], room: [className, teacherName] }[type];
};

export const subjectNameOf = (t: TFunction, { subject }: ShownLesson): string =>
  subject?.name ?? t('lesson.deletedCourse');

const describe = (t: TFunction, shown: ShownLesson, type: HolderType): string =>
  [
    subjectNameOf(t, shown),
    ...companyOf(t, shown, type),
    shown.isCommon && t('lesson.common'),
    shown.lesson.manual && t('lesson.byHand'),
    shown.conflicts.length > 0 && t('lesson.inConflict'),
  ]
    .filter(Boolean)
    .join(', ');

/** A cell that holds several lessons names them all, so that a clash hides none. */
const lessonsLook = (t: TFunction, lessons: ShownLesson[], type: HolderType, teacherAs: 'name' | 'shortCode') => {
  const joined = (part: (shown: ShownLesson) => string | undefined): string =>
    [...new Set(lessons.map(part))].filter(Boolean).join(' + ');
  const color = lessons.length === 1 ? lessons[0]!.subject?.color : undefined;
  return {
    ...(color ? { color } : { wash: 'danger' as const }),
    title: joined((shown) => subjectNameOf(t, shown)),
    detail: joined((shown) => companyOf(t, shown, type, teacherAs)[0]),
    note: joined((shown) => companyOf(t, shown, type, teacherAs)[1]),
    description: lessons.map((shown) => describe(t, shown, type)).join('; '),
  };
};

/** A cell on screen, with its marks, conflicts and outline. */
export const screenLookOf = (t: TFunction, cell: ShownCell, type: HolderType): CellLook | undefined => {
  const { lessons } = cell;
  if (lessons.length > 0) {
    const look = { ...lessonsLook(t, lessons, type, 'shortCode'), isHoldable: true };
    const marks = [
      ...(lessons.some(({ isCommon }) => isCommon) ? (['class'] as const) : []),
      ...(lessons.some(({ lesson }) => lesson.manual) ? (['pin'] as const) : []),
    ];
    // A red outline would be lost on a red subject, so a lesson in conflict gives up its colour.
    return lessons.some(({ conflicts }) => conflicts.length > 0)
      ? { ...look, color: undefined, wash: 'danger', outline: 'alert', marks: ['warning', ...marks] }
      : { ...look, marks };
  }
  if (cell.isEmptySlot) return { outline: 'alert', icon: 'add', ink: 'danger', description: t('lesson.emptySlot') };
  if (cell.isUnavailable) return { wash: 'muted', icon: 'minus', description: t('lesson.unavailable') };
  if (cell.isTeacherGap) return { title: t('lesson.teacherGap'), ink: 'muted' };
  return undefined;
};

/** The week of one class, teacher or room for paper: lessons alone, with teachers' whole names. */
export const printedLookOf = (t: TFunction, data: SchoolData, lessons: readonly Lesson[], view: View): LookOf => {
  const { days } = weekView(data, lessons, view);
  return ({ day, period }) => {
    const shown = days[data.school.days.indexOf(day)]![period - 1]!.lessons;
    if (shown.length === 0) return undefined;
    const look: CellLook = lessonsLook(t, shown, view.type, 'name');
    return { ...look, color: look.color && paleForPaper(look.color) };
  };
};
