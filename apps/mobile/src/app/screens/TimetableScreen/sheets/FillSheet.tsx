import { type Cell, fillList, findChains, type View } from '@school-timetable/timetable';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../../components/ActionButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useSchoolData, useWork } from '../../../stores';
import { shownCellAt } from '../cells';
import type { Workspace } from '../useWorkspace';
import { Chains } from './Chains';
import { courseRow } from './courseRow';
import { Remark } from './Remark';

type Props = { workspace: Workspace; view: View; cell: Cell };

/** The lessons that can go in a free cell, best first; or, when there is none, the ways to make room. */
export const FillSheet = ({ workspace, view, cell }: Props): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const { version, week, words, open, apply } = workspace;
  const { lessons } = version;
  const [showsBlocked, setShowsBlocked] = useState(false);
  const { options, blocked } = useMemo(() => fillList(data, lessons, view, cell), [data, lessons, view, cell]);

  const shown = week && shownCellAt(week, cell);
  const name = words.name(view);
  const needsChain = options.length === 0 && !shown?.isUnavailable && (blocked.length > 0 || !!shown?.isEmptySlot);
  const search = useCallback(
    () => findChains(data, lessons, { kind: 'fill', view, cell }),
    [data, lessons, view, cell],
  );
  const chains = useWork(needsChain ? search : null);
  const whyNone = (): string => {
    if (shown?.isUnavailable) return t('timetable.awayThen', { name });
    if (blocked.length > 0) return t('timetable.nothingFits');
    return t(shown?.isEmptySlot ? 'timetable.gapToClose' : 'timetable.nothingLeft', { name });
  };

  return (
    <Sheet title={words.cell(cell)} layout="rows" onClose={() => open(null)}>
      {options.map(({ lesson, hours, edit }) => {
        const effect = words.effect(edit);
        const isCostly = edit.effect.gapsOpened > 0 || edit.effect.roomTooSmall;
        return (
          <ListRow
            key={lesson.requirementId}
            {...courseRow(t, words, data, { ...lesson, hours })}
            remark={
              effect
                ? { text: effect, ...(isCostly ? { tone: 'warning' } : { tone: 'accent', icon: 'info' }) }
                : undefined
            }
            onPress={() => apply(edit)}
          />
        );
      })}
      {options.length === 0 && <Remark>{whyNone()}</Remark>}
      {needsChain && <Chains workspace={workspace} chains={chains} />}
      {blocked.length > 0 && (
        <ActionButton
          kind="bare"
          icon={showsBlocked ? 'up' : 'down'}
          label={t(options.length > 0 ? 'timetable.whyNotOthers' : 'timetable.whyNot')}
          onPress={() => setShowsBlocked(!showsBlocked)}
        />
      )}
      {showsBlocked &&
        blocked.map((course) => (
          <ListRow
            key={course.requirementId}
            {...courseRow(t, words, data, course)}
            tone="muted"
            remark={{
              text: [...new Set(course.conflicts.map(words.refusal))].join(' · '),
              tone: 'danger',
              icon: 'close',
            }}
          />
        ))}
    </Sheet>
  );
};
