import { classIdsOf, type Requirement, type SchoolData, shownGroup, teacherIdsOf } from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import { detailLine, namesOf } from './detailLine';
import { findById } from './findById';

const namesAmong = (t: TFunction, records: readonly { id: string; name: string }[], ids: string[]): string =>
  namesOf(ids.map((id) => findById(records, id) ?? { name: t('curriculum.deleted') }));

export const subjectText = (t: TFunction, data: SchoolData, course: Requirement): string =>
  findById(data.subjects, course.subjectId)?.name ?? t('curriculum.deleted');

export const teachersText = (t: TFunction, data: SchoolData, course: Requirement): string =>
  namesAmong(t, data.teachers, teacherIdsOf(course)) || t('course.noTeacher');

export const classesText = (t: TFunction, data: SchoolData, course: Requirement): string =>
  course.isCommon
    ? t('curriculum.allClasses')
    : namesAmong(t, data.classes, classIdsOf(course, [])) || t('course.noClass');

/** Courses that run together, as "French / Spanish" or "Science · Group A / Group B". */
export const setText = (t: TFunction, data: SchoolData, set: readonly Requirement[]): string =>
  detailLine(
    [...new Set(set.map((course) => subjectText(t, data, course)))].join(' / '),
    set.flatMap((course) => shownGroup(course.group, subjectText(t, data, course)) ?? []).join(' / '),
  );
