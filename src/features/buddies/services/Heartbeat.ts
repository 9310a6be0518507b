import { HEARTBEAT_INTERVAL, type Cancel } from '@porchlight/contract';
import type { Client, Service } from '../../../shared/services';

/** Tells the server that the app is in the foreground. An open socket alone does not say so. */
export class Heartbeat implements Service {
  private subscriptions: Cancel[] = [];

  constructor(private readonly client: Client) {}

  start(): void {
    const { device, socket } = this.client;
    const beat = (): void => void socket.send({ type: 'heartbeat' });
    const beatInForeground = (): void => {
      if (device.lifecycle.isForeground()) beat();
    };
    this.subscriptions = [
      socket.on('ready', beatInForeground),
      device.clock.every(HEARTBEAT_INTERVAL, beatInForeground),
      // On leaving too, so that the time in the background is counted from this moment.
      device.lifecycle.onChange(beat),
    ];
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
  }
}
