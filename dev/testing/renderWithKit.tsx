import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { UiProviders } from '../../src/core/providers/UiProviders';
import { DeviceProvider, type Device } from '../../src/shared/device/Device';
import { createMemoryDevice } from '../standIns/memoryDevice';

/** Renders a component that needs the kit and a device, but no server or session. */
export function renderWithKit(element: ReactElement, device: Device = createMemoryDevice()): void {
  render(
    <DeviceProvider value={device}>
      <UiProviders>{element}</UiProviders>
    </DeviceProvider>,
  );
}
