import { CHOICE_PICTURE_SIZE, Icon, type PickerOption } from '../../../shared/components';
import { compareNames } from '../../../shared/utils/compareNames';
import { useAllConversationDetails } from './useConversations';
import { useTitleOf } from './useTitles';

/** Rooms, then DMs. */
export function useConversationOptions(): PickerOption<string>[] {
  const conversations = useAllConversationDetails();
  const titleOf = useTitleOf();
  return ['room', 'dm'].flatMap((kind) =>
    conversations
      .filter((conversation) => conversation.kind === kind)
      .map((conversation) => ({
        value: conversation.id,
        label: titleOf(conversation),
        leading: (
          <Icon
            name={kind === 'room' ? 'chatbubbles-outline' : 'person-outline'}
            size={CHOICE_PICTURE_SIZE}
            tone="action"
          />
        ),
      }))
      .sort((first, second) => compareNames(first.label, second.label)),
  );
}
