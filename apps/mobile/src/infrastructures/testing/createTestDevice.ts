import { v7 as uuid } from 'uuid';

import { createDataServices, type DataServices } from '../../usecases/createDataServices';
import type { AppState } from '../../usecases/createDeviceStore';
import { createHttpBackend } from '../createHttpBackend';
import { createTurnTaking } from '../createTurnTaking';
import { createDeviceRepository } from '../storage/createDeviceRepository';
import type { KeyValueStorage } from '../storage/createDocuments';

export type Delivery = 'deliver' | 'loseRequest' | 'loseReply';

export type TestApp = DataServices & {
  read: () => AppState;
  /** From now on nothing that it does reaches storage or the network. */
  kill: () => void;
};

/** A phone or browser whose storage, network and clock a test controls. */
export type TestDevice = {
  values: Map<string, string>;
  now: () => number;
  /** Runs before each change to storage, and fails the change by throwing. */
  beforeWrite: (values: Record<string, string>) => void;
  afterWrite: () => void;
  network: (request: string) => Delivery | Promise<Delivery>;
  /** Rewrites the JSON of each reply. */
  reply?: (json: unknown) => unknown;
  /** Starts the app. Two that are alive at once are two tabs. */
  launch: () => Promise<TestApp>;
};

const MOST_SQL_PARAMETERS = 999;

const createStorage = (device: TestDevice, checkAlive: () => void): KeyValueStorage => {
  const check = (keys: string[]): void => {
    checkAlive();
    if (keys.length > MOST_SQL_PARAMETERS) throw new Error('too many SQL variables');
  };
  const change = async (keys: string[], values: Record<string, string>): Promise<void> => {
    check(keys);
    device.beforeWrite(values);
    keys.forEach((key) => (key in values ? device.values.set(key, values[key]!) : device.values.delete(key)));
    device.afterWrite();
    checkAlive();
  };
  return {
    getAllKeys: async () => [...device.values.keys()],
    getMany: async (keys) => {
      check(keys);
      return Object.fromEntries(keys.map((key) => [key, device.values.get(key) ?? null]));
    },
    setMany: (values) => change(Object.keys(values), values),
    removeMany: (keys) => change(keys, {}),
  };
};

export const createTestDevice = (serverUrl: string, values: Record<string, string> = {}): TestDevice => {
  const exclusively = createTurnTaking();
  const unheard = () => () => undefined;

  const launch = async (): Promise<TestApp> => {
    let isAlive = true;
    const checkAlive = (): void => {
      if (!isAlive) throw new Error('killed');
    };
    const send: typeof fetch = async (url, init) => {
      const delivery = await device.network(`${init?.method} ${String(url).slice(serverUrl.length)}`);
      checkAlive();
      if (delivery === 'loseRequest') throw new TypeError('Network request failed');
      const response = await fetch(url, init);
      if (delivery === 'loseReply') throw new TypeError('Network request failed');
      if (!device.reply) return response;
      return new Response(JSON.stringify(device.reply(await response.json())), { status: response.status });
    };
    const services = createDataServices({
      repository: createDeviceRepository(createStorage(device, checkAlive), uuid),
      backend: createHttpBackend(serverUrl, send),
      surroundings: { exclusively, announceWrite: () => undefined, onWriteElsewhere: unheard, onWake: unheard },
      newId: uuid,
      now: () => device.now(),
    });
    await services.device.reopen();
    return { ...services, read: services.state.getState, kill: () => (isAlive = false) };
  };

  const device: TestDevice = {
    values: new Map(Object.entries(values)),
    now: Date.now,
    beforeWrite: () => undefined,
    afterWrite: () => undefined,
    network: () => 'deliver',
    launch,
  };
  return device;
};
