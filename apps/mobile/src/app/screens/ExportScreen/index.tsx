import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '../../components/Page';
import { useActiveVersion } from '../../stores';
import { NoTimetable } from '../VersionsScreen/NoTimetable';
import { VersionExport } from './VersionExport';

export const ExportScreen = (): ReactElement => {
  const { t } = useTranslation();
  const version = useActiveVersion();
  if (version) return <VersionExport version={version} />;
  return (
    <Page title={t('sections.Export')}>
      <NoTimetable icon="share" hint={t('pdf.noVersionHint')} />
    </Page>
  );
};
