import { expect, field, newCredentials, shown, test } from '../harness';
import { gridLabels } from '../harness/timetable';
import { typistAt } from '../harness/typist';

const COURSES = [
  ['Maths', 'Teacher 1', '5'],
  ['English', 'Teacher 2', '5'],
  ['Science', 'Teacher 3', '4'],
  ['History', 'Teacher 4', '3'],
];

test('a new account reaches a timetable for three classes through the screens alone', async ({ page }) => {
  const { effort, tap, type, pick, startSchool } = typistAt(page);
  await startSchool(newCredentials(), 'Create account');
  await tap('Save');

  await tap('Add your first class');
  await type('Name', '7A');
  await tap('Save');
  await tap('Add course');
  for (const course of COURSES) {
    const [subject, teacher, hours] = course;
    await expect(field(page, 'Subject name')).toHaveValue('');
    await type('Subject name', subject);
    await type('Teacher name', teacher);
    await type('Weekly hours', hours);
    await tap(course === COURSES.at(-1) ? 'Save' : 'Save and add another');
  }

  await tap('Back');
  await tap('Add class');
  await type('Name', '7B');
  await pick('Curriculum', 'Copy of 7A');
  await tap('Save and add another');
  await expect(shown(page, 'Added 7B')).toBeVisible();
  await type('Name', '7C');
  await tap('Save');

  await tap('Back');
  await tap('Generate');
  await expect(field(page, 'Score: 100')).toBeVisible({ timeout: 60_000 });
  await expect(field(page, 'Lessons placed: 51 of 51')).toBeVisible();
  await tap('View timetable');
  const labels = Object.values(await gridLabels(page)).flat();
  expect(labels.filter((label) => label.includes('Teacher'))).toHaveLength(17);
  expect(effort).toEqual({ taps: 19, typedFields: 18 });
});
