import {
  isReadOnly,
  type CallList,
  type ConversationList,
  type MemberList,
} from '@porchlight/contract';
import type { Api } from './Api';
import { listOf, WORDING } from './wording';

/** A conversation in which the member could share. */
export interface Place {
  conversationId: string;
  title: string;
  /** What is going on in its call, or nothing. */
  activity: string;
  /** The names of the others in its call. */
  audience: string[];
}

/** The member's own call comes first, then other calls, then the rest by their latest message. */
export async function loadPlaces(api: Api): Promise<Place[]> {
  const [{ conversations }, { members }, { calls }] = await Promise.all([
    api.request<ConversationList>('GET', '/conversations'),
    api.request<MemberList>('GET', '/members'),
    api.request<CallList>('GET', '/calls'),
  ]);
  const { userId } = api.session;
  const namesOf = (ids: string[]): string[] =>
    ids.flatMap((id) => members.find((member) => member.id === id)?.displayName ?? []);
  const othersIn = (ids: string[]): string[] => namesOf(ids.filter((id) => id !== userId));

  return conversations
    .filter((conversation) => !isReadOnly(conversation))
    .map(({ id, name, memberIds }) => {
      const call = calls.find(({ conversationId }) => conversationId === id);
      const participantIds = call?.participantIds ?? [];
      const [sharer] = namesOf(call?.sharerId ? [call.sharerId] : []);
      const inVoice = call ? WORDING.inVoice(namesOf(participantIds)) : '';
      return {
        conversationId: id,
        title: name ?? listOf(othersIn(memberIds)),
        activity: sharer ? WORDING.isSharing(sharer) : inVoice,
        audience: othersIn(participantIds),
        rank: Number(call !== undefined) + Number(participantIds.includes(userId)),
      };
    })
    .sort((first, second) => second.rank - first.rank);
}
