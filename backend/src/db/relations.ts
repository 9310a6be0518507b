import { relations } from 'drizzle-orm';
import { attachments } from './schema/attachments';
import { messages, reactions } from './schema/messages';
import { polls, votes } from './schema/polls';

/** How a message's parts hang together, so that one query loads it whole. */
export const messageSchema = {
  messages,
  reactions,
  attachments,
  polls,
  votes,
  messageRelations: relations(messages, ({ one, many }) => ({
    replyTo: one(messages, { fields: [messages.replyToId], references: [messages.id] }),
    reactions: many(reactions),
    attachments: many(attachments),
    poll: one(polls),
  })),
  reactionRelations: relations(reactions, ({ one }) => ({
    message: one(messages, { fields: [reactions.messageId], references: [messages.id] }),
  })),
  attachmentRelations: relations(attachments, ({ one }) => ({
    message: one(messages, { fields: [attachments.messageId], references: [messages.id] }),
  })),
  pollRelations: relations(polls, ({ one, many }) => ({
    message: one(messages, { fields: [polls.messageId], references: [messages.id] }),
    votes: many(votes),
  })),
  voteRelations: relations(votes, ({ one }) => ({
    poll: one(polls, { fields: [votes.messageId], references: [polls.messageId] }),
  })),
};
