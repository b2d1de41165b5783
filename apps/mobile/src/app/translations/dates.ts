import { i18n } from './i18n';

/** The device's own order of day and month, as long as it speaks the app's language. */
const locale = (): string => {
  const { locale: ofDevice } = Intl.DateTimeFormat().resolvedOptions();
  return ofDevice.startsWith(i18n.language) ? ofDevice : i18n.language;
};

const DATE = { day: 'numeric', month: 'short', year: 'numeric' } as const;

export const dateText = (stamp: string): string => new Date(stamp).toLocaleDateString(locale(), DATE);

export const dateTimeText = (stamp: string): string =>
  new Date(stamp).toLocaleString(locale(), { ...DATE, hour: 'numeric', minute: '2-digit' });
