import * as en from './en';
import * as fr from './fr';
import { i18n } from './i18n';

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

it('lets no French punctuation mark wrap onto a line of its own', () =>
  expect(sentencesOf(fr).filter(([, sentence]) => /[^\u00a0\d][:?!;»]|«[^\u00a0]/.test(sentence))).toEqual([]));

it.each(['R&D <b>/</b>', '$t(common.save) {{name}} $&'])('leaves the name %s as it was typed', (name) =>
  expect(i18n.t('records.deleteTitle', { name, lng: 'en' })).toBe(`Delete ${name}?`),
);

it('keeps a right-to-left name from reordering its sentence', () =>
  expect(i18n.t('dashboard.idle', { name: 'الصف 7', count: 1, lng: 'en' })).toBe(
    '\u2068الصف 7\u2069 has no courses yet.',
  ));
