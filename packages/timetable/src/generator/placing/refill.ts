import { type Compiled, filled, hasSlot, type Kind, NONE } from '../../compile';
import { type Random, shuffle } from '../../random';
import { type Block, limitsOf, type State, waitingBlock } from '../../state';

const SLOTS_REFILLED = 9;
const MOST_BRANCHES = 3000;
const MOST_CLASSES = 12;
/** Teachers and rooms are bits of one number. */
const MOST_STAFF = 30;

/** Backtracking pays only in a small school of single lessons, with full classes and hardly a teacher to spare. */
export const suitsRefilling = (school: Compiled): boolean => {
  const { classes, teachers, holders, kinds } = school;
  const limits = limitsOf(school);
  return (
    classes.length <= MOST_CLASSES &&
    teachers.length <= classes.length + 1 &&
    holders.length - classes.length <= MOST_STAFF &&
    classes.every(({ hours, capacity }) => hours === capacity) &&
    kinds.every(
      ({ length, bundle: { number, classCount, picking } }) =>
        length === 1 && classCount === 1 && picking.length === 0 && limits[number]!.length === 0,
    )
  );
};

/** A kind, with its teachers and rooms as bits, and how many of its blocks are to be placed. */
type Choice = { kind: Kind; staff: number; left: number };

/** A class's cell to fill. In the first of a slot, `taken` is what pinned blocks hold then; in the others it is `NONE`. */
type Vacancy = { slot: number; choices: Choice[]; taken: number; before: Block | null; chosen: Choice | null };

/**
 * Gives a function that empties a few slots and fills them again, one slot after another, by backtracking. Where every
 * teacher and room is busy all week, this finds the last blocks their place far sooner than ejection. It changes
 * nothing unless it fills every cell.
 */
export const createRefill = (state: State, waiting: Block[], random: Random): (() => void) => {
  const { school, grid, put, lift } = state;
  const { classes, kinds } = school;
  const { count, dayOf, bitOf } = school.slots;
  const staffOf = kinds.map(({ bundle }) =>
    bundle.holders.slice(1).reduce((staff, { number }) => staff | (1 << (number - classes.length)), 0),
  );

  const chooseSlots = (): Set<number> => {
    const slots = new Set<number>();
    for (const { kind } of waiting) {
      const { slotRow, open } = kind.bundle.holders[0]!;
      for (let slot = 0; slot < count; slot++) {
        if (grid[slotRow + slot] === null && hasSlot(school.slots, open, slot)) slots.add(slot);
      }
    }
    while (slots.size < Math.min(SLOTS_REFILLED, count)) slots.add(random(count));
    return slots;
  };

  const listVacancies = (): Vacancy[] => {
    const choiceOf = filled<Choice | null>(kinds.length, null);
    const choicesOf = classes.map((): Choice[] => []);
    const release = ({ kind }: Block): void => {
      const choice = (choiceOf[kind.number] ??= { kind, staff: staffOf[kind.number]!, left: 0 });
      if (choice.left++ === 0) choicesOf[kind.bundle.holders[0]!.number]!.push(choice);
    };
    waiting.forEach(release);
    const vacancies: Vacancy[] = [];
    for (const slot of chooseSlots()) {
      const first = vacancies.length;
      let taken = 0;
      for (const { number, slotRow, open } of classes) {
        const before = grid[slotRow + slot]!;
        if (before?.isPinned) taken |= staffOf[before.kind.number]!;
        if (before?.isPinned || !hasSlot(school.slots, open, slot)) continue;
        vacancies.push({ slot, choices: choicesOf[number]!, taken: NONE, before, chosen: null });
        if (before !== null) release(before);
      }
      if (vacancies.length > first) vacancies[first]!.taken = taken;
    }
    for (const choices of choicesOf) shuffle(choices, random);
    return vacancies;
  };

  return () => {
    const vacancies = listVacancies();
    let branches = 0;
    const fillFrom = (index: number, taken: number): boolean => {
      const vacancy = vacancies[index];
      if (vacancy === undefined) return true;
      const { slot, choices } = vacancy;
      const opensSlot = vacancy.taken !== NONE;
      if (opensSlot) taken = vacancy.taken;
      for (let i = choices.length - 1; i >= 0; i--) {
        const choice = choices[i]!;
        if ((choice.staff & taken) !== 0 || choice.left === 0) continue;
        if ((choice.kind.starts[dayOf[slot]!]! & bitOf[slot]!) === 0) continue;
        if (++branches > MOST_BRANCHES) return false;
        choice.left--;
        vacancy.chosen = choice;
        if (fillFrom(index + 1, taken | choice.staff)) return true;
        choice.left++;
        // The slots are much alike, so another first lesson would mostly find the same fillings in another order.
        if (opensSlot) break;
      }
      return false;
    };
    if (!fillFrom(0, 0)) return;
    for (const { before } of vacancies) if (before !== null) lift(before);
    for (const { slot, chosen } of vacancies)
      put(waitingBlock(state, chosen!.kind)!, slot, chosen!.kind.bundle.holders);
    waiting.length = 0;
  };
};
