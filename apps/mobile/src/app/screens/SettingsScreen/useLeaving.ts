import { useTranslation } from 'react-i18next';

import { confirm } from '../../components/confirm';
import { type Attempt, useAttempt } from '../../forms/useAttempt';
import { useDeleteAccount } from '../../queries';
import { useEntitlement, useServices, useSession, useSyncStatus } from '../../stores';

type Leaving = Omit<Attempt, 'attempt'> & { signOut: () => Promise<void>; deleteAccount: () => Promise<void> };

/** The two ways out of an account, each with the warning that it needs. */
export const useLeaving = (): Leaving => {
  const { t } = useTranslation();
  const { account } = useServices();
  const email = useSession()?.email;
  const { isPro, source } = useEntitlement();
  const { pending, refused } = useSyncStatus();
  const { mutateAsync: erase } = useDeleteAccount();
  const { attempt, ...state } = useAttempt();

  const signOut = async (): Promise<void> => {
    const count = pending + refused;
    const question = {
      title: t('settings.unsyncedTitle', { count }),
      message: t('settings.unsyncedHint', { count, email }),
      action: t('settings.signOut'),
    };
    if (count === 0 || (await confirm(question))) await attempt(account.signOut);
  };

  const deleteAccount = async (): Promise<void> => {
    const warnings = [t('settings.deleteHint', { email }), isPro && source !== 'local' && t('settings.stillBilled')];
    const question = {
      title: t('settings.deleteTitle'),
      message: warnings.filter(Boolean).join('\n\n'),
      action: t('settings.deleteForGood'),
      destructive: true,
    };
    if (await confirm(question)) await attempt(() => erase());
  };

  return { ...state, signOut, deleteAccount };
};
