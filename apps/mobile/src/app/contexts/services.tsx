import type { History } from '@school-timetable/timetable';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';

import type { Files } from '../../repositories/files';
import type { Pacer } from '../../repositories/pacer';
import type { Printing } from '../../repositories/printing';
import type { Sharing } from '../../repositories/sharing';
import type { DataServices } from '../../usecases/createDataServices';
import type { Imports } from '../../usecases/createImports';
import type { Purchases } from '../../usecases/createPurchases';

export type Services = DataServices & {
  pacer: Pacer;
  /** The steps to undo, by version id, until the app is closed. */
  histories: Map<string, History>;
  purchases: Purchases;
  printing: Printing;
  sharing: Sharing;
  files: Files;
  imports: Imports;
  /** Empty until the publisher sets them. */
  legalLinks: { termsUrl: string; privacyUrl: string };
};

const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('Render this inside a ServicesProvider.');
  return services;
};

// With no network a call has to fail and say so, rather than wait.
const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // Replies are few and small, and collecting them takes a timer that outlives the app's screens.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

export const ServicesProvider = ({ services, children }: { services: Services; children: ReactNode }): ReactElement => {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => services.device.start(), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
};
