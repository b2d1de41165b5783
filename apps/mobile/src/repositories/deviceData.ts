import {
  type Entitlement,
  type ErrorBody,
  FREE_ENTITLEMENT,
  type Language,
  type Session,
  type SyncedRecord,
  type SyncedType,
} from '@school-timetable/api';
import isEqual from 'fast-deep-equal';

/** A record without what its entry and its school already say. */
export type Fields<Type extends SyncedType = SyncedType> = {
  [Each in SyncedType]: Omit<SyncedRecord<Each>, 'schoolId' | 'ownerId' | 'updatedAt'>;
}[Type];

export type Refusal = Pick<ErrorBody, 'code' | 'message' | 'field' | 'limit'>;

/** A record together with its place in the queue, so that one is never stored without the other. */
export type Entry<Type extends SyncedType = SyncedType> = {
  id: string;
  updatedAt: string;
  /** Null once deleted. */
  record: Fields<Type> | null;
  /** The server has yet to accept it. */
  queued?: true;
  refusal?: Refusal;
  /** On a deleted version: when it was last unlocked. */
  unlockedAt?: string | null;
  /** A version whose unsent hand edits lost to this write. */
  lost?: Fields<'version'>;
};

export type Entries<Type extends SyncedType = SyncedType> = ReadonlyMap<string, Entry<Type>>;

/** The device's copy of a school. Like everything here it is immutable, so that identity tells what has changed. */
export type SchoolCopy = {
  id: string;
  cursor: string;
  entries: { [Type in SyncedType]: Entries<Type> };
};

export type AccountSettings = { openSchoolId: string | null; entitlement: Entitlement; hasPulled: boolean };

export type Profile = {
  session: Session | null;
  /** Whose session the server ended, until someone signs in. */
  expiredEmail: string | null;
  /** Ties magic links to this device. */
  deviceKey: string | null;
  /** Null follows the device. */
  language: Language | null;
  /** Whether damaged values were set aside since the user was last told. */
  foundDamage: boolean;
  /** Sessions that were left here, which the server has yet to end. */
  unsentSignOuts?: { token: string; userId: string }[];
};

/** `settings` and `schools` are those of the account that is signed in. */
export type DeviceData = { profile: Profile; settings: AccountSettings; schools: ReadonlyMap<string, SchoolCopy> };

export const NO_DEVICE_DATA: DeviceData = {
  profile: { session: null, expiredEmail: null, deviceKey: null, language: null, foundDamage: false },
  settings: { openSchoolId: null, entitlement: FREE_ENTITLEMENT, hasPulled: false },
  schools: new Map(),
};

export const emptySchoolCopy = (id: string): SchoolCopy => ({
  id,
  cursor: '',
  entries: {
    school: new Map(),
    class: new Map(),
    teacher: new Map(),
    subject: new Map(),
    room: new Map(),
    requirement: new Map(),
    version: new Map(),
  },
});

export const withSettings = (data: DeviceData, changes: Partial<AccountSettings>): DeviceData => {
  const settings = { ...data.settings, ...changes };
  return isEqual(settings, data.settings) ? data : { ...data, settings };
};

export const userIdOf = ({ profile }: DeviceData): string | undefined => profile.session?.user.id;
