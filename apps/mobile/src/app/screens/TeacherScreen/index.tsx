import { type Blocker, compileInSlices, precheck, type SchoolData, type Work } from '@school-timetable/timetable';
import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { teaches } from '../../../usecases/records/courses';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { LongList } from '../../components/LongList';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { Words } from '../../components/Words';
import { LeaveScreen } from '../../navigation/LeaveScreen';
import { NEW_RECORD, type ScreenProps } from '../../navigation/routes';
import { CourseRow } from '../../records/CourseRow';
import { findById } from '../../records/findById';
import { inOrderOf } from '../../records/inOrderOf';
import { LoadSummary } from '../../records/LoadSummary';
import { SyncNotice } from '../../records/SyncNotice';
import { TeacherForm } from '../../records/TeacherForm';
import { limitsLine } from '../../records/teacherLimits';
import { useCourseSheet } from '../../records/useCourseSheet';
import { teacherLoad } from '../../records/workload';
import { useKeptForForm, useSchoolData, useWork } from '../../stores';
import { MARGIN, TOUCH } from '../../styles/metrics';
import { useTranslation } from '../../translations/useTranslation';
import { useWording } from '../../translations/useWording';
import { Availability } from './Availability';
import { HandOverSheet } from './HandOverSheet';

/** All that lies above the courses, but for the grid's periods. */
const ABOVE_COURSES = 300;

function* findBlockers(data: SchoolData): Work<Blocker[]> {
  yield* compileInSlices(data);
  return precheck(data);
}

/** That the teacher's availability and daily limits leave too little room. The weekly maximum has its own meter. */
const Shortfalls = ({ id }: { id: string }): ReactElement[] => {
  const words = useWording();
  const data = useSchoolData();
  const find = useCallback(() => findBlockers(data), [data]);
  const blockers = useWork(find) ?? [];
  return blockers
    .filter((blocker) => 'teacherId' in blocker && blocker.teacherId === id && blocker.kind !== 'teacherOverMaximum')
    .map((blocker) => <Banner key={blocker.kind} tone="danger" message={words.blocker(blocker).text} />);
};

export const TeacherScreen = ({ route: { params } }: ScreenProps<'Teacher'>): ReactElement => {
  const { t } = useTranslation();
  const { id } = params;
  const data = useSchoolData();
  const { openCourse, courseSheet } = useCourseSheet({ teacherId: id });
  const [sheet, setSheet] = useState<'teacher' | 'handOver'>();
  const teacher = useKeptForForm(findById(data.teachers, id), courseSheet?.key ?? sheet);
  if (!teacher) return <LeaveScreen />;

  const { hours, limit } = teacherLoad(data, id);
  const taught = data.requirements.filter((course) => teaches(course, id));
  const courses = inOrderOf(data.subjects, 'subjectId', inOrderOf(data.classes, 'classId', taught));
  const edit = (): void => setSheet('teacher');
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Page title={teacher.name} action={<IconButton icon="edit" label={t('records.teacher.edit')} onPress={edit} />}>
      <LongList
        items={courses}
        keyOf={(course) => course.id}
        takenHeight={ABOVE_COURSES + data.school.periodsPerDay * TOUCH}
        renderRow={(course) => <CourseRow course={course} within="teacher" onPress={() => openCourse(course.id)} />}
        header={
          <>
            <SyncNotice type="teacher" id={id} />
            <LoadSummary
              label={t('teacher.planned')}
              figures={t('common.hoursOf', { hours, limit })}
              hours={hours}
              limit={limit}
              fault={hours > limit ? t('teacher.over', { count: hours - limit }) : undefined}
            />
            <ListRow
              title={t('teacher.maxWeeklyHours')}
              detail={limitsLine(t, teacher)}
              value={t('common.hours', { count: limit })}
              leadsOn
              onPress={edit}
            />

            <Availability teacher={teacher} week={data.school} />
            <Shortfalls id={id} />
            <SectionTitle>{t('teacher.courses')}</SectionTitle>
          </>
        }
        footer={
          <View style={styles.foot}>
            {courses.length === 0 && <Words tone="muted">{t('teacher.noCourses')}</Words>}
            <ActionButton icon="add" label={t('records.requirement.add')} onPress={() => openCourse(NEW_RECORD)} />
            {courses.length > 0 && (
              <ActionButton icon="swap" label={t('teacher.handOver')} onPress={() => setSheet('handOver')} />
            )}
          </View>
        }
      />

      {courseSheet}
      {sheet === 'teacher' && <TeacherForm record={teacher} onClose={closeSheet} />}
      {sheet === 'handOver' && <HandOverSheet teacher={teacher} courses={courses} onClose={closeSheet} />}
    </Page>
  );
};

const styles = StyleSheet.create({ foot: { padding: MARGIN, paddingTop: 12, gap: 8 } });
