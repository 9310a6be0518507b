import { zodResolver } from '@hookform/resolvers/zod';
import type { NewPoll } from '@porchlight/contract';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { useToast } from '../../../../shared/components';
import { useAskBeforeLeaving } from '../../../../shared/hooks/useAskBeforeLeaving';
import { useAppNavigation, type StackRoutes } from '../../../../shared/navigation/routes';
import { describeError, useClient } from '../../../../shared/services';
import { useOutbox, useOutboxEntries } from '../../../outbox';
import { pollFormSchema, toPollForm, type PollForm } from '../../services/pollForm';

export type PollFormHandle = UseFormReturn<PollForm, unknown, NewPoll>;

export function usePollForm({ conversationId, unsentId }: StackRoutes['PollComposer']): {
  form: PollFormHandle;
  submit: () => void;
} {
  const { t } = useTranslation();
  const { clock, haptics } = useClient().device;
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const toast = useToast();
  const unsent = useOutboxEntries(conversationId)
    .filter((entry) => entry.kind === 'send')
    .find((entry) => entry.messageId === unsentId);
  // One id for the screen, so that two quick taps post one poll.
  const [messageId] = useState(() => createId());
  const [isPosted, setIsPosted] = useState(false);
  const form = useForm({
    resolver: zodResolver(pollFormSchema(clock, t)),
    defaultValues: toPollForm(unsent?.poll ?? undefined),
  });

  useAskBeforeLeaving(form.formState.isDirty && !isPosted, {
    title: t('polls.composer.discard.title'),
    body: t('polls.composer.discard.body'),
    confirmLabel: t('polls.composer.discard.confirm'),
    cancelLabel: t('polls.composer.discard.cancel'),
  });
  useEffect(() => {
    if (isPosted) navigation.popTo('Conversation', { conversationId, messageId: null });
  }, [conversationId, isPosted, navigation]);

  async function post(poll: NewPoll): Promise<void> {
    try {
      await outbox.add({ kind: 'send', conversationId, messageId, body: '', replyTo: null, poll });
      if (unsent) await outbox.discard(unsent);
      haptics.light();
      setIsPosted(true);
    } catch (error) {
      toast.error(describeError(error, t));
    }
  }

  return { form, submit: () => void form.handleSubmit(post)() };
}
