import { Platform } from 'react-native';

import { createSharing } from './createSharing';

// The library's own JavaScript runs, over the replies of RNShare.mm and RNShareImpl.java.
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

const FILE = { name: 'École - 7A', bytes: Uint8Array.from({ length: 40_001 }, (_, i) => i * 7) };
const ADDRESS = `data:application/pdf;base64,${Buffer.from(FILE.bytes).toString('base64')}`;
const rejection = (code) => Object.assign(new Error(code), { code });

const sharingOn = (system) => {
  Platform.OS = system;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
  return createSharing();
};

describe('on iOS', () => {
  it('shares a file whose name ends in .pdf', async () => {
    mockOpen.mockResolvedValue({ success: true, message: 'com.apple.UIKit.activity.Mail' });
    expect(await sharingOn('ios').share(FILE)).toBe('done');
    expect(mockOpen.mock.lastCall[0]).toMatchObject({
      urls: [ADDRESS],
      filenames: ['École - 7A.pdf'],
      saveToFiles: false,
    });
  });

  it('saves to Files under a name that the library completes', async () => {
    mockOpen.mockResolvedValue({ success: true, message: 'com.apple.DocumentsApp' });
    expect(await sharingOn('ios').save(FILE)).toBe('done');
    expect(mockOpen.mock.lastCall[0]).toMatchObject({ urls: [ADDRESS], filenames: ['École - 7A'], saveToFiles: true });
  });

  it('is silent when the sheet or the Files picker is left', async () => {
    mockOpen.mockResolvedValue({ success: false, message: '' });
    expect(await sharingOn('ios').share(FILE)).toBe('cancelled');
    mockOpen.mockRejectedValue(rejection('CANCELLED'));
    expect(await sharingOn('ios').save(FILE)).toBe('cancelled');
  });

  it('fails when the chosen activity does', async () => {
    mockOpen.mockRejectedValue(rejection('error'));
    await expect(sharingOn('ios').share(FILE)).rejects.toMatchObject({ code: 'error' });
  });
});

describe('on Android', () => {
  it('shares from the private cache and asks for no permission', async () => {
    mockOpen.mockResolvedValue({ success: true, message: 'com.example/.Receiver' });
    const { share, save } = sharingOn('android');
    expect(await share(FILE)).toBe('done');
    expect(mockOpen.mock.lastCall[0]).toMatchObject({
      url: ADDRESS,
      type: 'application/pdf',
      filename: 'École - 7A',
      useInternalStorage: true,
    });
    expect(save).toBeNull();
  });

  it('is silent when the chooser is left', async () => {
    mockOpen.mockResolvedValue({ success: false, message: 'CANCELED' });
    expect(await sharingOn('android').share(FILE)).toBe('cancelled');
  });

  it('fails when no app takes the file', async () => {
    mockOpen.mockRejectedValue(new Error('not_available'));
    await expect(sharingOn('android').share(FILE)).rejects.toThrow('not_available');
  });
});
