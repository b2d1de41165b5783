import { confirm } from '../../components/confirm';
import { i18n } from '../../translations/i18n';

export const approveTestPurchase = (): Promise<boolean> =>
  confirm({ title: i18n.t('paywall.test'), message: i18n.t('paywall.testHint'), action: i18n.t('paywall.buy') });
