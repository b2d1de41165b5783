import { LONGEST_NAME, lookAlikeKey } from '@school-timetable/timetable';

import type { SchoolCopy } from '../../repositories/deviceData';
import { liveRecords } from './entries';
import { validVersionName } from './validation';

const LONGEST_NAME_BEFORE_NUMBER = LONGEST_NAME.version - 10;

const namesIn = (copy: SchoolCopy): string[] => liveRecords(copy, 'version').map(({ name }) => lookAlikeKey(name));

/** The name itself or, if it is taken, with the first free number: "Autumn (2)", and after that "Autumn (3)". */
export const freeName = (copy: SchoolCopy, wanted: string): string => {
  const taken = new Set(namesIn(copy));
  const stem = [...wanted.trim().replace(/( \(\d{1,2}\))+$/, '')].slice(0, LONGEST_NAME_BEFORE_NUMBER).join('');
  let name = wanted;
  for (let number = 2; taken.has(lookAlikeKey(name)); number++) name = `${stem} (${number})`;
  return validVersionName(name);
};

/** A generated version's name. Its number follows the highest in use, so that the newest always has the highest. */
export const nextName = (copy: SchoolCopy, nameFor: (number: number) => string): string => {
  const names = namesIn(copy);
  const numbers = names
    .map((name) => ({ name, number: Number(/\d+/.exec(name)?.[0] ?? 0) }))
    .flatMap(({ name, number }) => (name.startsWith(lookAlikeKey(nameFor(number))) ? [number] : []));
  return freeName(copy, nameFor(Math.max(names.length, ...numbers) + 1));
};
