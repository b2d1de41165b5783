import { groupBy } from '@school-timetable/timetable';

import { distinct, memoised } from '../collections';
import { checkCount } from '../limits';
import { type FetFile, listIn, numberIn, type Tag, tagsIn, textIn } from './tree';

/** A year, a group or a subgroup. Its `atoms` are the names of the undivided sets in it. */
export type StudentSet = { name: string; atoms: Set<string>; count: number };

export type Students = {
  sets: Map<string, StudentSet>;
  years: { year: StudentSet; groups: StudentSet[] }[];
  /** The same object for the same names. */
  atomsOf: (names: readonly string[]) => ReadonlySet<string>;
  overlap: (a: ReadonlySet<string>, b: ReadonlySet<string>) => boolean;
};

export const readStudents = (file: FetFile): Students => {
  const sets = new Map<string, StudentSet>();
  const read = (tag: Tag, parts: readonly StudentSet[]): StudentSet => {
    const name = textIn(tag, 'Name');
    const set = sets.get(name) ?? { name, atoms: new Set(), count: numberIn(tag, 'Number_of_Students') || 0 };
    for (const atom of parts.length > 0 ? parts.flatMap(({ atoms }) => [...atoms]) : [name]) set.atoms.add(atom);
    sets.set(name, set);
    return set;
  };
  const years = listIn(file, 'Students', 'Year').map((yearTag) => {
    const groups = tagsIn(yearTag, 'Group').map((group) =>
      read(
        group,
        tagsIn(group, 'Subgroup').map((subgroup) => read(subgroup, [])),
      ),
    );
    return { year: read(yearTag, groups), groups };
  });

  const atomsOfKey = memoised(
    (key: string) => new Set((JSON.parse(key) as string[]).flatMap((name) => [...sets.get(name)!.atoms])),
  );
  const overlapWith = memoised((a: ReadonlySet<string>) =>
    memoised((b: ReadonlySet<string>) => [...a].some((atom) => b.has(atom))),
  );
  return { sets, years, atomsOf: (names) => atomsOfKey(JSON.stringify(names)), overlap: (a, b) => overlapWith(a)(b) };
};

/** Classes have no atom in common. */
export type FetClass = StudentSet & { level: string | null };

/**
 * A year's groups are its classes. Where they overlap, as when a year is divided by language and by sex, the sets with
 * the most hours of their own are taken first, and the year itself may be the class.
 */
export const chooseClasses = ({ years, sets }: Students, hoursOf: (set: StudentSet) => number): FetClass[] => {
  const taken = new Set<string>();
  const classes = years.flatMap(({ year, groups }) => {
    const overlaps = groups.reduce((atoms, group) => atoms + group.atoms.size, 0) > year.atoms.size;
    const isTaught = groups.some((group) => hoursOf(group) > 0);
    const candidates = overlaps || !isTaught ? [year, ...groups].sort((a, b) => hoursOf(b) - hoursOf(a)) : groups;
    const chosen = new Set<StudentSet>();
    for (const set of [
      ...candidates,
      ...[...year.atoms].map((atom) => ({ ...sets.get(atom)!, atoms: new Set([atom]) })),
    ]) {
      if ([...set.atoms].some((atom) => taken.has(atom))) continue;
      set.atoms.forEach((atom) => taken.add(atom));
      chosen.add(set);
    }
    return [...chosen].map((set) => ({ ...set, level: set === year ? null : year.name }));
  });
  checkCount('Classes', classes.length);
  return classes;
};

/** Into the parts that have all their lessons in common. `audiences` are the atoms of each of the class's lessons. */
export const splitClass = (
  whole: FetClass,
  audiences: readonly ReadonlySet<string>[],
  { sets }: Students,
): FetClass[] => {
  const kinds = distinct(audiences);
  const parts = groupBy([...whole.atoms], (atom) => kinds.map((audience) => +audience.has(atom)).join(''));
  if (parts.size === 1) return [whole];
  return [...parts.values()].map((atoms) => ({
    name: atoms[0]!,
    atoms: new Set(atoms),
    count: atoms.reduce((count, atom) => count + sets.get(atom)!.count, 0),
    level: whole.name,
  }));
};
