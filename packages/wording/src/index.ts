export type { Destination, Finding } from './finding';
export { dayName, shortDayName, type WordingLanguage } from './say';
export * from './wording';
