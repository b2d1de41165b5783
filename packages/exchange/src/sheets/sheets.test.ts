import { readFileSync } from 'node:fs';

import { finish, precheck, schoolDataSchema, usableCells } from '@school-timetable/timetable';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { readSource } from '../readSource';
import { courseLines, coursesByNames, imported } from '../testing';
import { guessLayout } from './layout';

const sample = (name) => readFileSync(new URL(`../testing/sheets/${name}`, import.meta.url));
const linesOf = (name) =>
  JSON.parse(sample(name)).map(({ classes, subject, teachers, hours }) =>
    [classes.join('+'), subject, teachers.join('+'), hours].join('|'),
  );
const HEADINGS = 'Class,Subject,Teacher,Hours';
const ALL_HEADINGS = `${HEADINGS},Room,Lessons,Together,Group`;
const read = (...rows) => imported(rows.join('\n'));
const courses = (...rows) => {
  const { data, faults } = read(...rows);
  expect(faults).toEqual([]);
  schoolDataSchema.parse(data);
  return courseLines(data);
};

describe('the samples', () => {
  it.each(['plain.csv', 'plain-french.csv', 'plain-merged.xlsx', 'plain-grid.xlsx'])(
    '%s has the plain courses',
    (name) => {
      const { data, faults } = imported(sample(name));
      expect(faults).toEqual([]);
      expect(courseLines(data).sort()).toEqual(linesOf('plain.expected.json').sort());
    },
  );

  it('full.csv has rooms, long lessons and courses that run together', () => {
    const { data } = imported(sample('full.csv'));
    expect(courseLines(data)).toEqual(linesOf('full.expected.json'));
    expect(
      coursesByNames(data).map(({ room, longLessons, togetherId, group }) => ({
        room,
        longLessons,
        togetherId,
        group,
      })),
    ).toEqual([
      { room: 'Lab', longLessons: [2, 2] },
      {},
      {},
      { togetherId: 'Languages', group: 'German' },
      { togetherId: 'Languages', group: 'Spanish' },
    ]);
  });

  it('half an hour is refused by its row', () =>
    expect(imported(sample('bad-half-hour.csv')).faults).toEqual([
      'Row 3: The hours must be a whole number from 1 to 20, not “1.5”.',
    ]));

  it('another encoding is refused with the way to save it', () => {
    for (const bytes of [sample('plain-windows-1252.csv'), Buffer.from(HEADINGS, 'utf16le')]) {
      expect(imported(bytes).faults).toEqual([expect.stringContaining('CSV UTF-8')]);
    }
  });
});

