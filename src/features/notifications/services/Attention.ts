import type { Cancel } from '@porchlight/contract';
import { createStore } from 'zustand';
import type { Client, Service } from '../../../shared/services';

/** Which conversation the member is looking at. The server is told, and holds its pushes back. */
export class Attention implements Service {
  /** Null in the background, whatever screen was left open. */
  readonly store = createStore<{ conversationId: string | null }>(() => ({ conversationId: null }));
  private screen: { conversationId: string } | null = null;
  private subscriptions: Cancel[] = [];

  constructor(private readonly client: Client) {}

  get conversationId(): string | null {
    return this.store.getState().conversationId;
  }

  start(): void {
    const { device, socket } = this.client;
    this.subscriptions = [
      device.lifecycle.onChange(() => this.update()),
      socket.on('ready', () => {
        if (this.conversationId !== null) this.tellServer();
      }),
    ];
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
  }

  /** The conversation is on screen until this is cancelled, or another takes its place. */
  enter(conversationId: string): Cancel {
    const screen = { conversationId };
    this.screen = screen;
    this.update();
    return () => {
      if (this.screen === screen) this.screen = null;
      this.update();
    };
  }

  private update(): void {
    const isForeground = this.client.device.lifecycle.isForeground();
    const conversationId = isForeground && this.screen ? this.screen.conversationId : null;
    if (conversationId === this.conversationId) return;
    this.store.setState({ conversationId });
    this.tellServer();
  }

  private tellServer(): void {
    this.client.socket.send({ type: 'looking', conversationId: this.conversationId });
  }
}
