import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { PDFDict, PDFDocument, PDFName, type PDFNumber, type PDFRawStream } from 'pdf-lib';

import { button } from './steps';

export type Pdf = { name: string; bytes: Buffer };
export type PdfPage = { width: number; height: number; dpi: number; jpeg: Buffer };

export const pagesOf = async ({ bytes }: Pdf): Promise<PdfPage[]> => {
  const document = await PDFDocument.load(bytes);
  return document.getPages().map((page) => {
    const [reference] = page.node.Resources()!.lookup(PDFName.of('XObject'), PDFDict).values();
    const image = document.context.lookup(reference) as PDFRawStream;
    const pixels = (image.dict.get(PDFName.of('Width')) as PDFNumber).asNumber();
    return { ...page.getSize(), dpi: (72 * pixels) / page.getWidth(), jpeg: Buffer.from(image.contents) };
  });
};

/** Presses Save or Share, and reads the download that follows. */
export const downloadPdf = async (page: Page, label = 'Save'): Promise<Pdf> => {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 600_000 }),
    button(page, label).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
};

export type ShareSheet = { opened: number; received: Pdf[]; answer: 'share' | 'AbortError' | 'NotAllowedError' };

/** Gives the page a Web Share sheet, which desktop Chromium lacks. Call it before the page loads. */
export const addShareSheet = async (page: Page): Promise<ShareSheet> => {
  const sheet: ShareSheet = { opened: 0, received: [], answer: 'share' };
  await page.exposeFunction('openShareSheet', (files: [name: string, address: string][]) => {
    for (const [name, address] of sheet.answer === 'share' ? files : []) {
      sheet.received.push({ name, bytes: Buffer.from(address.split(',')[1]!, 'base64') });
    }
    sheet.opened++;
    return sheet.answer;
  });
  await page.addInitScript(`
    navigator.canShare = ({ files }) => files.every(({ type }) => type === 'application/pdf');
    navigator.share = async ({ files }) => {
      const read = (file) => new Promise((resolve) => {
        const reader = new FileReader();
        reader.onload = () => resolve([file.name, reader.result]);
        reader.readAsDataURL(file);
      });
      const answer = await openShareSheet(await Promise.all(files.map(read)));
      if (answer !== 'share') throw new DOMException('Not shared', answer);
    };
  `);
  return sheet;
};
