import type { DeviceData } from './deviceData';

export type DeviceRepository = {
  /** Rejects with the problem `needsNewerApp` when a later release wrote the data. */
  read: () => Promise<DeviceData>;
  /** Stores what differs, all of it or none. */
  write: (before: DeviceData, after: DeviceData) => Promise<void>;
  /** Whether another tab has written since this one last read or wrote. */
  isOutdated: () => Promise<boolean>;
  /** Drops the whole profile, and the session with it. Unlike a write, this needs no free space. */
  eraseProfile: () => Promise<void>;
  eraseAccount: (userId: string) => Promise<void>;
};
