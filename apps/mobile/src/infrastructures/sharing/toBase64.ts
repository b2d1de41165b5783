/** A multiple of 3, so that only the last piece is padded. */
const PIECE = 3 * 4096;

/** Leaves the work to the engine. pdf-lib's own encoder adds one letter at a time to a string of many megabytes. */
export const toBase64 = (bytes: Uint8Array): string => {
  const pieces: string[] = [];
  for (let from = 0; from < bytes.length; from += PIECE) {
    pieces.push(btoa(Reflect.apply(String.fromCharCode, null, bytes.subarray(from, from + PIECE))));
  }
  return pieces.join('');
};
