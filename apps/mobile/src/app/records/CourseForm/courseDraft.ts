import {
  type Cell,
  classIdsOf,
  findSplitFault,
  type FixedTime,
  fixedTimesOf,
  lengthsOf,
  MAX_LESSON_LENGTH,
  MAX_REQUIREMENT_HOURS,
  type Requirement,
  type SchoolData,
  teacherIdsOf,
} from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

import type { RecordChange } from '../../../usecases/copy/changes';
import {
  attends,
  courseChange,
  partnersOf,
  sharesTeacherOrRoom,
  withClasses,
  withTeachers,
} from '../../../usecases/records/courses';
import type { Faults } from '../../forms/resolverFor';
import { readOptionalText, readWholeNumber } from '../../forms/typedValues';
import type { TypedFields } from '../../forms/useCheckedForm';
import { NEW_RECORD } from '../../navigation/routes';
import { i18n } from '../../translations/i18n';
import { findById } from '../findById';
import { findByName, nameFault } from '../naming';
import { doubles, readSplit, splitText } from '../splits';
import { teacherLoad } from '../workload';

export const NOBODY = 'nobody';
export const OWN_SPLIT = 'own';
const USUAL_HOURS = 2;

/**
 * Only what the user entered. An empty `teacherId`, `weeklyHours` or `split`, and a `fixed` of null, follow from the
 * other fields, so no choice on the way to the last one leaves a trace.
 */
export type TypedCourse = Record<'id' | 'subjectId' | 'subjectName' | 'teacherId' | 'teacherName', string> &
  Record<'weeklyHours' | 'roomId' | 'ownSplit' | 'group', string> & {
    /** A number of doubles, or `OWN_SPLIT`. */
    split: string;
    /** A course that this one runs together with, and the `togetherId` to give both if it has none. */
    partnerId: string;
    spareId: string;
    isCommon: boolean;
    classIds: string[];
    coTeacherIds: string[];
    fixed: FixedTime[] | null;
    unavailable: Cell[];
  };

/** Where the form was opened from. */
export type Preset = { classId?: string; subjectId?: string; teacherId?: string };

/** `courses` include those that `data` leaves out. */
export type Setting = { data: SchoolData; courses: readonly Requirement[]; opened: Requirement | undefined };

const splitChoiceOf = (longLessons: readonly number[] = []): string =>
  longLessons.every((length) => length === 2) ? String(longLessons.length) : OWN_SPLIT;

/** No subject is chosen for the user: a new course asks for one, or for a name if its class has them all. */
export const blankCourse = (data: SchoolData, preset: Preset, newId: () => string): TypedCourse => {
  const { classId } = preset;
  const had = new Set(
    classId ? data.requirements.filter((row) => attends(row, classId)).map((row) => row.subjectId) : [],
  );
  return {
    id: newId(),
    subjectId: preset.subjectId ?? (data.subjects.every(({ id }) => had.has(id)) ? NEW_RECORD : ''),
    subjectName: '',
    teacherId: preset.teacherId ?? '',
    teacherName: '',
    weeklyHours: '',
    roomId: '',
    split: '',
    ownSplit: '',
    partnerId: '',
    spareId: newId(),
    group: '',
    isCommon: false,
    classIds: classId ? [classId] : [],
    coTeacherIds: [],
    fixed: null,
    unavailable: [],
  };
};

/** What points at a deleted record is left for the user to choose again. */
export const typedCourse = ({ data, courses }: Setting, course: Requirement, blank: TypedCourse): TypedCourse => {
  const [teacherId, ...coTeacherIds] = teacherIdsOf(course).filter((id) => findById(data.teachers, id));
  return {
    ...blank,
    id: course.id,
    subjectId: findById(data.subjects, course.subjectId)?.id ?? '',
    teacherId: teacherId ?? (teacherIdsOf(course).length === 0 ? NOBODY : ''),
    coTeacherIds,
    weeklyHours: String(course.weeklyHours),
    roomId: findById(data.rooms, course.roomId)?.id ?? '',
    split: splitChoiceOf(course.longLessons),
    ownSplit: lengthsOf(course).join('+'),
    partnerId: partnersOf(courses, course)[0]?.id ?? '',
    group: course.group ?? '',
    isCommon: course.isCommon,
    classIds: course.isCommon ? blank.classIds : classIdsOf(course, []).filter((id) => findById(data.classes, id)),
    unavailable: course.unavailable ?? [],
  };
};

/** The form as it shows, and the course that it comes to. A subject or teacher yet to be made is `NEW_RECORD` in it. */
export type Draft = {
  course: Requirement;
  teacherId: string;
  usualHours: number;
  /** The hours, or the usual ones while what is typed is not valid. */
  hours: number;
  split: string;
  /** The set times, with those of its partners. */
  fixed: FixedTime[];
  partners: Requirement[];
  /** Whether it did not run together with these partners before. */
  isJoining: boolean;
};

const usualTeacher = (data: SchoolData, like: Requirement | undefined): string => {
  if (like) return like.teacherId ?? NOBODY;
  return data.teachers.every(({ id }) => teacherLoad(data, id).hours > 0) ? NEW_RECORD : '';
};

