import isEqual from 'fast-deep-equal';

/** What was added at either end of a text, or else all of it. */
const addedTo = (before: string, text: string): string => {
  if (text.startsWith(before)) return text.slice(before.length);
  return text.endsWith(before) ? text.slice(0, -before.length) : text;
};

/** The fields that changed after a form was sent. Of a text that was typed on, only the addition counts. */
export const typedSince = (sent: Record<string, unknown>, now: Record<string, unknown>): [string, unknown][] =>
  Object.entries(now)
    .filter(([name, value]) => !isEqual(sent[name], value))
    .map(([name, value]) => [name, typeof value === 'string' ? addedTo(String(sent[name] ?? ''), value) : value]);
