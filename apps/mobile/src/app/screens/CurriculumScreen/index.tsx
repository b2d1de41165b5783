import { groupTogether, type Requirement } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { attends, hasClass } from '../../../usecases/records/courses';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { LongList } from '../../components/LongList';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { LeaveScreen } from '../../navigation/LeaveScreen';
import { NEW_RECORD, type ScreenProps } from '../../navigation/routes';
import { ClassForm } from '../../records/ClassForm';
import { CourseRow } from '../../records/CourseRow';
import { findById } from '../../records/findById';
import { inOrderOf } from '../../records/inOrderOf';
import { LoadSummary } from '../../records/LoadSummary';
import { splitText } from '../../records/splits';
import { SyncNotice } from '../../records/SyncNotice';
import { useCourseSheet } from '../../records/useCourseSheet';
import { classLoad } from '../../records/workload';
import { useKeptForForm, useRecords, useSchoolData } from '../../stores';
import { MARGIN, TOUCH } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { useTranslation } from '../../translations/useTranslation';
import { CopySheet } from './CopySheet';

/** The top bar, the load and the main action. */
const BARS_HEIGHT = 170;

/** A course, or those that run together under their one count of hours. */
const CourseSet = ({ set, onOpen }: { set: Requirement[]; onOpen: (id: string) => void }): ReactElement => {
  const { t } = useTranslation();
  const borderColor = useTheme().line.focus;
  const first = set[0]!;
  const isGrouped = set.length > 1;
  const rows = [...set]
    .sort((a, b) => (a.group ?? '').localeCompare(b.group ?? ''))
    .map((course) => (
      <CourseRow
        key={course.id}
        course={course}
        within="class"
        isGrouped={isGrouped}
        onPress={() => onOpen(course.id)}
      />
    ));
  if (!isGrouped) return rows[0]!;
  return (
    <View role="group" aria-label={t('course.atOnce')}>
      <ListRow
        title={t('course.atOnce')}
        detail={first.longLessons?.length ? splitText(first) : undefined}
        value={t('common.hours', { count: first.weeklyHours })}
        valueTone="plain"
      />
      <View style={[styles.members, { borderColor }]}>{rows}</View>
    </View>
  );
};

export const CurriculumScreen = ({ route: { params } }: ScreenProps<'Curriculum'>): ReactElement => {
  const { t } = useTranslation();
  const { classId } = params;
  const data = useSchoolData();
  const allCourses = useRecords('requirement');
  const { openCourse, courseSheet } = useCourseSheet({ classId }, params.form);
  const [sheet, setSheet] = useState<'class' | 'copy'>();
  const schoolClass = useKeptForForm(findById(data.classes, classId), courseSheet?.key ?? sheet);
  if (!schoolClass) return <LeaveScreen />;

  const { hours, limit } = classLoad(data, classId);
  const courses = allCourses.filter((course) => attends(course, classId));
  const sets = groupTogether(inOrderOf(data.subjects, 'subjectId', courses));
  const canCopy = data.classes.length > 1 && data.requirements.some((course) => hasClass(course) && !course.isCommon);
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Page
      title={schoolClass.name}
      action={<IconButton icon="edit" label={t('records.class.edit')} onPress={() => setSheet('class')} />}
      footer={
        <>
          {canCopy && <ActionButton icon="copy" label={t('curriculum.copy')} onPress={() => setSheet('copy')} />}
          <ActionButton
            kind="main"
            icon="add"
            label={t('records.requirement.add')}
            onPress={() => openCourse(NEW_RECORD)}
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
        <LongList
          items={sets}
          takenHeight={BARS_HEIGHT + (canCopy ? TOUCH : 0)}
          keyOf={(set) => set[0]!.id}
          renderRow={(set) => <CourseSet set={set} onOpen={openCourse} />}
        />
      )}
      {courseSheet}
      {sheet === 'class' && <ClassForm record={schoolClass} onClose={closeSheet} />}
      {sheet === 'copy' && <CopySheet classId={classId} onClose={closeSheet} />}
    </Page>
  );
};

const styles = StyleSheet.create({ members: { marginLeft: MARGIN, borderLeftWidth: 2 } });
