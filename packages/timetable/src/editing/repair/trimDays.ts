import { FREE_BEFORE_LAST, LESSONS_IN, spanOf } from '../../numbering/dayMasks';
import { NONE } from '../../numbering/slots';
import { SCORE_PENALTY } from '../../numbering/formerRules/inspect';
import { isCommon } from './commonCourses';
import type { Site } from './site';

/** Leaves out the last lessons of a day wherever the gaps before them cost more points than they earn. */
export const trimDays = (site: Site): void => {
  const { bench } = site;
  const { school, grid, classDays } = bench;
  const { count, dayCount, firstOfDay, bitOf } = school.slots;
  const pointsOf = (mask: number): number =>
    (100 * LESSONS_IN[mask]!) / school.requiredHours - SCORE_PENALTY.classGap * LESSONS_IN[FREE_BEFORE_LAST[mask]!]!;

  classDays.forEach((whole, key) => {
    const row = Math.floor(key / dayCount) * count;
    const tail: number[] = [];
    let best = { points: pointsOf(whole), cut: 0 };
    for (let mask = whole; FREE_BEFORE_LAST[mask] !== 0;) {
      const slot = firstOfDay[key % dayCount]! + spanOf(mask) - 1;
      const lesson = grid[row + slot]!;
      if (lesson === NONE || isCommon(bench, lesson)) break;
      tail.push(lesson);
      mask ^= bitOf[slot]!;
      if (pointsOf(mask) > best.points) best = { points: pointsOf(mask), cut: tail.length };
    }
    for (const lesson of tail.slice(0, best.cut)) {
      bench.lift(lesson);
      site.waiting.push(lesson);
    }
  });
};
