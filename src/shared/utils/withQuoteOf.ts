import type { Quote } from '@porchlight/contract';

/**
 * The server sends no new copy of a reply when the message that it quotes changes, so the phone
 * mends its own. Anything that does not quote this message, or is right already, keeps its identity.
 */
export function withQuoteOf<Reply extends { replyTo: Quote | null }>(
  reply: Reply,
  { id, senderId, body, deleted }: Quote,
): Reply {
  const quote = reply.replyTo;
  if (quote?.id !== id) return reply;
  const isRight = quote.senderId === senderId && quote.body === body && quote.deleted === deleted;
  return isRight ? reply : { ...reply, replyTo: { id, senderId, body, deleted } };
}
