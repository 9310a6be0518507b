import type { TFunction } from 'i18next';
import { createStore } from 'zustand';
import type { NotificationPress } from '../../../shared/device/notifications';
import type { Client, Service } from '../../../shared/services';
import { createServiceContext } from '../../../shared/utils/createServiceContext';
import type { Knocks } from '../../knocks';
import { Attention } from './Attention';
import { KNOCK_BUTTONS, subjectOf } from './notificationOf';
import { PhoneSetup } from './PhoneSetup';
import { Preferences } from './Preferences';
import { Tray } from './Tray';

/** The parts of notifications together. None needs a screen, so they work with the app closed. */
export class Notifications implements Service {
  /** The conversation of a tapped notification, until the screens are there to open it. */
  readonly tapped = createStore<{ conversationId: string | null }>(() => ({
    conversationId: null,
  }));
  readonly attention: Attention;
  readonly preferences: Preferences;
  readonly setup: PhoneSetup;
  private readonly parts: Service[];

  constructor(
    client: Client,
    private readonly knocks: Knocks,
    t: TFunction,
  ) {
    const gateway = client.device.createPushGateway(client);
    this.attention = new Attention(client);
    this.preferences = new Preferences(client, gateway);
    this.setup = new PhoneSetup(client, this.preferences, t);
    const tray = new Tray({ attention: this.attention, client, gateway, knocks, t });
    // On each connection the server hears what is on screen before it is asked for missed pushes.
    this.parts = [this.attention, tray, this.preferences, this.setup];
  }

  async start(): Promise<void> {
    for (const part of this.parts) await part.start();
  }

  async stop(): Promise<void> {
    await Promise.all(this.parts.map(async (part) => part.stop()));
  }

  async handlePress({ notificationId, buttonId }: NotificationPress): Promise<void> {
    const subject = subjectOf(notificationId);
    if (subject?.kind === 'knock') {
      // Tapping the knock itself opens the app, where its banner is waiting.
      const answer = KNOCK_BUTTONS.find((id) => id === buttonId);
      if (answer) await this.knocks.reply(subject.topicId, answer);
    } else if (subject) {
      this.tapped.setState({ conversationId: subject.topicId });
    }
  }
}

export const [NotificationsProvider, useNotifications] =
  createServiceContext<Notifications>('Notifications');
