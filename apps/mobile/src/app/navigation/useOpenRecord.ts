import type { RecordRef } from '@school-timetable/timetable';

import { findById } from '../records/findById';
import { useRecords } from '../stores';
import { useRoutes } from './routes';

/** Gives a function that leads to the place where a record can be put right. */
export const useOpenRecord = (): ((record: RecordRef) => void) => {
  const navigation = useRoutes();
  const classes = useRecords('class');
  const requirements = useRecords('requirement');
  return ({ type, id }) => {
    if (type === 'teacher') return navigation.navigate('Teacher', { id });
    if (type === 'class') return navigation.navigate('Curriculum', { classId: id });
    if (type !== 'requirement') return navigation.navigate('Records', { type, form: id });
    // A common course opens in the first class's curriculum, as does one whose class was deleted.
    const classId = (findById(classes, findById(requirements, id)?.classId ?? null) ?? classes[0])?.id;
    if (classId) navigation.navigate('Curriculum', { classId, form: id });
    else navigation.navigate('Records', { type: 'class' });
  };
};
