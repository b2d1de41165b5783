import type { Requirement } from '@school-timetable/timetable';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '../../components/CheckRow';
import { RemarkLine } from '../../components/ListRow';
import type { Choice } from '../../components/PickerField';
import { FieldRow } from '../../forms/FieldRow';
import { FormNumber, FormPicker, FormText } from '../../forms/FormFields';
import { resolverFor } from '../../forms/resolverFor';
import { NEW_RECORD } from '../../navigation/routes';
import { findById } from '../../records/findById';
import { RecordSheet } from '../../records/RecordSheet';
import { roomsFor } from '../../records/roomTypes';
import type { RecordFormProps } from '../../records/useNamedForm';
import { workloadOf } from '../../records/workload';
import { useRecords, useSchoolData, useServices } from '../../stores';
import {
  blankCourse,
  type Course,
  courseSchema,
  readCourse,
  suggestionFor,
  type TypedCourse,
  typedCourse,
  writesOf,
} from './courseDraft';

const choicesOf = (records: readonly { id: string; name: string }[]): Choice[] =>
  records.map(({ id, name }) => ({ value: id, label: name }));

export const CourseForm = ({
  classId,
  record,
  onClose,
}: RecordFormProps<Requirement> & { classId: string }): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  const data = useSchoolData();
  const lists = { subject: useRecords('subject'), teacher: useRecords('teacher'), room: useRecords('room') };
  const form = useForm<TypedCourse, unknown, Course>({
    defaultValues: record ? typedCourse(data, record) : blankCourse(data, classId),
    resolver: resolverFor(courseSchema, readCourse),
  });
  const { control } = form;
  const [subjectId, teacherId, roomId, isCommon] = useWatch({
    control,
    name: ['subjectId', 'teacherId', 'roomId', 'isCommon'],
  });
  const subject = findById(lists.subject, subjectId);
  const teacher = findById(lists.teacher, teacherId);
  const fittingRooms = roomsFor(subject, lists.room);
  const misfit = fittingRooms.some(({ id }) => id === roomId) ? undefined : findById(lists.room, roomId);

  // The next course is suggested from the school as it is after the save, so this waits for the next render.
  const [addedCount, setAddedCount] = useState(0);
  const startBlank = useEffectEvent(() => {
    const blank = blankCourse(data, classId);
    form.reset(blank, { keepFieldsRef: true });
    if (blank.subjectId === NEW_RECORD) form.setFocus('subjectName');
  });
  useEffect(() => {
    if (addedCount > 0) startBlank();
  }, [addedCount]);

  const save = async (course: Course): Promise<string> => {
    const { newId } = records;
    const { writes, subjectName } = writesOf(course, { data, classId, id: record?.id ?? newId(), newId });
    await records.saveMany(writes);
    return subjectName;
  };
  const followSubject = (chosen: string): void => {
    const suggestion = record ? undefined : suggestionFor(data, chosen);
    for (const name of ['teacherId', 'weeklyHours'] as const) {
      if (suggestion && !form.getFieldState(name).isDirty) form.setValue(name, suggestion[name]);
    }
  };
  const pickOrName = (type: 'subject' | 'teacher', chosen: string, hint?: string): ReactElement => (
    <FieldRow>
      {lists[type].length > 0 && (
        <FormPicker
          control={control}
          name={`${type}Id`}
          label={t(`curriculum.${type}`)}
          hint={hint}
          onChange={type === 'subject' ? followSubject : undefined}
          choices={[
            ...(chosen === '' ? [{ value: '', label: t('curriculum.choose') }] : []),
            { value: NEW_RECORD, label: t('curriculum.new') },
            ...choicesOf(lists[type]),
          ]}
        />
      )}
      {chosen === NEW_RECORD && (
        <FormText
          control={control}
          name={`${type}Name`}
          label={t(`curriculum.${type}Name`)}
          autoFocus={type === 'subject'}
          autoCapitalize={type === 'teacher' ? 'words' : 'sentences'}
        />
      )}
    </FieldRow>
  );
  const teacherLoad =
    teacher &&
    t('curriculum.teacherLoad', {
      hours: workloadOf(data.requirements).ofTeacher(teacher.id),
      limit: teacher.maxWeeklyHours,
    });
  const roomType = subject?.requiresRoomType;

  return (
    <RecordSheet
      type="requirement"
      existing={
        record && { id: record.id, name: findById(lists.subject, record.subjectId)?.name ?? t('curriculum.deleted') }
      }
      startAnother={() => setAddedCount(addedCount + 1)}
      {...{ form, save, onClose }}
    >
      {(submit) => (
        <>
          {record?.classId && record.classId !== classId && (
            <RemarkLine
              tone="warning"
              text={t('curriculum.classDeleted', { name: findById(data.classes, classId)?.name })}
            />
          )}
          {pickOrName('subject', subjectId)}
          {pickOrName('teacher', teacherId, teacherLoad)}
          <FieldRow>
            <FormNumber
              control={control}
              name="weeklyHours"
              label={t('curriculum.weeklyHours')}
              onSubmitEditing={submit}
            />
            {lists.room.length > 0 && (
              <FormPicker
                control={control}
                name="roomId"
                label={t('curriculum.room')}
                hint={misfit && t('curriculum.wrongRoom', { roomType })}
                choices={[
                  { value: '', label: roomType ? t('curriculum.anyRoom', { roomType }) : t('curriculum.noRoom') },
                  ...choicesOf(misfit ? [misfit, ...fittingRooms] : fittingRooms),
                ]}
              />
            )}
          </FieldRow>
          <CheckRow
            label={t('curriculum.common')}
            hint={t('curriculum.commonHint')}
            checked={isCommon}
            onChange={(checked) => form.setValue('isCommon', checked, { shouldDirty: true })}
          />
        </>
      )}
    </RecordSheet>
  );
};
