import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Looks up the keys that requests ask for in one turn of the event loop in a single query, since a small query's cost is
 * its round trip. Each caller gets the rows with its own `column`, read after it asked.
 */
export const batched = <Row>(
  column: keyof Row,
  find: (keys: string[]) => Promise<Row[]>,
): ((key: string) => Promise<Row[]>) => {
  let waiting: { keys: Set<string>; rows: Promise<Row[]> } | undefined;
  const send = (): Promise<Row[]> => {
    const { keys } = waiting!;
    waiting = undefined;
    return find([...keys]);
  };
  return (key) => {
    waiting ??= { keys: new Set(), rows: nextTurn().then(send) };
    waiting.keys.add(key);
    return waiting.rows.then((rows) => rows.filter((row) => row[column] === key));
  };
};
