import { type ReactElement, useState } from 'react';

import { Sheet } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { useAttempt } from '../../forms/useAttempt';
import { useLinkNews, useOpenedLink } from '../../navigation/openedLink';
import { useVerifyMagicLink } from '../../queries';
import { useSession } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { PasswordSheet } from '../SettingsScreen/PasswordSheet';

const SwitchSheet = ({ token, onClose }: { token: string; onClose: () => void }): ReactElement => {
  const { t } = useTranslation();
  const email = useSession()?.email;
  const { mutateAsync: verify } = useVerifyMagicLink();
  const { attempt, busy, error } = useAttempt();
  const follow = async (): Promise<void> => {
    if (await attempt(() => verify(token))) onClose();
  };
  return (
    <Sheet
      title={t('signIn.linkTitle')}
      saveLabel={t('signIn.useLink')}
      onSave={follow}
      onClose={onClose}
      busy={busy}
      error={error}
    >
      <Words>{t('signIn.alreadySignedIn', { email })}</Words>
    </Sheet>
  );
};

/** What a magic link asks of someone who is signed in: whether to follow it, or a password for the one it dropped. */
export const LinkPrompts = (): ReactElement | null => {
  const { t } = useTranslation();
  const [token, setToken] = useState<string>();
  const passwordDropped = useLinkNews((news) => news.passwordDropped);
  useOpenedLink(setToken);

  if (token) return <SwitchSheet key={token} token={token} onClose={() => setToken(undefined)} />;
  if (!passwordDropped) return null;
  const close = (): void => useLinkNews.setState({ passwordDropped: false });
  return <PasswordSheet reason={t('signIn.passwordDropped')} onDone={close} onClose={close} />;
};
