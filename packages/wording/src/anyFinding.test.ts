import { createReport, finish, LIST_OF, precheck, searchProofs } from '@school-timetable/timetable';
import { crampedSchools, damagedTimetables, repairUntimed } from '@school-timetable/timetable/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createWording } from './wording';

const aboutTheSchool = (words, data) => [
  ...precheck(data).map(words.blocker),
  ...finish(searchProofs(data)).map(words.proof),
];

const aboutTheReport = (words, report) => [
  words.promise(report),
  ...report.unplaced.map((each) => words.unplaced(each, report)),
  ...report.classGaps.map((each) => words.gap(each, report)),
];

/** No phrase or value is missing, and every destination exists. */
const expectWhole = (data, findings) => {
  for (const finding of findings) {
    const { leadsTo, ...sentences } = typeof finding === 'string' ? { text: finding } : finding;
    for (const sentence of Object.values(sentences))
      expect(sentence).not.toMatch(/^$|{{|undefined|NaN|null|[a-z]\.[a-z]| {2}| [.,]|\(\)/);
    const record = leadsTo?.record ?? leadsTo?.view;
    if (record) expect(data[LIST_OF[record.type]].some(({ id }) => id === record.id)).toBe(true);
  }
};

test.each(['en', 'fr'])(
  'whatever is found in a damaged timetable makes whole sentences in %s',
  (language) => {
    const check = ({ data, lessons }) => {
      const words = createWording(language, data, lessons);
      expectWhole(data, [
        ...aboutTheSchool(words, data),
        ...aboutTheReport(words, createReport(data, lessons)),
        ...aboutTheReport(words, createReport(data, lessons, [])),
      ]);
    };
    fc.assert(fc.property(damagedTimetables(), check), { seed: 1, numRuns: 100 });
  },
  240_000,
);

test.each(['en', 'fr'])(
  'every proof and repair of a tiny school makes whole sentences in %s',
  (language) => {
    fc.assert(
      fc.property(crampedSchools(), (data) => expectWhole(data, aboutTheSchool(createWording(language, data), data))),
      { seed: 1, numRuns: 400 },
    );
    const checkRepair = ({ data, lessons }) => {
      const words = createWording(language, data, lessons);
      const repaired = finish(repairUntimed(data, lessons));
      expectWhole(data, [words.repair(repaired), ...words.moves(repaired.moves)]);
    };
    fc.assert(fc.property(damagedTimetables({ tiny: true }), checkRepair), { seed: 1, numRuns: 40 });
  },
  240_000,
);
