import type { Work } from '@school-timetable/timetable';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { checkSize, IMPORT_LIMITS } from '../limits';
import { refuse } from '../remark';

const PIECE_BYTES = 2048;

const isXml = (path: string): boolean => /\.(xml|rels)$/i.test(path);

const checkUnzipped = (bytes: number): void => checkSize(bytes, IMPORT_LIMITS.unzippedMegabytes, 'tooLargeUnzipped');

const orDamaged = (unzip: () => void): void => {
  try {
    unzip();
  } catch {
    refuse({ kind: 'damagedWorkbook' });
  }
};

const joined = (pieces: readonly Uint8Array[]): Uint8Array => {
  const whole = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return whole;
};

/** The XML files of a zip, by their path in lower case. */
export function* unzipXml(zip: Uint8Array): Work<Map<string, Uint8Array>> {
  let declared = 0;
  orDamaged(() =>
    unzipSync(zip, { filter: (file) => ((declared += isXml(file.name) ? file.originalSize : 0), false) }),
  );
  checkUnzipped(declared);

  // The declared sizes may be false, so what comes out is counted too.
  let unzipped = 0;
  const files = new Map<string, Uint8Array>();
  const stream = new Unzip((file) => {
    if (!isXml(file.name)) return;
    const pieces: Uint8Array[] = [];
    file.ondata = (error, piece, isLast) => {
      if (error) throw error;
      unzipped += piece.length;
      pieces.push(piece);
      if (isLast) files.set(file.name.toLowerCase(), joined(pieces));
    };
    file.start();
  });
  stream.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += PIECE_BYTES) {
    orDamaged(() => stream.push(zip.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= zip.length));
    checkUnzipped(unzipped);
    yield;
  }
  return files;
}
