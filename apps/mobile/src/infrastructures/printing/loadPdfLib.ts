import type * as PdfLib from 'pdf-lib';

// Metro's development server cannot serve an `import()` from outside the app's folder. This is as lazy.
// eslint-disable-next-line @typescript-eslint/no-require-imports
export const loadPdfLib = async (): Promise<typeof PdfLib> => require('pdf-lib');
