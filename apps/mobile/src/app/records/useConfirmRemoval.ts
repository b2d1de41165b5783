import type { RecordType } from '@school-timetable/timetable';
import { isolateName } from '@school-timetable/wording';

import { choose } from '../components/confirm';
import { useServices } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { namesOf } from './detailLine';
import { findById } from './findById';
import { subjectsRelyingOn } from './roomTypes';

type ConfirmRemoval = (type: RecordType, id: string, name: string) => Promise<{ keepsCourses: boolean } | null>;

/** Gives a function that says what would go with a record, and resolves to null unless the user still wants it deleted. */
export const useConfirmRemoval = (): ConfirmRemoval => {
  const { t } = useTranslation();
  const { records, state } = useServices();
  return async (type, id, name) => {
    const { data } = state.getState().open!;
    const { deleted, keepable, reduced, lessons, lockedVersions } = records.previewRemoval(type, id);
    const course = type === 'requirement' ? findById(data.requirements, id) : undefined;
    const room = type === 'room' ? findById(data.rooms, id) : undefined;
    const stranded = room ? subjectsRelyingOn(room, data) : [];
    const consequences = [
      course?.isCommon && t('records.removesCommon'),
      !course?.isCommon && !!course?.sharedWith?.length && t('records.removesShared'),
      deleted > 0 && t('records.removesCourses', { count: deleted }),
      lessons > 0 && t('records.removesLessons', { count: lessons }),
      reduced > 0 && t(type === 'class' ? 'records.reducesClasses' : 'records.reducesTeachers', { count: reduced }),
      stranded.length > 0 && t('records.lastOfType', { roomType: room?.roomType, names: namesOf(stranded) }),
      lockedVersions.length > 0 &&
        t('records.usedByLocked', { count: lockedVersions.length, names: lockedVersions.map(isolateName).join(', ') }),
    ];
    const answer = await choose({
      title: t('records.deleteTitle', { name }),
      message: consequences.filter(Boolean).join(' '),
      action: t('common.delete'),
      alternative: keepable > 0 ? t('records.keepCourses', { count: keepable }) : undefined,
      destructive: true,
    });
    return answer && { keepsCourses: answer === 'alternative' };
  };
};
