import { reactionTo } from '../../writes';
import type { Phone, PhoneName } from '../Phone';
import type { FreshFetch, Topic, Turn } from '../topic';

/** Maya's two phones share none, so that each reaction has one right final state. */
const EMOJI: Record<PhoneName, string[]> = { sam: ['👍', '🎉'], maya: ['👍'], mayaAgain: ['🎉'] };

async function toggle({ phone, pick }: Turn): Promise<void> {
  const message = pick(phone.shownMessages);
  const emoji = pick(EMOJI[phone.name]);
  if (!message || !emoji) return;
  const chip = message.reactions.find((reaction) => reaction.emoji === emoji);
  await phone.write(reactionTo(message, emoji, !chip?.userIds.includes(phone.userId)));
}

/** Each reaction is as its last tap left it. */
function verify(phone: Phone, { messages }: FreshFetch): void {
  const taps = phone.accepted.filter((write) => write.kind === 'react');
  for (const { id, reactions } of messages.filter(({ deleted }) => !deleted)) {
    const meant = EMOJI[phone.name].filter(
      (emoji) => taps.findLast((tap) => tap.messageId === id && tap.emoji === emoji)?.isOn,
    );
    const arrived = EMOJI[phone.name].filter((emoji) =>
      reactions.some((chip) => chip.emoji === emoji && chip.userIds.includes(phone.userId)),
    );
    expect(arrived).toEqual(meant);
  }
}

export const reactions: Topic = { actions: { reacts: { weight: 9, run: toggle } }, verify };
