import * as en from './en';
import * as fr from './fr';

const sentencesOf = (tree, path = []) =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[[...path, key].join('.'), value]] : sentencesOf(value, [...path, key]),
  );

// One language may spell out a count of one where the other gives the digit.
const blanksOf = (language) =>
  Object.fromEntries(
    sentencesOf(language).map(([key, sentence]) => [
      key,
      new Set(sentence.match(/(?<=\{\{)\w+/g)?.filter((blank) => blank !== 'count' || !key.endsWith('_one'))),
    ]),
  );

it('has every sentence in French, with the same blanks to fill', () => expect(blanksOf(fr)).toEqual(blanksOf(en)));
