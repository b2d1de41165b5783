/** What two names share when people would call them the same: spacing, Unicode form and case are folded away. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase().toUpperCase();
