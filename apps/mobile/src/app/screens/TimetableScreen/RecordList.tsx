import { LIST_OF } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { SearchList } from '../../components/SearchList';
import { useEditor, useEditorState } from './editorContext';
import { useTroubles } from './useTroubles';

type Named = { id: string; name: string; shortCode?: string };

const searchTextOf = ({ name, shortCode = '' }: Named): string => `${name} ${shortCode}`;

const RecordRow = ({ id, name, trouble }: Named & { trouble: string }): ReactElement => {
  const { show, store } = useEditor();
  const isShown = useEditorState(({ view }) => view?.id === id);
  const onPress = (): void => show({ type: store.getState().type, id });
  return <ListRow title={name} value={trouble} valueTone="danger" selected={isShown} onPress={onPress} />;
};

/** The classes, teachers or rooms, each with what is wrong in its week. */
export const RecordList = (): ReactElement => {
  const type = useEditorState((state) => state.type);
  const records: readonly Named[] = useEditorState(({ data }) => data[LIST_OF[type]]);
  const troubleOf = useTroubles();
  return (
    <SearchList
      key={type}
      items={records}
      textOf={searchTextOf}
      renderRow={({ id, name }) => <RecordRow id={id} name={name} trouble={troubleOf(id)} />}
    />
  );
};
