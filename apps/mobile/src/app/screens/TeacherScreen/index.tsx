import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { Words } from '../../components/Words';
import { LeaveScreen } from '../../navigation/LeaveScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { findById } from '../../records/findById';
import { inOrderOf } from '../../records/inOrderOf';
import { LoadSummary } from '../../records/LoadSummary';
import { SyncNotice } from '../../records/SyncNotice';
import { TeacherForm } from '../../records/TeacherForm';
import { workloadOf } from '../../records/workload';
import { useKeptForForm, useSchoolData } from '../../stores';
import { MARGIN } from '../../styles/metrics';
import { Availability } from './Availability';

export const TeacherScreen = ({ route }: ScreenProps<'Teacher'>): ReactElement => {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { school, classes, teachers, subjects, requirements } = useSchoolData();
  const [isEditing, setIsEditing] = useState(false);
  const teacher = useKeptForForm(findById(teachers, route.params.id), isEditing);
  if (!teacher) return <LeaveScreen />;

  const { id, name, maxWeeklyHours: limit } = teacher;
  const hours = workloadOf(requirements).ofTeacher(id);
  const taught = requirements.filter(({ teacherId }) => teacherId === id);
  const courses = inOrderOf(subjects, 'subjectId', inOrderOf(classes, 'classId', taught));
  const edit = (): void => setIsEditing(true);
  return (
    <Page title={name} scrolls action={<IconButton icon="edit" label={t('records.teacher.edit')} onPress={edit} />}>
      <SyncNotice type="teacher" id={id} />
      <LoadSummary
        label={t('teacher.planned')}
        figures={t('common.hoursOf', { hours, limit })}
        hours={hours}
        limit={limit}
        fault={hours > limit ? t('teacher.over', { count: hours - limit }) : undefined}
      />
      <ListRow title={t('teacher.maximum')} value={t('common.hours', { count: limit })} leadsOn onPress={edit} />
      <Availability teacher={teacher} week={school} plannedHours={hours} />
      <SectionTitle>{t('teacher.courses')}</SectionTitle>
      {courses.map((course) => {
        const subject = findById(subjects, course.subjectId)!;
        return (
          <ListRow
            key={course.id}
            color={subject.color}
            title={subject.name}
            detail={findById(classes, course.classId)?.name ?? t('curriculum.allClasses')}
            value={t('common.hours', { count: course.weeklyHours })}
            onPress={() => openRecord({ type: 'requirement', id: course.id })}
          />
        );
      })}
      {courses.length === 0 && (
        <Words tone="muted" style={styles.none}>
          {t('teacher.noCourses')}
        </Words>
      )}
      {isEditing && <TeacherForm record={teacher} onClose={() => setIsEditing(false)} />}
    </Page>
  );
};

const styles = StyleSheet.create({ none: { paddingHorizontal: MARGIN } });
