import { troubleByView } from '@school-timetable/timetable';
import { useTranslation } from 'react-i18next';

import { useData, useEditorState, useLessons } from './editorContext';

/** Gives a function that says what is wrong in the week of a class, teacher or room of the type on screen, if anything. */
export const useTroubles = (): ((id: string) => string) => {
  const { t } = useTranslation();
  const type = useEditorState((state) => state.type);
  const troubles = troubleByView(useData(), useLessons(), type);
  return (id) => {
    const { conflicts = 0, emptySlots = 0 } = troubles.get(id) ?? {};
    return [
      conflicts > 0 && t('timetable.conflicts', { count: conflicts }),
      emptySlots > 0 && t('timetable.emptySlots', { count: emptySlots }),
    ]
      .filter(Boolean)
      .join(', ');
  };
};
