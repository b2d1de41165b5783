import { createInstance, type i18n } from 'i18next';

import * as en from './en';
import * as fr from './fr';

type Phrases = typeof en;

const resources = { en: { wording: en }, fr: { wording: fr satisfies Phrases } };

export type WordingLanguage = keyof typeof resources;

type WithoutPlural<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}` ? Base : Key;
type KeysIn<Group extends keyof Phrases> = `${Group}.${WithoutPlural<keyof Phrases[Group]> & (string | number)}`;

export type PhraseKey = { [Group in keyof Phrases]: KeysIn<Group> }[keyof Phrases];
export type Values = Record<string, string | number> & { count?: number };
export type Say = (key: PhraseKey, values?: Values) => string;

let instance: i18n | undefined;

const start = (): i18n => {
  const started = createInstance();
  void started.init({
    resources,
    defaultNS: 'wording',
    lng: 'en',
    initAsync: false,
  });
  return started;
};

const templates = new Map<string, string>();

/** Looking a phrase up costs many times as much as filling it in, and a report may say one phrase thousands of times. */
const templateFor = (lng: WordingLanguage, key: PhraseKey, count: number | undefined): string => {
  const id = `${lng} ${key} ${count}`;
  if (!templates.has(id)) {
    // An app's own i18next key types apply to every instance, so this one goes by `PhraseKey` instead.
    const translate = (instance ??= start()).t as unknown as (key: string, options: object) => string;
    templates.set(id, translate(key, { lng, count, skipInterpolation: true }));
  }
  return templates.get(id)!;
};

/** Names are users' text, which is shown as it is. */
export const sayIn =
  (lng: WordingLanguage): Say =>
  (key, values = {}) =>
    templateFor(lng, key, values.count).replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));

export type Day = keyof Phrases['days'];

/** Day 0 is Monday. */
export const dayName = (language: WordingLanguage, day: number): string => resources[language].wording.days[day as Day];

export const shortDayName = (language: WordingLanguage, day: number): string =>
  resources[language].wording.shortDays[day as Day];
