import { Platform } from 'react-native';

export const STORES = {
  apple: { name: 'App Store', subscriptions: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', subscriptions: 'https://play.google.com/store/account/subscriptions' },
};

/** A phone app may name and link to this store only. A browser has none. */
export const ownStore = (): keyof typeof STORES | undefined =>
  (({ ios: 'apple', android: 'google' }) as const)[Platform.OS as 'ios' | 'android'];
