import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import { locateSyntaxFault } from './syntaxFault';
import { causeOf } from './systemErrors';

export const MAX_FILE_MEGABYTES = 64;
const MAX_BYTES = MAX_FILE_MEGABYTES * 2 ** 20;

/** Null for a file past the limit. A pipe has no size, so it is read until it passes the limit. */
const readBytes = (path: string): Buffer | null => {
  const file = openSync(path, 'r');
  try {
    const { size } = fstatSync(file);
    if (size > MAX_BYTES) return null;
    const bytes = Buffer.allocUnsafe((size || MAX_BYTES) + 1);
    let length = 0;
    for (let read = 1; read > 0; length += read) read = readSync(file, bytes, length, bytes.length - length, null);
    return length > MAX_BYTES ? null : bytes.subarray(0, length);
  } finally {
    closeSync(file);
  }
};

export const readFile = (path: string): Buffer => {
  let bytes: Buffer | null;
  try {
    bytes = readBytes(path);
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${causeOf(error)}.`);
  }
  if (!bytes) throw new Error(`${path} is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
  return bytes;
};

const readText = (path: string): string => {
  const bytes = readFile(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${path} is not UTF-8 text. Save it as UTF-8 and try again.`);
  }
};

/** `length` is that of the text. */
export type JsonFile = { path: string; json: unknown; length: number };

export const readJson = (path: string): JsonFile => {
  const text = readText(path);
  try {
    return { path, json: JSON.parse(text), length: text.length };
  } catch (error) {
    if (text.trim() === '') throw new Error(`${path} is empty.`);
    throw new Error(`${path} is not valid JSON: ${locateSyntaxFault(text) ?? (error as Error).message}.`);
  }
};
