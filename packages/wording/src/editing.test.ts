import {
  changesBetween,
  DISCOMFORT_NAMES,
  discomfortCases,
  fillList,
  inspect,
  LIST_OF,
  pinningOf,
  removalOf,
  usableCells,
  verdictsFor,
} from '@school-timetable/timetable';
import { away, blockersAt, buildLesson, buildSchool, damagedTimetables } from '@school-timetable/timetable/testing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { conflict as conflictPhrases } from './en/rules';
import { createWording } from './wording';

const at = (day, period) => ({ day, period });
const lessonsOf = (data, ...places) => places.map((place) => buildLesson(data, ...place));
const inBoth = (data, lessons, say) => ['en', 'fr'].map((language) => say(createWording(language, data, lessons)));
const view = { type: 'class', id: '7A' };

const verdictAt = (data, lessons, cell) =>
  verdictsFor(data, lessons, 0, view).find((each) => each.cell.day === cell.day && each.cell.period === cell.period);

const school = buildSchool({
  rows: [
    ['7A', 'Maths', 'Teacher 4', 2],
    ['7B', 'Maths', 'Teacher 4', 1],
    ['7A', 'Art', 'Teacher 5', 1],
  ],
  teachers: { 'Teacher 5': away('x') },
});

describe('conflicts and refusals', () => {
  test('a refusal names who is in the way', () => {
    const lessons = lessonsOf(school, ['q1', 0, 1]);
    const [refusal] = blockersAt(school, lessons, { requirementId: 'q0' }, at(0, 1));
    expect(inBoth(school, lessons, (words) => words.refusal(refusal))).toEqual([
      'Teacher 4 teaches 7B then',
      'Teacher 4 a cours avec 7B à ce moment',
    ]);
  });

  test('a conflict leads to the cell of the record at fault', () => {
    const lessons = lessonsOf(school, ['q0', 1, 1], ['q1', 1, 1]);
    expect(createWording('en', school, lessons).conflict(inspect(school, lessons).conflicts[0])).toEqual({
      text: 'Teacher 4 has 2 lessons on Tuesday period 1: Maths for 7A and Maths for 7B.',
      leadsTo: { to: 'timetable', view: { type: 'teacher', id: 'Teacher 4' }, cell: at(1, 1) },
    });
  });

  test.each([
    [3, 4, 'C1, C2 and C3 have a lesson then', 'C1, C2 et C3 ont cours à ce moment'],
    [7, 8, 'C1, C2, C3, C4 and 3 more have a lesson then', 'C1, C2, C3, C4 et 3 autres ont cours à ce moment'],
    [3, 3, 'All classes have a lesson then', 'Toutes les classes ont cours à ce moment'],
  ])('a common course that meets %i busy classes of %i names or counts them all', (busy, length, ...sentences) => {
    const rows = Array.from({ length }, (_, i) => [`C${i + 1}`, `S${i}`, `T${i}`, 1]);
    const data = buildSchool({ rows: [...rows, [null, 'Assembly', 'Head', 1]] });
    const lessons = rows.slice(0, busy).map((_, i) => buildLesson(data, `q${i}`, 0, 1));
    const refusals = blockersAt(data, lessons, { requirementId: `q${length}` }, at(0, 1));
    expect(inBoth(data, lessons, (words) => refusals.map(words.refusal).join())).toEqual(sentences);
  });

  test('a day that no week has goes by its number', () => {
    const lessons = lessonsOf(school, ['q0', 7, 1]);
    const [conflict] = inspect(school, lessons).conflicts;
    expect(createWording('en', school, lessons).conflict(conflict).text).toContain('is on day 7 period 1');
    expect(createWording('fr', school).cell(at(-1, 2))).toBe('jour -1 en période 2');
  });
});

