import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { type ReactElement, useEffect, useState } from 'react';
import { v7 as uuid } from 'uuid';

import legalLinks from '../legal.json';
import { App } from './app/App';
import { type Services, ServicesProvider } from './app/contexts/services';
import { approveTestPurchase } from './app/screens/PaywallScreen/approveTestPurchase';
import { createShops } from './infrastructures/billing/createShops';
import { createHttpBackend } from './infrastructures/createHttpBackend';
import { createPacer } from './infrastructures/createPacer';
import { createSurroundings } from './infrastructures/createSurroundings';
import { createFiles } from './infrastructures/files/createFiles';
import { capture } from './infrastructures/printing/capture';
import { startPdf } from './infrastructures/printing/startPdf';
import { serverUrl } from './infrastructures/serverUrl';
import { createSharing } from './infrastructures/sharing/createSharing';
import { createDeviceRepository } from './infrastructures/storage/createDeviceRepository';
import { createDataServices } from './usecases/createDataServices';
import { createImports } from './usecases/createImports';
import { createPurchases } from './usecases/createPurchases';

const createServices = (): Services => {
  const surroundings = createSurroundings();
  const data = createDataServices({
    repository: createDeviceRepository(createAsyncStorage('school-timetable'), uuid),
    backend: createHttpBackend(serverUrl),
    surroundings,
    newId: () => uuid(),
    now: () => Date.now(),
  });
  return {
    ...data,
    pacer: createPacer(),
    histories: new Map(),
    purchases: createPurchases({ ...data, shops: createShops(approveTestPurchase), onWake: surroundings.onWake }),
    printing: { capture, startPdf },
    sharing: createSharing(),
    files: createFiles(),
    imports: createImports(data, () => uuid()),
    legalLinks,
  };
};

export const Root = (): ReactElement => {
  const [services] = useState(createServices);
  useEffect(() => services.purchases.start(), [services]);
  return (
    <ServicesProvider services={services}>
      <App />
    </ServicesProvider>
  );
};
