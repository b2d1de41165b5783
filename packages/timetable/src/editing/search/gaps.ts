import { FREE_BEFORE_LAST, LESSONS_IN } from '../../numbering/dayMasks';
import type { Workbench } from './workbench';

/** The fewest lessons to add to a day or take off its end, so that none of `gaps` is a gap any more. */
const changesToClose = (lessons: number, gaps: number): number => {
  let fewest = LESSONS_IN[gaps]!;
  for (let rest = gaps, filledIn = 0; rest !== 0 && filledIn < fewest - 1; rest &= rest - 1, filledIn++) {
    fewest = Math.min(fewest, filledIn + LESSONS_IN[lessons & -(rest & -rest)]!);
  }
  return fewest;
};

/** How far a class is from having no gap, in lessons added or removed. `tolerated` masks the gaps that may stay. */
export const gapDebt = ({ school, classDays }: Workbench, schoolClass: number, tolerated: number[]): number => {
  const { dayCount } = school.slots;
  let debt = 0;
  for (let key = schoolClass * dayCount, end = key + dayCount; key < end; key++) {
    const gaps = FREE_BEFORE_LAST[classDays[key]!]! & ~tolerated[key]!;
    if (gaps !== 0) debt += gaps & (gaps - 1) ? changesToClose(classDays[key]!, gaps) : 1;
  }
  return debt;
};
