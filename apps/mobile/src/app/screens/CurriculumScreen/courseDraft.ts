import {
  defaultMaximum,
  nameKey,
  nextColor,
  type Requirement,
  requirementSchema,
  type SchoolData,
  shortCodeFor,
  type Subject,
  subjectSchema,
  type Teacher,
  teacherSchema,
} from '@school-timetable/timetable';
import * as z from 'zod';

import { readWholeNumber } from '../../forms/typedValues';
import { NEW_RECORD } from '../../navigation/routes';

/** `subjectId` and `teacherId` are `NEW_RECORD` while the user names a new one. */
export type TypedCourse = {
  subjectId: string;
  subjectName: string;
  teacherId: string;
  teacherName: string;
  weeklyHours: string;
  roomId: string;
  isCommon: boolean;
};

const { subjectId, teacherId, weeklyHours, roomId, isCommon } = requirementSchema.shape;

export const courseSchema = z.object({
  subjectId,
  subjectName: subjectSchema.shape.name.optional(),
  teacherId,
  teacherName: teacherSchema.shape.name.optional(),
  weeklyHours,
  roomId,
  isCommon,
});
export type Course = z.output<typeof courseSchema>;

export const readCourse = (typed: TypedCourse): z.input<typeof courseSchema> => ({
  ...typed,
  subjectName: typed.subjectId === NEW_RECORD ? typed.subjectName : undefined,
  teacherName: typed.teacherId === NEW_RECORD ? typed.teacherName : undefined,
  weeklyHours: readWholeNumber(typed.weeklyHours, 'hours')!,
  roomId: typed.roomId || null,
});

type Write =
  | { type: 'subject'; record: Subject }
  | { type: 'teacher'; record: Teacher }
  | { type: 'requirement'; record: Requirement };

type Setting = { data: SchoolData; classId: string; id: string; newId: () => string };

const resolve = <Shape extends { id: string; name: string }>(
  records: readonly Shape[],
  chosenId: string,
  typedName: string | undefined,
): Shape | undefined =>
  records.find(({ id, name }) => (typedName === undefined ? id === chosenId : nameKey(name) === nameKey(typedName)));

/** The course, after any subject and teacher that it brings with it. A name that exists already means that record. */
export const writesOf = (
  course: Course,
  { data, classId, id, newId }: Setting,
): { writes: Write[]; subjectName: string } => {
  const { subjectName, teacherName, ...fields } = course;
  const writes: Write[] = [];

  let subject = resolve(data.subjects, course.subjectId, subjectName);
  if (!subject && subjectName !== undefined) {
    subject = { id: newId(), name: subjectName, color: nextColor(data.subjects), requiresRoomType: null };
    writes.push({ type: 'subject', record: subject });
  }
  let teacher = resolve(data.teachers, course.teacherId, teacherName);
  if (!teacher && teacherName !== undefined) {
    const shortCode = shortCodeFor(teacherName, data.teachers);
    teacher = {
      id: newId(),
      name: teacherName,
      shortCode,
      maxWeeklyHours: defaultMaximum(data.school),
      unavailable: [],
    };
    writes.push({ type: 'teacher', record: teacher });
  }
  const record = {
    ...fields,
    id,
    classId: course.isCommon ? null : classId,
    subjectId: subject?.id ?? course.subjectId,
    teacherId: teacher?.id ?? course.teacherId,
  };
  return { writes: [...writes, { type: 'requirement', record }], subjectName: subject?.name ?? '' };
};

const USUAL_HOURS = 2;

/** The teacher and hours that the subject has elsewhere, as the likeliest for one more class. */
export const suggestionFor = (
  { requirements }: SchoolData,
  subject: string,
): Pick<TypedCourse, 'teacherId' | 'weeklyHours'> | undefined => {
  const like = requirements.filter((requirement) => requirement.subjectId === subject).pop();
  return like && { teacherId: like.teacherId, weeklyHours: String(like.weeklyHours) };
};

/** A new course starts on the first subject that the class lacks, or else on a new subject. */
export const blankCourse = (data: SchoolData, classId: string): TypedCourse => {
  const taught = new Set(
    data.requirements.filter((row) => row.isCommon || row.classId === classId).map((row) => row.subjectId),
  );
  const subject = data.subjects.find(({ id }) => !taught.has(id))?.id ?? NEW_RECORD;
  const busy = new Set(data.requirements.map((row) => row.teacherId));
  return {
    subjectId: subject,
    subjectName: '',
    teacherId: data.teachers.every(({ id }) => busy.has(id)) ? NEW_RECORD : '',
    teacherName: '',
    weeklyHours: String(USUAL_HOURS),
    roomId: '',
    isCommon: false,
    ...suggestionFor(data, subject),
  };
};

/** What points at a deleted record is left for the user to choose again. */
export const typedCourse = (data: SchoolData, requirement: Requirement): TypedCourse => {
  const kept = (records: readonly { id: string }[], id: string | null): string =>
    records.find((record) => record.id === id)?.id ?? '';
  return {
    subjectId: kept(data.subjects, requirement.subjectId),
    subjectName: '',
    teacherId: kept(data.teachers, requirement.teacherId),
    teacherName: '',
    weeklyHours: String(requirement.weeklyHours),
    roomId: kept(data.rooms, requirement.roomId),
    isCommon: requirement.isCommon,
  };
};
