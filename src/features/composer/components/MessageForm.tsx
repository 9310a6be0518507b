import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { BareInput, IconButton } from '../../../shared/components';
import type { ConversationDetails } from '../../conversations';
import { useComposer } from '../hooks/useComposer';
import { useRecording } from '../hooks/useRecording';
import { charactersLeftIn, hasSomethingToSend, shownFiles, shownText } from '../services/draft';
import { useDrafts } from '../services/Drafts';
import { completeMention, mentionAt } from '../services/mentionSuggestions';
import { AttachButton } from './AttachButton';
import { ComposerNote } from './ComposerNote';
import { DraftBar } from './DraftBar';
import { DraftFiles } from './DraftFiles';
import { MentionSuggestions } from './MentionSuggestions';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingBar } from './RecordingBar';

export interface MessageFormProps {
  conversation: ConversationDetails;
  /** Called once a new message is in the outbox. */
  onSent: () => void;
}

export function MessageForm({ conversation, onSent }: MessageFormProps): ReactElement {
  const { t } = useTranslation();
  const { begun } = useDrafts();
  const { draft, notice, notify, setText, submit } = useComposer(conversation.id, onSent);
  const recording = useRecording(conversation.id, notify, submit);
  const input = useRef<TextInput>(null);
  const [caret, setCaret] = useState(Infinity);

  const text = shownText(draft);
  const files = shownFiles(draft);
  const { take } = recording;
  const isBlank = text === '' && files.length === 0 && !draft.edit;
  const charactersLeft = charactersLeftIn(draft);
  const mention = mentionAt(text, Math.min(caret, text.length));

  useEffect(
    () =>
      begun.add((conversationId) => {
        if (conversationId === conversation.id) input.current?.focus();
      }),
    [begun, conversation.id],
  );

  function replaceText(replacement: { text: string; caret: number }): void {
    setText(replacement.text);
    setCaret(replacement.caret);
    input.current?.focus();
  }

  return (
    <View className="gap-2">
      {mention && (
        <MentionSuggestions
          conversation={conversation}
          typed={mention.username}
          onPick={(username) => replaceText(completeMention(text, mention, username))}
        />
      )}
      <DraftBar conversationId={conversation.id} draft={draft} />
      <ComposerNote charactersLeft={charactersLeft} notice={notice} />
      <DraftFiles
        conversationId={conversation.id}
        files={files}
        onRemoved={() => notify(undefined)}
      />
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <View aria-hidden={take !== null} className="flex-row items-end gap-2">
            {!draft.edit && <AttachButton conversationId={conversation.id} notify={notify} />}
            {/* No `maxLength`, which would cut a long paste without a word. */}
            <BareInput
              ref={input}
              multiline
              aria-label={t('composer.message')}
              placeholder={t('composer.message')}
              value={text}
              onChangeText={setText}
              onSelectionChange={({ nativeEvent }) => setCaret(nativeEvent.selection.end)}
              className="max-h-32 min-h-11 rounded-sheet bg-field px-4"
            />
          </View>
          {take && <RecordingBar take={take} onCancel={() => recording.end('cancelled')} />}
        </View>
        {isBlank || take ? (
          <MicrophoneButton {...recording} />
        ) : (
          <IconButton
            variant="action"
            icon={draft.edit ? 'checkmark' : 'arrow-up'}
            label={t(draft.edit ? 'composer.saveEdit' : 'composer.send')}
            disabled={!hasSomethingToSend(draft) || charactersLeft < 0}
            onPress={submit}
          />
        )}
      </View>
    </View>
  );
}
