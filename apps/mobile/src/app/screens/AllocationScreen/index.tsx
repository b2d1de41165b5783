import { type ReactElement, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { NothingYet } from '../../components/NothingYet';
import { Page } from '../../components/Page';
import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { NEW_RECORD, type ScreenProps } from '../../navigation/routes';
import { CourseRow } from '../../records/CourseRow';
import { findById } from '../../records/findById';
import { useCourseSheet } from '../../records/useCourseSheet';
import { useSchoolData, useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { coursesInRow } from './allocation';
import { AllocationTable } from './AllocationTable';

export const AllocationScreen = ({ route: { params } }: ScreenProps<'Allocation'>): ReactElement => {
  const { t } = useTranslation();
  const { state } = useServices();
  const data = useSchoolData();
  const { openCourse, courseSheet } = useCourseSheet({}, params?.form);
  const [crowded, setCrowded] = useState<{ classId: string; subjectId: string }>();

  // It reads the store itself, so that the cells keep their handler through a save.
  const openCell = (classId: string, subjectId: string): void => {
    const [course, ...more] = coursesInRow(state.getState().open!.data, classId).get(subjectId) ?? [];
    if (more.length > 0) setCrowded({ classId, subjectId });
    else openCourse(course?.id ?? NEW_RECORD, { classId, subjectId });
  };
  const add = (): void => openCourse(NEW_RECORD);
  const isEmpty = data.subjects.length === 0 || (data.classes.length === 0 && data.requirements.length === 0);
  const hasJoint = data.requirements.some(({ togetherId }) => togetherId);

  return (
    <Page
      title={t('allocation.title')}
      fullWidth
      action={<IconButton icon="add" tone="accent" label={t('records.requirement.add')} onPress={add} />}
      footer={
        !isEmpty && (
          <Words size="hint" tone="muted">
            {hasJoint ? `${t('allocation.key')} ${t('allocation.jointKey')}` : t('allocation.key')}
          </Words>
        )
      }
    >
      {isEmpty ? (
        <NothingYet icon="timetable" title={t('curriculum.empty')} hint={t('curriculum.emptyHint')}>
          <ActionButton kind="main" label={t('records.requirement.add')} onPress={add} />
        </NothingYet>
      ) : (
        <AllocationTable data={data} onPress={openCell} />
      )}
      {crowded && (
        <Sheet
          title={findById(data.subjects, crowded.subjectId)?.name ?? ''}
          layout="rows"
          onClose={() => setCrowded(undefined)}
        >
          {coursesInRow(data, crowded.classId)
            .get(crowded.subjectId)
            ?.map((course) => (
              <CourseRow
                key={course.id}
                course={course}
                onPress={() => {
                  setCrowded(undefined);
                  openCourse(course.id, crowded);
                }}
              />
            ))}
        </Sheet>
      )}
      {courseSheet}
    </Page>
  );
};
