import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AuthProvider, useAuthState } from '../features/auth';
import { DeviceProvider } from '../shared/device/Device';
import { FailedStartScreen } from './launch/FailedStartScreen';
import { LaunchScreen } from './launch/LaunchScreen';
import { SignedInStack } from './navigation/SignedInStack';
import { SignedOutStack } from './navigation/SignedOutStack';
import { ServiceProviders } from './providers/ServiceProviders';
import { UiProviders } from './providers/UiProviders';
import type { Runtime } from './Runtime';

interface AppProps {
  runtime: Runtime;
}

export function App({ runtime }: AppProps): ReactElement {
  useEffect(() => runtime.auth.links.listen(), [runtime]);
  return (
    <DeviceProvider value={runtime.device}>
      <AuthProvider value={runtime.auth}>
        <UiProviders>
          <Screens runtime={runtime} />
        </UiProviders>
      </AuthProvider>
    </DeviceProvider>
  );
}

/** Each session has a tree of its own, so no screen or sheet outlives the member that it shows. */
function Screens({ runtime }: AppProps): ReactElement {
  const { status } = useAuthState();
  const { services, hasFailedToStart } = useStore(runtime.store);

  if (status !== 'loading' && status !== 'signedIn') return <SignedOutStack />;
  if (services) {
    return (
      <ServiceProviders services={services}>
        <SignedInStack />
      </ServiceProviders>
    );
  }
  if (hasFailedToStart) return <FailedStartScreen onRetry={() => void runtime.start()} />;
  return <LaunchScreen />;
}
