import {
  cachedByIdentity,
  type HolderType,
  type Lesson,
  type SchoolData,
  type Trouble,
  troubleByView,
} from '@school-timetable/timetable';
import type { TFunction } from 'i18next';

import type { EditorState } from '../../../usecases/editor/editorState';
import { useTranslation } from '../../translations/useTranslation';
import { useEditorState } from './editorContext';

type Troubles = Map<string, Trouble>;

const known: (data: SchoolData) => (lessons: readonly Lesson[]) => Partial<Record<HolderType, Troubles>> =
  cachedByIdentity(() => cachedByIdentity(() => ({})));

const troublesIn = ({ data, version: { lessons }, type }: EditorState): Troubles =>
  (known(data)(lessons)[type] ??= troubleByView(data, lessons, type));

const wordTrouble = (t: TFunction, { conflicts = 0, emptySlots = 0 }: Partial<Trouble> = {}): string =>
  [
    conflicts > 0 && t('timetable.conflicts', { count: conflicts }),
    emptySlots > 0 && t('timetable.emptySlots', { count: emptySlots }),
  ]
    .filter(Boolean)
    .join(', ');

/** What is wrong in the week of a class, teacher or room of the type on screen, if anything. */
export const useTrouble = (id: string): string => {
  const { t } = useTranslation();
  return useEditorState((state) => wordTrouble(t, troublesIn(state).get(id)));
};

/** The same for any of them. It changes with every edit. */
export const useTroubles = (): ((id: string) => string) => {
  const { t } = useTranslation();
  const troubles = useEditorState(troublesIn);
  return (id) => wordTrouble(t, troubles.get(id));
};
