import type { View } from 'react-native';

export const JPEG_QUALITY = 0.8;

export type Capture = {
  /** How many pixels of the picture one point of the view becomes. */
  pixelsPerPoint: () => number;
  /** A mounted view as a JPEG, in base64. The view may be off the screen. */
  toJpeg: (view: View) => Promise<string>;
};

/** A4 landscape, in the PDF's points. */
export const PAPER = { width: 841.89, height: 595.28 };

export type PdfDraft = {
  /** Adds a page that this JPEG, in base64, fills. */
  addPage: (jpeg: string) => Promise<void>;
  finish: () => Promise<Uint8Array<ArrayBuffer>>;
};

export type Printing = { capture: Capture; startPdf: (title: string) => Promise<PdfDraft> };
