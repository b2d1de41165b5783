import type { KeyObject } from 'node:crypto';

import { planOfProduct } from '@school-timetable/api';
import { decodeJwt, SignJWT } from 'jose';
import * as z from 'zod';

import type { Clock } from '../time';
import { askStore, badReceipt, type StoreClient, type Subscription } from './storeClient';

const APPLE_URLS = { Production: 'https://api.storekit.apple.com', Sandbox: 'https://api.storekit-sandbox.apple.com' };
type Environment = keyof typeof APPLE_URLS;

export type AppleSettings = {
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  urls?: typeof APPLE_URLS;
};

const ACTIVE = 1;
const BILLING_RETRY = 3;
const GRACE_PERIOD = 4;

const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d{1,30}$/),
  environment: z.enum(['Production', 'Sandbox']),
  bundleId: z.string(),
  productId: z.string(),
  originalPurchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
});

type Transaction = z.output<typeof transactionSchema>;

const statusesSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

const renewalSchema = z.object({ gracePeriodExpiresDate: z.number() });

const readTransaction = (signed: string): Transaction => transactionSchema.parse(decodeJwt(signed));

const readReceipt = (receipt: string): Transaction => {
  try {
    return readTransaction(receipt);
  } catch {
    throw badReceipt('is not a signed App Store subscription');
  }
};

/** Asks the App Store Server API. A receipt only says what to ask about: every fact comes from Apple, over TLS. */
export const createAppStore = (settings: AppleSettings, now: Clock): StoreClient => {
  const { bundleId, issuerId, keyId, privateKey, urls = APPLE_URLS } = settings;

  const lookUp = async (environment: Environment, id: string, claimed?: Transaction): Promise<Subscription> => {
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const { data } = statusesSchema.parse(await askStore(`${urls[environment]}/inApps/v1/subscriptions/${id}`, token));
    const latest = data.flatMap((group) => group.lastTransactions).find((each) => each.originalTransactionId === id);
    if (!latest) throw badReceipt('is not for a subscription');

    const transaction = readTransaction(latest.signedTransactionInfo);
    const plan = planOfProduct(transaction.productId);
    if (transaction.bundleId !== bundleId || !plan) throw badReceipt('is for another app or product');
    // Transaction ids can be guessed, so a receipt must also know what only its holder would.
    const privateFacts = ['appAccountToken', 'originalPurchaseDate'] as const;
    if (claimed && privateFacts.some((fact) => claimed[fact] !== transaction[fact])) {
      throw badReceipt("does not match the store's record");
    }
    const paidUntil =
      latest.status === GRACE_PERIOD
        ? renewalSchema.parse(decodeJwt(latest.signedRenewalInfo)).gracePeriodExpiresDate
        : (transaction.revocationDate ?? transaction.expiresDate);
    const isRunning = latest.status === ACTIVE || latest.status === GRACE_PERIOD;
    return {
      reference: `${environment}:${id}`,
      plan,
      expiresAt: isRunning ? paidUntil : Math.min(paidUntil, now()),
      buyerId: transaction.appAccountToken,
      mayResume: latest.status === BILLING_RETRY,
    };
  };

  return {
    verify: async (receipt) => {
      const claimed = readReceipt(receipt);
      return lookUp(claimed.environment, claimed.originalTransactionId, claimed);
    },
    recheck: (reference) => lookUp(...(reference.split(':') as [Environment, string])),
  };
};
