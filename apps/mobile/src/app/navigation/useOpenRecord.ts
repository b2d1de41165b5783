import type { RecordRef } from '@school-timetable/timetable';

import { findById } from '../records/findById';
import { useServices } from '../stores';
import { useRoutes } from './routes';

/** Gives a function that leads to the place where a record can be put right. */
export const useOpenRecord = (): ((record: RecordRef) => void) => {
  const navigation = useRoutes();
  const { state } = useServices();
  return ({ type, id }) => {
    if (type === 'teacher') return navigation.navigate('Teacher', { id });
    if (type === 'class') return navigation.navigate('Curriculum', { classId: id });
    if (type !== 'requirement') return navigation.navigate('Records', { type, form: id });
    const { records } = state.getState().open!;
    const classId = findById(records.class, findById(records.requirement, id)?.classId ?? null)?.id;
    // A course that is common, or has no class, belongs in no class's curriculum more than in another's.
    if (classId) navigation.navigate('Curriculum', { classId, form: id });
    else navigation.navigate('Allocation', { form: id });
  };
};
