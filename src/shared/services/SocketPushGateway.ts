import type { Cancel, Push } from '@porchlight/contract';
import { v4 as createId } from 'uuid';
import type { PushGateway } from '../device/notifications';
import { Listeners } from '../utils/Listeners';
import type { Client } from './client';

const STORAGE_KEY = 'push';

interface Registration {
  token: string;
  /** The server sends what came after this push again on each connection. */
  lastNumber: number;
}

/** Receives pushes from the member's own server, over the socket that the app has anyway. */
export class SocketPushGateway implements PushGateway {
  private readonly pushes = new Listeners<Push>();
  private registration: Registration = { token: createId(), lastNumber: 0 };
  private subscriptions: Cancel[] = [];

  constructor(private readonly client: Pick<Client, 'device' | 'socket'>) {}

  async register(): Promise<string> {
    const { device, socket } = this.client;
    const saved = await device.storage.read(STORAGE_KEY);
    if (saved === null) this.keep(this.registration);
    else this.registration = JSON.parse(saved) as Registration;

    this.stopListening();
    this.subscriptions = [
      socket.on('ready', () => this.askForPushes()),
      socket.on('push', ({ push }) => this.receive(push)),
    ];
    this.askForPushes();
    return this.registration.token;
  }

  onPush(handler: (push: Push) => void): Cancel {
    return this.pushes.add(handler);
  }

  unregister(): Promise<void> {
    this.stopListening();
    this.registration = { token: createId(), lastNumber: 0 };
    return this.client.device.storage.remove(STORAGE_KEY);
  }

  private askForPushes(): void {
    this.client.socket.send({ type: 'push.listen', after: this.registration.lastNumber });
  }

  private receive(push: Push): void {
    this.keep({ ...this.registration, lastNumber: push.number });
    this.pushes.emit(push);
  }

  private keep(registration: Registration): void {
    this.registration = registration;
    // On a full phone the worst that follows is a push shown again after a restart.
    this.client.device.storage
      .write(STORAGE_KEY, JSON.stringify(registration))
      .catch(() => undefined);
  }

  private stopListening(): void {
    for (const cancel of this.subscriptions) cancel();
  }
}
