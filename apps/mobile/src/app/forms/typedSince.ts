import isEqual from 'fast-deep-equal';

/** What was typed into a text, wherever the caret stood, or else all of it. */
const addedTo = (before: string, text: string): string => {
  const added = text.length - before.length;
  for (let caret = before.length; caret >= 0 && added > 0; caret--) {
    if (text.slice(0, caret) + text.slice(caret + added) === before) return text.slice(caret, caret + added);
  }
  return text;
};

/** The fields that changed after a form was sent. Of a text that was typed on, only the addition counts. */
export const typedSince = (sent: Record<string, unknown>, now: Record<string, unknown>): [string, unknown][] =>
  Object.entries(now)
    .filter(([name, value]) => !isEqual(sent[name], value))
    .map(([name, value]) => [name, typeof value === 'string' ? addedTo(String(sent[name] ?? ''), value) : value]);
