import type { Work } from '@school-timetable/timetable';
import { strFromU8 } from 'fflate';

import { incomingOf, readBackup } from './backup/readBackup';
import type { Backup } from './backup/writeBackup';
import { readFet } from './fet/readFet';
import { decodeText } from './files/decodeText';
import type { Incoming } from './incoming';
import { checkSize, IMPORT_LIMITS, MEGABYTE } from './limits';
import type { OnProgress } from './progress';
import { refusalIn, refuse, type Remark } from './remark';
import { readDelimited } from './sheets/readDelimited';
import type { Sheet } from './sheets/sheet';
import { readWorkbook } from './xlsx/readWorkbook';

/** A file as it has been read. There is at least one sheet, and its columns have no meaning yet. */
export type Source =
  | { kind: 'sheets'; sheets: Sheet[] }
  | { kind: 'school'; incoming: Incoming; backup?: Backup }
  | { kind: 'refused'; faults: Remark[] };

const START_LENGTH = 1024;

// A byte order mark may come first, as three bytes or as one character.
const XML = /^(\xef\xbb\xbf)?\s*<(\?xml|!|fet|html)/i;
const JSON_OBJECT = /^(\xef\xbb\xbf)?\s*\{/;

const fromSheets = (all: Sheet[]): Source => {
  const sheets = all.filter(({ rows }) => rows.length > 0);
  return sheets.length > 0 ? { kind: 'sheets', sheets } : refuse({ kind: 'emptyFile' });
};

function* read(content: Uint8Array | string, onProgress: OnProgress): Work<Source> {
  const isText = typeof content === 'string';
  const start = isText ? content.slice(0, START_LENGTH) : strFromU8(content.subarray(0, START_LENGTH), true);
  const isJson = JSON_OBJECT.test(start);
  checkSize(content.length, isJson ? IMPORT_LIMITS.backupMegabytes : IMPORT_LIMITS.fileMegabytes, 'tooLarge');
  if (!isText && start.startsWith('PK\x03\x04')) return fromSheets(yield* readWorkbook(content, onProgress));
  if (!isText && start.startsWith('\xd0\xcf\x11\xe0')) refuse({ kind: 'otherSpreadsheet' });

  const text = isText ? content : yield* decodeText(content);
  if (isJson) {
    const backup = yield* readBackup(text, onProgress);
    return { kind: 'school', incoming: incomingOf(backup), backup };
  }
  if (XML.test(start)) return { kind: 'school', incoming: yield* readFet(text, onProgress) };
  return fromSheets([readDelimited(text)]);
}

/** A file's bytes, or pasted text. Its kind is told by what it holds, not by its name. */
export function* readSource(content: Uint8Array | string, onProgress: OnProgress = () => {}): Work<Source> {
  try {
    return yield* read(content, onProgress);
  } catch (error) {
    return { kind: 'refused', faults: refusalIn(error) };
  }
}

/** For a file that is too large to be worth opening, whatever its kind. */
export const refusalBySize = (bytes: number): Source | null => {
  const megabytes = IMPORT_LIMITS.backupMegabytes;
  return bytes > megabytes * MEGABYTE
    ? { kind: 'refused', faults: [{ kind: 'tooLarge', values: { megabytes } }] }
    : null;
};
