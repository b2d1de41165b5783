import type { ReactElement } from 'react';

import { Page } from '../../components/Page';
import { useActiveVersion } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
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
