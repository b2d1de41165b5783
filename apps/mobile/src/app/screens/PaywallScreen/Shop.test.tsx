import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { ServicesProvider } from '../../contexts/services';
import { i18n } from '../../translations/i18n';
import { Shop } from './Shop';

const SLOW = { timeout: 30_000 };
const OFFERS = [
  { plan: 'month', price: '€4.99' },
  { plan: 'year', price: '€39.99' },
];

const openShop = (purchases, lastSource = null) => {
  const legalLinks = { termsUrl: 'https://example.org/terms', privacyUrl: '' };
  render(
    <ServicesProvider services={{ purchases, legalLinks, device: { start: () => undefined } }}>
      <Shop lastSource={lastSource} />
    </ServicesProvider>,
  );
};
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }, SLOW));

beforeAll(() => i18n.changeLanguage('en'));

it("shows the store's prices, the renewal terms and the legal links that are set, and buys the chosen plan", async () => {
  const buy = jest.fn(async () => 'pending');
  openShop({ listOffers: async () => OFFERS, buy });
  await press('radio', /€4.99 a month/);
  expect(screen.getByRole('radio', { name: /€39.99 a year/, checked: false })).toBeTruthy();
  expect(screen.getByText(/renews automatically/)).toBeTruthy();
  expect(screen.queryByText('Privacy policy')).toBeNull();
  await press('button', 'Terms of use');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/terms');

  await press('button', 'Subscribe');
  await screen.findByText(/waiting for the payment/, {}, SLOW);
  expect(buy).toHaveBeenCalledWith('month');
});

it.each([
  ['ios', 'google', /App Store/, /Google|Android/],
  ['android', 'apple', /Google Play/, /App Store|iPhone/],
])('on %s names only its own store, even for a plan from %s', async (system, source, own, other) => {
  Platform.OS = system;
  openShop({ listOffers: async () => OFFERS }, source);
  await screen.findByText(own, {}, SLOW);
  expect(screen.queryByText(other)).toBeNull();
  expect(screen.getByText(/on the device where you bought it/)).toBeTruthy();
});

it('leads to the store when a plan is suspended', async () => {
  Platform.OS = 'android';
  openShop({ listOffers: async () => OFFERS, buy: async () => 'suspended' });
  await press('button', 'Subscribe');
  await press('button', 'Manage subscription');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://play.google.com/store/account/subscriptions');
});

it('still offers Restore when the store lists no plan, and can ask again', async () => {
  openShop({ listOffers: jest.fn().mockResolvedValueOnce([]).mockResolvedValue(OFFERS) });
  await screen.findByRole('button', { name: 'Restore purchases' }, SLOW);
  await press('button', 'Retry');
  await screen.findByRole('button', { name: 'Subscribe' }, SLOW);
});