const namedId = (records: readonly { id: string; name: string }[], id: string, name: string): string =>
  id === NEW_RECORD ? (findByName(records, name)?.id ?? id) : id;

export const draftOf = (typed: TypedCourse, { data, courses, opened }: Setting): Draft => {
  const partner = findById(courses, typed.partnerId);
  const partners = partner ? [partner, ...partnersOf(courses, partner).filter(({ id }) => id !== typed.id)] : [];
  // The same subject in another class is the likeliest pattern for one more.
  const like = opened ? undefined : data.requirements.filter((row) => row.subjectId === typed.subjectId).pop();
  const pattern = partner ?? opened ?? like;

  const teacherId = typed.teacherId || (opened ? '' : usualTeacher(data, like));
  const usualHours = pattern?.weeklyHours ?? USUAL_HOURS;
  const weeklyHours = readWholeNumber(typed.weeklyHours, 'hours') ?? usualHours;
  const hours = weeklyHours >= 1 && weeklyHours <= MAX_REQUIREMENT_HOURS ? weeklyHours : usualHours;
  const followed = (pattern?.weeklyHours === hours && pattern.longLessons) || [];
  const longLessons =
    typed.split === OWN_SPLIT
      ? (readSplit(typed.ownSplit) ?? []).filter((length) => length > 1)
      : typed.split
        ? doubles(Math.min(Number(typed.split), Math.floor(hours / 2)))
        : followed;

  let course: Requirement = {
    classId: null,
    teacherId: null,
    isCommon: false,
    ...opened,
    id: typed.id,
    subjectId: namedId(data.subjects, typed.subjectId, typed.subjectName),
    roomId: typed.roomId || null,
    weeklyHours,
    longLessons,
    togetherId: partner ? partner.togetherId || typed.spareId : null,
    group: readOptionalText(typed.group),
    unavailable: typed.unavailable,
    fixed: typed.fixed ?? opened?.fixed ?? [],
  };
  // Lessons keep their course's first class and teacher, so an unchanged list is not written anew.
  const teacherIds = [namedId(data.teachers, teacherId, typed.teacherName), ...typed.coTeacherIds].filter(
    (id) => id !== NOBODY,
  );
  if (!isEqual(teacherIdsOf(course), teacherIds)) course = withTeachers(course, teacherIds);
  if (typed.isCommon) course = { ...withClasses(course, []), isCommon: true };
  else if (course.isCommon || !isEqual(classIdsOf(course, []), typed.classIds))
    course = withClasses(course, typed.classIds);

  return {
    course,
    teacherId,
    usualHours,
    hours,
    split: typed.split === OWN_SPLIT ? OWN_SPLIT : splitChoiceOf(longLessons),
    fixed: typed.fixed ?? fixedTimesOf([course, ...partners]),
    partners,
    isJoining: !!partner && course.togetherId !== opened?.togetherId,
  };
};

const ownSplitFault = (typed: TypedCourse, hours: number): string | undefined => {
  if (typed.split !== OWN_SPLIT) return undefined;
  const total = readSplit(typed.ownSplit)?.reduce((sum, length) => sum + length);
  if (total === undefined) return i18n.t('course.badSplit', { longest: MAX_LESSON_LENGTH });
  return total === hours ? undefined : i18n.t('course.splitMisses', { total, hours });
};

/** The faults that the course's schema cannot see. */
export const findCourseFaults = (typed: TypedCourse, setting: Setting): Faults => {
  const { t } = i18n;
  const { data, opened } = setting;
  const { course, teacherId, hours, fixed, partners, isJoining } = draftOf(typed, setting);
  const joined = isJoining ? partners[0] : undefined;
  const name = joined && findById(data.subjects, joined.subjectId)?.name;
  const hasOtherHours = joined && joined.weeklyHours !== hours;
  const lostItsClass = opened?.classId && !findById(data.classes, opened.classId);
  return {
    subjectName: nameFault({ id: typed.subjectId, name: typed.subjectName }),
    teacherName: nameFault({ id: teacherId, name: typed.teacherName }),
    classIds: !!lostItsClass && !typed.isCommon && typed.classIds.length === 0 && t('faults.choose'),
    weeklyHours: hasOtherHours && t('course.otherHours', { name, count: joined.weeklyHours }),
    ownSplit: ownSplitFault(typed, hours),
    split:
      joined &&
      !hasOtherHours &&
      splitText(joined) !== splitText({ ...course, weeklyHours: hours }) &&
      t('course.otherSplit', { name, split: splitText(joined) }),
    partnerId: partners.some((other) => sharesTeacherOrRoom(course, other)) && t('course.partnerClash'),
    fixed: findSplitFault(course, fixed) === 'fixedWithoutLesson' && t('faults.fixedWithoutLesson'),
  };
};

/** Courses that run together share their hours, lessons and set times. */
export const partnerChanges = (typed: TypedCourse, course: Requirement, partners: Requirement[]): RecordChange[] => {
  const { togetherId, weeklyHours, longLessons } = course;
  return partners.map((partner) =>
    courseChange(partner, { ...partner, togetherId, weeklyHours, longLessons, fixed: typed.fixed ?? partner.fixed }),
  );
};

/** What a group of the form's fields shows and changes. */
export type CourseFieldsProps = TypedFields<TypedCourse> & { draft: Draft };
