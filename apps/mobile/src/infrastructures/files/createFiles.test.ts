import { finish } from '@school-timetable/timetable';
import { DeviceEventEmitter } from 'react-native';

import { createFiles } from './createFiles';

// The picker's JavaScript and React Native's own requests, blobs and file reader run, over native halves that reply as
// their sources do.
const mockPhone = { pick: jest.fn(), files: new Map() };
jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('../../../../../node_modules/@react-native-documents/picker/src'),
);
jest.mock('../../../../../node_modules/@react-native-documents/picker/src/spec/NativeDocumentPicker', () => ({
  NativeDocumentPicker: { pick: (options) => mockPhone.pick(options) },
}));
jest.mock('react-native/Libraries/Blob/NativeBlobModule', () => ({
  __esModule: true,
  default: { getConstants: () => ({}), addNetworkingHandler: () => {} },
}));
jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({
  __esModule: true,
  default: {
    readAsDataURL: async ({ blobId }) => `data:text/csv;base64,${mockPhone.files.get(blobId).toString('base64')}`,
  },
}));
jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => ({
  __esModule: true,
  default: {
    sendRequest: (...request) => mockPhone.sendRequest(...request),
    addListener: () => {},
    removeListeners: () => {},
  },
}));

/** A local file comes with no status and no headers. */
mockPhone.sendRequest = ({ url, responseType }, giveId) => {
  giveId(1);
  const file = responseType === 'blob' && mockPhone.files.get(url);
  setTimeout(() => {
    if (file) DeviceEventEmitter.emit('didReceiveNetworkData', [1, { blobId: url, offset: 0, size: file.length }]);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [1, file ? null : 'File not found', false]);
  });
};

beforeAll(() => {
  global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  global.FileReader = jest.requireActual('react-native/Libraries/Blob/FileReader').default;
});

const SHEET = Buffer.from('Classe;Matière;Enseignant;Heures\n6ème A;Français;FRÉ;5\n');

it.each(['file:///tmp/Inbox/r%C3%A9partition.csv', 'content://com.android.providers.downloads.documents/document/7'])(
  'gives the bytes at %s, which the import then reads',
  async (uri) => {
    mockPhone.files.set(uri, SHEET);
    mockPhone.pick.mockResolvedValue([
      { uri, name: 'répartition.csv', size: SHEET.length, type: 'text/csv', error: null },
    ]);
    const files = createFiles();
    const file = await files.choose();
    expect(mockPhone.pick).toHaveBeenLastCalledWith(
      expect.objectContaining({ mode: 'import', allowMultiSelection: false }),
    );
    expect(file).toMatchObject({ name: 'répartition.csv', size: SHEET.length });

    const { readSource } = await files.loadExchange();
    expect(finish(readSource(await file.read())).sheets[0].rows[1].cells).toEqual(['6ème A', 'Français', 'FRÉ', '5']);
  },
);

it('is silent when the user cancels, and fails when the picker does', async () => {
  mockPhone.pick
    .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })
    .mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  expect(await createFiles().choose()).toBeNull();
  await expect(createFiles().choose()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('fails to read a file that has gone', async () => {
  mockPhone.pick.mockResolvedValue([{ uri: 'file:///gone.csv', name: null, size: null, type: null, error: null }]);
  await expect((await createFiles().choose()).read()).rejects.toThrow('could not be opened');
});
