import type { Room, SchoolClass, SchoolData, Subject, Teacher } from '@school-timetable/timetable';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useRoutes } from '../../navigation/routes';
import { detailLine } from '../../records/detailLine';
import { roomsFor } from '../../records/roomTypes';
import { SyncedRow } from '../../records/SyncedRow';
import { limitsLine } from '../../records/teacherLimits';
import { classLoad, subjectHours, teacherLoad } from '../../records/workload';
import { useRecords } from '../../stores';
import { useAppState } from '../../stores/useAppState';
import { useTranslation } from '../../translations/useTranslation';

export type RowProps<Shape> = { record: Shape; onEdit: (id: string) => void };

/** One number from the school, so that a row sits out the changes that leave it as it is. */
const useSchoolValue = (select: (data: SchoolData) => number): number =>
  useAppState(({ open }) => (open ? select(open.data) : 0));

const EditButton = ({ record, onEdit }: RowProps<{ id: string; name: string }>): ReactElement => {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="edit"
      tone="muted"
      label={t('records.edit', { name: record.name })}
      onPress={() => onEdit(record.id)}
    />
  );
};

export const ClassRow = ({ record, onEdit }: RowProps<SchoolClass>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const { id, name, level, studentCount } = record;
  const hours = useSchoolValue((data) => classLoad(data, id).hours);
  const limit = useSchoolValue((data) => classLoad(data, id).limit);
  return (
    <SyncedRow
      type="class"
      id={id}
      title={name}
      detail={detailLine(
        hours === 0 ? t('curriculum.empty') : t('common.hoursOf', { hours, limit }),
        level,
        studentCount !== null && t('records.studentCount', { count: studentCount }),
      )}
      remark={hours > limit ? { tone: 'danger', text: t('curriculum.over', { count: hours - limit }) } : undefined}
      onPress={() => navigation.navigate('Curriculum', { classId: id })}
      accessory={<EditButton record={record} onEdit={onEdit} />}
    />
  );
};

export const TeacherRow = ({ record, onEdit }: RowProps<Teacher>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const { id, name, shortCode, maxWeeklyHours: limit } = record;
  const hours = useSchoolValue((data) => teacherLoad(data, id).hours);
  return (
    <SyncedRow
      type="teacher"
      id={id}
      title={name}
      detail={detailLine(t('common.hoursOf', { hours, limit }), shortCode, limitsLine(t, record))}
      remark={hours > limit ? { tone: 'danger', text: t('teacher.over', { count: hours - limit }) } : undefined}
      onPress={() => navigation.navigate('Teacher', { id })}
      accessory={<EditButton record={record} onEdit={onEdit} />}
    />
  );
};

export const SubjectRow = ({ record, onEdit }: RowProps<Subject>): ReactElement => {
  const { t } = useTranslation();
  const rooms = useRecords('room');
  const { id, name, color, requiresRoomType: roomType } = record;
  const hours = useSchoolValue((data) => subjectHours(data, id));
  const lacksRoom = !!roomType && roomsFor(record, rooms).length === 0;
  return (
    <SyncedRow
      type="subject"
      id={id}
      title={name}
      color={color}
      detail={detailLine(t('records.hoursAWeek', { count: hours }), roomType)}
      remark={lacksRoom ? { tone: 'warning', text: t('records.noRoomOfType', { roomType }) } : undefined}
      onPress={() => onEdit(id)}
    />
  );
};

export const RoomRow = ({ record: { id, name, roomType, capacity }, onEdit }: RowProps<Room>): ReactElement => {
  const { t } = useTranslation();
  const detail = detailLine(roomType, capacity !== null && t('records.seatCount', { count: capacity }));
  return <SyncedRow type="room" id={id} title={name} detail={detail} onPress={() => onEdit(id)} />;
};
