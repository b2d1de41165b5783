import type * as PdfLib from 'pdf-lib';

export const loadPdfLib = (): Promise<typeof PdfLib> => import('pdf-lib');
