import { usableCells } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { LeaveScreen } from '../../navigation/LeaveScreen';
import { NEW_RECORD, type ScreenProps } from '../../navigation/routes';
import { ClassForm } from '../../records/ClassForm';
import { findById } from '../../records/findById';
import { inOrderOf } from '../../records/inOrderOf';
import { LoadSummary } from '../../records/LoadSummary';
import { SyncNotice } from '../../records/SyncNotice';
import { workloadOf } from '../../records/workload';
import { useKeptForForm, useRecords, useSchoolData } from '../../stores';
import { CopySheet } from './CopySheet';
import { CourseForm } from './CourseForm';
import { CourseRow } from './CourseRow';

export const CurriculumScreen = ({ route: { params } }: ScreenProps<'Curriculum'>): ReactElement => {
  const { t } = useTranslation();
  const { classId } = params;
  const [form, setForm] = useState(params.form);
  const { school, subjects, requirements } = useSchoolData();
  const classes = useRecords('class');
  const allCourses = useRecords('requirement');
  const [sheet, setSheet] = useState<'class' | 'copy'>();
  const schoolClass = useKeptForForm(findById(classes, classId), form ?? sheet);
  const edited = useKeptForForm(findById(allCourses, form ?? null), form);
  if (!schoolClass) return <LeaveScreen />;

  const { ofClass, hasCourses } = workloadOf(requirements);
  const hours = ofClass(classId);
  const limit = usableCells(school).length;
  const courses = inOrderOf(
    subjects,
    'subjectId',
    allCourses.filter((course) => course.isCommon || course.classId === classId),
  );
  const models = hasCourses(classId) ? [] : classes.filter(({ id }) => hasCourses(id));
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Page
      title={schoolClass.name}
      action={<IconButton icon="edit" label={t('records.class.edit')} onPress={() => setSheet('class')} />}
      footer={
        <>
          {models.length > 0 && (
            <ActionButton icon="copy" label={t('curriculum.copyFrom')} onPress={() => setSheet('copy')} />
          )}
          <ActionButton
            kind="main"
            icon="add"
            label={t('records.requirement.add')}
            onPress={() => setForm(NEW_RECORD)}
          />
        </>
      }
    >
      <SyncNotice type="class" id={classId} />
      <LoadSummary
        label={t('curriculum.title')}
        figures={t('common.hoursOf', { hours, limit })}
        hours={hours}
        limit={limit}
        fault={hours > limit ? t('curriculum.over', { count: hours - limit }) : undefined}
      />
      {courses.length === 0 ? (
        <NothingYet icon="subject" title={t('curriculum.empty')} hint={t('curriculum.emptyHint')} />
      ) : (
        <FlatList
          data={courses}
          initialNumToRender={14}
          renderItem={({ item }) => <CourseRow course={item} onPress={() => setForm(item.id)} />}
        />
      )}
      {(edited || form === NEW_RECORD) && (
        <CourseForm key={form} classId={classId} record={edited} onClose={() => setForm(undefined)} />
      )}
      {sheet === 'class' && <ClassForm record={schoolClass} onClose={closeSheet} />}
      {sheet === 'copy' && <CopySheet classId={classId} models={models} onClose={closeSheet} />}
    </Page>
  );
};
