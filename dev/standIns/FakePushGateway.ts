import type { Cancel, Push } from '@porchlight/contract';
import type { PushGateway } from '../../src/shared/device/notifications';
import { Listeners } from '../../src/shared/utils/Listeners';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

/** Brings only the pushes that a test gives it. */
export class FakePushGateway implements PushGateway {
  isRegistered = false;
  private readonly pushes = new Listeners<Push>();

  register(): Promise<string> {
    this.isRegistered = true;
    return Promise.resolve(FAKE_PUSH_TOKEN);
  }

  onPush(handler: (push: Push) => void): Cancel {
    return this.pushes.add(handler);
  }

  unregister(): Promise<void> {
    this.isRegistered = false;
    return Promise.resolve();
  }

  deliver(push: Push): void {
    if (this.isRegistered) this.pushes.emit(push);
  }
}
