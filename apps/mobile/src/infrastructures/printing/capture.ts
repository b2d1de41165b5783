import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { type Capture, JPEG_QUALITY } from '../../repositories/printing';

const nextFrame = (): Promise<unknown> => new Promise((resolve) => requestAnimationFrame(resolve));

// It asks for no width or height: Android reads them as pixels and iOS as points, and neither would add detail.
export const capture: Capture = {
  pixelsPerPoint: () => PixelRatio.get(),
  toJpeg: async (view) => {
    // The native views are made on the frame after React's commit.
    await nextFrame();
    await nextFrame();
    // Base64 leaves no temporary file. Without `useRenderInContext`, iOS gives a blank picture of a large view.
    return captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'base64', useRenderInContext: true });
  },
};
