import { type Capture, JPEG_QUALITY } from '../../repositories/printing';

/** A copy of the element as a picture that the browser lays out and paints itself. Fonts are the system's, so it needs no files. */
const pictureOf = async (page: HTMLElement, width: number, height: number): Promise<HTMLImageElement> => {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules].map(({ cssText }) => cssText));
  const style = Object.assign(document.createElement('style'), { textContent: rules.join('') });
  const content = [style, page].map((node) => new XMLSerializer().serializeToString(node)).join('');
  const size = `width="${width}" height="${height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${content}</foreignObject></svg>`;
  const picture = new Image();
  // XML allows no control characters or half characters, and a blob's address would bar the canvas from being read.
  picture.src = `data:image/svg+xml,${encodeURIComponent(svg.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, (odd) => (odd === '\n' ? odd : ' ')))}`;
  await picture.decode();
  return picture;
};

// In a browser react-native-view-shot repaints the page in script, which takes several times as long.
export const capture: Capture = {
  // Safari misplaces the parts of a picture like this when it is scaled.
  pixelsPerPoint: () => 1,
  toJpeg: async (view) => {
    const page = view as unknown as HTMLElement;
    const { offsetWidth: width, offsetHeight: height } = page;
    const picture = await pictureOf(page, width, height);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    canvas.getContext('2d', { alpha: false, willReadFrequently: true })!.drawImage(picture, 0, 0);
    const [, jpeg = ''] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
    // Frees its 16 MB now, and not at some later garbage collection.
    canvas.width = 0;
    return jpeg;
  },
};
