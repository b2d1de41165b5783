import { expect, it } from 'vitest';

import { courseLines, imported } from '../testing';

const read = (rows) => imported(rows.join('\n'));

it.each([
  {
    form: 'a year and a letter',
    rows: ['Year,Form,Subject,Teacher,Periods', '7,A,Maths,MA1,4', ',A + B,Art,AR1,1', '8,A,Maths,MA1,5'],
    courses: ['7A|Maths|MA1|4', '7A+7B|Art|AR1|1', '8A|Maths|MA1|5'],
  },
  {
    form: 'streams that each year has',
    rows: ['Grade,Stream,Subject,Teacher,Lessons', '1,East,Maths,MA1,4', '2,East,Maths,MA1,5'],
    courses: ['1 East|Maths|MA1|4', '2 East|Maths|MA1|5'],
  },
  {
    form: 'years alone',
    rows: ['Niveau,Matière,Professeur,Heures', 'CP,Maths,MA1,4'],
    courses: ['CP|Maths|MA1|4'],
  },
  {
    form: 'a surname and a first name',
    rows: ['Nom,Prénom,Discipline,Classe,Heures', 'Prof,A,Maths,6A,4', 'Prof,B,Sport,6A,3'],
    courses: ['6A|Maths|A Prof|4', '6A|Sport|B Prof|3'],
  },
  {
    form: 'lessons that are counted beside the hours',
    rows: ['Class,Subject,Teacher,Lessons,Hours', '7A,Maths,MA1,8,8', '7A,Art,AR1,2,2'],
    courses: ['7A|Maths|MA1|8', '7A|Art|AR1|2'],
  },
  {
    form: 'a teacher and subject written once',
    rows: ['Teacher,Subject,Class,Hours', 'MA1,Maths,7A,4', ',,7B,4', ',Physics,7B,2', 'AR1,Art,7A,1'],
    courses: ['7A|Maths|MA1|4', '7B|Maths|MA1|4', '7B|Physics|MA1|2', '7A|Art|AR1|1'],
  },
  {
    form: 'ditto marks',
    rows: ['Class,Subject,Teacher,Hours', '7A,Maths,MA1,4', '〃,Art,idem,1'],
    courses: ['7A|Maths|MA1|4', '7A|Art|MA1|1'],
  },
  {
    form: 'a grid with its classes in a second row',
    rows: ['Teacher,Subject,Classes,,Total', ',,7A,7B,', 'MA1,Maths,4,5,9'],
    courses: ['7A|Maths|MA1|4', '7B|Maths|MA1|5'],
  },
  {
    form: 'a grid with years above its letters',
    rows: [',,6ème,,5ème,', 'Enseignant,Matière,A,B,A,B', 'MA1,Maths,4,3,5,'],
    courses: ['6ème A|Maths|MA1|4', '6ème B|Maths|MA1|3', '5ème A|Maths|MA1|5'],
  },
  {
    form: 'a grid with figures about its classes and teachers',
    rows: [
      'Faculty no.,Teacher,Subject,Time %,7A,7B,Total,Mentoring',
      ',Class size,,,28,27,,',
      '1,MA1,Maths,80,4,5,9,2',
      'Total Sciences,,,,4,5,9,',
      '2,AR1,Art,100,1,,1,',
    ],
    courses: ['7A|Maths|MA1|4', '7B|Maths|MA1|5', '7A|Art|AR1|1'],
  },
])('reads $form', ({ rows, courses }) => {
  const { data, faults } = read(rows);
  expect(faults).toEqual([]);
  expect(courseLines(data)).toEqual(courses);
});

it.each([
  [['Teacher,Subject,A,B,A', 'MA1,Maths,4,4,5'], 'Columns C and E'],
  [['Class,Subject,Teacher,Lessons,Hours', '7A,Maths,MA1,4,3', '7A,Art,AR1,2,2'], 'Columns D and E'],
  [['Class,Subject,Teacher,Periods (fortnight)', '7A,Maths,MA1,8'], 'weekly hours'],
  [['Day,Period,Class,Subject,Teacher', 'Monday,3,7A,Maths,MA1'], 'weekly hours'],
  [['Teacher,Subject,7A,7B', 'MA1,,4,4', 'AR1,Art,1,1'], 'Row 2: It has no subject'],
])('does not guess at %j', (rows, cause) => expect(read(rows).faults).toEqual([expect.stringContaining(cause)]));

it('points out a row that is there twice, and a name that looks like two', () =>
  expect(read(['Class,Subject,Teacher,Hours', '7A,Maths,MA1/MA2,4', '7A,Maths,MA1/MA2,4']).notes).toEqual([
    expect.stringMatching(/^Row 3 repeats/),
    expect.stringMatching(/^“MA1\/MA2” is taken as one name/),
  ]));
