import { entitlementSchema, LANGUAGES, sessionSchema } from '@school-timetable/api';
import * as z from 'zod';

import {
  type AccountSettings,
  type DeviceData,
  NO_DEVICE_DATA,
  type Profile,
  userIdOf,
} from '../../repositories/deviceData';
import type { DeviceRepository } from '../../repositories/deviceRepository';
import { createDocuments, type KeyValueStorage } from './createDocuments';
import { fromFormat1 } from './fromFormat1';
import { changedSchoolDocuments, cursorPath, isSoundSchoolDocument, schoolsFromDocuments } from './schoolDocuments';

const PROFILE_KEY = 'profile';
const settingsKey = (userId: string): string => `${userId}/settings`;
const schoolsPrefix = (userId: string): string => `${userId}/schools/`;

const profileSchema: z.ZodType<Profile> = z.object({
  session: sessionSchema.nullable(),
  expiredEmail: z.string().nullable(),
  deviceKey: z.string().nullable(),
  language: z.enum(LANGUAGES).nullable(),
  foundDamage: z.boolean(),
  unsentSignOuts: z.array(z.object({ token: z.string(), userId: z.string() })).optional(),
});

const settingsSchema: z.ZodType<AccountSettings> = z.object({
  openSchoolId: z.string().nullable(),
  entitlement: entitlementSchema,
  hasPulled: z.boolean(),
  seen: z.number().default(0),
  heardAt: z.number().default(0),
  clockOffsetMs: z.number().default(0),
});

export const createDeviceRepository = (storage: KeyValueStorage, newId: () => string): DeviceRepository => {
  const documents = createDocuments(storage, newId);

  /** Migrated documents, which go with the next write. So a store opens even when full, and is never half migrated. */
  let migrated = new Map<string, unknown>();

  const write = async (changed: Iterable<[string, unknown]>): Promise<void> => {
    await documents.write(new Map([...migrated, ...changed]));
    migrated = new Map();
  };

  const readOne = async <Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> => {
    const { found } = await documents.read(key, (_, value) => schema.safeParse(value).success);
    return schema.safeParse(found.get(key)).data;
  };

  const readAccount = async (userId: string, profile: Profile): Promise<DeviceData> => {
    const prefix = schoolsPrefix(userId);
    const pathOf = (key: string): string => key.slice(prefix.length);
    const [settings = NO_DEVICE_DATA.settings, { found, damaged, inFormat1 }] = await Promise.all([
      readOne(settingsKey(userId), settingsSchema),
      documents.read(prefix, (key, value) => isSoundSchoolDocument(pathOf(key), value)),
    ]);
    const upgraded = fromFormat1(new Map(inFormat1.map((key) => [pathOf(key), found.get(key)])));
    migrated = new Map([...upgraded].map(([path, value]) => [prefix + path, value]));
    migrated.forEach((value, key) => (value === undefined ? found.delete(key) : found.set(key, value)));

    if (damaged.length > 0) {
      // Without its cursor, a school is pulled again from the start, which brings back all that the server has.
      const dropped = damaged.flatMap((key) => [key, prefix + cursorPath(pathOf(key).split('/')[0]!)]);
      profile = { ...profile, foundDamage: true };
      await write(new Map<string, unknown>(dropped.map((key) => [key, undefined])).set(PROFILE_KEY, profile));
      dropped.forEach((key) => found.delete(key));
    }
    return { profile, settings, schools: schoolsFromDocuments([...found].map(([key, value]) => [pathOf(key), value])) };
  };

  return {
    read: async () => {
      migrated = new Map();
      const profile = (await readOne(PROFILE_KEY, profileSchema)) ?? NO_DEVICE_DATA.profile;
      return profile.session ? readAccount(profile.session.user.id, profile) : { ...NO_DEVICE_DATA, profile };
    },

    write: (before, after) => {
      const changed = new Map<string, unknown>();
      if (before.profile !== after.profile) changed.set(PROFILE_KEY, after.profile);
      const userId = userIdOf(before);
      if (userId) {
        if (before.settings !== after.settings) changed.set(settingsKey(userId), after.settings);
        for (const id of new Set([...before.schools.keys(), ...after.schools.keys()])) {
          for (const [path, value] of changedSchoolDocuments(id, before.schools.get(id), after.schools.get(id))) {
            changed.set(schoolsPrefix(userId) + path, value);
          }
        }
      }
      return write(changed);
    },

    isOutdated: documents.isOutdated,
    eraseProfile: () => documents.erase(PROFILE_KEY),
    eraseAccount: (userId) => {
      migrated = new Map([...migrated].filter(([key]) => !key.startsWith(`${userId}/`)));
      return documents.erase(`${userId}/`);
    },
  };
};
