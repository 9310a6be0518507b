import { z } from 'zod';
import { MINUTE } from './limits';
import { idSchema } from './values';

/** One member may knock on another once in this time. */
export const KNOCK_INTERVAL = 10 * MINUTE;
export const KNOCK_LIFETIME = 30 * MINUTE;
/** How long an expired knock is kept, so that a late answer still reaches a knocker who was away. */
export const KNOCK_KEPT_AFTER_EXPIRY = 30 * MINUTE;

export const KNOCKED_RECENTLY_MESSAGE = 'You knocked recently.';

const knockAnswerSchema = z.enum(['here', 'not_now']);
export type KnockAnswer = z.infer<typeof knockAnswerSchema>;

export interface Knock {
  id: string;
  fromId: string;
  toId: string;
  sentAt: string;
  reply: 'none' | KnockAnswer;
  /** The recipient was not connected when it was sent. */
  hadToWait: boolean;
}

// Both carry the server's time, so that a phone with a wrong clock can tell how long a knock has left.
export interface KnockList {
  knocks: Knock[];
  now: string;
}

export interface KnockFrame {
  type: 'knock';
  knock: Knock;
  now: string;
}

export const sendKnockSchema = z.object({ id: idSchema, toId: idSchema });
export type SendKnockRequest = z.infer<typeof sendKnockSchema>;

export const knockReplyFrameSchema = z.object({
  type: z.literal('knock.reply'),
  id: idSchema,
  reply: knockAnswerSchema,
});

/** Milliseconds until the knock expires, at this reading of the server's clock. */
export function knockTimeLeft({ sentAt }: Knock, now: number): number {
  return Date.parse(sentAt) + KNOCK_LIFETIME - now;
}
