import { messageBodySchema } from '@porchlight/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { useStore } from 'zustand';
import { useDevice } from '../../../shared/device/Device';
import { describeError } from '../../../shared/services';
import { useOutbox } from '../../outbox';
import {
  EMPTY_DRAFT,
  hasSomethingToSend,
  shownText,
  withShownText,
  type Draft,
} from '../services/draft';
import { useDrafts } from '../services/Drafts';
import { useNotice, type Notice, type Notify } from './useNotice';

const DOUBLE_TAP_MILLISECONDS = 600;

interface ComposerState {
  draft: Draft;
  notice: Notice | undefined;
  notify: Notify;
  setText: (text: string) => void;
  submit: () => void;
}

export function useComposer(conversationId: string, onSent: () => void): ComposerState {
  const { t } = useTranslation();
  const { clock, haptics } = useDevice();
  const drafts = useDrafts();
  const outbox = useOutbox();
  const draft = useStore(drafts.store, (all) => all[conversationId] ?? EMPTY_DRAFT);
  const [notice, notify] = useNotice();
  // Saving an edit brings back the draft beneath it, which a double tap must not send.
  const ignoreTapsUntil = useRef(0);

  function setText(text: string): void {
    ignoreTapsUntil.current = 0;
    notify(undefined);
    drafts.update(conversationId, withShownText(drafts.of(conversationId), text));
  }

  async function queue({ files, replyTo, edit }: Draft, body: string): Promise<void> {
    if (!edit) {
      const target = { conversationId, messageId: createId() };
      await outbox.add({ kind: 'send', ...target, body, files, replyTo, poll: null });
      onSent();
    } else if (body !== edit.original.body) {
      await outbox.add({ kind: 'edit', conversationId, messageId: edit.original.id, body });
    }
  }

  function submit(): void {
    // Read from the store, as taps can come faster than renders.
    const current = drafts.of(conversationId);
    if (!hasSomethingToSend(current) || clock.now() < ignoreTapsUntil.current) return;

    const { data: body, error } = messageBodySchema.safeParse(shownText(current));
    const problem = error?.issues[0]?.message;
    notify(problem ? { kind: 'problem', text: problem } : undefined);
    if (body === undefined) return;

    if (current.edit) ignoreTapsUntil.current = clock.now() + DOUBLE_TAP_MILLISECONDS;
    haptics.light();
    drafts
      .handOver(conversationId, (handed) => queue(handed, body))
      .catch((cause: unknown) => notify({ kind: 'problem', text: describeError(cause, t) }));
  }

  return { draft, notice, notify, setText, submit };
}
