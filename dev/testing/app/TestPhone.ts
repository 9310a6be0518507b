import type { User } from '@porchlight/contract';
import { act, configure, waitFor } from '@testing-library/react-native';
import { Runtime } from '../../../src/core/Runtime';
import { stopServices, type Services } from '../../../src/core/services';
import type { Entry } from '../../../src/features/outbox';
import {
  createMemoryDevice,
  type MemoryDevice,
  type MemoryDeviceOptions,
} from '../../standIns/memoryDevice';
import { FakeServer, type FakeGroup } from '../../standIns/server/FakeServer';
import { general, maya, sam, theo } from '../fixtures';
import { servicesOf } from './inspect';

export interface Scene extends Partial<FakeGroup>, MemoryDeviceOptions {
  /** Sam unless told otherwise. Null is a fresh install. */
  signedInAs?: User | null;
  /** Runs before the app starts: the place to give the server its answers. */
  prepare?: (server: FakeServer, device: MemoryDevice) => unknown;
}

// The usual second is too short for real connections on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// React takes a stack trace for each element, and Jest makes those 100 frames deep.
Error.stackTraceLimit = 10;

const openPhones: TestPhone[] = [];

afterEach(async () => {
  for (const phone of openPhones.splice(0)) {
    await act(() => phone.runtime.close());
    await phone.server.halt();
  }
});

/** The app's real services on a phone in memory, talking to the fake server. */
export class TestPhone {
  runtime: Runtime;

  constructor(
    public device: MemoryDevice,
    readonly server: FakeServer,
  ) {
    this.runtime = new Runtime(device);
  }

  get services(): Services {
    return servicesOf(this.runtime);
  }

  get entries(): Entry[] {
    return this.services.outbox.store.getState().entries;
  }

  /** The texts that the cache holds of a conversation's newest messages. */
  cachedTexts(conversationId = general.id): string[] | undefined {
    return this.services.history.timelineAt({ conversationId })?.messages.map(({ body }) => body);
  }

  async untilCaughtUp(): Promise<void> {
    await waitFor(() => expect(this.services.sync.isCaughtUp).toBe(true), { interval: 5 });
  }

  /** Caught up, and with each conversation's first page in the cache. */
  async untilLoaded(): Promise<void> {
    await this.untilCaughtUp();
    const { queries } = this.services.client.cache;
    await waitFor(() => expect(queries.isFetching()).toBe(0), { interval: 5 });
  }

  async untilSent(): Promise<void> {
    await waitFor(() => expect(this.entries).toEqual([]), { interval: 5 });
  }

  /** Moves the phone's clock on, and lets the screens follow. */
  async advance(milliseconds: number): Promise<void> {
    await act(() => Promise.resolve(this.device.clock.advance(milliseconds)));
  }

  /** Silences the server, and waits until the app says that it is offline. */
  async goOffline(): Promise<void> {
    const { socket } = this.services.client;
    await this.server.halt();
    await waitFor(() => expect(socket.isReady).toBe(false), { interval: 5 });
    while (!socket.store.getState().isOffline) await this.advance(1000);
  }

  async goOnline(): Promise<void> {
    await this.server.resume();
    await act(() => Promise.resolve(this.device.changeNetwork()));
    await this.untilCaughtUp();
  }

  /** Kills the app and starts it again on the same storage. */
  async restart(launch?: Pick<MemoryDeviceOptions, 'initialLink'>): Promise<void> {
    const { services } = this.runtime.store.getState();
    this.device = this.device.restart(launch);
    // They can save nothing any more, and this keeps them off the network too.
    if (services) void stopServices(services);
    this.runtime = new Runtime(this.device);
    await this.runtime.started;
  }
}

/** Sam's phone, caught up with Maya, Theo and the room General. It is closed after the test. */
export async function startPhone(scene: Scene = {}): Promise<TestPhone> {
  const {
    signedInAs = sam,
    members = [sam, maya, theo],
    conversations = [general],
    messages = [],
  } = scene;
  const device = createMemoryDevice(scene);
  const server = await FakeServer.start(device.clock, { members, conversations, messages });
  await scene.prepare?.(server, device);

  const phone = new TestPhone(device, server);
  openPhones.push(phone);
  await phone.runtime.started;
  if (signedInAs) {
    await phone.runtime.auth.signIn(server.accounts.signIn(signedInAs));
    await phone.untilCaughtUp();
  }
  return phone;
}
