import { periodTimes, schoolDataSchema } from '@school-timetable/timetable';
import { describe, expect, it } from 'vitest';

import { courseLines, coursesByNames, fetFile, imported, rule, times } from '../testing';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
const lesson = (Students, Subject, Teacher, Duration = 1) => ({ Students, Subject, Teacher, Duration });
const MATHS = lesson('7A', 'Maths', 'MA1');
const HALVED = { 7: { '7A': ['7A 1', '7A 2'] } };
const cells = (...pairs) => pairs.map(([day, period]) => ({ day, period }));
const breaks = (...list) => rule('BreakTimes', { Break_Time: times(list) });
const everyDay = (hour) => DAYS.map((day) => `${day} ${hour}`);
const numbers = (length) => Array.from({ length }, (_, i) => String(i + 1));

const read = (school) => {
  const { data, faults, notes } = imported(fetFile({ activities: [MATHS], ...school }));
  expect(faults).toEqual([]);
  return {
    ...schoolDataSchema.parse(data),
    courses: coursesByNames(data),
    lines: courseLines(data),
    notes,
    left: notes.filter((note) => /left behind/.test(note)),
  };
};
const faultOf = (school) =>
  imported(typeof school === 'string' ? school : fetFile({ activities: [MATHS], ...school })).faults.join();

describe('lessons', () => {
  it('keep their length, classes and teachers', () => {
    const { school, lines, courses, notes } = read({
      activities: [
        lesson('7A', 'Maths', 'MA1', 2),
        MATHS,
        lesson('7', 'Choir', ['MU1', 'MU2']),
        lesson([], 'Meeting', 'MA1'),
        lesson('7B', 'Study', []),
        { ...MATHS, Active: false },
        lesson([], 'Cleaning', []),
      ],
    });
    expect(school.name).toBe('Hill & Dale');
    expect(lines).toEqual(['7A|Maths|MA1|3', '7A+7B|Choir|MU1+MU2|1', '|Meeting|MA1|1', '7B|Study||1']);
    expect(courses[0].longLessons).toEqual([2]);
    expect(notes).toEqual(
      expect.arrayContaining([
        expect.stringContaining('not active'),
        expect.stringContaining('neither pupils nor teachers'),
      ]),
    );
  });

  it('past 20 hours become a second course', () =>
    expect(read({ hours: numbers(6), activities: Array(23).fill(MATHS) }).lines).toEqual([
      '7A|Maths|MA1|20',
      '7A|Maths|MA1|3',
    ]));

  it('keep apart names that only FET tells apart', () =>
    expect(
      read({ activities: [MATHS, lesson('7A', 'maths ', 'MA1'), lesson('7A', 'x'.repeat(90), 'MA1')] }).subjects.map(
        ({ name }) => name,
      ),
    ).toEqual(['Maths', 'maths (2)', 'x'.repeat(80)]));
});

