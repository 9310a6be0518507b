import { PUSH_KINDS, type KnockAnswer, type Push } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import type { ShownNotification } from '../../../shared/device/notifications';

export const KNOCK_BUTTONS: KnockAnswer[] = ['here', 'not_now'];

type Subject = Pick<Push, 'kind' | 'topicId'>;

/** A conversation has one notification of each kind, so they never pile up into a count. */
export function notificationIdOf({ kind, topicId }: Subject): string {
  return `${kind}/${topicId}`;
}

export function subjectOf(notificationId: string): Subject | null {
  const [name, topicId] = notificationId.split('/');
  const kind = PUSH_KINDS.find((known) => known === name);
  return kind && topicId ? { kind, topicId } : null;
}

export function notificationOf(push: Push, t: TFunction): ShownNotification {
  const notification = {
    id: notificationIdOf(push),
    channelName: t('notifications.push.channel'),
    title: push.senderName,
    body: t(`notifications.push.${push.kind}`),
  };
  if (push.kind !== 'knock') return notification;
  const buttons = KNOCK_BUTTONS.map((id) => ({ id, title: t(`knocks.replies.${id}`) }));
  return { ...notification, buttons };
}
