import type { KeyObject } from 'node:crypto';

import { planOfProduct } from '@school-timetable/api';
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

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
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

  const lookUp = async (purchaseToken: string): Promise<Subscription> => {
    const path = `applications/${packageName}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const purchase = purchaseSchema.parse(
      await askStore(`${urls.api}/androidpublisher/v3/${path}`, await accessToken()),
    );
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
    return {
      reference: purchaseToken,
      plan: item.plan,
      expiresAt: RUNNING_STATES.includes(state) ? item.paidUntil : Math.min(item.paidUntil, now()),
      buyerId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
      replaces: purchase.linkedPurchaseToken ?? undefined,
    };
  };

  return { verify: lookUp, recheck: lookUp };
};
