import { teacherSchema } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { Sheet } from '../../components/Sheet';
import { FormNumber, FormPicker } from '../../forms/FormFields';
import { faultsOf, resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import { useCheckedForm } from '../../forms/useCheckedForm';
import { readLimit, TEACHER_LIMITS, type TeacherLimit } from '../../records/teacherLimits';
import { useRecords, useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

type Typed = { limit: TeacherLimit; value: string };

const resolver = resolverFor<Typed, Typed>(z.custom<Typed>(), undefined, ({ limit, value }) => ({
  value: faultsOf(teacherSchema.shape[limit].safeParse(readLimit(limit, value), { reportInput: true }).error)[''],
}));

export const AllTeachersSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { records } = useServices();
  const teachers = useRecords('teacher');
  const { attempt, busy, error } = useAttempt();
  const { control, handleSubmit } = useCheckedForm<Typed, Typed>({
    defaultValues: { limit: 'maxWeeklyHours', value: '' },
    resolver,
  });
  const { isDirty } = useFormState({ control });
  const isOptional = useWatch({ control, name: 'limit' }) !== 'maxWeeklyHours';
  const save = handleSubmit(async ({ limit, value }) => {
    const changes = teachers.map((from) => ({
      type: 'teacher' as const,
      record: { ...from, [limit]: readLimit(limit, value) },
      from,
    }));
    if (await attempt(() => records.saveMany(changes))) onClose();
  });
  return (
    <Sheet title={t('teacher.all')} onSave={save} hasChanges={isDirty} {...{ onClose, busy, error }}>
      <FormPicker
        control={control}
        name="limit"
        label={t('teacher.limit')}
        choices={TEACHER_LIMITS.map((limit) => ({ value: limit, label: t(`teacher.${limit}`) }))}
      />
      <FormNumber
        control={control}
        name="value"
        label={t('teacher.forAll', { count: teachers.length })}
        hint={isOptional ? t('teacher.emptyForNone') : undefined}
        onSubmitEditing={save}
      />
    </Sheet>
  );
};
