import type { Inspection } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { Bar, BarGap } from './Bar';
import type { Workspace } from './useWorkspace';

type Props = { workspace: Workspace; inspection: Inspection };

export const StatusBar = ({ workspace, inspection }: Props): ReactElement => {
  const { t } = useTranslation();
  const { version, note, open, undo, redo } = workspace;
  const { placed, required, conflicts, classGaps, unplaced } = inspection;
  // A lesson in conflict is not placed either, but it is counted among the conflicts.
  const missing = unplaced.reduce((sum, entry) => sum + entry.missing, 0);
  const trouble =
    (conflicts.length > 0 && t('timetable.conflicts', { count: conflicts.length })) ||
    (classGaps.length > 0 && t('timetable.gaps', { count: classGaps.length }));
  const standing = t('timetable.standing', { name: version.name, placed, required });
  const hint = version.status === 'locked' ? '' : ` ${t('timetable.hint')}`;
  return (
    <Bar sentence={note?.text ?? standing + hint} tone={note ? 'plain' : 'muted'}>
      {trouble && <ActionButton kind="bare" tone="danger" label={trouble} onPress={() => open({ name: 'problems' })} />}
      {missing > 0 && (
        <ActionButton
          kind="bare"
          tone="danger"
          label={t('timetable.unplaced', { count: missing })}
          onPress={() => open({ name: 'unplaced' })}
        />
      )}
      {!trouble && missing === 0 && (
        <ActionButton kind="bare" icon="check" label={t('timetable.sound')} onPress={() => open({ name: 'report' })} />
      )}
      <BarGap />
      <IconButton icon="undo" label={t('timetable.undo')} disabled={!undo} onPress={() => undo?.()} />
      <IconButton icon="redo" label={t('timetable.redo')} disabled={!redo} onPress={() => redo?.()} />
    </Bar>
  );
};
