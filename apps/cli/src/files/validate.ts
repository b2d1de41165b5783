import * as z from 'zod';

import { bulleted } from '../text';
import { describeIssue } from './describeIssue';
import type { JsonFile } from './readJson';

const FAULTS_LISTED = 20;
/** A longer text could hold so many faults that collecting them all would take seconds. */
export const LONGEST_UNSCREENED = 200_000;

/** On an interpreter, a `schema` from `z.compile` is about six times as fast. `lists` are those at the top of the file, each with its limit and the schema of one record. */
type Format<Output> = {
  kind: string;
  schema: z.ZodType<Output>;
  lists: Record<string, { most: number; record: z.ZodType }>;
};

/** For JSON of any shape. */
export const fieldOf = (parent: unknown, name: string): unknown => (parent as Record<string, unknown> | null)?.[name];

export const listIn = (parent: unknown, name: string): unknown[] => {
  const list = fieldOf(parent, name);
  return Array.isArray(list) ? list : [];
};

export const checkLimit = (path: string, count: number, name: string, most: number): void => {
  if (count > most) throw new Error(`${path} has ${count} ${name}, and the limit is ${most}.`);
};

/** Goes record by record, and stops once it has more faults than are listed. */
const firstFaults = (json: unknown, lists: Format<unknown>['lists']): z.core.$ZodIssue[] => {
  const faults: z.core.$ZodIssue[] = [];
  for (const [name, { record }] of Object.entries(lists)) {
    const schema = z.compile(record);
    const list = listIn(json, name);
    for (let i = 0; i < list.length && faults.length <= FAULTS_LISTED; i++) {
      const issues = schema.safeParse(list[i]).error?.issues ?? [];
      faults.push(...issues.map((issue) => ({ ...issue, path: [name, i, ...issue.path] })));
    }
  }
  return faults;
};

/** Throws the first faults, each with its place. */
export const validate = <Output>(file: JsonFile, { kind, schema, lists }: Format<Output>): Output => {
  const { path, json, length } = file;
  const refusal = (faults: z.core.$ZodIssue[]): Error => {
    const listed = bulleted(faults.slice(0, FAULTS_LISTED), (fault) => describeIssue(fault, json));
    const more = faults.length > FAULTS_LISTED ? ['  … and more'] : [];
    return new Error([`${path} is not a valid ${kind} file:`, ...listed, ...more].join('\n'));
  };

  for (const [name, { most }] of Object.entries(lists)) checkLimit(path, listIn(json, name).length, name, most);
  const faults = length > LONGEST_UNSCREENED && !z.validate(schema, json) ? firstFaults(json, lists) : [];
  if (faults.length > FAULTS_LISTED) throw refusal(faults);
  const { data, error } = schema.safeParse(json);
  if (error) throw refusal(error.issues);
  return data;
};
