import { FREE_ENTITLEMENT } from '@school-timetable/api';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Root } from './main';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-iap', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

const REPLIES = {
  'POST /auth/register': {
    token: 'token',
    user: { id: '00000000-0000-4000-8000-000000000001', email: 'head@example.org' },
  },
  'GET /entitlement': FREE_ENTITLEMENT,
  'GET /schools': { schools: [], deleted: [] },
};

// The server answers up to the first school, and is out of reach from then on.
global.fetch = async (url, { method }) => {
  const reply = REPLIES[`${method} ${new URL(url).pathname}`];
  if (!reply) throw new TypeError('Network request failed');
  return new Response(JSON.stringify(reply));
};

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
  await press('Keep editing');
  await press('Save');
  expect(await find('heading', '7A')).toBeOnTheScreen();
  app.unmount();

  render(<Root />);
  expect(await find('button', 'Classes: 1')).toBeOnTheScreen();
  expect(await screen.findByText('Offline – changes will sync', {}, SLOW)).toBeOnTheScreen();
});
