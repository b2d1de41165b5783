import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';

import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { onTestFinished } from 'vitest';

import { createAppStore } from '../billing/appStore';
import { createGooglePlay } from '../billing/googlePlay';
import type { StoreClient } from '../billing/storeClient';
import { bearerTokenOf } from '../http/callRoutes';
import type { Clock } from '../time';

/** A subscription in a store's books, which a test changes as time passes. */
export type Sale = {
  state: 'active' | 'cancelled' | 'grace' | 'onHold' | 'paused' | 'expired' | 'refunded' | 'pending';
  productId: string;
  /** The end of the paid period, or of the grace period. */
  expiresAt: number;
  buyerId?: string;
  appId?: string;
  replaces?: string;
  sandbox?: boolean;
  isAcknowledged?: boolean;
};

export type StoreMock = {
  client: StoreClient;
  /** Books the sale, and gives its receipt. */
  sell: (sale: Sale) => Promise<string>;
  /** While `outage` is set, the store answers with that status and `errorCode`, to addresses that hold `only`. */
  traffic: { requests: number; outage?: number; errorCode?: number; only?: string };
};

const APP_ID = 'org.example.timetable';
const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

const listen = async (
  addRoutes: (app: FastifyInstance) => void,
): Promise<{ url: string } & Pick<StoreMock, 'traffic'>> => {
  const app = fastify();
  const traffic: StoreMock['traffic'] = { requests: 0 };
  app.addHook('onRequest', async (request, reply) => {
    traffic.requests++;
    const { outage, errorCode, only = '' } = traffic;
    if (outage && request.url.includes(only)) await reply.status(outage).send({ errorCode });
  });
  addRoutes(app);
  onTestFinished(() => app.close());
  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), traffic };
};

const paramsOf = (request: FastifyRequest): Record<string, string> => request.params as Record<string, string>;

const APPLE_STATUS = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5, pending: 0, paused: 0 };

export const startAppStoreMock = async (now: Clock): Promise<StoreMock> => {
  const sales = new Map<string, Sale>();
  const sign = (claims: object): Promise<string> =>
    new SignJWT({ ...claims }).setProtectedHeader({ alg: 'ES256' }).sign(appleKeys.privateKey);
  const environmentOf = (sale: Sale): string => (sale.sandbox ? 'Sandbox' : 'Production');
  const transactionOf = (id: string, sale: Sale): Promise<string> =>
    sign({
      originalTransactionId: id,
      originalPurchaseDate: 1_790_000_000_000,
      environment: environmentOf(sale),
      bundleId: sale.appId ?? APP_ID,
      productId: sale.productId,
      expiresDate: sale.state === 'grace' ? now() - 1 : sale.expiresAt,
      revocationDate: sale.state === 'refunded' ? now() - 1 : undefined,
      appAccountToken: sale.buyerId,
    });

  const { url, traffic } = await listen((app) =>
    app.get('/:environment/inApps/v1/subscriptions/:id', async (request, reply) => {
      const expected = { issuer: 'issuer', audience: 'appstoreconnect-v1', typ: 'JWT', maxTokenAge: '1h' };
      const { payload, protectedHeader } = await jwtVerify(bearerTokenOf(request)!, appleKeys.publicKey, expected);
      if (payload.bid !== APP_ID || protectedHeader.kid !== 'key') return reply.status(401).send();
      const { environment, id = '' } = paramsOf(request);
      const sale = sales.get(id);
      if (!sale || environmentOf(sale) !== environment) return reply.status(404).send({ errorCode: 4040010 });
      const latest = {
        originalTransactionId: id,
        status: APPLE_STATUS[sale.state],
        signedTransactionInfo: await transactionOf(id, sale),
        signedRenewalInfo: await sign(sale.state === 'grace' ? { gracePeriodExpiresDate: sale.expiresAt } : {}),
      };
      return {
        environment,
        bundleId: APP_ID,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [latest] }],
      };
    }),
  );
  const urls = { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` };
  const settings = { bundleId: APP_ID, issuerId: 'issuer', keyId: 'key', privateKey: appleKeys.privateKey, urls };
  return {
    traffic,
    client: createAppStore(settings, now),
    sell: (sale) => {
      const id = String(randomInt(2 ** 47));
      sales.set(id, sale);
      return transactionOf(id, sale);
    },
  };
};

const GOOGLE_STATE = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  paused: 'PAUSED',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

export const startGooglePlayMock = async (now: Clock): Promise<StoreMock> => {
  const sales = new Map<string, Sale>();
  const accessToken = randomUUID();
  const clientEmail = 'service@example.org';

  const { url, traffic } = await listen((app) => {
    app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_, body, done) =>
      done(null, body),
    );
    app.post('/token', async (request, reply) => {
      const form = new URLSearchParams(request.body as string);
      const expected = { issuer: clientEmail, audience: `http://${request.host}/token`, maxTokenAge: '1h' };
      const { payload } = await jwtVerify(form.get('assertion')!, googleKeys.publicKey, expected);
      const isRight =
        form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
        payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
      return isRight ? { access_token: accessToken, expires_in: 3599 } : reply.status(400).send();
    });
    app.post(
      '/androidpublisher/v3/applications/:appId/purchases/subscriptions/:productId/tokens/:verb',
      (request, reply) => {
        if (bearerTokenOf(request) !== accessToken) return reply.status(401).send();
        const { productId, verb = '' } = paramsOf(request);
        const sale = sales.get(/^(.*):acknowledge$/.exec(verb)?.[1] ?? '');
        if (!sale || sale.productId !== productId) return reply.status(400).send({ error: { code: 400 } });
        sale.isAcknowledged = true;
        return reply.status(204).send();
      },
    );
    app.get('/androidpublisher/v3/applications/:appId/purchases/subscriptionsv2/tokens/:token', (request, reply) => {
      if (bearerTokenOf(request) !== accessToken) return reply.status(401).send();
      const { appId, token = '' } = paramsOf(request);
      const sale = sales.get(token);
      if (!sale || (sale.appId ?? APP_ID) !== appId) return reply.status(400).send({ error: { code: 400 } });
      const expiryTime = sale.state === 'pending' ? undefined : new Date(sale.expiresAt).toISOString();
      return {
        subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_STATE[sale.state]}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        lineItems: [{ productId: sale.productId, expiryTime }],
        linkedPurchaseToken: sale.replaces,
        externalAccountIdentifiers: sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId },
      };
    });
  });
  const urls = { token: `${url}/token`, api: url };
  return {
    traffic,
    client: createGooglePlay({ packageName: APP_ID, clientEmail, privateKey: googleKeys.privateKey, urls }, now),
    sell: async (sale) => {
      const token = `purchase.${randomUUID()}`;
      sales.set(token, sale);
      return token;
    },
  };
};
