import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { PresencesProvider } from '../../features/buddies';
import { DraftsProvider } from '../../features/composer';
import { HistoryProvider } from '../../features/history';
import { KnocksProvider } from '../../features/knocks';
import { MediaProvider } from '../../features/media';
import { NotificationsProvider } from '../../features/notifications';
import { OutboxProvider } from '../../features/outbox';
import { VoiceProvider } from '../../features/voice';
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
            <DraftsProvider value={services.drafts}>
              <PresencesProvider value={services.presences}>
                <KnocksProvider value={services.knocks}>
                  <VoiceProvider value={services.voice}>
                    <NotificationsProvider value={services.notifications}>
                      <MediaProvider value={services.media}>{children}</MediaProvider>
                    </NotificationsProvider>
                  </VoiceProvider>
                </KnocksProvider>
              </PresencesProvider>
            </DraftsProvider>
          </OutboxProvider>
        </HistoryProvider>
      </QueryClientProvider>
    </ClientProvider>
  );
}
