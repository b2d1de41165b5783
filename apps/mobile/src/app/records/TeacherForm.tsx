import { defaultMaximum, shortCodeFor, type Teacher, teacherSchema } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../forms/FieldRow';
import { FormNumber, FormText } from '../forms/FormFields';
import { readWholeNumber } from '../forms/typedValues';
import { useSchoolData } from '../stores';
import { RecordSheet } from './RecordSheet';
import { type RecordFormProps, useNamedForm } from './useNamedForm';

type Typed = { name: string; shortCode: string; maxWeeklyHours: string };

export const TeacherForm = ({ record, onClose }: RecordFormProps<Teacher>): ReactElement => {
  const { t } = useTranslation();
  const { school, teachers } = useSchoolData();
  const codeFor = (name: string): string =>
    shortCodeFor(
      name,
      teachers.filter(({ id }) => id !== record?.id),
    );
  const sheet = useNamedForm<Typed, Teacher>({
    type: 'teacher',
    schema: teacherSchema,
    record,
    typed: {
      name: record?.name ?? '',
      shortCode: record?.shortCode ?? '',
      maxWeeklyHours: String(record?.maxWeeklyHours ?? defaultMaximum(school)),
    },
    read: ({ name, shortCode, maxWeeklyHours }) => ({
      name,
      // With no name either, only the name is at fault.
      shortCode: shortCode.trim() || codeFor(name) || '?',
      maxWeeklyHours: readWholeNumber(maxWeeklyHours, 'hours'),
      unavailable: record?.unavailable,
    }),
    typedAfter: ({ maxWeeklyHours }) => ({ name: '', shortCode: '', maxWeeklyHours: String(maxWeeklyHours) }),
  });
  const { control } = sheet.form;
  const suggestedCode = codeFor(useWatch({ control, name: 'name' }));

  return (
    <RecordSheet {...sheet} onClose={onClose}>
      {(submit) => (
        <>
          <FormText
            control={control}
            name="name"
            label={t('records.name')}
            autoCapitalize="words"
            autoFocus={!record}
            onSubmitEditing={submit}
          />
          <FieldRow>
            <FormText
              control={control}
              name="shortCode"
              label={t('records.shortCode')}
              hint={t('records.shortCodeHint')}
              placeholder={suggestedCode}
              autoCapitalize="characters"
            />
            <FormNumber
              control={control}
              name="maxWeeklyHours"
              label={t('records.maxWeeklyHours')}
              hint={t('records.aWeek')}
              onSubmitEditing={submit}
            />
          </FieldRow>
        </>
      )}
    </RecordSheet>
  );
};
