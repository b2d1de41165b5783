import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { UnderlinedTabs } from '../../components/UnderlinedTabs';
import { NAMED_TYPES, type NamedType, NEW_RECORD, type ScreenProps } from '../../navigation/routes';
import { useLimitGuard } from '../../navigation/useLimitGuard';
import { ClassForm } from '../../records/ClassForm';
import { RoomForm } from '../../records/RoomForm';
import { SubjectForm } from '../../records/SubjectForm';
import { TeacherForm } from '../../records/TeacherForm';
import { useRecords } from '../../stores';
import { type ListControls, RecordList } from './RecordList';
import { ClassRow, RoomRow, SubjectRow, TeacherRow } from './RecordRows';

const Classes = (controls: ListControls): ReactElement => (
  <RecordList type="class" records={useRecords('class')} Row={ClassRow} Form={ClassForm} {...controls} />
);
const Teachers = (controls: ListControls): ReactElement => (
  <RecordList type="teacher" records={useRecords('teacher')} Row={TeacherRow} Form={TeacherForm} {...controls} />
);
const Subjects = (controls: ListControls): ReactElement => (
  <RecordList type="subject" records={useRecords('subject')} Row={SubjectRow} Form={SubjectForm} {...controls} />
);
const Rooms = (controls: ListControls): ReactElement => (
  <RecordList type="room" records={useRecords('room')} Row={RoomRow} Form={RoomForm} {...controls} />
);

const LISTS = { class: Classes, teacher: Teachers, subject: Subjects, room: Rooms } satisfies Record<
  NamedType,
  unknown
>;

export const RecordsScreen = ({ route, navigation }: ScreenProps<'Records'>): ReactElement => {
  const { t } = useTranslation();
  const type = route.params?.type ?? 'class';
  const List = LISTS[type];
  const guard = useLimitGuard(type);
  const setForm = (form: string | undefined): void => navigation.setParams({ form });
  const add = (): void => guard(() => setForm(NEW_RECORD));
  return (
    <Page
      title={t('sections.Records')}
      action={<IconButton icon="add" tone="accent" label={t(`records.${type}.add`)} onPress={add} />}
    >
      <UnderlinedTabs
        tabs={NAMED_TYPES.map((value) => ({ value, label: t(`records.${value}.all`) }))}
        value={type}
        onChange={(chosen) => navigation.setParams({ type: chosen })}
      />
      <List form={route.params?.form} setForm={setForm} onAdd={add} />
    </Page>
  );
};