describe('subgroups', () => {
  const setsOf = ({ courses }) =>
    courses.map(({ subject, group, togetherId }) => [
      subject,
      group,
      togetherId && courses.findIndex((each) => each.togetherId === togetherId),
    ]);
  const activities = [
    lesson('7A 1', 'German', 'GE1'),
    lesson('7A 2', 'Latin', 'LA1', 2),
    lesson('7A 2', 'Art', 'AR1'),
    lesson('7A 2', 'Music', 'MU1'),
  ];

  it('are paired by length', () =>
    expect(setsOf(read({ years: HALVED, activities }))).toEqual([
      ['German', '7A 1', 0],
      ['Art', '7A 2', 0],
      ['Latin', '7A 2', undefined],
      ['Music', '7A 2', undefined],
    ]));

  it('run together where the file says so', () => {
    const school = read({
      years: HALVED,
      activities,
      rules: [rule('ActivitiesSameStartingTime', { Activity_Id: [1, 4] })],
    });
    expect(setsOf(school).slice(0, 2)).toEqual([
      ['German', '7A 1', 0],
      ['Music', '7A 2', 0],
    ]);
    expect(school.left).toEqual([]);
  });

  it('are never paired on one teacher', () => {
    const halves = ['7A 1', '7A 2'].flatMap((half) => [lesson(half, 'Physics', 'PH1'), lesson(half, 'Biology', 'BI1')]);
    expect(setsOf(read({ years: HALVED, activities: halves }))).toEqual([
      ['Physics', '7A 1', 0],
      ['Biology', '7A 2', 0],
      ['Biology', '7A 1', 2],
      ['Physics', '7A 2', 2],
    ]);
  });

  it('become classes when pairs would not fit the week', () => {
    const school = read({
      years: HALVED,
      days: ['Mon'],
      activities: [lesson('7A', 'Maths', 'MA1'), lesson('7A 1', 'Art', 'AR1', 3), lesson('7A 2', 'Latin', 'LA1', 2)],
    });
    expect(school.lines).toEqual(['7A 1+7A 2|Maths|MA1|1', '7A 1|Art|AR1|3', '7A 2|Latin|LA1|2']);
    expect(school.notes).toContainEqual(expect.stringContaining('subgroups become classes'));
  });

  it('of a year that is divided in two ways leave its forms as the classes', () => {
    const years = { 7: { A: ['A de', 'A la'], B: ['B de', 'B la'], de: ['A de', 'B de'], la: ['A la', 'B la'] } };
    const school = read({
      years,
      activities: [
        lesson('A', 'Maths', 'MA1', 2),
        lesson('B', 'Maths', 'MA1', 2),
        lesson('de', 'German', 'GE1'),
        lesson('la', 'Latin', 'LA1'),
      ],
    });
    expect(school.lines).toEqual(['A|Maths|MA1|2', 'B|Maths|MA1|2', 'A+B|German|GE1|1', 'A+B|Latin|LA1|1']);
    expect(setsOf(school).slice(2)).toEqual([
      ['German', 'de', 2],
      ['Latin', 'la', 2],
    ]);
  });
});

describe('the week', () => {
  it('turns breaks into lunch, breaks, half days and closed periods', () => {
    const rules = [breaks(...everyDay('Break'), ...everyDay('Lunch'), 'Wed 4', 'Wed 5', 'Mon 1')];
    const { school, classes, teachers } = read({ hours: ['1', '2', 'Break', '3', 'Lunch', '4', '5'], rules });
    expect(school).toMatchObject({
      periodsPerDay: 6,
      lunchPeriod: 4,
      breaksAfter: [2],
      halfDays: [{ day: 2, lastPeriod: 3 }],
    });
    expect([classes[0].unavailable, teachers[0].unavailable]).toEqual([cells([0, 1]), cells([0, 1])]);
  });

  it.each([
    [['Lundi', 'Mardi', 'Jeudi', 'Vendredi'], { days: [0, 1, 3, 4] }],
    [['الأحد', 'b', 'c', 'd', 'e'], { days: [0, 1, 2, 3, 6], firstDay: 6 }],
    [['Day 1', 'Day 2'], { days: [0, 1] }],
  ])('knows the days %j', (days, week) => expect(read({ days }).school).toMatchObject(week));

  it('takes its times from the names of the hours', () => {
    const { school } = read({ hours: ['P1 11h00-11h45', 'P2 12.00 - 12.45', 'P3 1:30 - 2:30'] });
    expect([1, 2, 3].map((period) => Object.values(periodTimes(school, period)).join('-'))).toEqual([
      '11:00-11:45',
      '12:00-12:45',
      '13:30-14:30',
    ]);
  });

  it.each([
    [{ mode: 'Mornings_Afternoons' }, 'TeacherMaxHoursDailyRealDays'],
    [{ version: '5.27.3-morocco8' }, 'TeacherMaxHoursDaily'],
  ])('joins mornings and afternoons in %j', (kind, daily) => {
    const rules = [
      rule('TeacherNotAvailableTimes', { Teacher: 'MA1', Not_Available_Time: times(['Tue2 1']) }),
      rule(daily, { Teacher_Name: 'MA1', Maximum_Hours_Daily: 6 }),
    ];
    const { school, teachers } = read({ ...kind, days: ['Mon1', 'Mon2', 'Tue1', 'Tue2'], rules });
    expect(school).toMatchObject({ days: [0, 1], periodsPerDay: 9, lunchPeriod: 5 });
    expect(teachers[0]).toMatchObject({ unavailable: cells([1, 6]), maxDailyHours: 6 });
  });

  it('is refused with the cause when it does not fit', () => {
    expect(faultOf({ days: numbers(10) })).toContain('it has 10 days');
    expect(faultOf({ hours: numbers(13) })).toContain('a day has 13 periods');
    expect(read({ hours: numbers(13), rules: [breaks(...everyDay(7))] }).school).toMatchObject({
      periodsPerDay: 12,
      lunchPeriod: null,
      breaksAfter: [6],
    });
  });
});