describe('edits', () => {
  const lessons = lessonsOf(school, ['q0', 0, 2], ['q2', 1, 1]);
  const words = createWording('en', school, lessons);

  test('a fill tells its effect', () => {
    const { edit } = fillList(school, lessons, view, at(0, 1)).options[0];
    expect(words.effect(edit)).toBe(
      'Closes a gap · Second Maths lesson that day · Bunches subjects · Spares a teacher a lone lesson · ' +
        'Makes days less even',
    );
    expect(words.chain(edit)).toMatch(/^1 move · Closes a gap/);
    expect(words.summary(edit.moves)).toBe('Maths for 7A is placed on Monday period 1.');
  });

  test('each term that changes has words of its own, for better and for worse', () => {
    const { moves, effect } = pinningOf(school, lessons, 0, true);
    const changes = DISCOMFORT_NAMES.flatMap((name) => [-2, -1, 1, 2].map((by) => ({ ...effect, [name]: by })));
    for (const said of inBoth(school, lessons, (each) => changes.map((effect) => each.effect({ moves, effect })))) {
      for (const sentence of said) expect(sentence).toMatch(/^[\p{Lu}\d][^{}.]+$/u);
      expect(new Set(said.filter((_, i) => i % 2 === 1)).size).toBe(2 * DISCOMFORT_NAMES.length);
    }
  });

  test('a verdict names the swap, or the lesson that cannot swap', () => {
    expect(words.verdict(verdictAt(school, lessons, at(1, 1)))).toBe('Swap with Art for 7A');
    const early = lessonsOf(school, ['q0', 0, 1], ['q2', 1, 1]);
    expect(createWording('en', school, early).verdict(verdictAt(school, early, at(1, 1)))).toBe(
      'Art for 7A cannot take its place: Teacher 5 is unavailable then',
    );
  });

  test('a repair is summed up, and told move by move', () => {
    const [from] = lessons;
    const moves = [
      { kind: 'move', index: 0, from, to: { ...from, day: 2 } },
      { kind: 'move', index: 0, from, to: { ...from, teacherId: 'Teacher 5' } },
      { kind: 'remove', index: 0, from: { ...from, requirementId: 'gone' } },
    ];
    expect(words.repair({ moves })).toBe('1 lesson moves, 1 lesson is updated where it is and 1 lesson is removed.');
    expect(words.moves(moves).map(({ text }) => text)).toEqual([
      'Maths for 7A moves from Monday period 2 to Wednesday period 2.',
      'Maths for 7A stays on Monday period 2. Teacher: Teacher 5.',
      'A deleted course for 7A is removed from Monday period 2.',
    ]);
  });

  test('a long lesson of courses that run together is told as one', () => {
    const option = { togetherId: 'x', longLessons: [2] };
    const data = buildSchool({
      rows: [
        ['7A', 'French', 'T1', 2, option],
        ['7A', 'German', 'T2', 2, option],
      ],
    });
    const placed = lessonsOf(data, ['q0', 0, 1, { length: 2 }], ['q1', 0, 1, { length: 2 }]);
    const { moves } = pinningOf(data, placed, 1, true);
    expect(createWording('en', data, placed).summary(moves)).toBe(
      'French / German for 7A (2 periods) is pinned on Monday period 1.',
    );
  });

  test('a change names those who need a new sheet', () => {
    expect(inBoth(school, lessons, (each) => each.changed(changesBetween(school, lessons, lessons.slice(1))))).toEqual([
      '1 class needs a new sheet: 7A. 1 teacher needs a new sheet: Teacher 4.',
      'La semaine change pour 1 classe\u00a0: 7A. La semaine change pour 1 enseignant\u00a0: Teacher 4.',
    ]);
  });
});

const allThatIsSaid = (words, data, lessons, kindsSeen) => {
  const { conflicts, smallRooms } = inspect(data, lessons);
  const shown = { type: 'class', id: data.classes[0].id };
  const cells = usableCells(data.school);
  const indexes = [...lessons.keys()].slice(0, 2);
  const verdicts = indexes.flatMap((index) =>
    verdictsFor(data, lessons, index, shown).filter((_, i) => i % 5 === index),
  );
  const refusals = [...verdicts, ...fillList(data, lessons, shown, cells[0]).blocked].flatMap(
    (it) => it.conflicts ?? [],
  );
  const edits = [...verdicts.flatMap(({ edit }) => edit ?? []), ...indexes.map((i) => removalOf(data, lessons, i))];
  for (const { kind } of [...conflicts, ...refusals]) kindsSeen.add(kind);
  return [
    ...conflicts.map(words.conflict),
    ...[...conflicts, ...refusals].map(words.refusal),
    ...smallRooms.map(words.smallRoom),
    ...Object.values(discomfortCases(data, lessons)).flatMap((cases) => cases.slice(0, 2).map(words.discomfortCase)),
    ...verdicts.map(words.verdict),
    ...edits.slice(-4).flatMap((edit) => [words.chain(edit), ...words.moves(edit.moves)]),
  ];
};

test.each(['en', 'fr'])(
  'every conflict, refusal, discomfort and edit makes whole sentences in %s',
  { timeout: 120_000 },
  (language) => {
    const kindsSeen = new Set();
    const check = ({ data, lessons }) => {
      for (const said of allThatIsSaid(createWording(language, data, lessons), data, lessons, kindsSeen)) {
        const { text = said, leadsTo } = said;
        expect(text).not.toMatch(/^$|{{|undefined|NaN|null|[a-z]\.[a-z]| {2}| [.,]|\(\)/);
        if (leadsTo) expect(data[LIST_OF[leadsTo.view.type]].some(({ id }) => id === leadsTo.view.id)).toBe(true);
      }
    };
    fc.assert(fc.property(damagedTimetables(), check), { seed: 1, numRuns: 250 });
    const kinds = new Set(Object.keys(conflictPhrases).map((key) => key.split('_')[0]));
    expect([...kinds].filter((kind) => !kindsSeen.has(kind))).toEqual([]);
  },
);
