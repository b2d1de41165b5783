import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { LegalLinks } from '../../components/LegalLinks';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountDetails } from '../../queries';
import { useEntitlement, useLanguage, useSession } from '../../stores';
import { useTranslation } from '../../translations/useTranslation';
import { planStatus } from '../PaywallScreen/planStatus';
import { languageName, LanguageSheet } from './LanguageSheet';
import { PasswordSheet } from './PasswordSheet';
import { useSupportDrafts } from './supportDraft';
import { SupportSheet } from './SupportSheet';
import { useLeaving } from './useLeaving';

/** A sheet that is open, or the news that one left behind. */
type Showing = 'password' | 'language' | 'support' | 'passwordSaved' | 'ticketSent' | 'plainTicketSent' | null;

export const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>): ReactElement => {
  const { t } = useTranslation();
  const { id: accountId = '', email } = useSession() ?? {};
  const hasDraft = useSupportDrafts((drafts) => !!drafts[accountId]);
  const entitlement = useEntitlement();
  const { isPro } = entitlement;
  const language = useLanguage();
  const hasPassword = useAccountDetails().data?.hasPassword;
  const { signOut, deleteAccount, busy, error } = useLeaving();
  const [showing, show] = useState<Showing>(null);
  const close = (): void => show(null);

  return (
    <Page title={t('sections.Settings')} error={error} scrolls>
      {(showing === 'passwordSaved' || showing === 'ticketSent' || showing === 'plainTicketSent') && (
        <Banner tone="accent" icon="check" message={t(`settings.${showing}`, { email })} />
      )}
      <SectionTitle>{t('settings.account')}</SectionTitle>
      <ListRow title={t('settings.email')} detail={email} />
      <ListRow
        title={t('settings.plan')}
        detail={planStatus(t, entitlement)}
        value={t(isPro ? 'paywall.title' : 'settings.free')}
        leadsOn
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        title={t(hasPassword ? 'settings.changePassword' : 'settings.setPassword')}
        leadsOn
        onPress={() => show('password')}
      />

      <SectionTitle>{t('settings.app')}</SectionTitle>
      <ListRow
        title={t('settings.language')}
        value={languageName(t, language)}
        leadsOn
        onPress={() => show('language')}
      />
      <ListRow
        title={t('settings.support')}
        remark={hasDraft ? { text: t('settings.unsentTicket'), tone: 'warning' } : undefined}
        value={isPro ? undefined : t('paywall.title')}
        leadsOn
        onPress={() => (isPro || hasDraft ? show('support') : navigation.navigate('Paywall', { feature: 'support' }))}
      />

      <SectionTitle>{t('settings.leave')}</SectionTitle>
      <ListRow title={t('settings.signOut')} disabled={busy} onPress={signOut} />
      <ListRow title={t('settings.delete')} tone="danger" disabled={busy} onPress={deleteAccount} />
      <LegalLinks />

      {showing === 'password' && <PasswordSheet onDone={() => show('passwordSaved')} onClose={close} />}
      {showing === 'support' && (
        <SupportSheet
          accountId={accountId}
          onDone={({ priority }) => show(priority ? 'ticketSent' : 'plainTicketSent')}
          onClose={close}
        />
      )}
      {showing === 'language' && <LanguageSheet onClose={close} />}
    </Page>
  );
};
