/** What two names share when people would call them the same: spacing, Unicode form and case are folded away. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase().toUpperCase();

/** Soft hyphens, zero-width and direction marks, variation selectors, fillers and control characters. */
const INVISIBLE =
  // eslint-disable-next-line no-control-regex, no-misleading-character-class -- each is meant by itself
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0]/g;
const APOSTROPHES = /[`´ʹʻʼ‘’‛′]/g;

/**
 * The stricter `nameKey` of forms, search and import, which also folds invisible characters and kinds of apostrophe.
 * It is empty for a name that shows nothing.
 */
export const lookAlikeKey = (name: string): string => nameKey(name.replace(INVISIBLE, '').replace(APOSTROPHES, "'"));

/** A course's group label, unless it only repeats the subject, as an option's often does. */
export const shownGroup = (group: string | null | undefined, subjectName = ''): string | null =>
  group && nameKey(group) !== nameKey(subjectName) ? group : null;
