import { choose, confirm } from '../../components/confirm';
import { type Attempt, useAttempt } from '../../forms/useAttempt';
import { useDeleteAccount } from '../../queries';
import { useEntitlement, useServices, useSession, useSyncStatus } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';

type Leaving = Omit<Attempt, 'attempt'> & { signOut: () => Promise<void>; deleteAccount: () => Promise<void> };

/** The two ways out of an account, each with the warning that it needs. */
export const useLeaving = (): Leaving => {
  const { t } = useTranslation();
  const { account } = useServices();
  const email = useSession()?.email;
  const { isPro, source } = useEntitlement();
  const { pending, refused, onOffer } = useSyncStatus();
  const { mutateAsync: erase } = useDeleteAccount();
  const { attempt, ...state } = useAttempt();

  const signOut = async (): Promise<void> => {
    const count = pending + refused;
    const answer = await choose({
      title: count > 0 ? t('settings.unsyncedTitle', { count }) : t('settings.signOutTitle'),
      message: count > 0 ? t('settings.unsyncedHint', { count, email }) : t('settings.signOutHint'),
      action: t('settings.signOut'),
      alternative: t('settings.signOutAndRemove'),
    });
    const removeData = answer === 'alternative';
    const onlyHere = count + onOffer;
    const title = t('settings.loseTitle', { count: onlyHere });
    const losing = { title, action: t('settings.lose'), destructive: true };
    if (!answer || (removeData && onlyHere > 0 && !(await confirm(losing)))) return;
    await attempt(() => account.signOut({ removeData }));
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
