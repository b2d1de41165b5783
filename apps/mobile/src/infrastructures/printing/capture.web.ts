import html2canvas from 'html2canvas-pro';

import { type Capture, JPEG_QUALITY } from '../../repositories/printing';

const PIXELS_PER_POINT = 2;

// This is what react-native-view-shot calls in a browser, but it would copy the whole app for every page.
export const capture: Capture = {
  pixelsPerPoint: () => PIXELS_PER_POINT,
  toJpeg: async (view) => {
    const page = view as unknown as HTMLElement;
    const canvas = await html2canvas(page, {
      scale: PIXELS_PER_POINT,
      logging: false,
      ignoreElements: (element) =>
        document.body.contains(element) && !element.contains(page) && !page.contains(element),
    });
    const [, jpeg = ''] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
    // Frees its 16 MB now, and not at some later garbage collection.
    canvas.width = 0;
    return jpeg;
  },
};
