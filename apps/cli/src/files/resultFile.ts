import { compile, type Lesson, lessonLengthSchema, type SchoolData } from '@school-timetable/timetable';
import * as z from 'zod';

import { readJson } from './readJson';
import { checkLimit, validate } from './validate';

const FORMAT = 1;
const MAX_LESSONS = 200_000;

// Days, periods and ids are not bounded here: a lesson outside the week is a conflict to report, not a bad file.
const createFormat = () => {
  const lesson = z.object({
    requirementId: z.string(),
    classId: z.string().nullish(),
    teacherId: z.string().nullish(),
    roomId: z.string().nullish(),
    day: z.int(),
    period: z.int(),
    length: lessonLengthSchema.optional(),
    manual: z.boolean().default(false),
  });
  const schema = z.object({
    format: z.literal(FORMAT, `must be ${FORMAT}; a higher one needs a newer release of this command`).optional(),
    lessons: z.array(lesson),
  });
  return { kind: 'result', schema: z.compile(schema), lists: { lessons: { most: MAX_LESSONS, record: lesson } } };
};

/** A lesson that names no class or teacher takes those of its requirement. */
export const readLessons = (path: string, data: SchoolData): Lesson[] => {
  const { lessons } = validate(readJson(path), createFormat());
  const requirements = new Map(data.requirements.map((requirement) => [requirement.id, requirement]));
  const read = lessons.map(({ requirementId, classId, teacherId, roomId, day, period, length = 1, manual }) => {
    const requirement = requirements.get(requirementId) ?? { classId: '', teacherId: '' };
    return {
      requirementId,
      classId: classId === undefined ? requirement.classId : classId,
      teacherId: teacherId ?? requirement.teacherId,
      roomId: roomId || null,
      day,
      period,
      ...(length > 1 && { length }),
      manual,
    };
  });
  const classesOf = ({ requirementId: id }: Lesson): number => compile(data).courseById.get(id)?.classes.length || 1;
  const attended = read.reduce((count, lesson) => count + classesOf(lesson), 0);
  checkLimit(path, attended, 'lessons, counting a shared one for each of its classes', MAX_LESSONS);
  return read;
};

type Result = { score: number; report: object; lessons: readonly Lesson[] };

/** Each lesson gets a line, so that results can be edited and compared. Inside text, a quote is always escaped. */
export const formatResult = ({ lessons, ...rest }: Result): string => {
  const lines = JSON.stringify(lessons).replaceAll('{"requirementId":', '\n{"requirementId":');
  return `${JSON.stringify({ format: FORMAT, ...rest }).slice(0, -1)},\n"lessons":${lines}}\n`;
};
