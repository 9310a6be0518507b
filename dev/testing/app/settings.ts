import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './forms';
import { renderApp } from './renderApp';
import type { Scene, TestPhone } from './TestPhone';

/** The whole app, on the screen behind this button in Settings. */
export async function renderSetting(name: string, scene?: Scene): Promise<TestPhone> {
  const phone = await renderApp(scene);
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await pressButton(name);
  return phone;
}
