import { type HandOver, MEDIA_TYPES, type OutgoingFile, type Sharing } from '../../repositories/sharing';

/** Safari reads the address some time after the click. */
const ADDRESS_LIFE_MS = 1000;

const fileOf = ({ name, kind, bytes }: OutgoingFile): File =>
  new File([bytes as BlobPart], `${name}.${kind}`, { type: MEDIA_TYPES[kind] });

const archiveOf = async (files: readonly OutgoingFile[], name: string): Promise<File> => {
  const { zipSync } = await import('fflate');
  const entries = Object.fromEntries(files.map(({ name, kind, bytes }) => [`${name}.${kind}`, bytes]));
  return new File([zipSync(entries, { level: 0 }) as BlobPart], `${name}.zip`, { type: 'application/zip' });
};

// A browser blocks downloads after the first few, so several files go as one archive.
const save: HandOver = async (files, together = files[0]!.name) => {
  const file = files.length === 1 ? fileOf(files[0]!) : await archiveOf(files, together);
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
  return 'done';
};

const share: HandOver = async (outgoing, together) => {
  const files = outgoing.map(fileOf);
  if (!navigator.canShare?.({ files })) return save(outgoing, together);
  try {
    await navigator.share({ files });
    return 'done';
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'AbortError') return 'cancelled';
    // A browser opens its share sheet only within seconds of a tap, and only for a few files of some kinds.
    if (name === 'NotAllowedError') return save(outgoing, together);
    throw error;
  }
};

export const createSharing = (): Sharing => ({ share, save });
