import type { Language } from '@school-timetable/api';
import type { TFunction } from 'i18next';
import { createContext, useContext, useSyncExternalStore } from 'react';

import { currentLanguage, i18n } from './i18n';

type Translation = { t: TFunction; language: Language };

const MOST_REMEMBERED = 5000;

/** Lists and grids ask for the same few texts hundreds of times, and i18next works each out anew. */
const remembering = (t: TFunction): TFunction => {
  const texts = new Map<string, string>();
  const remembered = (key: string, values?: object): string => {
    const asked = values ? key + JSON.stringify(values) : key;
    if (texts.size === MOST_REMEMBERED) texts.clear();
    if (!texts.has(asked)) texts.set(asked, (t as typeof remembered)(key, values));
    return texts.get(asked)!;
  };
  return remembered as TFunction;
};

const translations: Partial<Record<Language, Translation>> = {};

const current = (): Translation => {
  const language = currentLanguage();
  return (translations[language] ??= { t: remembering(i18n.getFixedT(language)), language });
};

const watch = (onChange: () => void): (() => void) => {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
};

/** For the root, which hands it down in a `TranslationScope`. */
export const useCurrentTranslation = (): Translation => useSyncExternalStore(watch, current);

export const TranslationScope = createContext<Translation | null>(null);

/** All components share one `t`. react-i18next's hook builds each its own, which slows every screen's opening. */
export const useTranslation = (): Translation => useContext(TranslationScope) ?? current();
