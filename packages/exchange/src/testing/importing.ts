import { classIdsOf, finish, type Requirement, type SchoolData, teacherIdsOf } from '@school-timetable/timetable';

import { type Plan, planImport, type PlanOptions } from '../plan/planImport';
import { readSource } from '../readSource';
import { describeRemark } from '../remark';

let lastId = 0;

/** `data` is the school afterwards, and `faults` and `notes` are in English. */
export type Imported = Pick<Plan, 'outcome'> & { data: SchoolData; faults: string[]; notes: string[] };

export const imported = (content: Uint8Array | string, options: Partial<PlanOptions> = {}): Imported => {
  const newId = (): string => `id-${++lastId}`;
  const { faults, notes, outcome } = finish(
    planImport(finish(readSource(content)), { into: { name: 'School' }, newId, ...options }),
  );
  const [faultTexts, noteTexts] = [faults, notes].map((remarks) => remarks.map((each) => describeRemark('en', each)));
  return { outcome, data: outcome?.result.data as SchoolData, faults: faultTexts!, notes: noteTexts! };
};

export type CourseByNames = Requirement & {
  classes: string[];
  subject: string;
  teachers: string[];
  room?: string;
  hours: number;
};

export const coursesByNames = (data: SchoolData): CourseByNames[] => {
  const names = new Map(
    [...data.classes, ...data.teachers, ...data.subjects, ...data.rooms].map(({ id, name }) => [id, name]),
  );
  return data.requirements.map((course) => ({
    ...course,
    classes: classIdsOf(course, data.classes).map((id) => names.get(id)!),
    subject: names.get(course.subjectId)!,
    teachers: teacherIdsOf(course).map((id) => names.get(id)!),
    room: names.get(course.roomId!),
    hours: course.weeklyHours,
  }));
};

/** Such as "7A+7B|Maths|MA1|4". */
export const courseLines = (data: SchoolData): string[] =>
  coursesByNames(data).map(({ classes, subject, teachers, hours }) =>
    [classes.join('+'), subject, teachers.join('+'), hours].join('|'),
  );
