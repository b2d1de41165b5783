export type { Destination, Finding } from './finding';
export * from './isolateName';
export { dayName, shortDayName, type WordingLanguage } from './say';
export * from './wording';