it('gives the same courses in any case, spacing, separator, line end and column order', () => {
  const table = [
    ['Classe', 'Matière', 'Enseignant', 'Heures / semaine'],
    ['6ème A', 'Histoire, géographie', 'O’Neil', '3'],
    ['6ème A + 6ème B', 'Musique', 'MU1 + MU2', '1,0'],
    ['6ème B', 'Histoire, géographie', "O'Neil", '4 h'],
  ];
  const ways = fc.record({
    separator: fc.constantFrom(',', ';', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\r\n \r\n'),
    pad: fc.constantFrom('', ' ', '  '),
    space: fc.constantFrom(' ', '  ', '\u00a0'),
    recase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    form: fc.constantFrom('NFC', 'NFD'),
    quotesAll: fc.boolean(),
    start: fc.constantFrom('', '\ufeff', 'sep=;\n', 'Services, 2030; brouillon\n\n'),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  });
  fc.assert(
    fc.property(ways, ({ separator, lineEnd, pad, space, recase, form, quotesAll, start, order }) => {
      const cell = (text) =>
        pad + (quotesAll || text.includes(separator) ? `"${text}"` : text).replaceAll(' ', space) + pad;
      const text =
        start + table.map((row) => order.map((column) => cell(row[column])).join(separator) + lineEnd).join('');
      const { data, faults } = imported(Buffer.from(text[recase]().normalize(form)));
      expect(faults).toEqual([]);
      expect(courseLines(data).map((line) => line.toLowerCase())).toEqual([
        '6ème a|histoire, géographie|o’neil|3',
        '6ème a+6ème b|musique|mu1+mu2|1',
        '6ème b|histoire, géographie|o’neil|4',
      ]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

describe('headings', () => {
  it.each([
    'Class name,Subject taught,Teacher’s name,Periods per week',
    'Form,Course,Staff,No. of lessons',
    'Class(es),Subjects,Teacher(s),Hours/week',
    'Division,Discipline,Nom du professeur,Nb d’heures hebdo',
    'Groupe,Matière enseignée,Enseignant(e),Volume horaire',
    'class_id,subject_name,teacher_code,weekly_hours',
    'Cl.,Mat.,Enseignant·e,H/sem.',
    'Class,Subject,Name,Periods (weekly)',
    'className,subject,teacher,weeklyHours',
  ])('%s', (headings) => expect(courses(headings, '7A,Maths,MA1,4')).toEqual(['7A|Maths|MA1|4']));

  it('the surest column wins, and the others are named', () => {
    const { data, notes } = read(
      'Year,Class,Class size,Subject,Teacher code,Teacher,Hours',
      '7,7A,30,Maths,T1,Teacher 1,4',
    );
    expect(courseLines(data)).toEqual(['7A|Maths|Teacher 1|4']);
    expect(notes).toEqual(['The columns Year, Class size, Teacher code are left out.']);
  });

  it('a second column of teachers adds to the first', () =>
    expect(courses(`${HEADINGS},Co-teacher`, '7A,Maths,MA1,4,MA2', '7A,Art,AR1,1,')).toEqual([
      '7A|Maths|MA1+MA2|4',
      '7A|Art|AR1|1',
    ]));

  it('an unknown heading is asked for, and never taken for a grid', () => {
    expect(read('Class,Subject,Lehrer,Std', '7A,Maths,MA1,4').faults).toEqual([
      expect.stringContaining('teachers'),
      expect.stringContaining('hours'),
    ]);
    expect(read('Klasse,Subject,Teacher,Hours', '7,Maths,MA1,4').faults).toEqual([expect.stringContaining('classes')]);
    expect(read(`${HEADINGS},Hours`, '7A,Maths,MA1,4,5').faults).toEqual([expect.stringContaining('Columns D and E')]);
  });

  it('rows without headings are read once the columns are given', () => {
    const text = 'MA1\t7A\tMaths\t4\nAR1\t7A\tArt\t1';
    const layout = { ...guessLayout(finish(readSource(text)).sheets), roles: ['teacher', 'class', 'subject', 'hours'] };
    expect(courseLines(imported(text, { layout }).data)).toEqual(['7A|Maths|MA1|4', '7A|Art|AR1|1']);
  });
});

describe('grids', () => {
  it('skips empty cells, dashes, zeros, totals and other figures', () =>
    expect(
      courses(
        'No.,Subject,Teacher,1,2,1 + 2,Max,Total hours',
        '1,Maths,MA1,4,-,,20,4',
        '2,Art,AR1,0,2+1,1,20,4',
        ',Total,,4,3,1,,8',
      ),
    ).toEqual(['1|Maths|MA1|4', '2|Art|AR1|3', '1+2|Art|AR1|1']));

  it('may have a column for each teacher', () =>
    expect(courses('Class,Subject,MA1,AR1', '7A,Maths,4,', '7A,Art,,1')).toEqual(['7A|Maths|MA1|4', '7A|Art|AR1|1']));

  it('keeps a heading on two lines as one class', () =>
    expect(courses('Teacher,Subject,"Year 7\nA","Year 7\nB"', 'MA1,Maths,4,5')).toEqual([
      'Year 7 A|Maths|MA1|4',
      'Year 7 B|Maths|MA1|5',
    ]));

  it('refuses hours under no heading', () =>
    expect(read('Teacher,Subject,7A,,7C', 'MA1,Maths,4,4,4').faults).toEqual(['Column D has hours but no heading.']));
});

describe('names', () => {
  it('stay text', () =>
    expect(
      courses(HEADINGS, '007,=1+1,1E2,1', '7,__proto__,constructor,1', 'Bac+2,Total Fitness,"Smith, J",1'),
    ).toEqual(['007|=1+1|1E2|1', '7|__proto__|constructor|1', 'Bac+2|Total Fitness|Smith, J|1']));

  it('are a list after a comma only when each stands alone elsewhere', () => {
    const { data, notes } = read(
      HEADINGS,
      '7A,Art,AR1,1',
      '7B,Art,AR2,1',
      '"7A, 7B",Choir,AR1/AR2,1',
      '7A & 7C,Sport,SP1,1',
      '7A/7B,Art,AR1,1',
    );
    expect(coursesByNames(data).slice(2)).toMatchObject([
      { classes: ['7A', '7B'], teachers: ['AR1', 'AR2'] },
      { classes: ['7A & 7C'] },
      { classes: ['7A/7B'] },
    ]);
    expect(notes).toEqual(['“7A & 7C” is taken as one name. Put + between several.']);
  });

  it('may be all classes, no class or no teacher', () => {
    const { data, notes } = read(HEADINGS, '7A,Study,,2', 'All classes,Assembly,HD,1', '-,Meeting,HD,1');
    expect(schoolDataSchema.parse(data).requirements).toMatchObject([
      { teacherId: null },
      { isCommon: true },
      { classId: null, isCommon: false },
    ]);
    expect(notes).toEqual(['Row 2 names no teacher, so its course has none.']);
  });

  it('carry down where each is written once, as merged cells are saved', () => {
    const rows = ['7A,Maths,MA1,4', ',Art,AR1,1', 'Total 7A,,,5', HEADINGS, '7B,,,', ',Maths,MA1,4', ',,,9'];
    expect(courses(HEADINGS, ...rows)).toEqual(['7A|Maths|MA1|4', '7A|Art|AR1|1', '7B|Maths|MA1|4']);
  });

  it('give each teacher a short code of their own', () => {
    const rows = Array.from(
      { length: 300 },
      (_, i) => `7A,Maths,Teacher ${'I'.repeat(1 + (i % 20))}${Math.floor(i / 20)},1`,
    );
    const { teachers } = schoolDataSchema.parse(read(HEADINGS, '7A,Art,AR1,1', ...rows).data);
    expect(teachers[0].shortCode).toBe('AR1');
    expect(new Set(teachers.map(({ shortCode }) => shortCode)).size).toBe(301);
  });
});

it.each([
  '4',
  '4.0',
  '4,00',
  '4h',
  '4 H 00',
  '4:00',
  '4 hours',
  '4 périodes',
  '４',
  '٤',
  '2+2',
  '4 h/sem',
  '4 hrs per week',
])('%s is four hours', (hours) =>
  expect(courses('Class;Subject;Teacher;Hours', `7A;Maths;MA1;${hours}`)).toEqual(['7A|Maths|MA1|4']),
);

it('names every bad row by the number that a spreadsheet shows', () => {
  const { faults } = read(
    'A title',
    '',
    ALL_HEADINGS,
    '7A,"Two\nlines",MA1,21',
    '7A,,MA1,1',
    ',Art,AR1,1',
    '7A,Art,AR1,',
    '7A,Art,AR1,1h30',
    '7A,Art,AR1,4,,2+1',
    '7A,Art,AR1,8,,7+1',
    `${'x'.repeat(41)},Art,AR1,1`,
    '7A,Art,#N/A,1',
    '7A,Fran\ufffdais,FR1,1',
    '7A,German,GE1,3,,,Options',
    '7A,Latin,LA1,2,,,options',
  );
  const causes = [
    '“21”',
    'no subject',
    'no class',
    'no hours',
    '“1h30”',
    'add up',
    '“7+1”',
    'longer than 40',
    '#N/A',
    'lost a letter',
  ];
  expect(faults).toEqual([
    ...causes.map((cause, i) => expect.toSatisfy((text) => text.startsWith(`Row ${i + 4}: `) && text.includes(cause))),
    'Row 15: Latin (7A, LA1) runs together with German (7A, GE1), so they need the same hours and lessons.',
  ]);
});

it('refuses a decimal comma that splits a cell, and a quote left open', () => {
  expect(read(HEADINGS, '7A,Maths,MA1,1,5').faults).toEqual([expect.stringMatching(/^Row 2: It has more cells/)]);
  expect(read(HEADINGS, '7A,Art,AR1,1', '7A,"Maths,MA1,4', '7B,Art,AR1,1').faults).toEqual([
    expect.stringMatching(/^Row 3: A quotation mark/),
  ]);
});

it('rows of one label run together only through the classes that they share', () => {
  const rows = ['7A,German', '7A + 7B,Latin', '7B,Spanish', '8A,German', '8A,Latin', '9A,German'].map(
    (start, i) => `${start},T${i},2,,,Options`,
  );
  const { data, notes } = read(ALL_HEADINGS, ...rows);
  const ids = data.requirements.map(({ togetherId }) => togetherId);
  expect(ids.map((id) => id && ids.indexOf(id))).toEqual([0, 0, 0, 3, 3, undefined]);
  expect(notes).toEqual([expect.stringMatching(/^Row 7 shares no class/)]);
});

describe('the week of a new school', () => {
  it.each([
    [['7A,Maths,MA1,4'], 5, 30],
    [['7A,Maths,MA1,20', '7A,Art,AR1,13'], 5, 35],
    [['7A,Maths,MA1,20', '7B,Maths,MA1,20'], 5, 40],
    [['7A,Maths,MA1,20', '7A,Art,AR1,20', '7A,Music,MU1,20'], 6, 60],
    [['7A,German,GE1,20,,,Options', '7A,Latin,LA1,20,,,Options'], 5, 30],
  ])('for %j has %i days and %i periods', (rows, days, periods) => {
    const { data } = read(ALL_HEADINGS, ...rows);
    expect([data.school.days.length, usableCells(data.school).length]).toEqual([days, periods]);
    expect(precheck(data)).toEqual([]);
  });

  it('has a morning as long as the longest lesson', () =>
    expect(read(ALL_HEADINGS, '7A,Workshop,WS1,5,,5').data.school.lunchPeriod).toBe(6));
});

it('refuses a sheet past the limits', () => {
  expect(imported(`${HEADINGS}\n${'7A,Art,AR1,1\n'.repeat(20_000)}`).faults).toEqual([
    expect.stringContaining('limit of 20000'),
  ]);
  expect(imported(`${HEADINGS}${',x'.repeat(1000)}`).faults).toEqual([expect.stringContaining('limit of 1000')]);
  expect(imported(new Uint8Array(16 * 2 ** 20 + 1)).faults).toEqual([expect.stringContaining('limit of 16 MB')]);
});
