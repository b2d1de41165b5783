import {
  type Entitlement,
  type ErrorBody,
  FREE_ENTITLEMENT,
  type Language,
  type Session,
  type SyncedRecord,
  type SyncedType,
} from '@school-timetable/api';
import type { TimetableVersion } from '@school-timetable/timetable';
import isEqual from 'fast-deep-equal';

/** A record without what its entry and its school already say. */
export type Fields<Type extends SyncedType = SyncedType> = {
  [Each in SyncedType]: Omit<SyncedRecord<Each>, 'schoolId' | 'ownerId' | 'updatedAt' | 'snapshot'> &
    (Each extends 'version' ? Pick<TimetableVersion, 'snapshot'> : unknown);
}[Type];

export type Refusal = Pick<ErrorBody, 'code' | 'message' | 'field' | 'limit'>;

/** When each part of a record was last set, and when the latest edits were made that were replaced unseen. */
export type PartStamps = Record<string, { at: string; over?: string[] | undefined }>;

/** A record as one write left it. */
export type Written<Type extends SyncedType = SyncedType> = {
  updatedAt: string;
  /** Null once deleted. */
  record: Fields<Type> | null;
  edits?: PartStamps | undefined;
};

/** A record together with its place in the queue, so that one is never stored without the other. */
export type Entry<Type extends SyncedType = SyncedType> = Written<Type> & {
  id: string;
  /** The server's revision that this is, or builds on. It is 0 for a record that the server doesn't have. */
  revision: number;
  /**
   * Why it has to be sent. `upkeep` holds no unsent work of the user's, and `unstamped` is a write that the first release
   * queued, of which the changed parts are unknown.
   */
  queued?: 'edit' | 'upkeep' | 'unstamped' | undefined;
  /** While queued: what the server has at `revision`, if that is known. */
  base?: Written<Type> | undefined;
  /** The parts that hold what was set on this device. */
  own?: string[] | undefined;
  refusal?: Refusal | undefined;
  /** On a deleted version: when it was last unlocked. */
  unlockedAt?: string | null | undefined;
};

export type TypedEntry = { type: SyncedType; entry: Entry };

/** Entries by id, in buckets, so that an edit copies and stores one bucket however many records there are. */
export type Entries<Type extends SyncedType = SyncedType> = ReadonlyMap<string, ReadonlyMap<string, Entry<Type>>>;

/** An unsent action that deleted something, with each entry that it touched as it was before. */
export type Deletion = { at: string; before: TypedEntry[] };

/** Sets `parts` as `record` has them, or brings back `record` if it is deleted. A `record` of null deletes. */
export type Step = { type: SyncedType; id: string; record: Fields | null; parts: string[] };

/** Saved work that no longer stands, with the steps that restore it. The first step's record is the one to name. */
export type LostWork = {
  id: string;
  /**
   * Another device `replaced` an edit, `deleted` what was edited or `undeleted` what was deleted here, or this device
   * `overruled` an edit whose own device cannot be told.
   */
  kind: 'replaced' | 'deleted' | 'undeleted' | 'overruled';
  steps: Step[];
};

/** The device's copy of a school. Like everything here it is immutable, so that identity tells what has changed. */
export type SchoolCopy = {
  id: string;
  cursor: string;
  entries: { [Type in SyncedType]: Entries<Type> };
  deletions: readonly Deletion[];
  lost: readonly LostWork[];
  /** What undoes each of the latest deletions by other devices, for a form that is still open. It is never stored. */
  taken?: readonly Step[][];
};

export type AccountSettings = {
  openSchoolId: string | null;
  entitlement: Entitlement;
  hasPulled: boolean;
  /** The account's highest revision that the server has given. */
  seen: number;
  /** A recent reading of the server's clock, and how far that is ahead of the device's. */
  heardAt: number;
  clockOffsetMs: number;
};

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
  settings: {
    openSchoolId: null,
    entitlement: FREE_ENTITLEMENT,
    hasPulled: false,
    seen: 0,
    heardAt: 0,
    clockOffsetMs: 0,
  },
  schools: new Map(),
};

const NONE: readonly never[] = [];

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
  deletions: NONE,
  lost: NONE,
});

const BUCKETS = 32;

/** A version is large, and has a bucket to itself. */
export const bucketOf = (type: SyncedType, id: string): string =>
  type === 'version' ? id : String(parseInt(id.slice(-2), 16) % BUCKETS);

export const withSettings = (data: DeviceData, changes: Partial<AccountSettings>): DeviceData => {
  const settings = { ...data.settings, ...changes };
  return isEqual(settings, data.settings) ? data : { ...data, settings };
};

export const userIdOf = ({ profile }: DeviceData): string | undefined => profile.session?.user.id;
