import { type HolderType, LIST_OF } from '@school-timetable/timetable';
import { type ReactElement, useDeferredValue } from 'react';

import { ListRow } from '../../components/ListRow';
import { SearchList } from '../../components/SearchList';
import { useData, useEditor, useEditorState } from './editorContext';
import { useTrouble } from './useTroubles';

type Named = { id: string; name: string; shortCode?: string };

const searchTextOf = ({ name, shortCode = '' }: Named): string => `${name} ${shortCode}`;

const RecordRow = ({ type, id, name }: Named & { type: HolderType }): ReactElement => {
  const { show } = useEditor();
  const isShown = useEditorState(({ view }) => view?.id === id);
  const trouble = useTrouble(id);
  const onPress = (): void => show({ type, id });
  return <ListRow title={name} value={trouble} valueTone="danger" selected={isShown} onPress={onPress} />;
};

/** The classes, teachers or rooms, each with what is wrong in its week. */
export const RecordList = (): ReactElement => {
  // Beside a week, it follows once that is drawn.
  const type = useDeferredValue(useEditorState((state) => state.type));
  const records: readonly Named[] = useData()[LIST_OF[type]];
  return (
    <SearchList
      key={type}
      items={records}
      textOf={searchTextOf}
      renderRow={({ id, name }) => <RecordRow type={type} id={id} name={name} />}
    />
  );
};
