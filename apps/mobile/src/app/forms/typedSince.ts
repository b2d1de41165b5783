import isEqual from 'fast-deep-equal';

/** The fields that changed after a form was sent. Of a text that was typed on, only the addition counts. */
export const typedSince = (sent: Record<string, unknown>, now: Record<string, unknown>): [string, unknown][] =>
  Object.entries(now).flatMap(([name, value]): [string, unknown][] => {
    const before = sent[name];
    if (isEqual(before, value)) return [];
    const isTypedOn = typeof before === 'string' && typeof value === 'string' && value.startsWith(before);
    return [[name, isTypedOn ? value.slice(before.length) : value]];
  });
