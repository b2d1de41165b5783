import type { ReactElement } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { useTranslation } from '../../../translations/useTranslation';
import { useEditor, useIsLocked, useLessons } from '../editorContext';

/** Shown while any lesson is pinned. It can be undone, so it does not ask. */
export const UnpinAll = (): ReactElement | null => {
  const { t } = useTranslation();
  const { unpinAll } = useEditor();
  const hasPins = useLessons().some(({ manual }) => manual);
  if (useIsLocked() || !hasPins) return null;
  return <ActionButton kind="bare" label={t('timetable.unpinAll')} onPress={unpinAll} />;
};
