import type { KeyObject } from 'node:crypto';

import { planOfProduct, PRODUCT_IDS } from '@school-timetable/api';
import { SignJWT } from 'jose';
import * as z from 'zod';

import { refusal } from '../refusal';
import { type Clock, MINUTE } from '../time';
import { askStore, badReceipt, STORE_PATIENCE, type StoreClient, type Subscription } from './storeClient';

const GOOGLE_URLS = { token: 'https://oauth2.googleapis.com/token', api: 'https://androidpublisher.googleapis.com' };

export type GoogleSettings = {
  packageName: string;
  clientEmail: string;
  privateKey: KeyObject;
  urls?: typeof GOOGLE_URLS;
};

/** A cancelled subscription runs until the end of what was paid for. */
const RUNNING_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => `SUBSCRIPTION_STATE_${state}`);
const SUSPENDED_STATES = ['PAUSED', 'ON_HOLD'].map((state) => `SUBSCRIPTION_STATE_${state}`);

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().nullish(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).nullish() })),
  linkedPurchaseToken: z.string().nullish(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().nullish() }).nullish(),
});

/** Asks the Google Play Developer API, as a service account. The package name in the address checks the app. */
export const createGooglePlay = (settings: GoogleSettings, now: Clock): StoreClient => {
  const { packageName, clientEmail, privateKey, urls = GOOGLE_URLS } = settings;
  let access = { token: '', expiresAt: 0 };

  const accessToken = async (): Promise<string> => {
    if (now() < access.expiresAt) return access.token;
    const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(urls.token)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(urls.token, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: AbortSignal.timeout(STORE_PATIENCE),
    });
    if (!response.ok) throw new Error(`the service account's sign-in was answered with ${response.status}`);
    const grant = grantSchema.parse(await response.json());
    access = { token: grant.access_token, expiresAt: now() + grant.expires_in * 1000 - MINUTE };
    return access.token;
  };

  const ask = async (path: string, body?: object): Promise<unknown> =>
    askStore(
      `${urls.api}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      await accessToken(),
      body,
    );

  const lookUp = async (purchaseToken: string): Promise<Subscription> => {
    const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
    const purchase = purchaseSchema.parse(await ask(`subscriptionsv2/${tokenPath}`));
    const state = purchase.subscriptionState;
    if (state === 'SUBSCRIPTION_STATE_PENDING') throw refusal('purchasePending', 'The payment has not completed yet.');
    if (state === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED')
      throw badReceipt('is for a purchase that was not paid');

    // During a change of plan there are two items, and the one still to come has no expiry.
    const [item] = purchase.lineItems
      .flatMap(({ productId, expiryTime }) => {
        const plan = planOfProduct(productId);
        return plan && expiryTime ? [{ plan, paidUntil: Date.parse(expiryTime) }] : [];
      })
      .sort((a, b) => b.paidUntil - a.paidUntil);
    if (!item) throw badReceipt('is for another product');
    const isRunning = RUNNING_STATES.includes(state);
    const awaitsWord = isRunning && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      reference: purchaseToken,
      plan: item.plan,
      expiresAt: isRunning ? item.paidUntil : Math.min(item.paidUntil, now()),
      buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      replaces: purchase.linkedPurchaseToken ?? undefined,
      mayResume: SUSPENDED_STATES.includes(state),
      acknowledge: awaitsWord
        ? () => ask(`subscriptions/${PRODUCT_IDS[item.plan]}/${tokenPath}:acknowledge`, {})
        : undefined,
    };
  };

  return { verify: lookUp, recheck: lookUp };
};
