import { classIdsOf, type Requirement, teacherIdsOf } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { useSchoolData } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { classesText, setText, teachersText } from './courseTexts';
import { detailLine } from './detailLine';
import { findById } from './findById';
import { roomsFor } from './roomTypes';
import { splitText } from './splits';
import { SyncedRow } from './SyncedRow';
import { teacherLoad } from './workload';

type Props = {
  course: Requirement;
  /** Whose list it stands in. A lone class or teacher then goes without saying. */
  within?: 'class' | 'teacher';
  /** Its hours stand above it, with those that it runs together with. */
  isGrouped?: boolean;
  onPress: () => void;
};

export const CourseRow = ({ course, within, isGrouped, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const data = useSchoolData();
  const subject = findById(data.subjects, course.subjectId);
  const room = findById(data.rooms, course.roomId);
  const teacherIds = teacherIdsOf(course);

  const findFault = (): string | undefined => {
    const roomType = subject?.requiresRoomType;
    if (roomType && roomsFor(subject, room ? [room] : data.rooms).length === 0) {
      return t(room ? 'curriculum.wrongRoom' : 'records.noRoomOfType', { roomType });
    }
    const loads = within === 'teacher' ? [] : teacherIds.map((id) => teacherLoad(data, id));
    const excess = Math.max(0, ...loads.map(({ hours, limit }) => hours - limit));
    return excess > 0 ? t('curriculum.teacherOver', { count: excess }) : undefined;
  };
  const fault = findFault();
  const classes = course.isCommon && within === 'class' ? t('curriculum.common') : classesText(t, data, course);
  return (
    <SyncedRow
      type="requirement"
      id={course.id}
      color={subject?.color}
      title={setText(t, data, [course])}
      detail={detailLine(
        (within !== 'class' || classIdsOf(course, []).length !== 1) && classes,
        (within !== 'teacher' || teacherIds.length > 1) && teachersText(t, data, course),
        room?.name,
        !isGrouped && !!course.longLessons?.length && splitText(course),
        !!course.fixed?.length && t('course.setTimeCount', { count: course.fixed.length }),
      )}
      remark={fault ? { tone: 'warning', text: fault } : undefined}
      value={isGrouped ? undefined : t('common.hours', { count: course.weeklyHours })}
      valueTone="plain"
      onPress={onPress}
    />
  );
};
