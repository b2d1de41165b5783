import { type Ticket, ticketRequestSchema } from '@school-timetable/api';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Sheet } from '../../components/Sheet';
import { focusField } from '../../forms/focusField';
import { FormText } from '../../forms/FormFields';
import { resolverFor } from '../../forms/resolverFor';
import { useSendTicket } from '../../queries';
import { useServices, useSession } from '../../stores';
import { problemText } from '../../translations/problemText';
import { useTranslation } from '../../translations/useTranslation';
import { keepDraft, useSupportDrafts } from './supportDraft';

type Typed = { subject: string; message: string };

const resolver = resolverFor<Typed, Typed>(ticketRequestSchema);

type Props = { accountId: string; onDone: (ticket: Ticket) => void; onClose: () => void };

export const SupportSheet = ({ accountId, onDone, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const email = useSession()?.email;
  const { newId } = useServices().records;
  const [draft] = useState(() => useSupportDrafts.getState()[accountId] ?? { id: newId(), subject: '', message: '' });
  const hasText = useSupportDrafts((drafts) => !!drafts[accountId]);
  const { mutate: sendTicket, isPending, error } = useSendTicket();
  const { control, handleSubmit, getValues } = useForm<Typed>({ defaultValues: draft, resolver });

  const keep = (): void => {
    const { subject, message } = getValues();
    keepDraft(accountId, subject || message ? { id: draft.id, subject, message } : undefined);
  };
  const finish = (ticket?: Ticket): void => {
    keepDraft(accountId, undefined);
    if (ticket) onDone(ticket);
    else onClose();
  };
  return (
    <Sheet
      title={t('settings.support')}
      onClose={() => finish()}
      onSave={handleSubmit((typed) => sendTicket({ ...typed, id: draft.id }, { onSuccess: finish }))}
      saveLabel={t('settings.send')}
      busy={isPending}
      error={error ? problemText(t, error) : undefined}
      hasChanges={hasText}
    >
      <FormText
        control={control}
        name="subject"
        label={t('settings.subject')}
        autoFocus
        onChangeText={keep}
        autoCorrect
        returnKeyType="next"
        onSubmitEditing={() => focusField(control, 'message')}
      />
      <FormText
        control={control}
        name="message"
        label={t('settings.message')}
        hint={t('settings.supportHint', { email })}
        onChangeText={keep}
        autoCorrect
        multiline
      />
    </Sheet>
  );
};
