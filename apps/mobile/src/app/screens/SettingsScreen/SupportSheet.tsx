import { type Ticket, ticketRequestSchema } from '@school-timetable/api';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components/Sheet';
import { FormText } from '../../forms/FormFields';
import { resolverFor } from '../../forms/resolverFor';
import { useAttempt } from '../../forms/useAttempt';
import { useSendTicket } from '../../queries';
import { useServices, useSession } from '../../stores';

type Typed = { subject: string; message: string };

const resolver = resolverFor<Typed, Typed>(ticketRequestSchema);

type Props = { onDone: (ticket: Ticket) => void; onClose: () => void };

export const SupportSheet = ({ onDone, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const email = useSession()?.email;
  // The same id at each try, so that sending again after a lost reply files one ticket.
  const [id] = useState(useServices().records.newId);
  const { mutateAsync: sendTicket } = useSendTicket();
  const { attempt, busy, error } = useAttempt();
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { subject: '', message: '' },
    resolver,
  });
  const send = handleSubmit((typed) => attempt(() => sendTicket({ ...typed, id }).then(onDone)));
  return (
    <Sheet
      title={t('settings.support')}
      onClose={onClose}
      onSave={send}
      saveLabel={t('settings.send')}
      busy={busy}
      error={error}
      hasChanges={formState.isDirty}
    >
      <FormText
        control={control}
        name="subject"
        label={t('settings.subject')}
        autoFocus
        autoCorrect
        returnKeyType="next"
        onSubmitEditing={() => setFocus('message')}
      />
      <FormText
        control={control}
        name="message"
        label={t('settings.message')}
        hint={t('settings.supportHint', { email })}
        autoCorrect
        multiline
      />
    </Sheet>
  );
};
