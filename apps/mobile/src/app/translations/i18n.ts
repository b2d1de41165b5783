import { type Language, LANGUAGES } from '@school-timetable/api';
import { isolateName } from '@school-timetable/wording';
import { createInstance } from 'i18next';

import { dayNamesIn } from './days';
import * as en from './en';
import * as fr from './fr';

const resources = {
  en: { app: { ...en, ...dayNamesIn('en') } },
  fr: { app: { ...fr, ...dayNamesIn('fr') } },
} satisfies Record<Language, object>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: (typeof resources)['en'];
  }
}

export const deviceLanguage = (): Language =>
  LANGUAGES.find((language) => Intl.DateTimeFormat().resolvedOptions().locale.startsWith(language)) ?? 'en';

export const i18n = createInstance();

export const currentLanguage = (): Language => i18n.language as Language;

void i18n.init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'app',
  initAsync: false,
  // React shows text as text, so the only escaping is to keep a right-to-left name from reordering its sentence.
  interpolation: { escape: isolateName },
});
