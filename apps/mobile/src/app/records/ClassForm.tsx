import { classSchema, type SchoolClass } from '@school-timetable/timetable';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../components/PickerField';
import { FieldRow } from '../forms/FieldRow';
import { FormNumber, FormText } from '../forms/FormFields';
import { readOptionalText, readWholeNumber } from '../forms/typedValues';
import { useRoutes } from '../navigation/routes';
import { useRecords, useSchoolData, useServices } from '../stores';
import { copyCurriculum } from './copyCurriculum';
import { RecordSheet } from './RecordSheet';
import { type RecordFormProps, useNamedForm } from './useNamedForm';
import { workloadOf } from './workload';

type Typed = { name: string; level: string; studentCount: string };

export const ClassForm = ({ record, onClose }: RecordFormProps<SchoolClass>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const { records } = useServices();
  const { requirements } = useSchoolData();
  const { hasCourses } = workloadOf(requirements);
  const models = useRecords('class').filter(({ id }) => !record && hasCourses(id));
  const [modelId, setModelId] = useState('');
  const sheet = useNamedForm<Typed, SchoolClass>({
    type: 'class',
    schema: classSchema,
    record,
    typed: { name: record?.name ?? '', level: record?.level ?? '', studentCount: String(record?.studentCount ?? '') },
    read: ({ name, level, studentCount }) => ({
      name,
      level: readOptionalText(level),
      studentCount: readWholeNumber(studentCount),
    }),
    typedAfter: ({ level }) => ({ name: '', level: level ?? '', studentCount: '' }),
  });
  const { control } = sheet.form;

  const save = async (saved: SchoolClass): Promise<string> => {
    const courses = copyCurriculum(requirements, { from: modelId, to: saved.id, newId: records.newId });
    await records.saveMany([{ type: 'class', record: saved }, ...courses]);
    return saved.name;
  };
  // In a school with no courses yet, they are the next thing to enter.
  const leadOn = ({ id }: SchoolClass): void => {
    if (!record && requirements.length === 0) navigation.navigate('Curriculum', { classId: id });
  };

  return (
    <RecordSheet {...sheet} save={save} onClose={onClose} onSaved={leadOn}>
      {(submit) => (
        <>
          <FormText
            control={control}
            name="name"
            label={t('records.name')}
            placeholder={t('records.class.example')}
            autoFocus={!record}
            onSubmitEditing={submit}
          />
          <FieldRow>
            <FormText control={control} name="level" label={t('records.level')} hint={t('records.optional')} />
            <FormNumber
              control={control}
              name="studentCount"
              label={t('records.students')}
              hint={t('records.optional')}
            />
          </FieldRow>
          {models.length > 0 && (
            <PickerField
              label={t('curriculum.title')}
              value={modelId}
              onChange={setModelId}
              choices={[
                { value: '', label: t('curriculum.startEmpty') },
                ...models.map(({ id, name }) => ({ value: id, label: t('curriculum.copyOf', { name }) })),
              ]}
            />
          )}
        </>
      )}
    </RecordSheet>
  );
};
