import type { RecordType } from '@school-timetable/timetable';
import { isolateName } from '@school-timetable/wording';
import { useTranslation } from 'react-i18next';

import { confirm } from '../components/confirm';
import { useRecords, useServices } from '../stores';
import { findById } from './findById';

/** Gives a function that says what would go with a record, and resolves to whether the user still wants it deleted. */
export const useConfirmRemoval = (): ((type: RecordType, id: string, name: string) => Promise<boolean>) => {
  const { t } = useTranslation();
  const { records } = useServices();
  const courses = useRecords('requirement');
  return (type, id, name) => {
    const { requirements, lessons, lockedVersions } = records.previewRemoval(type, id);
    const consequences = [
      type === 'requirement' && findById(courses, id)?.isCommon && t('records.removesCommon'),
      requirements > 0 && t('records.removesCourses', { count: requirements }),
      lessons > 0 && t('records.removesLessons', { count: lessons }),
      lockedVersions.length > 0 &&
        t('records.usedByLocked', { count: lockedVersions.length, names: lockedVersions.map(isolateName).join(', ') }),
    ];
    return confirm({
      title: t('records.deleteTitle', { name }),
      message: consequences.filter(Boolean).join(' '),
      action: t('common.delete'),
      destructive: true,
    });
  };
};
