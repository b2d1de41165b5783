import { type Cell, classSchema, type SchoolClass } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { coursesToCopy } from '../../usecases/records/copyCurriculum';
import { FieldRow } from '../forms/FieldRow';
import { Fold } from '../forms/Fold';
import { FormCheck, FormNumber, FormPicker, FormText } from '../forms/FormFields';
import { readOptionalText, readWholeNumber } from '../forms/typedValues';
import { NEW_RECORD, useRoutes } from '../navigation/routes';
import { useSchoolData, useServices } from '../stores';
import { useTranslation } from '../translations/useTranslation';
import { AvailabilityFold } from './AvailabilityGrid';
import { planCopies, type Successors } from './copying';
import { detailLine } from './detailLine';
import { NamedSheet } from './NamedSheet';
import type { RecordFormProps, Saved } from './RecordSheet';
import { SuccessorFields } from './SuccessorFields';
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
  const copyTo = (id: string, { modelId, successors }: Typed) =>
    planCopies(data, modelId, [{ id, successors }], records.newId);
  const copyFault = (typed: Typed) => (typed.modelId ? copyTo(NEW_RECORD, typed).faults.get(NEW_RECORD) : undefined);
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
    findMore: (typed) => ({ successors: copyFault(typed) && t('problems.invalid') }),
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
    await records.saveMany([{ type: 'class', record: checked }, ...copyTo(checked.id, getValues()).changes]);
    return checked;
  };
  // In a school with no courses yet, they are the next thing to enter.
  const leadOn = ({ id }: Saved): void => {
    if (!record && data.requirements.length === 0) navigation.navigate('Curriculum', { classId: id });
  };

  return (
    <NamedSheet
      {...sheet}
      {...handlers}
      save={modelId ? saveAsCopy : sheet.save}
      onDone={leadOn}
      nameField={{ placeholder: t('records.class.example') }}
    >
      <FieldRow>
        <FormText control={control} name="level" label={t('records.level')} hint={t('records.optional')} />
        <FormNumber control={control} name="studentCount" label={t('records.students')} hint={t('records.optional')} />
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
      {!!modelId && (
        <SuccessorFields
          courses={coursesToCopy(data.requirements, modelId)}
          value={successors}
          onChange={setSuccessors}
          fault={errors.successors && copyFault({ ...getValues(), modelId, successors })}
        />
      )}
      <Fold
        title={t('records.more')}
        summary={detailLine(gapsAllowed && t('records.gapsAllowed'), unavailable.length > 0 && t('records.noLessons'))}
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
    </NamedSheet>
  );
};
