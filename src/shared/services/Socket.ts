import {
  CLOSE_CODES,
  KEEPALIVE_INTERVAL,
  SECOND,
  type Cancel,
  type FrameOfType,
  type PhoneFrame,
  type ServerFrame,
} from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Device } from '../device/Device';
import { Listeners } from '../utils/Listeners';
import { retryDelay } from '../utils/retryDelay';
import type { Tokens } from './Tokens';

const CONNECT_TIMEOUT = 15 * SECOND;
/** The server speaks at every keepalive, so a longer silence is a connection that has died. */
const SILENCE_LIMIT = KEEPALIVE_INTERVAL + 10 * SECOND;
/** Long enough for the first retry, so that a blip never shows as being offline. */
const OFFLINE_GRACE = retryDelay(1) + SECOND;

interface SocketState {
  isReady: boolean;
  /** Our server has not answered for a while, whatever the phone says about its network. */
  isOffline: boolean;
}

/** The one socket. It keeps itself connected, and passes each frame to those who asked for it. */
export class Socket {
  readonly store = createStore<SocketState>(() => ({ isReady: false, isOffline: false }));
  private readonly frames = new Listeners<ServerFrame>();
  private webSocket: WebSocket | null = null;
  private failures = 0;
  private lastHeardAt = 0;
  private isStarted = false;
  private hasSkippedWait = false;
  private subscriptions: Cancel[] = [];
  private cancelNextStep: Cancel | null = null;
  private cancelGrace: Cancel | null = null;

  constructor(
    private readonly url: string,
    private readonly tokens: Tokens,
    private readonly device: Pick<Device, 'clock' | 'connectivity' | 'lifecycle'>,
  ) {}

  get isReady(): boolean {
    return this.store.getState().isReady;
  }

  start(): void {
    const { connectivity, lifecycle } = this.device;
    this.isStarted = true;
    this.subscriptions = [
      connectivity.onChange(() => this.connect()),
      lifecycle.onChange((isForeground) => {
        if (isForeground) this.onForeground();
      }),
    ];
    this.connect();
  }

  stop(): void {
    this.isStarted = false;
    for (const cancel of this.subscriptions) cancel();
    this.disconnect();
    this.stopGrace();
  }

  /** `on('ready', …)` runs on every connection, which is the time to fetch what was missed. */
  on<Type extends ServerFrame['type']>(
    type: Type,
    listener: (frame: FrameOfType<ServerFrame, Type>) => void,
  ): Cancel {
    return this.frames.add((frame) => {
      if (frame.type === type) listener(frame as FrameOfType<ServerFrame, Type>);
    });
  }

  /** Answers false, and sends nothing, while there is no connection. */
  send(frame: PhoneFrame): boolean {
    if (this.isReady) this.webSocket?.send(JSON.stringify(frame));
    return this.isReady;
  }

  /** Timers stand still in the background, so the silence is measured here as well. */
  private onForeground(): void {
    const silence = Math.abs(this.device.clock.now() - this.lastHeardAt);
    if (this.isReady && silence < KEEPALIVE_INTERVAL) return;
    this.stopGrace();
    this.connect();
  }

  private connect(): void {
    if (!this.isStarted) return;
    this.disconnect();
    const { accessToken } = this.tokens;
    const webSocket = new WebSocket(this.url);
    webSocket.onopen = () => {
      // Android ignores `close` while a socket is still connecting.
      if (webSocket !== this.webSocket) webSocket.close();
      else webSocket.send(JSON.stringify({ type: 'hello', accessToken }));
    };
    webSocket.onmessage = ({ data }) => {
      if (webSocket === this.webSocket) this.receive(JSON.parse(String(data)) as ServerFrame);
    };
    webSocket.onclose = ({ code }) => {
      if (webSocket === this.webSocket) this.onClosed(code, accessToken);
    };
    // An error is always followed by a close.
    webSocket.onerror = () => undefined;
    this.webSocket = webSocket;
    this.schedule(CONNECT_TIMEOUT, () => this.retryLater());
  }

  private receive(frame: ServerFrame): void {
    this.lastHeardAt = this.device.clock.now();
    this.schedule(SILENCE_LIMIT, () => this.connect());
    if (frame.type === 'ready') {
      this.failures = 0;
      this.hasSkippedWait = false;
      this.stopGrace();
      this.store.setState({ isReady: true, isOffline: false });
    }
    this.frames.emit(frame);
  }

  private onClosed(code: number | undefined, accessToken: string): void {
    this.retryLater();
    if (code === CLOSE_CODES.removed) this.tokens.reportRemoved();
    if (code === CLOSE_CODES.accountDeleted) this.tokens.reportDeleted();
    if (code !== CLOSE_CODES.unauthorized) return;
    this.tokens.renew(accessToken).then(
      () => this.onRenewed(),
      // Either the session has ended, or the retry that is already set will renew again.
      () => undefined,
    );
  }

  /** The wait is skipped only once, or a server that refuses every token would be flooded. */
  private onRenewed(): void {
    if (this.webSocket || this.hasSkippedWait) return;
    this.hasSkippedWait = true;
    this.connect();
  }

  private retryLater(): void {
    this.disconnect();
    this.failures += 1;
    this.schedule(retryDelay(this.failures), () => this.connect());
  }

  private disconnect(): void {
    const { webSocket } = this;
    this.webSocket = null;
    webSocket?.close();
    this.cancelNextStep?.();
    this.store.setState({ isReady: false });
    this.cancelGrace ??= this.device.clock.after(OFFLINE_GRACE, () => {
      // Phones cut a background app's connections, which must not flash a banner on its return.
      if (this.device.lifecycle.isForeground()) this.store.setState({ isOffline: true });
    });
  }

  private stopGrace(): void {
    this.cancelGrace?.();
    this.cancelGrace = null;
  }

  private schedule(delay: number, step: () => void): void {
    this.cancelNextStep?.();
    this.cancelNextStep = this.device.clock.after(delay, step);
  }
}
