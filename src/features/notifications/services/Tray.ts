import { PUSH_KINDS, TaskQueue, type Cancel, type Push } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import type { Notifier, PushGateway } from '../../../shared/device/notifications';
import type { Client, Service } from '../../../shared/services';
import type { Knocks } from '../../knocks';
import type { Attention } from './Attention';
import { notificationIdOf, notificationOf } from './notificationOf';
import { onConversationRead, onKnockOver } from './settledTopics';

interface TrayNeeds {
  attention: Attention;
  client: Client;
  gateway: PushGateway;
  knocks: Knocks;
  t: TFunction;
}

/** Shows pushes as notifications, and takes each away once it has nothing left to tell. */
export class Tray implements Service {
  /** In order, or a removal could overtake the notification that it is meant for. */
  private readonly changes = new TaskQueue();
  private subscriptions: Cancel[] = [];

  constructor(private readonly needs: TrayNeeds) {}

  start(): void {
    const { attention, client, gateway, knocks } = this.needs;
    this.subscriptions = [
      gateway.onPush((push) => this.show(push)),
      attention.store.subscribe(({ conversationId }) => {
        if (conversationId !== null) this.clear(conversationId);
      }),
      client.socket.on('conversation.opened', ({ conversationId }) => this.clear(conversationId)),
      onConversationRead(client, (id) => this.clear(id)),
      onKnockOver(knocks, (id) => this.clear(id)),
    ];
  }

  stop(): Promise<void> {
    for (const cancel of this.subscriptions) cancel();
    this.change((notifier) => notifier.removeAll());
    return this.changes.finish();
  }

  private show(push: Push): void {
    const { attention, client, t } = this.needs;
    // A newer server may have kinds for which this app has no words.
    if (!PUSH_KINDS.includes(push.kind)) return;
    const hasBanner = push.kind === 'knock' && client.device.lifecycle.isForeground();
    // The push may have left the server just before the member opened its conversation.
    if (hasBanner || push.topicId === attention.conversationId) return;
    this.change((notifier) => notifier.show(notificationOf(push, t)));
  }

  private clear(topicId: string): void {
    const ids = PUSH_KINDS.map((kind) => notificationIdOf({ kind, topicId }));
    this.change((notifier) => notifier.remove(ids));
  }

  /** If the system refuses, the news is still in the app. */
  private change(step: (notifier: Notifier) => Promise<void>): void {
    this.changes.run(() => step(this.needs.client.device.notifier)).catch(() => undefined);
  }
}
