import { MIN_PASSWORD_LENGTH, registrationSchema } from '@school-timetable/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/Sheet';
import { FormText } from '../../forms/FormFields';
import { resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import { useSetPassword } from '../../queries';

const resolver = resolverFor<{ password: string }, { password: string }>(registrationSchema.pick({ password: true }));

export const PasswordSheet = ({ onDone, onClose }: { onDone: () => void; onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const { mutateAsync: setPassword } = useSetPassword();
  const { attempt, busy, error } = useAttempt();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { password: '' }, resolver });
  const save = handleSubmit(async ({ password }) => {
    if (await attempt(() => setPassword(password))) onDone();
  });
  return (
    <Sheet
      title={t('settings.password')}
      onClose={onClose}
      onSave={save}
      busy={busy}
      error={error}
      hasChanges={formState.isDirty}
    >
      <FormText
        control={control}
        name="password"
        label={t('settings.newPassword')}
        hint={t('settings.passwordHint', { least: MIN_PASSWORD_LENGTH })}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        autoFocus
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
};
