import type { Cell, Edit } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { QualityReport } from '../../../components/QualityReport';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useEditor, useEditorState, useIsLocked, useLessons } from '../editorContext';
import { RecordList } from '../RecordList';
import { Chains } from './Chains';
import { EditorSheet } from './EditorSheet';
import { FillSheet } from './FillSheet';
import { FreeSheet } from './FreeSheet';
import { ImproveSheet } from './ImproveSheet';
import { LessonSheet } from './LessonSheet';
import { OffersSheet } from './OffersSheet';
import { ProblemsSheet } from './ProblemsSheet';
import { RepairSheet } from './RepairSheet';
import { UnpinAll } from './UnpinAll';
import { UnplacedSheet } from './UnplacedSheet';
import { useFollowInEditor } from './useFollowInEditor';

const ReportSheet = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useEditor();
  const name = useEditorState(({ version }) => version.name);
  const lessons = useLessons();
  const isLocked = useIsLocked();
  const hasPins = !isLocked && lessons.some(({ manual }) => manual);
  return (
    <EditorSheet title={t('report.title')} layout="tall" footer={hasPins && <UnpinAll />}>
      <QualityReport
        data={useData()}
        lessons={lessons}
        caption={name}
        onFollow={useFollowInEditor()}
        onImprove={isLocked ? undefined : () => open({ name: 'improve' })}
      />
    </EditorSheet>
  );
};

const ChainsSheet = ({ chains }: { chains: Edit[] | 'seeking' }): ReactElement => {
  const { t } = useTranslation();
  return (
    <EditorSheet title={t('timetable.makeRoom')}>
      <Chains chains={chains === 'seeking' ? undefined : chains} />
    </EditorSheet>
  );
};

export const Sheets = (): ReactElement | null => {
  const { t } = useTranslation();
  const sheet = useEditorState((state) => state.sheet);
  const view = useEditorState((state) => state.view);
  const hand = useEditorState((state) => (state.sheet ? state.hand : null));
  // A docked panel opens afresh for another cell, so that it takes the focus from there.
  const keyAt = ({ day, period }: Cell): string => `${day} ${period}`;
  switch (sheet?.name) {
    case undefined:
      return null;
    case 'lesson':
      return view && <LessonSheet key={keyAt(sheet.cell)} view={view} cell={sheet.cell} />;
    case 'fill':
      return view && <FillSheet key={keyAt(sheet.cell)} view={view} cell={sheet.cell} />;
    case 'free':
      return <FreeSheet key={keyAt(sheet.cell)} cell={sheet.cell} />;
    case 'choose':
      return (
        view && (
          <EditorSheet title={t(`timetable.choose.${view.type}`)} layout="tall">
            <RecordList />
          </EditorSheet>
        )
      );
    case 'unplaced':
      return <UnplacedSheet />;
    case 'problems':
      return <ProblemsSheet />;
    case 'repair':
      return <RepairSheet />;
    case 'improve':
      return <ImproveSheet />;
    case 'offers':
      return hand && <OffersSheet hand={hand} />;
    case 'chains':
      return hand?.chains ? <ChainsSheet chains={hand.chains} /> : null;
    case 'report':
      return <ReportSheet />;
  }
};
