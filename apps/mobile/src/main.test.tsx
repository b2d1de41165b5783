import { FREE_ENTITLEMENT, handOverUrls } from '@school-timetable/api';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Modal } from 'react-native';

import { Root } from './main';

// Storage and links run through their libraries' own JavaScript, down to native halves that reply as their sources do.
const mockPhone = { databases: {}, isFull: false, openedBy: null };
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../../../node_modules/@react-native-async-storage/async-storage/src'),
);
jest.mock(
  '../../../node_modules/@react-native-async-storage/async-storage/src/native-module/NativeAsyncStorage',
  () => {
    const rowsOf = (name) => (mockPhone.databases[name] ??= new Map());
    return {
      getValues: async (name, keys) => keys.map((key) => ({ key, value: rowsOf(name).get(key) ?? null })),
      setValues: async (name, entries) => {
        const full = { code: 'AsyncStorageError', userInfo: { type: 'SqliteException' } };
        if (mockPhone.isFull) throw Object.assign(new Error('database or disk is full'), full);
        entries.forEach(({ key, value }) => rowsOf(name).set(key, value));
        return entries;
      },
      removeValues: async (name, keys) => keys.forEach((key) => rowsOf(name).delete(key)),
      getKeys: async (name) => [...rowsOf(name).keys()],
    };
  },
);
jest.mock('react-native/Libraries/Linking/Linking', () => jest.requireActual('react-native/Libraries/Linking/Linking'));
jest.mock('react-native/Libraries/Linking/NativeLinkingManager', () => ({
  __esModule: true,
  default: { getInitialURL: async () => mockPhone.openedBy, addListener: () => {}, removeListeners: () => {} },
}));
jest.mock('../legal.json', () => ({ termsUrl: '', privacyUrl: 'https://example.org/privacy' }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-iap', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const SESSION = { token: 'token', user: { id: '00000000-0000-4000-8000-000000000001', email: 'head@example.org' } };
const DEVICE_KEY = 'k'.repeat(43);
const REPLIES = {
  'POST /auth/register': () => SESSION,
  'POST /auth/magic-link': () => ({ deviceKey: DEVICE_KEY }),
  'POST /auth/magic-link/verify': ({ token, deviceKey }) => token === 'a-link' && deviceKey === DEVICE_KEY && SESSION,
  'GET /entitlement': () => FREE_ENTITLEMENT,
  'GET /schools': () => ({ schools: [], deleted: [], revision: 0, now: new Date().toISOString() }),
};

// The server answers up to the first school, and is out of reach from then on.
global.fetch = async (url, { method, body }) => {
  const reply = REPLIES[`${method} ${new URL(url).pathname}`]?.(body && JSON.parse(body));
  if (!reply) throw new TypeError('Network request failed');
  return new Response(JSON.stringify(reply));
};

// React Native has it, and its Jest preset does not.
global.requestIdleCallback = (callback) => setTimeout(callback);

beforeEach(() => Object.assign(mockPhone, { databases: {}, isFull: false, openedBy: null }));

const SLOW = { timeout: 30_000 };
const find = (role, name) => screen.findByRole(role, { name }, SLOW);
const press = async (name) => {
  const button = await find('button', name);
  await act(async () => fireEvent.press(button));
};
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, SLOW), text);

it('runs from sign-in to a first class on React Native, and opens there again with no network', async () => {
  const app = render(<Root />);
  await type('E-mail', 'head@example.org');
  await type('Password', 'long enough');
  await press('Create account');
  await type('School name', 'Harbour School');
  await press('Create school');
  await screen.findByText('30 usable slots per class', {}, SLOW);
  await press('Save');

  await press('Add your first class');
  await type('Name', '7A');
  // Android's back button reaches a sheet as its modal's request to close.
  fireEvent(screen.UNSAFE_getAllByType(Modal)[0], 'requestClose');
  await find('button', 'Keep editing');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await press('Keep editing');
  mockPhone.isFull = true;
  await press('Save');
  await screen.findByText(/space/, {}, SLOW);
  mockPhone.isFull = false;
  await press('Save');
  expect(await find('heading', '7A')).toBeOnTheScreen();
  app.unmount();

  // So far it was a tablet, whose menu stays open.
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  render(<Root />);
  expect(await find('button', 'Classes: 1')).toBeOnTheScreen();
  expect(await screen.findByText('Offline – changes will sync', {}, SLOW)).toBeOnTheScreen();

  await press('Menu');
  // The drawer shows itself by an animation, which Jest does not run.
  const section = within(screen.UNSAFE_getByProps({ role: 'menu' })).getByText('Manage data', {
    includeHiddenElements: true,
  });
  await act(async () => fireEvent.press(section));
  expect(await find('heading', 'Manage data')).toBeOnTheScreen();
  expect(await find('button', 'Edit 7A')).toBeOnTheScreen();
});

it.each(['closed', 'running'])('signs in by a link that finds the app %s', async (state) => {
  const app = render(<Root />);
  expect(await find('button', 'Privacy policy')).toBeOnTheScreen();
  await type('E-mail', 'head@example.org');
  await press(/link/);
  await screen.findByText(/head@example.org/, {}, SLOW);

  const url = handOverUrls('a-link').phone;
  if (state === 'running') act(() => DeviceEventEmitter.emit('url', { url }));
  else {
    app.unmount();
    mockPhone.openedBy = url;
    render(<Root />);
  }
  expect(await find('heading', 'Schools')).toBeOnTheScreen();
});
