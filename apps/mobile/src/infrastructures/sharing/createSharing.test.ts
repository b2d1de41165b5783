import { Platform } from 'react-native';

import { MEDIA_TYPES } from '../../repositories/sharing';
import { createSharing } from './createSharing';

// The library's own JavaScript runs, over a native half that names files as RNShare.mm and ShareFile(s).java do.
const mockOpen = jest.fn();
jest.mock('react-native-share/src/codegenSpec/NativeRNShare', () => ({
  getConstants: () => ({}),
  isBase64File: async () => true,
  open: (options) => mockOpen(options),
}));
jest.mock('react-native-share', () => jest.requireActual('react-native-share/src'));
jest.mock('react-native/Libraries/PermissionsAndroid/PermissionsAndroid', () => ({
  __esModule: true,
  default: { PERMISSIONS: {}, check: async () => false, request: () => Promise.reject(new Error('It asked.')) },
}));

/** What Android 7 knows. */
const ANDROID_EXTENSIONS = { [MEDIA_TYPES.pdf]: 'pdf', [MEDIA_TYPES.xlsx]: 'xlsx', [MEDIA_TYPES.csv]: 'csv' };

const writtenFiles = ({ url, urls, filename, filenames, saveToFiles, type }) =>
  (urls ?? [url]).map((address, i) => {
    const bytes = Uint8Array.from(Buffer.from(address.split(',')[1], 'base64'));
    if (!urls) return [`${filename}.${ANDROID_EXTENSIONS[type] ?? null}`, bytes];
    return [saveToFiles ? `${filenames[i]}.${/\/([a-z\d]+);/i.exec(address)?.[1] ?? 'png'}` : filenames[i], bytes];
  });

const fileOf = (name, kind = 'pdf') => ({ name, kind, bytes: Uint8Array.from({ length: 40_001 }, (_, i) => i * 7) });
const FILES = [fileOf('École - 7A')];
const rejection = (code) => Object.assign(new Error(code), { code });

const sharingOn = (system) => {
  Platform.OS = system;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  return createSharing();
};

describe.each([
  ['ios', 'share'],
  ['ios', 'save'],
  ['android', 'share'],
])('on %s, %s', (system, way) => {
  it.each([
    ...Object.keys(MEDIA_TYPES).map((kind) => [`a ${kind} file`, [fileOf('École', kind)]]),
    ['several files', [fileOf('Ada'), fileOf('Şen')]],
  ])('hands over %s, whole and rightly named', async (_, files) => {
    mockOpen.mockResolvedValue({ success: true, message: 'an app' });
    expect(await sharingOn(system)[way](files)).toBe('done');
    const [options] = mockOpen.mock.lastCall;
    expect(writtenFiles(options)).toEqual(files.map(({ name, kind, bytes }) => [`${name}.${kind}`, bytes]));
    expect(!!options.saveToFiles).toBe(way === 'save');
  });

  it('fails when the system does', async () => {
    mockOpen.mockRejectedValue(rejection('not_available'));
    await expect(sharingOn(system)[way](FILES)).rejects.toThrow('not_available');
  });
});

it('is cancelled when the sheet or the Files picker is left on iOS', async () => {
  mockOpen.mockResolvedValue({ success: false, message: '' });
  expect(await sharingOn('ios').share(FILES)).toBe('cancelled');
  mockOpen.mockRejectedValue(rejection('CANCELLED'));
  expect(await sharingOn('ios').save(FILES)).toBe('cancelled');
});

it('does not take Android’s word for a cancel, and shares from the private cache', async () => {
  mockOpen.mockResolvedValue({ success: false, message: 'CANCELED' });
  const { share, save } = sharingOn('android');
  expect(await share(FILES)).toBe('unknown');
  expect(mockOpen.mock.lastCall[0].useInternalStorage).toBe(true);
  expect(save).toBeNull();
});
