import { PAPER, type PdfDraft } from '../../repositories/printing';
import { loadPdfLib } from './loadPdfLib';

export const startPdf = async (title: string): Promise<PdfDraft> => {
  const { PDFDocument } = await loadPdfLib();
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
