import { z } from 'zod';
import { MINUTE } from './limits';
import { idSchema } from './values';

/** A phone that was away for longer finds the bold names on Home instead. */
export const MISSED_PUSH_LIFETIME = 15 * MINUTE;

export const PUSH_KINDS = ['dm', 'mention', 'room', 'knock', 'voiceStarted', 'pollClosed'] as const;
export type PushKind = (typeof PUSH_KINDS)[number];

/** What a member wants to hear about, on all of their phones. */
export type NotificationChoices = Record<'allOff' | PushKind, boolean>;

export const DEFAULT_NOTIFICATION_CHOICES: NotificationChoices = {
  allOff: false,
  dm: true,
  mention: true,
  room: false,
  knock: true,
  voiceStarted: true,
  pollClosed: false,
};

export interface NotificationPrefs extends NotificationChoices {
  userId: string;
  /** That of the session which asks. */
  pushToken: string | null;
}

const choiceSchema = z.boolean('Give true or false.');

export const changeNotificationPrefsSchema = z
  .object({
    allOff: choiceSchema,
    dm: choiceSchema,
    mention: choiceSchema,
    room: choiceSchema,
    knock: choiceSchema,
    voiceStarted: choiceSchema,
    pollClosed: choiceSchema,
    pushToken: z
      .string()
      .regex(/^[!-~]{1,512}$/, 'A push token has 1–512 ASCII characters and no spaces.')
      .nullable(),
  })
  .partial();
export type ChangeNotificationPrefsRequest = z.infer<typeof changeNotificationPrefsSchema>;

/** It says who and what kind, and never holds a message's text. */
export interface Push {
  kind: PushKind;
  senderName: string;
  /** The id of the knock, or for every other kind, of the conversation. */
  topicId: string;
  /** Higher in each later push, also across a restart of the server. */
  number: number;
}

export type NotificationServerFrame =
  | { type: 'push'; push: Push }
  | { type: 'notification.choices'; choices: NotificationChoices }
  /** One of the member's phones has this conversation on its screen. */
  | { type: 'conversation.opened'; conversationId: string };

export const notificationPhoneFrameSchemas = [
  z.object({ type: z.literal('push.listen'), after: z.number() }),
  z.object({ type: z.literal('looking'), conversationId: idSchema.nullable() }),
] as const;
