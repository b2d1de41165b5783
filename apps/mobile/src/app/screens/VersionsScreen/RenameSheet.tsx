import { recordSchemas } from '@school-timetable/api';
import type { TimetableVersion } from '@school-timetable/timetable';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Sheet } from '../../components/Sheet';
import { FormText } from '../../forms/FormFields';
import { resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import { findByName } from '../../records/naming';
import { useServices, useVersions } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

const resolver = resolverFor<{ name: string }, { name: string }>(recordSchemas.version.pick({ name: true }));

export const RenameSheet = ({ version, onClose }: { version: TimetableVersion; onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { versions } = useServices();
  const others = useVersions().filter(({ id }) => id !== version.id);
  const { attempt, busy, error } = useAttempt();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { name: version.name }, resolver });

  const save = handleSubmit(async ({ name }) => {
    if (findByName(others, name)) {
      return setError('name', { message: t('problems.nameTaken') });
    }
    if (name === version.name || (await attempt(() => versions.rename(version.id, name)))) onClose();
  });

  return (
    <Sheet
      title={t('versions.rename')}
      onClose={onClose}
      onSave={save}
      busy={busy}
      error={error}
      hasChanges={formState.isDirty}
    >
      <FormText
        control={control}
        name="name"
        label={t('versions.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
};
