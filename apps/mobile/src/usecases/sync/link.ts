import { type DeviceData, type SchoolCopy, withSettings } from '../../repositories/deviceData';
import { withSchool } from '../copy/entries';
import type { SignedInCall } from '../createSignedInCall';

/** One sync's way to the server and to the data of the account that it began with. */
export type Link = {
  call: SignedInCall;
  read: () => DeviceData;
  /** Stores a change. With full storage it does nothing, since work that only this device has must still be sent. */
  keep: (change: (data: DeviceData) => DeviceData) => Promise<void>;
  isStorageFull: () => boolean;
};

/** What every reply says of the server. */
export type ServerState = { now: string; revision: number };

/** Stores what a reply made of a school together with the revision that it came from. */
export const withReply = (data: DeviceData, reply: ServerState, id: string, copy: SchoolCopy | null): DeviceData => {
  const after = withSchool(data, id, copy);
  if (after === data) return data;
  return withSettings(after, { seen: Math.max(data.settings.seen, reply.revision), heardAt: Date.parse(reply.now) });
};
