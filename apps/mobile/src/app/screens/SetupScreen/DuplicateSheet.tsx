import { schoolSchema } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { Sheet } from '../../components/Sheet';
import { FormText } from '../../forms/FormFields';
import { resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import { useRoutes } from '../../navigation/routes';
import { showSection } from '../../navigation/sections';
import { useSchoolData, useServices } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

type Named = { name: string };

const resolver = resolverFor<Named, Named>(z.object({ name: schoolSchema.shape.name }));

export const DuplicateSheet = ({ onClose }: { onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useRoutes();
  const { schools } = useServices();
  const data = useSchoolData();
  const { attempt, busy, error } = useAttempt();
  const name = `${data.school.name} ${t('setup.copySuffix')}`;
  const { control, handleSubmit } = useForm<Named>({ defaultValues: { name }, resolver });
  const duplicate = handleSubmit(async (named) => {
    if (!(await attempt(() => schools.createFrom({ data: { ...data, school: { ...data.school, ...named } } })))) return;
    onClose();
    navigation.dispatch(showSection('Dashboard'));
  });
  return (
    <Sheet title={t('setup.duplicateTitle')} onSave={duplicate} {...{ onClose, busy, error }}>
      <FormText
        control={control}
        name="name"
        label={t('setup.copyName')}
        hint={t('setup.duplicateHint')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={duplicate}
      />
    </Sheet>
  );
};
