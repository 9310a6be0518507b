import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { DraftsProvider } from '../../features/composer';
import { HistoryProvider } from '../../features/history';
import { OutboxProvider } from '../../features/outbox';
import { ClientProvider } from '../../shared/services';
import type { Services } from '../services';

interface ServiceProvidersProps {
  services: Services;
  children: ReactNode;
}

export function ServiceProviders({ services, children }: ServiceProvidersProps): ReactElement {
  return (
    <ClientProvider value={services.client}>
      <QueryClientProvider client={services.client.cache.queries}>
        <HistoryProvider value={services.history}>
          <OutboxProvider value={services.outbox}>
            <DraftsProvider value={services.drafts}>{children}</DraftsProvider>
          </OutboxProvider>
        </HistoryProvider>
      </QueryClientProvider>
    </ClientProvider>
  );
}
