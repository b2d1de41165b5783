import { planOfProduct } from '@school-timetable/api';
import { type HybridObject, NitroModules } from 'react-native-nitro-modules';

/** The part of the library's RnIap.nitro.ts that is needed here. It exports no such type. */
type NativeHalf = HybridObject<{ android: 'kotlin' }> & {
  initConnection: () => Promise<boolean>;
  endConnection: () => Promise<boolean>;
  getAvailablePurchases: (options: {
    android: { includeSuspended: boolean };
  }) => Promise<{ productId: string; isSuspendedAndroid?: boolean | null }[]>;
};

/**
 * Whether a plan on Play is paused, or on hold after a failed payment.
 *
 * The library's `includeSuspendedAndroid` does nothing: its JavaScript always names a product type, and its Kotlin then
 * drops the option. So this asks the native half itself, on a connection of its own.
 */
export const hasSuspendedPlan = async (): Promise<boolean> => {
  const play = NitroModules.createHybridObject<NativeHalf>('RnIap');
  try {
    await play.initConnection();
    const purchases = await play.getAvailablePurchases({ android: { includeSuspended: true } });
    return purchases.some(({ productId, isSuspendedAndroid }) => isSuspendedAndroid && planOfProduct(productId));
  } finally {
    await play.endConnection().catch(() => undefined);
  }
};
