import { schoolDataSchema } from '@school-timetable/timetable';
import { expect, it } from 'vitest';

import { courseLines, fetFile, imported, rule } from '../testing';

const sheet = (...rows) => ['Class,Subject,Teacher,Hours,Room,Lessons,Together,Group', ...rows].join('\n');
const ROWS = [
  '7A,Maths,MA1,4,Room 1,2+1+1',
  '7A,Maths,MA1,1',
  '7A + 7B,German,GE1,3,,,Options,de',
  '7A + 7B,Latin,LA1,3,,,Options,la',
];
const first = imported(sheet(...ROWS)).outcome.result;
const NOTHING = {
  school: null,
  changes: { class: [], teacher: [], subject: [], room: [], requirement: [] },
  newVersions: [],
};

it('importing again adds nothing, however the names are typed', () => {
  const again = sheet(...ROWS)
    .toLowerCase()
    .replaceAll('7a + 7b', '7B+7\u200bA')
    .replaceAll('options', 'Languages');
  expect(imported(again, { into: first }).outcome).toMatchObject(NOTHING);
});

it('courses that are alike match in order, and an empty cell changes nothing', () => {
  const { outcome, data, notes } = imported(
    sheet('7A,Maths,MA1,5', '7A,Maths,MA1,1', '7A,Maths,MA1,2', '7A,Maths,MA2,1'),
    { into: first },
  );
  const [before] = first.data.requirements;
  expect(outcome.changes.requirement).toMatchObject([
    { before, after: { ...before, weeklyHours: 5 } },
    { before: null },
    { before: null },
  ]);
  expect(courseLines(data).slice(4)).toEqual(['7A|Maths|MA1|2', '7A|Maths|MA2|1']);
  expect(notes).toEqual(['2 courses of the school are not in the file. They stay as they are.']);
});

it('keeps what was entered by hand, and the school’s week', () => {
  const teachers = first.data.teachers.map((each) => ({
    ...each,
    maxWeeklyHours: 5,
    unavailable: [{ day: 0, period: 1 }],
  }));
  const into = { ...first, data: { ...first.data, teachers } };
  const { outcome, data } = imported(sheet('7A,Maths,MA1,20', '7A,Art,AR1,20'), { into });
  expect(data.teachers.slice(0, 3)).toEqual(teachers);
  expect(outcome.school).toBeNull();
  expect(outcome.blockers.map(({ kind }) => kind).sort()).toEqual(['classOverCapacity', 'teacherOverMaximum']);
});

it('a new course joins the set of its partners, and a new set of the same label stays apart', () => {
  const rows = [ROWS[2], '7A,Greek,GR1,3,,,Options', '8A,German,GE1,2,,,Options', '8A,Latin,LA1,2,,,Options'];
  for (const order of [rows, [...rows].reverse()]) {
    const { requirements } = schoolDataSchema.parse(imported(sheet(...order), { into: first }).data);
    const idsAt = (hours) => [
      ...new Set(requirements.filter(({ weeklyHours }) => weeklyHours === hours).map(({ togetherId }) => togetherId)),
    ];
    expect(idsAt(3)).toEqual(['Options']);
    expect(idsAt(2)).toEqual([expect.stringMatching(/^Options./)]);
  }
});

it('refuses hours that break what the school has', () =>
  expect(imported(sheet('7A,Maths,MA1,1', '7A + 7B,Latin,LA1,2,,,,la'), { into: first }).faults).toEqual([
    expect.stringMatching(/^Row 2: The long lessons or fixed times that Maths \(7A, MA1\) has/),
    expect.stringMatching(/^Row 3: Latin .* runs together with German/),
  ]));

it('a FET file sets the week, and importing it again changes only what it changed', () => {
  const activities = [{ Students: '7A', Subject: 'Maths', Teacher: 'MA1' }];
  const limited = fetFile({ activities, rules: [rule('TeachersMaxDaysPerWeek', { Max_Days_Per_Week: 3 })] });
  const { outcome } = imported(limited, { into: first });
  expect(outcome.school).toMatchObject({ name: 'School', periodsPerDay: 4, lunchPeriod: null });
  expect(imported(limited, { into: outcome.result }).outcome).toMatchObject(NOTHING);
  const { changes } = imported(fetFile({ activities }), { into: outcome.result }).outcome;
  expect(changes.teacher.map(({ before, after }) => [before.maxDays, after.maxDays])).toEqual([[3, undefined]]);
});
