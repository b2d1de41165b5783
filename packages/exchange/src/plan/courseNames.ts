import { classIdsOf, type Requirement, type SchoolData, teacherIdsOf } from '@school-timetable/timetable';
import { isolateName } from '@school-timetable/wording';

/** Such as "Maths (6A + 6B, MA1)". */
export const createCourseNames = (
  data: Pick<SchoolData, 'classes' | 'teachers' | 'subjects'>,
): ((course: Requirement) => string) => {
  const namer = (records: readonly { id: string; name: string }[]): ((ids: string[]) => string) => {
    const names = new Map(records.map(({ id, name }) => [id, isolateName(name)]));
    return (ids) => ids.map((id) => names.get(id)).join(' + ');
  };
  const [classes, teachers, subjects] = [namer(data.classes), namer(data.teachers), namer(data.subjects)];
  return (course) => {
    const details = [classes(classIdsOf(course, [])), course.group, teachers(teacherIdsOf(course))];
    return `${subjects([course.subjectId])} (${details.filter(Boolean).join(', ') || '*'})`;
  };
};
