/** A letter with its accents. */
const lettersOf = (text: string): string[] => text.match(/\P{M}\p{M}*/gu) ?? [];

/** From the most telling to the shortest. */
const candidatesFor = (name: string): string[] => {
  const words = name.split(/[\s\-_/,&()]+/).filter(Boolean);
  // A word such as "7A" or "B" is what tells one class or room from another.
  const initials = words.map((word) => (/\d/.test(word) && word.length <= 3 ? word : lettersOf(word)[0])).join('');
  const starts = (text: string): string[] => [4, 3, 2, 1].map((count) => lettersOf(text).slice(0, count).join(''));
  if (words.length <= 1) return [name, ...starts(name)];
  const numbers = words.filter((word) => /\d/.test(word)).join('');
  return [name, words.join(''), initials, ...(numbers ? [numbers] : []), ...starts(initials)];
};

/**
 * Gives each name a form that fits, and that no other name has. A name that fits stays as it is. `preferred` holds
 * forms that people already use, such as teachers' codes.
 */
export const shortNames = (
  names: readonly string[],
  fits: (text: string) => boolean,
  preferred: ReadonlyMap<string, string> = new Map(),
): Map<string, string> => {
  const forms = new Map(names.filter(fits).map((name) => [name, name]));
  const taken = new Set(forms.values());
  const isFree = (form: string): boolean => !taken.has(form) && fits(form);
  const give = (name: string, form: string): void => {
    forms.set(name, form);
    taken.add(form);
  };
  for (const [name, form] of preferred) if (!forms.has(name) && isFree(form)) give(name, form);

  const lastNumbers = new Map<string, number>();
  const numbered = (initial: string): string => {
    let number = lastNumbers.get(initial) ?? 1;
    while (taken.has(`${initial}${++number}`));
    lastNumbers.set(initial, number);
    return `${initial}${number}`;
  };
  for (const name of names) {
    if (!forms.has(name)) give(name, candidatesFor(name).find(isFree) ?? numbered(lettersOf(name)[0] ?? ''));
  }
  return forms;
};
