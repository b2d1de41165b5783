import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { nextColor, shortCodeFor, SUBJECT_COLORS } from './defaults';
import { teacherSchema } from './records';

describe('shortCodeFor', () => {
  it.each([
    ['Teacher 12', 'T12'],
    ['head of maths', 'HOM'],
    ['Économe', 'ÉCO'],
    ['数学老师', '数学老'],
    ['معلم العلوم', 'ما'],
  ])('shortens %s to %s', (name, code) => expect(shortCodeFor(name, [])).toBe(code));

  it('numbers a code that is taken, in any case', () =>
    expect(shortCodeFor('Art Teacher', [{ shortCode: 'at' }, { shortCode: 'AT2' }])).toBe('AT3'));

  it('gives a valid code for any valid name', () => {
    const { name, shortCode } = teacherSchema.shape;
    const names = fc.string({ unit: 'binary', maxLength: 12 }).filter((typed) => name.safeParse(typed).success);
    fc.assert(
      fc.property(
        names,
        (typed) => shortCode.safeParse(shortCodeFor(typed, [{ shortCode: shortCodeFor(typed, []) }])).success,
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

it('hands out every colour before it repeats one', () => {
  const subjects = [];
  while (subjects.length <= SUBJECT_COLORS.length) subjects.push({ color: nextColor(subjects) });
  expect(subjects.map(({ color }) => color)).toEqual([...SUBJECT_COLORS, SUBJECT_COLORS[0]]);
});
