import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';

import type { Files } from '../../repositories/files';

/** As a blob, because only then does React Native on Android open a content:// address. `fetch` would refuse its status. */
const blobAt = (uri: string): Promise<Blob> =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.responseType = 'blob';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error('The file could not be opened.'));
    request.open('GET', uri);
    request.send();
  });

const bytesOf = (blob: Blob): Promise<Uint8Array> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(new Uint8Array(reader.result as ArrayBuffer));
    reader.onerror = () => reject(reader.error);
    reader.readAsArrayBuffer(blob);
  });

export const createFiles = (): Files => ({
  choose: async () => {
    try {
      // Any type, since no system knows a FET file, and Android has several types for CSV.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      return { name: name ?? '', size, read: () => blobAt(uri).then(bytesOf) };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
  // Metro's development server cannot serve an `import()` from outside the app's folder. This is as lazy.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  loadExchange: async () => require('@school-timetable/exchange'),
});
