import { render } from '@testing-library/react-native';
import { App } from '../../../src/core/App';
import { startPhone, type Scene, type TestPhone } from './TestPhone';

/** The screens of a phone that is already running. */
export function renderScreens(phone: TestPhone): void {
  render(<App runtime={phone.runtime} />);
}

/** The whole app on a test phone. A test reaches its screen as a member would. */
export async function renderApp(scene?: Scene): Promise<TestPhone> {
  const phone = await startPhone(scene);
  renderScreens(phone);
  return phone;
}
