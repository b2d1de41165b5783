import {
  createReport,
  fillList,
  finish,
  LIST_OF,
  precheck,
  repair,
  searchProofs,
  usableCells,
  verdictAt,
} from '@school-timetable/timetable';
import { crampedSchools, damagedTimetables } from '@school-timetable/timetable/testing';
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
  ...report.conflicts.map(words.conflict),
  ...report.overCap.map(words.overCap),
  ...report.teacherGaps.map(words.teacherGap),
  ...report.bunchedSubjects.map(words.bunchedSubject),
  ...report.unevenDays.map(words.unevenDay),
  ...report.smallRooms.map(words.smallRoom),
];

const aboutEditing = (words, data, lessons) => {
  const view = { type: 'class', id: data.classes[0].id };
  const cells = [...usableCells(data.school).slice(0, 6), { day: 5, period: 12 }];
  const verdicts = lessons
    .slice(0, 3)
    .flatMap((_, index) => cells.map((cell) => verdictAt(data, lessons, index, view, cell)));
  const blocked = cells.flatMap((cell) => fillList(data, lessons, view, cell).blocked);
  return [
    ...verdicts.map(words.verdict),
    ...[...verdicts, ...blocked].flatMap(({ conflicts = [] }) => conflicts.map(words.refusal)),
    ...verdicts.flatMap(({ edit }) => (edit ? [words.chain(edit), ...edit.moves.map(words.move)] : [])),
  ];
};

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
        ...aboutEditing(words, data, lessons),
      ]);
    };
    fc.assert(fc.property(damagedTimetables(), check), { seed: 1, numRuns: 150 });
  },
  240_000,
);

test.each(['en', 'fr'])(
  'every proof and repair of a tiny school makes whole sentences in %s',
  (language) => {
    fc.assert(
      fc.property(crampedSchools(), (data) => expectWhole(data, aboutTheSchool(createWording(language, data), data))),
      { seed: 1, numRuns: 1000 },
    );
    const checkRepair = ({ data, lessons }) => {
      const words = createWording(language, data, lessons);
      const repaired = finish(repair(data, lessons));
      expectWhole(data, [words.repair(repaired), ...repaired.moves.map(words.move)]);
    };
    fc.assert(fc.property(damagedTimetables({ tiny: true }), checkRepair), { seed: 1, numRuns: 40 });
  },
  240_000,
);
