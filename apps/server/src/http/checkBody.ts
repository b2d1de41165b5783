import { isUtf8 } from 'node:buffer';
import { randomInt } from 'node:crypto';

import { invalid, refusal } from '../refusal';

/**
 * Parsing cannot be interrupted, and its time depends on a body's shape more than on its size. A locked version of 300
 * classes has under a quarter of each.
 */
const MOST = { values: 1_000_000, keys: 400_000, containers: 150_000, levels: 32, shapes: 20_000 };

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, OPEN_OBJECT, CLOSE_LIST, CLOSE_OBJECT] = Buffer.from('"\\,:[{]}');

/** FNV-1a, from a start that no client knows. */
const FIRST_HASH = randomInt(2 ** 30);
const hashOn = (hash: number, json: Buffer, start: number, end: number): number => {
  for (let at = start; at < end; at++) hash = Math.imul(hash ^ json[at]!, 0x1000193);
  return hash;
};

/** A shape is a key with those before it in its object. Parsing builds a type for each, which costs more than all else. */
const measure = (json: Buffer): typeof MOST => {
  let [values, keys, containers, levels, level, textStart] = [0, 0, 0, 0, 0, 0];
  const shapeAt = new Int32Array(MOST.levels + 1);
  const shapes = new Set<number>();
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      for (textStart = at++; at < json.length && json[at] !== QUOTE; at++) if (json[at] === BACKSLASH) at++;
    } else if (byte === COMMA) values++;
    else if (byte === COLON) {
      keys++;
      shapeAt[level] = hashOn(shapeAt[level]!, json, textStart, at);
      textStart = at;
      if (shapes.size <= MOST.shapes) shapes.add(shapeAt[level]! >> 1);
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) level--;
    else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      containers++;
      if (++level > levels) levels = level;
      shapeAt[level] = FIRST_HASH;
    }
  }
  return { values, keys, containers, levels, shapes: shapes.size };
};

const NAMES = {
  values: 'values',
  keys: 'keys',
  containers: 'lists and objects',
  levels: 'levels of nesting',
  shapes: 'different sequences of keys',
};

/** Refuses a body that is no text, or that would hold up everyone else while it is parsed. */
export const checkBody = (json: Buffer): void => {
  if (!isUtf8(json)) throw invalid('body', 'must be UTF-8 text');
  const found = measure(json);
  for (const [kind, most] of Object.entries(MOST) as [keyof typeof MOST, number][]) {
    if (found[kind] > most) throw refusal('tooLarge', `The body has over ${most} ${NAMES[kind]}.`, { field: 'body' });
  }
};
