import { composeReport, inspect } from '@school-timetable/timetable';
import { type ReactElement, useCallback } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { FindingList } from '../../../components/FindingList';
import { NothingYet } from '../../../components/NothingYet';
import { conflictGroups, emptyHourGroups, hasFindings } from '../../../components/QualityReport/reportGroups';
import { Waiting } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import { useWork } from '../../../stores';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useEditor, useIsLocked, useLessons, useWords } from '../editorContext';
import { EditorSheet } from './EditorSheet';
import { useFollowInEditor } from './useFollowInEditor';

const Problems = (): ReactElement => {
  const { t } = useTranslation();
  const data = useData();
  const lessons = useLessons();
  const words = useWords();
  const follow = useFollowInEditor();
  const report = useWork(useCallback(() => composeReport(data, lessons), [data, lessons]));
  const groups = [
    ...conflictGroups(t, words, inspect(data, lessons).conflicts),
    ...(report ? emptyHourGroups(t, words, report).filter(hasFindings) : []),
  ];
  if (groups.length > 0) return <FindingList groups={groups} onFollow={follow} />;
  if (!report) return <Waiting message={t('report.composing')} />;
  return <NothingYet icon="check" title={t('timetable.sound')} hint={words.promise(report)} />;
};

export const ProblemsSheet = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useEditor();
  const footer = useIsLocked() ? (
    <Words size="small" tone="muted" centered>
      {t('timetable.noRepairWhileLocked')}
    </Words>
  ) : (
    <ActionButton kind="main" label={t('timetable.repair')} onPress={() => open({ name: 'repair' })} />
  );
  return (
    <EditorSheet title={t('timetable.problems')} layout="tall" footer={footer}>
      <Problems />
    </EditorSheet>
  );
};
