import { daysInOrder } from '@school-timetable/timetable';

import { useIsWide } from '../../styles/useIsWide';
import { useEditorState } from './editorContext';

/** The one day of the whole school that a phone shows. Null on a wide screen, which shows them all. */
export const useShownDay = (): number | null => {
  const isWide = useIsWide();
  return useEditorState(({ day, data: { school } }) => {
    if (isWide) return null;
    return day !== null && school.days.includes(day) ? day : daysInOrder(school)[0]!;
  });
};
