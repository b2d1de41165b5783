import type { HandOver, PdfFile, Sharing } from '../../repositories/printing';

/** Safari reads the address some time after the click. */
const ADDRESS_LIFE_MS = 1000;

const fileOf = ({ name, bytes }: PdfFile): File => new File([bytes], `${name}.pdf`, { type: 'application/pdf' });

const save: HandOver = async (pdf) => {
  const file = fileOf(pdf);
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
  return 'done';
};

const share: HandOver = async (pdf) => {
  const files = [fileOf(pdf)];
  if (!navigator.canShare?.({ files })) return save(pdf);
  try {
    await navigator.share({ files });
    return 'done';
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'AbortError') return 'cancelled';
    // A browser opens its share sheet only within seconds of a tap, and a long export takes more.
    if (name === 'NotAllowedError') return save(pdf);
    throw error;
  }
};

export const createSharing = (): Sharing => ({ share, save });
