import { buildSchool } from '@school-timetable/timetable/testing';

import { readSplit, splitText } from '../splits';
import { blankCourse, draftOf, findCourseFaults, OWN_SPLIT, partnerChanges, typedCourse } from './courseDraft';

const school = buildSchool({
  rows: [
    ['7A', 'French', 'T1', 4],
    ['7A', 'Spanish', 'T2', 4],
    ['7A', 'Art', 'T3', 1],
  ],
});
const block = { togetherId: 'options', longLessons: [2] };
const more = [{ ...block, fixed: [{ day: 0, period: 1, length: 2 }] }, block];
const courses = school.requirements.map((course, i) => ({ ...course, ...more[i] }));
const data = { ...school, requirements: courses };
const blank = blankCourse(data, { classId: '7A' }, () => 'fresh');

const form = (opened, changes) => {
  const setting = { data, courses, opened };
  const typed = { ...(opened ? typedCourse(setting, opened, blank) : blank), ...changes };
  const faults = Object.entries(findCourseFaults(typed, setting)).filter(([, fault]) => fault);
  return { typed, ...draftOf(typed, setting), faults: faults.map(([field]) => field) };
};

it.each(courses)('gives $subjectId back as it was opened', (course) =>
  expect(form(course, {})).toMatchObject({ course, faults: [] }),
);

it('gives a new option the hours, split and set times of the others', () =>
  expect(form(undefined, { subjectName: 'Latin', teacherId: 'T3', partnerId: 'q1' })).toMatchObject({
    course: { ...block, weeklyHours: 4 },
    fixed: more[0].fixed,
    faults: [],
  }));

it('refuses to join with other hours, another split or the same teacher', () => {
  expect(form(courses[2], { partnerId: 'q0' }).faults).toContain('weeklyHours');
  expect(form(courses[2], { partnerId: 'q0', weeklyHours: '4' }).faults).toContain('split');
  expect(form(courses[1], { teacherId: 'T1' }).faults).toEqual(['partnerId']);
});

it('changes the hours of all that run together, but not past a time that one of them has set', () => {
  const { typed, course, partners } = form(courses[1], { weeklyHours: '3' });
  expect(partnerChanges(typed, course, partners)).toMatchObject([{ record: { ...courses[0], weeklyHours: 3 } }]);
  expect(form(courses[1], { split: '0' }).faults).toEqual(['fixed']);
});

it('takes a split of the user’s own only if it adds up', () => {
  const own = (ownSplit) => form(courses[2], { weeklyHours: '4', split: OWN_SPLIT, ownSplit });
  expect(own('1+3')).toMatchObject({ course: { longLessons: [3] }, faults: [] });
  for (const typed of ['3', '', '7', '2+x', '4+0']) expect(own(typed).faults).toEqual(['ownSplit']);
});

it.each(['3+2', ' 2 + 3 ', '3, 2', '3 2', '３＋２', '٣،٢', '3h+2h', '3+2+'])('reads the split %j', (typed) =>
  expect(readSplit(typed)).toEqual([3, 2]),
);

it('spells out a split unless it is long', () =>
  expect([4, 12].map((weeklyHours) => splitText({ weeklyHours, longLessons: [2] }))).toEqual(['2+1+1', '2 + 10×1']));
