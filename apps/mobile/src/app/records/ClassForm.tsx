import { type Cell, classSchema, type SchoolClass } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { copyCurriculum, coursesToCopy } from '../../usecases/records/copyCurriculum';
import { FieldRow } from '../forms/FieldRow';
import { Fold } from '../forms/Fold';
import { FormCheck, FormNumber, FormPicker, FormText } from '../forms/FormFields';
import { readOptionalText, readWholeNumber } from '../forms/typedValues';
import { useRoutes } from '../navigation/routes';
import { useSchoolData, useServices } from '../stores';
import { AvailabilityFold } from './AvailabilityGrid';
import { detailLine } from './detailLine';
import { hasNameFault, startNaming, successorIds, type Successors, successorsOf } from './naming';
import { type RecordFormProps, RecordSheet, type Saved } from './RecordSheet';
import { SuccessorFields, teachersOf } from './SuccessorFields';
import { useNamedForm } from './useNamedForm';
import { classesToCopy } from './workload';

type Typed = Record<'name' | 'level' | 'studentCount' | 'modelId', string> & {
  gapsAllowed: boolean;
  unavailable: Cell[];
  successors: Successors;
};

const typedOf = (record?: SchoolClass): Typed => ({
  name: record?.name ?? '',
  level: record?.level ?? '',
  studentCount: String(record?.studentCount ?? ''),
  gapsAllowed: record?.gapsAllowed ?? false,
  unavailable: record?.unavailable ?? [],
  modelId: '',
  successors: {},
});

export const ClassForm = ({ record, ...handlers }: RecordFormProps<SchoolClass>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const { records } = useServices();
  const data = useSchoolData();
  const models = record ? [] : classesToCopy(data);
  const copiedFrom = (modelId: string) => (modelId ? coursesToCopy(data.requirements, modelId) : []);
  const successorsIn = (typed: Typed): Successors =>
    successorsOf(teachersOf(copiedFrom(typed.modelId)), typed.successors);
  const sheet = useNamedForm<Typed, SchoolClass>({
    type: 'class',
    schema: classSchema,
    record,
    typed: typedOf(record),
    read: (typed) => ({
      ...typed,
      level: readOptionalText(typed.level),
      studentCount: readWholeNumber(typed.studentCount),
    }),
    findMore: (typed) => ({ successors: hasNameFault(successorsIn(typed)) && t('faults.required') }),
    // The next class is likely to copy the same one, with a new teacher in the same place.
    typedAfter: ({ level, modelId, successors }) => ({
      ...typedOf(),
      level,
      modelId,
      successors: Object.fromEntries(Object.entries(successors).map(([id, picked]) => [id, { ...picked, name: '' }])),
    }),
  });
  const { control, getValues } = sheet.form;
  const { errors } = useFormState({ control });
  const [modelId, gapsAllowed] = useWatch({ control, name: ['modelId', 'gapsAllowed'] });
  const { value: successors, onChange: setSuccessors } = useController({ control, name: 'successors' }).field;
  const { value: unavailable, onChange: setUnavailable } = useController({ control, name: 'unavailable' }).field;

  const saveAsCopy = async (checked: SchoolClass): Promise<Saved> => {
    const { newId } = records;
    const naming = startNaming(data, newId);
    const ids = successorIds(successorsIn(getValues()), naming);
    const courses = copyCurriculum(data.requirements, { from: modelId, to: checked.id, successors: ids, newId });
    await records.saveMany([{ type: 'class', record: checked }, ...naming.added, ...courses]);
    return checked;
  };
  // In a school with no courses yet, they are the next thing to enter.
  const leadOn = ({ id }: Saved): void => {
    if (!record && data.requirements.length === 0) navigation.navigate('Curriculum', { classId: id });
  };

  return (
    <RecordSheet {...sheet} {...handlers} save={modelId ? saveAsCopy : sheet.save} onDone={leadOn}>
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
            <FormPicker
              searches
              control={control}
              name="modelId"
              label={t('curriculum.title')}
              choices={[
                { value: '', label: t('curriculum.startEmpty') },
                ...models.map(({ id, name }) => ({ value: id, label: t('curriculum.copyOf', { name }) })),
              ]}
            />
          )}
          <SuccessorFields
            courses={copiedFrom(modelId)}
            value={successors}
            onChange={setSuccessors}
            showsFaults={!!errors.successors}
          />
          <Fold
            title={t('records.more')}
            summary={detailLine(
              gapsAllowed && t('records.gapsAllowed'),
              unavailable.length > 0 && t('records.noLessons'),
            )}
          >
            <FormCheck
              control={control}
              name="gapsAllowed"
              label={t('records.gapsAllowed')}
              hint={t('records.gapsAllowedHint')}
            />
            <AvailabilityFold
              title={t('records.noLessons')}
              hint={t('records.classAwayHint')}
              unavailable={unavailable}
              onChange={setUnavailable}
            />
          </Fold>
        </>
      )}
    </RecordSheet>
  );
};
