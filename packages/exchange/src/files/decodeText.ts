import type { Work } from '@school-timetable/timetable';
import { strFromU8 } from 'fflate';

import { refuse } from '../remark';

const PIECE_BYTES = 16_384;

const continuesCharacter = (byte = 0): boolean => byte >> 6 === 0b10;

/** Hermes has no TextDecoder. This refuses what isn't UTF-8, where fflate's decoder would garble it. */
const fromUtf8 = (bytes: Uint8Array): string => {
  try {
    const text = decodeURIComponent(escape(strFromU8(bytes, true)));
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below.
  }
  return refuse({ kind: 'notUtf8' });
};

export function* decodeText(bytes: Uint8Array): Work<string> {
  const pieces: string[] = [];
  for (let start = 0, end = 0; start < bytes.length; start = end) {
    end = start + PIECE_BYTES;
    while (continuesCharacter(bytes[end])) end++;
    pieces.push(fromUtf8(bytes.subarray(start, end)));
    yield;
  }
  return pieces.join('').replace(/^\ufeff/, '');
}
