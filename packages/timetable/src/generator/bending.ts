import { filled, NONE } from '../numbering/slots';
import { BLOCKED, EMPTY, type Plan } from './plan';
import { CLOSED, type Shapes } from './shapes';

/** A day with an unfilled slot is the one to shorten: that slot may be one that no lesson can take. */
const UNFILLED = 15;
export const NO_PRICE = 1 << 29;

/** A class may lengthen one day by giving up the last slot of another. */
export type Bending = {
  /** Reads a class's days. The prices hold until the plan changes. */
  survey: (schoolClass: number) => void;
  /** Of adding one slot to a day of the surveyed class, or `NO_PRICE`. */
  priceOf: (day: number) => number;
  /** Lengthens a day until it reaches the slot, and gives whether it could. */
  bend: (schoolClass: number, slot: number) => boolean;
};

export const createBending = (
  { layout, grid }: Plan,
  shapes: Shapes,
  evictionPrice: number[],
  clear: (row: number, slot: number) => void,
): Bending => {
  const { count, dayCount, dayOf, firstOfDay } = layout.school.slots;
  const priceOfShortening = filled(dayCount, 0);
  let days = 0;
  let dayToShorten = NONE;

  const survey = (schoolClass: number): void => {
    days = schoolClass * dayCount;
    for (let day = 0; day < dayCount; day++) {
      const first = schoolClass * count + firstOfDay[day]!;
      let cell = first + shapes[days + day]! - 1;
      const last = cell < first ? BLOCKED : grid[cell]!;
      if (last < 0) priceOfShortening[day] = last === EMPTY ? 0 : NO_PRICE;
      else {
        while (cell >= first && grid[cell] !== EMPTY) cell--;
        priceOfShortening[day] = evictionPrice[last]! - (cell >= first ? UNFILLED : 0);
      }
    }
  };

  const priceOf = (day: number): number => {
    let best = NO_PRICE;
    for (let other = 0; other < dayCount; other++) {
      const price = priceOfShortening[other]!;
      if (price < best && other !== day) {
        best = price;
        dayToShorten = other;
      }
    }
    return best;
  };

  const bend = (schoolClass: number, slot: number): boolean => {
    const row = schoolClass * count;
    const day = dayOf[slot]!;
    while (grid[row + slot] === CLOSED) {
      survey(schoolClass);
      if (priceOf(day) === NO_PRICE) return false;
      const givenUp = firstOfDay[dayToShorten]! + --shapes[days + dayToShorten]!;
      clear(row, givenUp);
      grid[row + givenUp] = CLOSED;
      grid[row + firstOfDay[day]! + shapes[days + day]!++] = EMPTY;
    }
    return true;
  };

  return { survey, priceOf, bend };
};
