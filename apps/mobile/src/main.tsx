// Gives Hermes the `crypto.getRandomValues` that uuid needs.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { type ReactElement, useState } from 'react';
import { v7 as uuid } from 'uuid';

import { App } from './app/App';
import { type Services, ServicesProvider } from './app/contexts/services';
import { createHttpBackend } from './infrastructures/createHttpBackend';
import { createSurroundings } from './infrastructures/createSurroundings';
import { serverUrl } from './infrastructures/serverUrl';
import { createDeviceRepository } from './infrastructures/storage/createDeviceRepository';
import { createDataServices } from './usecases/createDataServices';

const createServices = (): Services => ({
  ...createDataServices({
    repository: createDeviceRepository(createAsyncStorage('school-timetable'), uuid),
    backend: createHttpBackend(serverUrl),
    surroundings: createSurroundings(),
    newId: () => uuid(),
    now: () => Date.now(),
  }),
});

export const Root = (): ReactElement => {
  const [services] = useState(createServices);
  return (
    <ServicesProvider services={services}>
      <App />
    </ServicesProvider>
  );
};
