import {
  CLOSE_CODES,
  MINUTE,
  SECOND,
  systemClock,
  type Cancel,
  type PhoneFrame,
  type ServerFrame,
} from '@porchlight/contract';
import { isSessionRefusal, type Api } from './Api';

const RETRY_DELAY = 2 * SECOND;
/** A closing page has no time to refresh before it signs out, so its token must always be good. */
const REFRESH_INTERVAL = 20 * MINUTE;

interface SocketListeners {
  onFrame: (frame: ServerFrame) => void;
  onDown: () => void;
  onSessionEnded: (message: string) => void;
}

/** Keeps a session's socket open and its token fresh, until `close`. */
export class Socket {
  private socket: WebSocket | null = null;
  private cancelRetry: Cancel | null = null;
  private readonly stopRefreshing = systemClock.every(REFRESH_INTERVAL, () => this.refresh());

  constructor(
    private readonly api: Api,
    private readonly listeners: SocketListeners,
  ) {
    this.reopen();
  }

  send(frame: PhoneFrame): void {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  reopen(): void {
    this.hangUp();
    const socket = new WebSocket(`${this.api.baseUrl.replace(/^http/, 'ws')}/realtime`);
    socket.onopen = () => this.send({ type: 'hello', accessToken: this.api.session.accessToken });
    socket.onmessage = ({ data }) =>
      this.listeners.onFrame(JSON.parse(String(data)) as ServerFrame);
    socket.onclose = ({ code }) => {
      this.cancelRetry = systemClock.after(RETRY_DELAY, () => this.reopen());
      if (code === CLOSE_CODES.unauthorized || code === CLOSE_CODES.removed) this.refresh();
      else this.listeners.onDown();
    };
    this.socket = socket;
  }

  close(): void {
    this.stopRefreshing();
    this.hangUp();
  }

  private refresh(): void {
    this.api.refresh().catch((error: unknown) => {
      if (isSessionRefusal(error)) this.listeners.onSessionEnded(error.message);
    });
  }

  private hangUp(): void {
    this.cancelRetry?.();
    if (!this.socket) return;
    this.socket.onclose = null;
    this.socket.close();
  }
}
