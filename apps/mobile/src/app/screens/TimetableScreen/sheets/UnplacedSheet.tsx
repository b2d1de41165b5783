import { type Waiting, waitingIn } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { SearchList } from '../../../components/SearchList';
import { useTranslation } from '../../../translations/useTranslation';
import { useData, useEditor, useEditorState, useIsLocked, useLessons, useWords } from '../editorContext';
import { courseRow, keyOfWaiting } from './courseRow';
import { EditorSheet } from './EditorSheet';
import { Remark } from './Remark';

/** A longer list gets a search field. */
const SHORT_LIST = 8;

/** The lessons still to place, with those of the week on screen first. */
export const UnplacedSheet = (): ReactElement => {
  const { t } = useTranslation();
  const { pickUnplaced } = useEditor();
  const data = useData();
  const lessons = useLessons();
  const words = useWords();
  const isLocked = useIsLocked();
  const view = useEditorState((state) => state.view);
  const all = [...(view ? waitingIn(data, lessons, view) : []), ...waitingIn(data, lessons)];
  const entries = [...new Map(all.map((waiting) => [keyOfWaiting(waiting), waiting]))].map(([id, waiting]) => ({
    id,
    ...waiting,
  }));

  const textOf = (entry: Waiting): string => {
    const { title, detail } = courseRow(t, words, data, entry);
    return `${title} ${detail}`;
  };
  const row = (entry: Waiting): ReactElement => (
    <ListRow
      key={keyOfWaiting(entry)}
      {...courseRow(t, words, data, entry)}
      onPress={isLocked ? undefined : () => pickUnplaced(entry)}
    />
  );
  const isShort = entries.length <= SHORT_LIST;
  return (
    <EditorSheet title={t('report.unplaced')} layout={isShort ? 'rows' : 'tall'}>
      <Remark>{isLocked ? words.notApplied('locked') : t('timetable.chooseUnplaced')}</Remark>
      {isShort ? entries.map(row) : <SearchList items={entries} textOf={textOf} renderRow={row} />}
    </EditorSheet>
  );
};
