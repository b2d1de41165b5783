import fc from 'fast-check';
import { expect, test } from 'vitest';

import { damagedTimetables, judge, perfectTimetables } from '../testing';
import { discomfortCases } from './discomfort';
import { inspect } from './inspect';
import { DISCOMFORT_NAMES } from './readings';

const KINDS_OF_RULE = {
  requirement: ['requirementDeleted'],
  class: ['classChanged'],
  teacher: ['teacherChanged'],
  cell: ['lunch', 'pastHalfDay', 'outsideWeek', 'spansLunch', 'spansBreak', 'pastDayEnd'],
  unavailable: ['class', 'teacher', 'room', 'subject', 'course'].map((type) => `${type}Unavailable`),
  room: ['roomChanged', 'roomDeleted', 'roomMissing', 'wrongRoomType'],
  together: ['notTogether'],
  surplus: ['tooManyLessons', 'wrongLength', 'notAtFixedTime'],
  'class twice': ['classClash'],
  'teacher twice': ['teacherClash'],
  'room twice': ['roomClash'],
  maximum: ['teacherOverMaximum'],
  dailyMaximum: ['dailyMaximum'],
  daysMaximum: ['daysMaximum'],
};

const pick = (from, keys) => Object.fromEntries(keys.map((key) => [key, from[key]]));

/**
 * Some things are a matter of choice once another rule is broken. The rule book leaves an outdated lesson with whom it
 * was placed for, calls two at one fixed time only a clash, and holds no closed or shared period against a limit.
 */
const rulesToCompare = (isBroken) =>
  Object.keys(KINDS_OF_RULE).filter((rule) => {
    if (rule === 'surplus' && isBroken('course twice')) return false;
    if (isBroken('requirement', 'class', 'teacher')) return !/twice|aximum|unavailable/.test(rule);
    return !(rule.endsWith('Maximum') && isBroken('cell', 'unavailable', 'teacher twice'));
  });

test('finds what the independent checker finds in damaged timetables', { timeout: 120_000 }, () => {
  const kindsSeen = new Set();
  fc.assert(
    fc.property(damagedTimetables(), ({ data, lessons }) => {
      const judged = judge(data, lessons);
      const found = inspect(data, lessons);
      const broken = judged.broken.map((each) => (each.rule === 'break' ? { ...each, rule: 'cell' } : each));
      const isBroken = (...rules) => broken.some(({ rule }) => rules.includes(rule));
      for (const rule of rulesToCompare(isBroken)) {
        const blamed = (faults) =>
          new Set(
            faults.flatMap((each) => each.lessons.map((i) => (rule === 'surplus' ? lessons[i].requirementId : i))),
          );
        expect(blamed(found.conflicts.filter(({ kind }) => KINDS_OF_RULE[rule].includes(kind))), rule).toEqual(
          blamed(broken.filter((each) => each.rule === rule)),
        );
      }
      expect(pick(found, ['placed', 'required'])).toEqual(pick(judged, ['placed', 'required']));
      expect([...lessons.keys()].filter((place) => !found.uncounted.includes(place))).toEqual(judged.counted);
      if (!isBroken('requirement', 'class', 'teacher')) {
        expect(new Set(found.classGaps)).toEqual(new Set(judged.gaps));
        expect(found.score).toBe(judged.score);
      }
      found.conflicts.forEach(({ kind }) => kindsSeen.add(kind));
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(kindsSeen).toEqual(new Set(Object.values(KINDS_OF_RULE).flat()));
});

test('counts each discomfort as the checker does, and has a case for all that it counts', { timeout: 120_000 }, () => {
  const namesSeen = new Set();
  fc.assert(
    fc.property(perfectTimetables(), fc.noBias(fc.nat()), ({ data, lessons: all }, choice) => {
      const lessons = all.filter(({ day, period }) => (day * 3 + period + choice) % (3 + (choice % 9)) > 0);
      const found = inspect(data, lessons);
      const keys = ['score', 'discomfort', ...DISCOMFORT_NAMES];
      expect(pick(found, keys)).toEqual(pick(judge(data, lessons), keys));
      for (const [name, cases] of Object.entries(discomfortCases(data, lessons))) {
        expect(cases.reduce((sum, { count }) => sum + count, 0)).toBe(found[name]);
        if (cases.length > 0) namesSeen.add(name);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(namesSeen).toEqual(new Set(DISCOMFORT_NAMES));
});
