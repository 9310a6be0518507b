import type { NotificationChoices, PushKind, User } from '@porchlight/contract';

/** Something that happened, of which members may want a push. */
export interface News {
  kind: Exclude<PushKind, 'mention'>;
  /** The knock, or the conversation. */
  topicId: string;
  messageId?: string;
  /** Whose name the push bears. */
  senderId: string;
  /** Who made it happen. Nobody does when a poll's time runs out. */
  actorId: string | null;
  happenedAt: number;
  mentionedUsernames?: ReadonlySet<string>;
  isVisibleTo: (userId: string) => boolean;
}

export interface Candidate {
  member: Pick<User, 'id' | 'username' | 'removed'>;
  choices: NotificationChoices;
  /** One of their phones last said that it shows the news's conversation. */
  isLooking: boolean;
}

export interface Decision {
  kind: PushKind;
  /** A phone may lose its connection before it can say that its member has looked away. */
  when: 'now' | 'onlyIfMissed';
}

/** The one rule for who gets a push, and of which kind. Null means none. */
export function decidePush(news: News, { member, choices, isLooking }: Candidate): Decision | null {
  if (choices.allOff || member.removed) return null;
  if (member.id === news.actorId || !news.isVisibleTo(member.id)) return null;

  const isMention = choices.mention && news.mentionedUsernames?.has(member.username);
  const kind = isMention ? 'mention' : news.kind;
  return choices[kind] ? { kind, when: isLooking ? 'onlyIfMissed' : 'now' } : null;
}
