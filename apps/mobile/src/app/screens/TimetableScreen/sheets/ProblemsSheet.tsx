import { composeReport, inspect, isStale, repair, type Report } from '@school-timetable/timetable';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { FindingList } from '../../../components/FindingList';
import { NothingYet } from '../../../components/NothingYet';
import { conflictGroups, emptyHourGroups, hasFindings } from '../../../components/QualityReport/reportGroups';
import { Sheet } from '../../../components/Sheet';
import { Waiting } from '../../../components/Waiting';
import { useSchoolData, useWork } from '../../../stores';
import type { Workspace } from '../useWorkspace';
import { RepairPreview } from './RepairPreview';

/** A lesson in conflict counts as unplaced, but this list has already named it among the conflicts. */
const withoutConflicts = (report: Report): Report => {
  const unplaced = report.unplaced.filter(({ missing }) => missing > 0);
  return { ...report, unplaced, placed: report.required - unplaced.reduce((sum, { hours }) => sum + hours, 0) };
};

const Problems = ({ workspace }: { workspace: Workspace }): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { version, words, follow } = workspace;
  const { lessons } = version;
  const report = useWork(useCallback(() => composeReport(data, lessons), [data, lessons]));
  const groups = [
    ...conflictGroups(t, words, inspect(data, lessons).conflicts),
    ...(report ? emptyHourGroups(t, words, withoutConflicts(report)).filter(hasFindings) : []),
  ];
  if (groups.length > 0) return <FindingList groups={groups} onFollow={follow} />;
  if (!report) return <Waiting message={t('report.composing')} />;
  return <NothingYet icon="check" title={t('timetable.sound')} hint={words.promise(report)} />;
};

/** The list and its repair share a sheet, because iOS cannot open one while another is closing. */
export const ProblemsSheet = ({
  workspace,
  isRepairing,
}: {
  workspace: Workspace;
  isRepairing: boolean;
}): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { version, open, applyRepair } = workspace;
  const { lessons } = version;
  const search = useCallback(() => repair(data, lessons), [data, lessons]);
  const found = useWork(isRepairing ? search : null);

  const footer = isRepairing ? (
    <ActionButton
      kind="main"
      label={t('timetable.apply')}
      disabled={!found || (found.moves.length === 0 && !isStale(version, data.school))}
      onPress={() => found && applyRepair(found)}
    />
  ) : (
    version.status !== 'locked' && (
      <ActionButton kind="main" label={t('timetable.repair')} onPress={() => open({ name: 'repair' })} />
    )
  );
  return (
    <Sheet
      title={t(isRepairing ? 'timetable.repair' : 'timetable.problems')}
      layout="tall"
      footer={footer}
      onClose={() => open(null)}
    >
      {!isRepairing && <Problems workspace={workspace} />}
      {isRepairing &&
        (found ? (
          <RepairPreview workspace={workspace} repair={found} />
        ) : (
          <Waiting message={t('timetable.repairing')} />
        ))}
    </Sheet>
  );
};