describe('rules', () => {
  it('carry availability and maximums over', () => {
    const away = (kind, fields, time) =>
      rule(`${kind}NotAvailableTimes`, { ...fields, Not_Available_Time: times([time]) });
    const { teachers, classes, rooms, courses, left } = read({
      years: HALVED,
      rooms: ['Lab'],
      activities: [MATHS, lesson('7A 1', 'Art', 'AR1')],
      rules: [
        away('Teacher', { Teacher: 'MA1' }, 'Tue 2'),
        away('StudentsSet', { Students: '7' }, 'Fri 4'),
        away('StudentsSet', { Students: '7A 1' }, 'Thu 4'),
        away('Room', { Room: 'Lab' }, 'Mon 1'),
        rule('TeachersMaxHoursDaily', { Maximum_Hours_Daily: 3 }),
        rule('TeacherMaxHoursDaily', { Teacher_Name: 'MA1', Maximum_Hours_Daily: 2 }),
        rule('TeacherMaxDaysPerWeek', { Teacher_Name: 'AR1', Max_Days_Per_Week: 4 }),
      ],
    });
    expect(teachers).toMatchObject([
      { unavailable: cells([1, 2]), maxDailyHours: 2 },
      { maxDailyHours: 3, maxDays: 4 },
    ]);
    expect([classes[0], rooms[0], ...courses].map(({ unavailable }) => unavailable)).toEqual([
      cells([4, 4]),
      cells([0, 1]),
      cells([3, 4]),
      cells([3, 4]),
    ]);
    expect(left).toEqual([]);
  });

  it('fix lessons, and close the periods that they may not take', () => {
    const { courses, left } = read({
      days: ['Mon', 'Tue'],
      activities: [lesson('7A', 'Sport', 'SP1', 2), MATHS, lesson('7B', 'Art', 'AR1')],
      rules: [
        rule('ActivityPreferredStartingTime', { Activity_Id: 1, Preferred_Day: 'Tue', Preferred_Hour: 3 }),
        rule('ActivitiesPreferredTimeSlots', {
          Teacher_Name: '',
          Students_Name: '7',
          Subject_Name: 'Maths',
          Preferred_Time_Slot: times(['Mon 1', 'Mon 2', 'Mon 3', 'Tue 1', 'Tue 2', 'Tue 3'], 'Preferred_'),
        }),
        rule('ActivityPreferredStartingTime', { Activity_Id: 3, Preferred_Day: 'Mon' }),
      ],
    });
    expect(courses).toMatchObject([
      { fixed: [{ day: 1, period: 3, length: 2 }] },
      { unavailable: cells([0, 4], [1, 4]) },
      { unavailable: cells([1, 1], [1, 2], [1, 3], [1, 4]) },
    ]);
    expect(left).toEqual([]);
  });

  it('give a room, or a kind of room', () => {
    const { courses, subjects, rooms, left } = read({
      rooms: ['Home', 'Lab 1', 'Lab 2'],
      activities: [MATHS, lesson('7A', 'Physics', 'PH1'), lesson('7B', 'Art', 'AR1')],
      rules: [
        rule('StudentsSetHomeRoom', { Students: '7A', Room: 'Home' }),
        rule('SubjectPreferredRooms', { Subject: 'Physics', Preferred_Room: ['Lab 1', 'Lab 2'] }),
        rule('SubjectPreferredRooms', { Subject: 'Art', Preferred_Room: ['Home', 'Lab 2'] }),
      ],
    });
    expect(courses.map(({ room }) => room)).toEqual(['Home', undefined, undefined]);
    expect(subjects.map(({ requiresRoomType }) => requiresRoomType)).toEqual([null, 'Physics', null]);
    expect(rooms.map(({ roomType }) => roomType)).toEqual([null, 'Physics', 'Physics']);
    expect(left).toEqual(['Rule left behind: Subject preferred rooms (1)']);
  });

  it('allow free periods unless both gaps and late starts are forbidden', () => {
    const rules = [
      rule('StudentsMaxGapsPerWeek', { Max_Gaps: 0 }),
      rule('StudentsSetEarlyMaxBeginningsAtSecondHour', { Students: '7A', Max_Beginnings_At_Second_Hour: 0 }),
    ];
    const { classes, left } = read({ rules });
    expect(classes.map(({ gapsAllowed }) => gapsAllowed)).toEqual([undefined, true]);
    expect(left).toEqual(['Rule left behind: Students max gaps per week (1)']);
  });

  it('that are left behind are counted by kind', () => {
    const spread = rule('MinDaysBetweenActivities');
    const { left, teachers } = read({
      activities: [lesson('7A', 'Sport', 'SP1', 2)],
      rules: [
        spread,
        spread,
        rule('MinDaysBetweenActivities', { Active: false }),
        rule('TeachersMaxHoursDaily', { Weight_Percentage: 95, Maximum_Hours_Daily: 2 }),
        rule('ActivityPreferredStartingTimes', {
          Activity_Id: 1,
          Preferred_Starting_Time: times(['Mon 1', 'Mon 3'], 'Preferred_Starting_'),
        }),
      ],
    });
    expect(left).toEqual([
      'Rule left behind: Min days between activities (2)',
      'Rule left behind: Activity preferred starting times (1)',
      'Wish left behind: Teachers max hours daily (1)',
    ]);
    expect(teachers[0].maxDailyHours).toBeUndefined();
  });
});

it('names what is wrong with a file', () => {
  const whole = fetFile({ activities: [MATHS] });
  expect(faultOf({ version: '7.0.1' })).toContain('FET 7.0.1');
  expect(faultOf({ activities: [lesson('9Z', 'Art', 'AR1')] })).toContain('Activity 1 names “9Z”');
  expect(faultOf({ activities: [lesson('7A', 'Art', 'AR1', 7)] })).toContain('lasts 7 periods');
  expect(faultOf(whole.slice(0, whole.indexOf('<Time_Constraints_List>')))).toContain('cut short');
  expect(faultOf('<?xml version="1.0"?><Workbook/>')).toContain('not from FET');
});

it('expands no entity', () => {
  const withDoctype = (doctype) =>
    fetFile({ activities: [lesson('7A', '&a;', 'MA1')] }).replace('<fet ', `${doctype}\n<fet `);
  expect(faultOf(withDoctype('<!DOCTYPE fet [<!ENTITY a "&b;&b;"><!ENTITY b "text">]>'))).toContain('entities');
  expect(imported(withDoctype('<!DOCTYPE FET>')).data.subjects[0].name).toBe('&a;');
});
