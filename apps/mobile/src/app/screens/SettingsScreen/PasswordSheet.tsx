import { MIN_PASSWORD_LENGTH, registrationSchema } from '@school-timetable/api';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { FormPassword } from '../../forms/FormPassword';
import { resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import { useSetPassword } from '../../queries';
import { useTranslation } from '../../translations/useTranslation';

const resolver = resolverFor<{ password: string }, { password: string }>(registrationSchema.pick({ password: true }));

type Props = {
  /** Why it is asked for, when the user did not ask. */
  reason?: string;
  onDone: () => void;
  onClose: () => void;
};

export const PasswordSheet = ({ reason, onDone, onClose }: Props): ReactElement => {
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
      {!!reason && <Words>{reason}</Words>}
      <FormPassword
        control={control}
        name="password"
        label={t('settings.newPassword')}
        hint={t('settings.passwordHint', { least: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        autoFocus
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
};
