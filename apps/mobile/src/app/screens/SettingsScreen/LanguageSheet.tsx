import { type Language, LANGUAGES } from '@school-timetable/api';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAttempt } from '../../forms/useAttempt';
import { useLanguage, useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

/** A language goes by its own name, so that its speakers find it. */
export const languageName = (t: TFunction, language: Language | null): string =>
  language ? t('settings.ownLanguage', { lng: language }) : t('settings.deviceLanguage');

export const LanguageSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { device } = useServices();
  const chosen = useLanguage();
  const { attempt, error } = useAttempt();
  const choose = async (language: Language | null): Promise<void> => {
    if (await attempt(() => device.setLanguage(language))) onClose();
  };
  return (
    <Sheet title={t('settings.language')} layout="rows" error={error} onClose={onClose}>
      {[null, ...LANGUAGES].map((language) => (
        <ListRow
          key={language ?? 'device'}
          icon={language === chosen ? 'chosen' : 'unchosen'}
          title={languageName(t, language)}
          selected={language === chosen}
          onPress={() => choose(language)}
        />
      ))}
    </Sheet>
  );
};
