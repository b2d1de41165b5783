export type { Destination, Finding } from './finding';
export * from './isolateName';
export { dayName, type PhraseKey, sayIn, shortDayName, type Values, type WordingLanguage } from './say';
export * from './wording';
