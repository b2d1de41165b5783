import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QualityReport } from '../../../components/QualityReport';
import { Sheet } from '../../../components/Sheet';
import type { Workspace } from '../useWorkspace';
import { Chains } from './Chains';
import { FillSheet } from './FillSheet';
import { LessonSheet } from './LessonSheet';
import { ProblemsSheet } from './ProblemsSheet';
import { UnplacedSheet } from './UnplacedSheet';

export const Sheets = ({ workspace }: { workspace: Workspace }): ReactElement | null => {
  const { t } = useTranslation();
  const { sheet, version, viewing, holding, open, follow } = workspace;
  const { view } = viewing;
  const close = (): void => open(null);
  switch (sheet?.name) {
    case undefined:
      return null;
    case 'lesson':
      return <LessonSheet workspace={workspace} cell={sheet.cell} />;
    case 'fill':
      return view && <FillSheet workspace={workspace} view={view} cell={sheet.cell} />;
    case 'unplaced':
      return <UnplacedSheet workspace={workspace} />;
    case 'problems':
    case 'repair':
      return <ProblemsSheet workspace={workspace} isRepairing={sheet.name === 'repair'} />;
    case 'chains':
      return (
        holding && (
          <Sheet title={t('timetable.makeRoom')} layout="rows" onClose={close}>
            <Chains workspace={workspace} chains={holding.chains} />
          </Sheet>
        )
      );
    case 'report':
      return (
        <Sheet title={t('report.title')} layout="tall" onClose={close}>
          <QualityReport lessons={version.lessons} caption={version.name} onFollow={follow} />
        </Sheet>
      );
  }
};
