import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import type { IconName } from '../../components/Icon';
import { NothingYet } from '../../components/NothingYet';
import { useRoutes } from '../../navigation/routes';
import { useTranslation } from '../../translations/useTranslation';

export const NoTimetable = ({ icon, hint }: { icon: IconName; hint: string }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  return (
    <NothingYet icon={icon} title={t('timetable.noVersion')} hint={hint}>
      <ActionButton kind="main" label={t('sections.Generate')} onPress={() => navigation.navigate('Generate')} />
    </NothingYet>
  );
};
