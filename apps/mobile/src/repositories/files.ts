import type * as ExchangePackage from '@school-timetable/exchange';

export type Exchange = typeof ExchangePackage;

/** `size` is in bytes, and null where the system doesn't say. Nothing is read until it is asked for. */
export type ChosenFile = { name: string; size: number | null; read: () => Promise<Uint8Array> };

export type Files = {
  /** Null when the user chooses none. */
  choose: () => Promise<ChosenFile | null>;
  /** What reads and writes files. Its libraries are left unloaded until then. */
  loadExchange: () => Promise<Exchange>;
};
