import { freePort } from '../freePort';
import { FaultyProxy } from './FaultyProxy';
import { Phone, PHONE_NAMES } from './Phone';
import type { ServerProcess } from './ServerProcess';
import { Traffic } from './Traffic';

/** On the phones' own clocks. It is several times the longest wait between retries. */
const SECONDS_TO_SETTLE = 300;

/** One seed's group: the server, Sam's phone and Maya's two. */
export class World {
  readonly traffic = new Traffic();
  readonly phones: Phone[] = [];

  constructor(readonly server: ServerProcess) {}

  async open(): Promise<void> {
    const sessions = await this.server.run('open');
    for (const name of PHONE_NAMES) {
      const proxy = new FaultyProxy(await freePort(), sessions[name].server, this.traffic);
      const phone = new Phone(name, proxy);
      this.phones.push(phone);
      await phone.signIn(sessions[name]);
    }
    await this.settle();
  }

  /**
   * Ends the faults, and leaves the phones to recover by their own timers. Time passes only on a
   * phone with work left, since a needless reconnection would fetch over its mistakes.
   */
  async settle(): Promise<void> {
    for (let second = 0; second < SECONDS_TO_SETTLE; second += 1) {
      const wereAtRest = this.busyPhones.length === 0;
      await this.deliverEverything();
      if (wereAtRest && this.busyPhones.length === 0) return;
      for (const phone of this.busyPhones) phone.wait(1);
    }
    const left = this.busyPhones.map(({ name, entries }) => ({ name, entries }));
    throw new Error(`These phones never came to rest: ${JSON.stringify(left, null, 2)}`);
  }

  async restartApp(phone: Phone): Promise<void> {
    await phone.kill();
    // Starting an app takes longer than the server needs for the requests that it already has.
    await this.traffic.roundTrip();
    await phone.launch();
  }

  async close(): Promise<void> {
    for (const phone of this.phones) await phone.kill();
    await this.server.run('close');
  }

  private get busyPhones(): Phone[] {
    return this.phones.filter((phone) => !phone.isAtRest);
  }

  private async deliverEverything(): Promise<void> {
    for (const { disk, proxy } of this.phones) {
      disk.isFull = false;
      proxy.heal();
    }
    await this.traffic.untilQuiet();
    await Promise.all(this.phones.map(({ proxy }) => proxy.sockets.flush()));
  }
}
