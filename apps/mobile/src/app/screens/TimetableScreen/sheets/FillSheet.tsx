import { type Cell, fillList, findChains, type View, weekView } from '@school-timetable/timetable';
import { type ReactElement, useCallback, useState } from 'react';

import { isSameCell } from '../../../../usecases/editor/hand';
import { ActionButton } from '../../../components/ActionButton';
import { ListRow } from '../../../components/ListRow';
import { useWork } from '../../../stores';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useEditor, useLessons, useWords } from '../editorContext';
import { Chains } from './Chains';
import { courseRow, keyOfWaiting } from './courseRow';
import { EditorSheet } from './EditorSheet';
import { Remark } from './Remark';

/** The lessons that can go in a free cell, best first; or, when there is none, the ways to make room. */
export const FillSheet = ({ view, cell }: { view: View; cell: Cell }): ReactElement => {
  const { t } = useTranslation();
  const { apply } = useEditor();
  const data = useData();
  const lessons = useLessons();
  const words = useWords();
  const [showsBlocked, setShowsBlocked] = useState(false);
  const { options, blocked } = fillList(data, lessons, view, cell);

  const shown = weekView(data, lessons, view)
    .days.flat()
    .find((each) => isSameCell(each, cell));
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
    <EditorSheet title={words.cell(cell)}>
      {options.map(({ lesson, edit, ...waiting }) => {
        const text = words.effect(edit);
        const isCostly = edit.effect.gapsOpened > 0 || edit.effect.roomTooSmall;
        return (
          <ListRow
            key={keyOfWaiting(waiting)}
            {...courseRow(t, words, data, { ...waiting, roomId: lesson.roomId })}
            remark={text ? { text, ...(isCostly ? { tone: 'warning' } : { tone: 'accent', icon: 'info' }) } : undefined}
            onPress={() => apply(edit)}
          />
        );
      })}
      {options.length === 0 && <Remark>{whyNone()}</Remark>}
      {needsChain && <Chains chains={chains} />}
      {blocked.length > 0 && (
        <ActionButton
          kind="bare"
          icon={showsBlocked ? 'up' : 'down'}
          label={t(options.length > 0 ? 'timetable.whyNotOthers' : 'timetable.whyNot')}
          onPress={() => setShowsBlocked(!showsBlocked)}
        />
      )}
      {showsBlocked &&
        blocked.map((waiting) => (
          <ListRow
            key={keyOfWaiting(waiting)}
            {...courseRow(t, words, data, waiting)}
            tone="muted"
            remark={{
              text: [...new Set(waiting.conflicts.map(words.refusal))].join(' · '),
              tone: 'danger',
              icon: 'close',
            }}
          />
        ))}
    </EditorSheet>
  );
};
