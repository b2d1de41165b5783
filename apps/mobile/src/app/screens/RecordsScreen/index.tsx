import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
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
import { useTranslation } from '../../translations/useTranslation';
import { AllTeachersSheet } from './AllTeachersSheet';
import { type ListControls, RecordList } from './RecordList';
import { ClassRow, RoomRow, SubjectRow, TeacherRow } from './RecordRows';

// A save or a search draws again only the rows that it changes.
const ROWS = { class: memo(ClassRow), teacher: memo(TeacherRow), subject: memo(SubjectRow), room: memo(RoomRow) };

const Classes = (controls: ListControls): ReactElement => (
  <RecordList type="class" records={useRecords('class')} Row={ROWS.class} Form={ClassForm} {...controls} />
);
const Teachers = (controls: ListControls): ReactElement => (
  <RecordList type="teacher" records={useRecords('teacher')} Row={ROWS.teacher} Form={TeacherForm} {...controls} />
);
const Subjects = (controls: ListControls): ReactElement => (
  <RecordList type="subject" records={useRecords('subject')} Row={ROWS.subject} Form={SubjectForm} {...controls} />
);
const Rooms = (controls: ListControls): ReactElement => (
  <RecordList type="room" records={useRecords('room')} Row={ROWS.room} Form={RoomForm} {...controls} />
);

const LISTS = { class: Classes, teacher: Teachers, subject: Subjects, room: Rooms } satisfies Record<
  NamedType,
  unknown
>;

export const RecordsScreen = ({ navigation, route: { params } }: ScreenProps<'Records'>): ReactElement => {
  const { t } = useTranslation();
  const [type, setType] = useState(params?.type ?? 'class');
  const [form, setForm] = useState(params?.form);
  const [isSettingAll, setIsSettingAll] = useState(false);
  const hasTeachers = useRecords('teacher').length > 1;
  const List = LISTS[type];
  const guard = useLimitGuard(type);
  const add = (): void => guard(() => setForm(NEW_RECORD));
  return (
    <Page
      title={t('sections.Records')}
      action={<IconButton icon="add" tone="accent" label={t(`records.${type}.add`)} onPress={add} />}
      footer={
        <View style={styles.tools}>
          <ActionButton kind="bare" label={t('allocation.short')} onPress={() => navigation.navigate('Allocation')} />
          <ActionButton kind="bare" label={t('importing.short')} onPress={() => navigation.navigate('Import')} />
          {type === 'teacher' && hasTeachers && (
            <ActionButton kind="bare" label={t('teacher.setForAll')} onPress={() => setIsSettingAll(true)} />
          )}
        </View>
      }
    >
      <UnderlinedTabs
        tabs={NAMED_TYPES.map((value) => ({ value, label: t(`records.${value}.all`) }))}
        value={type}
        onChange={setType}
      />
      <List form={form} setForm={setForm} onAdd={add} />
      {isSettingAll && <AllTeachersSheet onClose={() => setIsSettingAll(false)} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -8,
    marginHorizontal: -12,
  },
});
