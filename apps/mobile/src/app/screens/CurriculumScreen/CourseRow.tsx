import type { Requirement } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Remark } from '../../components/ListRow';
import { detailLine } from '../../records/detailLine';
import { findById } from '../../records/findById';
import { roomsFor } from '../../records/roomTypes';
import { SyncedRow } from '../../records/SyncedRow';
import { workloadOf } from '../../records/workload';
import { useSchoolData } from '../../stores';

export const CourseRow = ({ course, onPress }: { course: Requirement; onPress: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { subjects, teachers, rooms, requirements } = useSchoolData();
  const subject = findById(subjects, course.subjectId);
  const teacher = findById(teachers, course.teacherId);
  const room = findById(rooms, course.roomId);

  const fault = (): string | undefined => {
    const roomType = subject?.requiresRoomType;
    if (roomType && roomsFor(subject, room ? [room] : rooms).length === 0) {
      return t(room ? 'curriculum.wrongRoom' : 'records.noRoomOfType', { roomType });
    }
    const excess = teacher ? workloadOf(requirements).ofTeacher(teacher.id) - teacher.maxWeeklyHours : 0;
    return excess > 0 ? t('curriculum.teacherOver', { count: excess }) : undefined;
  };
  const text = fault();
  const remark: Remark | undefined = text ? { tone: 'warning', text } : undefined;
  const details = [course.isCommon && t('curriculum.common'), teacher?.name ?? t('curriculum.deleted'), room?.name];
  return (
    <SyncedRow
      type="requirement"
      id={course.id}
      color={subject?.color}
      title={subject?.name ?? t('curriculum.deleted')}
      detail={detailLine(...details)}
      remark={remark}
      value={t('common.hours', { count: course.weeklyHours })}
      valueTone="plain"
      onPress={onPress}
    />
  );
};
