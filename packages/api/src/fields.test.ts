import { requirementSchemaWith } from '@school-timetable/timetable';
import { expect, test } from 'vitest';

import { longListOf, uuidSchema } from './fields';

test('a long list is read as a short one is, and names its first fault', () => {
  const schema = longListOf(requirementSchemaWith(uuidSchema));
  const id = 'ABCDEF00-0000-4000-8000-000000000001';
  const course = { id, subjectId: id, teacherId: id, isCommon: true, weeklyHours: 2, group: ' A ', stray: 1 };
  const courses = Array(1000).fill(course);
  expect(schema.parse(courses)).toEqual(Array(1000).fill(schema.parse([course])[0]));
  const { error } = schema.safeParse([...courses, { ...course, longLessons: [3] }, {}]);
  expect(error.issues).toMatchObject([{ path: [1000, 'longLessons'] }]);
});
