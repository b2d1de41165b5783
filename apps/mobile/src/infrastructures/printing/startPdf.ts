import { PDFDocument } from 'pdf-lib';

import { PAPER, type PdfDraft } from '../../repositories/printing';

export const startPdf = async (title: string): Promise<PdfDraft> => {
  const document = await PDFDocument.create();
  document.setTitle(title);
  return {
    addPage: async (jpeg) => {
      const image = await document.embedJpg(jpeg);
      document.addPage([PAPER.width, PAPER.height]).drawImage(image, PAPER);
    },
    finish: () => document.save() as Promise<Uint8Array<ArrayBuffer>>,
  };
};
