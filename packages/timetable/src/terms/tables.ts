import { filled } from '../compile';
import { applying, type Term, type TermName } from './terms';

/** What one case of each term costs a search. */
export type Weights = (name: TermName) => number;

/** By value of the scope: the weighted sum of every term that applies. */
export type Table = number[];

/** Gives the table of one owner. `values` is a mask, and each of its submasks is filled in. */
export type Tabulator<Owner> = (owner: Owner) => (values: number, open: number) => Table;

/**
 * Sums a scope's terms into tables, so that a search makes one look-up however many terms there are. Owners with the
 * same norms share their tables.
 */
export const createTabulator = <Owner>(terms: readonly Term<Owner>[], weights: Weights): Tabulator<Owner> => {
  const weighed = terms.filter(({ name }) => weights(name) !== 0);
  const known = new Map<string, Table>();
  return (owner) => {
    const applied = applying(weighed, owner);
    const norms = applied.map(({ term, norm }) => term.name + norm).join();
    return (values, open) => {
      const key = `${norms} ${values} ${open}`;
      if (known.has(key)) return known.get(key)!;
      const table = filled(values + 1, 0);
      for (const { term, norm } of applied) {
        const weight = weights(term.name);
        table[0]! += weight * term.count(0, norm, open);
        for (let value = values; value > 0; value = (value - 1) & values) {
          table[value]! += weight * term.count(value, norm, open);
        }
      }
      known.set(key, table);
      return table;
    };
  };
};
