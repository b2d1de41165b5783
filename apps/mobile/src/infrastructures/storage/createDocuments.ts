import type { AsyncStorage } from '@react-native-async-storage/async-storage';

import { failure } from '../../repositories/problem';

export type KeyValueStorage = Pick<AsyncStorage, 'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'>;

/** JSON values of any size, under a format number. */
export type Documents = {
  /**
   * The documents whose keys start with `prefix`. One that is not JSON, or fails `isSound`, is listed as damaged, and
   * is copied to a key of its own by the write that first replaces it.
   */
  read: (
    prefix: string,
    isSound: (key: string, value: unknown) => boolean,
  ) => Promise<{ found: Map<string, unknown>; damaged: string[]; inFormat1: string[] }>;
  /** All or nothing. `undefined` removes a document. */
  write: (documents: ReadonlyMap<string, unknown>) => Promise<void>;
  erase: (prefix: string) => Promise<void>;
  isOutdated: () => Promise<boolean>;
};

const FORMAT = 2;
const REVISION_KEY = 'revision';
/** A character takes up to 3 bytes, and Android reads at most about 2 MB a value. */
const PART_LENGTH = 250_000;
/** SQLite on older Android takes 999 parameters a statement. */
const KEYS_A_CALL = 500;

const partKey = (key: string, part: number): string => (part === 0 ? key : `${key}+${part}`);
const isDocumentKey = (key: string): boolean => !/[+!]/.test(key);

const splitText = (text: string): string[] => {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const endsInsidePair = (text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PART_LENGTH + (endsInsidePair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
};

const inSlices = <Result>(keys: string[], call: (keys: string[]) => Promise<Result>): Promise<Result[]> =>
  Promise.all(
    Array.from({ length: Math.ceil(keys.length / KEYS_A_CALL) }, (_, slice) =>
      call(keys.slice(slice * KEYS_A_CALL, (slice + 1) * KEYS_A_CALL)),
    ),
  );

const parseEnvelope = (text: string): { format?: unknown; value?: unknown } => {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
};

export const createDocuments = (storage: KeyValueStorage, newId: () => string): Documents => {
  let revision: string | null = null;
  const partCounts = new Map<string, number>();
  const damagedParts = new Map<string, string[]>();

  const storedRevision = async (): Promise<string | null> =>
    (await storage.getMany([REVISION_KEY]))[REVISION_KEY] ?? null;
  const keysUnder = async (prefix: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    read: async (prefix, isSound) => {
      const revisionRead = await storedRevision();
      const keys = await keysUnder(prefix);
      const texts: Record<string, string | null> = Object.assign({}, ...(await inSlices(keys, storage.getMany)));
      const found = new Map<string, unknown>();
      const damaged: string[] = [];
      const inFormat1: string[] = [];
      for (const key of keys.filter(isDocumentKey)) {
        const parts: string[] = [];
        for (let part; (part = texts[partKey(key, parts.length)]);) parts.push(part);
        partCounts.set(key, parts.length);
        damagedParts.delete(key);
        if (parts.length === 0) continue;
        const { format, value } = parseEnvelope(parts.join(''));
        if (typeof format === 'number' && format > FORMAT) throw failure({ kind: 'needsNewerApp' });
        if ((format === FORMAT || format === 1) && isSound(key, value)) {
          found.set(key, value);
          if (format === 1) inFormat1.push(key);
        } else {
          damaged.push(key);
          damagedParts.set(key, parts);
        }
      }
      revision = revisionRead;
      return { found, damaged, inFormat1 };
    },

    write: async (documents) => {
      const nextRevision = newId();
      const texts: Record<string, string> = { [REVISION_KEY]: nextRevision };
      const counts = [...documents].map(([key, value]) => {
        const parts = value === undefined ? [] : splitText(JSON.stringify({ format: FORMAT, value }));
        // Only `setMany` is one transaction, so what goes is blanked here and removed afterwards.
        for (let part = 0; part < Math.max(parts.length, partCounts.get(key) ?? 0); part++) {
          texts[partKey(key, part)] = parts[part] ?? '';
        }
        damagedParts.get(key)?.forEach((text, part) => (texts[partKey(`${key}!${nextRevision}`, part)] = text));
        return [key, parts.length] as const;
      });
      await storage.setMany(texts);
      revision = nextRevision;
      for (const [key, count] of counts) {
        partCounts.set(key, count);
        damagedParts.delete(key);
      }
      const blanked = Object.keys(texts).filter((key) => texts[key] === '');
      await inSlices(blanked, storage.removeMany).catch(() => undefined);
    },

    erase: async (prefix) => {
      // The revision goes too, so that other tabs read again.
      await inSlices([...(await keysUnder(prefix)), REVISION_KEY], storage.removeMany);
      revision = null;
    },

    isOutdated: async () => (await storedRevision()) !== revision,
  };
};
