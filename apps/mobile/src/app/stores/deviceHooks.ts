import type { Entitlement, Language, User } from '@school-timetable/api';

import type { Startup, SyncPhase } from '../../usecases/createDeviceStore';
import { useAppState, useAppSummary } from './useAppState';

export const useStartup = (): Startup => useAppState((state) => state.startup);

export const useSession = (): User | null => useAppSummary((state) => state.stored.profile.session?.user ?? null);

/** Whose session the server ended, for Sign-in to say so and fill in. */
export const useExpiredEmail = (): string | null => useAppState((state) => state.stored.profile.expiredEmail);

/** The user's choice, or null to follow the device. */
export const useLanguage = (): Language | null => useAppState((state) => state.stored.profile.language);

/** Whether damaged data was set aside and is being fetched again, until `device.dismissDamage()`. */
export const useFoundDamage = (): boolean => useAppState((state) => state.stored.profile.foundDamage);

export const useEntitlement = (): Entitlement => useAppState((state) => state.entitlement);

export type SyncStatus = {
  phase: SyncPhase;
  /** Together, these two count the edits that only this device has. */
  pending: number;
  refused: number;
  /** Lost work that can still be restored, in all schools. */
  onOffer: number;
  /** Until this is true, an empty list of schools may only mean that they have not arrived. */
  hasPulled: boolean;
};

export const useSyncStatus = (): SyncStatus =>
  useAppSummary(({ syncPhase, pending, refused, stored }) => ({
    phase: syncPhase,
    pending,
    refused,
    onOffer: [...stored.schools.values()].reduce((sum, { lost }) => sum + lost.length, 0),
    hasPulled: stored.settings.hasPulled,
  }));
